"""Base views for the routes under /dogs/{dog_id}/{collection}."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from django.urls import URLPattern, URLResolver
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet

from rudel.accounts.authentication import get_user
from rudel.common.errors import NotFoundError
from rudel.common.serializers import validate_input
from rudel.dogs.access import get_membership
from rudel.dogs.collection import Collection
from rudel.dogs.models import DogRecord
from rudel.dogs.pagination import TIME_RANGE_PARAMETERS, RecordPagination, filter_by_time_range
from rudel.dogs.writes import DogWrite, run_dog_write

RecordT = TypeVar("RecordT", bound=DogRecord)


# The view classes have comments instead of docstrings, which would become every operation's description.
# Lists and reads the records of `collection`.
class ReadOnlyRecordViewSet(GenericViewSet[RecordT]):
    collection: Collection[RecordT]
    is_idempotent = True
    lookup_url_kwarg = "id"
    lookup_value_converter = "uuid"
    pagination_class = RecordPagination

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        return self.collection.serializer_class

    @extend_schema(parameters=TIME_RANGE_PARAMETERS)
    def list(self, request: Request, dog_id: UUID) -> Response:
        get_membership(user=get_user(request), dog_id=dog_id)
        records = filter_by_time_range(
            self.collection.filter_by_dogs([dog_id]), time_field=self.collection.time_field, request=request
        )
        return self.get_paginated_response(
            self.get_serializer(self.paginate_queryset(records), many=True).data
        )

    def retrieve(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        get_membership(user=get_user(request), dog_id=dog_id)
        return self.render_record(self.get_record())

    def get_record(self) -> RecordT:
        """Loads the record that the route names. The caller has checked membership."""
        record_id = self.kwargs["id"]
        record = self.collection.filter_by_dogs([self.kwargs["dog_id"]]).filter(id=record_id).first()
        if record is None:
            raise NotFoundError(f"Record {record_id} was not found in {self.collection.name}.")
        return record

    def render_record(self, record: RecordT, *, status: int = 200) -> Response:
        return Response(self.collection.serialize_record(record), status=status)

    def run_write(self, handler: Callable[[DogWrite], Response], *, owner_only: bool = False) -> Response:
        return run_dog_write(self.request, self.kwargs["dog_id"], handler, owner_only=owner_only)


# Adds create, update and delete. A subclass overrides the `*_record` methods to call its services.
class RecordViewSet(ReadOnlyRecordViewSet[RecordT]):
    def create(self, request: Request, dog_id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            fields = validate_input(self.get_serializer_class(), request.data)
            return self.render_record(self.create_record(write, fields), status=201)

        return self.run_write(handle_write)

    def partial_update(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            record = self.get_record()
            fields = validate_input(self.get_serializer_class(), request.data, partial=True)
            fields.pop("id", None)
            return self.render_record(self.update_record(write, record, fields))

        return self.run_write(handle_write)

    def destroy(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            self.delete_record(write, self.get_record())
            return Response(status=204)

        return self.run_write(handle_write)

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> RecordT:
        return write.create_record(self.collection.queryset.model, **fields)

    def update_record(self, write: DogWrite, record: RecordT, fields: dict[str, Any]) -> RecordT:
        return write.update_record(record, **fields)

    def delete_record(self, write: DogWrite, record: RecordT) -> None:
        write.delete_record(record)


def build_record_urls(*view_sets: type[ReadOnlyRecordViewSet[Any]]) -> list[URLPattern | URLResolver]:
    router = SimpleRouter(trailing_slash=False, use_regex_path=False)
    for view_set in view_sets:
        segment = view_set.collection.name.replace("_", "-")
        router.register(f"dogs/<uuid:dog_id>/{segment}", view_set, basename=segment)
    return router.urls
