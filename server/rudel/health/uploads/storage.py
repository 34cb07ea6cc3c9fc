"""Moves files between requests and Django's default storage."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db.models import QuerySet
from django.http import FileResponse
from rest_framework.request import Request
from rest_framework.response import Response

from rudel.accounts.authentication import get_user
from rudel.accounts.idempotency import find_replay_response
from rudel.common.errors import ApiError, NotFoundError
from rudel.common.limits import MAX_FILE_BYTES
from rudel.dogs.access import get_membership
from rudel.dogs.files import generate_file_path
from rudel.health.uploads.errors import InvalidFileError

SaveFile = Callable[[bytes, str], str]


def run_upload(request: Request, dog_id: UUID, handler: Callable[[], Response]) -> Response:
    """Calls `handler`, which processes the file before it locks the dog, only for a member's first attempt.

    The write inside `handler` repeats both checks under the lock.
    """
    replay_response = find_replay_response(request)
    if replay_response is not None:
        return replay_response
    get_membership(user=get_user(request), dog_id=dog_id)
    return handler()


def read_upload(file: "UploadedFile[bytes]") -> bytes:
    if not file.size:
        raise InvalidFileError("file_empty", "The file has 0 bytes.")
    if file.size > MAX_FILE_BYTES:
        raise ApiError(413, "file_too_large", f"Max 10 MB: the file has {file.size} bytes.")
    return file.read()


@contextmanager
def stage_files(dog_id: UUID, *, records: QuerySet[Any], path_field: str) -> Iterator[SaveFile]:
    """Yields `save_file(content, extension)`, which returns the new file's path.

    On exit the files are deleted, unless one of `records` has one of their paths in `path_field`. The
    database decides, because a connection lost during COMMIT raises although the write may have taken effect.
    """
    paths: list[str] = []

    def save_file(content: bytes, extension: str) -> str:
        # The path is recorded first, so that a partial file on a full disk is deleted too.
        paths.append(generate_file_path(dog_id, extension=extension))
        return default_storage.save(paths[-1], ContentFile(content))

    try:
        yield save_file
    finally:
        if paths and not records.filter(**{f"{path_field}__in": paths}).exists():
            for path in paths:
                default_storage.delete(path)


def build_file_response(path: str | None, *, mime: str) -> FileResponse:
    if path is None:
        raise NotFoundError("The record has no such file.")
    try:
        file = default_storage.open(path)
    except FileNotFoundError:
        # A concurrent write replaced or deleted the file after its record was read.
        raise NotFoundError("The file no longer exists.") from None
    return FileResponse(file, as_attachment=True, content_type=mime)
