import pytest

from tests.support.authenticator import USER_PRESENT, SoftwareAuthenticator
from tests.support.client import ApiClient


def build_registration(client, authenticator):
    challenge = client.post("/auth/passkeys/registration-options").json()
    credential = authenticator.create_credential(challenge["options"])
    return {"challenge_id": challenge["challenge_id"], "credential": credential}


def build_sign_in(authenticator):
    challenge = ApiClient().post("/auth/passkeys/sign-in-options").json()
    credential = authenticator.get_credential(challenge["options"])
    return {"challenge_id": challenge["challenge_id"], "credential": credential}


def sign_in(body):
    return ApiClient().post("/auth/passkeys/sign-in", body)


@pytest.fixture
def authenticator(owner_client):
    """Holds a registered passkey of the owner."""
    authenticator = SoftwareAuthenticator()
    response = owner_client.post("/auth/passkeys", build_registration(owner_client, authenticator))
    assert response.status_code == 201
    return authenticator


def test_passkey_signs_its_user_in(owner, authenticator):
    token = sign_in(build_sign_in(authenticator)).json()["token"]

    assert ApiClient().get("/me", headers={"Authorization": f"Bearer {token}"}).json()["id"] == str(owner.id)


def test_list_shows_the_last_use(owner_client, authenticator, set_clock):
    set_clock("2027-02-03T12:00Z")
    sign_in(build_sign_in(authenticator))

    assert [item["last_used_at"] for item in owner_client.get("/auth/passkeys").json()] == [
        "2027-02-03T12:00:00Z"
    ]


def test_options_require_a_discoverable_verified_passkey_that_is_new(owner_client, authenticator):
    options = owner_client.post("/auth/passkeys/registration-options").json()["options"]

    assert options["authenticatorSelection"]["residentKey"] == "required"
    assert options["authenticatorSelection"]["userVerification"] == "required"
    assert len(options["excludeCredentials"]) == 1


def test_replayed_sign_in_is_rejected(authenticator):
    body = build_sign_in(authenticator)
    sign_in(body)

    assert sign_in(body).json()["code"] == "passkey_challenge_expired"


def test_assertion_for_another_challenge_is_rejected(authenticator):
    body = build_sign_in(authenticator) | {"credential": build_sign_in(authenticator)["credential"]}

    assert sign_in(body).json()["code"] == "passkey_rejected"


def test_challenge_expires_after_5_minutes(authenticator, set_clock):
    body = build_sign_in(authenticator)
    set_clock("2027-02-01T06:05+01:00")

    assert sign_in(body).json()["code"] == "passkey_challenge_expired"


def test_sign_in_from_a_wrong_origin_is_rejected(authenticator):
    authenticator.origin = "https://other.example"

    assert sign_in(build_sign_in(authenticator)).json()["code"] == "passkey_rejected"


def test_registration_from_a_wrong_origin_is_rejected(owner_client):
    authenticator = SoftwareAuthenticator()
    authenticator.origin = "https://other.example"

    response = owner_client.post("/auth/passkeys", build_registration(owner_client, authenticator))

    assert response.json()["code"] == "passkey_rejected"


def test_android_origin_of_a_configured_certificate_is_accepted(authenticator, settings):
    settings.ANDROID_CERT_FINGERPRINTS = [":".join(["FB"] * 32)]
    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"

    assert sign_in(build_sign_in(authenticator)).status_code == 200


def test_sign_in_without_user_verification_is_rejected(authenticator):
    authenticator.flags = USER_PRESENT

    assert sign_in(build_sign_in(authenticator)).json()["code"] == "passkey_rejected"


def test_signature_of_another_key_is_rejected(authenticator):
    authenticator.private_key = SoftwareAuthenticator().private_key

    assert sign_in(build_sign_in(authenticator)).json()["code"] == "passkey_rejected"


def test_challenge_of_another_user_cannot_register(owner_client, non_member_client):
    body = build_registration(owner_client, SoftwareAuthenticator())

    assert non_member_client.post("/auth/passkeys", body).json()["code"] == "passkey_challenge_expired"


def test_removed_passkey_cannot_sign_in(owner_client, authenticator):
    passkey_id = owner_client.get("/auth/passkeys").json()[0]["id"]
    owner_client.delete(f"/auth/passkeys/{passkey_id}")

    assert sign_in(build_sign_in(authenticator)).json()["code"] == "passkey_unknown"


def test_passkey_of_another_user_cannot_be_removed(owner_client, non_member_client, authenticator):
    passkey_id = owner_client.get("/auth/passkeys").json()[0]["id"]

    assert non_member_client.delete(f"/auth/passkeys/{passkey_id}").status_code == 404


@pytest.mark.parametrize("value", ["", "AAAA", "é", "e30", "W10", "MQ", "oA", 7, None])
@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
def test_malformed_registration_returns_400(owner_client, field, value):
    body = build_registration(owner_client, SoftwareAuthenticator())
    body["credential"]["response"][field] = value

    assert owner_client.post("/auth/passkeys", body).status_code == 400


@pytest.mark.parametrize("value", ["", "AAAA", "MQ", 7])
@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
def test_malformed_assertion_returns_400(authenticator, field, value):
    body = build_sign_in(authenticator)
    body["credential"]["response"][field] = value

    assert sign_in(body).status_code == 400
