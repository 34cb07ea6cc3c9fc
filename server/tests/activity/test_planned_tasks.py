import pytest

from tests.support.schedule import ScheduleClient


@pytest.fixture
def anna(owner_client, dog):
    return ScheduleClient(owner_client, dog)


@pytest.fixture
def walk(api):
    return api.create_activity("2027-01-31T12:00+01:00", duration_min=45)


@pytest.fixture
def task(anna, walk):
    """A planned walk that `walk` has completed."""
    task = anna.create_task(title="Walk", category="activity", due_on="2027-01-31")
    return anna.complete(task, "2027-01-31T12:45+01:00", id=walk["id"]).json()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"start_at": "2027-01-31T13:00+01:00"}, "2027-01-31T12:45:00Z"),
        ({"duration_min": 20}, "2027-01-31T11:20:00Z"),
    ],
)
def test_completion_follows_the_end_of_its_activity(api, anna, walk, task, fields, expected):
    api.patch_activity(walk, **fields)

    assert anna.get("tasks", task)["done_at"] == expected


def test_moving_the_activity_to_another_day_reopens_the_task(api, anna, walk, task):
    api.patch_activity(walk, start_at="2027-01-30T12:00+01:00")

    assert anna.get("tasks", task)["state"] == "open"


def test_deleting_the_activity_reopens_the_task(api, anna, walk, task):
    api.delete_activity(walk)

    assert anna.get("tasks", task)["state"] == "open"


def test_deleting_the_activity_keeps_another_completion(api, anna, walk, task):
    anna.complete(task, "2027-01-31T13:00+01:00")

    api.delete_activity(walk)

    assert anna.get("tasks", task)["done_at"] == "2027-01-31T12:00:00Z"
