import re

from django.conf import settings


def format_cursor(revision_number: int) -> str:
    return f"{settings.SYNC_EPOCH}:{revision_number}"


def parse_cursor(cursor: str | None) -> int | None:
    """Returns the revision number in `cursor`, or None when it is malformed or of another epoch."""
    match = re.fullmatch(rf"{settings.SYNC_EPOCH}:([0-9]+)", cursor or "")
    return int(match[1]) if match else None
