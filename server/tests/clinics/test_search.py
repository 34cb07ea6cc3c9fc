import logging
import random

import pytest

from rudel.clinics.geometry import compute_distance_km, convert_to_vector

HAMBURG = {"lat": 53.5507, "lng": 9.993}


@pytest.fixture
def search_names(owner_client):
    def search(**parameters):
        results = owner_client.get("/clinics", HAMBURG | parameters).json()["results"]
        return [clinic["name"] for clinic in results]

    return search


def test_result_describes_the_clinic(owner_client, import_elements, build_node):
    import_elements(
        build_node(
            53.5607,
            9.993,
            name="Sample Practice",
            phone="040 66969 101",
            emergency__phone="040 66969 112",
            opening_hours="Mo-Fr 09:00-18:00",
            addr__city="Hamburg",
        )
    )

    assert owner_client.get("/clinics", HAMBURG).json()["results"] == [
        {
            "id": "node-1",
            "name": "Sample Practice",
            "address": "Hamburg",
            "phones": ["040 66969 101"],
            "emergency_phones": ["040 66969 112"],
            "website": None,
            "is_emergency": True,
            "lat": 53.5607,
            "lng": 9.993,
            "distance_km": 1.11,
            "opening_hours": "Mo-Fr 09:00-18:00",
            "status": "closed",
            "next_change_at": "2027-02-01T09:00:00+01:00",
            "status_comment": None,
            "is_holiday": False,
        }
    ]


def test_order_follows_distance_and_not_degrees(import_elements, build_node, search_names):
    import_elements(build_node(53.6507, 9.993, name="North"), build_node(53.5507, 10.143, name="East"))

    assert search_names() == ["East", "North"]


def test_search_widens_up_to_100_km(import_elements, build_node, search_names):
    import_elements(*(build_node(53.5507 + km / 111.2, name=f"{km} km") for km in (101, 99, 31, 29)))

    assert search_names() == ["29 km", "31 km", "99 km"]


def test_search_stays_within_30_km_when_that_gives_five_results(import_elements, build_node, search_names):
    import_elements(*(build_node(name="Near") for _ in range(5)), build_node(54, name="Far"))

    assert search_names() == ["Near"] * 5


def test_search_crosses_the_antimeridian(import_elements, build_node, search_names):
    import_elements(build_node(-16.8, -179.99, name="Across"), build_node(-16.8, 179.9, name="Same side"))

    assert search_names(lat=-16.8, lng=179.99) == ["Across", "Same side"]


@pytest.mark.parametrize(
    "center",
    [(53.55, 9.99), (0, 90), (-33.87, 151.21), (78.22, 15.63)],
    ids=["Hamburg", "equator", "Sydney", "Arctic"],
)
def test_indexed_search_equals_a_full_scan(import_elements, build_node, search_names, center):
    generator = random.Random(1)
    positions = [[value + generator.uniform(-0.4, 0.4) for value in center] for _ in range(35)]
    import_elements(*(build_node(*position, name=str(index)) for index, position in enumerate(positions)))
    distances = sorted(
        (compute_distance_km(convert_to_vector(*center), convert_to_vector(*position)), str(index))
        for index, position in enumerate(positions)
    )

    expected_names = [name for distance_km, name in distances if distance_km <= 30][:20]

    assert search_names(lat=center[0], lng=center[1]) == expected_names


def test_results_are_the_nearest_20(import_elements, build_node, search_names):
    import_elements(*(build_node(53.5507 + index / 100, name=str(index)) for index in range(30, 0, -1)))

    assert search_names() == [str(index) for index in range(1, 21)]


def test_open_filter_looks_past_any_number_of_closed_clinics(import_elements, build_node, search_names):
    import_elements(
        *(build_node(opening_hours="Mo-Fr 06:30-18:00") for _ in range(35)),
        build_node(opening_hours='"nach Vereinbarung"'),
        build_node(54, 9.993, name="Night Clinic", opening_hours="20:00-08:00"),
    )

    assert search_names(only_open=True) == ["Night Clinic"]


@pytest.mark.parametrize(
    "instant", ["2027-02-01T09:00+01:00", "2027-02-05T17:59+01:00", "2027-07-05T09:00+02:00"]
)
def test_open_filter_includes_the_first_and_last_minute(
    import_elements, build_node, search_names, set_clock, instant
):
    import_elements(build_node(name="Practice", opening_hours="Mo-Fr 09:00-18:00"))
    set_clock(instant)

    assert search_names(only_open=True) == ["Practice"]


def test_emergency_filter_keeps_tagged_clinics(import_elements, build_node, search_names):
    import_elements(build_node(name="Practice"), build_node(54, name="Hospital", emergency="yes"))

    assert search_names(only_emergency=True) == ["Hospital"]


def test_time_zone_comes_from_the_position(import_elements, build_node, owner_client):
    import_elements(build_node(40.714, -74.006, opening_hours="Mo-Fr 09:00-18:00"))

    (clinic,) = owner_client.get("/clinics", {"lat": 40.7, "lng": -74}).json()["results"]

    assert clinic["next_change_at"] == "2027-02-01T09:00:00-05:00"


@pytest.mark.parametrize(
    ("position", "instant"),
    [((48.14, 11.58), "2027-01-06T11:00+01:00"), ((48.578, 7.775), "2028-10-03T11:00+02:00")],
    ids=["Epiphany in Munich", "German Unity Day at the French border"],
)
def test_holidays_come_from_the_position(
    import_elements, build_node, owner_client, set_clock, position, instant
):
    import_elements(build_node(*position, opening_hours="Mo-Fr 09:00-18:00"))
    set_clock(instant)

    (clinic,) = owner_client.get("/clinics", {"lat": position[0], "lng": position[1]}).json()["results"]

    assert (clinic["status"], clinic["is_holiday"]) == ("unknown", True)


def test_hours_list_seven_days_from_today(import_elements, build_node, owner_client):
    import_elements(build_node(opening_hours='Mo 09:00-12:00, Mo 20:00-24:00 "on call"'))

    days = owner_client.get("/clinics/node-1/hours").json()["days"]

    assert [len(day["periods"]) for day in days] == [2, 0, 0, 0, 0, 0, 0]
    assert days[0] == {
        "date": "2027-02-01",
        "is_holiday": False,
        "periods": [
            {"start": "09:00:00", "end": "12:00:00", "status": "open", "comment": None},
            {"start": "20:00:00", "end": "00:00:00", "status": "unknown", "comment": "on call"},
        ],
    }


def test_hours_of_an_unknown_clinic_return_404(owner_client):
    assert owner_client.get("/clinics/node-1/hours").status_code == 404


@pytest.mark.parametrize(
    "query", ["lat=90.1&lng=10", "lat=53&lng=-181", "lat=nan&lng=10", "lat=53&lng=inf", "lat=53", "lat=&lng="]
)
def test_invalid_coordinates_return_400(owner_client, query):
    assert owner_client.get(f"/clinics?{query}").status_code == 400


@pytest.mark.parametrize(
    "path", ["/clinics?lat=53.1234&lng=10", "/clinics?lat=53.1234&lng=999", "/places?query=53.1234"]
)
def test_parameters_are_not_logged(owner_client, caplog, path):
    with caplog.at_level(logging.DEBUG):
        owner_client.get(path)

    assert "53.1234" not in caplog.text
