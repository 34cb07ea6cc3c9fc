from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_device, get_user
from rudel.accounts.passkeys import (
    create_registration_options,
    create_sign_in_options,
    delete_passkey,
    register_passkey,
    verify_passkey,
)
from rudel.accounts.rate_limits import get_client_address
from rudel.accounts.serializers import (
    PasskeyCredentialSerializer,
    PasskeyOptionsSerializer,
    PasskeySerializer,
    PasskeySignInSerializer,
    SessionSerializer,
)
from rudel.accounts.sessions import create_session
from rudel.common.serializers import validate_input
from rudel.common.views import PublicView


class RegistrationOptionsView(APIView):
    @extend_schema(request=None, responses=PasskeyOptionsSerializer)
    def post(self, request: Request) -> Response:
        options = create_registration_options(
            user=get_user(request), client_address=get_client_address(request)
        )
        return Response(PasskeyOptionsSerializer(options).data)


class PasskeyListView(APIView):
    @extend_schema(responses=PasskeySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(PasskeySerializer(get_user(request).passkeys.order_by("created_at"), many=True).data)

    @extend_schema(request=PasskeyCredentialSerializer, responses={201: PasskeySerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(PasskeyCredentialSerializer, request.data)
        passkey = register_passkey(device=get_device(request), **fields)
        return Response(PasskeySerializer(passkey).data, status=201)


class PasskeyView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_passkey(user=get_user(request), passkey_id=id)
        return Response(status=204)


class SignInOptionsView(PublicView):
    @extend_schema(request=None, responses=PasskeyOptionsSerializer)
    def post(self, request: Request) -> Response:
        options = create_sign_in_options(client_address=get_client_address(request))
        return Response(PasskeyOptionsSerializer(options).data)


class PasskeySignInView(PublicView):
    @extend_schema(request=PasskeySignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(PasskeySignInSerializer, request.data)
        user = verify_passkey(challenge_id=fields.pop("challenge_id"), credential=fields.pop("credential"))
        return Response(SessionSerializer(create_session(user, **fields)).data)
