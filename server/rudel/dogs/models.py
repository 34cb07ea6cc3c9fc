from datetime import UTC, date, datetime, time
from typing import ClassVar
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from rudel.accounts.models import User


class SyncedModel(models.Model):
    """A row that phones keep a copy of, in the collection `collection_name`."""

    collection_name: ClassVar[str]

    id = models.UUIDField(primary_key=True, default=uuid4)

    class Meta:
        abstract = True


class Dog(SyncedModel):
    class Sex(models.TextChoices):
        MALE = "male"
        FEMALE = "female"

    collection_name = "dogs"

    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="owned_dogs")
    name = models.CharField(max_length=40)
    breed = models.CharField(max_length=80, null=True, blank=True)
    sex = models.CharField(max_length=6, choices=Sex)
    birth_date = models.DateField(null=True, blank=True)
    neutered = models.BooleanField(default=False)
    photo_path = models.CharField(max_length=200, null=True, blank=True)
    chip_number = models.CharField(max_length=15, null=True, blank=True)
    allergies = models.JSONField(default=list)
    conditions = models.JSONField(default=list)
    emergency_contact = models.CharField(max_length=200, null=True, blank=True)
    daily_activity_goal_min = models.PositiveSmallIntegerField(
        default=60, validators=[MinValueValidator(10), MaxValueValidator(300)]
    )
    time_zone = models.CharField(max_length=64, default="UTC")
    archived_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    @property
    def dog_id(self) -> UUID:
        """Equal to `id`, so that every synced record has a `dog_id`."""
        return self.id

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.zone).astimezone(UTC)


class DogRecord(SyncedModel):
    dog = models.ForeignKey(Dog, on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class MembershipQuerySet(models.QuerySet["Membership"]):
    def filter_active(self) -> "MembershipQuerySet":
        """Keeps the memberships that grant access now."""
        has_not_ended = models.Q(access_ends_at=None) | models.Q(access_ends_at__gt=timezone.now())
        return self.filter(has_not_ended, is_former=False)


class Membership(DogRecord):
    """Stays after its member leaves, flagged `is_former`, so that their entries keep a name."""

    class Role(models.TextChoices):
        OWNER = "owner"
        CAREGIVER = "caregiver"

    collection_name = "members"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=9, choices=Role)
    joined_at = models.DateTimeField(default=timezone.now)
    # A sitter's last day, and the instant at which that day ends in the dog's time zone.
    ends_on = models.DateField(null=True, blank=True)
    access_ends_at = models.DateTimeField(null=True, blank=True, db_index=True)
    is_former = models.BooleanField(default=False)

    objects = MembershipQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["dog", "user"], name="unique_membership")]


class InviteQuerySet(models.QuerySet["Invite"]):
    def filter_open(self) -> "InviteQuerySet":
        return self.filter(used_at=None, expires_at__gt=timezone.now())


class Invite(models.Model):
    """Never synced or exported: its code grants access to each of `dogs`."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    # All owned by `created_by`. The set only shrinks: a deleted or transferred dog leaves it.
    dogs = models.ManyToManyField(Dog, related_name="invites")
    code = models.CharField(max_length=6, unique=True, db_collation="utf8mb4_bin")
    # The last day of the memberships that this invite creates.
    ends_on = models.DateField(null=True, blank=True)
    created_by = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)
    used_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    used_at = models.DateTimeField(null=True)

    objects = InviteQuerySet.as_manager()


class DogRevision(models.Model):
    """The row that every write to a dog locks first, and the counter behind its sync cursor."""

    dog = models.OneToOneField(Dog, on_delete=models.CASCADE, primary_key=True, related_name="revision")
    number = models.PositiveBigIntegerField(default=0)
    # The change log is incomplete below this number, so an older cursor gets a snapshot.
    min_delta_number = models.PositiveBigIntegerField(default=0)


class Change(models.Model):
    """The last revision in which a record was created, changed or deleted."""

    dog = models.ForeignKey(Dog, on_delete=models.CASCADE, related_name="+")
    collection = models.CharField(max_length=20)
    record_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()
    changed_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["dog", "collection", "record_id"], name="unique_change")
        ]
        indexes = [models.Index(fields=["dog", "revision"])]
