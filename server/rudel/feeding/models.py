from decimal import Decimal

from django.core.validators import MinValueValidator
from django.db import models

from rudel.accounts.models import User
from rudel.dogs.models import DogRecord
from rudel.schedule.models import Task


class FeedingEntry(DogRecord):
    class Kind(models.TextChoices):
        MEAL = "meal"
        SNACK = "snack"
        WATER = "water"

    class Unit(models.TextChoices):
        GRAM = "g"
        MILLILITER = "ml"
        CUP = "cup"
        PIECE = "piece"

    collection_name = "feedings"

    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    kind = models.CharField(max_length=5, choices=Kind)
    label = models.CharField(max_length=80, null=True, blank=True)
    # 0 means that the dog refused it.
    amount = models.DecimalField(
        max_digits=7, decimal_places=2, null=True, blank=True, validators=[MinValueValidator(Decimal(0))]
    )
    unit = models.CharField(max_length=5, choices=Unit, default=Unit.GRAM)
    at = models.DateTimeField()
    # The feeding task for which the meal was logged. Undoing the task keeps the meal and this reference.
    task = models.ForeignKey(Task, on_delete=models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["dog", "at"])]

    @property
    def is_refused(self) -> bool:
        return self.amount == 0
