import re
from typing import Any

from rest_framework import serializers

from rudel.common.fields import IdField, TextField, validate_log_date, validate_time_zone
from rudel.common.serializers import ModelSerializer, ModelT
from rudel.dogs.models import Dog, Membership

MAX_LIST_LENGTH = 50


# The base of synced records: the client chooses `id`, and the route gives `dog_id`.
class RecordSerializer(ModelSerializer[ModelT]):
    id = IdField()
    dog_id = serializers.UUIDField(read_only=True)


class ChipNumberField(TextField):
    def to_internal_value(self, data: Any) -> str:
        digits = re.sub(r"[\s.\-\u2010-\u2015]", "", super().to_internal_value(data))
        if not re.fullmatch(r"[0-9]{15}", digits):
            raise serializers.ValidationError("A chip number has 15 digits.", code="invalid")
        return digits


def build_text_list_field() -> serializers.ListField:
    return serializers.ListField(child=TextField(max_length=100), max_length=MAX_LIST_LENGTH, required=False)


class DogSerializer(RecordSerializer[Dog]):
    owner_id = serializers.UUIDField(read_only=True)
    chip_number = ChipNumberField(required=False, allow_null=True, allow_blank=True)
    allergies = build_text_list_field()
    conditions = build_text_list_field()

    class Meta:
        model = Dog
        fields = [
            "id",
            "dog_id",
            "owner_id",
            "name",
            "breed",
            "sex",
            "birth_date",
            "neutered",
            "photo_path",
            "chip_number",
            "allergies",
            "conditions",
            "emergency_contact",
            "daily_activity_goal_min",
            "time_zone",
            "archived_at",
            "created_at",
        ]
        read_only_fields = ["photo_path", "archived_at", "created_at"]
        extra_kwargs = {
            "birth_date": {"validators": [validate_log_date]},
            "time_zone": {"validators": [validate_time_zone]},
        }


class DogUpdateSerializer(DogSerializer):
    """Allergies and conditions change by addition and removal, so that two offline edits both survive."""

    add_allergies = build_text_list_field()
    remove_allergies = build_text_list_field()
    add_conditions = build_text_list_field()
    remove_conditions = build_text_list_field()

    class Meta(DogSerializer.Meta):
        fields = [
            *(name for name in DogSerializer.Meta.fields if name not in {"id", "allergies", "conditions"}),
            "add_allergies",
            "remove_allergies",
            "add_conditions",
            "remove_conditions",
        ]

    def to_internal_value(self, data: Any) -> Any:
        fields = super().to_internal_value(data)
        for name in ("allergies", "conditions"):
            if name in data:
                raise serializers.ValidationError({name: f"Send add_{name} and remove_{name} instead."})
        return fields


class MemberSerializer(RecordSerializer[Membership]):
    user_id = serializers.UUIDField(read_only=True)
    display_name = serializers.CharField(source="user.display_name", read_only=True)

    class Meta:
        model = Membership
        fields = ["id", "dog_id", "user_id", "display_name", "role", "joined_at", "ends_on", "is_former"]
        read_only_fields = ["role", "joined_at", "is_former"]
