"""Exact rate limits on locked database rows. DRF's throttles are racy and count per process."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from rudel.accounts.hashing import compute_keyed_hash
from rudel.accounts.models import RateCounter
from rudel.common.errors import ApiError


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    """Allows each subject `max_count` attempts in a window that starts with its first attempt.

    Call the methods outside any transaction, so that a counter commits even when the request fails.
    """

    name: str
    max_count: int
    window: timedelta
    error_code: str = "too_many_attempts"

    def consume_attempt(self, subject: str) -> None:
        """Counts one attempt, or raises 429 when none is left."""
        now = timezone.now()
        with transaction.atomic():
            # An upsert creates or locks the row in one statement; get_or_create deadlocks under contention.
            RateCounter.objects.bulk_create(
                [RateCounter(key=self._get_key(subject), window_ends_at=now, last_attempt_at=now)],
                update_conflicts=True,
                update_fields=["last_attempt_at"],
            )
            counter = self._filter_counter(subject).select_for_update().get()
            if counter.count == 0 or counter.window_ends_at <= now:
                counter.count = 0
                counter.window_ends_at = now + self.window
            is_allowed = counter.count < self.max_count
            if is_allowed:
                counter.count += 1
                counter.save(update_fields=["count", "window_ends_at"])
        if not is_allowed:
            raise self._create_error(counter.window_ends_at - now)

    def refund_attempt(self, subject: str) -> None:
        self._filter_counter(subject).filter(count__gt=0).update(count=F("count") - 1)

    @contextmanager
    def count_failure(self, subject: str) -> Iterator[None]:
        """Counts the block unless it succeeds. Counting first keeps parallel guesses within the limit."""
        self.consume_attempt(subject)
        yield
        self.refund_attempt(subject)

    @contextmanager
    def count_success(self, subject: str) -> Iterator[None]:
        """Counts the block unless it raises."""
        self.consume_attempt(subject)
        try:
            yield
        except Exception:
            self.refund_attempt(subject)
            raise

    def _get_key(self, subject: str) -> str:
        return compute_keyed_hash(f"rate_limit.{self.name}", subject)

    def _filter_counter(self, subject: str) -> QuerySet[RateCounter]:
        return RateCounter.objects.filter(key=self._get_key(subject))

    def _create_error(self, remaining_duration: timedelta) -> ApiError:
        seconds = math.ceil(remaining_duration.total_seconds())
        return ApiError(
            429,
            self.error_code,
            f"The limit {self.name} allows the next attempt in {seconds} s.",
            params={"retry_after_seconds": seconds, "retry_after_minutes": math.ceil(seconds / 60)},
            headers={"Retry-After": str(seconds)},
        )


def get_client_address(request: Request) -> str:
    """Trusts X-Forwarded-For for as many proxies as the NUM_PROXIES setting names."""
    return BaseThrottle().get_ident(request)
