def create_invite(client, dog, **fields):
    return client.post(f"/dogs/{dog.id}/invites", fields)


def list_invites(client, dog):
    return client.get(f"/dogs/{dog.id}/invites")


def preview_invite(client, code):
    return client.post("/invites/preview", {"code": code})


def accept_invite(client, code):
    return client.post("/invites/accept", {"code": code})
