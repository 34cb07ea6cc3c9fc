"""Reads OpenStreetMap elements from Overpass JSON and GeoJSON."""

import hashlib
import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

Position = tuple[float, float]


class ClinicFileError(Exception):
    pass


@dataclass(frozen=True)
class OsmElement:
    id: str
    tags: dict[str, str]
    # (lat, lng); None when the file holds no geometry for the element.
    position: Position | None


def read_veterinary_elements(path: Path) -> list[OsmElement]:
    try:
        document = json.loads(path.read_bytes())
    except OSError as error:
        raise ClinicFileError(f"{path} cannot be read: {error.strerror}.") from error
    except (ValueError, RecursionError) as error:
        raise ClinicFileError(f"{path} is not valid JSON: {error}.") from error

    if not isinstance(document, dict) or not {"elements", "features"} & document.keys():
        raise ClinicFileError(f'{path} has neither "elements" (Overpass JSON) nor "features" (GeoJSON).')
    # Overpass answers a timeout with status 200, the elements found so far and a remark.
    if "error" in str(document.get("remark")):
        raise ClinicFileError(f"{path} is incomplete. Overpass reported: {document['remark']}")
    try:
        elements = list(read_overpass(document) if "elements" in document else read_geojson(document))
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError) as error:
        raise ClinicFileError(f"{path} has a malformed element: {type(error).__name__}: {error}.") from error
    if not elements:
        raise ClinicFileError(f"{path} has no element tagged amenity=veterinary.")
    return elements


def read_overpass(document: dict[str, Any]) -> Iterator[OsmElement]:
    elements_by_key = {(element["type"], element["id"]): element for element in document["elements"]}

    def list_positions(element: dict[str, Any]) -> list[Position]:
        if element.get("lat") is not None:
            return [parse_position(element["lat"], element["lon"])]
        if "center" in element:
            return list_positions(element["center"])
        if "bounds" in element:
            bounds = element["bounds"]
            return [parse_position(bounds[f"{end}lat"], bounds[f"{end}lon"]) for end in ("min", "max")]
        part_keys = [("node", node_id) for node_id in element.get("nodes", [])]
        part_keys += [(member["type"], member["ref"]) for member in element.get("members", [])]
        parts = [elements_by_key[key] for key in part_keys if key in elements_by_key and key[0] != "relation"]
        return [position for part in parts for position in list_positions(part)]

    for element in document["elements"]:
        tags = clean_tags(element.get("tags") or {})
        if is_veterinary(tags):
            element_id = build_element_id(f"{element['type']}/{element['id']}")
            try:
                position = compute_center(list_positions(element))
            except ValueError as error:
                raise ValueError(f"{element_id}: {error}") from error
            yield OsmElement(element_id, tags, position)


def read_geojson(document: dict[str, Any]) -> Iterator[OsmElement]:
    for feature in document["features"]:
        properties = feature.get("properties") or {}
        tags = clean_tags(properties.get("tags") or properties)
        if is_veterinary(tags):
            position = compute_center(flatten_coordinates((feature.get("geometry") or {}).get("coordinates")))
            reference = feature.get("id") or properties.get("@id") or properties.get("id")
            yield OsmElement(build_element_id(str(reference), tags.get("name"), position), tags, position)


def flatten_coordinates(coordinates: Any) -> list[Position]:
    if not coordinates:
        return []
    if isinstance(coordinates[0], list):
        return [position for part in coordinates for position in flatten_coordinates(part)]
    return [parse_position(coordinates[1], coordinates[0])]


def parse_position(lat: Any, lng: Any) -> Position:
    position = float(lat), float(lng)
    if not (abs(position[0]) <= 90 and abs(position[1]) <= 180):
        raise ValueError(f"latitude {lat} or longitude {lng} is out of range")
    return position


def compute_center(positions: list[Position]) -> Position | None:
    """Returns the center of the bounding box, as Overpass does for `out center`."""
    if not positions:
        return None
    lats, lngs = zip(*positions, strict=True)
    return round((min(lats) + max(lats)) / 2, 7), round((min(lngs) + max(lngs)) / 2, 7)


def build_element_id(reference: str, *identifying_values: object) -> str:
    """Turns "node/1" into "node-1"; any other `reference` gives a hash."""
    if re.fullmatch(r"(node|way|relation)/[0-9]{1,20}", reference):
        return reference.replace("/", "-")
    return hashlib.sha256(repr((reference, identifying_values)).encode()).hexdigest()[:32]


def clean_tags(tags: dict[str, Any]) -> dict[str, str]:
    values = {key: " ".join(str(value).split()) for key, value in tags.items() if value is not None}
    return {key: value for key, value in values.items() if value}


def is_veterinary(tags: dict[str, str]) -> bool:
    return "veterinary" in re.split(r" ?; ?", tags.get("amenity", "").lower())
