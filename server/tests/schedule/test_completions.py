from functools import partial

import pytest

from rudel.notifications.models import PushMessage
from tests.support.client import UserClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory, add_caregiver
from tests.support.schedule import ScheduleClient


@pytest.fixture
def task(anna, ben, set_clock):
    """A breakfast that was due at 07:00. The clock is at 07:30."""
    anna.create_routine(title="Breakfast", time="07:00")
    set_clock("2027-02-01T07:30+01:00")
    return anna.get_task("2027-02-01")


def test_completing_records_who_and_when(ben, caregiver, task):
    task = ben.complete(task, "2027-02-01T07:02+01:00").json()

    assert (task["state"], task["done_at"]) == ("done", "2027-02-01T06:02:00Z")
    assert task["done_by_id"] == task["completions"][0]["user_id"] == str(caregiver.id)


def test_future_done_at_is_clamped_to_now(ben, task):
    assert ben.complete(task, "2027-02-01T09:00+01:00").json()["done_at"] == "2027-02-01T06:30:00Z"


def test_completing_pushes_to_the_other_members_in_their_language(ben, owner, task, sent_pushes):
    owner.locale = "de"
    owner.save()

    ben.complete(task)

    assert [(push.user_id, push.title, push.body) for push in sent_pushes] == [
        (owner.id, "Bruno: Breakfast", "Erledigt von Ben.")
    ]


def test_later_completion_returns_409_with_the_earlier_member(anna, ben, caregiver, task):
    ben.complete(task, "2027-02-01T07:02+01:00")

    response = anna.complete(task, "2027-02-01T07:10+01:00")

    assert (response.status_code, response.json()["code"]) == (409, "task_already_done")
    assert response.json()["params"]["done_by_id"] == str(caregiver.id)


def test_later_completion_with_is_repeat_returns_200(anna, task):
    anna.complete(task, "2027-02-01T07:02+01:00")

    response = anna.complete(task, "2027-02-01T07:10+01:00", is_repeat=True)

    assert (response.status_code, len(response.json()["completions"])) == (200, 2)


def test_later_completion_is_kept_without_a_second_push(anna, ben, task, sent_pushes):
    ben.complete(task, "2027-02-01T07:02+01:00")

    anna.complete(task, "2027-02-01T07:10+01:00")

    assert (len(anna.get("tasks", task)["completions"]), len(sent_pushes)) == (2, 1)


def test_replay_of_a_later_completion_returns_the_same_409(anna, ben, caregiver, task):
    ben.complete(task, "2027-02-01T07:02+01:00")
    body = {"id": "0b0a7a52-57a4-4c5b-9d5e-3f1f6f0c1a01", "done_at": "2027-02-01T07:10+01:00"}
    path = f"{anna.path}/tasks/{task['id']}/complete"
    anna.client.post(path, body, headers={"Idempotency-Key": "key"})

    response = anna.client.post(path, body, headers={"Idempotency-Key": "key"})

    assert (response.status_code, response.json()["params"]["done_by_id"]) == (409, str(caregiver.id))


def test_earlier_completion_wins_when_it_arrives_later(anna, ben, caregiver, task):
    anna.complete(task, "2027-02-01T07:10+01:00")

    task = ben.complete(task, "2027-02-01T07:02+01:00").json()

    assert (task["done_by_id"], task["done_at"]) == (str(caregiver.id), "2027-02-01T06:02:00Z")
    assert [item["done_at"] for item in task["completions"]] == [
        "2027-02-01T06:02:00Z",
        "2027-02-01T06:10:00Z",
    ]


def test_displaced_member_is_told(anna, ben, owner, task, sent_pushes):
    anna.complete(task, "2027-02-01T07:10+01:00")
    sent_pushes.clear()

    ben.complete(task, "2027-02-01T07:02+01:00")

    assert [(push.user_id, push.body) for push in sent_pushes] == [
        (owner.id, "Already done by Ben, before you marked it.")
    ]


def test_first_arrival_wins_a_tie(anna, ben, task):
    ben.complete(task, "2027-02-01T07:02+01:00")

    assert anna.complete(task, "2027-02-01T07:02+01:00").status_code == 409


def test_repeated_completion_id_has_no_second_effect(ben, task, sent_pushes):
    (completion,) = ben.complete(task).json()["completions"]

    response = ben.complete(task, id=completion["id"])

    assert (response.json()["completions"], len(sent_pushes)) == ([completion], 1)


