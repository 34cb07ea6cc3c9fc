import pytest


@pytest.mark.parametrize("path", ["/me", "/me/export", "/clinics?lat=53.55&lng=9.99", "/unknown"])
def test_api_response_forbids_caching(owner_client, path):
    response = owner_client.get(path)

    assert response["Cache-Control"] == "private, no-store"
