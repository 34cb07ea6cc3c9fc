from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from rudel.activity.models import Activity, Badge, ChallengeProgress
from rudel.activity.services import abandon_challenge, rebuild_progress, start_challenge
from rudel.dogs.writes import DogWrite, open_dog_write
from rudel_dev.seeds.history import BATCH_SIZE, get_date, get_instant, pick_member
from rudel_dev.seeds.household import Household

SATURDAY, SUNDAY = 5, 6
WALKING_KM_PER_MIN = Decimal("0.08")
# Every twelfth day misses the goal, which leaves a running streak of eleven days.
REST_DAY_INTERVAL = 12
NEWEST_BADGE_CODES = {"distance_100", "streak_7", "team_effort"}
CHALLENGE_AGES_IN_DAYS = {"walks_5": 20, "streak_14": 11, "walks_20": 5, "minutes_300": 3}


def seed_activity(household: Household) -> None:
    for dog in household.dogs:
        with open_dog_write(dog.id, actor=household.owner) as write:
            activities = [
                activity
                for days_ago in range(household.history_days)
                for activity in build_day(write, household, days_ago=days_ago)
                if activity.start_at + timedelta(minutes=activity.duration_min) < write.now
            ]
            Activity.objects.bulk_create(activities, batch_size=BATCH_SIZE)
            rebuild_progress(write)
            seed_challenges(write, history_days=household.history_days)
            distribute_badge_dates(write, history_days=household.history_days)


def build_day(write: DogWrite, household: Household, *, days_ago: int) -> list[Activity]:
    random = household.random
    goal_min = write.dog.daily_activity_goal_min

    def build_activity(kind: str, hour: int, duration_min: int, **fields: Any) -> Activity:
        return Activity(
            dog=write.dog,
            user=pick_member(household),
            kind=kind,
            start_at=get_instant(write, days_ago=days_ago, hour=hour, minute=random.randrange(0, 30, 5)),
            duration_min=duration_min,
            distance_km=None if kind == Activity.Kind.TRAINING else duration_min * WALKING_KM_PER_MIN,
            **fields,
        )

    morning_min = random.randint(20, 32)
    activities = [build_activity(Activity.Kind.WALK, 7, morning_min, source=Activity.Source.TIMER)]
    if days_ago and days_ago % REST_DAY_INTERVAL == 0:
        return activities

    weekday = get_date(write, days_ago=days_ago).weekday()
    if weekday == SUNDAY and random.random() < 0.5:
        note = random.choice(["Along the Elbe beach", "Forest loop with a swim", "Dog park with friends"])
        return [*activities, build_activity(Activity.Kind.OUTING, 13, random.randint(80, 130), note=note)]
    if weekday == SATURDAY:
        activities.append(build_activity(Activity.Kind.TRAINING, 10, 30, note="Recall and loose leash"))
    return [
        *activities,
        build_activity(Activity.Kind.WALK, 17, goal_min - morning_min + random.randint(0, 25)),
    ]


def seed_challenges(write: DogWrite, *, history_days: int) -> None:
    """Replaces the challenge that a new dog begins with."""
    first_attempt = ChallengeProgress.objects.get(dog=write.dog)
    abandon_challenge(write, first_attempt)
    for code, age_in_days in CHALLENGE_AGES_IN_DAYS.items():
        if age_in_days < history_days:
            start_challenge(write, id=uuid4(), code=code, started_at=write.now - timedelta(days=age_in_days))


def distribute_badge_dates(write: DogWrite, *, history_days: int) -> None:
    """The history is inserted at once, so all of its badges would be from today."""
    badges = sorted(
        Badge.objects.filter(dog=write.dog).order_by("code"),
        key=lambda badge: (badge.code != "first_walk", badge.code in NEWEST_BADGE_CODES),
    )
    for index, badge in enumerate(badges):
        days_ago = (history_days - 1) * (len(badges) - index) // len(badges)
        write.update_record(badge, earned_at=write.now - timedelta(days=days_ago))
