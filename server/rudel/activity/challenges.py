"""The catalog of challenges, and how an attempt is measured."""

from dataclasses import dataclass
from datetime import date

from rudel.activity.days import TotalsByDay
from rudel.activity.models import ONE_DAY, ActivitySummary, ChallengeProgress
from rudel.dogs.writes import DogWrite

Metric = ChallengeProgress.Metric


@dataclass(frozen=True, kw_only=True)
class Challenge:
    code: str
    metric: Metric
    target: int
    period_days: int


CHALLENGES = [
    Challenge(code="walks_5", metric=Metric.WALKS_COUNT, target=5, period_days=7),
    Challenge(code="walks_20", metric=Metric.WALKS_COUNT, target=20, period_days=14),
    Challenge(code="walks_60", metric=Metric.WALKS_COUNT, target=60, period_days=30),
    Challenge(code="minutes_120", metric=Metric.WALK_MINUTES, target=120, period_days=3),
    Challenge(code="minutes_300", metric=Metric.WALK_MINUTES, target=300, period_days=7),
    Challenge(code="minutes_1500", metric=Metric.WALK_MINUTES, target=1500, period_days=30),
    Challenge(code="streak_3", metric=Metric.STREAK_DAYS, target=3, period_days=7),
    Challenge(code="streak_7", metric=Metric.STREAK_DAYS, target=7, period_days=14),
    Challenge(code="streak_14", metric=Metric.STREAK_DAYS, target=14, period_days=30),
]
CHALLENGES_BY_CODE = {challenge.code: challenge for challenge in CHALLENGES}
FIRST_CHALLENGE_CODE = "walks_5"


def measure_attempt(attempt: ChallengeProgress, totals_by_day: TotalsByDay) -> tuple[int, date | None]:
    """Returns the attempt's value, and the day that completed it. A streak's value is its latest length."""
    value = 0
    for day_index in range((attempt.ends_on - attempt.starts_on).days + 1):
        day = attempt.starts_on + day_index * ONE_DAY
        totals = totals_by_day[day]
        if attempt.metric == Metric.WALK_MINUTES:
            value += totals.walk_minutes
        elif attempt.metric == Metric.WALKS_COUNT:
            value += totals.walk_count
        elif totals.is_goal_met:
            value = value + 1 if totals_by_day[day - ONE_DAY].is_goal_met else 1
        if value >= attempt.target:
            return attempt.target, day
    return value, None


def update_attempts(
    write: DogWrite, summary: ActivitySummary, attempts: list[ChallengeProgress], totals_by_day: TotalsByDay
) -> None:
    """Measures `attempts`, whose days `totals_by_day` must cover, and counts them in `summary` in memory."""
    changed_attempts = []
    for attempt in attempts:
        value, completed_on = measure_attempt(attempt, totals_by_day)
        if (value, completed_on) == (attempt.value, attempt.completed_on):
            continue
        summary.completed_challenge_count += bool(completed_on) - bool(attempt.completed_on)
        attempt.value = value
        attempt.completed_on = completed_on
        attempt.completed_at = (attempt.completed_at or write.now) if completed_on else None
        changed_attempts.append(attempt)

    # An upsert, since bulk_update builds a CASE expression for every field and row.
    ChallengeProgress.objects.bulk_create(
        changed_attempts, update_conflicts=True, update_fields=["value", "completed_on", "completed_at"]
    )
    write.mark_changed(*changed_attempts)
