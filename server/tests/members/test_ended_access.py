"""Each way in which access ends revokes the API, the files and the live updates."""

from unittest.mock import patch

import pytest

from rudel.common.live_updates import get_user_group
from tests.support.feedings import post_meal
from tests.support.uploads import build_image, build_pdf, upload_document, upload_photo


@pytest.fixture(params=["removal", "sitter_end"])
def end_access(request, owner_client, caregiver, dog, set_clock):
    member_path = f"/dogs/{dog.id}/members/{caregiver.memberships.get().id}"

    def end_sitter_term():
        owner_client.patch(member_path, {"ends_on": "2027-02-01"})
        set_clock("2027-02-02T00:00+01:00")

    return {"removal": lambda: owner_client.delete(member_path), "sitter_end": end_sitter_term}[request.param]


def record_signalled_groups(action):
    with patch("rudel.common.live_updates.send_after_commit") as send_after_commit:
        action()
    return {group for call in send_after_commit.call_args_list for group in call.args[0]}


def test_files_return_404(owner_client, caregiver_client, dog, end_access):
    upload_photo(owner_client, dog, build_image())
    document_id = upload_document(owner_client, dog, build_pdf()).json()["id"]
    paths = [f"/dogs/{dog.id}/photo", f"/dogs/{dog.id}/documents/{document_id}/file"]
    assert [caregiver_client.get(path).status_code for path in paths] == [200, 200]

    end_access()

    assert [caregiver_client.get(path).status_code for path in paths] == [404, 404]


def test_dog_is_missing_from_the_next_pull(caregiver_client, end_access):
    end_access()

    assert caregiver_client.post("/sync", {}).json()["dogs"] == []


def test_later_writes_are_not_signalled(owner, owner_client, dog, end_access):
    end_access()

    assert record_signalled_groups(lambda: post_meal(owner_client, dog)) == {get_user_group(owner.id)}


def test_removal_itself_is_signalled_to_the_removed_member(owner_client, caregiver, dog):
    member_path = f"/dogs/{dog.id}/members/{caregiver.memberships.get().id}"

    assert get_user_group(caregiver.id) in record_signalled_groups(lambda: owner_client.delete(member_path))
