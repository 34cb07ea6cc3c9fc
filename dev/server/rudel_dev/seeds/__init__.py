from importlib import import_module
from importlib.util import find_spec

from django.db import transaction

from rudel_dev.seeds.household import create_household

SEED_MODULES = ["schedule", "activity", "health", "clinics"]


@transaction.atomic
def seed_household(*, owner_email: str, caregiver_email: str, dog_count: int, history_days: int) -> None:
    household = create_household(
        owner_email=owner_email,
        caregiver_email=caregiver_email,
        dog_count=dog_count,
        history_days=history_days,
    )
    for name in SEED_MODULES:
        if find_spec(f"{__name__}.{name}"):
            getattr(import_module(f"{__name__}.{name}"), f"seed_{name}")(household)
