"""Writes that commit while the PushSender is handling a message."""

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from django.db import connection

from rudel.notifications.jobs import send_push_messages
from rudel.notifications.models import DeviceNotification, PushMessage
from rudel.notifications.senders import DeviceQueueSender
from tests.support.push import FailingPushSender
from tests.support.schedule import ScheduleClient

pytestmark = pytest.mark.django_db(transaction=True)

WRITE_TIMEOUT_SECONDS = 10


@pytest.fixture
def member(caregiver_client, dog):
    return ScheduleClient(caregiver_client, dog)


@pytest.fixture
def done_task(member):
    """A completed task whose push has not been sent."""
    task = member.create_task(due_on="2027-02-01")
    with patch.object(send_push_messages, "delay"):
        return member.complete(task).json()


def send_with_concurrent_write(sender, write):
    """Runs the push job, and commits `write` on another connection just before `sender` sends."""

    def run_write():
        try:
            write()
        finally:
            connection.close()

    class DelayedSender:
        def send(self, *args):
            # A write that waits for the sender times out here, and the job then counts a failed attempt.
            executor.submit(run_write).result(WRITE_TIMEOUT_SECONDS)
            sent_args.append(args)
            sender.send(*args)

    sent_args = []
    with (
        ThreadPoolExecutor(1) as executor,
        patch("rudel.notifications.jobs.create_push_sender", DelayedSender),
    ):
        send_push_messages()
    assert len(sent_args) == 1


def test_push_is_not_queued_for_a_device_after_an_undo(member, done_task, owner_client):
    send_with_concurrent_write(DeviceQueueSender(), lambda: member.reopen(done_task))

    assert DeviceNotification.objects.count() == 0


def test_failed_push_is_not_retried_after_an_undo(member, done_task):
    send_with_concurrent_write(FailingPushSender(), lambda: member.reopen(done_task))

    assert PushMessage.objects.count() == 0


def test_push_is_not_queued_after_its_author_deleted_the_account(caregiver_client, done_task, owner_client):
    send_with_concurrent_write(DeviceQueueSender(), lambda: caregiver_client.delete("/me"))

    assert DeviceNotification.objects.count() == 0


def test_push_is_not_queued_after_its_dog_was_deleted(dog, done_task, owner_client):
    send_with_concurrent_write(DeviceQueueSender(), lambda: owner_client.delete(f"/dogs/{dog.id}"))

    assert DeviceNotification.objects.count() == 0
