from datetime import date, datetime, time, timedelta
from itertools import combinations
from typing import Any
from uuid import UUID

from django.db.models import Q

from rudel.common.errors import FieldError
from rudel.dogs.writes import DogWrite
from rudel.notifications.services import queue_push, withdraw_pushes
from rudel.schedule import pushes
from rudel.schedule.completions import complete_task
from rudel.schedule.due_times import DueTime
from rudel.schedule.generation import save_routines
from rudel.schedule.models import VISIBLE_TASK_FILTER, Category, Completion, Medication, Routine, Task
from rudel.schedule.routines import check_routine_limit
from rudel.schedule.supply import refresh_supply_warning
from rudel.schedule.tasks import delete_open_tasks

DOSE_MATCH_WINDOW = timedelta(hours=4)


def create_medication(write: DogWrite, *, fields: dict[str, Any]) -> Medication:
    defaults = {"course_id": fields["id"], "start_date": write.today}
    medication = write.create_record(Medication, **(defaults | fields))
    apply_schedule(write, medication)
    return medication


def update_medication(write: DogWrite, medication: Medication, *, fields: dict[str, Any]) -> Medication:
    previous_dose, was_stopped = medication.dose, medication.stopped_at is not None
    write.update_record(medication, **fields)
    if "supply_count" in fields:
        # The new count replaces the old one, so undoing an earlier dose must not raise it.
        Completion.objects.filter(task__medication=medication, is_deducted=True).update(is_deducted=False)
    if medication.stopped_at:
        # A stop that arrives late from an offline phone also covers the doses that became due meanwhile.
        delete_open_tasks(write, medication.tasks.filter(due_at__gte=medication.stopped_at))
    apply_schedule(write, medication)
    notify_change(write, medication, previous_dose=previous_dose, was_stopped=was_stopped)
    return medication


def notify_change(write: DogWrite, medication: Medication, *, previous_dose: str, was_stopped: bool) -> None:
    """Members give a familiar dose from memory, so the others are told of a new dose, a stop and a resume."""
    is_stopped = medication.stopped_at is not None
    # Stopping a taper stops its upcoming steps too, and would send one push for each.
    if is_stopped != was_stopped and not is_upcoming_step(write, medication):
        template = pushes.MEDICATION_STOPPED if is_stopped else pushes.MEDICATION_RESUMED
    elif medication.dose != previous_dose and is_in_effect(write, medication):
        template = pushes.DOSE_CHANGED
    else:
        return
    values: dict[str, object] = {
        "dog": write.dog.name,
        "title": medication.name,
        "dose": medication.dose,
        "previous_dose": previous_dose,
    }
    # A retry could deliver an earlier change after this one.
    withdraw_pushes(write, record_id=medication.id, kind=pushes.MEDICATION_CHANGE_KIND)
    queue_push(write, template, values=values, record_id=medication.id, named_users=[write.user])


def is_in_effect(write: DogWrite, medication: Medication) -> bool:
    is_in_period = medication.start_date <= write.today <= (medication.end_date or date.max)
    return is_in_period and medication.stopped_at is None


def is_upcoming_step(write: DogWrite, medication: Medication) -> bool:
    """Returns whether `medication` has not begun and follows a step of its course that has not ended."""
    earlier_steps = Medication.objects.filter(
        dog=write.dog, course_id=medication.course_id, start_date__lt=medication.start_date, is_deleted=False
    )
    return medication.start_date > write.today and earlier_steps.filter(end_date__gte=write.today).exists()


def delete_medication(write: DogWrite, medication: Medication) -> None:
    """The doses that were given stay, with their name and dose."""
    write.update_record(medication, is_deleted=True)
    withdraw_pushes(write, record_id=medication.id)
    routines = list(medication.routines.filter(is_deleted=False))
    for routine in routines:
        routine.is_deleted = True
    save_routines(write, routines)
    delete_open_tasks(write, medication.tasks.all())
    # A done task stays visible, so phones need no change; the flag hides it once it is undone.
    medication.tasks.filter(state=Task.State.DONE).update(is_deleted=True)


