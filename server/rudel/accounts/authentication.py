from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from rudel.accounts.models import Device, User
from rudel.accounts.tokens import authenticate_token


class DeviceAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Device] | None:
        scheme, _, raw_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        device = authenticate_token(raw_token)
        return device.user, device

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_device(request: Request) -> Device:
    return cast(Device, request.auth)


def get_user(request: Request) -> User:
    return get_device(request).user
