from uuid import uuid4

import pytest

from tests.support.factories import create_test_dog
from tests.support.schedule import ScheduleClient


@pytest.fixture
def anna(owner_client, dog):
    return ScheduleClient(owner_client, dog)


@pytest.fixture
def task(anna, set_clock):
    """A breakfast that was due at 07:00. The clock is at 08:00."""
    anna.create_routine(title="Breakfast", time="07:00")
    set_clock("2027-02-01T08:00+01:00")
    return anna.get_task("2027-02-01")


def log_meal(member, task, **fields):
    defaults = {"kind": "meal", "at": "2027-02-01T07:10+01:00", "task_id": task["id"]}
    response = member.post("feedings", **(defaults | fields))
    assert response.status_code == 201
    return response.json()


def test_meal_completes_its_task_under_its_own_id(anna, task):
    meal = log_meal(anna, task)

    task = anna.get("tasks", task)
    assert (task["state"], task["done_at"]) == ("done", "2027-02-01T06:10:00Z")
    assert (meal["task_id"], task["completions"][0]["id"]) == (task["id"], meal["id"])


def test_meal_that_completes_a_task_sends_one_push(anna, caregiver, task, sent_pushes):
    log_meal(anna, task)

    assert [(push.user_id, push.body) for push in sent_pushes] == [(caregiver.id, "Done by Anna.")]


def test_meal_is_kept_when_its_task_is_already_done(anna, task):
    anna.complete(task, "2027-02-01T07:00+01:00")

    meal = log_meal(anna, task)

    assert anna.list_records("feedings") == [meal]
    assert len(anna.get("tasks", task)["completions"]) == 2


def test_meal_is_kept_when_its_task_does_not_exist(anna):
    assert log_meal(anna, {"id": str(uuid4())})["task_id"] is None


def test_meal_does_not_complete_a_task_of_another_dog(anna, owner, owner_client, task):
    log_meal(ScheduleClient(owner_client, create_test_dog(owner)), task)

    assert anna.get("tasks", task)["state"] == "open"


def test_meal_does_not_complete_a_task_of_another_category(anna):
    task = anna.create_task(category="medication", due_on="2027-02-01")

    log_meal(anna, task)

    assert anna.get("tasks", task)["state"] == "open"


def test_snack_does_not_complete_a_task(anna, task):
    log_meal(anna, task, kind="snack")

    assert anna.get("tasks", task)["state"] == "open"


def test_deleting_the_meal_withdraws_only_its_completion(anna, task):
    meal = log_meal(anna, task)
    anna.complete(task, "2027-02-01T07:30+01:00")

    anna.delete("feedings", meal)

    assert anna.get("tasks", task)["done_at"] == "2027-02-01T06:30:00Z"


def test_editing_the_time_moves_the_completion(anna, task):
    anna.patch("feedings", log_meal(anna, task), at="2027-02-01T06:45+01:00")

    assert anna.get("tasks", task)["done_at"] == "2027-02-01T05:45:00Z"


@pytest.mark.parametrize("fields", [{"kind": "snack"}, {"at": "2027-01-31T19:00+01:00"}])
def test_entry_that_is_no_longer_the_meal_of_the_task_reopens_it(anna, task, fields):
    meal = anna.patch("feedings", log_meal(anna, task), **fields).json()

    assert (meal["task_id"], anna.get("tasks", task)["state"]) == (None, "open")


def test_undoing_the_task_keeps_the_meal(anna, task):
    meal = log_meal(anna, task)

    anna.reopen(anna.get("tasks", task))

    assert anna.list_records("feedings") == [meal]


def test_refused_meal_skips_its_task(anna, task):
    log_meal(anna, task, amount=0)

    assert anna.get("tasks", task)["state"] == "skipped"


@pytest.mark.parametrize(("amount", "new_amount", "expected_state"), [(180, 0, "skipped"), (0, 90, "done")])
def test_editing_the_amount_sets_the_state_of_the_task(anna, task, amount, new_amount, expected_state):
    anna.patch("feedings", log_meal(anna, task, amount=amount), amount=new_amount)

    assert anna.get("tasks", task)["state"] == expected_state


def test_meal_that_is_later_refused_sends_a_second_push(anna, caregiver, task, sent_pushes):
    anna.patch("feedings", log_meal(anna, task, amount=180), amount=0)

    assert [push.body for push in sent_pushes] == ["Done by Anna.", "Skipped by Anna."]


def test_push_after_an_edit_names_the_member_who_fed(anna, caregiver_client, dog, task, sent_pushes):
    meal = log_meal(anna, task, amount=0)

    ScheduleClient(caregiver_client, dog).patch("feedings", meal, amount=90)

    assert sent_pushes[-1].body == "Done by Anna."


def test_negative_amount_is_a_field_error(anna):
    response = anna.post("feedings", kind="meal", at="2027-02-01T05:00+01:00", amount=-1)

    assert response.json()["field_errors"] == {"amount": ["min_value"]}
