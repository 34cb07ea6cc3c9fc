from rudel.dogs.member_views import MemberViewSet
from rudel.dogs.record_views import build_record_urls

urlpatterns = build_record_urls(MemberViewSet)
