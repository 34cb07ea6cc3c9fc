from rest_framework import serializers

from rudel.common.serializers import ModelSerializer
from rudel.notifications.models import DeviceNotification, PushToken


class PushTokenSerializer(ModelSerializer[PushToken]):
    class Meta:
        model = PushToken
        fields = ["token", "platform"]


class NotificationSerializer(ModelSerializer[DeviceNotification]):
    dog_id = serializers.UUIDField()

    class Meta:
        model = DeviceNotification
        fields = ["id", "dog_id", "kind", "record_id", "title", "body"]
