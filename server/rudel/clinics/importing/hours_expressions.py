"""Turns mapped `opening_hours` text into an expression that opening-hours-py never misreads as open."""

import re
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State, validate

from rudel.clinics.hours import (
    ALWAYS_OPEN_EXPRESSION,
    HOLIDAY_HOURS_PATTERN,
    list_overnight_ranges,
    parse_expression,
)
from rudel.clinics.models import HOURS_PER_WEEK, MAX_HOURS_LENGTH
from rudel.clinics.search import get_hour_index

DAY = r"(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|SH)"
TEXT_CORRECTIONS = [
    # The parser reads ", " as the end of a rule: "Mo, Tu 09:00-12:00" would be open all of Monday.
    (rf"(\b{DAY}|\]) ?([,-]) ?(?={DAY})", r"\1\2"),
    (r"(?<=:\d\d) ?, (?=\d?\d:)", ","),
    # The parser rejects "12:00,Tu", "Fr15:00" and "a||b".
    (rf"(?<=:\d\d),(?={DAY})", ", "),
    (rf"({DAY})(?=\d)", r"\1 "),
    (r" ?\|\| ?", " || "),
    # The canonical output omits a range of 24 hours, and the rule would look like one without times.
    (r"\b0?0:00 ?- ?24:00", "00:00-12:00,12:00-24:00"),
]

# Matches one rule of the parser's canonical output, where ", " and "; " occur only between rules.
RULE_PATTERN = re.compile(r'(?:"[^"]*"|[^;,|"]|,(?! ))+')
HAS_MODIFIER_PATTERN = re.compile(r'closed|unknown|"')
HAS_TIME_PATTERN = re.compile(r"\d:\d\d|24/7")
DOUBTFUL_TIME_PATTERN = re.compile(
    r"""
    (?<![-\d])\d\d:\d\d\+                             # No closing time.
    | dawn | dusk | sunrise | sunset
    | 0[1-5]:\d\d-                                    # 03:00-19:00, meant as 15:00-19:00.
    | -(?:24|00):00,(?:1[2-9])                        # 10:00-24:00,16:00-20:00, meant as 10:00-12:00.
    """,
    re.VERBOSE,
)
# An overnight range that starts earlier uses a 12-hour clock: 09:00-05:00 is meant as 09:00-17:00.
EARLIEST_OVERNIGHT_START = "15:00"
DATE_SELECTOR_PATTERN = re.compile(r"Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|easter|week|\[|\d{4}")


def build_hours_expression(text: str | None, now: datetime) -> str | None:
    """Returns None when `text` says nothing that can be evaluated."""
    if text is None or len(text) > MAX_HOURS_LENGTH:
        return None
    for pattern, replacement in TEXT_CORRECTIONS:
        text = re.sub(pattern, replacement, text)
    # The library has no calendar of school holidays (SH).
    if not validate(text) or re.search(r"\bSH\b", text):
        return None

    expression = RULE_PATTERN.sub(lambda rule: mark_doubtful_rule(rule[0]), str(OpeningHours(text)))
    if not validate(expression):
        return None
    start = now.replace(tzinfo=None)
    end = start + timedelta(days=366)
    _, first_end, state, comment = next(parse_expression(expression).intervals(start, end))
    if first_end < end:
        return expression
    if state == State.CLOSED:
        # A practice that is closed for a whole year has a mapping error, such as a trailing "; off".
        return None
    is_always_open = state == State.OPEN and not comment and "PH" not in expression
    return ALWAYS_OPEN_EXPRESSION if is_always_open else expression


def mark_doubtful_rule(rule: str) -> str:
    is_doubtful = (
        not HAS_TIME_PATTERN.search(rule)
        or DOUBTFUL_TIME_PATTERN.search(rule)
        or any(start < EARLIEST_OVERNIGHT_START for start, _ in list_overnight_ranges(rule))
    )
    if is_doubtful and not HAS_MODIFIER_PATTERN.search(rule):
        return f"{rule.rstrip()} unknown" + (" " if rule.endswith(" ") else "")
    return rule


def build_open_hour_mask(expression: str | None, time_zone: str, now: datetime) -> str:
    """Returns a `Clinic.open_hour_mask` that includes every hour in which `expression` can be open."""
    if expression is None:
        return "0" * HOURS_PER_WEEK
    if DATE_SELECTOR_PATTERN.search(expression) or HOLIDAY_HOURS_PATTERN.search(expression):
        return "1" * HOURS_PER_WEEK

    zone = ZoneInfo(time_zone)
    mask = ["0"] * HOURS_PER_WEEK
    # One week of standard time and one of daylight saving time.
    for month in (1, 7):
        week_start = datetime.combine(date(now.year, month, 10), time.min)
        intervals = parse_expression(expression).intervals(week_start, week_start + timedelta(days=7))
        for start, end, state, comment in intervals:
            if state == State.OPEN and not comment:
                hour_start = start.replace(tzinfo=zone).astimezone(UTC).replace(minute=0)
                while hour_start < end.replace(tzinfo=zone):
                    mask[get_hour_index(hour_start)] = "1"
                    hour_start += timedelta(hours=1)
    return "".join(mask)
