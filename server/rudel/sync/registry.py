from typing import Any

from rudel.activity import sync_collections as activity
from rudel.clinics import sync_collections as clinics
from rudel.dogs import sync_collections as dogs
from rudel.dogs.collection import Collection
from rudel.feeding import sync_collections as feeding
from rudel.health import sync_collections as health
from rudel.schedule import sync_collections as schedule

ALL_COLLECTIONS: list[Collection[Any]] = [
    *dogs.COLLECTIONS,
    *schedule.COLLECTIONS,
    *feeding.COLLECTIONS,
    *activity.COLLECTIONS,
    *health.COLLECTIONS,
    *clinics.COLLECTIONS,
]
