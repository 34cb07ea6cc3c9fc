"""The catalog of badges. To add one, add its rule here and its texts and icon to the app."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from rudel.activity.days import DayTotals
from rudel.activity.models import Activity, ActivitySummary, Badge
from rudel.dogs.writes import DogWrite

EARLY_HOURS = (4, 5, 6)
LATE_HOURS = (22, 23, 0, 1, 2, 3)
LONG_ACTIVITY_MIN = 120


@dataclass(frozen=True)
class MilestoneRule:
    """Awards a badge when a running total reaches `target`."""

    code: str
    target: int
    get_value: Callable[[ActivitySummary], int]


@dataclass(frozen=True)
class ActivityRule:
    """Awards a badge for one activity, given the totals of its day."""

    code: str
    is_met: Callable[[Activity, DayTotals], bool]


def get_start_hour(activity: Activity) -> int:
    return activity.start_at.astimezone(activity.dog.zone).hour


def is_early_walk(activity: Activity, day_totals: DayTotals) -> bool:
    return activity.kind == Activity.Kind.WALK and get_start_hour(activity) in EARLY_HOURS


def is_late_walk(activity: Activity, day_totals: DayTotals) -> bool:
    return activity.kind == Activity.Kind.WALK and get_start_hour(activity) in LATE_HOURS


def is_long_activity(activity: Activity, day_totals: DayTotals) -> bool:
    return activity.duration_min >= LONG_ACTIVITY_MIN


def is_shared_day(activity: Activity, day_totals: DayTotals) -> bool:
    return len(day_totals.user_ids) >= 2


MILESTONE_RULES = [
    MilestoneRule("first_walk", 1, lambda summary: summary.walk_count),
    MilestoneRule("walks_100", 100, lambda summary: summary.walk_count),
    MilestoneRule("streak_3", 3, lambda summary: summary.longest_streak_days),
    MilestoneRule("streak_7", 7, lambda summary: summary.longest_streak_days),
    MilestoneRule("streak_30", 30, lambda summary: summary.longest_streak_days),
    MilestoneRule("distance_100", 100, lambda summary: int(summary.distance_km)),
    MilestoneRule("distance_500", 500, lambda summary: int(summary.distance_km)),
    MilestoneRule("trainings_10", 10, lambda summary: summary.training_count),
    MilestoneRule("outings_5", 5, lambda summary: summary.outing_count),
    MilestoneRule("first_challenge", 1, lambda summary: summary.completed_challenge_count),
    MilestoneRule("challenges_5", 5, lambda summary: summary.completed_challenge_count),
]
ACTIVITY_RULES = [
    ActivityRule("team_effort", is_shared_day),
    ActivityRule("early_bird", is_early_walk),
    ActivityRule("night_owl", is_late_walk),
    ActivityRule("big_adventure", is_long_activity),
]
BADGE_CODES = [rule.code for rule in MILESTONE_RULES] + [rule.code for rule in ACTIVITY_RULES]


def match_milestone_rules(summary: ActivitySummary) -> list[str]:
    return [rule.code for rule in MILESTONE_RULES if rule.get_value(summary) >= rule.target]


def match_activity_rules(activity: Activity, day_totals: DayTotals) -> list[str]:
    return [rule.code for rule in ACTIVITY_RULES if rule.is_met(activity, day_totals)]


def award_badges(write: DogWrite, codes: Iterable[str]) -> None:
    """Creates those badges of `codes` that the dog lacks. The dog's lock excludes a concurrent award."""
    earned_codes = set(Badge.objects.filter(dog=write.dog).values_list("code", flat=True))
    badges = [Badge(dog=write.dog, code=code, earned_at=write.now) for code in set(codes) - earned_codes]
    write.mark_changed(*Badge.objects.bulk_create(badges))
