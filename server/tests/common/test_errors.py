from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import OperationalError


def post_raw(client, path, body, content_type="application/json"):
    return client.generic("POST", path, body, content_type=content_type)


def test_invalid_field_is_reported_by_code(owner_client):
    response = owner_client.post("/dogs", {"id": str(uuid4()), "name": "x" * 41, "sex": "male"})

    assert response.status_code == 400
    assert response.json()["field_errors"] == {"name": ["max_length"]}


def test_invalid_list_item_is_reported_by_path(owner_client):
    body = {"id": str(uuid4()), "name": "Bruno", "sex": "male", "allergies": ["Chicken", " "]}

    response = owner_client.post("/dogs", body)

    assert response.json()["field_errors"] == {"allergies.1": ["blank"]}


def test_malformed_json_gets_400(owner_client):
    response = post_raw(owner_client, "/dogs", "{")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("body", ["null", "[]", "7", '"Bruno"'])
def test_body_that_is_no_object_gets_400(owner_client, dog, body):
    response = owner_client.generic("PATCH", f"/dogs/{dog.id}", body, content_type="application/json")

    assert (response.status_code, list(response.json()["field_errors"])) == (400, ["non_field_errors"])


def test_lone_surrogate_in_a_rejected_value_gets_a_field_error(owner_client):
    response = post_raw(owner_client, "/dogs", r'{"sex": "\ud83d"}')

    assert response.json()["field_errors"]["sex"] == ["invalid_choice"]


def test_deeply_nested_json_gets_400(owner_client):
    response = post_raw(owner_client, "/dogs", "[" * 100_000)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_json_over_256_kb_gets_413(owner_client):
    response = post_raw(owner_client, "/dogs", " " * (256 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_upload_over_11_mb_gets_413_by_its_content_length(owner_client, dog):
    response = owner_client.generic(
        "POST",
        f"/dogs/{dog.id}/documents",
        "x",
        content_type="multipart/form-data; boundary=x",
        CONTENT_LENGTH=str(11 * 1024**2 + 1),
    )

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_unknown_route_gets_a_json_404(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_database_outage_gets_503(owner_client):
    with patch("rudel.sync.views.pull_dogs", side_effect=OperationalError(2006, "Server has gone away")):
        response = owner_client.post("/sync", {})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_health_check_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health-check").json() == {"status": "ok"}
