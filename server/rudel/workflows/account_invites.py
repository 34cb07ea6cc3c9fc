from datetime import timedelta

from rudel.accounts.models import User
from rudel.accounts.rate_limits import RateLimit
from rudel.accounts.sessions import lock_user
from rudel.dogs.invites import InviteNotFoundError, redeem_invite
from rudel.dogs.models import Invite, Membership
from rudel.dogs.writes import open_dog_write
from rudel.workflows.dogs import check_dog_limit

FAILURES_PER_USER = RateLimit(name="invite_failures_per_user", max_count=10, window=timedelta(hours=1))
FAILURES_PER_CLIENT = RateLimit(name="invite_failures_per_client", max_count=60, window=timedelta(hours=1))


def accept_invite(*, user: User, code: str, client_address: str) -> Membership:
    """A member gets their existing membership and does not use up the invite, so a retry is safe."""
    with FAILURES_PER_USER.count_failure(str(user.id)), FAILURES_PER_CLIENT.count_failure(client_address):
        dog_id = Invite.objects.filter(code=code).values_list("dog_id", flat=True).first()
        if dog_id is None:
            raise InviteNotFoundError

        with open_dog_write(dog_id, actor=user) as write:
            for membership in write.memberships:
                if membership.user_id == user.id:
                    return membership
            check_dog_limit(lock_user(user))
            return redeem_invite(write, code=code)
