import pytest

from rudel.clinics.importing.tags import (
    PHONE_KEYS,
    offers_emergency_service,
    read_address,
    read_name,
    read_phones,
    read_website,
)


@pytest.mark.parametrize(
    ("tags", "expected_phones"),
    [
        ({"phone": "+49 40 66969 101; +49 40 66969 102"}, ["+49 40 66969 101", "+49 40 66969 102"]),
        ({"phone": "040 66969101, 040 66969102"}, ["040 66969101", "040 66969102"]),
        ({"phone": "040 66969101 oder 040 66969102"}, ["040 66969101", "040 66969102"]),
        ({"phone": "040 66969101 / 040 66969102"}, ["040 66969101", "040 66969102"]),
        ({"phone": "040 / 66969 101"}, ["040 / 66969 101"]),
        ({"phone": "+49 (0)40 66969101"}, ["+49 (0)40 66969101"]),
        (
            {"contact:phone": "040 66969101", "contact:mobile": "040 66969102"},
            ["040 66969101", "040 66969102"],
        ),
        ({"phone": "040 66969101", "contact:phone": "040-66969-101"}, ["040 66969101"]),
        ({"phone": "none"}, []),
    ],
)
def test_read_phones(tags, expected_phones):
    assert read_phones(tags, PHONE_KEYS) == expected_phones


@pytest.mark.parametrize(
    ("tags", "is_expected"),
    [
        ({"emergency": "yes"}, True),
        ({"emergency:phone": "040 66969112"}, True),
        ({"emergency": "no"}, False),
        ({"emergency:phone": "no"}, False),
        ({}, False),
    ],
)
def test_offers_emergency_service(tags, is_expected):
    assert offers_emergency_service(tags) is is_expected


def test_operator_stands_in_for_a_missing_name():
    assert read_name({"operator": "Dr. Sample"}) == "Dr. Sample"


@pytest.mark.parametrize(
    ("tags", "expected_address"),
    [
        ({"addr:street": "Weg", "addr:housenumber": "1", "addr:city": "Hamburg"}, "Weg 1, Hamburg"),
        ({"addr:housenumber": "1", "addr:postcode": "20095", "addr:city": "Hamburg"}, "20095 Hamburg"),
        ({}, None),
    ],
)
def test_read_address(tags, expected_address):
    assert read_address(tags) == expected_address


def test_website_with_another_scheme_is_dropped():
    assert read_website({"website": "tel:04066969101"}) is None
