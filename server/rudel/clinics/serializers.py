import re

from rest_framework import serializers

from rudel.clinics.models import Contact
from rudel.dogs.serializers import RecordSerializer

MIN_PHONE_DIGITS = 3


def validate_phone(value: str) -> None:
    if len(re.findall(r"[0-9]", value)) < MIN_PHONE_DIGITS:
        raise serializers.ValidationError(
            f"A phone number has at least {MIN_PHONE_DIGITS} digits.", code="invalid"
        )


class ContactSerializer(RecordSerializer[Contact]):
    class Meta:
        model = Contact
        fields = ["id", "dog_id", "kind", "name", "phone", "address", "lat", "lng", "created_at"]
        read_only_fields = ["created_at"]
        extra_kwargs = {"phone": {"validators": [validate_phone]}}
