"""Helpers for the seeds of past records."""

from datetime import date, datetime, time, timedelta

from rudel.accounts.models import User
from rudel.dogs.writes import DogWrite
from rudel_dev.seeds.household import Household

BATCH_SIZE = 2000


def pick_member(household: Household) -> User:
    return household.random.choice([household.owner, household.caregiver])


def get_date(write: DogWrite, *, days_ago: int) -> date:
    return write.today - timedelta(days=days_ago)


def get_instant(write: DogWrite, *, days_ago: int, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(get_date(write, days_ago=days_ago), time(hour, minute), write.dog.zone)
