"""Builds the place index from GeoNames towns and the clinics' own postcodes."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from statistics import median

from rudel.clinics.geometry import SpatialGrid
from rudel.clinics.importing.towns import MIN_WORLD_CITY_POPULATION, Town, TownSelection
from rudel.clinics.models import MAX_NAME_LENGTH, Clinic, Place
from rudel.clinics.places import build_search_key

NEARBY_CITY_RADIUS_KM = 40
MIN_NEARBY_CITY_POPULATION = 30_000
NEARBY_CITY_POPULATION_FACTOR = 4
# Far from any clinic, only cities of this size keep their names in other languages.
MIN_METROPOLIS_POPULATION = 750_000


@dataclass(frozen=True)
class ClinicAddress:
    clinic: Clinic
    postcode: str | None
    city: str | None


def build_places(towns: TownSelection, addresses: list[ClinicAddress]) -> list[Place]:
    namer = TownNamer(towns.covered, addresses)
    entries = [
        *(build_town_entry(town, namer) for town in towns.covered),
        *build_postcode_entries(addresses),
        *(build_town_entry(city, namer, has_translations=is_metropolis(city)) for city in towns.world_cities),
    ]
    return [
        Place(search_key=key, rank=rank, **fields)
        for rank, (fields, spellings) in enumerate(entries)
        for key in build_search_keys(spellings)
    ]


class TownNamer:
    def __init__(self, towns: list[Town], addresses: list[ClinicAddress]) -> None:
        cities = [town for town in towns if town.population >= MIN_NEARBY_CITY_POPULATION]
        self._city_grid = SpatialGrid(
            ((city.vector, city) for city in cities), radius_km=NEARBY_CITY_RADIUS_KM
        )
        self._address_counts = Counter(address.city for address in addresses)
        self._town_names = {town.name for town in towns}

    def get_local_name(self, town: Town) -> str:
        """Prefers the spelling of the clinics' addresses, since GeoNames calls München "Munich"."""
        if town.population < MIN_WORLD_CITY_POPULATION:
            return town.name
        spellings = [town.name, *(name for name in town.alternate_names if name not in self._town_names)]
        return max(spellings, key=lambda name: self._address_counts[name])

    def find_nearby_city(self, town: Town) -> str | None:
        city = max(self._city_grid.iterate_near(town.vector), key=lambda city: city.population, default=None)
        if city is None or city.population < town.population * NEARBY_CITY_POPULATION_FACTOR:
            return None
        return self.get_local_name(city)


# The fields of a Place, and the spellings by which it is found.
PlaceEntry = tuple[dict[str, object], list[str]]


def build_town_entry(town: Town, namer: TownNamer, *, has_translations: bool = True) -> PlaceEntry:
    fields: dict[str, object] = {
        "name": namer.get_local_name(town)[:MAX_NAME_LENGTH],
        "nearby_city": namer.find_nearby_city(town),
        "country_code": town.country_code,
        "lat": town.lat,
        "lng": town.lng,
    }
    translations = filter(is_typed_spelling, town.alternate_names) if has_translations else []
    return fields, [town.name, *translations]


def is_metropolis(town: Town) -> bool:
    return town.population >= MIN_METROPOLIS_POPULATION


def is_typed_spelling(name: str) -> bool:
    """Leaves out airport codes (all capitals), machine transliterations (lowercase) and other scripts."""
    return "A" <= name[:1] <= "ž" and name[0].isupper() and not name.isupper()


def build_postcode_entries(addresses: list[ClinicAddress]) -> Iterator[PlaceEntry]:
    addresses_by_postcode = defaultdict(list)
    for address in addresses:
        if address.postcode:
            addresses_by_postcode[address.postcode, address.clinic.country_codes[:2]].append(address)

    for (postcode, country_code), group in sorted(addresses_by_postcode.items()):
        cities = [address.city for address in group if address.city]
        name = f"{postcode} {max(cities, key=cities.count, default='')}".strip()[:MAX_NAME_LENGTH]
        fields: dict[str, object] = {
            "name": name,
            "country_code": country_code,
            "lat": median(address.clinic.lat for address in group),
            "lng": median(address.clinic.lng for address in group),
        }
        yield fields, [name]


def build_search_keys(spellings: list[str]) -> list[str]:
    keys = {build_search_key(spelling) for spelling in spellings}
    keys |= {build_search_key(name, expands_umlauts=False) for name in spellings if not name.isascii()}
    return sorted(key[:MAX_NAME_LENGTH] for key in keys if key)
