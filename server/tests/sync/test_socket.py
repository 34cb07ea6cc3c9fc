from contextlib import asynccontextmanager
from unittest.mock import patch

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from rudel.accounts.tokens import create_token
from rudel.common.live_updates import get_user_group
from rudel.sync.consumers import ChangeSignalConsumer
from tests.support.feedings import post_meal

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_socket(first_message):
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    await socket.send_json_to(first_message)
    yield socket
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@asynccontextmanager
async def open_subscribed_socket(client):
    async with open_socket({"token": create_token(client.device)}) as socket:
        assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "subscribed"}
        yield socket


@async_to_sync
async def receive_after(client, action):
    async with open_subscribed_socket(client) as socket:
        await sync_to_async(action)()
        return await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)


def test_member_is_signalled_after_a_write(owner_client, caregiver_client, dog):
    output = receive_after(owner_client, lambda: post_meal(caregiver_client, dog))

    assert output["text"] == '{"type": "changed"}'


def test_non_member_is_not_signalled(owner_client, non_member_client, dog):
    def write_and_sign_out():
        post_meal(owner_client, dog)
        non_member_client.post("/auth/sign-out")

    assert receive_after(non_member_client, write_and_sign_out)["type"] == "websocket.close"


def test_sign_out_closes_the_socket(owner_client):
    output = receive_after(owner_client, lambda: owner_client.post("/auth/sign-out"))

    assert output == {"type": "websocket.close", "code": 4401}


@pytest.mark.parametrize("first_message", [{"token": "invalid"}, {}, []])
def test_socket_without_a_valid_token_is_closed(first_message):
    @async_to_sync
    async def receive_first_output():
        async with open_socket(first_message) as socket:
            return await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)

    assert receive_first_output() == {"type": "websocket.close", "code": 4401}


def test_disconnect_discards_the_groups(owner, owner_client):
    receive_after(owner_client, lambda: owner_client.post("/auth/sign-out"))

    assert get_user_group(owner.id) not in get_channel_layer().groups


def test_failed_send_discards_the_groups(owner, owner_client):
    @async_to_sync
    async def subscribe():
        async with open_subscribed_socket(owner_client):
            pass

    with (
        patch.object(ChangeSignalConsumer, "send", side_effect=ConnectionError),
        pytest.raises(ConnectionError),
    ):
        subscribe()

    assert get_user_group(owner.id) not in get_channel_layer().groups
