import codecs
import json

import pytest
from django.core.checks import run_checks
from django.core.management import CommandError, call_command
from django.db import DatabaseError

from rudel.clinics.models import Clinic, Place

TAGS = {"amenity": "veterinary", "name": "Sample Practice"}
CORNER_NODES = [
    {"type": "node", "id": 1, "lat": 53.5, "lon": 10.0},
    {"type": "node", "id": 2, "lat": 53.6, "lon": 10.2},
]
WAY = {"type": "way", "id": 7, "tags": TAGS}


def build_geojson(geometry, properties=TAGS):
    feature = {"type": "Feature", "id": "way/7", "properties": properties, "geometry": geometry}
    return {"type": "FeatureCollection", "features": [feature]}


@pytest.mark.parametrize(
    "document",
    [
        {"elements": [WAY | {"center": {"lat": 53.55, "lon": 10.1}}]},
        {"elements": [WAY | {"nodes": [1, 2, 1]}, *CORNER_NODES]},
        {"elements": [WAY | {"bounds": {"minlat": 53.5, "minlon": 10.0, "maxlat": 53.6, "maxlon": 10.2}}]},
        build_geojson({"type": "Point", "coordinates": [10.1, 53.55]}),
        build_geojson({"type": "Point", "coordinates": [10.1, 53.55]}, {"tags": TAGS}),
        build_geojson({"type": "Polygon", "coordinates": [[[10.0, 53.5], [10.2, 53.6], [10.0, 53.5]]]}),
    ],
    ids=["center", "node list", "bounds", "point", "nested tags", "polygon"],
)
def test_every_format_gives_the_same_clinic(import_documents, document):
    import_documents(document)

    assert list(Clinic.objects.values_list("id", "name", "lat", "lng")) == [
        ("way-7", "Sample Practice", 53.55, 10.1)
    ]


def test_relation_is_positioned_by_its_member_ways(import_elements):
    relation = {"type": "relation", "id": 3, "members": [{"type": "way", "ref": 7}], "tags": TAGS}

    import_elements(relation, {"type": "way", "id": 7, "nodes": [1, 2]}, *CORNER_NODES)

    assert list(Clinic.objects.values_list("id", "lat", "lng")) == [("relation-3", 53.55, 10.1)]


def test_file_with_byte_order_mark_is_read(import_documents, build_node):
    import_documents(codecs.BOM_UTF8 + json.dumps({"elements": [build_node(name="Tierärztin")]}).encode())

    assert Clinic.objects.get().name == "Tierärztin"


def test_import_replaces_the_previous_list(import_elements, build_node):
    import_elements(build_node(name="Old"))

    import_elements(build_node(name="New"))

    assert Clinic.objects.get().name == "New"


def test_repeated_import_adds_no_places(import_elements, build_node):
    node = build_node()
    import_elements(node)
    place_count = Place.objects.count()

    import_elements(node)

    assert Place.objects.count() == place_count


def test_clinic_in_two_files_is_imported_once(import_documents, build_node):
    document = {"elements": [build_node()]}

    output = import_documents(document, document)

    assert "Clinics imported: 1\n" in output
    assert "Duplicates merged: 1\n" in output


def test_report_says_why_an_element_is_left_out(import_elements, build_node):
    output = import_elements(build_node(), build_node(disused="yes"), WAY | {"nodes": [98, 99]})

    assert output.splitlines()[:3] == [
        "Left out: node-2 is tagged as disused.",
        "Left out: way-7 has no coordinates in the file.",
        "Clinics imported: 1",
    ]


def test_other_amenities_are_ignored(import_elements, build_node):
    import_elements(build_node(name="Vet"), build_node(name="Bakery", amenity="cafe"))

    assert Clinic.objects.get().name == "Vet"


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        (b'{"elements": [', "is not valid JSON"),
        (b"<osm></osm>", "is not valid JSON"),
        (b"\xff\xd8\xff", "is not valid JSON"),
        ([], 'has neither "elements"'),
        ({"elements": []}, "has no element tagged amenity=veterinary"),
        ({"elements": [1]}, "has a malformed element"),
        ({"elements": [WAY | {"center": {"lat": 91, "lon": 10}}]}, "way-7: latitude 91 or longitude 10"),
        ({"elements": [WAY], "remark": "runtime error: Query timed out"}, "is incomplete"),
    ],
)
def test_bad_file_leaves_the_list_unchanged(import_documents, build_node, document, expected_message):
    import_documents({"elements": [build_node(name="Old")]})

    with pytest.raises(CommandError, match=expected_message):
        import_documents({"elements": [build_node(name="New")]}, document)

    assert Clinic.objects.get().name == "Old"


def test_missing_file_is_named():
    with pytest.raises(CommandError, match=r"missing\.json cannot be read"):
        call_command("import_clinics", "missing.json")


def test_database_failure_leaves_the_list_unchanged(import_elements, build_node, monkeypatch):
    def fail(*args, **kwargs):
        raise DatabaseError

    import_elements(build_node(name="Old"))
    monkeypatch.setattr(Place.objects, "bulk_create", fail)

    with pytest.raises(DatabaseError):
        import_elements(build_node(name="New"))

    assert Clinic.objects.get().name == "Old"


def list_deploy_error_ids():
    return [error.id for error in run_checks(tags=["clinics"], include_deployment_checks=True)]


def test_deploy_check_fails_on_an_empty_list(db):
    assert list_deploy_error_ids() == ["clinics.E001"]


def test_deploy_check_passes_after_an_import(import_elements, build_node):
    import_elements(build_node())

    assert list_deploy_error_ids() == []
