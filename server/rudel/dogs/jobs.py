from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from rudel.common.live_updates import signal_users
from rudel.dogs.access import DogNotFoundError
from rudel.dogs.models import Invite, Membership
from rudel.dogs.writes import open_dog_write

# Until then, an expired code returns `invite_expired` instead of `invite_not_found`.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


@shared_task
def flag_ended_memberships() -> None:
    """Syncs `is_former` for ended memberships. Access itself ends at `access_ends_at`, without this job."""
    ended_memberships = Membership.objects.filter(is_former=False, access_ends_at__lte=timezone.now())
    for dog_id in set(ended_memberships.values_list("dog_id", flat=True)):
        with suppress(DogNotFoundError), open_dog_write(dog_id) as write:
            for membership in ended_memberships.filter(dog_id=dog_id):
                write.update_record(membership, is_former=True)
                signal_users([membership.user_id])


@shared_task
def prune_invites() -> None:
    Invite.objects.filter(expires_at__lt=timezone.now() - EXPIRED_INVITE_RETENTION).delete()
