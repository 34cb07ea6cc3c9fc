from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class DueTime:
    """The three fields that say when a task is due."""

    due_on: date
    due_time: time | None
    due_at: datetime

    @classmethod
    def from_instant(cls, instant: datetime, zone: ZoneInfo) -> "DueTime":
        local_instant = instant.astimezone(zone)
        return cls(local_instant.date(), local_instant.time().replace(microsecond=0, fold=0), instant)

    @classmethod
    def from_wall_clock(cls, due_on: date, due_time: time, zone: ZoneInfo) -> "DueTime":
        """A time that the clock skips moves forward by the gap; one that it repeats is the first."""
        due_at = datetime.combine(due_on, due_time, zone).astimezone(UTC)
        return cls(due_on, cls.from_instant(due_at, zone).due_time, due_at)

    @classmethod
    def from_date(cls, due_on: date, zone: ZoneInfo) -> "DueTime":
        return cls(due_on, None, datetime.combine(due_on, time.min, zone).astimezone(UTC))

    def to_fields(self) -> dict[str, Any]:
        return {"due_on": self.due_on, "due_time": self.due_time, "due_at": self.due_at}
