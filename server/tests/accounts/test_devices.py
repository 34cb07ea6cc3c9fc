from rudel.accounts.jobs import prune_sign_in_data
from rudel.accounts.models import Device, EmailCode, PasskeyChallenge, RateCounter
from rudel.accounts.sessions import create_session
from tests.support.client import ApiClient, UserClient


def get_me(session):
    return ApiClient().get("/me", headers={"Authorization": f"Bearer {session.token}"})


def test_sign_out_revokes_only_the_calling_device(owner, owner_client):
    other_client = UserClient(owner)

    owner_client.post("/auth/sign-out")

    assert owner_client.get("/me").json()["code"] == "device_revoked"
    assert other_client.get("/me").status_code == 200


def test_list_marks_the_calling_device(owner, owner_client, non_member_client):
    create_session(owner, device_name="Pixel 9")

    devices = owner_client.get("/me/devices").json()

    assert [(device["name"], device["is_current"]) for device in devices] == [("", True), ("Pixel 9", False)]


def test_user_signs_out_another_of_their_devices(owner, owner_client):
    other_client = UserClient(owner)

    owner_client.delete(f"/me/devices/{other_client.device.id}")

    assert other_client.post("/sync", {}).json()["code"] == "device_revoked"


def test_device_of_another_user_cannot_be_signed_out(owner_client, non_member_client):
    response = non_member_client.delete(f"/me/devices/{owner_client.device.id}")

    assert (response.status_code, owner_client.get("/me").status_code) == (404, 200)


def test_idle_device_is_expired_and_not_revoked_after_pruning(owner, set_clock):
    session = create_session(owner)
    set_clock("2027-07-01T06:00+02:00")

    prune_sign_in_data()

    assert get_me(session).json()["code"] == "token_expired"


def test_pruning_removes_a_device_once_its_token_has_expired(owner, set_clock):
    session = create_session(owner)
    set_clock("2028-02-01T06:01+01:00")

    prune_sign_in_data()

    assert Device.objects.count() == 0
    assert get_me(session).json()["code"] == "token_expired"


def test_pruning_removes_only_expired_codes_challenges_and_counters(anonymous_client, set_clock):
    for instant, email in [
        ("2027-02-01T06:00+01:00", "a@example.com"),
        ("2027-02-01T08:00+01:00", "b@example.com"),
    ]:
        set_clock(instant)
        anonymous_client.post("/auth/code", {"email": email})
        anonymous_client.post("/auth/passkeys/sign-in-options")

    prune_sign_in_data()

    assert [model.objects.count() for model in (EmailCode, PasskeyChallenge, RateCounter)] == [1, 1, 3]
