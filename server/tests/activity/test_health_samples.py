import pytest

from tests.activity.dog_api import DogApi
from tests.support.factories import create_test_dog

SAMPLE = {"source": "health", "note": "[health:A-1]"}


def test_import_exposes_the_sample_id(api):
    assert api.create_activity(**SAMPLE)["health_sample_id"] == "A-1"


def test_second_import_of_a_sample_returns_409(api):
    api.create_activity(**SAMPLE)

    response = api.post_activity(source="health", note="Again [health:A-1]")

    assert (response.status_code, response.json()["code"]) == (409, "sample_already_imported")
    assert len(api.list_records("activities")) == 1


def test_sample_counts_for_each_dog(api, owner, owner_client):
    api.create_activity(**SAMPLE)

    response = DogApi(owner_client, create_test_dog(owner, name="Luna")).post_activity(**SAMPLE)

    assert response.status_code == 201


def test_sample_ids_are_case_sensitive(api):
    api.create_activity(**SAMPLE)

    assert api.post_activity(source="health", note="[health:a-1]").status_code == 201


def test_deleted_import_can_be_imported_again(api):
    api.delete_activity(api.create_activity(**SAMPLE))

    assert api.post_activity(**SAMPLE).status_code == 201


@pytest.mark.parametrize(
    ("note", "expected_note"),
    [
        ("Forest loop", "Forest loop [health:A-1]"),
        (None, "[health:A-1]"),
        ("Forest loop [health:A-1]", "Forest loop [health:A-1]"),
        ("Forest loop [health:B-2]", "Forest loop [health:A-1]"),
        ("x" * 2000, "x" * 2000 + " [health:A-1]"),
    ],
    ids=["text", "cleared", "same suffix", "other suffix", "longest text"],
)
def test_edited_note_keeps_the_sample_id(api, note, expected_note):
    activity = api.create_activity(**SAMPLE)

    assert api.patch_activity(activity, note=note).json()["note"] == expected_note


def test_import_without_a_sample_id_is_a_field_error(api):
    assert api.post_activity(source="health").json()["field_errors"] == {"note": ["invalid"]}


def test_source_cannot_change(api):
    activity = api.create_activity(**SAMPLE)

    assert api.patch_activity(activity, source="manual").json()["field_errors"] == {"source": ["read_only"]}


def test_suffix_in_a_manual_note_is_plain_text(api):
    activity = api.create_activity(note="[health:A-1]")

    assert (activity["note"], activity["health_sample_id"]) == ("[health:A-1]", None)
