from django.http import StreamingHttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_user
from rudel.accounts.rate_limits import get_client_address
from rudel.accounts.serializers import UserSerializer
from rudel.common.serializers import validate_input
from rudel.dogs.invite_serializers import InviteCodeSerializer, InviteOfferSerializer
from rudel.dogs.serializers import MemberSerializer
from rudel.workflows.account_changes import delete_account, update_account
from rudel.workflows.account_export import stream_export
from rudel.workflows.account_invites import accept_invite, preview_invite


class MeView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(request=UserSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        fields = validate_input(UserSerializer, request.data, partial=True)
        return Response(UserSerializer(update_account(get_user(request), fields=fields)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_user(request))
        return Response(status=204)


class ExportView(APIView):
    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        file_name = f"rudel-{timezone.now():%Y-%m-%d}.zip"
        return StreamingHttpResponse(
            stream_export(get_user(request)),
            content_type="application/zip",
            headers={
                "Content-Disposition": content_disposition_header(as_attachment=True, filename=file_name),
            },
        )


class PreviewInviteView(APIView):
    # A POST keeps the code out of access logs.
    @extend_schema(request=InviteCodeSerializer, responses=InviteOfferSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(InviteCodeSerializer, request.data)
        offer = preview_invite(user=get_user(request), client_address=get_client_address(request), **fields)
        return Response(InviteOfferSerializer(offer).data)


class AcceptInviteView(APIView):
    @extend_schema(request=InviteCodeSerializer, responses=MemberSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(InviteCodeSerializer, request.data)
        membership = accept_invite(
            user=get_user(request), client_address=get_client_address(request), **fields
        )
        return Response(MemberSerializer(membership).data)
