from uuid import uuid4

from django.db import models
from django.utils import timezone

from rudel.accounts.models import Device, User
from rudel.dogs.models import Dog


class PushToken(models.Model):
    """A device's APNs or FCM token, for a PushSender that an operator adds."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    device = models.OneToOneField(Device, on_delete=models.CASCADE, primary_key=True, related_name="+")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="push_tokens")
    token = models.CharField(max_length=512, db_collation="utf8mb4_bin", db_index=True)
    platform = models.CharField(max_length=7, choices=Platform)


class PushContent(models.Model):
    # No database constraint: the sender inserts rows without the dog's lock, while the dog may be deleted.
    dog = models.ForeignKey(Dog, on_delete=models.CASCADE, related_name="+", db_constraint=False)
    kind = models.CharField(max_length=40)
    record_id = models.UUIDField(null=True)
    title = models.TextField()
    body = models.TextField()
    # The users whose display name is in the text, so that deleting an account can delete the push.
    named_user_ids = models.JSONField(default=list)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        abstract = True


class PushMessage(PushContent):
    """A push that the PushSender has not accepted yet."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)


class DeviceNotification(PushContent):
    """A push that every pull of `device` returns until the device acknowledges it."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="+", db_constraint=False)
