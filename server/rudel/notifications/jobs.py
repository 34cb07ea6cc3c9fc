import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from rudel.accounts.models import DEVICE_IDLE_TIMEOUT
from rudel.dogs.models import Membership
from rudel.notifications.models import DeviceNotification, PushMessage, PushToken
from rudel.notifications.senders import PushSender, PushSubject, create_push_sender

logger = logging.getLogger(__name__)

# After this, a message whose worker died is due again.
CLAIM_TIMEOUT = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_BACKOFF_EXPONENT = 8
NOTIFICATION_RETENTION = timedelta(days=3)


@shared_task
def send_push_messages() -> None:
    """Sends every due PushMessage. It runs after each write that adds one, and periodically for retries."""
    sender = create_push_sender()
    while message := claim_next_message():
        send_message(sender, message)


@transaction.atomic
def claim_next_message() -> PushMessage | None:
    """Defers a due message instead of keeping it locked, since no write may wait for the PushSender."""
    now = timezone.now()
    due_messages = PushMessage.objects.filter(next_attempt_at__lte=now).order_by("next_attempt_at", "id")
    message = due_messages.select_for_update(skip_locked=True).first()
    if message:
        message.next_attempt_at = now + CLAIM_TIMEOUT
        message.save(update_fields=["next_attempt_at"])
    return message


def send_message(sender: PushSender, message: PushMessage) -> None:
    # A queryset, because a write may have withdrawn the row since it was claimed.
    stored_message = PushMessage.objects.filter(id=message.id)
    try:
        with transaction.atomic():
            send_to_member(sender, message)
            stored_message.delete()
    except Exception as error:
        logger.warning("PushMessage %s failed with %s", message.id, type(error).__name__)
        retry_delay = FIRST_RETRY_DELAY * 2 ** min(message.attempt_count, MAX_BACKOFF_EXPONENT)
        stored_message.update(
            next_attempt_at=timezone.now() + retry_delay, attempt_count=message.attempt_count + 1
        )


def send_to_member(sender: PushSender, message: PushMessage) -> None:
    if Membership.objects.filter_active().filter(dog_id=message.dog_id, user_id=message.user_id).exists():
        subject = PushSubject(
            message_id=message.id, dog_id=message.dog_id, kind=message.kind, record_id=message.record_id
        )
        sender.send(message.user_id, message.title, message.body, subject)


@shared_task
def prune_notifications() -> None:
    now = timezone.now()
    PushMessage.objects.filter(created_at__lt=now - NOTIFICATION_RETENTION).delete()
    DeviceNotification.objects.filter(created_at__lt=now - NOTIFICATION_RETENTION).delete()
    PushToken.objects.filter(device__last_seen_at__lte=now - DEVICE_IDLE_TIMEOUT).delete()
