"""Builds the ZIP of GET /me/export chunk by chunk, so that its size does not bound the server's memory."""

import csv
import io
import json
from collections.abc import Iterable, Iterator
from contextlib import suppress
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from django.core.files.storage import default_storage
from django.utils import timezone
from django.utils.text import slugify
from rest_framework.utils.encoders import JSONEncoder

from rudel.accounts.models import User
from rudel.accounts.serializers import UserSerializer
from rudel.dogs.collection import Collection
from rudel.dogs.models import Dog, Membership
from rudel.health.models import Document
from rudel.sync.registry import ALL_COLLECTIONS

# A spreadsheet evaluates a cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
RECORD_BATCH_SIZE = 500
MAX_SLUG_LENGTH = 50

# A path in the archive, and the chunks of its content.
ArchiveEntry = tuple[str, Iterable[bytes]]


class DrainableBuffer(io.RawIOBase):
    """An unseekable stream, which makes ZipFile write each byte once and in order."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:
        self._content += data
        return len(data)

    def drain_content(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


def stream_export(user: User) -> Iterator[bytes]:
    buffer = DrainableBuffer()
    modified_at = timezone.now().timetuple()[:6]
    with ZipFile(buffer, "w") as archive:
        for path, chunks in list_entries(user):
            entry_info = ZipInfo(path, modified_at)
            entry_info.compress_type = ZIP_DEFLATED
            with archive.open(entry_info, "w") as entry:
                for chunk in chunks:
                    entry.write(chunk)
                    if content := buffer.drain_content():
                        yield content
    yield buffer.drain_content()


def list_entries(user: User) -> Iterator[ArchiveEntry]:
    yield "account.json", [format_json(UserSerializer(user).data).encode()]
    for membership in Membership.objects.filter_active().filter(user=user).select_related("dog"):
        dog = membership.dog
        directory = build_entry_name(dog.name, dog.id)
        for collection in ALL_COLLECTIONS:
            yield f"{directory}/json/{collection.name}.json", encode_json(read_records(collection, dog))
            yield f"{directory}/csv/{collection.name}.csv", encode_csv(read_records(collection, dog))
        yield from list_file_entries(dog, directory=f"{directory}/files")


def list_file_entries(dog: Dog, *, directory: str) -> Iterator[ArchiveEntry]:
    storage_paths = {
        build_entry_name(document.title, document.id): document.storage_path
        for document in Document.objects.filter(dog=dog)
    }
    if dog.photo_path:
        storage_paths["photo"] = dog.photo_path
    for name, storage_path in storage_paths.items():
        # A member may delete a file during the export.
        with suppress(FileNotFoundError), default_storage.open(storage_path) as file:
            yield f"{directory}/{name}{PurePosixPath(storage_path).suffix}", file.chunks()


def build_entry_name(title: str, record_id: UUID) -> str:
    """Returns a readable, unique name that every file system accepts."""
    slug = slugify(title, allow_unicode=True)[:MAX_SLUG_LENGTH]
    return f"{slug}-{record_id.hex[:8]}".lstrip("-")


def read_records(collection: Collection[Any], dog: Dog) -> Iterator[dict[str, Any]]:
    records = collection.filter_by_dogs([dog.id]).order_by(collection.time_field, "id")
    return map(collection.serialize_record, records.iterator(chunk_size=RECORD_BATCH_SIZE))


def format_json(value: Any) -> str:
    return json.dumps(value, cls=JSONEncoder, ensure_ascii=False)


def encode_json(records: Iterable[dict[str, Any]]) -> Iterator[bytes]:
    yield b"["
    for index, record in enumerate(records):
        separator = ",\n" if index else "\n"
        yield (separator + format_json(record)).encode()
    yield b"\n]\n"


def encode_csv(records: Iterable[dict[str, Any]]) -> Iterator[bytes]:
    for index, record in enumerate(records):
        if index == 0:
            # Without the byte order mark, Excel reads UTF-8 in the system's code page.
            yield format_csv_row(record.keys()).encode("utf-8-sig")
        yield format_csv_row(record.values()).encode()


def format_csv_row(values: Iterable[Any]) -> str:
    row = io.StringIO()
    csv.writer(row, quoting=csv.QUOTE_ALL).writerow(map(format_csv_cell, values))
    return row.getvalue()


def format_csv_cell(value: Any) -> Any:
    if isinstance(value, list | dict):
        return format_json(value)
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
