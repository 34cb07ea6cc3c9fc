"""Checks every operation of openapi.yaml, so that a new route cannot omit a guard."""

import re
from pathlib import Path
from uuid import uuid4

import pytest
import yaml

SCHEMA = yaml.safe_load((Path(__file__).parents[1] / "openapi.yaml").read_text())
OPERATIONS = [(method, path) for path, methods in SCHEMA["paths"].items() for method in methods]

PUBLIC_PATHS = {
    "/auth/code",
    "/auth/verify",
    "/auth/passkeys/sign-in",
    "/auth/passkeys/sign-in-options",
    "/health-check",
}


def send_request(client, method, path, dog):
    url = re.sub(r"\{\w+\}", str(uuid4()), path.replace("{dog_id}", str(dog.id)))
    content_types = SCHEMA["paths"][path][method].get("requestBody", {}).get("content", {})
    if not content_types:
        return client.generic(method.upper(), url)
    body_format = "multipart" if "multipart/form-data" in content_types else "json"
    return getattr(client, method)(url, {}, format=body_format)


@pytest.mark.parametrize(("method", "path"), [item for item in OPERATIONS if item[1] not in PUBLIC_PATHS])
def test_anonymous_caller_gets_401(anonymous_client, dog, method, path):
    response = send_request(anonymous_client, method, path, dog)

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), [item for item in OPERATIONS if "{dog_id}" in item[1]])
def test_non_member_is_told_that_the_dog_does_not_exist(non_member_client, dog, method, path):
    response = send_request(non_member_client, method, path, dog)

    assert (response.status_code, response.json()["code"]) == (404, "dog_not_found")
