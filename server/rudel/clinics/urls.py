from rudel.clinics.contact_views import ContactViewSet
from rudel.dogs.record_views import build_record_urls

urlpatterns = build_record_urls(ContactViewSet)
