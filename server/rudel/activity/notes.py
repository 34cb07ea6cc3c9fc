"""The note of an imported activity ends with the id of its health sample: `Forest loop [health:<id>]`."""

import re

from rudel.activity.models import MAX_SAMPLE_ID_LENGTH

SAMPLE_SUFFIX_PATTERN = re.compile(rf"\[health:([^\s\[\]]{{1,{MAX_SAMPLE_ID_LENGTH}}})\]$")


def split_note(note: str | None) -> tuple[str, str | None]:
    """Returns the user's text and the sample id."""
    match = SAMPLE_SUFFIX_PATTERN.search(note or "")
    if note and match:
        return note[: match.start()].rstrip(), match[1]
    return note or "", None


def join_note(text: str, sample_id: str) -> str:
    return f"{text} [health:{sample_id}]".lstrip()
