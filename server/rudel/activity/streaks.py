"""Keeps a dog's Streak rows. One day changes at most two of them, however long the streaks are."""

from datetime import date

from rudel.activity.days import TotalsByDay
from rudel.activity.models import ONE_DAY, ActivitySummary, Streak


def update_streaks(summary: ActivitySummary, *, day: date, is_goal_met: bool) -> None:
    """Adds `day` to the streaks or removes it, and updates the streak fields of `summary` in memory."""
    if is_day_up_to_date(summary, day=day, is_goal_met=is_goal_met):
        return
    candidates = Streak.objects.filter(dog=summary.dog, ends_on__gte=day - ONE_DAY).order_by("ends_on")[:2]
    adjacent_streaks = [streak for streak in candidates if streak.starts_on <= day + ONE_DAY]
    containing_streak = next(
        (item for item in adjacent_streaks if item.starts_on <= day <= item.ends_on), None
    )

    if is_goal_met and not containing_streak:
        starts_on = min([day, *(streak.starts_on for streak in adjacent_streaks)])
        ends_on = max([day, *(streak.ends_on for streak in adjacent_streaks)])
        replace_streaks(summary, old_streaks=adjacent_streaks, day_ranges=[(starts_on, ends_on)])
    elif containing_streak and not is_goal_met:
        day_ranges = [
            (containing_streak.starts_on, day - ONE_DAY),
            (day + ONE_DAY, containing_streak.ends_on),
        ]
        replace_streaks(summary, old_streaks=[containing_streak], day_ranges=day_ranges)


def is_day_up_to_date(summary: ActivitySummary, *, day: date, is_goal_met: bool) -> bool:
    """Saves most writes a query. It reads only the latest streak, so an earlier `day` gives False."""
    latest_streak = next(iter(summary.latest_streaks), None)
    if latest_streak is None or day > latest_streak.ends_on:
        return not is_goal_met
    return is_goal_met and day >= latest_streak.starts_on


def rebuild_streaks(summary: ActivitySummary, totals_by_day: TotalsByDay) -> None:
    """Replaces all streaks with those in `totals_by_day`, which holds the whole history."""
    met_days = {day for day, totals in totals_by_day.items() if totals.is_goal_met}
    first_days = sorted(day for day in met_days if day - ONE_DAY not in met_days)
    last_days = sorted(day for day in met_days if day + ONE_DAY not in met_days)
    replace_streaks(
        summary,
        old_streaks=list(Streak.objects.filter(dog=summary.dog)),
        day_ranges=list(zip(first_days, last_days, strict=True)),
    )


def replace_streaks(
    summary: ActivitySummary, *, old_streaks: list[Streak], day_ranges: list[tuple[date, date]]
) -> None:
    Streak.objects.filter(id__in=[streak.id for streak in old_streaks]).delete()
    Streak.objects.bulk_create(
        Streak.from_range(summary.dog, starts_on, ends_on)
        for starts_on, ends_on in day_ranges
        if starts_on <= ends_on
    )

    streaks = Streak.objects.filter(dog=summary.dog)
    summary.latest_streak_ranges = [
        {"starts_on": streak.starts_on.isoformat(), "ends_on": streak.ends_on.isoformat()}
        for streak in streaks.order_by("-ends_on")[:2]
    ]
    longest_streak = streaks.order_by("day_count").last()
    summary.longest_streak_days = longest_streak.day_count if longest_streak else 0
