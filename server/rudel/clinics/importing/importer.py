from dataclasses import dataclass, field
from pathlib import Path

from django.db import transaction
from django.utils import timezone

from rudel.clinics.geometry import convert_to_vector
from rudel.clinics.importing.clinic_rows import ClinicBuilder
from rudel.clinics.importing.osm_files import ClinicFileError, OsmElement, read_veterinary_elements
from rudel.clinics.importing.place_rows import ClinicAddress, build_places
from rudel.clinics.importing.tags import find_exclusion_reason
from rudel.clinics.importing.towns import select_towns
from rudel.clinics.models import Clinic, Place

BATCH_SIZE = 2000


@dataclass
class ImportReport:
    clinics: list[Clinic] = field(default_factory=list)
    duplicate_count: int = 0
    place_count: int = 0
    exclusion_reasons_by_id: dict[str, str] = field(default_factory=dict)


def import_clinics(paths: list[Path]) -> ImportReport:
    """Replaces the clinic list and the place index. After an error, both are unchanged."""
    report = ImportReport()
    elements = select_elements(paths, report)
    towns = select_towns([convert_to_vector(*element.position) for element in elements if element.position])
    builder = ClinicBuilder(towns.covered, timezone.now())
    report.clinics = [builder.build_clinic(element) for element in elements]
    addresses = [
        ClinicAddress(clinic, element.tags.get("addr:postcode"), element.tags.get("addr:city"))
        for clinic, element in zip(report.clinics, elements, strict=True)
    ]
    places = build_places(towns, addresses)
    report.place_count = len({place.rank for place in places})

    with transaction.atomic():
        Clinic.objects.all().delete()
        Place.objects.all().delete()
        Clinic.objects.bulk_create(report.clinics, batch_size=BATCH_SIZE)
        Place.objects.bulk_create(places, batch_size=BATCH_SIZE)
    return report


def select_elements(paths: list[Path], report: ImportReport) -> list[OsmElement]:
    """Returns the usable elements of all `paths`; of two with the same id, the later one wins."""
    all_elements = [element for path in paths for element in read_veterinary_elements(path)]
    elements_by_id = {element.id: element for element in all_elements}
    report.duplicate_count = len(all_elements) - len(elements_by_id)

    elements = []
    for element in elements_by_id.values():
        reason = find_exclusion_reason(element.tags) if element.position else "has no coordinates in the file"
        if reason:
            report.exclusion_reasons_by_id[element.id] = reason
        else:
            elements.append(element)
    if not elements:
        element_id, reason = next(iter(report.exclusion_reasons_by_id.items()))
        raise ClinicFileError(f"No clinic is usable; for example, {element_id} {reason}.")
    return elements
