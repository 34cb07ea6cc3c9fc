import re
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core import mail

from rudel.accounts.models import EmailCode, User
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently

EMAIL = "mara@example.com"

pytestmark = pytest.mark.django_db


def request_code(email=EMAIL, **fields):
    return ApiClient().post("/auth/code", {"email": email, **fields})


def read_code():
    return re.match(r"[0-9]{6}", mail.outbox[-1].subject)[0]


def get_wrong_code():
    return "000000" if read_code() != "000000" else "000001"


def verify_code(code, email=EMAIL, **fields):
    return ApiClient().post("/auth/verify", {"email": email, "code": code, **fields})


def sign_in(email):
    request_code(email)
    return verify_code(read_code(), email).json()


def test_code_signs_up_a_user_whose_token_works():
    session = sign_in(EMAIL)

    response = ApiClient().get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json()["email"] == "mara@example.com"
    assert response.json()["display_name"] == ""


def test_request_answers_alike_for_known_and_unknown_addresses(owner):
    responses = [request_code(owner.email), request_code("unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(202, b""), (202, b"")]


def test_request_creates_no_user():
    request_code()

    assert User.objects.count() == 0


def test_address_is_trimmed_and_lowercased():
    assert sign_in("  Mara@Example.COM ")["user"]["id"] == sign_in(EMAIL)["user"]["id"]


def test_addresses_that_differ_by_an_accent_are_different_accounts():
    assert sign_in("a@müller.example")["user"]["id"] != sign_in("a@muller.example")["user"]["id"]


@pytest.mark.parametrize("email", ["", "mara", "mara@example.com\nBcc: x@example.com", "a" * 250 + "@b.de"])
def test_invalid_address_is_a_field_error(email):
    response = request_code(email)

    assert (response.status_code, list(response.json()["field_errors"])) == (400, ["email"])


def test_code_pasted_with_a_space_is_accepted():
    request_code()

    assert verify_code(f" {read_code()[:3]} {read_code()[3:]}").status_code == 200


def test_code_is_single_use():
    request_code()
    verify_code(read_code())

    assert verify_code(read_code()).json()["code"] == "code_expired"


def test_code_expires_after_10_minutes(set_clock):
    request_code()
    set_clock("2027-02-01T06:10+01:00")

    assert verify_code(read_code()).json()["code"] == "code_expired"


def test_code_works_only_for_its_address():
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        request_code()
        request_code("other@example.com")

    assert verify_code("222222").json()["code"] == "code_incorrect"


def test_database_holds_neither_the_code_nor_the_address():
    request_code()

    stored_values = EmailCode.objects.values_list().get()

    assert read_code() not in stored_values
    assert EMAIL not in str(stored_values)


def test_fifth_attempt_may_succeed():
    request_code()
    for _ in range(4):
        verify_code(get_wrong_code())

    assert verify_code(read_code()).status_code == 200


def test_code_is_void_after_5_failures():
    request_code()
    for _ in range(5):
        verify_code(get_wrong_code())

    assert verify_code(read_code()).json()["code"] == "code_locked"


def test_resend_within_60_seconds_returns_429(set_clock):
    request_code()
    set_clock("2027-02-01T06:00:45+01:00")

    response = request_code()

    assert (response.status_code, response["Retry-After"], len(mail.outbox)) == (429, "15", 1)


def test_resend_replaces_the_code(set_clock):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        request_code()
        set_clock("2027-02-01T06:01+01:00")
        request_code()

    assert [verify_code("111111").status_code, verify_code("222222").status_code] == [400, 200]


def fail_20_times(set_clock):
    for minute in range(4):
        set_clock(f"2027-02-01T06:0{minute}+01:00")
        request_code()
        for _ in range(5):
            verify_code(get_wrong_code())


def test_address_is_blocked_after_20_failures_in_a_day(set_clock):
    fail_20_times(set_clock)
    set_clock("2027-02-02T05:59+01:00")
    request_code()

    assert verify_code(read_code()).status_code == 429


def test_blocked_address_signs_in_a_day_later(set_clock):
    fail_20_times(set_clock)
    set_clock("2027-02-02T06:00+01:00")
    request_code()

    assert verify_code(read_code()).status_code == 200


def test_client_address_gets_60_unused_codes_an_hour():
    statuses = [request_code(f"user{index}@example.org").status_code for index in range(61)]

    assert statuses == [202] * 60 + [429]


def test_email_is_in_the_requested_language():
    request_code(locale="de")

    assert mail.outbox[0].subject == f"{read_code()} ist dein Rudel-Code"


def test_email_defaults_to_the_language_of_the_account():
    User.objects.create(email=EMAIL, locale="de")

    request_code()

    assert "um dich anzumelden" in mail.outbox[0].body


def test_sign_in_stores_the_language_and_the_device_name():
    request_code()

    verify_code(read_code(), locale="de", device_name="Pixel 9")

    assert list(User.objects.values_list("locale", "devices__name")) == [("de", "Pixel 9")]


def test_smtp_failure_returns_503_and_allows_a_retry_at_once():
    with patch("rudel.accounts.code_email.send_mail", side_effect=ConnectionRefusedError):
        response = request_code()

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
    assert request_code().status_code == 202


def test_smtp_failure_keeps_the_previous_code(set_clock):
    request_code()
    set_clock("2027-02-01T06:02+01:00")
    with patch("rudel.accounts.code_email.send_mail", side_effect=ConnectionRefusedError):
        request_code()

    assert verify_code(read_code()).status_code == 200


@pytest.mark.parametrize(("reply_code", "expected"), [(550, (400, ["email"])), (451, (503, []))])
def test_only_a_permanently_refused_recipient_is_a_field_error(reply_code, expected):
    error = SMTPRecipientsRefused({EMAIL: (reply_code, b"Refused")})
    with patch("rudel.accounts.code_email.send_mail", side_effect=error):
        response = request_code()

    assert (response.status_code, list(response.json()["field_errors"])) == expected


def test_smtp_failure_logs_no_address(caplog):
    error = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})
    with patch("rudel.accounts.code_email.send_mail", side_effect=error):
        request_code()

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_one_email():
    responses = run_concurrently([request_code] * 10)

    assert sorted(response.status_code for response in responses) == [202] + [429] * 9


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_5_attempts():
    request_code()

    responses = run_concurrently([lambda: verify_code(get_wrong_code())] * 12)

    assert sorted(item.json()["code"] for item in responses) == ["code_incorrect"] * 4 + ["code_locked"] * 8


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_give_one_session():
    request_code()

    responses = run_concurrently([lambda: verify_code(read_code())] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]
