from datetime import date, timedelta
from uuid import UUID, uuid4

from django.conf import settings
from django.utils.crypto import get_random_string

from rudel.common.errors import ApiError, LimitReachedError, NotFoundError
from rudel.dogs.members import add_member, check_end_date, check_member_limit, get_access_end
from rudel.dogs.models import Invite, Membership
from rudel.dogs.writes import DogWrite

# Without 0, O, 1, I and L, which people confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITES_PER_DOG = 20


class InviteNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "invite_not_found", "No invite has this code.")


def get_invite_url(invite: Invite) -> str:
    return f"{settings.PUBLIC_URL.rstrip('/')}/invite/{invite.code}"


def generate_unused_code() -> str:
    while True:
        code = get_random_string(CODE_LENGTH, CODE_ALPHABET)
        if not Invite.objects.filter(code=code).exists():
            return code


def create_invite(write: DogWrite, *, id: UUID | None = None, ends_on: date | None = None) -> Invite:
    check_end_date(write, ends_on)
    check_member_limit(write)
    if Invite.objects.filter_open().filter(dog=write.dog).count() >= MAX_OPEN_INVITES_PER_DOG:
        raise LimitReachedError("invite_limit_reached", limit=MAX_OPEN_INVITES_PER_DOG)

    expires_at = write.now + INVITE_LIFETIME
    return Invite.objects.create(
        id=id or uuid4(),
        dog=write.dog,
        code=generate_unused_code(),
        ends_on=ends_on,
        created_by=write.user,
        expires_at=min(expires_at, get_access_end(write.dog, ends_on) or expires_at),
    )


def revoke_invite(write: DogWrite, *, invite_id: UUID) -> None:
    invite = Invite.objects.filter(dog=write.dog, id=invite_id).first()
    if invite is None:
        raise NotFoundError(f"Invite {invite_id} was not found.")
    if invite.used_at:
        raise ApiError(409, "invite_used", f"Invite {invite_id} was used.")
    invite.delete()


def redeem_invite(write: DogWrite, *, code: str) -> Membership:
    """Makes the acting user, who is not a member yet, a caregiver."""
    invite = Invite.objects.filter(dog=write.dog, code=code).first()
    if invite is None:
        raise InviteNotFoundError
    if invite.used_at:
        raise ApiError(409, "invite_used", f"Invite {invite.id} was used.")
    if invite.expires_at <= write.now:
        raise ApiError(409, "invite_expired", f"Invite {invite.id} has expired.")

    membership = add_member(write, user=write.user, ends_on=invite.ends_on)
    invite.used_by = write.user
    invite.used_at = write.now
    invite.save(update_fields=["used_by", "used_at"])
    return membership
