import math
from datetime import datetime

from opening_hours import OpeningHours

from rudel.clinics.geometry import SpatialGrid, Vector, convert_to_vector, get_band_index
from rudel.clinics.holidays import has_holiday_calendar
from rudel.clinics.importing import tags as osm_tags
from rudel.clinics.importing.hours_expressions import build_hours_expression, build_open_hour_mask
from rudel.clinics.importing.osm_files import OsmElement
from rudel.clinics.importing.towns import Town
from rudel.clinics.models import MAX_HOURS_LENGTH, Clinic

TOWN_SEARCH_RADIUS_KM = 20
# A town this much farther away than the nearest one can still be the clinic's own.
BORDER_MARGIN_KM = 4


class ClinicBuilder:
    def __init__(self, towns: list[Town], now: datetime) -> None:
        self._town_grid = SpatialGrid(
            ((town.vector, town) for town in towns), radius_km=TOWN_SEARCH_RADIUS_KM
        )
        self._now = now

    def build_clinic(self, element: OsmElement) -> Clinic:
        assert element.position is not None, f"Element {element.id} has no position"
        lat, lng = element.position
        tags = element.tags
        vector = convert_to_vector(lat, lng)
        towns = self._list_candidate_towns(vector)
        time_zone = find_time_zone(lat, lng, self._now)
        opening_hours = tags.get("opening_hours")
        hours_expression = build_hours_expression(opening_hours, self._now)
        open_hour_mask = build_open_hour_mask(hours_expression, time_zone, self._now)
        open_hours = [index for index, character in enumerate(open_hour_mask) if character == "1"]
        return Clinic(
            id=element.id,
            name=osm_tags.read_name(tags),
            address=osm_tags.read_address(tags),
            phones=osm_tags.read_phones(tags, osm_tags.PHONE_KEYS),
            emergency_phones=osm_tags.read_phones(tags, osm_tags.EMERGENCY_PHONE_KEYS),
            website=osm_tags.read_website(tags),
            is_emergency=osm_tags.offers_emergency_service(tags),
            lat=lat,
            lng=lng,
            **vector._asdict(),
            band_index=get_band_index(vector.z),
            opening_hours=opening_hours and opening_hours[:MAX_HOURS_LENGTH],
            hours_expression=hours_expression,
            open_hour_mask=open_hour_mask,
            first_open_hour_of_day=min((index % 24 for index in open_hours), default=None),
            last_open_hour_of_day=max((index % 24 for index in open_hours), default=None),
            last_open_hour_of_week=max(open_hours, default=None),
            time_zone=time_zone,
            country_codes=" ".join(list_country_codes(tags, towns)),
            state_codes=" ".join(sorted({town.state_code for town in towns if town.state_code})),
        )

    def _list_candidate_towns(self, vector: Vector) -> list[Town]:
        """Returns the towns that the position may belong to, nearest first."""
        towns = sorted(self._town_grid.iterate_near(vector), key=lambda town: math.dist(vector, town.vector))
        if not towns:
            return []
        max_distance_km = math.dist(vector, towns[0].vector) + BORDER_MARGIN_KM
        return [town for town in towns if math.dist(vector, town.vector) <= max_distance_km]


def find_time_zone(lat: float, lng: float, now: datetime) -> str:
    """Looks the zone up in opening-hours-py's boundary data, which stays in memory (120 MB) once used."""
    naive_now = now.replace(tzinfo=None)
    start, *_ = next(OpeningHours("24/7", coords=(lat, lng), auto_country=False).intervals(naive_now))
    return str(start.tzinfo)


def list_country_codes(tags: dict[str, str], towns: list[Town]) -> list[str]:
    tagged_code = tags.get("addr:country", "").upper()
    if has_holiday_calendar(tagged_code):
        return [tagged_code]
    return list(dict.fromkeys(town.country_code for town in towns))
