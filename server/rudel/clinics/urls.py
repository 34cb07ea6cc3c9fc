from django.urls import path

from rudel.clinics.contact_views import ContactViewSet
from rudel.clinics.search_views import ClinicHoursView, ClinicListView, PlaceListView
from rudel.dogs.record_views import build_record_urls

urlpatterns = [
    path("clinics", ClinicListView.as_view()),
    path("clinics/<slug:id>/hours", ClinicHoursView.as_view()),
    path("places", PlaceListView.as_view()),
    *build_record_urls(ContactViewSet),
]
