from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_user
from rudel.common.serializers import validate_input
from rudel.dogs.access import get_membership
from rudel.dogs.invite_serializers import InviteCreationSerializer, InviteSerializer, OpenInvitesSerializer
from rudel.dogs.invites import create_invite, revoke_invite
from rudel.dogs.models import Invite
from rudel.dogs.writes import DogWrite, lock_dogs, run_dog_write


class InviteListView(APIView):
    is_idempotent = True

    @extend_schema(operation_id="dogs_invites_list", responses=OpenInvitesSerializer)
    def get(self, request: Request, dog_id: UUID) -> Response:
        get_membership(user=get_user(request), dog_id=dog_id, owner_only=True)
        invites = (
            Invite.objects.filter_open().filter(dogs=dog_id).prefetch_related("dogs").order_by("-created_at")
        )
        return Response(OpenInvitesSerializer({"next": None, "results": invites}).data)

    @extend_schema(request=InviteCreationSerializer, responses={201: InviteSerializer})
    def post(self, request: Request, dog_id: UUID) -> Response:
        fields = validate_input(InviteCreationSerializer, request.data)
        dog_ids = {dog_id, *fields.pop("other_dog_ids", [])}

        def handle_write(write: DogWrite) -> Response:
            invite = create_invite(user=write.user, dog_ids=dog_ids, **fields)
            return Response(InviteSerializer(invite).data, status=201)

        with transaction.atomic():
            lock_dogs(dog_ids)
            return run_dog_write(request, dog_id, handle_write, owner_only=True)


class InviteView(APIView):
    is_idempotent = True

    @extend_schema(responses={204: None})
    def delete(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            revoke_invite(write, invite_id=id)
            return Response(status=204)

        return run_dog_write(request, dog_id, handle_write, owner_only=True)
