"""The subset of RFC 5545 recurrence rules that routines use."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count as count_from

from dateutil.relativedelta import relativedelta

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
MAX_INTERVAL_BY_FREQUENCY = {"DAILY": 365, "WEEKLY": 104, "MONTHLY": 60, "YEARLY": 10}
MAX_DAYS_BY_FREQUENCY = {"DAILY": 1, "WEEKLY": 7, "MONTHLY": 31, "YEARLY": 366}
MAX_COUNT = 1000


class InvalidRuleError(ValueError):
    pass


@dataclass(frozen=True, kw_only=True)
class Rule:
    frequency: str
    interval: int = 1
    # Sorted, with 0 for Monday. Empty means the weekday of the start date.
    weekdays: tuple[int, ...] = ()
    count: int | None = None
    until: date | None = None

    def iterate_dates(self, *, starts_on: date, since: date) -> Iterator[date]:
        """Yields the dates from `since` on. The cost does not depend on how long ago `starts_on` was."""
        elapsed_periods = (since - starts_on).days // (MAX_DAYS_BY_FREQUENCY[self.frequency] * self.interval)
        first_index = max(0, elapsed_periods - 1) * max(1, len(self.weekdays))
        for index in count_from(first_index):
            occurrence = self._get_occurrence(starts_on, index)
            if (self.count and index >= self.count) or (self.until and occurrence > self.until):
                return
            if occurrence >= since:
                yield occurrence

    def _get_occurrence(self, starts_on: date, index: int) -> date:
        # relativedelta clamps the 31st to a shorter month's last day; dateutil.rrule would skip that month.
        match self.frequency:
            case "DAILY":
                return starts_on + timedelta(days=index * self.interval)
            case "MONTHLY":
                return starts_on + relativedelta(months=index * self.interval)
            case "YEARLY":
                return starts_on + relativedelta(years=index * self.interval)
        weekdays = self.weekdays or (starts_on.weekday(),)
        count_before_start = sum(weekday < starts_on.weekday() for weekday in weekdays)
        period_index, weekday_index = divmod(index + count_before_start, len(weekdays))
        return starts_on + timedelta(
            weeks=period_index * self.interval, days=weekdays[weekday_index] - starts_on.weekday()
        )


def parse_rule(text: str) -> Rule:
    """Parses a rule such as `FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20270630`."""
    parts: dict[str, str] = {}
    for part in text.split(";"):
        name, _, value = part.partition("=")
        if name not in {"FREQ", "INTERVAL", "BYDAY", "COUNT", "UNTIL"} or name in parts:
            raise InvalidRuleError(f"The rule part {name!r} is unsupported or repeated.")
        parts[name] = value

    frequency = parts.get("FREQ")
    if frequency not in MAX_INTERVAL_BY_FREQUENCY:
        raise InvalidRuleError("FREQ must be DAILY, WEEKLY, MONTHLY or YEARLY.")
    if "BYDAY" in parts and frequency != "WEEKLY":
        raise InvalidRuleError("BYDAY requires FREQ=WEEKLY.")
    if "COUNT" in parts and "UNTIL" in parts:
        raise InvalidRuleError("COUNT and UNTIL exclude each other.")

    return Rule(
        frequency=frequency,
        interval=parse_integer("INTERVAL", parts.get("INTERVAL", "1"), MAX_INTERVAL_BY_FREQUENCY[frequency]),
        weekdays=parse_weekdays(parts["BYDAY"]) if "BYDAY" in parts else (),
        count=parse_integer("COUNT", parts["COUNT"], MAX_COUNT) if "COUNT" in parts else None,
        until=parse_until(parts["UNTIL"]) if "UNTIL" in parts else None,
    )


def parse_integer(name: str, value: str, maximum: int) -> int:
    if not re.fullmatch(r"[0-9]{1,4}", value) or not 1 <= int(value) <= maximum:
        raise InvalidRuleError(f"{name} must be an integer from 1 to {maximum}.")
    return int(value)


def parse_weekdays(value: str) -> tuple[int, ...]:
    codes = set(value.split(","))
    if not codes.issubset(WEEKDAY_CODES):
        raise InvalidRuleError(f"BYDAY must list values of {','.join(WEEKDAY_CODES)}.")
    return tuple(sorted(WEEKDAY_CODES.index(code) for code in codes))


def parse_until(value: str) -> date:
    try:
        return date.fromisoformat(value)
    except ValueError:
        raise InvalidRuleError("UNTIL must be a date in the form YYYYMMDD.") from None
