from functools import partial
from uuid import uuid4

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from rudel.accounts.models import Passkey, User
from rudel.dogs.files import generate_file_path
from rudel.dogs.models import Dog
from tests.support.authenticator import SoftwareAuthenticator
from tests.support.client import ApiClient, UserClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory, add_caregiver, create_test_dog
from tests.support.feedings import post_meal
from tests.support.schedule import ScheduleClient
from tests.support.write_contract import Replica

LOG_TIME = "2027-02-01T05:30:00+01:00"


def create_record(client, dog, collection, **fields):
    response = client.post(f"/dogs/{dog.id}/{collection}", {"id": str(uuid4()), **fields})
    assert response.status_code == 201, response.json()
    return response.json()


def log_entries(client, dog):
    create_record(client, dog, "feedings", kind="meal", at=LOG_TIME)
    create_record(client, dog, "activities", kind="walk", start_at=LOG_TIME, duration_min=20, source="manual")
    create_record(client, dog, "symptoms", kind="cough", at=LOG_TIME, severity=2)
    task = create_record(client, dog, "tasks", title="Brush", category="other", due_at=LOG_TIME)
    client.post(f"/dogs/{dog.id}/tasks/{task['id']}/complete", {"id": str(uuid4()), "done_at": LOG_TIME})


def dump_database():
    return str([list(model._base_manager.values_list()) for model in apps.get_models()])


@pytest.fixture
def leaving_client(dog):
    user = UserFactory(display_name="Quirin", email="leaving@example.com")
    add_caregiver(dog, user)
    return UserClient(user)


@pytest.mark.parametrize(
    "push_sender", ["rudel.notifications.senders.DeviceQueueSender", "tests.support.push.FailingPushSender"]
)
def test_no_row_holds_the_address_name_or_id(owner_client, leaving_client, dog, settings, push_sender):
    settings.PUSH_SENDER = push_sender
    own_dog = create_test_dog(leaving_client.user)
    leaving_client.post(f"/dogs/{own_dog.id}/invites", {})
    ApiClient().post("/auth/code", {"email": "leaving@example.com"})
    log_entries(leaving_client, dog)
    log_entries(leaving_client, own_dog)
    assert dump_database().count("Quirin") > 1

    leaving_client.delete("/me")

    database = dump_database()
    assert [text for text in ("Quirin", "leaving@", str(leaving_client.user.id)) if text in database] == []


def test_no_push_holds_an_earlier_name(owner_client, leaving_client, dog, settings):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"
    log_entries(leaving_client, dog)
    leaving_client.patch("/me", {"display_name": "Mara"})

    leaving_client.delete("/me")

    assert "Quirin" not in dump_database()


def test_no_push_holds_the_name_after_its_task_was_deleted(owner_client, leaving_client, dog, settings):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"
    member = ScheduleClient(leaving_client, dog)
    task = member.create_task(due_on="2027-02-01")
    member.complete(task)
    member.delete("tasks", task)

    leaving_client.delete("/me")

    assert "Quirin" not in dump_database()


def log_severe_symptom(member):
    member.post("symptoms", at="2027-02-01T05:30+01:00", kind="Seizure", severity=5)


def change_dose(member):
    member.patch("medications", member.create_medication(), dose="5 mg")


@pytest.mark.parametrize("send_push", [log_severe_symptom, change_dose])
def test_no_health_push_holds_the_name(owner_client, leaving_client, dog, settings, send_push):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"
    send_push(ScheduleClient(leaving_client, dog))

    leaving_client.delete("/me")

    assert "Quirin" not in dump_database()


def test_double_dose_push_is_deleted_with_the_member_who_gave_the_first(
    owner_client, leaving_client, dog, settings
):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"
    medication = ScheduleClient(owner_client, dog).create_medication()
    for client in (leaving_client, owner_client):
        ScheduleClient(client, dog).give_dose(medication, "2027-02-01T06:00+01:00")

    leaving_client.delete("/me")

    assert "Quirin" not in dump_database()


def test_push_that_only_resembles_the_name_stays(owner_client, caregiver_client, dog, settings):
    settings.PUSH_SENDER = "rudel.notifications.senders.DeviceQueueSender"
    ScheduleClient(owner_client, dog).create_medication(name="Benazepril", supply_count=1)

    caregiver_client.delete("/me")

    notifications = owner_client.post("/sync", {}).json()["notifications"]
    assert [item["title"] for item in notifications] == ["Bruno: Benazepril is running low"]


def test_entries_on_other_dogs_stay_without_an_author(owner_client, leaving_client, dog):
    log_entries(leaving_client, dog)

    leaving_client.delete("/me")

    for collection, author_field in [
        ("feedings", "user_id"),
        ("activities", "user_id"),
        ("symptoms", "user_id"),
        ("tasks", "done_by_id"),
    ]:
        records = owner_client.get(f"/dogs/{dog.id}/{collection}").json()["results"]
        assert [record[author_field] for record in records] == [None], collection


def test_other_phones_converge(owner_client, leaving_client, dog):
    log_entries(leaving_client, dog)
    replica = Replica(owner_client)

    leaving_client.delete("/me")
    replica.pull()

    assert replica.records == Replica(owner_client).records


def test_owned_dog_is_deleted_with_its_files(owner_client, caregiver_client, dog, media_root):
    default_storage.save(generate_file_path(dog.id, extension="pdf"), ContentFile(b"report"))

    response = owner_client.delete("/me")

    assert response.status_code == 204
    assert caregiver_client.post("/sync", {}).json()["dogs"] == []
    assert list((media_root / "dogs").iterdir()) == []


def test_transferred_dog_stays(owner_client, caregiver, dog):
    owner_client.post(f"/dogs/{dog.id}/members/{caregiver.memberships.get().id}/transfer-ownership")

    owner_client.delete("/me")

    assert Dog.objects.get().owner == caregiver


def test_every_device_and_passkey_is_deleted(owner, owner_client):
    other_client = UserClient(owner)
    challenge = owner_client.post("/auth/passkeys/registration-options").json()
    credential = SoftwareAuthenticator().create_credential(challenge["options"])
    owner_client.post("/auth/passkeys", {"challenge_id": challenge["challenge_id"], "credential": credential})

    owner_client.delete("/me")

    assert other_client.get("/me").json()["code"] == "device_revoked"
    assert Passkey.objects.count() == 0


@pytest.mark.django_db(transaction=True)
def test_deletion_during_writes_gives_no_server_error(owner, leaving_client, dog):
    own_dog = create_test_dog(leaving_client.user)
    add_caregiver(own_dog, owner)

    writes = [
        partial(post_meal, UserClient(user), item, key=str(uuid4()))
        for user in (owner, leaving_client.user)
        for item in (dog, own_dog) * 3
    ]

    responses = run_concurrently([*writes, lambda: leaving_client.delete("/me")])

    assert {response.status_code for response in responses} <= {201, 204, 401, 404}
    assert list(User.objects.all()) == [owner]


@pytest.mark.django_db(transaction=True)
def test_two_owners_of_shared_dogs_delete_their_accounts_at_once(owner, owner_client, leaving_client):
    add_caregiver(create_test_dog(leaving_client.user), owner)

    responses = run_concurrently([lambda: owner_client.delete("/me"), lambda: leaving_client.delete("/me")])

    assert [response.status_code for response in responses] == [204, 204]
    assert Dog.objects.count() == 0
