from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.common.serializers import Serializer


class PublicView(APIView):
    """The base of views that need no token."""

    authentication_classes = []
    permission_classes = []


class HealthCheckSerializer(Serializer):
    status = serializers.ChoiceField(["ok"])


class HealthCheckView(PublicView):
    @extend_schema(responses=HealthCheckSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
