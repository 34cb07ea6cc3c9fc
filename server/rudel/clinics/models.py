from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from rudel.dogs.models import DogRecord

MAX_NAME_LENGTH = 120
MAX_PHONE_LENGTH = 40
MAX_ADDRESS_LENGTH = 200

LATITUDE_VALIDATORS = [MinValueValidator(-90), MaxValueValidator(90)]
LONGITUDE_VALIDATORS = [MinValueValidator(-180), MaxValueValidator(180)]


class Contact(DogRecord):
    """A phone number that a dog's members saved. It is a copy, so a new clinic import never changes it."""

    class Kind(models.TextChoices):
        VET = "vet"
        EMERGENCY = "emergency"
        OTHER = "other"

    collection_name = "contacts"

    kind = models.CharField(max_length=9, choices=Kind)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=MAX_PHONE_LENGTH)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, null=True, blank=True)
    lat = models.FloatField(null=True, blank=True, validators=LATITUDE_VALIDATORS)
    lng = models.FloatField(null=True, blank=True, validators=LONGITUDE_VALIDATORS)
    created_at = models.DateTimeField(default=timezone.now)
