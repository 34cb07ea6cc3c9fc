from uuid import uuid4


def post_meal(client, dog, *, key=None, **fields):
    """Logs a meal, the simplest write, for tests of what all writes share."""
    body = {"id": str(uuid4()), "kind": "meal", "at": "2027-02-01T05:30:00+01:00"} | fields
    return client.post(f"/dogs/{dog.id}/feedings", body, headers={"Idempotency-Key": key} if key else {})
