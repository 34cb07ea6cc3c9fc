HEADERS = {"Idempotency-Key": "one-key"}


def test_key_of_another_route_is_rejected_without_effect(owner_client, dog):
    owner_client.patch(f"/dogs/{dog.id}", {"name": "Rex"}, headers=HEADERS)

    response = owner_client.delete(f"/dogs/{dog.id}", headers=HEADERS)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")
    assert owner_client.get(f"/dogs/{dog.id}").status_code == 200
