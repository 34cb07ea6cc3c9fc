from datetime import timedelta
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from rudel.common.localization import Locale

DEVICE_IDLE_TIMEOUT = timedelta(days=120)


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid4)
    # The default collation ignores accents, so a@müller.example would match a@muller.example.
    email = models.EmailField(unique=True, db_collation="utf8mb4_bin")
    display_name = models.CharField(max_length=40, blank=True)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.EN)
    created_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "email"


class DeviceQuerySet(models.QuerySet["Device"]):
    def filter_active(self) -> "DeviceQuerySet":
        return self.filter(last_seen_at__gt=timezone.now() - DEVICE_IDLE_TIMEOUT)


class Device(models.Model):
    """One sign-in. A token is valid only while its device row exists."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    name = models.CharField(max_length=80, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_seen_at = models.DateTimeField(default=timezone.now)

    objects = DeviceQuerySet.as_manager()


class EmailCode(models.Model):
    """The one valid sign-in code of an e-mail address. Both are stored as keyed hashes."""

    email_hash = models.CharField(max_length=64, primary_key=True)
    code_hash = models.CharField(max_length=64)
    failure_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


class Passkey(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="passkeys")
    name = models.CharField(max_length=80, blank=True)
    credential_id = models.BinaryField()
    # A credential id has up to 1023 bytes, too many for a unique index.
    credential_id_hash = models.CharField(max_length=64, unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(null=True, blank=True)


class PasskeyChallenge(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    # The user who registers a passkey; null for a sign-in.
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="+")
    value = models.BinaryField()
    expires_at = models.DateTimeField(db_index=True)


class RateCounter(models.Model):
    """Counts the attempts of one subject against one RateLimit; `key` is a keyed hash of both."""

    key = models.CharField(max_length=64, primary_key=True)
    count = models.PositiveIntegerField(default=0)
    window_ends_at = models.DateTimeField(db_index=True)
    last_attempt_at = models.DateTimeField()


class IdempotencyKey(models.Model):
    """The outcome of a committed write. It holds ids and codes only, never users' text."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    key = models.CharField(max_length=64, db_collation="utf8mb4_bin")
    # Of the method and path of the request that used the key.
    route_hash = models.CharField(max_length=64)
    status = models.PositiveSmallIntegerField()
    error_code = models.CharField(max_length=40, null=True)
    ids = models.JSONField(encoder=DjangoJSONEncoder)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "key"], name="unique_idempotency_key")]
