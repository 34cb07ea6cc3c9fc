from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rudel.accounts.models import Device, User
from rudel.common.localization import LocalizedText
from rudel.dogs.writes import DogWrite
from rudel.notifications.jobs import send_push_messages
from rudel.notifications.models import DeviceNotification, PushMessage, PushToken


@dataclass(frozen=True, kw_only=True)
class PushTemplate:
    kind: str
    title: LocalizedText
    body: LocalizedText


def queue_push(
    write: DogWrite,
    template: PushTemplate,
    *,
    values: dict[str, object],
    record_id: UUID | None = None,
    user_ids: Collection[UUID] | None = None,
    named_users: Sequence[User] = (),
) -> None:
    """Queues a push in each recipient's language, for `user_ids` or else for all members but the actor.

    A value that is a LocalizedText is rendered in that language too. Pass no display name in `values`:
    `named_users` fills the placeholder `{user_names}`.
    """
    if user_ids is None:
        actor_id = write.actor.id if write.actor else None
        user_ids = [membership.user_id for membership in write.memberships if membership.user_id != actor_id]
    if not user_ids:
        return

    if named_users:
        values = values | {"user_names": ", ".join(user.display_name for user in named_users)}
    messages = []
    for user_id, locale in User.objects.filter(id__in=user_ids).values_list("id", "locale"):
        local_values = {
            name: value.render(locale) if isinstance(value, LocalizedText) else value
            for name, value in values.items()
        }
        messages.append(
            PushMessage(
                user_id=user_id,
                dog=write.dog,
                kind=template.kind,
                record_id=record_id,
                title=template.title.render(locale, **local_values),
                body=template.body.render(locale, **local_values),
                named_user_ids=[str(user.id) for user in named_users],
            )
        )
    PushMessage.objects.bulk_create(messages)
    transaction.on_commit(send_push_messages.delay, robust=True)


def withdraw_pushes(write: DogWrite, *, record_id: UUID, kind: str | None = None) -> None:
    """Deletes the undelivered pushes about `record_id`, or those of `kind`, once they are untrue."""
    kind_filter = Q(kind=kind) if kind else Q()
    delete_pushes(Q(dog=write.dog, record_id=record_id) & kind_filter)


def delete_pushes(push_filter: Q) -> None:
    """Deletes the undelivered pushes that match `push_filter`, including one that is being sent."""
    # In this order, since a PushMessage can become a DeviceNotification until it is deleted.
    for pushes in (PushMessage.objects, DeviceNotification.objects):
        # Delete by primary key: locking a secondary index first deadlocks with whatever holds the row.
        push_ids: list[Any] = list(pushes.filter(push_filter).values_list("id", flat=True))
        pushes.filter(id__in=push_ids).delete()


@transaction.atomic
def register_push_token(*, device: Device, token: str, platform: str) -> None:
    # A phone keeps its token when another user signs in on it, and must stop getting the first user's pushes.
    PushToken.objects.filter(token=token).exclude(device=device).delete()
    PushToken.objects.update_or_create(
        device=device, defaults={"user": device.user, "token": token, "platform": platform}
    )
