from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiParameter
from rest_framework import serializers
from rest_framework.permissions import SAFE_METHODS

from rudel.common.serializers import Serializer

PARTIAL_RESPONSE_SCHEMAS = {"SyncRecords"}


class ErrorSerializer(Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    params = serializers.DictField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))


class ReplaySerializer(Serializer):
    """The body of a successful write whose Idempotency-Key was used before."""

    id = serializers.UUIDField(allow_null=True)


IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": 64},
    OpenApiParameter.HEADER,
    description="A repeated key returns the first status and has no second effect.",
)


class WallClockTimeExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    """OpenAPI's `time` format requires a UTC offset, which a wall-clock time does not have."""

    target_class = serializers.TimeField
    match_subclasses = True

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return {"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$"}


class ApiSchema(AutoSchema):
    """Adds the error response to every operation, and the replay to writes of `is_idempotent` views."""

    def is_idempotent_write(self) -> bool:
        return getattr(self.view, "is_idempotent", False) and self.method not in SAFE_METHODS

    def get_override_parameters(self) -> list[Any]:
        return [IDEMPOTENCY_KEY_PARAMETER] if self.is_idempotent_write() else []

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        responses = operation["responses"]
        if self.is_idempotent_write():
            for response in responses.values():
                for content in response.get("content", {}).values():
                    content["schema"] = {"anyOf": [content["schema"], self.get_reference(ReplaySerializer)]}
        responses["default"] = {
            "description": "An error.",
            "content": {"application/json": {"schema": self.get_reference(ErrorSerializer)}},
        }
        return operation

    def get_reference(
        self, serializer_class: type[Serializer], direction: Direction = "response"
    ) -> dict[str, Any]:
        return self.resolve_serializer(serializer_class(), direction).ref


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Marks all properties of response schemas as required: a field that input may omit is still output."""
    for name, schema in result["components"]["schemas"].items():
        if not name.endswith("Request") and name not in PARTIAL_RESPONSE_SCHEMAS and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
    return result
