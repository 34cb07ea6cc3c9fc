import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from rudel.accounts.code_email import send_code_email
from rudel.accounts.hashing import compute_keyed_hash
from rudel.accounts.models import EmailCode, User
from rudel.accounts.rate_limits import RateLimit
from rudel.common.errors import ApiError
from rudel.common.localization import Locale

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5

RESENDS_PER_EMAIL = RateLimit(
    name="resends_per_email", max_count=1, window=timedelta(seconds=60), error_code="resend_too_early"
)
FAILURES_PER_EMAIL = RateLimit(name="code_failures_per_email", max_count=20, window=timedelta(days=1))
# A code that is used is refunded, so many people behind one carrier's address can still sign in.
UNUSED_CODES_PER_CLIENT = RateLimit(name="unused_codes_per_client", max_count=60, window=timedelta(hours=1))


def hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)


def hash_code(*, email: str, code: str) -> str:
    return compute_keyed_hash("email_code", f"{code}:{email}")


def send_email_code(*, email: str, client_address: str, locale: str | None = None) -> None:
    """Replaces the code of `email`. When sending fails, the previous code stays and a retry is allowed."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    locale = locale or User.objects.filter(email=email).values_list("locale", flat=True).first() or Locale.EN
    with (
        RESENDS_PER_EMAIL.count_success(email),
        UNUSED_CODES_PER_CLIENT.count_success(client_address),
        transaction.atomic(),
    ):
        EmailCode(
            email_hash=hash_email(email),
            code_hash=hash_code(email=email, code=code),
            expires_at=timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        ).save()
        send_code_email(email=email, code=code, locale=locale, lifetime_minutes=CODE_LIFETIME_MINUTES)


def verify_email_code(*, email: str, code: str, client_address: str) -> User:
    """Returns the user of `email`, who is created at the first sign-in."""
    with FAILURES_PER_EMAIL.count_failure(email):
        if error := redeem_code(email=email, code=code):
            raise error
    RESENDS_PER_EMAIL.refund_attempt(email)
    UNUSED_CODES_PER_CLIENT.refund_attempt(client_address)
    user, _ = User.objects.get_or_create(email=email)
    return user


@transaction.atomic
def redeem_code(*, email: str, code: str) -> ApiError | None:
    """Returns its error instead of raising it, so that `failure_count` commits."""
    email_code = EmailCode.objects.select_for_update().filter(email_hash=hash_email(email)).first()
    if email_code is None or email_code.expires_at <= timezone.now():
        return ApiError(400, "code_expired", "The address has no valid code.")

    if email_code.failure_count < MAX_FAILURES_PER_CODE:
        if constant_time_compare(email_code.code_hash, hash_code(email=email, code=code)):
            email_code.delete()
            return None
        email_code.failure_count += 1
        email_code.save(update_fields=["failure_count"])

    if email_code.failure_count < MAX_FAILURES_PER_CODE:
        return ApiError(400, "code_incorrect", "The code does not match.")
    return ApiError(400, "code_locked", f"The code is void after {MAX_FAILURES_PER_CODE} failed attempts.")
