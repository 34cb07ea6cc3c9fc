"""Changes to an account that show on each of its dogs."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rudel.accounts.email_codes import hash_email
from rudel.accounts.models import EmailCode, User
from rudel.accounts.sessions import lock_user
from rudel.common.live_updates import disconnect_devices
from rudel.dogs.writes import DogWrite, lock_dogs, open_dog_write
from rudel.notifications.services import delete_pushes
from rudel.workflows.dogs import delete_dog


def get_sorted_dog_ids(user: User) -> list[UUID]:
    """Includes the dogs that `user` has left, since their entries there still show the name."""
    return sorted(user.memberships.values_list("dog_id", flat=True))


@contextmanager
def open_account_write(user: User) -> Iterator[dict[UUID, DogWrite]]:
    """Locks every dog of `user`, then `user`, and yields a write for each dog id."""
    with transaction.atomic(), ExitStack() as stack:
        lock_dogs(get_sorted_dog_ids(user))
        lock_user(user)
        # Read the ids again: a dog may have been joined or deleted while this waited for the locks.
        yield {
            dog_id: stack.enter_context(open_dog_write(dog_id, actor=user))
            for dog_id in get_sorted_dog_ids(user)
        }


def update_account(user: User, *, fields: dict[str, Any]) -> User:
    with open_account_write(user) as writes:
        User.objects.filter(id=user.id).update(**fields)
        if "display_name" in fields:
            for membership in user.memberships.all():
                writes[membership.dog_id].mark_changed(membership)
        return User.objects.get(id=user.id)


def delete_account(user: User) -> None:
    """Deletes `user` with their dogs. Their entries on other dogs stay, without an author."""
    with open_account_write(user) as writes:
        for write in writes.values():
            if write.dog.owner_id == user.id:
                delete_dog(write)
            else:
                # SET_NULL changes every entry of `user` outside the change log.
                write.invalidate_cursors()
        delete_pushes(Q(dog_id__in=list(writes), named_user_ids__contains=str(user.id)))
        EmailCode.objects.filter(email_hash=hash_email(user.email)).delete()
        disconnect_devices(user.devices.values_list("id", flat=True))
        User.objects.filter(id=user.id).delete()
