from typing import Any

from rudel.dogs.record_views import RecordViewSet
from rudel.dogs.writes import DogWrite
from rudel.feeding.models import FeedingEntry
from rudel.feeding.services import create_feeding, delete_feeding, update_feeding
from rudel.feeding.sync_collections import FEEDINGS


class FeedingViewSet(RecordViewSet[FeedingEntry]):
    collection = FEEDINGS

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> FeedingEntry:
        return create_feeding(write, fields=fields)

    def update_record(self, write: DogWrite, record: FeedingEntry, fields: dict[str, Any]) -> FeedingEntry:
        return update_feeding(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: FeedingEntry) -> None:
        delete_feeding(write, record)
