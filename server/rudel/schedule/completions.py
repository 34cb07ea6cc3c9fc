"""Done, skip and undo. A task's state always follows from its completions."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from rudel.accounts.models import User
from rudel.dogs.writes import DogWrite
from rudel.notifications.services import queue_push, withdraw_pushes
from rudel.schedule import pushes
from rudel.schedule.generation import save_routines
from rudel.schedule.models import Category, Completion, Task
from rudel.schedule.supply import change_supply, refresh_supply_warning


def complete_task(
    write: DogWrite, task: Task, *, completion_id: UUID, done_at: datetime, dose: str | None = None
) -> bool:
    """Records a completion, and returns whether it is the task's earliest. A later one is kept too."""
    if not has_completion(task, completion_id):
        completion = build_completion(write, task, completion_id=completion_id, done_at=done_at)
        completion.dose = dose or task.dose
        if task.medication and task.medication.supply_count:
            completion.is_deducted = True
            change_supply(write, task.medication, dose_count=-1)
        completion.save(force_insert=True)
        if task.state == Task.State.SKIPPED:
            withdraw_pushes(write, record_id=task.id)
        apply_completions(write, task, [*task.ordered_completions, completion])
        notify_completion(write, task, completion)
    effective = select_effective_completion(task)
    return effective is not None and effective.id == completion_id


def skip_task(write: DogWrite, task: Task, *, completion_id: UUID, done_at: datetime) -> bool:
    """Records a skip and returns True, unless the task is done."""
    if task.state == Task.State.DONE:
        return False
    if not has_completion(task, completion_id):
        completion = build_completion(write, task, completion_id=completion_id, done_at=done_at)
        completion.state = Completion.State.SKIPPED
        completion.save(force_insert=True)
        apply_completions(write, task, [*task.ordered_completions, completion])
        if len(task.ordered_completions) == 1 and not task.is_deleted:
            notify_state(write, task, done_by=write.user)
    return True


def reopen_task(write: DogWrite, task: Task, *, completion_ids: Collection[UUID]) -> None:
    """Removes the completions in `completion_ids` only, so that an undo never erases a newer one."""
    completions = task.ordered_completions
    removed_completions = [completion for completion in completions if completion.id in completion_ids]
    if not removed_completions:
        return
    task.completions.filter(id__in=completion_ids).delete()
    if task.medication and (dose_count := sum(item.is_deducted for item in removed_completions)):
        change_supply(write, task.medication, dose_count=dose_count)
    was_done = task.state == Task.State.DONE
    apply_completions(write, task, [item for item in completions if item.id not in completion_ids])
    withdraw_pushes(write, record_id=task.id)
    if was_done and task.state != Task.State.DONE and task.category == Category.MEDICATION:
        # A member who has read that the dose was given would otherwise leave it out.
        queue_push(write, pushes.DOSE_UNDONE, values=build_push_values(write, task), record_id=task.id)

    if task.state == Task.State.OPEN and task.routine and task.due_at >= write.now:
        # Edits of the routine passed over this task while it was closed.
        save_routines(write, [task.routine])
        task.refresh_from_db()


def update_completion(
    write: DogWrite, task: Task, *, completion_id: UUID, state: Completion.State, done_at: datetime
) -> None:
    """Tells the other members if the task changes between done and skipped."""
    if not task.completions.filter(id=completion_id).update(state=state, done_at=min(done_at, write.now)):
        return
    previous_state = task.state
    apply_completions(write, task, task.completions.all())
    if task.state != previous_state:
        withdraw_pushes(write, record_id=task.id)
        # `task.done_by` is None when the actor edits the meal of a deleted account.
        notify_state(write, task, done_by=task.done_by or write.user)


def is_on_task_date(write: DogWrite, task: Task, *, previous_time: datetime, time: datetime) -> bool:
    """Returns whether a meal or activity that moves from `previous_time` to `time` still completes `task`."""
    return write.dog.get_local_date(time) in (write.dog.get_local_date(previous_time), task.due_on)


def has_completion(task: Task, completion_id: UUID) -> bool:
    return any(completion.id == completion_id for completion in task.ordered_completions)


def build_completion(write: DogWrite, task: Task, *, completion_id: UUID, done_at: datetime) -> Completion:
    return Completion(
        id=completion_id,
        task=task,
        user=write.actor,
        state=Completion.State.DONE,
        done_at=min(done_at, write.now),
        sequence_number=max((item.sequence_number + 1 for item in task.ordered_completions), default=0),
    )


def select_effective_completion(task: Task) -> Completion | None:
    """Returns the earliest done completion, or else the earliest skip."""
    return min(task.ordered_completions, key=lambda item: item.state != Completion.State.DONE, default=None)


def apply_completions(write: DogWrite, task: Task, completions: Iterable[Completion]) -> None:
    task.ordered_completions = sorted(completions, key=lambda item: (item.done_at, item.sequence_number))
    if effective := select_effective_completion(task):
        write.update_record(
            task,
            state=effective.state,
            done_by_id=effective.user_id,
            done_at=effective.done_at,
            dose=effective.dose or task.prescribed_dose,
        )
    else:
        write.update_record(
            task, state=Task.State.OPEN, done_by_id=None, done_at=None, dose=task.prescribed_dose
        )
    if task.medication:
        refresh_supply_warning(write, task.medication)


def build_push_values(write: DogWrite, task: Task) -> dict[str, object]:
    return {"dog": write.dog.name, "title": task.title, "dose": task.dose}


def notify_state(write: DogWrite, task: Task, *, done_by: User) -> None:
    """Tells the other members that `done_by` has done or skipped `task`."""
    if task.state == Task.State.SKIPPED:
        template = pushes.TASK_SKIPPED
    else:
        template = pushes.DOSE_GIVEN if task.dose else pushes.TASK_DONE
    queue_push(
        write, template, values=build_push_values(write, task), record_id=task.id, named_users=[done_by]
    )


def notify_completion(write: DogWrite, task: Task, completion: Completion) -> None:
    values = build_push_values(write, task)
    done_completions = [item for item in task.ordered_completions if item.state == Completion.State.DONE]
    involved_user_ids = {item.user_id for item in done_completions if item.user_id}
    member_ids = {membership.user_id for membership in write.memberships}

    if len(done_completions) == 1:
        notify_state(write, task, done_by=write.user)
    elif task.category == Category.MEDICATION:
        queue_push(
            write,
            pushes.DOUBLE_DOSE,
            values=values | {"count": len(done_completions)},
            record_id=task.id,
            user_ids=member_ids,
            named_users=list(User.objects.filter(id__in=involved_user_ids).order_by("display_name")),
        )
    elif select_effective_completion(task) is completion:
        queue_push(
            write,
            pushes.TASK_ALREADY_DONE,
            values=values,
            record_id=task.id,
            user_ids=(member_ids & involved_user_ids) - {write.user.id},
            named_users=[write.user],
        )
