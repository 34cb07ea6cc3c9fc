from django.test import override_settings

from rudel.notifications.jobs import send_push_messages
from rudel.notifications.models import PushMessage

FAILING_SENDER = "tests.support.push.FailingPushSender"
STOPPED_AT = "2027-02-01T05:00+01:00"


def test_new_dose_is_pushed_to_the_other_members(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(), dose="5 mg")

    assert [(push.user_id, push.title, push.body) for push in sent_pushes] == [
        (caregiver.id, "Bruno: Prednisolone", "Anna changed the dose from 10 mg to 5 mg.")
    ]


def test_new_dose_of_a_planned_step_sends_no_push(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(start_date="2027-02-08"), dose="5 mg")

    assert sent_pushes == []


def test_new_note_sends_no_push(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(), note="With food")

    assert sent_pushes == []


def test_stopping_a_taper_sends_one_push(anna, caregiver, sent_pushes):
    first_step = anna.create_medication(end_date="2027-02-05")
    second_step = anna.create_medication(course_id=first_step["course_id"], start_date="2027-02-06")

    for step in (first_step, second_step):
        anna.patch("medications", step, stopped_at=STOPPED_AT)

    assert [push.body for push in sent_pushes] == ["Anna stopped this medication."]


def test_resuming_is_pushed_with_the_dose(anna, caregiver, sent_pushes):
    anna.patch("medications", anna.create_medication(stopped_at=STOPPED_AT), stopped_at=None)

    assert [push.body for push in sent_pushes] == ["Anna resumed this medication with 10 mg."]


def test_stop_is_pushed_when_an_earlier_step_was_stopped_before_its_end(
    anna, caregiver, sent_pushes, set_clock
):
    first_step = anna.create_medication(end_date="2027-02-20", stopped_at=STOPPED_AT)
    second_step = anna.create_medication(course_id=first_step["course_id"], start_date="2027-02-02")
    set_clock("2027-02-05T12:00+01:00")

    anna.patch("medications", second_step, stopped_at="2027-02-05T12:00+01:00")

    assert [push.body for push in sent_pushes] == ["Anna stopped this medication."]


def test_retry_sends_only_the_latest_change(anna, caregiver, sent_pushes, set_clock):
    medication = anna.create_medication()
    with override_settings(PUSH_SENDER=FAILING_SENDER):
        anna.patch("medications", medication, dose="5 mg")
    anna.patch("medications", medication, dose="2 mg")
    set_clock("2027-02-01T06:01+01:00")

    send_push_messages()

    assert [push.body for push in sent_pushes] == ["Anna changed the dose from 5 mg to 2 mg."]


def test_change_keeps_the_undelivered_supply_warning(anna, settings):
    settings.PUSH_SENDER = FAILING_SENDER

    anna.patch("medications", anna.create_medication(supply_count=1), dose="5 mg")

    assert list(PushMessage.objects.values_list("kind", flat=True)) == ["medication_supply_low"]


def test_deleting_a_medication_withdraws_its_pushes(anna, caregiver, settings):
    settings.PUSH_SENDER = FAILING_SENDER
    medication = anna.patch("medications", anna.create_medication(), dose="5 mg").json()

    anna.delete("medications", medication)

    assert not PushMessage.objects.exists()
