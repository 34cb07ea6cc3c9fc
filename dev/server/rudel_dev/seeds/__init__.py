from django.db import transaction

from rudel_dev.seeds.activity import seed_activity
from rudel_dev.seeds.contacts import seed_contacts
from rudel_dev.seeds.health import seed_health
from rudel_dev.seeds.household import create_household
from rudel_dev.seeds.schedule import seed_schedule


@transaction.atomic
def seed_household(*, owner_email: str, caregiver_email: str, dog_count: int, history_days: int) -> None:
    household = create_household(
        owner_email=owner_email,
        caregiver_email=caregiver_email,
        dog_count=dog_count,
        history_days=history_days,
    )
    seed_schedule(household)
    seed_activity(household)
    seed_health(household)
    seed_contacts(household)
