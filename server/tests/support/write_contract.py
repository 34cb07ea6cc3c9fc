"""Assertions that hold for every write route; each app's test_write_contract.py applies them."""

from dataclasses import dataclass
from typing import Any

from rudel.dogs.models import DogRevision
from tests.support.push import RecordingPushSender


@dataclass(frozen=True)
class WriteRequest:
    method: str
    path: str
    body: Any = None

    def send(self, client, **kwargs):
        return getattr(client, self.method.lower())(self.path, self.body, **kwargs)


class Replica:
    """The copy of the records that a phone builds from its pulls."""

    def __init__(self, client):
        self.client = client
        self.cursors = {}
        self.records = {}
        self.pull()

    def pull(self):
        dogs = self.client.post("/sync", {"cursors": self.cursors}).json()["dogs"]
        self.cursors = {dog["id"]: dog["cursor"] for dog in dogs}
        delta_dog_ids = {dog["id"] for dog in dogs if not dog["is_snapshot"]}
        self.records = {key: item for key, item in self.records.items() if item["dog_id"] in delta_dog_ids}
        for dog in dogs:
            for collection, records in dog["records"].items():
                self.records.update({(collection, record["id"]): record for record in records})
            for collection, record_ids in dog["deleted_ids"].items():
                for record_id in record_ids:
                    self.records.pop((collection, record_id), None)


def assert_delta_matches_snapshot(client, write_request):
    replica = Replica(client)

    response = write_request.send(client)
    replica.pull()

    assert response.status_code < 300, response.json()
    assert replica.records == Replica(client).records


def assert_replay_has_no_effect(client, write_request):
    headers = {"Idempotency-Key": "replayed-key"}
    first_response = write_request.send(client, headers=headers)
    revisions = list(DogRevision.objects.values_list("dog_id", "number"))
    push_count = len(RecordingPushSender.pushes)

    second_response = write_request.send(client, headers=headers)

    assert first_response.status_code < 300, first_response.json()
    assert second_response.status_code == first_response.status_code
    assert list(DogRevision.objects.values_list("dog_id", "number")) == revisions
    assert len(RecordingPushSender.pushes) == push_count
