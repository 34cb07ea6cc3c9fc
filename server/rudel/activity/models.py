from datetime import date, datetime, timedelta
from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from rudel.accounts.models import User
from rudel.dogs.models import Dog, DogRecord

ONE_DAY = timedelta(days=1)
MAX_DURATION_MIN = 24 * 60
MAX_DISTANCE_KM = Decimal(200)
MAX_SAMPLE_ID_LENGTH = 100


class Activity(DogRecord):
    class Kind(models.TextChoices):
        WALK = "walk"
        TRAINING = "training"
        OUTING = "outing"

    class Source(models.TextChoices):
        MANUAL = "manual"
        TIMER = "timer"
        HEALTH = "health"

    collection_name = "activities"

    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    kind = models.CharField(max_length=8, choices=Kind)
    start_at = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_DURATION_MIN)]
    )
    distance_km = models.DecimalField(
        max_digits=5,
        decimal_places=2,
        null=True,
        blank=True,
        validators=[MinValueValidator(Decimal("0.01")), MaxValueValidator(MAX_DISTANCE_KM)],
    )
    source = models.CharField(max_length=6, choices=Source, default=Source.MANUAL)
    note = models.TextField(null=True, blank=True)
    # The id in the `[health:<id>]` suffix of `note`, in a column of its own for the unique constraint.
    health_sample_id = models.CharField(
        max_length=MAX_SAMPLE_ID_LENGTH, null=True, blank=True, db_collation="utf8mb4_bin"
    )

    class Meta:
        constraints = [models.UniqueConstraint(fields=["dog", "health_sample_id"], name="unique_sample")]
        indexes = [models.Index(fields=["dog", "start_at"])]

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)


class Streak(models.Model):
    """A maximal range of consecutive days on which the dog met its goal. Both dates are inclusive."""

    dog = models.ForeignKey(Dog, on_delete=models.CASCADE, related_name="+")
    starts_on = models.DateField()
    ends_on = models.DateField()
    day_count = models.PositiveIntegerField()

    class Meta:
        indexes = [models.Index(fields=["dog", "ends_on"]), models.Index(fields=["dog", "day_count"])]

    @classmethod
    def from_range(cls, dog: Dog, starts_on: date, ends_on: date) -> "Streak":
        return cls(dog=dog, starts_on=starts_on, ends_on=ends_on, day_count=(ends_on - starts_on).days + 1)

    @property
    def start_at(self) -> datetime:
        return self.dog.get_day_start(self.starts_on)

    @property
    def end_at(self) -> datetime:
        return self.dog.get_day_start(self.ends_on + ONE_DAY)

    @property
    def expires_at(self) -> datetime:
        """The end of the day after `ends_on`: an unfinished day does not end a streak."""
        return self.dog.get_day_start(self.ends_on + 2 * ONE_DAY)


class ActivitySummary(DogRecord):
    """A dog's running totals, so that neither a write nor a phone has to read the whole history."""

    collection_name = "activity_summaries"

    walk_count = models.PositiveIntegerField(default=0)
    training_count = models.PositiveIntegerField(default=0)
    outing_count = models.PositiveIntegerField(default=0)
    distance_km = models.DecimalField(max_digits=12, decimal_places=2, default=Decimal(0))
    completed_challenge_count = models.PositiveIntegerField(default=0)
    # `{"starts_on": <ISO date>, "ends_on": <ISO date>}` of the dog's two latest Streak rows, newest first.
    # An activity can be dated tomorrow, so the running streak is not always the latest.
    latest_streak_ranges = models.JSONField(default=list)
    longest_streak_days = models.PositiveIntegerField(default=0)
    # `{"ends_on": <ISO date>, "goal_min": <int>}` items, oldest first. Later days have the current goal.
    past_goals = models.JSONField(default=list)
    created_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["dog"], name="unique_activity_summary")]

    @property
    def latest_streaks(self) -> list[Streak]:
        """Unsaved copies of the rows in `latest_streak_ranges`."""
        return [
            Streak.from_range(
                self.dog, date.fromisoformat(item["starts_on"]), date.fromisoformat(item["ends_on"])
            )
            for item in self.latest_streak_ranges
        ]

    def get_goal_min(self, day: date) -> int:
        for past_goal in self.past_goals:
            if day <= date.fromisoformat(past_goal["ends_on"]):
                return int(past_goal["goal_min"])
        return self.dog.daily_activity_goal_min


class ChallengeProgress(DogRecord):
    """One attempt at a challenge. It copies the challenge's terms, so that the catalog can change."""

    class Metric(models.TextChoices):
        WALK_MINUTES = "walk_minutes"
        WALKS_COUNT = "walks_count"
        STREAK_DAYS = "streak_days"

    collection_name = "challenges"

    code = models.CharField(max_length=30)
    metric = models.CharField(max_length=12, choices=Metric)
    target = models.PositiveIntegerField()
    period_days = models.PositiveSmallIntegerField()
    started_at = models.DateTimeField()
    # The days that count, both inclusive.
    starts_on = models.DateField()
    ends_on = models.DateField()
    # At most `target`.
    value = models.PositiveIntegerField(default=0)
    # The day whose activities reached `target`, and the instant at which they were logged.
    completed_on = models.DateField(null=True, blank=True)
    completed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["dog", "ends_on"])]

    @property
    def period_start_at(self) -> datetime:
        return self.dog.get_day_start(self.starts_on)

    @property
    def period_end_at(self) -> datetime:
        return self.dog.get_day_start(self.ends_on + ONE_DAY)


class Badge(DogRecord):
    collection_name = "badges"

    code = models.CharField(max_length=30)
    earned_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["dog", "code"], name="unique_badge")]
