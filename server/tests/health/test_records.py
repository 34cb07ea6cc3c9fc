from uuid import uuid4

import pytest

VALID_FIELDS = {
    "symptoms": {"at": "2027-02-01T05:30:00+01:00", "kind": "Limping", "severity": 2},
    "vaccinations": {"name": "Rabies", "given_on": "2027-01-20"},
    "vet-visits": {"at": "2027-01-20T10:00:00+01:00", "clinic_name": "Sample Practice", "reason": "Check-up"},
    "weights": {"on": "2027-02-01", "kg": 28.4},
}


def create_record(client, dog, collection, **fields):
    body = {"id": str(uuid4())} | VALID_FIELDS[collection] | fields
    return client.post(f"/dogs/{dog.id}/{collection}", body)


@pytest.mark.parametrize(
    ("collection", "field", "value", "expected_code"),
    [
        ("symptoms", "severity", 0, "min_value"),
        ("symptoms", "severity", 6, "max_value"),
        ("symptoms", "at", "2027-02-02T08:01:00+01:00", "in_future"),
        ("symptoms", "note", "x" * 2001, "max_length"),
        ("vaccinations", "name", "  ", "blank"),
        ("vaccinations", "given_on", "2027-02-03", "in_future"),
        ("vaccinations", "due_on", "2027-01-20", "due_before_given"),
        ("vet-visits", "reason", "", "blank"),
        ("weights", "kg", 0.49, "min_value"),
        ("weights", "kg", 120.01, "max_value"),
        ("weights", "on", "2027-02-03", "in_future"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_value_is_a_field_error(owner_client, dog, collection, field, value, expected_code):
    response = create_record(owner_client, dog, collection, **{field: value})

    assert response.json()["field_errors"] == {field: [expected_code]}


def test_symptom_records_who_logged_it(caregiver_client, caregiver, dog):
    assert create_record(caregiver_client, dog, "symptoms").json()["user_id"] == str(caregiver.id)


def test_vet_visit_may_be_in_the_future(owner_client, dog):
    assert create_record(owner_client, dog, "vet-visits", at="2027-06-01T10:00:00+02:00").status_code == 201


def test_snapshot_includes_records_older_than_the_sync_window(owner_client, dog):
    create_record(owner_client, dog, "weights", on="2020-05-01", kg=8.4)

    weights = owner_client.post("/sync", {}).json()["dogs"][0]["records"]["weights"]

    assert [(weight["on"], weight["kg"]) for weight in weights] == [("2020-05-01", 8.4)]
