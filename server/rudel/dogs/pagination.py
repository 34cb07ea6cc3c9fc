from typing import Any

from django.db import models
from drf_spectacular.utils import OpenApiParameter
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from rudel.common.fields import InstantField, PlainDateField
from rudel.common.serializers import Serializer, validate_input

TIME_RANGE_PARAMETERS = [
    OpenApiParameter("since", str, description="Inclusive. An instant, or a date where records have dates."),
    OpenApiParameter("until", str, description="Exclusive, in the same form as `since`."),
]


class InstantRangeSerializer(Serializer):
    since = InstantField(required=False)
    until = InstantField(required=False)


class DateRangeSerializer(Serializer):
    since = PlainDateField(required=False)
    until = PlainDateField(required=False)


def filter_by_time_range(
    queryset: models.QuerySet[Any], *, time_field: str, request: Request
) -> models.QuerySet[Any]:
    is_instant = isinstance(queryset.model._meta.get_field(time_field), models.DateTimeField)
    bounds = validate_input(
        InstantRangeSerializer if is_instant else DateRangeSerializer, request.query_params
    )
    if "since" in bounds:
        queryset = queryset.filter(**{f"{time_field}__gte": bounds["since"]})
    if "until" in bounds:
        queryset = queryset.filter(**{f"{time_field}__lt": bounds["until"]})
    return queryset


class RecordPagination(CursorPagination):
    """Pages a view's collection from the newest record to the oldest."""

    page_size = 100

    def get_ordering(self, request: Request, queryset: Any, view: Any) -> tuple[str, ...]:
        return (f"-{view.collection.time_field}", "-id")

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"next": self.get_next_link(), "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"next": {"type": "string", "format": "uri", "nullable": True}, "results": schema},
        }
