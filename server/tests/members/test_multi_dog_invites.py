from datetime import UTC, datetime
from functools import partial

import pytest

from rudel.dogs.models import Dog
from tests.support.client import UserClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory, add_caregiver, add_caregivers, create_test_dog
from tests.support.invites import accept_invite, create_invite, list_invites, preview_invite


@pytest.fixture
def other_dog(owner):
    return create_test_dog(owner, name="Luna", created_at=datetime(2027, 2, 1, 5, 1, tzinfo=UTC))


@pytest.fixture
def invite(owner_client, dog, other_dog):
    return create_invite(owner_client, dog, other_dog_ids=[other_dog.id], ends_on="2027-02-20").json()


def list_dog_names(client):
    return sorted(dog["name"] for dog in client.get("/dogs").json()["results"])


def get_end_dates(user):
    return {item.dog.name: item.ends_on and item.ends_on.isoformat() for item in user.memberships.all()}


def test_one_code_joins_every_dog_with_the_end_date(non_member_client, invite):
    accept_invite(non_member_client, invite["code"])

    assert get_end_dates(non_member_client.user) == {"Bruno": "2027-02-20", "Luna": "2027-02-20"}


def test_invite_includes_no_dog_that_was_not_named(owner_client, non_member_client, dog, other_dog):
    accept_invite(non_member_client, create_invite(owner_client, dog).json()["code"])

    assert list_dog_names(non_member_client) == ["Bruno"]


def test_each_dog_lists_the_invite(owner_client, other_dog, invite):
    assert list_invites(owner_client, other_dog).json()["results"] == [invite]


def test_caregiver_cannot_include_the_dog_of_another_owner(caregiver_client, dog):
    own_dog = create_test_dog(caregiver_client.user)

    assert create_invite(caregiver_client, own_dog, other_dog_ids=[dog.id]).json()["code"] == "owner_only"


def test_non_member_cannot_include_a_dog(non_member_client, dog):
    own_dog = create_test_dog(non_member_client.user)

    assert create_invite(non_member_client, own_dog, other_dog_ids=[dog.id]).json()["code"] == "dog_not_found"


def test_full_dog_cannot_be_included_and_is_named(owner_client, dog, other_dog):
    add_caregivers(other_dog, 9)

    error = create_invite(owner_client, dog, other_dog_ids=[other_dog.id]).json()

    assert (error["code"], error["params"]["dog_name"]) == ("member_limit_reached", "Luna")


def test_dog_with_20_open_invites_cannot_be_included(owner_client, dog, other_dog):
    for _ in range(20):
        create_invite(owner_client, other_dog)

    response = create_invite(owner_client, dog, other_dog_ids=[other_dog.id])

    assert response.json()["code"] == "invite_limit_reached"


def test_dog_that_has_filled_up_prevents_the_whole_join(non_member_client, other_dog, invite):
    add_caregivers(other_dog, 9)

    response = accept_invite(non_member_client, invite["code"])

    assert response.json()["code"] == "member_limit_reached"
    assert list_dog_names(non_member_client) == []


def test_failed_join_leaves_the_invite_open(owner_client, non_member_client, dog, other_dog, invite):
    add_caregivers(other_dog, 9)

    accept_invite(non_member_client, invite["code"])

    assert list_invites(owner_client, dog).json()["results"] == [invite]


def test_user_with_49_dogs_cannot_join_two(non_member_client, owner, invite):
    for dog in Dog.objects.bulk_create(Dog(owner=owner, name="Rex", sex="male") for _ in range(49)):
        add_caregiver(dog, non_member_client.user)

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "dog_limit_reached"


def test_existing_membership_stays_unchanged(caregiver_client, invite):
    accept_invite(caregiver_client, invite["code"])

    assert get_end_dates(caregiver_client.user) == {"Bruno": None, "Luna": "2027-02-20"}


def test_joining_the_remaining_dog_uses_up_the_invite(caregiver_client, non_member_client, invite):
    accept_invite(caregiver_client, invite["code"])

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "invite_used"


def test_preview_offers_only_the_dogs_that_the_user_lacks(caregiver_client, invite):
    offer = preview_invite(caregiver_client, invite["code"]).json()

    assert [dog["name"] for dog in offer["new_dogs"]] == ["Luna"]


def test_deleted_dog_leaves_the_invite(owner_client, non_member_client, dog, invite):
    owner_client.delete(f"/dogs/{dog.id}")

    accept_invite(non_member_client, invite["code"])

    assert list_dog_names(non_member_client) == ["Luna"]


def test_transferred_dog_leaves_the_invite(owner_client, caregiver, non_member_client, dog, invite):
    owner_client.post(f"/dogs/{dog.id}/members/{caregiver.memberships.get().id}/transfer-ownership")

    accept_invite(non_member_client, invite["code"])

    assert list_dog_names(non_member_client) == ["Luna"]


def test_revoking_for_one_dog_revokes_for_all(owner_client, non_member_client, other_dog, invite):
    owner_client.delete(f"/dogs/{other_dog.id}/invites/{invite['id']}")

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "invite_not_found"


@pytest.mark.django_db(transaction=True)
def test_concurrent_invites_from_both_dogs_and_joins_do_not_deadlock(owner, dog, other_dog, invite):
    requests = [
        partial(create_invite, UserClient(owner), dog, other_dog_ids=[other_dog.id]),
        partial(create_invite, UserClient(owner), other_dog, other_dog_ids=[dog.id]),
        partial(accept_invite, UserClient(UserFactory()), invite["code"]),
        partial(accept_invite, UserClient(UserFactory()), invite["code"]),
    ]

    assert sorted(response.status_code for response in run_concurrently(requests)) == [200, 201, 201, 409]
