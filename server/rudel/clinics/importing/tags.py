"""Reads a clinic's details from its OpenStreetMap tags."""

import re

from rudel.clinics.models import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_PHONE_LENGTH

PHONE_KEYS = ("phone", "contact:phone", "mobile", "contact:mobile", "phone:mobile")
EMERGENCY_PHONE_KEYS = ("emergency:phone", "phone:emergency", "contact:phone:emergency")
EMERGENCY_VALUES = {"yes", "designated", "only", "24/7"}
MAX_WEBSITE_LENGTH = 255
MIN_PHONE_DIGITS = 5

PHONE_PATTERN = re.compile(r"[+(]*[0-9][0-9 ()./\-\u2010-\u2015]*[0-9]")
# A slash after a full number starts the next one; in "040 / 66969 101" it follows the area code.
PHONE_SLASH_PATTERN = re.compile(r"^((?:\D*\d){8,}?) ?/ ?(?=[+0])")


def read_first(tags: dict[str, str], *keys: str) -> str | None:
    return next((tags[key] for key in keys if key in tags), None)


def read_name(tags: dict[str, str]) -> str | None:
    name = read_first(tags, "name", "official_name", "operator")
    return name and name[:MAX_NAME_LENGTH]


def read_address(tags: dict[str, str]) -> str | None:
    street = read_first(tags, "addr:street", "addr:place")
    lines = [
        (street, tags.get("addr:housenumber")) if street else (),
        (tags.get("addr:postcode"), tags.get("addr:city")),
    ]
    address = ", ".join(text for line in lines if (text := " ".join(filter(None, line))))
    return address[:MAX_ADDRESS_LENGTH] or None


def read_phones(tags: dict[str, str], keys: tuple[str, ...]) -> list[str]:
    phones_by_digits: dict[str, str] = {}
    for key in keys:
        for phone in PHONE_PATTERN.findall(PHONE_SLASH_PATTERN.sub(r"\1;", tags.get(key, ""))):
            digits = re.sub(r"\D", "", phone)
            if len(digits) >= MIN_PHONE_DIGITS and len(phone) <= MAX_PHONE_LENGTH:
                phones_by_digits.setdefault(digits, phone)
    return list(phones_by_digits.values())


def read_website(tags: dict[str, str]) -> str | None:
    """Returns an HTTP URL only, since the app opens it."""
    website = (read_first(tags, "website", "contact:website") or "").split(";")[0]
    if website.startswith("www."):
        website = f"https://{website}"
    is_valid = re.fullmatch(r"https?://\S+", website) and len(website) <= MAX_WEBSITE_LENGTH
    return website if is_valid else None


def offers_emergency_service(tags: dict[str, str]) -> bool:
    has_emergency_phone = bool(read_phones(tags, EMERGENCY_PHONE_KEYS))
    return has_emergency_phone or tags.get("emergency", "").lower() in EMERGENCY_VALUES


def find_exclusion_reason(tags: dict[str, str]) -> str | None:
    if "yes" in {tags.get("disused"), tags.get("abandoned")}:
        return "is tagged as disused"
    if tags.get("veterinary:treats:dog") == "no":
        return "is tagged as not treating dogs"
    return None
