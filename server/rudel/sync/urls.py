from django.urls import path

from rudel.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
