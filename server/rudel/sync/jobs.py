from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from rudel.accounts.models import IdempotencyKey
from rudel.dogs.models import Change, DogRevision

CHANGE_RETENTION = timedelta(days=60)
IDEMPOTENCY_KEY_RETENTION = timedelta(days=180)


@shared_task
def prune_change_log() -> None:
    old_changes = Change.objects.filter(changed_at__lt=timezone.now() - CHANGE_RETENTION)
    for dog_id, last_number in old_changes.values_list("dog_id").annotate(Max("revision")):
        with transaction.atomic():
            revisions = DogRevision.objects.filter(dog_id=dog_id, min_delta_number__lt=last_number)
            revisions.update(min_delta_number=last_number)
            Change.objects.filter(dog_id=dog_id, revision__lte=last_number).delete()


@shared_task
def prune_idempotency_keys() -> None:
    IdempotencyKey.objects.filter(created_at__lt=timezone.now() - IDEMPOTENCY_KEY_RETENTION).delete()
