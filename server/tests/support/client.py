from django.db import connection
from django.test import TestCase
from rest_framework.test import APIClient

from rudel.accounts.models import Device
from rudel.accounts.tokens import create_token


class ApiClient(APIClient):
    """Sends JSON to paths under /api/v1, and runs on_commit callbacks inside a test's transaction too."""

    default_format = "json"

    def generic(self, method, path, *args, **kwargs):
        return super().generic(method, f"/api/v1{path}", *args, **kwargs)

    def request(self, **kwargs):
        if not connection.in_atomic_block:
            return super().request(**kwargs)
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


class UserClient(ApiClient):
    """A signed-in phone. It stays valid wherever a test moves the clock."""

    def __init__(self, user):
        super().__init__()
        self.user = user
        self.device = Device.objects.create(user=user, last_seen_at="2100-01-01T00:00:00Z")

    def request(self, **kwargs):
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(self.device)}")
        return super().request(**kwargs)
