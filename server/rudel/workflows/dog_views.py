from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from rudel.accounts.authentication import get_user
from rudel.accounts.idempotency import respond_once
from rudel.accounts.sessions import lock_user
from rudel.common.serializers import validate_input
from rudel.dogs.access import get_membership
from rudel.dogs.models import Dog, Membership
from rudel.dogs.pagination import RecordPagination
from rudel.dogs.serializers import DogSerializer, DogUpdateSerializer
from rudel.dogs.sync_collections import DOGS
from rudel.dogs.writes import DogWrite, run_dog_write
from rudel.workflows.dogs import archive_dog, create_dog, delete_dog, restore_dog, update_dog


class DogViewSet(GenericViewSet[Dog]):
    collection = DOGS
    is_idempotent = True
    lookup_url_kwarg = "dog_id"
    lookup_value_converter = "uuid"
    pagination_class = RecordPagination
    serializer_class = DogSerializer

    def list(self, request: Request) -> Response:
        dog_ids = Membership.objects.filter_active().filter(user=get_user(request)).values("dog_id")
        dogs = self.paginate_queryset(Dog.objects.filter(id__in=dog_ids))
        return self.get_paginated_response(DogSerializer(dogs, many=True).data)

    def retrieve(self, request: Request, dog_id: UUID) -> Response:
        return render_dog(get_membership(user=get_user(request), dog_id=dog_id).dog)

    def create(self, request: Request) -> Response:
        fields = validate_input(DogSerializer, request.data)
        with transaction.atomic():
            owner = lock_user(get_user(request))
            return respond_once(
                request, lambda: render_dog(create_dog(owner=owner, fields=fields), status=201)
            )

    @extend_schema(request=DogUpdateSerializer)
    def partial_update(self, request: Request, dog_id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            fields = validate_input(DogUpdateSerializer, request.data, partial=True)
            return render_dog(update_dog(write, fields=fields))

        return run_dog_write(request, dog_id, handle_write)

    def destroy(self, request: Request, dog_id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            delete_dog(write)
            return Response(status=204)

        return run_dog_write(request, dog_id, handle_write, owner_only=True)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def archive(self, request: Request, dog_id: UUID) -> Response:
        return self.run_owner_change(dog_id, archive_dog)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, dog_id: UUID) -> Response:
        return self.run_owner_change(dog_id, restore_dog)

    def run_owner_change(self, dog_id: UUID, change_dog: Callable[[DogWrite], Dog]) -> Response:
        return run_dog_write(
            self.request, dog_id, lambda write: render_dog(change_dog(write)), owner_only=True
        )


def render_dog(dog: Dog, *, status: int = 200) -> Response:
    return Response(DOGS.serialize_record(dog), status=status)
