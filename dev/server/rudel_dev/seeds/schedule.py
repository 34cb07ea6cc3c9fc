from datetime import time, timedelta
from itertools import takewhile
from typing import Any
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from rudel.dogs.writes import DogWrite, open_dog_write
from rudel.feeding.models import FeedingEntry
from rudel.schedule.generation import build_task, iterate_due_times
from rudel.schedule.medications import create_medication
from rudel.schedule.models import Category, Completion, Routine, Task
from rudel.schedule.routines import create_routine
from rudel.schedule.tasks import create_task
from rudel_dev.seeds.history import BATCH_SIZE, get_instant, pick_member
from rudel_dev.seeds.household import Household

MEAL_GRAMS_BY_BREED = {"Golden Retriever": 180, "Beagle": 90}
# A task that became due this recently is still open.
OVERDUE_PERIOD = timedelta(hours=1)
MISSED_SHARE = 0.04


def seed_schedule(household: Household) -> None:
    for dog in household.dogs:
        with open_dog_write(dog.id, actor=household.owner) as write:
            seed_routines(write, history_days=household.history_days)
            if dog.conditions:
                seed_medications(write, history_days=household.history_days)
            seed_task_history(write, household)
            seed_snacks_and_water(write, household)


def seed_routines(write: DogWrite, *, history_days: int) -> None:
    first_date = write.today - timedelta(days=history_days)
    deworming_date = write.today + timedelta(days=40) - relativedelta(months=3)
    tick_protection_date = write.today + timedelta(days=9) - relativedelta(months=2)
    for title, category, rule, hour, starts_on in [
        ("Breakfast", Category.FEEDING, "FREQ=DAILY", 8, first_date),
        ("Dinner", Category.FEEDING, "FREQ=DAILY", 18, first_date),
        ("Dog school", Category.ACTIVITY, "FREQ=WEEKLY;BYDAY=SA", 10, first_date),
        ("Brushing", Category.OTHER, "FREQ=WEEKLY;BYDAY=WE,SU", 17, first_date),
        ("Deworming", Category.PREVENTION, "FREQ=MONTHLY;INTERVAL=3", 9, deworming_date),
        ("Tick protection", Category.PREVENTION, "FREQ=MONTHLY", 9, tick_protection_date),
    ]:
        fields = {"title": title, "category": category, "rrule": rule, "starts_on": starts_on}
        create_routine(write, fields=fields | {"time": time(hour)})

    due_at = get_instant(write, days_ago=-11, hour=15)
    create_task(write, fields={"title": "Groomer", "category": Category.APPOINTMENT, "due_at": due_at})


def seed_medications(write: DogWrite, *, history_days: int) -> None:
    def add_medication(name: str, dose: str, start_day: int, end_day: int | None, **fields: Any) -> None:
        """`start_day` and `end_day` count from today."""
        period = {
            "start_date": write.today + timedelta(days=start_day),
            "end_date": None if end_day is None else write.today + timedelta(days=end_day),
        }
        create_medication(write, fields={"id": uuid4(), "name": name, "dose": dose, **period, **fields})

    add_medication(
        "Joint tablet", "1 tablet", -history_days, None, times=["09:00:00"], supply_count=5, note="With food"
    )
    taper = {"course_id": uuid4(), "times": ["19:00:00"]}
    add_medication("Prednisolone", "10 mg", -9, -5, **taper)
    add_medication("Prednisolone", "5 mg", -4, 5, **taper)
    add_medication("Prednisolone", "5 mg", 7, 13, rrule="FREQ=DAILY;INTERVAL=2", **taper)
    add_medication("Ear drops", "3 drops", -80, -73, form="drops", times=["08:00:00"])
    add_medication("Meloxicam", "1.5 ml", -215, -208, form="liquid", times=["18:00:00"])


def seed_task_history(write: DogWrite, household: Household) -> None:
    past_tasks = [
        build_task(routine, due_time)
        for routine in Routine.objects.filter(dog=write.dog).select_related("medication").order_by("title")
        for due_time in takewhile(
            lambda item: item.due_at < write.now, iterate_due_times(write, routine, since=routine.starts_on)
        )
    ]
    completions = []
    for task in past_tasks:
        may_be_missed = task.category in (Category.MEDICATION, Category.OTHER)
        is_missed = may_be_missed and household.random.random() < MISSED_SHARE
        if is_missed or task.due_at > write.now - OVERDUE_PERIOD:
            continue
        task.state = Task.State.DONE
        task.done_by = pick_member(household)
        task.done_at = task.due_at + timedelta(minutes=household.random.randint(0, 15))
        completions.append(
            Completion(task=task, user=task.done_by, state=task.state, done_at=task.done_at, dose=task.dose)
        )

    meals = [
        FeedingEntry(
            id=completion.id,
            dog=write.dog,
            task=completion.task,
            user=completion.user,
            kind=FeedingEntry.Kind.MEAL,
            label="Kibble",
            amount=MEAL_GRAMS_BY_BREED[write.dog.breed or ""],
            at=completion.done_at,
        )
        for completion in completions
        if completion.task.category == Category.FEEDING
    ]
    Task.objects.bulk_create(past_tasks, batch_size=BATCH_SIZE)
    Completion.objects.bulk_create(completions, batch_size=BATCH_SIZE)
    FeedingEntry.objects.bulk_create(meals, batch_size=BATCH_SIZE)


def seed_snacks_and_water(write: DogWrite, household: Household) -> None:
    snack: dict[str, Any] = {
        "kind": FeedingEntry.Kind.SNACK,
        "label": "Dental stick",
        "amount": 1,
        "unit": "piece",
    }
    water: dict[str, Any] = {"kind": FeedingEntry.Kind.WATER, "unit": "ml"}
    entries = [
        FeedingEntry(
            dog=write.dog,
            user=pick_member(household),
            at=get_instant(write, days_ago=days, hour=hour, minute=household.random.randrange(60)),
            **fields,
        )
        for days in range(1, household.history_days)
        for hour, fields, share in [(12, water, 0.8), (15, snack, 0.5)]
        if household.random.random() < share
    ]
    FeedingEntry.objects.bulk_create(entries, batch_size=BATCH_SIZE)
