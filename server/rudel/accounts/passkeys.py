import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

import webauthn
from django.db import transaction
from django.utils import timezone
from webauthn.helpers import generate_challenge, options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from rudel.accounts.models import Device, Passkey, PasskeyChallenge, User
from rudel.accounts.rate_limits import RateLimit
from rudel.accounts.relying_party import get_allowed_origins, get_relying_party_id
from rudel.common.errors import ApiError, LimitReachedError, NotFoundError

CHALLENGE_LIFETIME = timedelta(minutes=5)
MAX_PASSKEYS_PER_USER = 20
CHALLENGES_PER_CLIENT = RateLimit(name="challenges_per_client", max_count=60, window=timedelta(minutes=1))


@dataclass(frozen=True)
class PasskeyOptions:
    challenge_id: UUID
    options: dict[str, Any]


def create_registration_options(*, user: User, client_address: str) -> PasskeyOptions:
    credential_ids = list(user.passkeys.values_list("credential_id", flat=True))
    if len(credential_ids) >= MAX_PASSKEYS_PER_USER:
        raise LimitReachedError("passkey_limit_reached", limit=MAX_PASSKEYS_PER_USER)

    challenge = create_challenge(user=user, client_address=client_address)
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name="Rudel",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=bytes(challenge.value),
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=bytes(item)) for item in credential_ids],
    )
    return PasskeyOptions(challenge.id, options_to_json_dict(options))


def register_passkey(*, device: Device, challenge_id: UUID, credential: dict[str, Any]) -> Passkey:
    challenge_value = consume_challenge(challenge_id, user=device.user)
    with reject_invalid_credential():
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge_value,
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_allowed_origins(),
            require_user_verification=True,
        )
    return Passkey.objects.create(
        user=device.user,
        name=device.name,
        credential_id=registration.credential_id,
        credential_id_hash=hash_credential_id(registration.credential_id),
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
    )


def create_sign_in_options(*, client_address: str) -> PasskeyOptions:
    challenge = create_challenge(user=None, client_address=client_address)
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=bytes(challenge.value),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyOptions(challenge.id, options_to_json_dict(options))


def verify_passkey(*, challenge_id: UUID, credential: dict[str, Any]) -> User:
    challenge_value = consume_challenge(challenge_id, user=None)
    with reject_invalid_credential():
        assertion = parse_authentication_credential_json(credential)

    with transaction.atomic():
        passkeys = Passkey.objects.filter(credential_id_hash=hash_credential_id(assertion.raw_id))
        passkey = passkeys.select_for_update().first()
        if passkey is None:
            raise ApiError(400, "passkey_unknown", "No account has this passkey.")
        with reject_invalid_credential():
            authentication = webauthn.verify_authentication_response(
                credential=assertion,
                expected_challenge=challenge_value,
                expected_rp_id=get_relying_party_id(),
                expected_origin=get_allowed_origins(),
                credential_public_key=bytes(passkey.public_key),
                credential_current_sign_count=passkey.sign_count,
                require_user_verification=True,
            )
        passkeys.update(sign_count=authentication.new_sign_count, last_used_at=timezone.now())
        return passkey.user


def delete_passkey(*, user: User, passkey_id: UUID) -> None:
    deleted_count, _ = user.passkeys.filter(id=passkey_id).delete()
    if deleted_count == 0:
        raise NotFoundError(f"Passkey {passkey_id} was not found.")


def create_challenge(*, user: User | None, client_address: str) -> PasskeyChallenge:
    CHALLENGES_PER_CLIENT.consume_attempt(client_address)
    return PasskeyChallenge.objects.create(
        user=user, value=generate_challenge(), expires_at=timezone.now() + CHALLENGE_LIFETIME
    )


@transaction.atomic
def consume_challenge(challenge_id: UUID, *, user: User | None) -> bytes:
    """Deletes the challenge before any verification, so that it serves one attempt."""
    challenges = PasskeyChallenge.objects.filter(id=challenge_id, user=user, expires_at__gt=timezone.now())
    challenge = challenges.select_for_update().first()
    if challenge is None:
        raise ApiError(400, "passkey_challenge_expired", f"Challenge {challenge_id} is used or expired.")
    challenge.delete()
    return bytes(challenge.value)


@contextmanager
def reject_invalid_credential() -> Iterator[None]:
    try:
        yield
    except (WebAuthnException, ValueError, TypeError, LookupError) as error:
        # py-webauthn lets the built-in errors through when a part of the credential is malformed.
        raise ApiError(400, "passkey_rejected", f"The credential is invalid: {error}") from None


def hash_credential_id(credential_id: bytes) -> str:
    return hashlib.sha256(credential_id).hexdigest()
