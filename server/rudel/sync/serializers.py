from typing import Any

from rest_framework import serializers

from rudel.common.fields import IdField
from rudel.common.serializers import Serializer
from rudel.notifications.serializers import NotificationSerializer
from rudel.sync.registry import ALL_COLLECTIONS


class SyncSerializer(Serializer):
    cursors = serializers.DictField(child=serializers.CharField(max_length=64), required=False)
    acknowledged_notification_ids = serializers.ListField(child=IdField(), required=False)


class SyncRecordsSerializer(Serializer):
    """The records of each collection that changed; a snapshot has every collection."""

    def get_fields(self) -> dict[str, Any]:
        return {item.name: item.serializer_class(many=True, required=False) for item in ALL_COLLECTIONS}


class SyncDogSerializer(Serializer):
    id = serializers.UUIDField()
    cursor = serializers.CharField()
    is_snapshot = serializers.BooleanField()
    records = SyncRecordsSerializer()
    deleted_ids = serializers.DictField(child=serializers.ListField(child=serializers.UUIDField()))


class SyncResponseSerializer(Serializer):
    dogs = SyncDogSerializer(many=True)
    notifications = NotificationSerializer(many=True)
    window_start = serializers.DateTimeField(help_text="Snapshots omit older log entries and tasks.")
