from io import BytesIO
from itertools import cycle

from PIL import Image, ImageDraw

from rudel.dogs.writes import DogWrite, open_dog_write
from rudel.health.documents import create_document, save_document_files
from rudel.health.models import Document, Symptom, Vaccination, VetVisit, WeightEntry
from rudel.health.uploads.storage import stage_files
from rudel.health.vaccination_tasks import refresh_vaccination_tasks
from rudel_dev.seeds.history import get_date, get_instant, pick_member
from rudel_dev.seeds.household import Household

CURRENT_KG_BY_BREED = {"Golden Retriever": 28.4, "Beagle": 10.8}
# Added to the current weight, from this month backwards.
MONTHLY_KG_OFFSETS = [0, 0.3, 0.6, 0.9, 1.4, 1.2, 1.0, 0.5]
# Name, days since it was given, days until it is due.
VACCINATIONS = [("Rabies", 309, 787), ("Leptospirosis", 355, 10), ("Leptospirosis", 720, -355)]
SYMPTOMS = [
    ("Limping", 2, "Left hind leg, after the long walk"),
    ("Itching", 1, None),
    ("Vomiting", 3, "Twice in the morning, ate normally in the evening"),
]
PAST_VISITS = [
    ("Hip check-up", "Mild stiffness on the left. Keep walks even and watch the weight."),
    ("Ear infection", "Drops for a week, ears clear at the follow-up."),
    ("Annual check-up", None),
]


def seed_health(household: Household) -> None:
    for dog in household.dogs:
        with open_dog_write(dog.id, actor=household.owner) as write:
            seed_weights(write, history_days=household.history_days)
            seed_symptoms(write, household)
            seed_vet_visits(write, history_days=household.history_days)
            add_document(write, title="Sample blood panel", image_format="PDF")
            certificate = add_document(write, title="Sample vaccination record", image_format="JPEG")
            seed_vaccinations(write, certificate)


def seed_weights(write: DogWrite, *, history_days: int) -> None:
    current_kg = CURRENT_KG_BY_BREED[write.dog.breed or ""]
    WeightEntry.objects.bulk_create(
        WeightEntry(dog=write.dog, on=get_date(write, days_ago=days), kg=round(current_kg + offset, 1))
        for days, offset in zip(range(6, max(history_days, 170), 30), cycle(MONTHLY_KG_OFFSETS))
    )


def seed_symptoms(write: DogWrite, household: Household) -> None:
    entries = zip(range(2, household.history_days, 12), cycle(SYMPTOMS))
    Symptom.objects.bulk_create(
        Symptom(
            dog=write.dog,
            user=pick_member(household),
            at=get_instant(write, days_ago=days, hour=18, minute=30),
            kind=kind,
            severity=severity,
            note=note,
        )
        for days, (kind, severity, note) in entries
    )


def seed_vet_visits(write: DogWrite, *, history_days: int) -> None:
    past_visits = zip(range(5, max(history_days, 170), 75), cycle(PAST_VISITS))
    VetVisit.objects.bulk_create(
        VetVisit(
            dog=write.dog,
            at=get_instant(write, days_ago=days, hour=10, minute=30),
            clinic_name="Sample Practice",
            reason=reason,
            notes=notes,
        )
        for days, (reason, notes) in [(-6, ("Follow-up", None)), *past_visits]
    )


def seed_vaccinations(write: DogWrite, certificate: Document) -> None:
    Vaccination.objects.bulk_create(
        Vaccination(
            dog=write.dog,
            name=name,
            given_on=get_date(write, days_ago=days_since_given),
            due_on=get_date(write, days_ago=-days_until_due),
            document=certificate if name == "Rabies" else None,
        )
        for name, days_since_given, days_until_due in VACCINATIONS
    )
    refresh_vaccination_tasks(write)


def add_document(write: DogWrite, *, title: str, image_format: str) -> Document:
    with stage_files(write.dog.id, records=Document.objects.all(), path_field="storage_path") as save_file:
        fields = save_document_files(draw_page(title, image_format=image_format), save_file)
        return create_document(write, fields=fields | {"title": title})


def draw_page(title: str, *, image_format: str) -> bytes:
    page = Image.new("RGB", (620, 877), "#fbfaf4")
    canvas = ImageDraw.Draw(page)
    canvas.rectangle((0, 0, 620, 200), fill="#1f5f9e")
    canvas.text((48, 130), title, fill="white", font_size=36)
    for index, top in enumerate(range(260, 800, 60)):
        canvas.rounded_rectangle((48, top, 572 - index % 3 * 110, top + 16), radius=8, fill="#d5d9d2")
    output = BytesIO()
    page.save(output, image_format)
    return output.getvalue()
