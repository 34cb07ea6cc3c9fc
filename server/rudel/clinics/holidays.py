"""Days on which weekly opening hours may not apply."""

from datetime import date, datetime, time, timedelta
from functools import cache, lru_cache

from dateutil.easter import easter
from dateutil.relativedelta import WE, relativedelta
from opening_hours import OpeningHours, UnknownCountryError  # type: ignore[attr-defined]


@cache
def has_holiday_calendar(country_code: str) -> bool:
    try:
        OpeningHours("PH", country=country_code)
    except UnknownCountryError:
        return False
    return True


@lru_cache(maxsize=1024)
def is_national_holiday(day: date, country_code: str) -> bool:
    if not has_holiday_calendar(country_code):
        return False
    return OpeningHours("PH", country=country_code).is_open(datetime.combine(day, time(12)))


def is_holiday_eve(day: date) -> bool:
    """Most practices close early on 24 and 31 December, which are no public holidays."""
    return day.month == 12 and day.day in {24, 31}


def is_state_holiday(day: date, state_codes: str) -> bool:
    holiday_states = build_state_holidays(day.year).get(day)
    return holiday_states is not None and not holiday_states.isdisjoint(state_codes.split())


@lru_cache(maxsize=4)
def build_state_holidays(year: int) -> dict[date, set[str]]:
    """Lists the German states that keep a holiday at least in part; opening-hours-py has none of these."""
    return {
        date(year, 1, 6): {"BW", "BY", "ST"},  # Epiphany
        date(year, 3, 8): {"BE", "MV"},  # Women's Day
        easter(year): {"BB"},
        easter(year) + timedelta(days=49): {"BB"},  # Whit Sunday
        easter(year) + timedelta(days=60): {"BW", "BY", "HE", "NW", "RP", "SL", "SN", "TH"},  # Corpus Christi
        date(year, 8, 8): {"BY"},  # Augsburg Peace Festival
        date(year, 8, 15): {"BY", "SL"},  # Assumption
        date(year, 9, 20): {"TH"},  # Children's Day
        date(year, 10, 31): {"BB", "HB", "HH", "MV", "NI", "SH", "SN", "ST", "TH"},  # Reformation Day
        date(year, 11, 1): {"BW", "BY", "NW", "RP", "SL"},  # All Saints' Day
        date(year, 11, 22) + relativedelta(weekday=WE(-1)): {"SN"},  # Day of Repentance and Prayer
    }
