from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandParser

from rudel.dogs.writes import open_dog_write
from rudel.health.models import Document, Symptom, Vaccination, VetVisit, WeightEntry
from rudel_dev.seeds.health import add_document


class Command(BaseCommand):
    help = (
        "Gives a dog one record a day in every health collection, for the benchmarks. Documents share a file."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("dog_id", type=UUID)
        parser.add_argument("day_count", type=int)

    def handle(self, *, dog_id: UUID, day_count: int, **options: Any) -> None:
        with open_dog_write(dog_id) as write:
            dog = write.dog
            instants = [write.now - timedelta(days=days) for days in range(day_count)]
            sample = add_document(write, title="Lab result", image_format="PDF")
            Document.objects.bulk_create(
                Document(
                    dog=dog,
                    title=sample.title,
                    mime=sample.mime,
                    size_bytes=sample.size_bytes,
                    storage_path=sample.storage_path,
                    created_at=at,
                )
                for at in instants[1:]
            )
            Symptom.objects.bulk_create(
                Symptom(dog=dog, at=at, kind="Limping", severity=2) for at in instants
            )
            Vaccination.objects.bulk_create(
                Vaccination(dog=dog, name=f"Vaccine {at.month}", given_on=at.date()) for at in instants
            )
            VetVisit.objects.bulk_create(
                VetVisit(dog=dog, at=at, clinic_name="Sample Practice", reason="Check-up") for at in instants
            )
            WeightEntry.objects.bulk_create(
                WeightEntry(dog=dog, on=at.date(), kg=20 + at.month) for at in instants
            )
            write.invalidate_cursors()
