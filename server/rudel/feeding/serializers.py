from rest_framework import serializers

from rudel.common.fields import IdField, validate_log_time
from rudel.dogs.serializers import RecordSerializer
from rudel.feeding.models import FeedingEntry


class FeedingSerializer(RecordSerializer[FeedingEntry]):
    user_id = serializers.UUIDField(read_only=True, allow_null=True)
    task_id = IdField(required=False, allow_null=True, help_text="Writable on create only.")

    class Meta:
        model = FeedingEntry
        fields = ["id", "dog_id", "user_id", "task_id", "kind", "label", "amount", "unit", "at"]
        extra_kwargs = {"at": {"validators": [validate_log_time]}}
