from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers

from rudel.common.fields import IdField, InstantField, PlainDateField, TextField

ModelT = TypeVar("ModelT", bound=models.Model)

# By class and `partial`.
_shared_serializers: dict[tuple[type, bool], serializers.BaseSerializer[Any]] = {}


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


def get_shared_serializer(
    serializer_class: type[serializers.BaseSerializer[Any]], *, partial: bool = False
) -> serializers.BaseSerializer[Any]:
    """Returns one instance for all requests, since building a serializer's fields costs as much as a query.

    It has no `instance`, `initial_data` or `context`, so call only run_validation and to_representation.
    """
    key = (serializer_class, partial)
    if key not in _shared_serializers:
        _shared_serializers[key] = serializer_class(partial=partial)
    return _shared_serializers[key]


def validate_input(
    serializer_class: type[serializers.BaseSerializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    return dict(get_shared_serializer(serializer_class, partial=partial).run_validation(data))
