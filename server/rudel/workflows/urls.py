from rest_framework.routers import SimpleRouter

from rudel.workflows import account_urls
from rudel.workflows.dog_views import DogViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("dogs", DogViewSet, basename="dogs")

urlpatterns = [*router.urls, *account_urls.urlpatterns]
