from django.urls import include, path

API_APPS = [
    "common",
    "accounts",
    "dogs",
    "notifications",
    "schedule",
    "feeding",
    "activity",
    "health",
    "clinics",
    "sync",
    "workflows",
]

urlpatterns = [
    *(path("api/v1/", include(f"rudel.{app}.urls")) for app in API_APPS),
    path("", include("rudel.workflows.site_urls")),
]

handler400 = "rudel.common.exception_handling.render_bad_request"
handler404 = "rudel.common.exception_handling.render_not_found"
handler500 = "rudel.common.exception_handling.render_server_error"
