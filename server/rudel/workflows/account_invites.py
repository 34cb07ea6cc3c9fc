from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from rudel.accounts.models import User
from rudel.accounts.rate_limits import RateLimit
from rudel.accounts.sessions import lock_user
from rudel.dogs.invites import InviteOffer, get_invite_offer
from rudel.dogs.members import add_member
from rudel.dogs.models import Dog, Invite, Membership
from rudel.dogs.writes import lock_dogs, open_dog_write
from rudel.workflows.dogs import check_dog_limit

FAILURES_PER_USER = RateLimit(name="invite_failures_per_user", max_count=10, window=timedelta(hours=1))
FAILURES_PER_CLIENT = RateLimit(name="invite_failures_per_client", max_count=60, window=timedelta(hours=1))


@contextmanager
def count_invite_failure(user: User, client_address: str) -> Iterator[None]:
    with FAILURES_PER_USER.count_failure(str(user.id)), FAILURES_PER_CLIENT.count_failure(client_address):
        yield


def preview_invite(*, user: User, code: str, client_address: str) -> InviteOffer:
    with count_invite_failure(user, client_address):
        return get_invite_offer(user=user, code=code)


def accept_invite(*, user: User, code: str, client_address: str) -> Membership:
    """Joins all of the invite's dogs or none, and returns the membership of the oldest.

    A member of all of them does not use up the invite, so a retry is safe.
    """
    with count_invite_failure(user, client_address), transaction.atomic():
        lock_dogs(Dog.objects.filter(invites__code=code).values_list("id", flat=True))
        lock_user(user)
        offer = get_invite_offer(user=user, code=code)
        for dog in offer.new_dogs:
            check_dog_limit(user)
            with open_dog_write(dog.id, actor=user) as write:
                add_member(write, user=user, ends_on=offer.invite.ends_on)
        if offer.new_dogs:
            Invite.objects.filter(id=offer.invite.id).update(used_by=user, used_at=timezone.now())
        return Membership.objects.get(user=user, dog=offer.dogs[0])
