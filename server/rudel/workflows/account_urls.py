from django.urls import path

from rudel.workflows.account_views import MeView

urlpatterns = [path("me", MeView.as_view())]
