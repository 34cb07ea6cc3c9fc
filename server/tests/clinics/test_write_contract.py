from uuid import uuid4

import pytest

from tests.support.write_contract import (
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)


def build_contact():
    return {"id": str(uuid4()), "kind": "vet", "name": "Sample Practice", "phone": "040 66969 101"}


@pytest.fixture(params=["create", "update", "delete"])
def write_request(request, owner_client, dog):
    path = f"/dogs/{dog.id}/contacts"
    contact_id = owner_client.post(path, build_contact()).json()["id"]
    return {
        "create": WriteRequest("POST", path, build_contact()),
        "update": WriteRequest("PATCH", f"{path}/{contact_id}", {"kind": "emergency"}),
        "delete": WriteRequest("DELETE", f"{path}/{contact_id}"),
    }[request.param]


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)
