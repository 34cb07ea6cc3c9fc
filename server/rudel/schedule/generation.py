"""Keeps the future tasks of routines equal to their rules, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from itertools import takewhile
from typing import Any
from uuid import UUID

from rudel.dogs.writes import DogWrite
from rudel.schedule.due_times import DueTime
from rudel.schedule.models import Routine, Task
from rudel.schedule.recurrence import parse_rule

HORIZON = timedelta(days=30)
# Zones differ by up to 26 hours, so after a change of zone a future task can have a past `due_on`.
LOOKBACK = timedelta(days=2)

GENERATED_TASK_FIELDS = ["title", "category", "dose", "prescribed_dose", "due_time", "due_at", "is_deleted"]
SAVED_ROUTINE_FIELDS = [
    "title",
    "category",
    "rrule",
    "time",
    "starts_on",
    "active",
    "next_due_on",
    "generated_on",
    "is_deleted",
]


def save_routines(write: DogWrite, routines: Sequence[Routine]) -> None:
    """Saves new or edited `routines`, and replaces their future open tasks."""
    write.mark_changed(*routines)
    generate_tasks(write, routines, since=write.today - LOOKBACK)


def extend_horizon(write: DogWrite, routines: Sequence[Routine]) -> None:
    """Adds the tasks of the days that entered the horizon since unedited `routines` were generated."""
    last_generated_date = min(routine.generated_on for routine in routines) + HORIZON
    generate_tasks(write, routines, since=max(write.today, last_generated_date + timedelta(days=1)))


def generate_tasks(write: DogWrite, routines: Sequence[Routine], *, since: date) -> None:
    tasks_by_routine_id: dict[UUID | None, dict[date, Task]] = defaultdict(dict)
    for task in Task.objects.filter(routine_id__in=[item.id for item in routines], due_on__gte=since):
        tasks_by_routine_id[task.routine_id][task.due_on] = task

    new_tasks: list[Task] = []
    changed_tasks: list[Task] = []
    for routine in routines:
        tasks = tasks_by_routine_id[routine.id]
        due_times = get_due_times_in_horizon(write, routine, since=since)
        changed_tasks += [
            task
            for task in tasks.values()
            if apply_routine_to_task(write, routine, task, due_times.get(task.due_on))
        ]
        new_tasks += [
            build_task(routine, due_time)
            for due_on, due_time in due_times.items()
            if due_on not in tasks and due_time.due_at >= write.now
        ]
        advance_routine(write, routine)

    # An upsert on the primary key is one plain statement; bulk_update builds a CASE per field and row.
    Routine.objects.bulk_create(routines, update_conflicts=True, update_fields=SAVED_ROUTINE_FIELDS)
    Task.objects.bulk_create(changed_tasks, update_conflicts=True, update_fields=GENERATED_TASK_FIELDS)
    Task.objects.bulk_create(new_tasks)
    write.mark_changed(*changed_tasks, *new_tasks)


def iterate_due_times(write: DogWrite, routine: Routine, *, since: date) -> Iterator[DueTime]:
    if routine.active and not routine.is_deleted and write.dog.archived_at is None:
        for due_on in parse_rule(routine.rrule).iterate_dates(starts_on=routine.starts_on, since=since):
            yield DueTime.from_wall_clock(due_on, routine.time, write.dog.zone)


def get_due_times_in_horizon(write: DogWrite, routine: Routine, *, since: date) -> dict[date, DueTime]:
    last_date = write.today + HORIZON
    due_times = iterate_due_times(write, routine, since=since)
    return {item.due_on: item for item in takewhile(lambda item: item.due_on <= last_date, due_times)}


def advance_routine(write: DogWrite, routine: Routine) -> None:
    due_times = iterate_due_times(write, routine, since=write.today)
    next_due_on = next((item.due_on for item in due_times if item.due_at >= write.now), None)
    if next_due_on != routine.next_due_on:
        routine.next_due_on = next_due_on
        write.mark_changed(routine)
    routine.generated_on = write.today


def get_copied_fields(routine: Routine, due_time: DueTime) -> dict[str, Any]:
    dose = routine.medication.dose if routine.medication else None
    return {
        "title": routine.title,
        "category": routine.category,
        "dose": dose,
        "prescribed_dose": dose,
        **due_time.to_fields(),
    }


def build_task(routine: Routine, due_time: DueTime) -> Task:
    return Task(
        dog_id=routine.dog_id,
        origin=Task.Origin.ROUTINE,
        routine_id=routine.id,
        medication_id=routine.medication_id,
        **get_copied_fields(routine, due_time),
    )


def apply_routine_to_task(write: DogWrite, routine: Routine, task: Task, due_time: DueTime | None) -> bool:
    """Applies `routine` to `task` in memory and returns whether it changed.

    `due_time` is None when the routine is no longer due on the task's date.
    """
    if task.is_deleted:
        if due_time is None or due_time.due_at < write.now:
            return False
    elif task.due_at < write.now:
        return False

    fields: dict[str, Any] = {"is_deleted": due_time is None}
    if due_time and task.state == Task.State.OPEN:
        fields |= get_copied_fields(routine, due_time)
    changed_fields = {name: value for name, value in fields.items() if getattr(task, name) != value}
    for name, value in changed_fields.items():
        setattr(task, name, value)
    return bool(changed_fields)
