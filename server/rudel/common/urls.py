from django.urls import path

from rudel.common.views import HealthCheckView

urlpatterns = [path("health-check", HealthCheckView.as_view())]
