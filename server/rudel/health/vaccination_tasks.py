"""Keeps one prevention task for each vaccination that is due soon."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import F

from rudel.common.localization import LocalizedText
from rudel.dogs.writes import DogWrite
from rudel.health.models import Vaccination
from rudel.notifications.services import PushTemplate, queue_push
from rudel.schedule.due_times import DueTime
from rudel.schedule.models import Category, Task

REMINDER_LEAD = timedelta(days=14)

VACCINATION_DUE = PushTemplate(
    kind="vaccination_due",
    title=LocalizedText(en="{dog}: vaccination due", de="{dog}: Impfung fällig"),
    body=LocalizedText(
        en="Booster for {name} is due on {date}.", de="Die Auffrischung ({name}) ist am {date} fällig."
    ),
)
VACCINATION_OVERDUE = PushTemplate(
    kind="vaccination_overdue",
    title=LocalizedText(en="{dog}: vaccination overdue", de="{dog}: Impfung überfällig"),
    body=LocalizedText(
        en="Booster for {name} was due on {date}.", de="Die Auffrischung ({name}) war am {date} fällig."
    ),
)


def refresh_vaccination_tasks(write: DogWrite) -> dict[UUID, Vaccination]:
    """Creates, moves and deletes the tasks of the dog's vaccinations, and returns the vaccinations by id."""
    latest_first = (
        Vaccination.objects.filter(dog=write.dog)
        .select_related("task")
        .order_by("-given_on", F("due_on").desc(nulls_last=True), "id")
    )
    seen_name_keys = set()
    for vaccination in latest_first:
        name_key = " ".join(vaccination.name.casefold().split())
        is_superseded = name_key in seen_name_keys
        seen_name_keys.add(name_key)
        if vaccination.is_superseded != is_superseded:
            write.update_record(vaccination, is_superseded=is_superseded)
        refresh_task(write, vaccination)
    return {vaccination.id: vaccination for vaccination in latest_first}


def refresh_task(write: DogWrite, vaccination: Vaccination) -> None:
    due_on = get_task_date(write, vaccination)
    task = vaccination.task
    is_closed = task is not None and task.state != Task.State.OPEN

    # A done or skipped task settles its own date for good, and no other date.
    if task and is_closed and task.due_on == vaccination.due_on:
        update_task_if_changed(write, task, title=vaccination.name, is_deleted=due_on is None)
        return
    if is_closed or due_on is None:
        delete_task(write, vaccination)
    if due_on is None:
        return

    fields = {"title": vaccination.name, **DueTime.from_date(due_on, write.dog.zone).to_fields()}
    if vaccination.task:
        update_task_if_changed(write, vaccination.task, is_deleted=False, **fields)
    else:
        task = write.create_record(
            Task, origin=Task.Origin.VACCINATION, category=Category.PREVENTION, **fields
        )
        write.update_record(vaccination, task=task)
        queue_reminder(write, vaccination, due_on=due_on)


def update_task_if_changed(write: DogWrite, task: Task, **fields: Any) -> None:
    if any(getattr(task, name) != value for name, value in fields.items()):
        write.update_record(task, **fields)


def delete_task(write: DogWrite, vaccination: Vaccination) -> None:
    """Deletes the task of `vaccination`, if it has one. A done task stays visible."""
    if vaccination.task:
        write.update_record(vaccination.task, is_deleted=True)
        write.update_record(vaccination, task=None)


def get_task_date(write: DogWrite, vaccination: Vaccination) -> date | None:
    """Returns None when `vaccination` should have no task today."""
    if write.dog.archived_at or vaccination.is_superseded:
        return None
    return vaccination.due_on if is_due_soon(vaccination.due_on, today=write.today) else None


def is_due_soon(due_on: date | None, *, today: date) -> bool:
    return due_on is not None and due_on <= today + REMINDER_LEAD


def queue_reminder(write: DogWrite, vaccination: Vaccination, *, due_on: date) -> None:
    date_text = LocalizedText(en=f"{due_on.day} {due_on:%B %Y}", de=f"{due_on:%d.%m.%Y}")
    queue_push(
        write,
        VACCINATION_OVERDUE if due_on < write.today else VACCINATION_DUE,
        values={"dog": write.dog.name, "name": vaccination.name, "date": date_text},
        record_id=vaccination.id,
        user_ids=[membership.user_id for membership in write.memberships],
    )
