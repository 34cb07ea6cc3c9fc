"""Changes to a dog that other apps react to."""

from datetime import datetime
from typing import Any

from django.db.models import Q

from rudel.accounts.models import User
from rudel.activity.services import apply_goal_change, initialize_progress, rebuild_progress
from rudel.common.errors import FieldError, LimitReachedError
from rudel.common.limits import MAX_DOGS_PER_USER
from rudel.dogs.files import delete_dog_directory_after_commit
from rudel.dogs.members import update_access_ends
from rudel.dogs.models import Dog, DogRevision, Membership
from rudel.dogs.serializers import MAX_LIST_LENGTH
from rudel.dogs.writes import DogWrite, open_dog_write
from rudel.health.vaccination_tasks import refresh_vaccination_tasks
from rudel.notifications.services import delete_pushes
from rudel.schedule.routines import refresh_schedule

TEXT_LIST_FIELDS = ("allergies", "conditions")


def check_dog_limit(user: User) -> None:
    if Membership.objects.filter_active().filter(user=user).count() >= MAX_DOGS_PER_USER:
        raise LimitReachedError("dog_limit_reached", limit=MAX_DOGS_PER_USER)


def create_dog(*, owner: User, fields: dict[str, Any]) -> Dog:
    """Call it in a transaction that has locked `owner`, which keeps the dog limit exact."""
    check_dog_limit(owner)
    text_lists = {name: edit_text_list([], additions=fields.get(name, [])) for name in TEXT_LIST_FIELDS}
    dog = Dog.objects.create(owner=owner, **(fields | text_lists))
    DogRevision.objects.create(dog=dog)
    membership = Membership.objects.create(dog=dog, user=owner, role=Membership.Role.OWNER)
    with open_dog_write(dog.id, actor=owner) as write:
        write.mark_changed(dog, membership)
        initialize_progress(write)
    return dog


def update_dog(write: DogWrite, *, fields: dict[str, Any]) -> Dog:
    for name in TEXT_LIST_FIELDS:
        fields[name] = edit_text_list(
            getattr(write.dog, name),
            additions=fields.pop(f"add_{name}", []),
            removals=fields.pop(f"remove_{name}", []),
        )
        if len(fields[name]) > MAX_LIST_LENGTH:
            raise FieldError(f"add_{name}", "max_length", f"A dog has at most {MAX_LIST_LENGTH} {name}.")

    previous_goal_min, previous_time_zone = write.dog.daily_activity_goal_min, write.dog.time_zone
    dog = write.update_record(write.dog, **fields)
    if dog.daily_activity_goal_min != previous_goal_min:
        apply_goal_change(write, previous_goal_min=previous_goal_min)
    if dog.time_zone != previous_time_zone:
        update_access_ends(write)
        refresh_schedule(write)
        rebuild_progress(write)
    return dog


def edit_text_list(items: list[str], *, additions: list[str], removals: list[str] | None = None) -> list[str]:
    """Removes `removals`, then appends the new `additions`. Items that differ only in case are equal."""
    removed_keys = {item.casefold() for item in removals or []}
    items_by_key = {item.casefold(): item for item in items if item.casefold() not in removed_keys}
    for item in additions:
        items_by_key.setdefault(item.casefold(), item)
    return list(items_by_key.values())


def archive_dog(write: DogWrite) -> Dog:
    return set_archived_at(write, write.dog.archived_at or write.now)


def restore_dog(write: DogWrite) -> Dog:
    return set_archived_at(write, None)


def set_archived_at(write: DogWrite, archived_at: datetime | None) -> Dog:
    write.update_record(write.dog, archived_at=archived_at)
    refresh_schedule(write)
    refresh_vaccination_tasks(write)
    return write.dog


def delete_dog(write: DogWrite) -> None:
    delete_dog_directory_after_commit(write.dog.id)
    # The cascade could miss a push that is being queued for a device.
    delete_pushes(Q(dog=write.dog))
    write.delete_dog()
