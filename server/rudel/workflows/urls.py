from django.urls import path
from rest_framework.routers import SimpleRouter

from rudel.workflows.account_views import AcceptInviteView, ExportView, MeView, PreviewInviteView
from rudel.workflows.dog_views import DogViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("dogs", DogViewSet, basename="dogs")

urlpatterns = [
    *router.urls,
    path("me", MeView.as_view()),
    path("me/export", ExportView.as_view()),
    path("invites/preview", PreviewInviteView.as_view()),
    path("invites/accept", AcceptInviteView.as_view()),
]
