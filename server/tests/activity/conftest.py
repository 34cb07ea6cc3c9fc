import pytest

from tests.activity.dog_api import DogApi
from tests.support.factories import create_test_dog


@pytest.fixture
def dog(owner):
    return create_test_dog(owner, daily_activity_goal_min=45)


@pytest.fixture
def api(owner_client, dog):
    return DogApi(owner_client, dog)


@pytest.fixture
def caregiver_api(caregiver_client, dog):
    return DogApi(caregiver_client, dog)
