from uuid import uuid4

import pytest

from rudel.accounts.models import User
from rudel.health.jobs import create_due_vaccination_tasks
from rudel.health.models import Document
from tests.support.factories import create_test_dog
from tests.support.schedule import ScheduleClient


@pytest.fixture
def add_vaccination(owner_client, dog):
    """Returns the function that saves a rabies vaccination and returns its path."""

    def save_vaccination(**fields):
        body = {"id": str(uuid4()), "name": "Rabies", "given_on": "2026-02-11"} | fields
        assert owner_client.post(f"/dogs/{dog.id}/vaccinations", body).status_code == 201
        return f"/dogs/{dog.id}/vaccinations/{body['id']}"

    return save_vaccination


@pytest.fixture
def get_tasks(owner_client, dog):
    return lambda: owner_client.get(f"/dogs/{dog.id}/tasks").json()["results"]


@pytest.fixture
def get_open_dates(get_tasks):
    return lambda: [task["due_on"] for task in get_tasks() if task["state"] == "open"]


@pytest.fixture
def run_job(set_clock, django_capture_on_commit_callbacks):
    def run_job_at(instant):
        set_clock(instant)
        with django_capture_on_commit_callbacks(execute=True):
            create_due_vaccination_tasks()

    return run_job_at


def complete_task(client, task):
    body = {"id": str(uuid4()), "done_at": "2027-02-01T05:00:00+01:00"}
    client.post(f"/dogs/{task['dog_id']}/tasks/{task['id']}/complete", body)


def test_vaccination_due_in_10_days_gets_an_all_day_prevention_task(owner_client, add_vaccination, get_tasks):
    path = add_vaccination(due_on="2027-02-11")

    [task] = get_tasks()

    assert (task["title"], task["category"]) == ("Rabies", "prevention")
    assert (task["due_on"], task["due_time"]) == ("2027-02-11", None)
    assert owner_client.get(path).json()["task_id"] == task["id"]


@pytest.mark.parametrize(
    ("due_on", "expected_dates"), [("2027-02-15", ["2027-02-15"]), ("2027-02-16", []), (None, [])]
)
def test_task_appears_at_most_14_days_ahead(add_vaccination, get_open_dates, due_on, expected_dates):
    add_vaccination(due_on=due_on)

    assert get_open_dates() == expected_dates


def test_every_member_gets_one_push_in_their_language(owner, caregiver, add_vaccination, sent_pushes):
    User.objects.filter(id=owner.id).update(locale="en")
    User.objects.filter(id=caregiver.id).update(locale="de")

    add_vaccination(due_on="2027-02-11")

    assert sorted((push.body, push.user_id) for push in sent_pushes) == [
        ("Booster for Rabies is due on 11 February 2027.", owner.id),
        ("Die Auffrischung (Rabies) ist am 11.02.2027 fällig.", caregiver.id),
    ]


def test_latest_vaccination_that_is_past_due_is_reported_as_overdue(add_vaccination, sent_pushes):
    add_vaccination(due_on="2027-01-10")

    assert [push.kind for push in sent_pushes] == ["vaccination_overdue"]


def test_editing_moves_the_task_without_a_second_push(owner_client, add_vaccination, get_tasks, sent_pushes):
    path = add_vaccination(due_on="2027-02-11")
    task_id = get_tasks()[0]["id"]

    owner_client.patch(path, {"due_on": "2027-02-13", "name": "Tollwut"})

    assert [(task["id"], task["title"], task["due_on"]) for task in get_tasks()] == [
        (task_id, "Tollwut", "2027-02-13")
    ]
    assert len(sent_pushes) == 1


def test_moving_due_on_past_14_days_removes_the_task(owner_client, add_vaccination, get_tasks):
    path = add_vaccination(due_on="2027-02-11")

    response = owner_client.patch(path, {"due_on": "2027-06-01"})

    assert response.json()["task_id"] is None
    assert get_tasks() == []


def test_deleting_removes_the_task(owner_client, add_vaccination, get_tasks):
    owner_client.delete(add_vaccination(due_on="2027-02-11"))

    assert get_tasks() == []


@pytest.mark.parametrize("booster_name", ["Rabies", " rabies ", "RABIES"])
def test_booster_closes_the_older_task(add_vaccination, get_open_dates, booster_name):
    add_vaccination(due_on="2027-02-11")

    add_vaccination(name=booster_name, given_on="2027-02-01", due_on="2030-02-01")

    assert get_open_dates() == []


