"""Builds the response of POST /sync. The query count depends on the collections, never on dogs or rows."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Q

from rudel.accounts.models import User
from rudel.dogs.collection import Collection
from rudel.dogs.models import Change, Membership
from rudel.sync.cursors import format_cursor, parse_cursor
from rudel.sync.registry import ALL_COLLECTIONS

MAX_DELTA_REVISIONS = 1000
MAX_DELTA_CHANGES = 1000


@dataclass
class DogPull:
    id: UUID
    cursor: str
    is_snapshot: bool = False
    changed_ids: dict[str, set[UUID]] = field(default_factory=lambda: defaultdict(set))
    records: dict[str, list[Any]] = field(default_factory=dict)
    deleted_ids: dict[str, list[UUID]] = field(default_factory=dict)

    def to_dict(self) -> dict[str, Any]:
        return {
            "id": self.id,
            "cursor": self.cursor,
            "is_snapshot": self.is_snapshot,
            "records": self.records,
            "deleted_ids": self.deleted_ids,
        }


@contextmanager
def open_consistent_read() -> Iterator[None]:
    """Reads the revisions and the records as of one moment; the connection's default is READ COMMITTED."""
    if not connection.in_atomic_block:
        with connection.cursor() as cursor:
            cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
    with transaction.atomic():
        yield


def pull_dogs(*, user: User, cursors: dict[str, str], window_start: datetime) -> list[DogPull]:
    with open_consistent_read():
        pulls = plan_pulls(user=user, cursors=cursors)
        for collection in ALL_COLLECTIONS:
            load_collection(collection, pulls, window_start)
    return pulls


def plan_pulls(*, user: User, cursors: dict[str, str]) -> list[DogPull]:
    """Decides for each of the user's dogs between a snapshot and a delta, and lists a delta's ids."""
    memberships = Membership.objects.filter_active().filter(user=user)
    revisions = memberships.values_list("dog_id", "dog__revision__number", "dog__revision__min_delta_number")
    pulls: dict[UUID, DogPull] = {}
    change_filter = Q()
    for dog_id, number, min_delta_number in revisions:
        pull = pulls[dog_id] = DogPull(id=dog_id, cursor=format_cursor(number))
        client_number = parse_cursor(cursors.get(str(dog_id)))
        min_client_number = max(min_delta_number, number - MAX_DELTA_REVISIONS)
        if client_number is None or not min_client_number <= client_number <= number:
            pull.is_snapshot = True
        elif client_number < number:
            change_filter |= Q(dog_id=dog_id, revision__gt=client_number)

    if change_filter:
        changes = Change.objects.filter(change_filter).values_list("dog_id", "collection", "record_id")
        for dog_id, collection_name, record_id in changes:
            pulls[dog_id].changed_ids[collection_name].add(record_id)

    for pull in pulls.values():
        if sum(len(ids) for ids in pull.changed_ids.values()) > MAX_DELTA_CHANGES:
            pull.is_snapshot = True
            pull.changed_ids.clear()
    return list(pulls.values())


def load_collection(collection: Collection[Any], pulls: list[DogPull], window_start: datetime) -> None:
    """Fills `records` and `deleted_ids` of `pulls` for one collection."""
    affected_pulls = [pull for pull in pulls if pull.is_snapshot or collection.name in pull.changed_ids]
    if not affected_pulls:
        return

    representations_by_dog_id: dict[UUID, dict[UUID, Any]] = defaultdict(dict)
    for record in query_records(collection, affected_pulls, window_start):
        representations_by_dog_id[record.dog_id][record.id] = collection.serialize_record(record)

    for pull in affected_pulls:
        representations = representations_by_dog_id[pull.id]
        pull.records[collection.name] = list(representations.values())
        if deleted_ids := pull.changed_ids[collection.name] - representations.keys():
            pull.deleted_ids[collection.name] = list(deleted_ids)


def query_records(collection: Collection[Any], pulls: list[DogPull], window_start: datetime) -> list[Any]:
    records: list[Any] = []

    if snapshot_dog_ids := [pull.id for pull in pulls if pull.is_snapshot]:
        snapshot = collection.filter_by_dogs(snapshot_dog_ids)
        if collection.get_window_filter:
            snapshot = snapshot.filter(collection.get_window_filter(window_start))
        records.extend(snapshot)

    if delta_pulls := [pull for pull in pulls if not pull.is_snapshot]:
        changed_ids = [record_id for pull in delta_pulls for record_id in pull.changed_ids[collection.name]]
        records.extend(
            collection.filter_by_dogs([pull.id for pull in delta_pulls]).filter(id__in=changed_ids)
        )

    return records
