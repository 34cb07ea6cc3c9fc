import pytest

from tests.support.schedule import ScheduleClient


@pytest.fixture
def anna(owner_client, dog):
    """The owner's requests."""
    return ScheduleClient(owner_client, dog)


@pytest.fixture
def ben(caregiver_client, dog):
    """The caregiver's requests."""
    return ScheduleClient(caregiver_client, dog)
