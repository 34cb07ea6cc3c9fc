from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rudel.clinics.hours import get_opening_status
from rudel.clinics.importing.hours_expressions import build_hours_expression, build_open_hour_mask
from rudel.clinics.models import Clinic
from rudel.clinics.search import get_hour_index

IMPORT_TIME = datetime(2027, 2, 1, tzinfo=UTC)
MONDAY_NIGHT = "2027-02-01T03:00+01:00"
MONDAY_MORNING = "2027-02-01T10:30+01:00"


def build_clinic(opening_hours, *, state_codes="HH", country_codes="DE", time_zone="Europe/Berlin"):
    expression = build_hours_expression(opening_hours, IMPORT_TIME)
    return Clinic(
        hours_expression=expression,
        open_hour_mask=build_open_hour_mask(expression, time_zone, IMPORT_TIME),
        state_codes=state_codes,
        country_codes=country_codes,
        time_zone=time_zone,
    )


def get_status(opening_hours, instant, **location):
    return get_opening_status(build_clinic(opening_hours, **location), datetime.fromisoformat(instant))


@pytest.mark.parametrize(
    ("opening_hours", "instant", "expected_state", "expected_change"),
    [
        ("Mo-Fr 09:00-18:00", "2027-02-01T09:00+01:00", "open", "2027-02-01T18:00:00+01:00"),
        ("Mo-Fr 09:00-18:00", "2027-02-01T18:00+01:00", "closed", "2027-02-02T09:00:00+01:00"),
        ("Mo 09:00-12:00", "2027-02-01T13:00+01:00", "closed", "2027-02-08T09:00:00+01:00"),
        ("Mo-Fr 09:00-18:00", "2027-03-27T12:00+01:00", "closed", "2027-03-29T09:00:00+02:00"),
        ("Mo-Fr 20:00-06:00", "2027-02-01T23:00+01:00", "open", "2027-02-02T06:00:00+01:00"),
        ("Mo-Fr 20:00-06:00", "2027-02-06T03:00+01:00", "open", "2027-02-06T06:00:00+01:00"),
        ("Mo-Fr 20:00-06:00", MONDAY_NIGHT, "closed", "2027-02-01T20:00:00+01:00"),
        ("Sa,Su 00:00-24:00", "2027-02-06T03:00+01:00", "open", "2027-02-08T00:00:00+01:00"),
        ("Mo - Fr 09:00 - 12:00", MONDAY_MORNING, "open", "2027-02-01T12:00:00+01:00"),
        ("Mo 09:00-12:00,Tu 15:00-18:00", MONDAY_MORNING, "open", "2027-02-01T12:00:00+01:00"),
    ],
)
def test_state_and_next_change(opening_hours, instant, expected_state, expected_change):
    status = get_status(opening_hours, instant)

    assert (status.state, status.next_change_at.isoformat()) == (expected_state, expected_change)


@pytest.mark.parametrize("opening_hours", ["24/7", "Mo-Su 00:00-24:00"])
def test_round_the_clock_service_stays_open_on_a_holiday(opening_hours):
    status = get_status(opening_hours, "2027-12-25T03:00+01:00")

    assert (status.state, status.next_change_at) == ("open", None)


def test_hours_are_evaluated_in_the_time_zone_of_the_clinic():
    status = get_status("Mo-Fr 09:00-18:00", "2027-02-01T22:00+01:00", time_zone="America/New_York")

    assert (status.state, status.next_change_at.isoformat()) == ("open", "2027-02-01T18:00:00-05:00")


def test_weekday_list_with_spaces_is_not_open_at_night():
    assert get_status("Mo, Tu, Th 09:00-12:00, 15:00-18:00", MONDAY_NIGHT).state == "closed"


@pytest.mark.parametrize(
    "opening_hours",
    [
        None,
        '"nach Vereinbarung"',
        '"nach Vereinbarung"; PH off',
        "Termine nach Vereinbarung",
        "Mo, Di 10:00 - 12:00 Mi 16:00 - 19:00",
        'Mo-Fr 09:00-12:00 open "office hours"',
        'Mo-Fr 08:00-18:00; 24/7 "emergencies"',
        "Mo-Fr",
        "Mo;Tu 09:00-18:00",
        "Mo-Fr 09:00+",
        "Mo-Fr 09:00-05:00",
        "Mo-Fr 09:00-08:00",
        "Mo-Fr 09:00-09:00",
        "Mo-Fr 03:00-19:00",
        "Mo-Fr 10:00-24:00,16:00-20:00",
        "Mo-Fr 09:00-12:00; SH off",
        "Mo-Fr 09:00-12:00; off",
        "sunrise-sunset",
    ],
)
def test_doubtful_hours_are_unknown(opening_hours):
    assert get_status(opening_hours, MONDAY_MORNING).state == "unknown"


