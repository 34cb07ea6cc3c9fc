from datetime import UTC, date, datetime
from uuid import UUID, uuid4

import pytest

from rudel.dogs.writes import open_dog_write
from rudel.schedule.completions import complete_linked_task
from rudel.schedule.models import Category, Task
from rudel.schedule.tasks import delete_linked_task, save_linked_task
from tests.support.factories import create_test_dog
from tests.support.schedule import ScheduleClient

LINKED_TASK_ID = UUID("5d1c1f0e-8f0b-4f57-9a43-0c7f0a6e2b11")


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


def save_vaccination_task(dog, due_on):
    with open_dog_write(dog.id) as write:
        save_linked_task(
            write,
            task_id=LINKED_TASK_ID,
            origin=Task.Origin.VACCINATION,
            category=Category.PREVENTION,
            title="Rabies",
            due=date.fromisoformat(due_on),
        )


def test_saving_a_linked_task_again_moves_it(anna, dog):
    save_vaccination_task(dog, "2027-02-10")

    save_vaccination_task(dog, "2027-02-12")

    assert anna.list_due_dates() == ["2027-02-12"]


def test_deleted_linked_task_is_hidden(anna, dog):
    save_vaccination_task(dog, "2027-02-10")

    with open_dog_write(dog.id) as write:
        delete_linked_task(write, task_id=LINKED_TASK_ID)

    assert anna.list_tasks() == []


def test_completing_a_linked_task_sends_no_push(anna, ben, dog, owner, sent_pushes):
    save_vaccination_task(dog, "2027-02-10")

    with open_dog_write(dog.id, actor=owner) as write:
        done_at = datetime(2027, 1, 30, tzinfo=UTC)
        complete_linked_task(write, task_id=LINKED_TASK_ID, completion_id=uuid4(), done_at=done_at)

    assert (anna.get_task("2027-02-10")["done_by_id"], sent_pushes) == (str(owner.id), [])