@pytest.mark.django_db(transaction=True)
def test_earliest_of_20_concurrent_completions_wins(anna, dog, task):
    users = UserFactory.create_batch(5)
    for user in users:
        add_caregiver(dog, user)
    requests = [
        partial(
            ScheduleClient(UserClient(users[minute % 5]), dog).complete,
            task,
            f"2027-02-01T07:{minute:02}+01:00",
        )
        for minute in range(20, 0, -1)
    ]

    responses = run_concurrently(requests)

    task = anna.get("tasks", task)
    assert {response.status_code for response in responses} <= {200, 409}
    assert (task["done_by_id"], task["done_at"]) == (str(users[1].id), "2027-02-01T06:01:00Z")
    assert len(task["completions"]) == 20


def test_skipping_records_who_and_when(ben, caregiver, task):
    task = ben.skip(task, "2027-02-01T07:02+01:00").json()

    assert (task["state"], task["done_at"]) == ("skipped", "2027-02-01T06:02:00Z")
    assert task["done_by_id"] == str(caregiver.id)


def test_skipping_pushes_to_the_other_members(ben, owner, task, sent_pushes):
    ben.skip(task)

    assert [(push.user_id, push.body) for push in sent_pushes] == [(owner.id, "Skipped by Ben.")]


def test_undoing_a_skip_withdraws_its_push(anna, ben, task, settings):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"

    ben.reopen(ben.skip(task).json())

    assert anna.client.post("/sync", {}).json()["notifications"] == []


def test_completing_a_skipped_task_withdraws_the_push_of_the_skip(ben, task, settings):
    settings.PUSH_SENDER = "tests.support.push.FailingPushSender"
    ben.skip(task)

    ben.complete(task)

    assert list(PushMessage.objects.values_list("body", flat=True)) == ["Done by Ben."]


def test_undoing_the_first_of_two_skips_withdraws_its_push(anna, ben, task, settings):
    settings.PUSH_SENDER = "tests.support.push.FailingPushSender"
    skipped_task = ben.skip(task).json()
    anna.skip(task)

    ben.reopen(skipped_task)

    assert not PushMessage.objects.exists()


def test_skipping_a_removed_task_sends_no_push(anna, ben, sent_pushes):
    task = anna.create_task(due_on="2027-02-01")
    anna.delete("tasks", task)

    ben.skip(task)

    assert sent_pushes == []


def test_skipping_a_done_task_changes_nothing(anna, ben, task):
    done_task = anna.complete(task).json()

    response = ben.skip(task, "2027-02-01T07:02+01:00")

    assert (response.json()["code"], anna.get("tasks", task)) == ("task_already_done", done_task)


def test_completion_overrides_an_earlier_skip(anna, ben, task):
    ben.skip(task, "2027-02-01T07:02+01:00")

    assert anna.complete(task, "2027-02-01T07:10+01:00").json()["state"] == "done"


def test_undo_reopens_the_task(anna, task):
    done_task = anna.complete(task).json()

    assert anna.reopen(done_task).json() == task


def test_undo_keeps_a_completion_that_it_does_not_name(anna, ben, caregiver, task):
    task_seen_by_anna = anna.complete(task, "2027-02-01T07:02+01:00").json()
    ben.complete(task, "2027-02-01T07:10+01:00")

    task = anna.reopen(task_seen_by_anna).json()

    assert (task["state"], task["done_by_id"], len(task["completions"])) == ("done", str(caregiver.id), 1)


def test_undo_does_not_reach_the_completions_of_another_task(anna, task):
    done_task = anna.complete(task).json()

    anna.reopen({**done_task, "id": anna.get_task("2027-02-02")["id"]})

    assert anna.get("tasks", task) == done_task


def test_undo_withdraws_the_push_that_a_phone_has_not_pulled(anna, ben, task, settings):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"

    ben.reopen(ben.complete(task).json())

    assert anna.client.post("/sync", {}).json()["notifications"] == []


def test_undo_withdraws_the_push_that_awaits_a_retry(ben, task, settings):
    settings.PUSH_SENDER = "tests.support.push.FailingPushSender"

    ben.reopen(ben.complete(task).json())

    assert PushMessage.objects.count() == 0
