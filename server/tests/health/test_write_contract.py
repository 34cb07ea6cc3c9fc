from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support.uploads import build_image, upload_document, upload_photo
from tests.support.write_contract import (
    WriteRequest,
    assert_delta_matches_snapshot,
    assert_replay_has_no_effect,
)

# The body that creates a record, and the body that changes it.
BODIES_BY_COLLECTION = {
    "symptoms": ({"at": "2027-02-01T05:30:00+01:00", "kind": "Limping", "severity": 2}, {"severity": 3}),
    "vaccinations": (
        {"name": "Rabies", "given_on": "2026-02-11", "due_on": "2027-02-11"},
        {"due_on": "2027-06-01"},
    ),
    "vet-visits": (
        {"at": "2027-03-01T10:00:00Z", "clinic_name": "Vet", "reason": "X-ray"},
        {"notes": "Fast"},
    ),
    "weights": ({"on": "2027-02-01", "kg": 28.4}, {"kg": 28.6}),
}
UPLOAD_CASES = ["create document", "update document", "delete document", "put photo", "delete photo"]
RECORD_CASES = [f"{verb} {name}" for name in BODIES_BY_COLLECTION for verb in ("create", "update", "delete")]


class UploadRequest(WriteRequest):
    def send(self, client, **kwargs):
        form = self.body | {"file": SimpleUploadedFile("scan.jpg", build_image())}
        return getattr(client, self.method.lower())(self.path, form, format="multipart", **kwargs)


def build_record_request(client, dog, case):
    verb, collection = case.split()
    path = f"/dogs/{dog.id}/{collection}"
    body, changes = BODIES_BY_COLLECTION[collection]
    record_id = client.post(path, body | {"id": str(uuid4())}).json()["id"]
    return {
        "create": WriteRequest("POST", path, body | changes | {"id": str(uuid4())}),
        "update": WriteRequest("PATCH", f"{path}/{record_id}", changes),
        "delete": WriteRequest("DELETE", f"{path}/{record_id}"),
    }[verb]


def build_upload_request(client, dog, case):
    path = f"/dogs/{dog.id}"
    upload_photo(client, dog, build_image())
    document_id = upload_document(client, dog, build_image()).json()["id"]
    vaccination = BODIES_BY_COLLECTION["vaccinations"][0] | {"id": str(uuid4()), "document_id": document_id}
    client.post(f"{path}/vaccinations", vaccination)
    return {
        "create document": UploadRequest("POST", f"{path}/documents", {"id": str(uuid4()), "title": "X-ray"}),
        "update document": WriteRequest("PATCH", f"{path}/documents/{document_id}", {"title": "X-ray"}),
        "delete document": WriteRequest("DELETE", f"{path}/documents/{document_id}"),
        "put photo": UploadRequest("PUT", f"{path}/photo", {}),
        "delete photo": WriteRequest("DELETE", f"{path}/photo"),
    }[case]


@pytest.fixture(params=RECORD_CASES + UPLOAD_CASES)
def write_request(request, owner_client, dog):
    build_request = build_upload_request if request.param in UPLOAD_CASES else build_record_request
    return build_request(owner_client, dog, request.param)


def test_delta_matches_snapshot(owner_client, write_request):
    assert_delta_matches_snapshot(owner_client, write_request)


def test_replay_has_no_effect(owner_client, write_request):
    assert_replay_has_no_effect(owner_client, write_request)
