import pytest


def test_create_activity_records_the_member(caregiver_api, caregiver):
    activity = caregiver_api.create_activity(kind="training", duration_min=20, distance_km=1.25)

    assert activity["user_id"] == str(caregiver.id)
    assert (activity["kind"], activity["duration_min"], activity["distance_km"]) == ("training", 20, 1.25)


def test_edit_keeps_the_member_who_logged_it(api, caregiver_api, owner):
    activity = api.create_activity()

    response = caregiver_api.patch_activity(activity, duration_min=30)

    assert response.json()["user_id"] == str(owner.id)


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"duration_min": 0}, {"duration_min": ["min_value"]}),
        ({"duration_min": 1441}, {"duration_min": ["max_value"]}),
        ({"distance_km": -1}, {"distance_km": ["min_value"]}),
        ({"duration_min": 1440, "distance_km": 201}, {"distance_km": ["max_value"]}),
        ({"duration_min": 30, "distance_km": 20.01}, {"distance_km": ["too_fast"]}),
        ({"start_at": "2027-02-02T08:01+01:00"}, {"start_at": ["in_future"]}),
        ({"note": "x" * 2001}, {"note": ["max_length"]}),
    ],
)
def test_impossible_value_is_a_field_error(api, fields, expected_errors):
    response = api.post_activity(**fields)

    assert response.status_code == 400
    assert response.json()["field_errors"] == expected_errors


@pytest.mark.parametrize(
    "fields", [{"duration_min": 1}, {"duration_min": 1440}, {"duration_min": 30, "distance_km": 20}]
)
def test_value_at_the_limit_is_accepted(api, fields):
    assert api.post_activity(**fields).status_code == 201


def test_shorter_duration_is_checked_against_the_stored_distance(api):
    activity = api.create_activity(duration_min=60, distance_km=5)

    response = api.patch_activity(activity, duration_min=6)

    assert response.json()["field_errors"] == {"distance_km": ["too_fast"]}
