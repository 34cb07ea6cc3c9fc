from tests.support.uploads import build_image, build_pdf, download_image, list_stored_files, upload_photo


def test_photo_is_scaled_and_visible_to_other_members(owner_client, caregiver_client, dog):
    upload_photo(owner_client, dog, build_image(size=(3200, 2400)))

    assert download_image(caregiver_client, f"/dogs/{dog.id}/photo").size == (1600, 1200)


def test_non_member_cannot_download_the_photo(owner_client, non_member_client, dog):
    upload_photo(owner_client, dog, build_image())

    assert non_member_client.get(f"/dogs/{dog.id}/photo").status_code == 404


def test_new_photo_replaces_the_previous_file(owner_client, dog, media_root):
    first_path = upload_photo(owner_client, dog, build_image()).json()["photo_path"]

    second_path = upload_photo(owner_client, dog, build_image()).json()["photo_path"]

    assert second_path != first_path
    assert list_stored_files(media_root) == [second_path]


def test_rejected_photo_keeps_the_previous_one(owner_client, dog, media_root):
    path = upload_photo(owner_client, dog, build_image()).json()["photo_path"]

    response = upload_photo(owner_client, dog, build_pdf())

    assert response.json()["code"] == "file_unsupported"
    assert owner_client.get(f"/dogs/{dog.id}").json()["photo_path"] == path
    assert list_stored_files(media_root) == [path]


def test_replay_does_not_replace_a_newer_photo(owner_client, dog, media_root):
    headers = {"Idempotency-Key": "photo-1"}
    upload_photo(owner_client, dog, build_image(), headers=headers)
    newer_path = upload_photo(owner_client, dog, build_image()).json()["photo_path"]

    upload_photo(owner_client, dog, build_image(), headers=headers)

    assert list_stored_files(media_root) == [newer_path]


def test_delete_removes_the_photo_and_its_file(owner_client, dog, media_root):
    upload_photo(owner_client, dog, build_image())

    owner_client.delete(f"/dogs/{dog.id}/photo")

    assert owner_client.get(f"/dogs/{dog.id}/photo").status_code == 404
    assert list_stored_files(media_root) == []
