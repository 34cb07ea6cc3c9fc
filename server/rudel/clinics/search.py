from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime

from django.db.models import F, QuerySet
from django.db.models.functions import Substr

from rudel.clinics.geometry import Vector, compute_distance_km, convert_to_vector
from rudel.clinics.hours import OpeningStatus, OpenState, get_opening_status
from rudel.clinics.models import Clinic

MAX_RESULT_COUNT = 20
MAX_DISTANCE_KM = 100
# The small radius answers most searches and keeps the database from sorting a whole region.
SEARCH_RADII_KM = (25, MAX_DISTANCE_KM)


@dataclass(frozen=True)
class NearbyClinic:
    clinic: Clinic
    distance_km: float
    status: OpeningStatus


def get_hour_index(instant: datetime) -> int:
    """Returns the index of `instant` in `Clinic.open_hour_mask`."""
    utc_instant = instant.astimezone(UTC)
    return utc_instant.weekday() * 24 + utc_instant.hour


def find_nearest_clinics(
    *, lat: float, lng: float, now: datetime, only_open: bool = False, only_emergency: bool = False
) -> list[NearbyClinic]:
    candidates = Clinic.objects.defer("open_hour_mask")
    if only_emergency:
        candidates = candidates.filter(is_emergency=True)
    if only_open:
        hour_index = get_hour_index(now)
        candidates = candidates.alias(can_be_open=Substr("open_hour_mask", hour_index + 1, 1)).filter(
            can_be_open="1",
            first_open_hour_of_day__lte=hour_index % 24,
            last_open_hour_of_day__gte=hour_index % 24,
            last_open_hour_of_week__gte=hour_index,
        )

    results = []
    for clinic, distance_km in iterate_by_distance(candidates, convert_to_vector(lat, lng)):
        status = get_opening_status(clinic, now)
        if not only_open or status.state == OpenState.OPEN:
            results.append(NearbyClinic(clinic, distance_km, status))
        if len(results) == MAX_RESULT_COUNT:
            break
    return results


def iterate_by_distance(candidates: QuerySet[Clinic], center: Vector) -> Iterator[tuple[Clinic, float]]:
    """Yields the `candidates` within MAX_DISTANCE_KM, nearest first, and queries only as far as is read."""
    # On a sphere, the dot product of two positions falls as their distance grows.
    dot_product = F("x") * center.x + F("y") * center.y + F("z") * center.z
    yielded_count = 0
    for radius_km in SEARCH_RADII_KM:
        clinics_in_cube = candidates.filter(
            x__range=(center.x - radius_km, center.x + radius_km),
            y__range=(center.y - radius_km, center.y + radius_km),
            z__range=(center.z - radius_km, center.z + radius_km),
        ).order_by(dot_product.desc(), "id")
        for clinic in iterate_in_pages(clinics_in_cube, offset=yielded_count):
            distance_km = compute_distance_km(center, Vector(clinic.x, clinic.y, clinic.z))
            # A clinic outside the cube can be nearer than one in its corners.
            if distance_km > radius_km:
                break
            yielded_count += 1
            yield clinic, distance_km


def iterate_in_pages(clinics: QuerySet[Clinic], *, offset: int) -> Iterator[Clinic]:
    page_size = MAX_RESULT_COUNT
    while True:
        page = list(clinics[offset : offset + page_size])
        yield from page
        if len(page) < page_size:
            return
        offset += page_size
        page_size *= 4
