from datetime import date, datetime, time, timedelta
from itertools import islice

import pytest
from dateutil.rrule import rrulestr
from hypothesis import given
from hypothesis import strategies as st

from rudel.schedule.recurrence import WEEKDAY_CODES, parse_rule


def list_dates(rule, starts_on, since=None, limit=5):
    dates = parse_rule(rule).iterate_dates(
        starts_on=date.fromisoformat(starts_on), since=date.fromisoformat(since or starts_on)
    )
    return [item.isoformat() for item in islice(dates, limit)]


def test_monthly_rule_clamps_to_the_last_day_of_shorter_months():
    dates = list_dates("FREQ=MONTHLY;INTERVAL=3", "2027-08-31")

    assert dates == ["2027-08-31", "2027-11-30", "2028-02-29", "2028-05-31", "2028-08-31"]


def test_yearly_rule_from_a_leap_day_is_due_every_year():
    dates = list_dates("FREQ=YEARLY", "2028-02-29")

    assert dates == ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]


def test_weekly_rule_omits_weekdays_before_the_start():
    dates = list_dates("FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,MO", "2027-02-03", limit=3)

    assert dates == ["2027-02-05", "2027-02-15", "2027-02-19"]


def test_count_includes_dates_before_since():
    assert list_dates("FREQ=DAILY;COUNT=4", "2027-02-01", since="2027-02-03") == ["2027-02-03", "2027-02-04"]


def test_until_is_inclusive():
    assert list_dates("FREQ=DAILY;UNTIL=20270202", "2027-02-01") == ["2027-02-01", "2027-02-02"]


@pytest.mark.parametrize(
    ("rule", "expected_date"),
    [("FREQ=DAILY", "2027-02-01"), ("FREQ=MONTHLY", "2027-02-28"), ("FREQ=YEARLY", "2028-01-31")],
)
def test_rule_that_started_decades_ago_continues(rule, expected_date):
    assert list_dates(rule, "1980-01-31", since="2027-02-01", limit=1) == [expected_date]


@given(
    frequency=st.sampled_from(["DAILY", "WEEKLY", "MONTHLY", "YEARLY"]),
    interval=st.integers(1, 10),
    weekdays=st.sets(st.sampled_from(WEEKDAY_CODES)),
    count=st.integers(1, 200),
    # After the 28th, dateutil skips short months.
    starts_on=st.dates(date(2020, 1, 1), date(2030, 1, 1)).filter(lambda value: value.day <= 28),
    elapsed_days=st.integers(-40, 1500),
)
def test_dates_equal_those_of_dateutil(frequency, interval, weekdays, count, starts_on, elapsed_days):
    by_day = f";BYDAY={','.join(sorted(weekdays))}" if weekdays and frequency == "WEEKLY" else ""
    rule = f"FREQ={frequency};INTERVAL={interval};COUNT={count}{by_day}"
    since = starts_on + timedelta(days=elapsed_days)
    instants = rrulestr(rule, dtstart=datetime.combine(starts_on, time.min))

    dates = list(parse_rule(rule).iterate_dates(starts_on=starts_on, since=since))

    assert dates == [instant.date() for instant in instants if instant.date() >= since]
