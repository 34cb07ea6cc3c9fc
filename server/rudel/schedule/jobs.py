import logging
from collections import defaultdict
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from rudel.dogs.access import DogNotFoundError
from rudel.dogs.writes import open_dog_write
from rudel.schedule.generation import extend_horizon
from rudel.schedule.models import Routine
from rudel.schedule.supply import refresh_supply_warning

logger = logging.getLogger(__name__)


@shared_task
def extend_task_horizon() -> None:
    """Extends each routine once per local day. It runs hourly, because midnight differs between dogs."""
    now = timezone.now()
    for time_zone in get_running_routines().values_list("dog__time_zone", flat=True).distinct():
        today = now.astimezone(ZoneInfo(time_zone)).date()
        outdated_routines = get_running_routines().filter(dog__time_zone=time_zone, generated_on__lt=today)
        routine_ids_by_dog_id = defaultdict(list)
        for dog_id, routine_id in outdated_routines.values_list("dog_id", "id"):
            routine_ids_by_dog_id[dog_id].append(routine_id)
        for dog_id, routine_ids in routine_ids_by_dog_id.items():
            extend_routines_or_log(dog_id, routine_ids)


def get_running_routines() -> QuerySet[Routine]:
    return Routine.objects.filter(next_due_on__isnull=False)


def extend_routines_or_log(dog_id: UUID, routine_ids: list[UUID]) -> None:
    """Extends the routines in one write. If that fails, it retries each alone, to isolate the faulty one."""
    try:
        extend_routines(dog_id, routine_ids)
    except DogNotFoundError:
        return
    except Exception:
        if len(routine_ids) == 1:
            logger.exception("Failed to extend routine %s of dog %s", routine_ids[0], dog_id)
            return
        for routine_id in routine_ids:
            extend_routines_or_log(dog_id, [routine_id])


def extend_routines(dog_id: UUID, routine_ids: list[UUID]) -> None:
    with open_dog_write(dog_id) as write:
        routines = list(Routine.objects.filter(id__in=routine_ids).select_related("medication"))
        extend_horizon(write, routines)
        for medication in {routine.medication for routine in routines if routine.medication}:
            refresh_supply_warning(write, medication)