def test_fallback_comment_applies_outside_the_regular_hours():
    status = get_status('Mo-Fr 09:00-12:00 || "on call"', "2027-02-01T13:00+01:00")

    assert (status.state, status.comment) == ("unknown", "on call")
    assert status.next_change_at.isoformat() == "2027-02-02T09:00:00+01:00"


@pytest.mark.parametrize(
    ("opening_hours", "day", "state_codes", "expected_state"),
    [
        ("Mo-Fr 09:00-18:00; PH off", "2027-03-29", "HH", "closed"),
        ("Mo-Fr 09:00-18:00; PH 10:00-14:00", "2027-03-29", "HH", "open"),
        ("Mo-Fr 09:00-18:00", "2027-03-29", "HH", "unknown"),
        ("Mo-Fr 09:00-18:00; PH off", "2027-05-27", "BY", "unknown"),
        ("Mo-Fr 09:00-18:00; PH off", "2027-05-27", "HH", "open"),
        ("Mo-Fr 09:00-18:00; PH off", "2027-05-27", "NI NW", "unknown"),
        ("Sa,Su,PH 09:00-18:00", "2027-05-27", "BY", "unknown"),
        ("Mo-Fr 09:00-18:00", "2027-11-17", "SN", "unknown"),
        ("Mo-Fr 09:00-18:00", "2027-03-08", "BE", "unknown"),
        ("Mo-Fr 09:00-18:00; PH off", "2027-12-24", "HH", "unknown"),
    ],
)
def test_holidays(opening_hours, day, state_codes, expected_state):
    assert get_status(opening_hours, f"{day}T11:00+01:00", state_codes=state_codes).state == expected_state


@pytest.mark.parametrize(
    ("opening_hours", "instant", "expected_state"),
    [
        ("Mo-Fr 20:00-06:00; PH off", "2027-03-30T03:00+02:00", "unknown"),
        ("Mo-Fr 20:00-06:00", "2027-03-30T03:00+02:00", "unknown"),
        ("Mo-Fr 20:00-06:00; We off", "2027-02-04T03:00+01:00", "unknown"),
        ("Mo-Fr 20:00-30:00; We off", "2027-02-04T03:00+01:00", "unknown"),
        ("Mo-Fr 20:00-06:00; We off", "2027-02-04T21:00+01:00", "open"),
        ("Mo-Th 20:00-06:00; Sa 00:00-24:00", "2027-02-06T03:00+01:00", "open"),
        ("Sa 00:00-12:00", "2027-02-06T03:00+01:00", "open"),
    ],
)
def test_overnight_range_is_open_only_if_it_began_open(opening_hours, instant, expected_state):
    assert get_status(opening_hours, instant).state == expected_state


def test_holidays_of_both_countries_count_at_a_border():
    status = get_status("Mo-Fr 09:00-18:00; PH off", "2027-07-14T11:00+02:00", country_codes="DE FR")

    assert (status.state, status.is_holiday) == ("unknown", True)


RULES = ["Mo-Fr 09:30-12:15", "Sa,Su 20:00-06:00", "Tu, We 15:00-19:00", "PH off", "PH 10:00-11:00", "Th off"]
RULES += ["Sa[1] 10:00-12:00", "Jul 01-14 08:00-09:00", '"on call"', "24/7", "Fr"]
rule_lists = st.lists(st.tuples(st.sampled_from(["; ", ", ", " || "]), st.sampled_from(RULES)), max_size=3)


@given(
    first_rule=st.sampled_from(RULES),
    other_rules=rule_lists,
    day_offset=st.integers(0, 730),
    time_zone=st.sampled_from(["Europe/Berlin", "Asia/Kolkata", "America/New_York"]),
)
def test_open_hour_mask_includes_every_open_instant(first_rule, other_rules, day_offset, time_zone):
    clinic = build_clinic(first_rule + "".join(map("".join, other_rules)), time_zone=time_zone)
    instants = [IMPORT_TIME + timedelta(days=day_offset, minutes=minutes) for minutes in range(0, 1440, 50)]

    open_instants = [instant for instant in instants if get_opening_status(clinic, instant).state == "open"]

    assert {clinic.open_hour_mask[get_hour_index(instant)] for instant in open_instants} <= {"1"}


@given(st.text(alphabet='MoTuFrPH0129:-,;|+"[] /', max_size=30) | st.text(max_size=30))
def test_arbitrary_text_gives_a_status(opening_hours):
    assert get_status(opening_hours, MONDAY_MORNING).state in {"open", "closed", "unknown"}
