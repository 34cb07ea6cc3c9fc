from uuid import uuid4

import pytest

from rudel.notifications.models import PushMessage


@pytest.fixture
def log_symptom(caregiver_client, dog):
    """Returns the function that logs a severe symptom as the caregiver and returns its path."""

    def save_symptom(**fields):
        body = {"id": str(uuid4()), "at": "2027-02-01T05:30:00+01:00", "kind": "Seizure", "severity": 4}
        assert caregiver_client.post(f"/dogs/{dog.id}/symptoms", body | fields).status_code == 201
        return f"/dogs/{dog.id}/symptoms/{body['id']}"

    return save_symptom


@pytest.fixture
def undelivered_symptom_path(log_symptom, settings):
    settings.PUSH_SENDER = "tests.support.push.FailingPushSender"
    path = log_symptom()
    assert PushMessage.objects.count() == 1
    return path


def test_severe_symptom_is_pushed_to_the_other_members(owner, log_symptom, sent_pushes):
    log_symptom()

    assert [(push.user_id, push.title, push.body) for push in sent_pushes] == [
        (owner.id, "Bruno: Seizure", "Logged by Ben, severity 4 of 5.")
    ]


@pytest.mark.parametrize(
    "fields", [{"severity": 3}, {"at": "2027-01-31T05:30:00+01:00"}], ids=["mild", "old"]
)
def test_symptom_that_is_not_urgent_is_not_pushed(log_symptom, sent_pushes, fields):
    log_symptom(**fields)

    assert sent_pushes == []


def test_deleting_a_symptom_withdraws_its_push(caregiver_client, undelivered_symptom_path):
    caregiver_client.delete(undelivered_symptom_path)

    assert not PushMessage.objects.exists()


def test_lowering_the_severity_withdraws_the_push(caregiver_client, undelivered_symptom_path):
    caregiver_client.patch(undelivered_symptom_path, {"severity": 2})

    assert not PushMessage.objects.exists()


def test_raising_the_severity_sends_a_push(caregiver_client, log_symptom, sent_pushes):
    caregiver_client.patch(log_symptom(severity=2), {"severity": 5})

    assert [push.body for push in sent_pushes] == ["Logged by Ben, severity 5 of 5."]


def test_editing_a_severe_symptom_sends_no_second_push(caregiver_client, log_symptom, sent_pushes):
    caregiver_client.patch(log_symptom(), {"note": "Two minutes"})

    assert len(sent_pushes) == 1
