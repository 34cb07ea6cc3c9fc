from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import count, islice

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from django.db.models.functions import Substr

from rudel.clinics.geometry import Vector, compute_distance_km, convert_to_vector, list_band_indexes
from rudel.clinics.hours import OpeningStatus, OpenState, get_opening_status
from rudel.clinics.models import Clinic

MAX_RESULT_COUNT = 20
# A search widens to the next radius only while it has fewer than MIN_RESULT_COUNT results.
MIN_RESULT_COUNT = 5
SEARCH_RADII_KM = (30, 100)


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

    center = convert_to_vector(lat, lng)
    # The mask has whole hours and covers both UTC offsets of a year, so some candidates are closed.
    page_size = MAX_RESULT_COUNT + (10 if only_open else 0)
    for radius_km in SEARCH_RADII_KM:
        nearby_clinics = (
            NearbyClinic(clinic, distance_km, get_opening_status(clinic, now))
            for clinic, distance_km in iterate_by_distance(candidates, center, radius_km, page_size)
        )
        matches = (match for match in nearby_clinics if not only_open or match.status.state == OpenState.OPEN)
        results = list(islice(matches, MAX_RESULT_COUNT))
        if len(results) >= MIN_RESULT_COUNT:
            break
    return results


def iterate_by_distance(
    candidates: QuerySet[Clinic], center: Vector, radius_km: float, page_size: int
) -> Iterator[tuple[Clinic, float]]:
    """Yields the `candidates` within `radius_km`, nearest first, and queries only as far as is read."""
    # On a sphere, the dot product of two positions falls as their distance grows. Built from F()
    # expressions, it takes longer to compile than the query takes to run.
    dot_product = RawSQL("x * %s + y * %s + z * %s", center)
    clinics_in_box = candidates.filter(
        x__range=(center.x - radius_km, center.x + radius_km),
        y__range=(center.y - radius_km, center.y + radius_km),
        band_index__in=list_band_indexes(center, radius_km),
    ).order_by(dot_product.desc(), "id")
    for clinic in iterate_in_pages(clinics_in_box, page_size):
        distance_km = compute_distance_km(center, Vector(clinic.x, clinic.y, clinic.z))
        # A clinic outside the box can be nearer than one in its corners.
        if distance_km > radius_km:
            return
        yield clinic, distance_km


def iterate_in_pages(clinics: QuerySet[Clinic], page_size: int) -> Iterator[Clinic]:
    for offset in count(step=page_size):
        page = list(clinics[offset : offset + page_size])
        yield from page
        if len(page) < page_size:
            return
