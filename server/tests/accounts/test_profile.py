import pytest

from tests.support.write_contract import Replica


def get_member_names(replica):
    return sorted(item["display_name"] for (name, _), item in replica.records.items() if name == "members")


def test_new_display_name_reaches_the_other_members(owner_client, caregiver_client):
    replica = Replica(caregiver_client)

    owner_client.patch("/me", {"display_name": " Änne 🐾 "})
    replica.pull()

    assert get_member_names(replica) == ["Ben", "Änne 🐾"]


def test_new_display_name_reaches_a_pack_that_the_user_has_left(owner_client, caregiver, caregiver_client):
    caregiver.memberships.update(is_former=True)
    replica = Replica(owner_client)

    caregiver_client.patch("/me", {"display_name": "Benno"})
    replica.pull()

    assert get_member_names(replica) == ["Anna", "Benno"]


@pytest.mark.parametrize(("name", "code"), [("  ", "blank"), ("a" * 41, "max_length")])
def test_invalid_display_name_is_a_field_error(owner_client, name, code):
    assert owner_client.patch("/me", {"display_name": name}).json()["field_errors"] == {
        "display_name": [code]
    }


def test_locale_changes_without_the_name(owner_client):
    user = owner_client.patch("/me", {"locale": "de"}).json()

    assert (user["locale"], user["display_name"]) == ("de", "Anna")


def test_address_cannot_be_changed(owner, owner_client):
    assert owner_client.patch("/me", {"email": "other@example.com"}).json()["email"] == owner.email
