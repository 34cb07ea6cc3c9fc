from dataclasses import dataclass, field
from datetime import date, timedelta
from itertools import cycle, islice
from random import Random
from typing import Any

from django.utils import timezone

from rudel.accounts.models import User
from rudel.dogs.models import Dog, Membership
from rudel.workflows.dogs import create_dog

DOG_PROFILES: list[dict[str, Any]] = [
    {
        "name": "Bruno",
        "breed": "Golden Retriever",
        "sex": "male",
        "birth_date": date(2020, 9, 14),
        "neutered": True,
        "chip_number": "276098100123456",
        "allergies": ["Penicillin", "Chicken"],
        "conditions": ["Hip dysplasia"],
        "emergency_contact": "Anna 040 66969 120",
        "daily_activity_goal_min": 45,
    },
    {
        "name": "Luna",
        "breed": "Beagle",
        "sex": "female",
        "birth_date": date(2024, 4, 2),
        "emergency_contact": "Ben 040 66969 121",
        "daily_activity_goal_min": 60,
    },
]


@dataclass(frozen=True)
class Household:
    owner: User
    caregiver: User
    dogs: list[Dog]
    history_days: int
    random: Random = field(default_factory=lambda: Random(1))


def create_household(
    *, owner_email: str, caregiver_email: str, dog_count: int, history_days: int
) -> Household:
    owner = User.objects.create(email=owner_email, display_name="Anna")
    caregiver = User.objects.create(email=caregiver_email, display_name="Ben")
    created_at = timezone.now() - timedelta(days=history_days)
    dogs = []
    for index, profile in enumerate(islice(cycle(DOG_PROFILES), dog_count)):
        fields = profile | {"time_zone": "Europe/Berlin", "created_at": created_at + timedelta(seconds=index)}
        dog = create_dog(owner=owner, fields=fields)
        Membership.objects.create(dog=dog, user=caregiver, role=Membership.Role.CAREGIVER)
        dogs.append(dog)
    return Household(owner, caregiver, dogs, history_days)
