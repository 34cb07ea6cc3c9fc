from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework.serializers import BaseSerializer

from rudel.common.serializers import get_shared_serializer
from rudel.dogs.models import SyncedModel

SNAPSHOT_WINDOW = timedelta(days=45)

SyncedT = TypeVar("SyncedT", bound=SyncedModel)


@dataclass(frozen=True, kw_only=True)
class Collection(Generic[SyncedT]):
    """Describes one record type to sync, the list routes and the export."""

    # A changed record that this queryset does not contain is synced as deleted.
    queryset: QuerySet[SyncedT]
    serializer_class: type[BaseSerializer[Any]]
    # The date or instant by which lists are ordered and filtered.
    time_field: str
    # Given the start of SNAPSHOT_WINDOW, selects the records of a snapshot. None selects all.
    get_window_filter: Callable[[datetime], Q] | None = None
    dog_id_field: str = "dog_id"

    @property
    def name(self) -> str:
        return self.queryset.model.collection_name

    def filter_by_dogs(self, dog_ids: list[UUID]) -> QuerySet[SyncedT]:
        return self.queryset.filter(**{f"{self.dog_id_field}__in": dog_ids})

    def serialize_record(self, record: SyncedT) -> dict[str, Any]:
        return dict(get_shared_serializer(self.serializer_class).to_representation(record))
