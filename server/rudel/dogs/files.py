"""A dog's stored files, all in one directory of Django's default storage."""

from contextlib import suppress
from uuid import UUID, uuid4

from django.core.files.storage import default_storage
from django.db import transaction


def get_dog_directory(dog_id: UUID) -> str:
    return f"dogs/{dog_id}"


def generate_file_path(dog_id: UUID, *, extension: str) -> str:
    return f"{get_dog_directory(dog_id)}/{uuid4().hex}.{extension}"


def delete_files_after_commit(*paths: str) -> None:
    def delete_files() -> None:
        for path in paths:
            default_storage.delete(path)

    transaction.on_commit(delete_files, robust=True)


def delete_dog_directory_after_commit(dog_id: UUID) -> None:
    directory = get_dog_directory(dog_id)
    # A dog without files has no directory.
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(directory)
        delete_files_after_commit(*(f"{directory}/{name}" for name in file_names), directory)
