import logging
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from django.utils import timezone

from rudel.dogs.access import DogNotFoundError
from rudel.dogs.writes import open_dog_write
from rudel.health.models import Vaccination
from rudel.health.vaccination_tasks import REMINDER_LEAD, is_due_soon, refresh_vaccination_tasks

logger = logging.getLogger(__name__)

EARLIEST_REMINDER_HOUR = 8


@shared_task
def create_due_vaccination_tasks() -> None:
    """Handles each dog once a day. It runs hourly, so that the push arrives in the dog's local morning."""
    now = timezone.now()
    vaccinations = Vaccination.objects.filter(is_superseded=False, task=None, dog__archived_at=None)
    # The date in the easternmost zone is at most one day ahead of the UTC date.
    candidates = vaccinations.filter(due_on__lte=(now + REMINDER_LEAD + timedelta(days=1)).date())
    dog_ids = set()
    for dog_id, time_zone, due_on in candidates.values_list("dog_id", "dog__time_zone", "due_on"):
        local_now = now.astimezone(ZoneInfo(time_zone))
        if local_now.hour >= EARLIEST_REMINDER_HOUR and is_due_soon(due_on, today=local_now.date()):
            dog_ids.add(dog_id)
    for dog_id in dog_ids:
        refresh_dog_or_log(dog_id)


def refresh_dog_or_log(dog_id: UUID) -> None:
    try:
        with open_dog_write(dog_id) as write:
            refresh_vaccination_tasks(write)
    except DogNotFoundError:
        return
    except Exception:
        logger.exception("Failed to create the vaccination tasks of dog %s", dog_id)
