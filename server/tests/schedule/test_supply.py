from django.test import TestCase

from rudel.schedule.jobs import extend_task_horizon


def get_supply_count(member, medication):
    return member.get("medications", medication)["supply_count"]


def list_warnings(sent_pushes):
    return [push for push in sent_pushes if push.kind == "medication_supply_low"]


def test_each_completion_uses_one_dose(anna, ben):
    medication = anna.create_medication(supply_count=30)

    anna.complete(anna.get_task("2027-02-01"))
    ben.complete(anna.get_task("2027-02-01"))

    assert get_supply_count(anna, medication) == 28


def test_skip_uses_no_dose(anna):
    medication = anna.create_medication(supply_count=30)

    anna.skip(anna.get_task("2027-02-01"))

    assert get_supply_count(anna, medication) == 30


def test_undo_returns_the_dose(anna):
    medication = anna.create_medication(supply_count=30)

    anna.reopen(anna.complete(anna.get_task("2027-02-01")).json())

    assert get_supply_count(anna, medication) == 30


def test_empty_supply_stays_empty_through_a_dose_and_its_undo(anna):
    medication = anna.create_medication(supply_count=0)

    anna.reopen(anna.complete(anna.get_task("2027-02-01")).json())

    assert get_supply_count(anna, medication) == 0


def test_undo_does_not_raise_a_newer_count(anna):
    medication = anna.create_medication(supply_count=30)
    done_task = anna.complete(anna.get_task("2027-02-01")).json()
    anna.patch("medications", medication, supply_count=60)

    anna.reopen(done_task)

    assert get_supply_count(anna, medication) == 60


def test_all_members_are_warned_once_a_week_ahead(anna, ben, set_clock, sent_pushes):
    medication = anna.create_medication(supply_count=9)
    low_flags = []

    for day in range(1, 5):
        set_clock(f"2027-02-0{day}T07:00+01:00")
        anna.complete(anna.get_task(f"2027-02-0{day}"))
        low_flags.append(anna.get("medications", medication)["is_supply_low"])

    assert low_flags == [False, False, True, True]
    assert [push.body for push in list_warnings(sent_pushes)] == ["Doses left: 6. Time to get more."] * 2


def test_supply_that_lasts_to_the_end_date_is_not_low(anna):
    assert not anna.create_medication(supply_count=3, end_date="2027-02-03")["is_supply_low"]


def test_refill_clears_the_warning(anna):
    medication = anna.create_medication(supply_count=2)

    refilled_medication = anna.patch("medications", medication, supply_count=60).json()

    assert (medication["is_supply_low"], refilled_medication["is_supply_low"]) == (True, False)


def test_job_warns_a_week_before_a_rare_dose(anna, set_clock, sent_pushes):
    anna.create_medication(supply_count=0, rrule="FREQ=MONTHLY;INTERVAL=3", start_date="2027-01-15")
    set_clock("2027-04-08T01:00+02:00")

    with TestCase.captureOnCommitCallbacks(execute=True):
        extend_task_horizon()

    assert [push.title for push in list_warnings(sent_pushes)] == ["Bruno: Prednisolone is running low"]
