from datetime import time
from typing import Any

from rest_framework import serializers

from rudel.common.fields import IdField, InstantField, TextField, validate_year
from rudel.common.serializers import ModelSerializer, Serializer
from rudel.dogs.serializers import RecordSerializer
from rudel.schedule.models import MAX_DOSE_LENGTH, MAX_RULE_LENGTH, Completion, Medication, Routine, Task
from rudel.schedule.recurrence import InvalidRuleError, parse_rule

MAX_TIMES_PER_DAY = 12
MAX_REOPENED_COMPLETIONS = 100


class RuleField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_RULE_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data).upper().removeprefix("RRULE:")
        try:
            rule = parse_rule(text)
        except InvalidRuleError as error:
            raise serializers.ValidationError(str(error), code="invalid") from error
        if rule.until:
            validate_year(rule.until)
        return text


class WallClockField(serializers.TimeField):
    """A time of day in the dog's zone, to the minute. TimeField's ISO parser would drop a UTC offset."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(input_formats=["%H:%M", "%H:%M:00"], **kwargs)


class RoutineSerializer(RecordSerializer[Routine]):
    medication_id = serializers.UUIDField(read_only=True, allow_null=True)
    rrule = RuleField()
    time = WallClockField()

    class Meta:
        model = Routine
        fields = [
            "id",
            "dog_id",
            "medication_id",
            "title",
            "category",
            "rrule",
            "time",
            "starts_on",
            "active",
            "next_due_on",
        ]
        read_only_fields = ["next_due_on"]
        extra_kwargs = {"starts_on": {"required": False}}


class MedicationSerializer(RecordSerializer[Medication]):
    rrule = RuleField(required=False)
    times = serializers.ListField(child=WallClockField(), max_length=MAX_TIMES_PER_DAY, required=False)

    class Meta:
        model = Medication
        fields = [
            "id",
            "dog_id",
            "course_id",
            "name",
            "dose",
            "form",
            "note",
            "rrule",
            "times",
            "start_date",
            "end_date",
            "stopped_at",
            "supply_count",
            "is_supply_low",
        ]
        read_only_fields = ["is_supply_low"]
        extra_kwargs = {"start_date": {"required": False}}

    def validate_rrule(self, value: str) -> str:
        rule = parse_rule(value)
        if rule.count or rule.until:
            raise serializers.ValidationError("Send end_date instead of COUNT or UNTIL.", code="invalid")
        return value

    def validate_times(self, value: list[time]) -> list[str]:
        return sorted({item.isoformat() for item in value})


class CompletionSerializer(ModelSerializer[Completion]):
    user_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Completion
        fields = ["id", "user_id", "state", "done_at", "dose"]


class TaskSerializer(RecordSerializer[Task]):
    routine_id = serializers.UUIDField(read_only=True, allow_null=True)
    medication_id = serializers.UUIDField(read_only=True, allow_null=True)
    done_by_id = serializers.UUIDField(read_only=True, allow_null=True)
    completions = CompletionSerializer(source="ordered_completions", many=True, read_only=True)

    class Meta:
        model = Task
        fields = [
            "id",
            "dog_id",
            "origin",
            "routine_id",
            "medication_id",
            "category",
            "title",
            "dose",
            "due_at",
            "due_on",
            "due_time",
            "state",
            "done_by_id",
            "done_at",
            "completions",
        ]
        read_only_fields = ["origin", "dose", "due_time", "state", "done_at"]
        extra_kwargs = {"due_at": {"required": False}, "due_on": {"required": False}}


class SkipSerializer(Serializer):
    id = IdField(help_text="The id of the new completion.")
    done_at = InstantField(help_text="A future instant is clamped to now.")


class DoseSerializer(SkipSerializer):
    dose = TextField(
        max_length=MAX_DOSE_LENGTH,
        required=False,
        allow_null=True,
        allow_blank=True,
        help_text="The dose that the member saw or entered. The default is the current one.",
    )


class CompleteSerializer(DoseSerializer):
    is_repeat = serializers.BooleanField(
        required=False, help_text="True if the member saw that the task is done. The response is then 200."
    )


class ReopenSerializer(Serializer):
    completion_ids = serializers.ListField(child=IdField(), max_length=MAX_REOPENED_COMPLETIONS)


class TaskFilterSerializer(Serializer):
    medication_id = IdField(required=False)
    course_id = IdField(
        source="medication__course_id", required=False, help_text="Selects the doses of all steps of a taper."
    )
