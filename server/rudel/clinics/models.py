from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from rudel.dogs.models import DogRecord

MAX_NAME_LENGTH = 120
MAX_PHONE_LENGTH = 40
MAX_ADDRESS_LENGTH = 200
MAX_HOURS_LENGTH = 500
HOURS_PER_WEEK = 7 * 24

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


class Clinic(models.Model):
    # InnoDB stores rows in primary key order, so a search reads neighbours without a lookup for each.
    pk = models.CompositePrimaryKey("band_index", "y", "id")
    # The OpenStreetMap type and id, such as "node-268917040", so that it survives a new import.
    id = models.CharField(max_length=40, unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, null=True)
    phones = models.JSONField(default=list)
    emergency_phones = models.JSONField(default=list)
    website = models.CharField(max_length=255, null=True)
    is_emergency = models.BooleanField(default=False)

    lat = models.FloatField()
    lng = models.FloatField()
    # The position as a `geometry.Vector`.
    x = models.FloatField()
    y = models.FloatField()
    z = models.FloatField()
    # `z` in steps. An index can narrow `y` after a list of `band_index` values, but not after a range of `z`.
    band_index = models.SmallIntegerField()

    # The text as mapped, for display.
    opening_hours = models.CharField(max_length=MAX_HOURS_LENGTH, null=True)
    # The expression that is evaluated; null when `opening_hours` cannot be trusted.
    hours_expression = models.TextField(null=True)
    # One character per UTC hour from Monday 00:00: "1" if the clinic can be open during that hour.
    open_hour_mask = models.CharField(max_length=HOURS_PER_WEEK)
    # The bounds of `open_hour_mask`, null if it has no "1". At night and on Sundays, when a search finds
    # few open clinics in a wide area, their indexes select far fewer rows than the position does.
    first_open_hour_of_day = models.PositiveSmallIntegerField(null=True, db_index=True)
    last_open_hour_of_day = models.PositiveSmallIntegerField(null=True, db_index=True)
    last_open_hour_of_week = models.PositiveSmallIntegerField(null=True, db_index=True)
    time_zone = models.CharField(max_length=64)
    # The countries and German states in which the clinic may lie, space-separated: "BW BY" near their border.
    country_codes = models.CharField(max_length=48)
    state_codes = models.CharField(max_length=48)

    class Meta:
        indexes = [models.Index(fields=["is_emergency", "band_index", "y", "x"])]


class Place(models.Model):
    """One spelling of a town or postcode in the place index."""

    search_key = models.CharField(max_length=MAX_NAME_LENGTH, db_index=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # A much larger city nearby, which tells places of the same name apart.
    nearby_city = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    country_code = models.CharField(max_length=2)
    lat = models.FloatField()
    lng = models.FloatField()
    # Ascending: places near a clinic by population, then postcodes, then the world's large cities.
    rank = models.PositiveIntegerField()
