"""Keeps one prevention task for each vaccination that is due soon."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from django.db.models import F

from rudel.common.localization import LocalizedText
from rudel.dogs.writes import DogWrite
from rudel.health.models import Vaccination
from rudel.notifications.services import PushTemplate, queue_push
from rudel.schedule.models import Category, Task
from rudel.schedule.tasks import delete_linked_task, save_linked_task

REMINDER_LEAD = timedelta(days=14)

VACCINATION_DUE = PushTemplate(
    kind="vaccination_due",
    title=LocalizedText(en="{dog}: vaccination due", de="{dog}: Impfung fällig"),
    body=LocalizedText(en="{name} is due on {date}.", de="{name} ist am {date} fällig."),
)
VACCINATION_OVERDUE = PushTemplate(
    kind="vaccination_overdue",
    title=LocalizedText(en="{dog}: vaccination overdue", de="{dog}: Impfung überfällig"),
    body=LocalizedText(en="{name} was due on {date}.", de="{name} war am {date} fällig."),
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
    # A done or skipped task settles only its own date, so another due_on gets a new task.
    if task and (due_on is None or (task.state != Task.State.OPEN and task.due_on != due_on)):
        delete_linked_task(write, task_id=task.id)
        write.update_record(vaccination, task=None)
    if due_on is None:
        return

    if vaccination.task is None:
        write.update_record(
            vaccination, task=save_task(write, uuid4(), title=vaccination.name, due_on=due_on)
        )
        queue_reminder(write, vaccination, due_on=due_on)
    elif (vaccination.task.title, vaccination.task.due_on) != (vaccination.name, due_on):
        save_task(write, vaccination.task.id, title=vaccination.name, due_on=due_on)


def get_task_date(write: DogWrite, vaccination: Vaccination) -> date | None:
    """Returns None when `vaccination` should have no task today."""
    if write.dog.archived_at or vaccination.is_superseded:
        return None
    return vaccination.due_on if is_due_soon(vaccination.due_on, today=write.today) else None


def is_due_soon(due_on: date | None, *, today: date) -> bool:
    return due_on is not None and due_on <= today + REMINDER_LEAD


def save_task(write: DogWrite, task_id: UUID, *, title: str, due_on: date) -> Task:
    return save_linked_task(
        write,
        task_id=task_id,
        origin=Task.Origin.VACCINATION,
        category=Category.PREVENTION,
        title=title,
        due=due_on,
    )


def queue_reminder(write: DogWrite, vaccination: Vaccination, *, due_on: date) -> None:
    date_text = LocalizedText(en=f"{due_on.day} {due_on:%B %Y}", de=f"{due_on:%d.%m.%Y}")
    queue_push(
        write,
        VACCINATION_OVERDUE if due_on < write.today else VACCINATION_DUE,
        values={"dog": write.dog.name, "name": vaccination.name, "date": date_text},
        record_id=vaccination.id,
        user_ids=[membership.user_id for membership in write.memberships],
    )
