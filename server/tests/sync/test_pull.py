from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from django.db import connection

from rudel.accounts.models import IdempotencyKey
from rudel.dogs.models import Membership
from rudel.dogs.writes import open_dog_write
from rudel.feeding.models import FeedingEntry
from rudel.sync import pull as pull_module
from rudel.sync.jobs import prune_change_log, prune_idempotency_keys
from tests.support.factories import create_test_dog
from tests.support.feedings import post_meal


def pull_dog(client, dog, cursor=None):
    cursors = {str(dog.id): cursor} if cursor else {}
    return client.post("/sync", {"cursors": cursors}).json()["dogs"][0]


@pytest.fixture
def cursor(owner_client, dog):
    return pull_dog(owner_client, dog)["cursor"]


def test_pull_without_a_cursor_is_a_snapshot(owner_client, dog):
    result = pull_dog(owner_client, dog)

    assert result["is_snapshot"] is True
    assert [item["name"] for item in result["records"]["dogs"]] == ["Bruno"]


def test_pull_with_the_current_cursor_is_empty(owner_client, dog, cursor):
    result = pull_dog(owner_client, dog, cursor)

    assert (result["is_snapshot"], result["records"], result["deleted_ids"]) == (False, {}, {})


def test_delta_has_only_the_changed_record(owner_client, dog):
    post_meal(owner_client, dog, label="before")
    cursor = pull_dog(owner_client, dog)["cursor"]
    post_meal(owner_client, dog, label="after")

    records = pull_dog(owner_client, dog, cursor)["records"]

    assert {name: [item["label"] for item in items] for name, items in records.items()} == {
        "feedings": ["after"]
    }


def test_delta_lists_a_deleted_id(owner_client, dog, cursor):
    meal_id = post_meal(owner_client, dog).json()["id"]
    owner_client.delete(f"/dogs/{dog.id}/feedings/{meal_id}")

    assert pull_dog(owner_client, dog, cursor)["deleted_ids"] == {"feedings": [meal_id]}


@pytest.mark.parametrize("unusable_cursor", ["text", "1:999", "2:1", "1:-1"])
def test_unusable_cursor_gets_a_snapshot(owner_client, dog, unusable_cursor):
    assert pull_dog(owner_client, dog, unusable_cursor)["is_snapshot"] is True


def test_new_epoch_gets_a_snapshot(owner_client, dog, cursor, settings):
    settings.SYNC_EPOCH = 2

    assert pull_dog(owner_client, dog, cursor)["is_snapshot"] is True


def test_more_than_1000_changes_get_a_snapshot(owner_client, dog, cursor):
    with open_dog_write(dog.id) as write:
        write.mark_changed(*(FeedingEntry(dog=dog) for _ in range(1001)))

    assert pull_dog(owner_client, dog, cursor)["is_snapshot"] is True


def test_invalidated_cursor_gets_a_snapshot(owner_client, dog, cursor):
    with open_dog_write(dog.id) as write:
        write.invalidate_cursors()

    assert pull_dog(owner_client, dog, cursor)["is_snapshot"] is True


def test_snapshot_omits_feedings_older_than_45_days(owner_client, dog):
    post_meal(owner_client, dog, label="inside", at="2026-12-18T05:00:00Z")
    post_meal(owner_client, dog, label="outside", at="2026-12-18T04:59:59Z")

    feedings = pull_dog(owner_client, dog)["records"]["feedings"]

    assert [meal["label"] for meal in feedings] == ["inside"]


def test_former_member_pulls_no_dog(caregiver_client):
    Membership.objects.filter(user=caregiver_client.user).update(is_former=True)

    assert caregiver_client.post("/sync", {}).json()["dogs"] == []


def test_cursor_older_than_the_pruned_change_log_gets_a_snapshot(owner_client, dog, cursor, set_clock):
    post_meal(owner_client, dog)
    set_clock("2027-04-03T06:00:00+02:00")

    prune_change_log()

    assert pull_dog(owner_client, dog, cursor)["is_snapshot"] is True


def test_current_cursor_survives_pruning(owner_client, dog, cursor, set_clock):
    set_clock("2027-04-03T06:00:00+02:00")

    prune_change_log()

    assert pull_dog(owner_client, dog, cursor)["is_snapshot"] is False


def test_idempotency_keys_are_pruned_after_180_days(owner_client, dog, set_clock):
    post_meal(owner_client, dog, key="older")
    set_clock("2027-02-03T05:00:00Z")
    post_meal(owner_client, dog, key="newer")
    set_clock("2027-08-01T05:00:00Z")

    prune_idempotency_keys()

    assert list(IdempotencyKey.objects.values_list("key", flat=True)) == ["newer"]


def test_empty_pull_of_ten_dogs_takes_five_queries(owner, owner_client, django_assert_num_queries):
    for _ in range(10):
        create_test_dog(owner)
    cursors = {item["id"]: item["cursor"] for item in owner_client.post("/sync", {}).json()["dogs"]}

    with django_assert_num_queries(5):
        owner_client.post("/sync", {"cursors": cursors})


@pytest.mark.django_db(transaction=True)
def test_write_during_a_pull_is_left_to_the_next_pull(owner_client, caregiver_client, dog):
    plan_pulls = pull_module.plan_pulls

    def plan_pulls_and_write(**kwargs):
        pulls = plan_pulls(**kwargs)
        with ThreadPoolExecutor(1) as executor:
            executor.submit(post_meal, caregiver_client, dog).result()
            executor.submit(lambda: connection.close()).result()
        return pulls

    with patch.object(pull_module, "plan_pulls", plan_pulls_and_write):
        first_result = pull_dog(owner_client, dog)
    second_result = pull_dog(owner_client, dog, first_result["cursor"])

    assert len(first_result["records"]["feedings"]) == 0
    assert len(second_result["records"]["feedings"]) == 1
