"""Positions as vectors from the Earth's center, which need no special case at the poles or at 180°."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import product
from typing import Generic, NamedTuple, TypeVar

EARTH_RADIUS_KM = 6371.0088
BAND_HEIGHT_KM = 10

ItemT = TypeVar("ItemT")
Cell = tuple[int, int, int]


class Vector(NamedTuple):
    """In kilometres."""

    x: float
    y: float
    z: float


def convert_to_vector(lat: float, lng: float) -> Vector:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    parallel_radius = EARTH_RADIUS_KM * math.cos(lat_radians)
    return Vector(
        parallel_radius * math.cos(lng_radians),
        parallel_radius * math.sin(lng_radians),
        EARTH_RADIUS_KM * math.sin(lat_radians),
    )


def get_band_index(z: float) -> int:
    """Returns the number of the slice of the Earth, parallel to the equator, that contains `z`."""
    return math.floor(z / BAND_HEIGHT_KM)


def list_band_indexes(center: Vector, radius_km: float) -> range:
    """Returns the bands of all positions within `radius_km` of `center`."""
    # Northward, z changes with the cosine of the latitude; the second term bounds the Earth's curvature.
    cos_latitude = math.hypot(center.x, center.y) / EARTH_RADIUS_KM
    z_extent = radius_km * cos_latitude + radius_km**2 / (2 * EARTH_RADIUS_KM)
    return range(get_band_index(center.z - z_extent), get_band_index(center.z + z_extent) + 1)


def compute_distance_km(start: Vector, end: Vector) -> float:
    """Returns the great-circle distance."""
    half_chord = math.dist(start, end) / 2
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, half_chord / EARTH_RADIUS_KM))


class SpatialGrid(Generic[ItemT]):
    """An in-memory index that finds the items within `radius_km` of a position."""

    def __init__(self, entries: Iterable[tuple[Vector, ItemT]], *, radius_km: float) -> None:
        self._radius_km = radius_km
        self._entries_by_cell: dict[Cell, list[tuple[Vector, ItemT]]] = defaultdict(list)
        for vector, item in entries:
            self._entries_by_cell[self._get_cell(vector)].append((vector, item))
        self._reachable_cells = {
            neighbor for cell in self._entries_by_cell for neighbor in self._list_neighbor_cells(cell)
        }

    def iterate_near(self, center: Vector) -> Iterator[ItemT]:
        center_cell = self._get_cell(center)
        if center_cell not in self._reachable_cells:
            return
        for cell in self._list_neighbor_cells(center_cell):
            for vector, item in self._entries_by_cell.get(cell, ()):
                if math.dist(center, vector) <= self._radius_km:
                    yield item

    def _get_cell(self, vector: Vector) -> Cell:
        size = self._radius_km
        return int(vector.x // size), int(vector.y // size), int(vector.z // size)

    @staticmethod
    def _list_neighbor_cells(cell: Cell) -> Iterator[Cell]:
        x, y, z = cell
        return product((x, x - 1, x + 1), (y, y - 1, y + 1), (z, z - 1, z + 1))
