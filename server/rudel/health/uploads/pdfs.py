from codecs import BOM_UTF8

from rudel.health.uploads.errors import InvalidFileError

# PDF readers look for the end-of-file marker within this distance of the file's end.
TRAILER_BYTES = 1024


def is_pdf(content: bytes) -> bool:
    return content.removeprefix(BOM_UTF8).lstrip().startswith(b"%PDF-")


def validate_pdf(content: bytes) -> None:
    """Rejects a truncated PDF. The body is not parsed, so an encrypted PDF passes."""
    # Some scanners pad the file with null bytes.
    trailer = content.rstrip(b"\0")[-TRAILER_BYTES:]
    if b"startxref" not in trailer or b"%%EOF" not in trailer:
        raise InvalidFileError("file_damaged", "The PDF does not end with startxref and %%EOF.")
