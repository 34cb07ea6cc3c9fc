from uuid import uuid4

import pytest

from tests.support.write_contract import (
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)


@pytest.fixture(params=["create", "update", "change_time_zone", "archive", "restore", "delete"])
def write_request(request, owner_client, dog):
    path = f"/dogs/{dog.id}"
    routine = {
        "id": str(uuid4()),
        "title": "Dinner",
        "category": "feeding",
        "rrule": "FREQ=DAILY",
        "time": "19:00",
        "starts_on": "2027-02-01",
    }
    assert owner_client.post(f"{path}/routines", routine).status_code == 201
    if request.param == "restore":
        owner_client.post(f"{path}/archive")
    return {
        "create": WriteRequest("POST", "/dogs", {"id": str(uuid4()), "name": "Luna", "sex": "female"}),
        "update": WriteRequest("PATCH", path, {"daily_activity_goal_min": 30, "add_allergies": ["Chicken"]}),
        "change_time_zone": WriteRequest("PATCH", path, {"time_zone": "America/New_York"}),
        "archive": WriteRequest("POST", f"{path}/archive"),
        "restore": WriteRequest("POST", f"{path}/restore"),
        "delete": WriteRequest("DELETE", path),
    }[request.param]


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)
