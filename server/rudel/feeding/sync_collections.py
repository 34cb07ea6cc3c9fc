from typing import Any

from django.db.models import Q

from rudel.dogs.collection import Collection
from rudel.feeding.models import FeedingEntry
from rudel.feeding.serializers import FeedingSerializer

FEEDINGS = Collection(
    queryset=FeedingEntry.objects.all(),
    serializer_class=FeedingSerializer,
    time_field="at",
    get_window_filter=lambda window_start: Q(at__gte=window_start),
)

COLLECTIONS: list[Collection[Any]] = [FEEDINGS]
