from typing import Any

from django.db.models import Q

from rudel.activity.models import Activity, ActivitySummary, Badge, ChallengeProgress
from rudel.activity.serializers import (
    ActivitySerializer,
    ActivitySummarySerializer,
    BadgeSerializer,
    ChallengeProgressSerializer,
)
from rudel.dogs.collection import Collection

ACTIVITIES = Collection(
    queryset=Activity.objects.all(),
    serializer_class=ActivitySerializer,
    time_field="start_at",
    get_window_filter=lambda window_start: Q(start_at__gte=window_start),
)
ACTIVITY_SUMMARIES = Collection(
    queryset=ActivitySummary.objects.select_related("dog"),
    serializer_class=ActivitySummarySerializer,
    time_field="created_at",
)
CHALLENGES = Collection(
    queryset=ChallengeProgress.objects.select_related("dog"),
    serializer_class=ChallengeProgressSerializer,
    time_field="started_at",
)
BADGES = Collection(queryset=Badge.objects.all(), serializer_class=BadgeSerializer, time_field="earned_at")

COLLECTIONS: list[Collection[Any]] = [ACTIVITIES, ACTIVITY_SUMMARIES, CHALLENGES, BADGES]
