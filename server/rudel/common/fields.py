"""Serializer fields and validators that all apps share."""

from datetime import UTC, date, datetime, timedelta
from functools import cache
from typing import Any
from uuid import RFC_4122, UUID
from zoneinfo import available_timezones

from django.utils import timezone
from rest_framework import serializers

# Dates outside these years are typing errors, and the extremes overflow time zone arithmetic.
MIN_YEAR = 1980
MAX_YEAR = 2100

# The end of "today" in the easternmost zone is up to 26 hours ahead of a client in the westernmost.
MAX_LOG_LEAD = timedelta(hours=26)


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"The year {value.year} is outside {MIN_YEAR} to {MAX_YEAR}.", code="out_of_range"
        )


def validate_log_time(value: datetime) -> None:
    if value > timezone.now() + MAX_LOG_LEAD:
        raise serializers.ValidationError("The time is more than 26 hours ahead.", code="in_future")


def validate_log_date(value: date) -> None:
    if value > (timezone.now() + MAX_LOG_LEAD).date():
        raise serializers.ValidationError("The date is in the future.", code="in_future")


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones())


def validate_time_zone(value: str) -> None:
    if value not in get_time_zone_names():
        raise serializers.ValidationError("The value is not an IANA time zone name.", code="invalid")


class IdField(serializers.UUIDField):
    def to_internal_value(self, data: Any) -> UUID:
        value = super().to_internal_value(data)
        # MariaDB's UUID column rejects some values of the other variants.
        if value.variant != RFC_4122:
            self.fail("invalid")
        return value


class InstantField(serializers.DateTimeField):
    default_error_messages = {"offset_required": "The instant needs a UTC offset."}

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("offset_required")
        validate_year(value)
        return value.astimezone(UTC)


class PlainDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        validate_year(parsed_date)
        return parsed_date


class TextField(serializers.CharField):
    """Stores blank input as null where null is allowed, so that "no value" has one form."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        value = super().run_validation(data)
        return None if value == "" and self.allow_null else value
