import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from rudel.schedule import routines


def test_daily_routine_has_tasks_from_today_to_30_days_ahead(anna):
    anna.create_routine()

    due_dates = anna.list_due_dates()

    assert (due_dates[0], due_dates[-1], len(due_dates)) == ("2027-02-01", "2027-03-03", 31)


def test_task_copies_the_routine(anna):
    routine = anna.create_routine()

    task = anna.get_task("2027-02-01")

    assert (task["routine_id"], task["title"], task["category"]) == (routine["id"], "Dinner", "feeding")
    assert (task["due_at"], task["due_time"], task["state"]) == ("2027-02-01T18:00:00Z", "19:00:00", "open")


def test_new_routine_creates_nothing_in_the_past(anna):
    routine = anna.create_routine(time="05:00", starts_on="2027-01-01")

    assert anna.list_due_dates()[0] == routine["next_due_on"] == "2027-02-02"


def test_next_due_on_reaches_beyond_the_horizon(anna):
    routine = anna.create_routine(rrule="FREQ=MONTHLY;INTERVAL=3", starts_on="2027-01-15")

    assert (routine["next_due_on"], anna.list_tasks()) == ("2027-04-15", [])


def test_ended_routine_has_no_next_due_on(anna):
    assert anna.create_routine(rrule="FREQ=DAILY;COUNT=3", starts_on="2027-01-01")["next_due_on"] is None


def test_rule_is_accepted_in_lowercase_and_with_its_prefix(anna):
    assert anna.create_routine(rrule=" rrule:freq=weekly;byday=mo ")["rrule"] == "FREQ=WEEKLY;BYDAY=MO"


@pytest.mark.parametrize(
    "rule",
    [
        "every day",
        "INTERVAL=2",
        "FREQ=SECONDLY",
        "FREQ=HOURLY;INTERVAL=12",
        "FREQ=DAILY;FREQ=WEEKLY",
        "FREQ=DAILY;INTERVAL=0",
        "FREQ=DAILY;INTERVAL=-1",
        "FREQ=DAILY;INTERVAL=²",
        "FREQ=YEARLY;INTERVAL=9999",
        "FREQ=DAILY;COUNT=99999999999",
        "FREQ=DAILY;COUNT=2;UNTIL=20270301",
        "FREQ=DAILY;UNTIL=20270230",
        "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=MONTHLY;BYDAY=1MO",
        "FREQ=WEEKLY;BYDAY=",
    ],
)
def test_unsupported_rule_is_a_field_error(anna, rule):
    response = anna.post_routine(rrule=rule)

    assert (response.status_code, response.json()["field_errors"]) == (400, {"rrule": ["invalid"]})


def test_rule_that_ends_before_its_first_date_is_rejected(anna):
    response = anna.post_routine(rrule="FREQ=WEEKLY;BYDAY=FR;UNTIL=20270203")

    assert response.json()["field_errors"] == {"rrule": ["end_before_start"]}
    assert anna.list_records("routines") == []


def test_time_with_a_utc_offset_is_rejected(anna):
    assert anna.post_routine(time="19:00+05:00").json()["field_errors"] == {"time": ["invalid"]}


def test_existing_id_does_not_overwrite_a_routine(anna):
    routine = anna.create_routine()

    response = anna.post_routine(id=routine["id"], title="Lunch")

    assert (response.status_code, anna.get("routines", routine)["title"]) == (409, "Dinner")


def test_routine_past_the_limit_is_rejected(anna):
    for _ in range(100):
        anna.create_routine(active=False)

    response = anna.post_routine()

    assert (response.status_code, response.json()["code"]) == (409, "routine_limit_reached")
    assert response.json()["params"] == {"limit": 100}


def test_times_of_a_medication_count_toward_the_limit(anna, monkeypatch):
    monkeypatch.setattr(routines, "MAX_ROUTINES_PER_DOG", 2)
    anna.create_routine()

    assert anna.post_medication(times=["07:00", "19:00"]).json()["code"] == "routine_limit_reached"


def test_finished_medication_does_not_count_toward_the_limit(anna, monkeypatch):
    monkeypatch.setattr(routines, "MAX_ROUTINES_PER_DOG", 1)
    anna.create_medication(start_date="2026-06-14", end_date="2026-06-21")

    assert anna.post_routine().status_code == 201


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        send_request()
    return len(queries)


def test_query_count_of_creating_does_not_depend_on_the_task_count(anna):
    one_task_count = count_queries(lambda: anna.create_routine(rrule="FREQ=YEARLY"))

    assert count_queries(lambda: anna.create_routine(rrule="FREQ=DAILY")) == one_task_count


def test_query_count_of_editing_does_not_depend_on_the_task_count(anna):
    yearly_routine = anna.create_routine(rrule="FREQ=YEARLY")
    daily_routine = anna.create_routine(rrule="FREQ=DAILY")

    one_task_count = count_queries(lambda: anna.patch("routines", yearly_routine, time="20:00"))

    assert count_queries(lambda: anna.patch("routines", daily_routine, time="20:00")) == one_task_count
