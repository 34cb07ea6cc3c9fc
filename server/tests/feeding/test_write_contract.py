from uuid import uuid4

import pytest

from tests.support.schedule import ScheduleClient
from tests.support.write_contract import (
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)


def build_meal(task):
    return {"id": str(uuid4()), "kind": "meal", "at": "2027-02-01T05:30:00+01:00", "task_id": task["id"]}


@pytest.fixture(params=["create", "update", "delete"])
def write_request(request, owner_client, dog):
    path = f"/dogs/{dog.id}/feedings"
    task = ScheduleClient(owner_client, dog).create_task(category="feeding", due_on="2027-02-01")
    meal_id = owner_client.post(path, build_meal(task)).json()["id"]
    return {
        "create": WriteRequest("POST", path, build_meal(task)),
        "update": WriteRequest(
            "PATCH", f"{path}/{meal_id}", {"amount": 180, "at": "2027-02-01T05:00:00+01:00"}
        ),
        "delete": WriteRequest("DELETE", f"{path}/{meal_id}"),
    }[request.param]


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)
