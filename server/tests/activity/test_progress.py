from datetime import UTC, datetime, timedelta

from django.db import connection
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from rudel.activity.models import Activity
from rudel.activity.services import rebuild_progress
from rudel.dogs.writes import open_dog_write
from tests.activity.dog_api import DogApi
from tests.support.factories import create_test_dog

activity_fields = st.fixed_dictionaries(
    {
        "start_at": st.integers(25, 31).map(lambda day: f"2027-01-{day}T12:00+01:00"),
        "kind": st.sampled_from(["walk", "training"]),
        "duration_min": st.sampled_from([30, 60]),
        "distance_km": st.sampled_from([None, 2.5]),
    }
)
operations = st.tuples(st.sampled_from(["create", "create", "update", "delete"]), activity_fields)


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(operations, min_size=8, max_size=16))
def test_incremental_progress_equals_a_rebuild(owner, owner_client, operation_list):
    dog = create_test_dog(owner, daily_activity_goal_min=45)
    api = DogApi(owner_client, dog)
    for code in ("streak_3", "minutes_300"):
        api.start_challenge(code, started_at="2027-01-26T12:00+01:00")
    activities = []
    for action, fields in operation_list:
        if action == "create" or not activities:
            activities.append(api.create_activity(**fields))
        elif action == "update":
            api.patch_activity(activities[-1], **fields)
        else:
            api.delete_activity(activities.pop(0))
    incremental_state = api.get_summary(), api.list_records("challenges")

    with open_dog_write(dog.id) as write:
        rebuild_progress(write)

    assert (api.get_summary(), api.list_records("challenges")) == incremental_state
    dog.delete()


def create_daily_history(dog, *, day_count):
    yesterday = datetime(2027, 1, 31, 12, tzinfo=UTC)
    with open_dog_write(dog.id) as write:
        Activity.objects.bulk_create(
            Activity(dog=dog, kind="walk", start_at=yesterday - timedelta(days=index), duration_min=45)
            for index in range(day_count)
        )
        rebuild_progress(write)


def count_rows_read():
    with connection.cursor() as cursor:
        cursor.execute("SHOW SESSION STATUS LIKE 'Handler_read%'")
        return sum(int(value) for _, value in cursor.fetchall())


def test_walk_that_extends_a_long_streak_reads_few_rows(api, dog):
    create_daily_history(dog, day_count=1000)
    initial_row_count = count_rows_read()

    api.create_activity("2027-02-01T05:00+01:00")

    assert count_rows_read() - initial_row_count < 100
    assert api.get_latest_streak()["day_count"] == 1001
