from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from rudel.accounts.models import User
from rudel.common.limits import MAX_NOTE_LENGTH
from rudel.dogs.models import DogRecord
from rudel.schedule.models import Task


class Document(DogRecord):
    class Mime(models.TextChoices):
        JPEG = "image/jpeg"
        PDF = "application/pdf"

    collection_name = "documents"

    title = models.CharField(max_length=120)
    storage_path = models.CharField(max_length=200)
    # Null for a PDF.
    thumbnail_path = models.CharField(max_length=200, null=True, blank=True)
    mime = models.CharField(max_length=15, choices=Mime)
    size_bytes = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)


class Vaccination(DogRecord):
    collection_name = "vaccinations"

    name = models.CharField(max_length=80)
    given_on = models.DateField()
    due_on = models.DateField(null=True, blank=True)
    document = models.ForeignKey(Document, on_delete=models.SET_NULL, null=True, related_name="vaccinations")
    # The prevention task, from 14 days before `due_on`.
    task = models.OneToOneField(Task, on_delete=models.SET_NULL, null=True, related_name="+")
    # True when the dog has a later vaccination of the same name. The job selects by it.
    is_superseded = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["is_superseded", "task", "due_on"])]


class VetVisit(DogRecord):
    collection_name = "vet_visits"

    at = models.DateTimeField()
    clinic_name = models.CharField(max_length=120)
    reason = models.CharField(max_length=120)
    notes = models.CharField(max_length=MAX_NOTE_LENGTH, null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["dog", "at"])]


class Symptom(DogRecord):
    collection_name = "symptoms"

    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    at = models.DateTimeField()
    kind = models.CharField(max_length=80)
    severity = models.PositiveSmallIntegerField(validators=[MinValueValidator(1), MaxValueValidator(5)])
    note = models.CharField(max_length=MAX_NOTE_LENGTH, null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["dog", "at"])]


class WeightEntry(DogRecord):
    collection_name = "weights"

    on = models.DateField()
    kg = models.DecimalField(
        max_digits=5,
        decimal_places=2,
        validators=[MinValueValidator(Decimal("0.5")), MaxValueValidator(Decimal(120))],
    )
    # Orders the entries of one day.
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["dog", "on"])]
