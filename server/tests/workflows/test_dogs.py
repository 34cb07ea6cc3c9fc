from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from rudel.accounts.models import User
from rudel.accounts.tokens import authenticate_token
from rudel.dogs.files import generate_file_path
from tests.support.factories import create_test_dog


def post_dog(client, **fields):
    return client.post("/dogs", {"id": str(uuid4()), "name": "Bruno", "sex": "male"} | fields)


def test_creator_becomes_the_owner(owner_client):
    dog_id = post_dog(owner_client).json()["id"]

    members = owner_client.get(f"/dogs/{dog_id}/members").json()["results"]

    assert [(member["display_name"], member["role"]) for member in members] == [("Anna", "owner")]


def test_goal_defaults_to_60_minutes(owner_client):
    assert post_dog(owner_client).json()["daily_activity_goal_min"] == 60


def test_name_keeps_emoji_and_umlauts(owner_client):
    dog_id = post_dog(owner_client, name="Bärchen 🐶").json()["id"]

    assert owner_client.get(f"/dogs/{dog_id}").json()["name"] == "Bärchen 🐶"


@pytest.mark.parametrize("chip_number", ["276 098 100 123 456", "276-098-100-123-456", " 276098100123456 "])
def test_chip_number_loses_its_separators(owner_client, chip_number):
    assert post_dog(owner_client, chip_number=chip_number).json()["chip_number"] == "276098100123456"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "blank"),
        ("chip_number", "27609810012345", "invalid"),
        ("daily_activity_goal_min", 9, "min_value"),
        ("daily_activity_goal_min", 301, "max_value"),
        ("birth_date", "2027-02-03", "in_future"),
        ("time_zone", "Europe/Hamburg", "invalid"),
    ],
)
def test_invalid_value_gets_a_field_error(owner_client, field, value, expected_code):
    assert post_dog(owner_client, **{field: value}).json()["field_errors"] == {field: [expected_code]}


def test_dog_51_is_rejected(owner, owner_client):
    for _ in range(50):
        create_test_dog(owner)

    response = post_dog(owner_client)

    assert (response.status_code, response.json()["code"]) == (409, "dog_limit_reached")


def test_list_has_only_the_callers_dogs(dog, non_member_client):
    create_test_dog(non_member_client.user, name="Luna")

    assert [item["name"] for item in non_member_client.get("/dogs").json()["results"]] == ["Luna"]


def test_allergies_added_by_two_members_are_both_kept(owner_client, caregiver_client, dog):
    owner_client.patch(f"/dogs/{dog.id}", {"add_allergies": ["Penicillin"]})

    response = caregiver_client.patch(f"/dogs/{dog.id}", {"add_allergies": ["Chicken"]})

    assert response.json()["allergies"] == ["Penicillin", "Chicken"]


def test_allergy_in_another_case_is_not_added_twice(owner, owner_client):
    dog = create_test_dog(owner, allergies=["Chicken"])

    response = owner_client.patch(f"/dogs/{dog.id}", {"add_allergies": ["chicken"]})

    assert response.json()["allergies"] == ["Chicken"]


def test_removal_keeps_the_other_conditions(owner, owner_client):
    dog = create_test_dog(owner, conditions=["Diabetes", "Otitis"])

    response = owner_client.patch(f"/dogs/{dog.id}", {"remove_conditions": ["Otitis"]})

    assert response.json()["conditions"] == ["Diabetes"]


def test_replacing_the_allergy_list_is_rejected(owner_client, dog):
    response = owner_client.patch(f"/dogs/{dog.id}", {"allergies": []})

    assert response.json()["field_errors"] == {"allergies": ["invalid"]}


@pytest.mark.parametrize(("method", "suffix"), [("delete", ""), ("post", "/archive"), ("post", "/restore")])
def test_caregiver_gets_403_on_an_owners_action(caregiver_client, dog, method, suffix):
    response = getattr(caregiver_client, method)(f"/dogs/{dog.id}{suffix}")

    assert (response.status_code, response.json()["code"]) == (403, "owner_only")


def test_archive_records_the_time(owner_client, dog):
    assert owner_client.post(f"/dogs/{dog.id}/archive").json()["archived_at"] == "2027-02-01T05:00:00Z"


def test_restore_clears_the_archive_time(owner_client, dog):
    owner_client.post(f"/dogs/{dog.id}/archive")

    assert owner_client.post(f"/dogs/{dog.id}/restore").json()["archived_at"] is None


def test_deleted_dog_is_missing_from_the_caregivers_pull(owner_client, caregiver_client, dog):
    owner_client.delete(f"/dogs/{dog.id}")

    assert caregiver_client.post("/sync", {}).json()["dogs"] == []


def test_deleting_a_dog_deletes_its_files(owner_client, dog):
    path = default_storage.save(generate_file_path(dog.id, extension="pdf"), ContentFile(b"%PDF"))

    owner_client.delete(f"/dogs/{dog.id}")

    assert not default_storage.exists(path)


def test_creating_a_dog_while_the_account_is_deleted_gets_401(owner_client):
    def authenticate_and_delete_user(raw_token):
        device = authenticate_token(raw_token)
        User.objects.filter(id=device.user_id).delete()
        return device

    with patch("rudel.accounts.authentication.authenticate_token", authenticate_and_delete_user):
        response = post_dog(owner_client)

    assert (response.status_code, response.json()["code"]) == (401, "device_revoked")
