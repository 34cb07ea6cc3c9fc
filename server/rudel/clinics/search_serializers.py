import math
from datetime import date
from typing import Any

from rest_framework import serializers

from rudel.clinics.hours import OpenState, is_uncertain_holiday, list_periods
from rudel.clinics.models import Clinic
from rudel.clinics.search import NearbyClinic
from rudel.common.serializers import Serializer

MAX_QUERY_LENGTH = 100


class CoordinateField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        # NaN passes min_value and max_value.
        if math.isnan(value):
            self.fail("invalid")
        return value


class ClinicQuerySerializer(Serializer):
    lat = CoordinateField(min_value=-90, max_value=90)
    lng = CoordinateField(min_value=-180, max_value=180)
    only_open = serializers.BooleanField(default=False)
    only_emergency = serializers.BooleanField(default=False)


class PlaceQuerySerializer(Serializer):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH)


class ClinicSerializer(Serializer):
    id = serializers.CharField()
    name = serializers.CharField(allow_null=True)
    address = serializers.CharField(allow_null=True)
    phones = serializers.ListField(child=serializers.CharField())
    emergency_phones = serializers.ListField(child=serializers.CharField())
    website = serializers.CharField(allow_null=True)
    is_emergency = serializers.BooleanField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    distance_km = serializers.FloatField()
    opening_hours = serializers.CharField(allow_null=True, help_text="The text as mapped.")
    status = serializers.ChoiceField(OpenState.values)
    next_change_at = serializers.DateTimeField(
        allow_null=True, help_text="With the clinic's UTC offset. Null if the status holds for a week."
    )
    status_comment = serializers.CharField(allow_null=True)
    is_holiday = serializers.BooleanField(help_text="Today is a holiday for which no hours are known.")


class ClinicListSerializer(Serializer):
    results = ClinicSerializer(many=True)


def serialize_clinic(result: NearbyClinic) -> dict[str, Any]:
    """Builds a ClinicSerializer value directly; rendering 20 through DRF costs as much as the search."""
    clinic, status = result.clinic, result.status
    return {
        "id": clinic.id,
        "name": clinic.name,
        "address": clinic.address,
        "phones": clinic.phones,
        "emergency_phones": clinic.emergency_phones,
        "website": clinic.website,
        "is_emergency": clinic.is_emergency,
        "lat": clinic.lat,
        "lng": clinic.lng,
        "distance_km": round(result.distance_km, 2),
        "opening_hours": clinic.opening_hours,
        "status": status.state,
        "next_change_at": status.next_change_at,
        "status_comment": status.comment,
        "is_holiday": status.is_holiday,
    }


class OpeningPeriodSerializer(Serializer):
    start = serializers.TimeField()
    end = serializers.TimeField(help_text="00:00:00 is the end of the day.")
    status = serializers.ChoiceField(OpenState.values)
    comment = serializers.CharField(allow_null=True)


class OpeningDaySerializer(Serializer):
    date = serializers.DateField()
    is_holiday = serializers.BooleanField()
    periods = OpeningPeriodSerializer(many=True, help_text="Without the closed periods.")


class OpeningWeekSerializer(Serializer):
    days = OpeningDaySerializer(many=True)


def serialize_opening_day(clinic: Clinic, day: date) -> dict[str, Any]:
    return {
        "date": day,
        "is_holiday": is_uncertain_holiday(clinic, day),
        "periods": [
            {"start": start.time(), "end": end.time(), "status": state, "comment": comment or None}
            for start, end, state, comment in list_periods(clinic, day)
            if state != OpenState.CLOSED
        ],
    }


class PlaceSerializer(Serializer):
    name = serializers.CharField()
    nearby_city = serializers.CharField(allow_null=True)
    country_code = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class PlaceListSerializer(Serializer):
    results = PlaceSerializer(many=True)
