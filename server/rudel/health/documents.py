from typing import Any

from django.db.models import Sum

from rudel.common.errors import ApiError
from rudel.common.limits import MAX_FILE_BYTES_PER_DOG
from rudel.dogs.files import delete_files_after_commit
from rudel.dogs.writes import DogWrite
from rudel.health.models import Document
from rudel.health.uploads.images import decode_image, encode_jpeg, encode_thumbnail
from rudel.health.uploads.pdfs import is_pdf, validate_pdf
from rudel.health.uploads.storage import SaveFile

# About 220 dpi on an A4 page.
MAX_IMAGE_SIDE = 2560
MAX_THUMBNAIL_SIDE = 320


def save_document_files(content: bytes, save_file: SaveFile) -> dict[str, Any]:
    """Determines the type of `content`, stores it, and returns the Document fields that describe it."""
    if is_pdf(content):
        validate_pdf(content)
        return {
            "mime": Document.Mime.PDF,
            "size_bytes": len(content),
            "storage_path": save_file(content, "pdf"),
        }

    image = decode_image(content, max_side=MAX_IMAGE_SIDE)
    jpeg = encode_jpeg(image)
    return {
        "mime": Document.Mime.JPEG,
        "size_bytes": len(jpeg),
        "storage_path": save_file(jpeg, "jpg"),
        "thumbnail_path": save_file(encode_thumbnail(image, max_side=MAX_THUMBNAIL_SIDE), "jpg"),
    }


def create_document(write: DogWrite, *, fields: dict[str, Any]) -> Document:
    used_bytes = Document.objects.filter(dog=write.dog).aggregate(total=Sum("size_bytes", default=0))["total"]
    if used_bytes + fields["size_bytes"] > MAX_FILE_BYTES_PER_DOG:
        message = f"Dog {write.dog.id} uses {used_bytes} of {MAX_FILE_BYTES_PER_DOG} bytes."
        raise ApiError(413, "storage_limit_reached", message)
    return write.create_record(Document, **fields)


def delete_document(write: DogWrite, document: Document) -> None:
    write.mark_changed(*document.vaccinations.all())
    delete_files_after_commit(*filter(None, [document.storage_path, document.thumbnail_path]))
    write.delete_record(document)
