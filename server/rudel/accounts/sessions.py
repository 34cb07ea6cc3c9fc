from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from rudel.accounts.models import Device, User
from rudel.accounts.tokens import DeviceRevokedError, create_token
from rudel.common.errors import NotFoundError
from rudel.common.live_updates import disconnect_devices


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def create_session(user: User, *, device_name: str = "", locale: str | None = None) -> Session:
    if locale and locale != user.locale:
        user.locale = locale
        user.save(update_fields=["locale"])
    return Session(create_token(Device.objects.create(user=user, name=device_name)), user)


@transaction.atomic
def revoke_device(*, user: User, device_id: UUID) -> None:
    deleted_count, _ = Device.objects.filter(user=user, id=device_id).delete()
    if deleted_count == 0:
        raise NotFoundError(f"Device {device_id} was not found.")
    disconnect_devices([device_id])


def lock_user(user: User) -> User:
    """Locks and reloads `user`. Lock dogs first: their writes take a shared lock on the user row."""
    locked_user = User.objects.select_for_update().filter(id=user.id).first()
    if locked_user is None:
        raise DeviceRevokedError(f"User {user.id} was deleted.")
    return locked_user
