from copy import copy
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from rudel.activity.challenges import CHALLENGES_BY_CODE, FIRST_CHALLENGE_CODE
from rudel.activity.models import ONE_DAY, Activity, ActivitySummary, ChallengeProgress
from rudel.activity.notes import join_note, split_note
from rudel.activity.planned_tasks import reopen_planned_task, update_planned_task
from rudel.activity.progress import open_progress_update
from rudel.common.errors import ApiError, FieldError
from rudel.common.fields import MAX_LOG_LEAD
from rudel.common.limits import MAX_NOTE_LENGTH
from rudel.dogs.writes import DogWrite

# Above the average speed of a sprint race for sled dogs.
MAX_SPEED_KMH = 40


def create_activity(write: DogWrite, *, fields: dict[str, Any]) -> Activity:
    check_speed(distance_km=fields.get("distance_km"), duration_min=fields["duration_min"])
    is_imported = fields.get("source") == Activity.Source.HEALTH
    sample_id = get_new_sample_id(write, note=fields.get("note")) if is_imported else None
    fields = fields | {"note": build_note(fields.get("note"), sample_id=sample_id)}

    activity = write.create_record(Activity, user=write.user, health_sample_id=sample_id, **fields)
    with open_progress_update(write) as progress:
        progress.add_activity(activity)
    return activity


def update_activity(write: DogWrite, activity: Activity, *, fields: dict[str, Any]) -> Activity:
    if fields.get("source", activity.source) != activity.source:
        raise FieldError("source", "read_only", f"The source of activity {activity.id} cannot change.")
    check_speed(
        distance_km=fields.get("distance_km", activity.distance_km),
        duration_min=fields.get("duration_min", activity.duration_min),
    )
    if "note" in fields:
        fields = fields | {"note": build_note(fields["note"], sample_id=activity.health_sample_id)}

    activity.dog = write.dog
    previous_activity = copy(activity)
    write.update_record(activity, **fields)
    update_planned_task(write, activity, previous_activity=previous_activity)
    with open_progress_update(write) as progress:
        progress.remove_activity(previous_activity)
        progress.add_activity(activity)
    return activity


def delete_activity(write: DogWrite, activity: Activity) -> None:
    reopen_planned_task(write, activity)
    write.delete_record(activity)
    with open_progress_update(write) as progress:
        progress.remove_activity(activity)


def check_speed(*, distance_km: Decimal | None, duration_min: int) -> None:
    if distance_km and distance_km * 60 > MAX_SPEED_KMH * duration_min:
        message = f"{distance_km} km in {duration_min} min is faster than {MAX_SPEED_KMH} km/h."
        raise FieldError("distance_km", "too_fast", message)


def get_new_sample_id(write: DogWrite, *, note: str | None) -> str:
    _, sample_id = split_note(note)
    if sample_id is None:
        raise FieldError("note", "invalid", "With source=health, the note must end with [health:<id>].")
    if Activity.objects.filter(dog=write.dog, health_sample_id=sample_id).exists():
        raise ApiError(409, "sample_already_imported", f"Dog {write.dog.id} already has this health sample.")
    return sample_id


def build_note(note: str | None, *, sample_id: str | None) -> str | None:
    """Returns `note` with the suffix of `sample_id`, whichever it had. The limit excludes the suffix."""
    text = split_note(note)[0] if sample_id else note or ""
    if len(text) > MAX_NOTE_LENGTH:
        raise FieldError("note", "max_length", f"A note has at most {MAX_NOTE_LENGTH} characters.")
    return join_note(text, sample_id) if sample_id else note


def start_challenge(
    write: DogWrite, *, id: UUID, code: str, started_at: datetime | None = None
) -> ChallengeProgress:
    """Starts an attempt on the day of `started_at`, or after the day that completed the previous attempt."""
    challenge = CHALLENGES_BY_CODE[code]
    started_at = min(started_at or write.now, write.now)
    starts_on = write.dog.get_local_date(started_at)

    overlapping_attempts = ChallengeProgress.objects.filter(dog=write.dog, code=code, ends_on__gte=starts_on)
    if previous_attempt := overlapping_attempts.order_by("ends_on").last():
        if previous_attempt.completed_on is None:
            raise ApiError(409, "challenge_already_running", f"Challenge {code} is already running.")
        # No day counts for two attempts at the same challenge.
        starts_on = max(starts_on, previous_attempt.completed_on + ONE_DAY)
        write.update_record(previous_attempt, ends_on=starts_on - ONE_DAY)

    attempt = write.create_record(
        ChallengeProgress,
        id=id,
        code=code,
        metric=challenge.metric,
        target=challenge.target,
        period_days=challenge.period_days,
        started_at=started_at,
        starts_on=starts_on,
        ends_on=starts_on + (challenge.period_days - 1) * ONE_DAY,
    )
    with open_progress_update(write) as progress:
        progress.refresh_attempt(attempt)
    return attempt


def abandon_challenge(write: DogWrite, attempt: ChallengeProgress) -> None:
    if attempt.completed_at:
        raise ApiError(409, "challenge_already_completed", f"Challenge {attempt.code} is already completed.")
    write.delete_record(attempt)


def initialize_progress(write: DogWrite) -> None:
    """Gives a new dog its summary and its first challenge."""
    write.create_record(ActivitySummary, created_at=write.now)
    start_challenge(write, id=uuid4(), code=FIRST_CHALLENGE_CODE)


def apply_goal_change(write: DogWrite, *, previous_goal_min: int) -> None:
    """Applies the dog's new goal from today on; earlier days keep `previous_goal_min`."""
    today = write.today
    yesterday = (today - ONE_DAY).isoformat()
    with open_progress_update(write) as progress:
        past_goals = progress.summary.past_goals
        if not past_goals or past_goals[-1]["ends_on"] < yesterday:
            progress.summary.past_goals = [*past_goals, {"ends_on": yesterday, "goal_min": previous_goal_min}]

        last_loggable_day = write.dog.get_local_date(write.now + MAX_LOG_LEAD)
        for day_index in range((last_loggable_day - today).days + 1):
            progress.refresh_day(today + day_index * ONE_DAY)


def rebuild_progress(write: DogWrite) -> None:
    """Call it after the dog's time zone changed, since activities then fall on other days."""
    with open_progress_update(write) as progress:
        progress.rebuild()
