from typing import Any

from rudel.dogs.record_views import RecordViewSet
from rudel.dogs.writes import DogWrite
from rudel.feeding.models import FeedingEntry
from rudel.feeding.sync_collections import FEEDINGS


class FeedingViewSet(RecordViewSet[FeedingEntry]):
    collection = FEEDINGS

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> FeedingEntry:
        return write.create_record(FeedingEntry, user=write.user, **fields)
