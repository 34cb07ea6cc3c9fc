from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

from rudel.dogs.models import Membership
from rudel.feeding.models import FeedingEntry
from tests.support.factories import create_test_dog
from tests.support.feedings import post_meal


def test_list_is_ordered_newest_first(owner_client, dog):
    post_meal(owner_client, dog, label="older", at="2027-01-30T08:00:00Z")
    post_meal(owner_client, dog, label="newer", at="2027-01-31T08:00:00Z")

    results = owner_client.get(f"/dogs/{dog.id}/feedings").json()["results"]

    assert [meal["label"] for meal in results] == ["newer", "older"]


def test_list_includes_since_and_excludes_until(owner_client, dog):
    for day in (28, 29, 30):
        post_meal(owner_client, dog, at=f"2027-01-{day}T08:00:00Z")

    query = {"since": "2027-01-29T08:00:00Z", "until": "2027-01-30T08:00:00Z"}
    results = owner_client.get(f"/dogs/{dog.id}/feedings", query).json()["results"]

    assert [meal["at"] for meal in results] == ["2027-01-29T08:00:00Z"]


def test_next_link_returns_the_records_after_the_first_100(owner_client, dog):
    start = datetime(2027, 1, 1, tzinfo=UTC)
    FeedingEntry.objects.bulk_create(
        FeedingEntry(dog=dog, kind="meal", at=start + timedelta(hours=index)) for index in range(101)
    )
    next_url = owner_client.get(f"/dogs/{dog.id}/feedings").json()["next"]

    page = owner_client.get(next_url.split("/api/v1")[1]).json()

    assert [meal["at"] for meal in page["results"]] == ["2027-01-01T00:00:00Z"]


def test_record_is_not_reachable_through_another_dog(owner_client, dog, non_member_client):
    meal_id = post_meal(owner_client, dog).json()["id"]
    other_dog = create_test_dog(non_member_client.user)

    assert non_member_client.get(f"/dogs/{other_dog.id}/feedings/{meal_id}").status_code == 404


def test_update_cannot_change_the_id(owner_client, dog):
    meal_id = post_meal(owner_client, dog).json()["id"]

    response = owner_client.patch(f"/dogs/{dog.id}/feedings/{meal_id}", {"id": str(uuid4())})

    assert response.json()["id"] == meal_id


def test_instant_without_an_offset_is_rejected(owner_client, dog):
    response = post_meal(owner_client, dog, at="2027-02-01T05:30:00")

    assert response.json()["field_errors"] == {"at": ["offset_required"]}


def test_instant_in_year_1_is_rejected(owner_client, dog):
    response = post_meal(owner_client, dog, at="0001-01-01T00:00:00+02:00")

    assert response.json()["field_errors"] == {"at": ["out_of_range"]}


def test_blank_optional_text_is_stored_as_null(owner_client, dog):
    assert post_meal(owner_client, dog, label="  ").json()["label"] is None


def test_sitter_cannot_write_after_the_access_ends(caregiver_client, dog):
    Membership.objects.filter(user=caregiver_client.user).update(access_ends_at="2027-02-01T00:00:00+01:00")

    assert post_meal(caregiver_client, dog).status_code == 404


def test_write_succeeds_when_the_channel_layer_fails(owner_client, dog):
    with patch("channels.layers.InMemoryChannelLayer.group_send", side_effect=ConnectionError):
        assert post_meal(owner_client, dog).status_code == 201
