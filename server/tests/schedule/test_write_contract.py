from uuid import uuid4

import pytest

from tests.support.write_contract import (
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)

ROUTINE = {"title": "Walk", "category": "activity", "rrule": "FREQ=WEEKLY", "time": "08:00"}
MEDICATION = {"name": "Insulin", "dose": "8 IU", "times": ["07:00", "19:00"], "supply_count": 3}
DONE = {"done_at": "2027-02-01T00:30:00+01:00"}

WRITES = {
    "create routine": ("POST", "/routines", ROUTINE),
    "move routine": ("PATCH", "/routines/{routine_id}", {"time": "20:00", "rrule": "FREQ=DAILY;INTERVAL=3"}),
    "pause routine": ("PATCH", "/routines/{routine_id}", {"active": False}),
    "delete routine": ("DELETE", "/routines/{routine_id}", {}),
    "create medication": ("POST", "/medications", MEDICATION),
    "edit medication": (
        "PATCH",
        "/medications/{medication_id}",
        {"dose": "5 mg", "times": ["08:00", "20:00"]},
    ),
    "stop medication": ("PATCH", "/medications/{medication_id}", {"stopped_at": "2027-02-01T05:00:00Z"}),
    "delete medication": ("DELETE", "/medications/{medication_id}", {}),
    "record extra dose": ("POST", "/medications/{medication_id}/doses", DONE),
    "create task": ("POST", "/tasks", {"title": "Bath", "category": "other", "due_on": "2027-02-05"}),
    "edit task": ("PATCH", "/tasks/{manual_task_id}", {"due_at": "2027-02-06T10:00:00Z"}),
    "delete task": ("DELETE", "/tasks/{manual_task_id}", {}),
    "complete task": ("POST", "/tasks/{open_task_id}/complete", DONE),
    "skip task": ("POST", "/tasks/{open_task_id}/skip", DONE),
    "reopen task": ("POST", "/tasks/{done_task_id}/reopen", {}),
    "change time zone": ("PATCH", "", {"time_zone": "America/New_York"}),
    "archive dog": ("POST", "/archive", {}),
}


@pytest.fixture(params=WRITES)
def write_request(request, anna, ben):
    medication = anna.create_medication(supply_count=8, rrule="FREQ=DAILY", end_date="2027-02-10")
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    ids = {
        "medication_id": medication["id"],
        "done_task_id": done_task["id"],
        "open_task_id": anna.get_task("2027-02-02")["id"],
        "routine_id": anna.create_routine(rrule="FREQ=WEEKLY")["id"],
        "manual_task_id": anna.create_task(due_on="2027-02-04")["id"],
    }
    method, path, fields = WRITES[request.param]
    if path.endswith("/reopen"):
        fields = {"completion_ids": [done_task["completions"][0]["id"]]}
    body = {"id": str(uuid4()), **fields} if method == "POST" else fields
    return WriteRequest(method, anna.path + path.format(**ids), body)


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)
