"""Tasks that no routine generates."""

from datetime import date, datetime
from typing import Any

from django.db.models import QuerySet

from rudel.common.errors import ApiError, FieldError
from rudel.dogs.writes import DogWrite
from rudel.notifications.services import withdraw_pushes
from rudel.schedule.due_times import DueTime
from rudel.schedule.models import Task


def create_task(write: DogWrite, *, fields: dict[str, Any]) -> Task:
    if "due_at" not in fields and "due_on" not in fields:
        raise FieldError("due_at", "required", "Send due_at, or due_on for an all-day task.")
    return write.create_record(Task, origin=Task.Origin.MANUAL, **expand_due_fields(write, fields))


def update_task(write: DogWrite, task: Task, *, fields: dict[str, Any]) -> Task:
    check_is_manual(task)
    return write.update_record(task, **expand_due_fields(write, fields))


def delete_task(write: DogWrite, task: Task) -> None:
    check_is_manual(task)
    task.completions.all().delete()
    withdraw_pushes(write, record_id=task.id)
    write.update_record(task, is_deleted=True, state=Task.State.OPEN, done_by=None, done_at=None)


def check_is_manual(task: Task) -> None:
    if task.origin != Task.Origin.MANUAL:
        raise ApiError(409, "task_not_editable", f"Task {task.id} has the origin {task.origin}, not manual.")


def expand_due_fields(write: DogWrite, fields: dict[str, Any]) -> dict[str, Any]:
    """`due_at` makes a timed task, and `due_on` without it an all-day task."""
    due = fields.get("due_at") or fields.get("due_on")
    return fields | build_due_time(write, due).to_fields() if due else fields


def build_due_time(write: DogWrite, due: date | datetime) -> DueTime:
    if isinstance(due, datetime):
        return DueTime.from_instant(due, write.dog.zone)
    return DueTime.from_date(due, write.dog.zone)


def delete_open_tasks(write: DogWrite, tasks: QuerySet[Task]) -> None:
    open_tasks = tasks.filter(state=Task.State.OPEN, is_deleted=False)
    write.mark_changed(*open_tasks.only("id", "routine_id", "medication_id"))
    open_tasks.update(is_deleted=True)


def recompute_one_off_due_times(write: DogWrite) -> None:
    """Applies the dog's time zone: an all-day task keeps its date, and a timed one its instant."""
    tasks = list(Task.objects.filter(dog=write.dog, routine=None, state=Task.State.OPEN, is_deleted=False))
    for task in tasks:
        due_time = build_due_time(write, task.due_on if task.due_time is None else task.due_at)
        task.due_on, task.due_time, task.due_at = due_time.due_on, due_time.due_time, due_time.due_at
    Task.objects.bulk_update(tasks, ["due_on", "due_time", "due_at"], batch_size=500)
    write.mark_changed(*tasks)
