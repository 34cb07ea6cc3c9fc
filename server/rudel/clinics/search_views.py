from datetime import timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rudel.clinics.models import Clinic
from rudel.clinics.places import find_places
from rudel.clinics.search import find_nearest_clinics
from rudel.clinics.search_serializers import (
    ClinicListSerializer,
    ClinicQuerySerializer,
    OpeningWeekSerializer,
    PlaceListSerializer,
    PlaceQuerySerializer,
    serialize_clinic,
    serialize_opening_day,
)
from rudel.common.errors import NotFoundError
from rudel.common.serializers import validate_input


class ClinicListView(APIView):
    @extend_schema(parameters=[ClinicQuerySerializer], responses=ClinicListSerializer)
    def get(self, request: Request) -> Response:
        parameters = validate_input(ClinicQuerySerializer, request.query_params)
        results = find_nearest_clinics(now=timezone.now(), **parameters)
        return Response({"results": [serialize_clinic(result) for result in results]})


class ClinicHoursView(APIView):
    @extend_schema(responses=OpeningWeekSerializer)
    def get(self, request: Request, id: str) -> Response:
        clinic = Clinic.objects.filter(id=id).first()
        if clinic is None:
            raise NotFoundError("The clinic is not in the current list.")
        today = timezone.localdate(timezone=ZoneInfo(clinic.time_zone))
        days = [serialize_opening_day(clinic, today + timedelta(days=offset)) for offset in range(7)]
        return Response({"days": days})


class PlaceListView(APIView):
    @extend_schema(parameters=[PlaceQuerySerializer], responses=PlaceListSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(PlaceQuerySerializer, request.query_params)["query"]
        return Response(PlaceListSerializer({"results": find_places(query)}).data)
