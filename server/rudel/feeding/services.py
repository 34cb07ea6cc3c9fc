"""A meal that names a task completes it, or skips it if refused. The completion has the meal's id."""

from typing import Any

from rudel.dogs.writes import DogWrite
from rudel.feeding.models import FeedingEntry
from rudel.schedule.completions import (
    complete_task,
    is_on_task_date,
    reopen_task,
    skip_task,
    update_completion,
)
from rudel.schedule.models import Category, Completion, Task


def create_feeding(write: DogWrite, *, fields: dict[str, Any]) -> FeedingEntry:
    """Keeps the meal without a task if `task_id` names no feeding task of this dog."""
    task = None
    if (task_id := fields.pop("task_id", None)) and fields["kind"] == FeedingEntry.Kind.MEAL:
        task = Task.objects.filter(dog=write.dog, id=task_id, category=Category.FEEDING).first()
    feeding = write.create_record(FeedingEntry, user=write.user, task=task, **fields)
    if task:
        close_task = skip_task if feeding.is_refused else complete_task
        close_task(write, task, completion_id=feeding.id, done_at=feeding.at)
    return feeding


def update_feeding(write: DogWrite, feeding: FeedingEntry, *, fields: dict[str, Any]) -> FeedingEntry:
    """Updates the meal's completion, or withdraws it if the entry is no longer that task's meal."""
    fields.pop("task_id", None)
    previous_time = feeding.at
    write.update_record(feeding, **fields)

    if task := feeding.task:
        is_on_date = is_on_task_date(write, task, previous_time=previous_time, time=feeding.at)
        if feeding.kind != FeedingEntry.Kind.MEAL or not is_on_date:
            reopen_task(write, task, completion_ids=[feeding.id])
            write.update_record(feeding, task=None)
        elif "at" in fields or "amount" in fields:
            state = Completion.State.SKIPPED if feeding.is_refused else Completion.State.DONE
            update_completion(write, task, completion_id=feeding.id, state=state, done_at=feeding.at)
    return feeding


def delete_feeding(write: DogWrite, feeding: FeedingEntry) -> None:
    if feeding.task:
        reopen_task(write, feeding.task, completion_ids=[feeding.id])
    write.delete_record(feeding)
