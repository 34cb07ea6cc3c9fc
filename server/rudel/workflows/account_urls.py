from django.urls import path

from rudel.workflows.account_views import AcceptInviteView, ExportView, MeView

urlpatterns = [
    path("me", MeView.as_view()),
    path("me/export", ExportView.as_view()),
    path("invites/accept", AcceptInviteView.as_view()),
]
