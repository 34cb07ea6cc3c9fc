from rudel.dogs.record_views import build_record_urls
from rudel.schedule.views import MedicationViewSet, RoutineViewSet, TaskViewSet

urlpatterns = build_record_urls(RoutineViewSet, TaskViewSet, MedicationViewSet)
