from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.accounts.authentication import get_device
from rudel.common.serializers import validate_input
from rudel.notifications.serializers import PushTokenSerializer
from rudel.notifications.services import register_push_token


class PushTokenView(APIView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        register_push_token(device=get_device(request), **validate_input(PushTokenSerializer, request.data))
        return Response(status=204)
