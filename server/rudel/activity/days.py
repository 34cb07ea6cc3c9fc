"""Sums activities by the day on which they start in the dog's time zone."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from rudel.activity.models import ONE_DAY, Activity, ActivitySummary


@dataclass
class DayTotals:
    minutes: int = 0
    walk_minutes: int = 0
    walk_count: int = 0
    user_ids: set[UUID] = field(default_factory=set)
    is_goal_met: bool = False


# A day without activities reads as an empty DayTotals.
TotalsByDay = defaultdict[date, DayTotals]


def load_day_totals(summary: ActivitySummary, *, day_range: tuple[date, date] | None) -> TotalsByDay:
    """Loads the days of the inclusive `day_range`, or the whole history if it is None."""
    dog = summary.dog
    activities = Activity.objects.filter(dog=dog)
    if day_range:
        first_day, last_day = day_range
        activities = activities.filter(
            start_at__gte=dog.get_day_start(first_day), start_at__lt=dog.get_day_start(last_day + ONE_DAY)
        )

    totals_by_day: TotalsByDay = defaultdict(DayTotals)
    rows = activities.values_list("start_at", "kind", "duration_min", "user_id")
    for start_at, kind, duration_min, user_id in rows:
        totals = totals_by_day[dog.get_local_date(start_at)]
        totals.minutes += duration_min
        if kind == Activity.Kind.WALK:
            totals.walk_minutes += duration_min
            totals.walk_count += 1
        if user_id:
            totals.user_ids.add(user_id)

    for day, totals in totals_by_day.items():
        totals.is_goal_met = totals.minutes >= summary.get_goal_min(day)
    return totals_by_day
