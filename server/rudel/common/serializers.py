from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers

from rudel.common.fields import IdField, InstantField, PlainDateField, TextField

ModelT = TypeVar("ModelT", bound=models.Model)


# Base serializers have no docstring, which would become the description of every schema.
class Serializer(serializers.Serializer[Any]):
    pass


class ModelSerializer(serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
        models.TextField: TextField,
        models.DateField: PlainDateField,
        models.DateTimeField: InstantField,
        models.UUIDField: IdField,
    }


def validate_input(
    serializer_class: type[serializers.BaseSerializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
