import pytest

from tests.support.write_contract import (
    Replica,
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)


@pytest.fixture(params=["set_end_date", "remove", "transfer", "create_invite", "revoke_invite"])
def write_request(request, owner_client, caregiver, dog):
    member_path = f"/dogs/{dog.id}/members/{caregiver.memberships.get().id}"
    invites_path = f"/dogs/{dog.id}/invites"
    invite_id = owner_client.post(invites_path, {}).json()["id"]
    return {
        "set_end_date": WriteRequest("PATCH", member_path, {"ends_on": "2027-02-10"}),
        "remove": WriteRequest("DELETE", member_path),
        "transfer": WriteRequest("POST", f"{member_path}/transfer-ownership"),
        "create_invite": WriteRequest("POST", invites_path, {}),
        "revoke_invite": WriteRequest("DELETE", f"{invites_path}/{invite_id}"),
    }[request.param]


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)


def test_replay_of_leaving_has_no_effect(caregiver, caregiver_client, dog):
    path = f"/dogs/{dog.id}/members/{caregiver.memberships.get().id}"

    assert_replay_has_no_effect(caregiver_client, WriteRequest("DELETE", path))


def test_delta_after_a_join_matches_snapshot(owner_client, non_member_client, dog):
    code = owner_client.post(f"/dogs/{dog.id}/invites", {}).json()["code"]
    replica = Replica(owner_client)

    non_member_client.post("/invites/accept", {"code": code})
    replica.pull()

    assert replica.records == Replica(owner_client).records
