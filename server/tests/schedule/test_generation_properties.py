"""Random sequences of edits, pauses, completions and job runs, in zones with unusual offsets and changes."""

from datetime import UTC, datetime, time, timedelta
from uuid import uuid4

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from rudel.dogs.writes import open_dog_write
from rudel.schedule.completions import complete_task
from rudel.schedule.jobs import extend_task_horizon
from rudel.schedule.models import Routine
from rudel.schedule.recurrence import parse_rule
from rudel.schedule.routines import create_routine, refresh_schedule, update_routine
from rudel.schedule.sync_collections import TASKS

TIME_ZONES = st.sampled_from(
    [
        "Europe/Berlin",
        "America/New_York",
        "America/Santiago",
        "America/Nuuk",
        "Asia/Kathmandu",
        "Australia/Lord_Howe",
        "Pacific/Kiritimati",
        "Pacific/Pago_Pago",
    ]
)
RULES = st.sampled_from(
    [
        "FREQ=DAILY",
        "FREQ=DAILY;INTERVAL=2",
        "FREQ=WEEKLY;BYDAY=MO,SA,SU",
        "FREQ=MONTHLY",
        "FREQ=DAILY;COUNT=9",
    ]
)
TIMES = st.builds(time, st.sampled_from([0, 2, 7, 19, 23]), st.sampled_from([0, 30]))
STEPS = st.one_of(
    st.tuples(st.just("edit"), st.fixed_dictionaries({}, optional={"time": TIMES, "rrule": RULES})),
    st.tuples(st.just("edit"), st.fixed_dictionaries({"active": st.booleans()})),
    st.tuples(st.just("complete"), st.integers(0, 3)),
    st.tuples(st.just("change_zone"), TIME_ZONES),
    st.tuples(st.just("run_job"), st.none()),
)
START_INSTANTS = st.sampled_from(
    [datetime(2027, 3, 26, tzinfo=UTC), datetime(2027, 4, 2, tzinfo=UTC), datetime(2027, 10, 29, tzinfo=UTC)]
)


def run_step(dog, owner, kind, value):
    if kind == "run_job":
        extend_task_horizon()
        return
    with open_dog_write(dog.id, actor=owner) as write:
        routine = Routine.objects.get()
        if kind == "edit":
            update_routine(write, routine, fields=value)
        elif kind == "change_zone":
            write.update_record(write.dog, time_zone=value)
            refresh_schedule(write)
        # Deleted tasks are included, as for an offline phone.
        elif tasks := routine.tasks.filter(due_on__gte=write.today).order_by("due_on")[value : value + 1]:
            complete_task(write, tasks[0], completion_id=uuid4(), done_at=write.now)


def list_visible_tasks():
    return list(TASKS.queryset.values("id", "due_on", "due_at", "title", "state", "done_at"))


def assert_horizon_is_complete(dog):
    extend_task_horizon()
    with open_dog_write(dog.id) as write:
        routine = Routine.objects.get()
        # The first two days can be past or missing after a change of zone.
        dates = {write.today + timedelta(days=days) for days in range(2, 31)}
    rule_dates = parse_rule(routine.rrule).iterate_dates(starts_on=routine.starts_on, since=min(dates))
    expected_dates = dates & {next(rule_dates, None) for _ in dates} if routine.active else set()
    tasks = [task for task in list_visible_tasks() if task["due_on"] in dates]
    done_dates = {task["due_on"] for task in tasks if task["state"] == "done"}
    assert {task["due_on"] for task in tasks} == expected_dates | done_dates


@pytest.mark.django_db
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(
    now=START_INSTANTS,
    time_zone=TIME_ZONES,
    due_time=TIMES,
    steps=st.lists(st.tuples(st.integers(0, 30), STEPS), min_size=6, max_size=12),
)
def test_no_sequence_doubles_a_date_or_changes_a_done_task(
    dog, owner, set_clock, now, time_zone, due_time, steps
):
    with transaction.atomic():
        set_clock(now.isoformat())
        routine_fields = {
            "title": "Insulin",
            "category": "medication",
            "rrule": "FREQ=DAILY",
            "time": due_time,
        }
        with open_dog_write(dog.id) as write:
            write.update_record(write.dog, time_zone=time_zone)
        with open_dog_write(dog.id) as write:
            create_routine(write, fields=routine_fields)
        done_tasks = []

        for elapsed_hours, (kind, value) in steps:
            now += timedelta(hours=elapsed_hours)
            set_clock(now.isoformat())
            run_step(dog, owner, kind, value)

            tasks = list_visible_tasks()
            assert len({task["due_on"] for task in tasks}) == len(tasks)
            assert all(task in tasks for task in done_tasks)
            done_tasks = [task for task in tasks if task["state"] == "done"]

        assert_horizon_is_complete(dog)
        transaction.set_rollback(True)
