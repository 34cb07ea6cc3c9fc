from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_device, get_user
from rudel.accounts.email_codes import send_email_code, verify_email_code
from rudel.accounts.models import Device
from rudel.accounts.rate_limits import get_client_address
from rudel.accounts.serializers import (
    DeviceSerializer,
    SendCodeSerializer,
    SessionSerializer,
    VerifyCodeSerializer,
)
from rudel.accounts.sessions import create_session, revoke_device
from rudel.common.serializers import validate_input
from rudel.common.views import PublicView


class SendCodeView(PublicView):
    @extend_schema(request=SendCodeSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        fields = validate_input(SendCodeSerializer, request.data)
        send_email_code(client_address=get_client_address(request), **fields)
        return Response(status=202)


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(VerifyCodeSerializer, request.data)
        user = verify_email_code(
            email=fields.pop("email"), code=fields.pop("code"), client_address=get_client_address(request)
        )
        return Response(SessionSerializer(create_session(user, **fields)).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_device(user=get_user(request), device_id=get_device(request).id)
        return Response(status=204)


class DeviceListView(APIView):
    @extend_schema(responses=DeviceSerializer(many=True))
    def get(self, request: Request) -> Response:
        devices = Device.objects.filter_active().filter(user=get_user(request)).order_by("-last_seen_at")
        context = {"current_device_id": get_device(request).id}
        return Response(DeviceSerializer(devices, many=True, context=context).data)


class DeviceView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        revoke_device(user=get_user(request), device_id=id)
        return Response(status=204)
