from django.urls import path

from rudel.dogs.invite_views import InviteListView, InviteView
from rudel.dogs.member_views import MemberViewSet
from rudel.dogs.record_views import build_record_urls

urlpatterns = [
    *build_record_urls(MemberViewSet),
    path("dogs/<uuid:dog_id>/invites", InviteListView.as_view()),
    path("dogs/<uuid:dog_id>/invites/<uuid:id>", InviteView.as_view()),
]
