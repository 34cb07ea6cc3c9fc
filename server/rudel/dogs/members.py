from datetime import date, datetime, timedelta

from rudel.accounts.models import User
from rudel.common.errors import ApiError, FieldError
from rudel.common.limits import MAX_MEMBERS_PER_DOG
from rudel.common.live_updates import signal_users
from rudel.dogs.access import select_membership
from rudel.dogs.models import Dog, Membership
from rudel.dogs.writes import DogWrite


def get_access_end(dog: Dog, ends_on: date | None) -> datetime | None:
    """Returns the instant at which the day `ends_on` is over in the dog's time zone."""
    return dog.get_day_start(ends_on + timedelta(days=1)) if ends_on else None


def check_end_date(write: DogWrite, ends_on: date | None) -> None:
    if ends_on and ends_on < write.today:
        raise FieldError("ends_on", "in_past", f"The date {ends_on} is before {write.today}.")


def check_member_limit(write: DogWrite) -> None:
    if len(write.memberships) >= MAX_MEMBERS_PER_DOG:
        raise ApiError(
            409,
            "member_limit_reached",
            f"Dog {write.dog.id} has {MAX_MEMBERS_PER_DOG} members.",
            params={"limit": MAX_MEMBERS_PER_DOG, "dog_name": write.dog.name},
        )


def check_is_active_caregiver(write: DogWrite, membership: Membership) -> None:
    if membership.role == Membership.Role.OWNER:
        raise ApiError(409, "member_is_owner", f"Member {membership.id} owns the dog.")
    if membership not in write.memberships:
        raise ApiError(409, "member_is_former", f"Member {membership.id} has left.")


def add_member(write: DogWrite, *, user: User, ends_on: date | None) -> Membership:
    """Adds `user` as a caregiver. A former member gets their row back, and with it their entries."""
    check_member_limit(write)
    membership, _ = Membership.objects.update_or_create(
        dog=write.dog,
        user=user,
        defaults={
            "role": Membership.Role.CAREGIVER,
            "joined_at": write.now,
            "ends_on": ends_on,
            "access_ends_at": get_access_end(write.dog, ends_on),
            "is_former": False,
        },
    )
    write.mark_changed(membership)
    signal_users([user.id])
    return membership


def remove_member(write: DogWrite, membership: Membership) -> None:
    """The owner removes a caregiver, or a caregiver leaves."""
    if membership.user_id != write.user.id:
        select_membership(write.memberships, user=write.user, dog_id=write.dog.id, owner_only=True)
    if membership.role == Membership.Role.OWNER:
        raise ApiError(409, "member_is_owner", "The owner must transfer the dog before leaving.")
    write.update_record(membership, is_former=True)


def set_end_date(write: DogWrite, membership: Membership, *, ends_on: date | None) -> Membership:
    check_is_active_caregiver(write, membership)
    check_end_date(write, ends_on)
    return write.update_record(membership, ends_on=ends_on, access_ends_at=get_access_end(write.dog, ends_on))


def update_access_ends(write: DogWrite) -> None:
    """Moves each sitter's end of access after the dog's time zone has changed."""
    for membership in write.memberships:
        if membership.ends_on:
            write.update_record(membership, access_ends_at=get_access_end(write.dog, membership.ends_on))


def transfer_ownership(write: DogWrite, membership: Membership) -> Membership:
    check_is_active_caregiver(write, membership)
    previous_owner = next(item for item in write.memberships if item.role == Membership.Role.OWNER)
    write.update_record(previous_owner, role=Membership.Role.CAREGIVER)
    write.update_record(write.dog, owner=membership.user)
    # The previous owner knows these codes and could use one to return after being removed.
    write.dog.invites.clear()
    return write.update_record(membership, role=Membership.Role.OWNER, ends_on=None, access_ends_at=None)
