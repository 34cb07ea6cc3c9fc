from functools import partial

import pytest

from rudel.dogs.jobs import flag_ended_memberships
from tests.support.client import UserClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory, add_caregiver, create_test_dog
from tests.support.feedings import post_meal
from tests.support.write_contract import Replica


def get_member_path(dog, user):
    return f"/dogs/{dog.id}/members/{user.memberships.get(dog=dog).id}"


def get_roles(client, dog):
    members = client.get(f"/dogs/{dog.id}/members").json()["results"]
    return {member["display_name"]: member["role"] for member in members}


def get_access_statuses(client, dog):
    return [client.get(f"/dogs/{dog.id}").status_code, post_meal(client, dog).status_code]


def test_removed_member_loses_access(owner_client, caregiver, caregiver_client, dog):
    owner_client.delete(get_member_path(dog, caregiver))

    assert get_access_statuses(caregiver_client, dog) == [404, 404]
    assert caregiver_client.post("/sync", {}).json()["dogs"] == []


def test_removed_member_keeps_their_name(owner_client, caregiver, dog):
    owner_client.delete(get_member_path(dog, caregiver))

    member = owner_client.get(get_member_path(dog, caregiver)).json()

    assert (member["display_name"], member["is_former"]) == ("Ben", True)


def test_caregiver_leaves(caregiver, caregiver_client, dog):
    response = caregiver_client.delete(get_member_path(dog, caregiver))

    assert (response.status_code, get_access_statuses(caregiver_client, dog)) == (204, [404, 404])


def test_owner_cannot_leave(owner, owner_client, dog):
    assert owner_client.delete(get_member_path(dog, owner)).json()["code"] == "member_is_owner"


def test_caregiver_cannot_remove_anyone_else(owner, caregiver_client, dog):
    other_caregiver = add_caregiver(dog, UserFactory()).user

    responses = [caregiver_client.delete(get_member_path(dog, user)) for user in (owner, other_caregiver)]

    assert [response.status_code for response in responses] == [403, 403]


def test_member_of_another_dog_cannot_be_removed(owner_client, dog):
    membership = add_caregiver(create_test_dog(UserFactory()), UserFactory())

    assert owner_client.delete(f"/dogs/{dog.id}/members/{membership.id}").status_code == 404


def test_transfer_swaps_the_roles(owner_client, caregiver, dog):
    owner_client.post(f"{get_member_path(dog, caregiver)}/transfer-ownership")

    assert get_roles(owner_client, dog) == {"Anna": "caregiver", "Ben": "owner"}
    assert owner_client.get(f"/dogs/{dog.id}").json()["owner_id"] == str(caregiver.id)


def test_transfer_revokes_open_invites(owner_client, caregiver, non_member_client, dog):
    code = owner_client.post(f"/dogs/{dog.id}/invites", {}).json()["code"]

    owner_client.post(f"{get_member_path(dog, caregiver)}/transfer-ownership")

    assert non_member_client.post("/invites/accept", {"code": code}).status_code == 404


def test_sitter_who_becomes_the_owner_has_no_end(owner_client, caregiver, caregiver_client, dog, set_clock):
    owner_client.patch(get_member_path(dog, caregiver), {"ends_on": "2027-02-02"})
    owner_client.post(f"{get_member_path(dog, caregiver)}/transfer-ownership")
    set_clock("2027-02-05T06:00+01:00")

    assert get_access_statuses(caregiver_client, dog) == [200, 201]


def test_former_member_cannot_become_the_owner(owner_client, caregiver, dog):
    owner_client.delete(get_member_path(dog, caregiver))

    response = owner_client.post(f"{get_member_path(dog, caregiver)}/transfer-ownership")

    assert response.json()["code"] == "member_is_former"


def test_caregiver_cannot_transfer_the_dog_or_change_an_end_date(caregiver, caregiver_client, dog):
    path = get_member_path(dog, caregiver)

    responses = [
        caregiver_client.post(f"{path}/transfer-ownership"),
        caregiver_client.patch(path, {"ends_on": None}),
    ]

    assert [response.status_code for response in responses] == [403, 403]


def test_owner_cannot_have_an_end_date(owner, owner_client, dog):
    assert owner_client.patch(get_member_path(dog, owner), {"ends_on": "2027-02-02"}).status_code == 409


@pytest.mark.parametrize(
    ("instant", "expected"),
    [("2027-02-02T23:59:59+01:00", [200, 201]), ("2027-02-03T00:00+01:00", [404, 404])],
)
def test_sitter_has_access_until_the_last_day_ends_in_the_dogs_time_zone(
    owner_client, caregiver, caregiver_client, dog, set_clock, instant, expected
):
    owner_client.patch(get_member_path(dog, caregiver), {"ends_on": "2027-02-02"})
    set_clock(instant)

    assert get_access_statuses(caregiver_client, dog) == expected


def test_end_of_access_follows_a_new_time_zone(owner_client, caregiver, caregiver_client, dog, set_clock):
    owner_client.patch(get_member_path(dog, caregiver), {"ends_on": "2027-02-02"})
    owner_client.patch(f"/dogs/{dog.id}", {"time_zone": "America/New_York"})
    set_clock("2027-02-02T23:00-05:00")

    assert get_access_statuses(caregiver_client, dog) == [200, 201]


def test_job_shows_an_ended_sitter_as_former(owner_client, caregiver, dog, set_clock):
    member_id = owner_client.patch(get_member_path(dog, caregiver), {"ends_on": "2027-02-02"}).json()["id"]
    replica = Replica(owner_client)
    set_clock("2027-02-03T00:00+01:00")

    flag_ended_memberships()
    replica.pull()

    assert replica.records["members", member_id]["is_former"] is True


@pytest.mark.django_db(transaction=True)
def test_concurrent_transfers_leave_one_owner(owner, owner_client, dog):
    paths = [get_member_path(dog, add_caregiver(dog, user).user) for user in UserFactory.create_batch(3)]

    responses = run_concurrently(
        [partial(UserClient(owner).post, f"{path}/transfer-ownership") for path in paths]
    )

    assert sorted(response.status_code for response in responses) == [200, 403, 403]
    assert list(get_roles(owner_client, dog).values()).count("owner") == 1
