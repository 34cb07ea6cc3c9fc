from unittest.mock import patch

import pytest
from django.test import TestCase

from rudel.accounts.models import User
from rudel.common.localization import LocalizedText
from rudel.dogs.models import Membership
from rudel.dogs.writes import open_dog_write
from rudel.notifications.jobs import claim_next_message, prune_notifications, send_push_messages
from rudel.notifications.models import PushMessage, PushToken
from rudel.notifications.services import PushTemplate, queue_push
from tests.support.client import UserClient

FAILING_SENDER = "tests.support.push.FailingPushSender"
RECORDING_SENDER = "tests.support.push.RecordingPushSender"

TEMPLATE = PushTemplate(
    kind="test", title=LocalizedText(en="{dog}", de="{dog}"), body=LocalizedText(en="Done", de="Erledigt")
)


@pytest.fixture
def push_as_caregiver(dog, caregiver):
    def push(dog_name="Bruno"):
        with (
            TestCase.captureOnCommitCallbacks(execute=True),
            open_dog_write(dog.id, actor=caregiver) as write,
        ):
            queue_push(write, TEMPLATE, values={"dog": dog_name})

    return push


@pytest.fixture
def failed_push(push_as_caregiver, settings):
    settings.PUSH_SENDER = FAILING_SENDER
    push_as_caregiver()
    settings.PUSH_SENDER = RECORDING_SENDER


@pytest.fixture
def default_sender(settings):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"


def pull_notifications(client, **body):
    return client.post("/sync", body).json()["notifications"]


def test_push_goes_to_the_other_members(push_as_caregiver, owner, sent_pushes):
    push_as_caregiver()

    assert [push.user_id for push in sent_pushes] == [owner.id]


def test_push_uses_the_recipients_language(push_as_caregiver, owner, sent_pushes):
    User.objects.filter(id=owner.id).update(locale="de")

    push_as_caregiver()

    assert sent_pushes[0].body == "Erledigt"


def test_braces_in_a_value_stay_text(push_as_caregiver, sent_pushes):
    push_as_caregiver(dog_name="{dog.__class__}")

    assert sent_pushes[0].title == "{dog.__class__}"


def test_failed_push_is_not_retried_before_its_delay(failed_push, sent_pushes):
    send_push_messages()

    assert sent_pushes == []


def test_failed_push_is_sent_once_after_its_delay(failed_push, sent_pushes, set_clock):
    set_clock("2027-02-01T06:00:05+01:00")

    send_push_messages()
    send_push_messages()

    assert len(sent_pushes) == 1


def test_second_failure_doubles_the_delay(failed_push, set_clock, settings):
    settings.PUSH_SENDER = FAILING_SENDER
    set_clock("2027-02-01T05:00:05Z")

    send_push_messages()

    assert PushMessage.objects.get().next_attempt_at.isoformat() == "2027-02-01T05:00:15+00:00"


def test_retry_skips_a_member_who_was_removed(failed_push, owner, sent_pushes, set_clock):
    Membership.objects.filter(user=owner).update(is_former=True)
    set_clock("2027-02-01T06:01:00+01:00")

    send_push_messages()

    assert sent_pushes == []


def test_periodic_job_sends_a_push_that_the_broker_missed(push_as_caregiver, sent_pushes):
    with patch.object(send_push_messages, "apply_async", side_effect=ConnectionError):
        push_as_caregiver()

    send_push_messages()

    assert len(sent_pushes) == 1


@pytest.mark.parametrize(("instant", "expected_count"), [("05:02:04", 0), ("05:02:05", 1)])
def test_claimed_push_is_due_again_after_the_claim_timeout(
    failed_push, sent_pushes, set_clock, instant, expected_count
):
    set_clock("2027-02-01T05:00:05Z")
    claim_next_message()
    set_clock(f"2027-02-01T{instant}Z")

    send_push_messages()

    assert len(sent_pushes) == expected_count


def test_unsent_push_is_pruned_after_three_days(failed_push, set_clock):
    set_clock("2027-02-04T06:00:01+01:00")

    prune_notifications()

    assert PushMessage.objects.count() == 0


def test_pull_repeats_an_unacknowledged_notification(default_sender, owner_client, push_as_caregiver):
    push_as_caregiver()
    pull_notifications(owner_client)

    assert [item["body"] for item in pull_notifications(owner_client)] == ["Done"]


def test_pull_omits_an_acknowledged_notification(default_sender, owner_client, push_as_caregiver):
    push_as_caregiver()
    [notification] = pull_notifications(owner_client)

    assert pull_notifications(owner_client, acknowledged_notification_ids=[notification["id"]]) == []


def test_each_device_gets_its_own_notification(default_sender, owner, owner_client, push_as_caregiver):
    tablet_client = UserClient(owner)
    push_as_caregiver()
    [notification] = pull_notifications(owner_client)
    pull_notifications(owner_client, acknowledged_notification_ids=[notification["id"]])

    assert len(pull_notifications(tablet_client)) == 1


def test_removed_member_pulls_no_queued_notification(default_sender, owner, owner_client, push_as_caregiver):
    push_as_caregiver()
    Membership.objects.filter(user=owner).update(is_former=True)

    assert pull_notifications(owner_client) == []


def test_push_token_moves_to_the_last_user_of_the_phone(owner_client, caregiver_client):
    owner_client.put("/me/push-token", {"token": "abc", "platform": "ios"})

    caregiver_client.put("/me/push-token", {"token": "abc", "platform": "ios"})

    assert PushToken.objects.get().user == caregiver_client.user


def test_push_token_of_an_idle_device_is_pruned(owner_client):
    owner_client.put("/me/push-token", {"token": "abc", "platform": "ios"})
    owner_client.user.devices.update(last_seen_at="2026-10-04T05:00:00Z")

    prune_notifications()

    assert PushToken.objects.count() == 0
