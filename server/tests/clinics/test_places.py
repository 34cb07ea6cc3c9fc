import json

import pytest
from django.core.management import call_command


@pytest.fixture
def find_names(owner_client):
    return lambda query: [
        place["name"] for place in owner_client.get("/places", {"query": query}).json()["results"]
    ]


@pytest.fixture
def place_index(import_elements, build_node):
    import_elements(
        build_node(53.55, 9.94, addr__postcode="22767", addr__city="Hamburg"),
        build_node(53.8, 10.5),
        build_node(48.16, 11.58, addr__postcode="80802", addr__city="München"),
    )


@pytest.mark.parametrize(
    "query",
    ["München", "Muenchen", "munchen", "munich", " MÜNCHEN ", "Mu\u0308nchen", "Mün", "München, Bayern"],
)
def test_spellings_find_the_same_place(place_index, find_names, query):
    assert find_names(query) == ["München"]


@pytest.mark.parametrize("query", ["St. Pauli", "st pauli", "Sankt Pauli", "St.Pauli"])
def test_sankt_may_be_abbreviated(place_index, find_names, query):
    assert find_names(query) == ["St. Pauli"]


def test_larger_places_rank_first_and_places_without_clinics_last(place_index, find_names):
    assert find_names("ham") == ["Hamburg", "Hammoor", "Hamm", "Hamberge", "Hamhŭng"]


def test_exact_name_ranks_before_a_larger_place(place_index, find_names):
    assert find_names("Hamm") == ["Hamm", "Hammoor"]


@pytest.mark.parametrize("query", ["22767", "227", "22767 Hamburg", "Weg 1, 22767 Hamburg", "22769", "22085"])
def test_postcode_finds_itself_or_its_area(place_index, find_names, query):
    assert find_names(query) == ["22767 Hamburg"]


def test_small_place_names_its_nearby_city(place_index, owner_client):
    assert owner_client.get("/places", {"query": "St. Pauli"}).json()["results"] == [
        {"name": "St. Pauli", "nearby_city": "Hamburg", "country_code": "DE", "lat": 53.557, "lng": 9.964}
    ]


@pytest.mark.parametrize("query", ["%", "_", "🐕", "Atlantis"])
def test_query_without_a_match_returns_no_places(place_index, find_names, query):
    assert find_names(query) == []


@pytest.mark.parametrize("query", ["", "   ", "a" * 101, "a\0"])
def test_invalid_query_returns_400(owner_client, query):
    assert owner_client.get("/places", {"query": query}).status_code == 400


def test_bundled_geonames_data_finds_munich(tmp_path, build_node, owner_client):
    path = tmp_path / "clinics.json"
    path.write_text(json.dumps({"elements": [build_node(48.16, 11.58, addr__city="München")]}))
    call_command("import_clinics", path)

    place = owner_client.get("/places", {"query": "munich"}).json()["results"][0]

    assert (place["name"], round(place["lat"], 1), round(place["lng"], 1)) == ("München", 48.1, 11.6)
