"""Evaluates opening hours. A clinic counts as open only when nothing in its data casts doubt on it."""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.db import models
from opening_hours import OpeningHours, State

from rudel.clinics.holidays import has_holiday_calendar, is_holiday_eve, is_national_holiday, is_state_holiday
from rudel.clinics.models import Clinic

ALWAYS_OPEN_EXPRESSION = "24/7"
LOOKAHEAD_DAYS = 8

HOLIDAY_HOURS_PATTERN = re.compile(r"\bPH[^;:]*\d:\d\d")
TIME_RANGE_PATTERN = re.compile(r"(\d\d:\d\d)-(\d\d:\d\d)")
FALLBACK_COMMENT_PATTERN = re.compile(r' \|\| 24/7 (?:unknown )?"([^"]*)"')


class OpenState(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class Period(NamedTuple):
    """Part of one day, in the clinic's wall-clock time."""

    start: datetime
    end: datetime
    state: OpenState
    comment: str


@dataclass(frozen=True)
class OpeningStatus:
    state: OpenState
    # None when the state holds for LOOKAHEAD_DAYS.
    next_change_at: datetime | None = None
    comment: str | None = None
    is_holiday: bool = False


@lru_cache(maxsize=8192)
def parse_expression(expression: str, country_codes: str = "") -> OpeningHours:
    """Applies PH rules only if `country_codes` is a single country."""
    country = country_codes if has_holiday_calendar(country_codes) else None
    # opening-hours-py skips whole days after a fallback rule such as || "on call"; evaluate_day applies it.
    return OpeningHours(FALLBACK_COMMENT_PATTERN.sub("", expression), country=country)


def is_uncertain_holiday(clinic: Clinic, day: date) -> bool:
    """Tells whether `day` is a holiday for which evaluating the expression gives the weekday's hours."""
    if clinic.hours_expression is None or clinic.hours_expression == ALWAYS_OPEN_EXPRESSION:
        return False
    country_codes = clinic.country_codes.split()
    if any(is_national_holiday(day, code) for code in country_codes):
        return len(country_codes) > 1 or "PH" not in clinic.hours_expression
    return is_holiday_eve(day) or is_state_holiday(day, clinic.state_codes)


def list_overnight_ranges(expression: str) -> list[tuple[str, str]]:
    """Returns the start and end, as HH:MM, of each time range that continues on the next day."""
    time_ranges = TIME_RANGE_PATTERN.findall(expression)
    return [(start, end) for start, end in time_ranges if "00:00" < end <= start or end > "24:00"]


def list_periods(clinic: Clinic, day: date) -> list[Period]:
    """Returns the periods that cover `day` without a gap."""
    first_period, *later_periods = evaluate_day(clinic, day)
    # opening-hours-py keeps the end of an overnight range whose evening a holiday or a later rule cancels.
    if (
        first_period.state == OpenState.OPEN
        and later_periods
        and list_overnight_ranges(clinic.hours_expression or "")
        and evaluate_day(clinic, day - timedelta(days=1))[-1].state != OpenState.OPEN
    ):
        first_period = first_period._replace(state=OpenState.UNKNOWN)
    return [first_period, *later_periods]


def evaluate_day(clinic: Clinic, day: date) -> list[Period]:
    day_start = datetime.combine(day, time.min)
    day_end = day_start + timedelta(days=1)
    expression = clinic.hours_expression
    is_holiday = is_uncertain_holiday(clinic, day)
    if expression is None or (is_holiday and HOLIDAY_HOURS_PATTERN.search(expression)):
        return [Period(day_start, day_end, OpenState.UNKNOWN, "")]

    fallback = FALLBACK_COMMENT_PATTERN.search(expression)
    intervals = parse_expression(expression, clinic.country_codes).intervals(day_start, day_end)
    periods = []
    for start, end, state, comment in intervals:
        if state == State.CLOSED and fallback:
            periods.append(Period(start, end, OpenState.UNKNOWN, fallback[1]))
        elif state == State.CLOSED:
            periods.append(Period(start, end, OpenState.CLOSED, comment))
        elif state == State.OPEN and not comment and not is_holiday:
            periods.append(Period(start, end, OpenState.OPEN, ""))
        else:
            # A comment is a condition that only a person can evaluate, such as "by appointment".
            periods.append(Period(start, end, OpenState.UNKNOWN, comment))
    return periods


def get_opening_status(clinic: Clinic, now: datetime) -> OpeningStatus:
    if clinic.hours_expression is None:
        return OpeningStatus(OpenState.UNKNOWN)
    if clinic.hours_expression == ALWAYS_OPEN_EXPRESSION:
        return OpeningStatus(OpenState.OPEN)
    zone = ZoneInfo(clinic.time_zone)
    local_now = now.astimezone(zone).replace(tzinfo=None)
    today = local_now.date()
    upcoming_periods = (
        period
        for day_offset in range(LOOKAHEAD_DAYS)
        for period in list_periods(clinic, today + timedelta(days=day_offset))
        if period.end > local_now
    )
    current = next(upcoming_periods)
    next_change = next((period.start for period in upcoming_periods if period.state != current.state), None)
    return OpeningStatus(
        state=current.state,
        next_change_at=next_change.replace(tzinfo=zone) if next_change else None,
        comment=current.comment or None,
        is_holiday=is_uncertain_holiday(clinic, today),
    )
