from uuid import uuid4

import pytest


def create_contact(client, dog, **fields):
    contact = {"id": str(uuid4()), "kind": "vet", "name": "Sample Practice", "phone": "040 66969 101"}
    return client.post(f"/dogs/{dog.id}/contacts", contact | fields)


def test_contact_is_shared_with_the_members(owner_client, caregiver_client, dog):
    create_contact(caregiver_client, dog, phone=" +49 (0)40 / 66969-101 ")

    (contact,) = owner_client.get(f"/dogs/{dog.id}/contacts").json()["results"]

    assert (contact["name"], contact["phone"]) == ("Sample Practice", "+49 (0)40 / 66969-101")


@pytest.mark.parametrize(
    ("field", "value"), [("phone", "ask Ben"), ("name", " "), ("lat", 91), ("lng", "nan")]
)
def test_invalid_field_is_named(owner_client, dog, field, value):
    response = create_contact(owner_client, dog, **{field: value})

    assert (response.status_code, list(response.json()["field_errors"])) == (400, [field])


def test_contact_past_the_limit_is_refused(owner_client, dog):
    for _ in range(20):
        create_contact(owner_client, dog)

    response = create_contact(owner_client, dog)

    assert (response.status_code, response.json()["code"]) == (409, "too_many_contacts")
