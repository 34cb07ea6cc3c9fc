from typing import Any

from rudel.common.errors import FieldError
from rudel.dogs.writes import DogWrite
from rudel.health.models import Document, Vaccination
from rudel.health.vaccination_tasks import delete_task, refresh_vaccination_tasks


def create_vaccination(write: DogWrite, *, fields: dict[str, Any]) -> Vaccination:
    validate_fields(write, fields)
    vaccination = write.create_record(Vaccination, **fields)
    return refresh_vaccination_tasks(write)[vaccination.id]


def update_vaccination(write: DogWrite, vaccination: Vaccination, *, fields: dict[str, Any]) -> Vaccination:
    validate_fields(write, {"given_on": vaccination.given_on, "due_on": vaccination.due_on} | fields)
    write.update_record(vaccination, **fields)
    return refresh_vaccination_tasks(write)[vaccination.id]


def delete_vaccination(write: DogWrite, vaccination: Vaccination) -> None:
    delete_task(write, vaccination)
    write.delete_record(vaccination)
    refresh_vaccination_tasks(write)


def validate_fields(write: DogWrite, fields: dict[str, Any]) -> None:
    if fields.get("due_on") and fields["due_on"] <= fields["given_on"]:
        raise FieldError(
            "due_on", "due_before_given", f"It must be later than given_on {fields['given_on']}."
        )
    if fields.get("document_id"):
        write.get_referenced_record(Document, fields["document_id"], field="document_id")
