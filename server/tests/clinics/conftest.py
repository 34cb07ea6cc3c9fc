import io
import json
from itertools import count

import pytest
from django.core.management import call_command

from rudel.clinics.geometry import convert_to_vector
from rudel.clinics.importing import towns
from rudel.clinics.importing.towns import Town


def build_town(name, lat, lng, population, *, state_code=None, country_code="DE", alternate_names=()):
    vector = convert_to_vector(lat, lng)
    return Town(name, list(alternate_names), lat, lng, vector, population, country_code, state_code)


TOWNS = [
    build_town("Hamburg", 53.5507, 9.993, 1_973_896, state_code="HH", alternate_names=["HAM"]),
    build_town("Hamberge", 53.84, 10.58, 1_400, state_code="SH"),
    build_town("Hamm", 53.56, 10.06, 38_000, state_code="HH"),
    build_town("Hammoor", 53.72, 10.32, 41_000, state_code="SH"),
    build_town("St. Pauli", 53.557, 9.964, 22_000, state_code="HH"),
    build_town("Munich", 48.1374, 11.5755, 1_505_005, state_code="BY", alternate_names=["München"]),
    build_town("Kehl", 48.573, 7.815, 35_000, state_code="BW"),
    build_town("Strasbourg", 48.584, 7.746, 274_000, country_code="FR"),
    build_town("Hamhŭng", 39.918, 127.536, 2_000_000, country_code="KP"),
    build_town("New York City", 40.714, -74.006, 8_800_000, country_code="US"),
]


@pytest.fixture
def small_town_list(monkeypatch):
    """Replaces GeoNames, which takes seconds to load."""
    monkeypatch.setattr(towns, "load_towns", lambda: TOWNS)


@pytest.fixture
def build_node():
    node_ids = count(1)

    def build(lat=53.5507, lng=9.993, **tags):
        osm_tags = {"amenity": "veterinary"} | {key.replace("__", ":"): value for key, value in tags.items()}
        return {"type": "node", "id": next(node_ids), "lat": lat, "lon": lng, "tags": osm_tags}

    return build


@pytest.fixture
def import_documents(db, tmp_path, small_town_list):
    """Runs import_clinics on JSON values or bytes, and returns its output."""

    def run_import(*documents):
        paths = [tmp_path / f"clinics-{index}.json" for index in range(len(documents))]
        for path, document in zip(paths, documents, strict=True):
            path.write_bytes(document if isinstance(document, bytes) else json.dumps(document).encode())
        output = io.StringIO()
        call_command("import_clinics", *paths, stdout=output)
        return output.getvalue()

    return run_import


@pytest.fixture
def import_elements(import_documents):
    return lambda *elements: import_documents({"elements": elements})