def test_other_vaccine_keeps_the_task(add_vaccination, get_open_dates):
    add_vaccination(due_on="2027-02-11")

    add_vaccination(name="Leptospirosis", given_on="2027-02-01")

    assert get_open_dates() == ["2027-02-11"]


def test_deleting_the_booster_restores_the_task(owner_client, add_vaccination, get_open_dates):
    add_vaccination(due_on="2027-02-11")

    owner_client.delete(add_vaccination(given_on="2027-02-01"))

    assert get_open_dates() == ["2027-02-11"]


def test_old_record_entered_later_creates_no_task_or_push(add_vaccination, get_tasks, run_job, sent_pushes):
    add_vaccination(given_on="2026-03-12", due_on="2029-03-12")

    add_vaccination(given_on="2024-03-12", due_on="2025-03-12")
    run_job("2027-02-02T08:00+01:00")

    assert (get_tasks(), sent_pushes) == ([], [])


def test_done_task_is_not_created_again(owner_client, add_vaccination, get_tasks, run_job):
    add_vaccination(due_on="2027-02-11")
    complete_task(owner_client, get_tasks()[0])

    add_vaccination(name="Leptospirosis")
    run_job("2027-02-02T08:00+01:00")

    assert [task["state"] for task in get_tasks()] == ["done"]


def test_new_due_on_after_a_done_task_gets_a_new_task(owner_client, add_vaccination, get_tasks):
    path = add_vaccination(due_on="2027-02-01")
    complete_task(owner_client, get_tasks()[0])

    owner_client.patch(path, {"due_on": "2027-02-14"})

    assert [(task["due_on"], task["state"]) for task in get_tasks()] == [
        ("2027-02-14", "open"),
        ("2027-02-01", "done"),
    ]


@pytest.mark.parametrize(
    ("instant", "expected_dates"),
    [
        ("2027-02-14T23:30+01:00", []),
        ("2027-02-15T07:59+01:00", []),
        ("2027-02-15T08:00+01:00", ["2027-03-01"]),
    ],
)
def test_job_creates_the_task_in_the_morning_14_days_ahead(
    add_vaccination, get_open_dates, run_job, instant, expected_dates
):
    add_vaccination(due_on="2027-03-01")

    run_job(instant)

    assert get_open_dates() == expected_dates


def test_job_can_run_twice(add_vaccination, get_tasks, run_job, sent_pushes):
    add_vaccination(due_on="2027-03-01")

    run_job("2027-02-15T08:00+01:00")
    run_job("2027-02-16T08:00+01:00")

    assert (len(get_tasks()), len(sent_pushes)) == (1, 1)


def test_archived_dog_has_no_task(owner_client, dog, add_vaccination, get_tasks, run_job):
    add_vaccination(due_on="2027-02-11")

    owner_client.post(f"/dogs/{dog.id}/archive")
    run_job("2027-02-02T08:00+01:00")

    assert get_tasks() == []


def test_restoring_the_dog_restores_the_task(owner_client, dog, add_vaccination, get_open_dates):
    add_vaccination(due_on="2027-02-11")
    owner_client.post(f"/dogs/{dog.id}/archive")

    owner_client.post(f"/dogs/{dog.id}/restore")

    assert get_open_dates() == ["2027-02-11"]


def test_restoring_the_dog_does_not_repeat_a_done_task(owner_client, dog, add_vaccination, get_tasks):
    add_vaccination(due_on="2027-02-11")
    complete_task(owner_client, get_tasks()[0])
    owner_client.post(f"/dogs/{dog.id}/archive")

    owner_client.post(f"/dogs/{dog.id}/restore")

    assert [task["state"] for task in get_tasks()] == ["done"]


def test_undoing_the_task_after_its_booster_leaves_no_task(owner_client, dog, add_vaccination, get_tasks):
    add_vaccination(due_on="2027-02-11")
    complete_task(owner_client, get_tasks()[0])
    add_vaccination(given_on="2027-02-01")

    ScheduleClient(owner_client, dog).reopen(get_tasks()[0])

    assert get_tasks() == []


def test_given_on_cannot_be_moved_past_due_on(owner_client, add_vaccination):
    response = owner_client.patch(add_vaccination(due_on="2027-01-10"), {"given_on": "2027-01-20"})

    assert response.json()["field_errors"] == {"due_on": ["due_before_given"]}


def test_document_of_another_dog_cannot_be_linked(owner, owner_client, add_vaccination):
    document = Document.objects.create(dog=create_test_dog(owner), title="Pet passport", size_bytes=1)

    response = owner_client.patch(add_vaccination(), {"document_id": str(document.id)})

    assert response.json()["field_errors"] == {"document_id": ["not_found"]}
