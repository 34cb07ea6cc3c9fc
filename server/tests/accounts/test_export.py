import csv
import io
import json
import random
from zipfile import ZipFile

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from rudel.feeding.models import FeedingEntry
from rudel.sync.registry import ALL_COLLECTIONS
from tests.support.factories import create_test_dog
from tests.support.feedings import post_meal
from tests.support.uploads import build_image, build_pdf, upload_document, upload_photo


def download_export(client):
    return ZipFile(io.BytesIO(b"".join(client.get("/me/export").streaming_content)))


def read_dog_entry(archive, dog, path):
    return archive.read(f"bruno-{dog.id.hex[:8]}/{path}")


def read_csv(archive, dog, name):
    return list(
        csv.DictReader(io.StringIO(read_dog_entry(archive, dog, f"csv/{name}.csv").decode("utf-8-sig")))
    )


def test_export_has_the_account_and_each_collection_as_json_and_csv(owner, owner_client, dog):
    archive = download_export(owner_client)

    assert json.loads(archive.read("account.json"))["email"] == owner.email
    assert len(archive.namelist()) == 1 + 2 * len(ALL_COLLECTIONS)


def test_json_equals_the_api_record_however_old(owner_client, dog):
    meal = post_meal(
        owner_client, dog, at="2020-01-01T08:00:00Z", label="Rind & Möhre 🥕", amount=180.5, unit="g"
    ).json()

    assert json.loads(read_dog_entry(download_export(owner_client), dog, "json/feedings.json")) == [meal]


def test_csv_keeps_quotes_commas_and_umlauts(owner_client, dog):
    post_meal(owner_client, dog, label='Möhre, "fein"')

    assert read_csv(download_export(owner_client), dog, "feedings")[0]["label"] == 'Möhre, "fein"'


@pytest.mark.parametrize("label", ["=1+1", "+49 40 123", "-2", "@SUM(A1)"])
def test_csv_keeps_a_formula_as_text(owner_client, dog, label):
    post_meal(owner_client, dog, label=label)

    assert read_csv(download_export(owner_client), dog, "feedings")[0]["label"] == f"'{label}"


def test_document_is_named_by_its_title_and_unchanged(owner_client, dog):
    pdf = build_pdf()
    document_id = upload_document(owner_client, dog, pdf, title="Röntgen 1/2").json()["id"]

    path = f"files/röntgen-12-{document_id[:8]}.pdf"
    assert read_dog_entry(download_export(owner_client), dog, path) == pdf


def test_photo_is_included(owner_client, dog):
    upload_photo(owner_client, dog, build_image())

    photo = owner_client.get(f"/dogs/{dog.id}/photo").getvalue()
    assert read_dog_entry(download_export(owner_client), dog, "files/photo.jpg") == photo


def test_large_file_is_streamed_in_small_chunks(owner_client, dog):
    dog.photo_path = default_storage.save("large.jpg", ContentFile(random.Random(1).randbytes(2_000_000)))
    dog.save()

    chunk_sizes = [len(chunk) for chunk in owner_client.get("/me/export").streaming_content]

    assert sum(chunk_sizes) > 2_000_000
    assert max(chunk_sizes) < 150_000


def test_dog_name_cannot_leave_its_directory(owner, owner_client):
    dog = create_test_dog(owner, name="../../🐕")

    directories = {name.split("/")[0] for name in download_export(owner_client).namelist()}

    assert directories == {"account.json", dog.id.hex[:8]}


def test_export_omits_a_dog_that_the_user_has_left(caregiver, caregiver_client):
    caregiver.memberships.update(is_former=True)

    assert download_export(caregiver_client).namelist() == ["account.json"]


def test_export_holds_no_invite_code_or_address_of_another_member(owner_client, caregiver, dog):
    code = owner_client.post(f"/dogs/{dog.id}/invites", {}).json()["code"]

    archive = download_export(owner_client)

    content = b"".join(archive.read(name) for name in archive.namelist()).decode()
    assert code not in content
    assert caregiver.email not in content


def test_query_count_does_not_grow_with_the_records(owner, owner_client, dog, django_assert_max_num_queries):
    meals = [FeedingEntry(dog=dog, user=owner, kind="meal", at="2027-01-01T08:00Z") for _ in range(200)]
    FeedingEntry.objects.bulk_create(meals)

    with django_assert_max_num_queries(50):
        download_export(owner_client)
