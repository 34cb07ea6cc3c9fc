from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from rudel.accounts.models import Device
from rudel.common.live_updates import signal_users
from rudel.notifications.models import DeviceNotification, PushMessage


@dataclass(frozen=True, kw_only=True)
class PushSubject:
    """What a push is about, so that a tap can open it."""

    # The same in every attempt at one PushMessage.
    message_id: int
    dog_id: UUID
    kind: str
    record_id: UUID | None


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str, subject: PushSubject) -> None:
        """Delivers one push to the user's devices. Raising any exception schedules a retry."""


class DeviceQueueSender:
    """Needs no push gateway: queues the push for each device's next pull, and signals the open apps."""

    def send(self, user_id: UUID, title: str, body: str, subject: PushSubject) -> None:
        # The lock lasts until the job commits, so delete_pushes either precedes the insert or sees it.
        message = PushMessage.objects.select_for_update().filter(id=subject.message_id).first()
        if message is None:
            return
        DeviceNotification.objects.bulk_create(
            DeviceNotification(
                device=device,
                dog_id=subject.dog_id,
                kind=subject.kind,
                record_id=subject.record_id,
                title=title,
                body=body,
                named_user_ids=message.named_user_ids,
            )
            for device in Device.objects.filter_active().filter(user_id=user_id)
        )
        signal_users([user_id])


def create_push_sender() -> PushSender:
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    return sender
