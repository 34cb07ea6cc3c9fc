from uuid import uuid4

import pytest
from django.db import OperationalError
from PIL import Image

from rudel.dogs.models import Membership
from rudel.dogs.writes import DogWrite
from rudel.health.models import Document
from tests.support.factories import create_test_dog
from tests.support.uploads import (
    build_image,
    build_pdf,
    download_image,
    encode_image,
    list_stored_files,
    upload_document,
)

MEBIBYTE = 1024**2
IDEMPOTENCY_HEADERS = {"Idempotency-Key": "upload-1"}


@pytest.fixture
def document_path(owner_client, dog):
    document = upload_document(owner_client, dog, build_image(size=(1280, 960))).json()
    return f"/dogs/{dog.id}/documents/{document['id']}"


def test_pdf_is_stored_unchanged(owner_client, caregiver_client, dog):
    content = build_pdf()

    document = upload_document(owner_client, dog, content, file_name="lab.pdf").json()

    assert (document["mime"], document["size_bytes"]) == ("application/pdf", len(content))
    assert caregiver_client.get(f"/dogs/{dog.id}/documents/{document['id']}/file").getvalue() == content


def test_pdf_has_no_thumbnail(owner_client, dog):
    document = upload_document(owner_client, dog, build_pdf()).json()

    assert document["thumbnail_path"] is None
    assert owner_client.get(f"/dogs/{dog.id}/documents/{document['id']}/thumbnail").status_code == 404


def test_image_gets_a_thumbnail(owner_client, document_path):
    assert download_image(owner_client, f"{document_path}/thumbnail").size == (320, 240)


def test_type_comes_from_content_and_not_from_file_name(owner_client, dog):
    document = upload_document(owner_client, dog, build_image("PNG"), file_name="scan.pdf").json()

    assert document["mime"] == "image/jpeg"


def test_file_is_served_with_nosniff_and_without_caching(owner_client, document_path):
    response = owner_client.get(f"{document_path}/file", headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"
    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize("variant", ["file", "thumbnail"])
def test_non_member_cannot_download(non_member_client, document_path, variant):
    assert non_member_client.get(f"{document_path}/{variant}").status_code == 404


def test_document_cannot_be_downloaded_through_another_dog(non_member_client, dog, document_path):
    other_dog = create_test_dog(non_member_client.user)

    response = non_member_client.get(f"{document_path.replace(str(dog.id), str(other_dog.id))}/file")

    assert response.status_code == 404


def test_file_of_exactly_10_mb_is_accepted(owner_client, dog):
    assert upload_document(owner_client, dog, build_pdf(size_bytes=10 * MEBIBYTE)).status_code == 201


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        pytest.param(lambda: b"", 400, "file_empty", id="empty"),
        pytest.param(lambda: b"MZ not a document", 400, "file_unsupported", id="renamed"),
        pytest.param(lambda: b"<svg><script/></svg>", 400, "file_unsupported", id="svg"),
        pytest.param(lambda: build_image("TIFF"), 400, "file_unsupported", id="tiff"),
        pytest.param(lambda: build_pdf()[:-200], 400, "file_damaged", id="truncated pdf"),
        pytest.param(lambda: build_image()[:-200], 400, "file_damaged", id="truncated jpeg"),
        pytest.param(
            lambda: encode_image(Image.new("1", (10_000, 5001)), "PNG"), 413, "image_too_large", id="pixels"
        ),
        pytest.param(
            lambda: build_pdf(size_bytes=10 * MEBIBYTE + 1), 413, "file_too_large", id="1 byte over"
        ),
        pytest.param(lambda: build_pdf(size_bytes=12 * MEBIBYTE), 413, "file_too_large", id="12 MB"),
    ],
)
def test_rejected_file_leaves_nothing_behind(
    owner_client, dog, media_root, build_content, expected_status, expected_code
):
    response = upload_document(owner_client, dog, build_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert not Document.objects.exists()
    assert list_stored_files(media_root) == []


def test_upload_past_1_gb_per_dog_is_rejected(owner_client, dog, media_root):
    Document.objects.create(dog=dog, title="Archive", size_bytes=1024 * MEBIBYTE - 100)

    response = upload_document(owner_client, dog, build_image())

    assert (response.status_code, response.json()["code"]) == (413, "storage_limit_reached")
    assert list_stored_files(media_root) == []


def test_file_of_non_member_is_not_processed(non_member_client, dog):
    response = upload_document(non_member_client, dog, b"not an image")

    assert response.json()["code"] == "dog_not_found"


def test_duplicate_id_keeps_only_the_first_file(owner_client, dog, media_root):
    document_id = str(uuid4())
    first_document = upload_document(owner_client, dog, build_pdf(), id=document_id).json()

    response = upload_document(owner_client, dog, build_image(), id=document_id)

    assert response.status_code == 409
    assert list_stored_files(media_root) == [first_document["storage_path"]]


def test_rollback_leaves_no_file(owner_client, dog, media_root, monkeypatch):
    def raise_database_error(write):
        raise OperationalError("Lock wait timeout exceeded")

    monkeypatch.setattr(DogWrite, "publish_changes", raise_database_error)

    response = upload_document(owner_client, dog, build_image())

    assert response.status_code == 503
    assert list_stored_files(media_root) == []


def test_replay_stores_no_second_file(owner_client, dog, media_root):
    document = upload_document(owner_client, dog, build_pdf(), headers=IDEMPOTENCY_HEADERS).json()

    response = upload_document(owner_client, dog, build_pdf(), headers=IDEMPOTENCY_HEADERS)

    assert (response.status_code, response.json()) == (201, {"id": document["id"]})
    assert list_stored_files(media_root) == [document["storage_path"]]


def test_replay_succeeds_after_the_member_was_removed(caregiver_client, caregiver, dog):
    upload_document(caregiver_client, dog, build_pdf(), headers=IDEMPOTENCY_HEADERS)
    Membership.objects.filter(user=caregiver).update(is_former=True)

    response = upload_document(caregiver_client, dog, build_pdf(), headers=IDEMPOTENCY_HEADERS)

    assert response.status_code == 201


def test_patch_changes_only_the_title(owner_client, document_path):
    document = owner_client.get(document_path).json()

    response = owner_client.patch(document_path, {"title": "X-ray", "storage_path": "dogs/other/file.pdf"})

    assert response.json() == document | {"title": "X-ray"}


def test_deleting_a_document_deletes_its_files(owner_client, document_path, media_root):
    owner_client.delete(document_path)

    assert list_stored_files(media_root) == []


def test_deleting_the_dog_deletes_its_files(owner_client, dog, document_path, media_root):
    owner_client.delete(f"/dogs/{dog.id}")

    assert list_stored_files(media_root) == []
