from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from rudel.accounts.models import DEVICE_IDLE_TIMEOUT, Device
from rudel.common.errors import ApiError

DEVICE_CLAIM = "device_id"
LAST_SEEN_RESOLUTION = timedelta(hours=1)


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


class DeviceRevokedError(UnauthorizedError):
    def __init__(self, message: str) -> None:
        super().__init__("device_revoked", message)


def create_token(device: Device) -> str:
    token = AccessToken()
    token[DEVICE_CLAIM] = str(device.id)
    return str(token)


def authenticate_token(raw_token: str) -> Device:
    """Returns the device that `raw_token` names, with its user loaded."""
    try:
        device_id = AccessToken(raw_token)[DEVICE_CLAIM]  # type: ignore[arg-type]
    except TokenError:
        raise UnauthorizedError("token_expired", "The token is expired or invalid.") from None

    try:
        device = Device.objects.select_related("user").get(id=device_id)
    except Device.DoesNotExist:
        raise DeviceRevokedError(f"Device {device_id} was signed out.") from None

    now = timezone.now()
    idle_duration = now - device.last_seen_at
    if idle_duration >= DEVICE_IDLE_TIMEOUT:
        raise UnauthorizedError(
            "token_expired", f"Device {device_id} was idle for {idle_duration.days} days."
        )
    if idle_duration >= LAST_SEEN_RESOLUTION:
        Device.objects.filter(id=device.id).update(last_seen_at=now)
    return device
