from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import get_random_string

from rudel.accounts.models import User
from rudel.common.errors import ApiError, LimitReachedError, NotFoundError
from rudel.dogs.access import select_membership
from rudel.dogs.members import check_end_date, check_member_limit, get_access_end
from rudel.dogs.models import Dog, Invite, Membership
from rudel.dogs.writes import DogWrite, open_dog_write

# Without 0, O, 1, I and L, which people confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITES_PER_DOG = 20


def get_invite_url(invite: Invite) -> str:
    return f"{settings.PUBLIC_URL.rstrip('/')}/invite/{invite.code}"


def generate_unused_code() -> str:
    while True:
        code = get_random_string(CODE_LENGTH, CODE_ALPHABET)
        if not Invite.objects.filter(code=code).exists():
            return code


def check_can_invite(write: DogWrite, *, ends_on: date | None) -> None:
    select_membership(write.memberships, user=write.user, dog_id=write.dog.id, owner_only=True)
    check_end_date(write, ends_on)
    check_member_limit(write)
    if Invite.objects.filter_open().filter(dogs=write.dog).count() >= MAX_OPEN_INVITES_PER_DOG:
        raise LimitReachedError("invite_limit_reached", limit=MAX_OPEN_INVITES_PER_DOG)


def create_invite(
    *, user: User, dog_ids: set[UUID], id: UUID | None = None, ends_on: date | None = None
) -> Invite:
    """Call it in a transaction that has locked `dog_ids`."""
    expires_at = timezone.now() + INVITE_LIFETIME
    for dog_id in dog_ids:
        with open_dog_write(dog_id, actor=user) as write:
            check_can_invite(write, ends_on=ends_on)
            expires_at = min(expires_at, get_access_end(write.dog, ends_on) or expires_at)

    invite = Invite.objects.create(
        id=id or uuid4(), code=generate_unused_code(), ends_on=ends_on, created_by=user, expires_at=expires_at
    )
    invite.dogs.set(Dog.objects.filter(id__in=dog_ids))
    return invite


def revoke_invite(write: DogWrite, *, invite_id: UUID) -> None:
    """Revokes the invite for all of its dogs. One dog's lock suffices, since accepting takes every one."""
    invite = write.dog.invites.filter(id=invite_id).first()
    if invite is None:
        raise NotFoundError(f"Invite {invite_id} was not found.")
    check_is_unused(invite)
    invite.delete()


def check_is_unused(invite: Invite) -> None:
    if invite.used_at:
        raise ApiError(409, "invite_used", f"Invite {invite.id} was used.")


@dataclass(frozen=True)
class InviteOffer:
    """An invite as one user sees it."""

    invite: Invite
    # The invite's dogs, oldest first.
    dogs: list[Dog]
    # Those of `dogs` that the user is not a member of.
    new_dogs: list[Dog]


def get_invite_offer(*, user: User, code: str) -> InviteOffer:
    """Raises for an unknown `code`, and for a used or expired one unless `user` has all of its dogs."""
    invite = Invite.objects.filter(code=code).select_related("created_by").first()
    dogs = list(invite.dogs.order_by("created_at")) if invite else []
    if invite is None or not dogs:
        raise ApiError(404, "invite_not_found", "No invite has this code.")

    joined_dog_ids = set(
        Membership.objects.filter_active().filter(user=user).values_list("dog_id", flat=True)
    )
    new_dogs = [dog for dog in dogs if dog.id not in joined_dog_ids]
    if new_dogs:
        check_is_unused(invite)
        if invite.expires_at <= timezone.now():
            raise ApiError(409, "invite_expired", f"Invite {invite.id} has expired.")
    return InviteOffer(invite=invite, dogs=dogs, new_dogs=new_dogs)
