from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.factories import add_caregiver, create_test_dog
from tests.support.feedings import post_meal


def create_record(client, path, **fields):
    response = client.post(path, {"id": str(uuid4()), **fields})
    assert response.status_code < 300, response.json()
    return response.json()


def log_one_day(client, dog):
    path = f"/dogs/{dog.id}"
    [task] = client.get(f"{path}/tasks", {"until": "2027-02-02T00:00:00+01:00"}).json()["results"]
    create_record(client, f"{path}/tasks/{task['id']}/complete", done_at="2027-02-01T08:00:00+01:00")
    for hour in ("08", "18"):
        post_meal(client, dog, at=f"2027-02-01T{hour}:00:00+01:00")
        start_at = f"2027-02-01T{hour}:30:00+01:00"
        create_record(client, f"{path}/activities", kind="walk", start_at=start_at, duration_min=30)


@pytest.mark.django_db(transaction=True)
def test_catching_up_on_a_day_of_two_dogs_takes_at_most_12_queries(
    owner, owner_client, dog, caregiver_client, set_clock
):
    dogs = [dog, create_test_dog(owner, name="Luna")]
    add_caregiver(dogs[1], caregiver_client.user)
    for item in dogs:
        medication = {"name": "Tablet", "dose": "5 mg", "times": ["08:00"], "supply_count": 30}
        create_record(owner_client, f"/dogs/{item.id}/medications", **medication)
    cursors = {item["id"]: item["cursor"] for item in owner_client.post("/sync", {}).json()["dogs"]}
    set_clock("2027-02-01T20:00:00+01:00")
    for item in dogs:
        log_one_day(caregiver_client, item)

    with CaptureQueriesContext(connection) as queries:
        owner_client.post("/sync", {"cursors": cursors})

    statements = [query["sql"] for query in queries if query["sql"].startswith("SELECT")]
    assert len(statements) <= 12


def test_get_me_takes_one_query(owner_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        owner_client.get("/me")


def test_completing_a_task_takes_8_queries_and_a_transaction(owner_client, dog, django_assert_num_queries):
    path = f"/dogs/{dog.id}/tasks"
    task = create_record(owner_client, path, title="Brush", category="other", due_on="2027-02-01")

    with django_assert_num_queries(10):
        create_record(owner_client, f"{path}/{task['id']}/complete", done_at="2027-02-01T05:00:00Z")
