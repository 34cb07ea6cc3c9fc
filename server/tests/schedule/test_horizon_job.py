from rudel.dogs.models import DogRevision
from rudel.schedule.jobs import extend_task_horizon
from rudel.schedule.models import Routine
from tests.support.write_contract import Replica


def test_job_extends_the_horizon_after_the_local_midnight(anna, set_clock):
    anna.create_routine()
    last_dates = []

    for instant in ("2027-02-01T23:01+01:00", "2027-02-02T00:01+01:00"):
        set_clock(instant)
        extend_task_horizon()
        last_dates.append(anna.list_due_dates()[-1])

    assert last_dates == ["2027-03-03", "2027-03-04"]


def test_second_run_changes_nothing(anna, set_clock):
    anna.create_routine()
    set_clock("2027-02-02T00:01+01:00")
    extend_task_horizon()
    revision_number = DogRevision.objects.get().number

    extend_task_horizon()

    assert (DogRevision.objects.get().number, len(anna.list_tasks())) == (revision_number, 32)


def test_job_catches_up_without_creating_past_tasks(anna, set_clock):
    anna.create_routine(rrule="FREQ=WEEKLY;INTERVAL=2")
    set_clock("2027-04-01T00:01+02:00")

    extend_task_horizon()

    assert anna.list_due_dates() == ["2027-02-01", "2027-02-15", "2027-03-01", "2027-04-12", "2027-04-26"]


def test_job_advances_next_due_on(anna, set_clock):
    routine = anna.create_routine(rrule="FREQ=MONTHLY;INTERVAL=3")
    set_clock("2027-02-02T00:01+01:00")

    extend_task_horizon()

    assert anna.get("routines", routine)["next_due_on"] == "2027-05-01"


def test_faulty_routine_is_logged_and_stops_no_other(anna, set_clock, caplog):
    faulty_routine = anna.create_routine(title="Faulty")
    anna.create_routine(title="Valid")
    Routine.objects.filter(id=faulty_routine["id"]).update(rrule="FREQ=NEVER")
    set_clock("2027-02-02T00:01+01:00")

    extend_task_horizon()

    assert anna.get_task("2027-03-04")["title"] == "Valid"
    assert f"Failed to extend routine {faulty_routine['id']}" in caplog.text


def test_delta_after_the_job_matches_a_snapshot(anna, set_clock):
    anna.create_medication(supply_count=8, start_date="2027-02-02")
    replica = Replica(anna.client)
    set_clock("2027-02-02T00:01+01:00")

    extend_task_horizon()
    replica.pull()

    assert replica.records == Replica(anna.client).records
