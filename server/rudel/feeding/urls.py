from rudel.dogs.record_views import build_record_urls
from rudel.feeding.views import FeedingViewSet

urlpatterns = build_record_urls(FeedingViewSet)
