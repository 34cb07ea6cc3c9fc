from typing import Any

from django.db.models import Q

from rudel.common.errors import ApiError, FieldError, LimitReachedError
from rudel.common.limits import MAX_ROUTINES_PER_DOG
from rudel.dogs.writes import DogWrite
from rudel.schedule.generation import save_routines
from rudel.schedule.models import CARRIED_OVER_CATEGORIES, Routine
from rudel.schedule.recurrence import parse_rule
from rudel.schedule.tasks import delete_open_tasks, recompute_one_off_due_times


def create_routine(write: DogWrite, *, fields: dict[str, Any]) -> Routine:
    # create_record rejects an existing id, which the upsert in save_routines would overwrite.
    routine = write.create_record(Routine, generated_on=write.today, **({"starts_on": write.today} | fields))
    check_rule_has_dates(routine)
    check_routine_limit(write)
    save_routines(write, [routine])
    return routine


def update_routine(write: DogWrite, routine: Routine, *, fields: dict[str, Any]) -> Routine:
    check_not_managed(routine)
    for name, value in fields.items():
        setattr(routine, name, value)
    check_rule_has_dates(routine)
    save_routines(write, [routine])
    return routine


def delete_routine(write: DogWrite, routine: Routine) -> None:
    check_not_managed(routine)
    routine.is_deleted = True
    save_routines(write, [routine])
    delete_open_tasks(write, routine.tasks.filter(category__in=CARRIED_OVER_CATEGORIES))


def refresh_schedule(write: DogWrite) -> None:
    """Call it after the dog's `time_zone` or `archived_at` has changed."""
    routines = Routine.objects.filter(dog=write.dog, is_deleted=False).select_related("medication")
    save_routines(write, list(routines))
    recompute_one_off_due_times(write)


def check_not_managed(routine: Routine) -> None:
    if routine.medication_id:
        message = f"Routine {routine.id} changes through medication {routine.medication_id}."
        raise ApiError(409, "routine_not_editable", message)


def check_rule_has_dates(routine: Routine) -> None:
    dates = parse_rule(routine.rrule).iterate_dates(starts_on=routine.starts_on, since=routine.starts_on)
    if next(dates, None) is None:
        raise FieldError("rrule", "end_before_start", "UNTIL is before the rule's first date.")


def check_routine_limit(write: DogWrite) -> None:
    """Call it after the write. The routines of finished medications do not count."""
    is_counted = Q(medication=None) | Q(next_due_on__isnull=False)
    if Routine.objects.filter(is_counted, dog=write.dog, is_deleted=False).count() > MAX_ROUTINES_PER_DOG:
        raise LimitReachedError("routine_limit_reached", limit=MAX_ROUTINES_PER_DOG)
