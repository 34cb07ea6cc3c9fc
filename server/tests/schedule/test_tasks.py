import pytest

from rudel.schedule.models import Category
from tests.support.factories import create_test_dog
from tests.support.schedule import ScheduleClient


def test_timed_task_gets_the_local_date_and_time_of_the_dog(anna):
    task = anna.create_task(due_at="2027-02-09T18:30-05:00")

    assert (task["origin"], task["due_on"], task["due_time"]) == ("manual", "2027-02-10", "00:30:00")


def test_task_with_only_a_date_is_all_day(anna):
    task = anna.create_task(due_on="2027-02-10")

    assert (task["due_time"], task["due_at"]) == (None, "2027-02-09T23:00:00Z")


def test_task_without_a_due_date_is_a_field_error(anna):
    assert anna.post_task().json()["field_errors"] == {"due_at": ["required"]}


def test_timed_task_can_become_all_day(anna):
    task = anna.create_task(due_at="2027-02-10T10:00Z")

    task = anna.patch("tasks", task, due_on="2027-02-11").json()

    assert (task["due_on"], task["due_time"]) == ("2027-02-11", None)


def test_deleting_removes_a_done_task(anna):
    task = anna.create_task(due_on="2027-02-01")
    anna.complete(task)

    anna.delete("tasks", task)

    assert anna.list_tasks() == []


def test_offline_completion_restores_a_deleted_task(anna, ben):
    task = anna.create_task(due_on="2027-02-01")
    anna.delete("tasks", task)

    ben.complete(task)

    assert anna.get("tasks", task)["state"] == "done"


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_generated_task_cannot_be_edited_directly(anna, method):
    anna.create_routine()

    response = getattr(anna, method)("tasks", anna.get_task("2027-02-01"))

    assert (response.status_code, response.json()["code"]) == (409, "task_not_editable")


def test_task_of_another_dog_cannot_be_completed(anna, owner, owner_client):
    other_dog_task = ScheduleClient(owner_client, create_test_dog(owner)).create_task(due_on="2027-02-01")

    assert anna.complete(other_dog_task).status_code == 404


def test_snapshot_keeps_only_open_prevention_and_appointment_tasks_past_the_window(anna):
    for category in Category.values:
        anna.create_task(category=category, due_on="2026-11-01")
    anna.complete(anna.create_task(category="prevention", due_on="2026-11-02"))

    (snapshot,) = anna.client.post("/sync", {"cursors": {}}).json()["dogs"]

    assert sorted(task["category"] for task in snapshot["records"]["tasks"]) == ["appointment", "prevention"]
