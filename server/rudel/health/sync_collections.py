from typing import Any

from rudel.dogs.collection import Collection
from rudel.health.models import Document, Symptom, Vaccination, VetVisit, WeightEntry
from rudel.health.serializers import (
    DocumentSerializer,
    SymptomSerializer,
    VaccinationSerializer,
    VetVisitSerializer,
    WeightSerializer,
)

VACCINATIONS = Collection(
    queryset=Vaccination.objects.all(), serializer_class=VaccinationSerializer, time_field="given_on"
)
VET_VISITS = Collection(queryset=VetVisit.objects.all(), serializer_class=VetVisitSerializer, time_field="at")
SYMPTOMS = Collection(queryset=Symptom.objects.all(), serializer_class=SymptomSerializer, time_field="at")
WEIGHTS = Collection(queryset=WeightEntry.objects.all(), serializer_class=WeightSerializer, time_field="on")
DOCUMENTS = Collection(
    queryset=Document.objects.all(), serializer_class=DocumentSerializer, time_field="created_at"
)

COLLECTIONS: list[Collection[Any]] = [VACCINATIONS, VET_VISITS, SYMPTOMS, WEIGHTS, DOCUMENTS]
