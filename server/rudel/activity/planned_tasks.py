"""An activity that completes a planned task does so with a completion that has the activity's id."""

from rudel.activity.models import Activity
from rudel.dogs.writes import DogWrite
from rudel.schedule.completions import is_on_task_date, reopen_task, update_completion
from rudel.schedule.models import Completion, Task


def update_planned_task(write: DogWrite, activity: Activity, *, previous_activity: Activity) -> None:
    """Moves the completion to the activity's end, or withdraws it if the activity moved to another day."""
    if (activity.start_at, activity.end_at) == (previous_activity.start_at, previous_activity.end_at):
        return
    if task := find_planned_task(write, activity):
        if is_on_task_date(write, task, previous_time=previous_activity.start_at, time=activity.start_at):
            update_completion(
                write, task, completion_id=activity.id, state=Completion.State.DONE, done_at=activity.end_at
            )
        else:
            reopen_task(write, task, completion_ids=[activity.id])


def reopen_planned_task(write: DogWrite, activity: Activity) -> None:
    if task := find_planned_task(write, activity):
        reopen_task(write, task, completion_ids=[activity.id])


def find_planned_task(write: DogWrite, activity: Activity) -> Task | None:
    return Task.objects.filter(dog=write.dog, completions__id=activity.id).first()
