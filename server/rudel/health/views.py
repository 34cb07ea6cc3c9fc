from typing import Any

from rudel.dogs.record_views import RecordViewSet
from rudel.dogs.writes import DogWrite
from rudel.health.models import Symptom, Vaccination, VetVisit, WeightEntry
from rudel.health.symptoms import create_symptom, delete_symptom, update_symptom
from rudel.health.sync_collections import SYMPTOMS, VACCINATIONS, VET_VISITS, WEIGHTS
from rudel.health.vaccinations import create_vaccination, delete_vaccination, update_vaccination


class VaccinationViewSet(RecordViewSet[Vaccination]):
    collection = VACCINATIONS

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Vaccination:
        return create_vaccination(write, fields=fields)

    def update_record(self, write: DogWrite, record: Vaccination, fields: dict[str, Any]) -> Vaccination:
        return update_vaccination(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: Vaccination) -> None:
        delete_vaccination(write, record)


class VetVisitViewSet(RecordViewSet[VetVisit]):
    collection = VET_VISITS


class SymptomViewSet(RecordViewSet[Symptom]):
    collection = SYMPTOMS

    def create_record(self, write: DogWrite, fields: dict[str, Any]) -> Symptom:
        return create_symptom(write, fields=fields)

    def update_record(self, write: DogWrite, record: Symptom, fields: dict[str, Any]) -> Symptom:
        return update_symptom(write, record, fields=fields)

    def delete_record(self, write: DogWrite, record: Symptom) -> None:
        delete_symptom(write, record)


class WeightViewSet(RecordViewSet[WeightEntry]):
    collection = WEIGHTS
