from rudel.activity.views import ActivityViewSet, BadgeViewSet, ChallengeViewSet
from rudel.dogs.record_views import build_record_urls

urlpatterns = build_record_urls(ActivityViewSet, ChallengeViewSet, BadgeViewSet)
