from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from rudel.accounts.models import Device, EmailCode, PasskeyChallenge, RateCounter


@shared_task
def prune_sign_in_data() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lt=now).delete()
    PasskeyChallenge.objects.filter(expires_at__lt=now).delete()
    RateCounter.objects.filter(window_ends_at__lt=now).delete()
    # An idle device keeps its row while its token is valid: `device_revoked` would erase the phone's outbox.
    Device.objects.filter(created_at__lt=now - AccessToken.lifetime).delete()
