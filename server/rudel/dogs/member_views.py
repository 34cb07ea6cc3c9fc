from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from rudel.common.fields import PlainDateField
from rudel.common.serializers import Serializer, validate_input
from rudel.dogs.members import remove_member, set_end_date, transfer_ownership
from rudel.dogs.models import Membership
from rudel.dogs.record_views import ReadOnlyRecordViewSet
from rudel.dogs.sync_collections import MEMBERS
from rudel.dogs.writes import DogWrite


class MemberUpdateSerializer(Serializer):
    ends_on = PlainDateField(allow_null=True)


class MemberViewSet(ReadOnlyRecordViewSet[Membership]):
    collection = MEMBERS

    @extend_schema(request=MemberUpdateSerializer)
    def partial_update(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            membership = self.get_record()
            fields = validate_input(MemberUpdateSerializer, request.data)
            return self.render_record(set_end_date(write, membership, **fields))

        return self.run_write(handle_write, owner_only=True)

    def destroy(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        def handle_write(write: DogWrite) -> Response:
            remove_member(write, self.get_record())
            return Response(status=204)

        return self.run_write(handle_write)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="transfer-ownership")
    def transfer(self, request: Request, dog_id: UUID, id: UUID) -> Response:
        return self.run_write(
            lambda write: self.render_record(transfer_ownership(write, self.get_record())), owner_only=True
        )
