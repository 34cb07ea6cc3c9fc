import json
import resource
import sys
from datetime import time, timedelta
from time import perf_counter
from typing import Any

import time_machine
from django.core.management import BaseCommand
from django.db import connection
from django.test.utils import CaptureQueriesContext, override_settings
from django.utils import timezone

from rudel.accounts.models import User
from rudel.dogs.models import Dog, DogRevision, Membership
from rudel.dogs.writes import open_dog_write
from rudel.schedule.generation import HORIZON
from rudel.schedule.jobs import extend_task_horizon
from rudel.schedule.models import Routine, Task
from rudel.schedule.routines import create_routine

ROUTINE_COUNT = 10_000
ROUTINES_PER_DOG = 5
BATCH_SIZE = 1000


class Command(BaseCommand):
    help = "Prints as JSON the horizon job's figures on two days, and the query counts of saving a routine."

    # With DEBUG, Django keeps the text of every query in memory.
    @override_settings(DEBUG=False)
    def handle(self, **options: Any) -> None:
        dogs = create_routines_without_tasks()
        first_run = measure_job()
        with time_machine.travel(timezone.now() + timedelta(days=1)):
            daily_run = measure_job()
        query_counts = {
            "one_task": count_save_queries(dogs[0], "FREQ=DAILY;COUNT=2"),
            "all_tasks": count_save_queries(dogs[0], "FREQ=DAILY"),
        }
        figures = {"first_run": first_run, "daily_run": daily_run, "query_counts": query_counts}
        self.stdout.write(json.dumps(figures))


def count_save_queries(dog: Dog, rule: str) -> int:
    fields = {"title": "Walk", "category": "activity", "rrule": rule, "time": time.min}
    with CaptureQueriesContext(connection) as queries, open_dog_write(dog.id) as write:
        create_routine(write, fields=fields)
    return len(queries)


def create_routines_without_tasks() -> list[Dog]:
    """Creates one faulty routine in addition to ROUTINE_COUNT valid ones."""
    owner = User.objects.create(email="horizon@example.com", display_name="Anna")
    dogs = Dog.objects.bulk_create(
        (Dog(owner=owner, name="Bruno", sex="male") for _ in range(ROUTINE_COUNT // ROUTINES_PER_DOG)),
        batch_size=BATCH_SIZE,
    )
    DogRevision.objects.bulk_create((DogRevision(dog=dog) for dog in dogs), batch_size=BATCH_SIZE)
    Membership.objects.bulk_create(
        (Membership(dog=dog, user=owner, role=Membership.Role.OWNER) for dog in dogs), batch_size=BATCH_SIZE
    )
    routines = [build_routine(dog, "FREQ=DAILY") for dog in dogs for _ in range(ROUTINES_PER_DOG)]
    Routine.objects.bulk_create([build_routine(dogs[0], "FREQ=NEVER"), *routines], batch_size=BATCH_SIZE)
    return dogs


def build_routine(dog: Dog, rule: str) -> Routine:
    past_date = dog.get_local_date(timezone.now()) - HORIZON - timedelta(days=1)
    dates = {"starts_on": past_date, "next_due_on": past_date, "generated_on": past_date}
    return Routine(dog=dog, title="Dinner", category="feeding", rrule=rule, time=time(18), **dates)


def measure_job() -> dict[str, float]:
    task_count = Task.objects.count()
    start_time = perf_counter()
    extend_task_horizon()
    seconds = perf_counter() - start_time
    # ru_maxrss is in bytes on macOS and in kibibytes on Linux.
    peak_bytes = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss * (
        1 if sys.platform == "darwin" else 1024
    )
    return {"seconds": seconds, "peak_mb": peak_bytes / 1e6, "task_count": Task.objects.count() - task_count}
