from django.urls import path

from rudel.dogs.record_views import build_record_urls
from rudel.health.document_views import DocumentViewSet
from rudel.health.photo_views import DogPhotoView
from rudel.health.views import SymptomViewSet, VaccinationViewSet, VetVisitViewSet, WeightViewSet

urlpatterns = [
    *build_record_urls(VaccinationViewSet, VetVisitViewSet, SymptomViewSet, WeightViewSet, DocumentViewSet),
    path("dogs/<uuid:dog_id>/photo", DogPhotoView.as_view()),
]
