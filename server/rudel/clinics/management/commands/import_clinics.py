from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from rudel.clinics.importing.importer import import_clinics
from rudel.clinics.importing.osm_files import ClinicFileError


class Command(BaseCommand):
    help = "Replaces the clinic list and the place index with OpenStreetMap amenity=veterinary data."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", metavar="FILE", nargs="+", type=Path, help="Overpass JSON or GeoJSON")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            report = import_clinics(options["paths"])
        except ClinicFileError as error:
            raise CommandError(f"{error} The clinic list is unchanged.") from error

        for element_id, reason in report.exclusion_reasons_by_id.items():
            self.stdout.write(f"Left out: {element_id} {reason}.")
        clinics = report.clinics
        counts = {
            "Clinics imported": len(clinics),
            "  with a phone number": sum(
                bool(clinic.phones or clinic.emergency_phones) for clinic in clinics
            ),
            "  with readable hours": sum(bool(clinic.hours_expression) for clinic in clinics),
            "  with unreadable hours": sum(
                bool(clinic.opening_hours and not clinic.hours_expression) for clinic in clinics
            ),
            "  with emergency service": sum(clinic.is_emergency for clinic in clinics),
            "Left out": len(report.exclusion_reasons_by_id),
            "Duplicates merged": report.duplicate_count,
            "Places indexed": report.place_count,
        }
        for label, count in counts.items():
            self.stdout.write(f"{label}: {count}")