def record_dose(
    write: DogWrite, medication: Medication, *, dose_id: UUID, done_at: datetime, dose: str | None = None
) -> Task:
    """Completes the scheduled task nearest to `done_at`, or else creates an extra dose with `dose_id`.

    A phone that knows such a task completes it directly. One that saved the medication offline knows none.
    """
    done_at = min(done_at, write.now)
    scheduled_tasks = medication.tasks.filter(
        VISIBLE_TASK_FILTER,
        origin=Task.Origin.ROUTINE,
        due_at__range=(done_at - DOSE_MATCH_WINDOW, done_at + DOSE_MATCH_WINDOW),
    )
    task = min(scheduled_tasks, key=lambda task: (abs(task.due_at - done_at), task.due_at), default=None)
    if task is None:
        task = write.create_record(
            Task,
            id=dose_id,
            origin=Task.Origin.EXTRA_DOSE,
            medication=medication,
            category=Category.MEDICATION,
            title=medication.name,
            dose=medication.dose,
            prescribed_dose=medication.dose,
            # Visible only while it is done: an undone extra dose must not become an open task.
            is_deleted=True,
            **DueTime.from_instant(done_at, write.dog.zone).to_fields(),
        )
    complete_task(write, task, completion_id=dose_id, done_at=done_at, dose=dose)
    return task


def apply_schedule(write: DogWrite, medication: Medication) -> None:
    check_period(medication)
    save_routines(write, build_routines(write, medication))
    check_routine_limit(write)
    refresh_supply_warning(write, medication)


def check_period(medication: Medication) -> None:
    if medication.end_date and medication.end_date < medication.start_date:
        raise FieldError("end_date", "end_before_start", "The value is before start_date.")
    if medication.stopped_at:
        return
    overlapping_steps = Medication.objects.filter(
        Q(end_date=None) | Q(end_date__gte=medication.start_date),
        dog_id=medication.dog_id,
        course_id=medication.course_id,
        start_date__lte=medication.end_date or date.max,
        stopped_at=None,
        is_deleted=False,
    )
    if step := overlapping_steps.exclude(id=medication.id).first():
        field = "end_date" if step.start_date > medication.start_date else "start_date"
        raise FieldError(field, "overlaps_step", f"The period overlaps step {step.id} of the same course.")


def build_routines(write: DogWrite, medication: Medication) -> list[Routine]:
    """Returns all routines of `medication`, edited in memory so that each of its times has one.

    A changed time reuses a routine, because a new one would repeat a dose that was already given today.
    """
    routines = list(medication.routines.order_by("time"))
    times = [time.fromisoformat(value) for value in medication.times]
    routines_by_time = match_routines([routine for routine in routines if not routine.is_deleted], times)
    routines_by_time |= match_routines(
        [routine for routine in routines if routine.is_deleted],
        [value for value in times if value not in routines_by_time],
    )

    for routine in routines:
        routine.is_deleted = True
    for value in times:
        if value not in routines_by_time:
            routines_by_time[value] = Routine(dog=write.dog, medication=medication)
            routines.append(routines_by_time[value])

    until = f";UNTIL={medication.end_date:%Y%m%d}" if medication.end_date else ""
    for value, routine in routines_by_time.items():
        routine.title = medication.name
        routine.category = Category.MEDICATION
        routine.rrule = medication.rrule + until
        routine.time = value
        routine.starts_on = medication.start_date
        routine.active = medication.stopped_at is None
        routine.is_deleted = False
    return routines


def match_routines(routines: list[Routine], times: list[time]) -> dict[time, Routine]:
    """Pairs sorted `routines` with sorted `times` in order, so that they move as little as possible."""
    pair_count = min(len(routines), len(times))
    pairings = (
        dict(zip(selected_times, selected_routines, strict=True))
        for selected_times in combinations(times, pair_count)
        for selected_routines in combinations(routines, pair_count)
    )
    return min(
        pairings,
        key=lambda pairs: sum(count_minutes_between(value, routine.time) for value, routine in pairs.items()),
    )


def count_minutes_between(first: time, second: time) -> int:
    return abs((first.hour - second.hour) * 60 + first.minute - second.minute)
