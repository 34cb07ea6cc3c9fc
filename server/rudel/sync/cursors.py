import re

from django.conf import settings

from rudel.dogs.models import DogRevision


def format_cursor(revision: DogRevision) -> str:
    return f"{settings.SYNC_EPOCH}:{revision.number}"


def parse_cursor(cursor: str | None, revision: DogRevision) -> int | None:
    """Returns the revision number in `cursor`, or None when no delta can start from it."""
    match = re.fullmatch(rf"{settings.SYNC_EPOCH}:([0-9]+)", cursor or "")
    if match is None:
        return None
    number = int(match[1])
    return number if revision.min_delta_number <= number <= revision.number else None
