import pytest

from rudel.dogs.models import Membership
from rudel.feeding.models import FeedingEntry
from tests.support.client import UserClient
from tests.support.concurrency import run_concurrently
from tests.support.feedings import post_meal


def test_replay_returns_the_first_status_and_id(owner_client, dog):
    meal_id = post_meal(owner_client, dog, key="a").json()["id"]

    response = post_meal(owner_client, dog, key="a", id=meal_id)

    assert (response.status_code, response.json()) == (201, {"id": meal_id})


def test_replay_does_not_restore_a_deleted_record(owner_client, dog):
    meal_id = post_meal(owner_client, dog, key="a").json()["id"]
    owner_client.delete(f"/dogs/{dog.id}/feedings/{meal_id}")

    post_meal(owner_client, dog, key="a", id=meal_id)

    assert FeedingEntry.objects.count() == 0


def test_replay_succeeds_after_the_member_was_removed(caregiver_client, dog):
    post_meal(caregiver_client, dog, key="a")
    Membership.objects.filter(user=caregiver_client.user).update(is_former=True)

    assert post_meal(caregiver_client, dog, key="a").status_code == 201


def test_key_is_scoped_to_its_user(owner_client, caregiver_client, dog):
    post_meal(owner_client, dog, key="a")

    post_meal(caregiver_client, dog, key="a")

    assert FeedingEntry.objects.count() == 2


def test_rejected_write_does_not_use_up_its_key(owner_client, dog):
    post_meal(owner_client, dog, key="a", kind="unknown")

    post_meal(owner_client, dog, key="a")

    assert FeedingEntry.objects.count() == 1


def test_existing_id_with_a_new_key_gets_409(owner_client, dog):
    meal_id = post_meal(owner_client, dog, key="a").json()["id"]

    response = post_meal(owner_client, dog, key="b", id=meal_id)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_record")


def test_key_of_another_route_is_rejected_without_effect(owner_client, dog):
    post_meal(owner_client, dog, key="a")

    response = owner_client.delete(f"/dogs/{dog.id}", headers={"Idempotency-Key": "a"})

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")
    assert owner_client.get(f"/dogs/{dog.id}").status_code == 200


def test_overlong_key_gets_400(owner_client, dog):
    assert post_meal(owner_client, dog, key="a" * 65).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_create_one_record(owner, dog):
    clients = [UserClient(owner) for _ in range(8)]

    responses = run_concurrently(
        [lambda client=client: post_meal(client, dog, key="a") for client in clients]
    )

    assert [response.status_code for response in responses] == [201] * 8
    assert FeedingEntry.objects.count() == 1
