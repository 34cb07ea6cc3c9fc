from datetime import datetime

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

pytest.register_assert_rewrite("tests.support.write_contract")

from tests.support.client import ApiClient, UserClient  # noqa: E402
from tests.support.factories import UserFactory, add_caregiver, create_test_dog  # noqa: E402
from tests.support.push import RecordingPushSender  # noqa: E402

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def set_clock():
    """Freezes time at Monday 2027-02-01 06:00 in Berlin, and returns a function that moves it."""
    with time_machine.travel(
        datetime.fromisoformat("2027-02-01T06:00+01:00").timestamp(), tick=False
    ) as clock:
        yield lambda instant: clock.move_to(datetime.fromisoformat(instant).timestamp())


@pytest.fixture(autouse=True)
def sent_pushes():
    RecordingPushSender.pushes.clear()
    return RecordingPushSender.pushes


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def owner(db):
    return UserFactory(display_name="Anna")


@pytest.fixture
def dog(owner):
    return create_test_dog(owner)


@pytest.fixture
def caregiver(dog):
    user = UserFactory(display_name="Ben")
    add_caregiver(dog, user)
    return user


@pytest.fixture
def owner_client(owner):
    return UserClient(owner)


@pytest.fixture
def caregiver_client(caregiver):
    return UserClient(caregiver)


@pytest.fixture
def non_member_client(db):
    return UserClient(UserFactory())


@pytest.fixture
def anonymous_client(db):
    return ApiClient()
