"""Sends events to open WebSockets after the current transaction commits. A failure is only logged."""

import asyncio
import logging
from collections.abc import Iterable
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import InMemoryChannelLayer, get_channel_layer
from django.db import transaction

logger = logging.getLogger(__name__)


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_device_group(device_id: UUID) -> str:
    return f"device.{device_id}"


def signal_users(user_ids: Iterable[UUID]) -> None:
    """Tells the phones of `user_ids` to pull."""
    send_after_commit([get_user_group(user_id) for user_id in user_ids], {"type": "send_change_signal"})


def disconnect_devices(device_ids: Iterable[UUID]) -> None:
    send_after_commit([get_device_group(device_id) for device_id in device_ids], {"type": "close_revoked"})


def send_after_commit(groups: list[str], event: dict[str, Any]) -> None:
    def start_sending() -> None:
        if isinstance(get_channel_layer(), InMemoryChannelLayer):
            # Its queues belong to the development server's event loop, which async_to_sync finds.
            async_to_sync(send_to_groups)(groups, event)
        else:
            asyncio.run_coroutine_threadsafe(send_to_groups(groups, event), get_publisher_loop())

    transaction.on_commit(start_sending, robust=True)


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    """Returns an event loop on a thread of its own, so that no request waits for Redis.

    The channel layer keeps one connection per loop; async_to_sync would open a new one for every write.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="live-updates", daemon=True).start()
    return loop


async def send_to_groups(groups: list[str], event: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None, "CHANNEL_LAYERS has no default layer"
    try:
        for group in groups:
            await channel_layer.group_send(group, event)
    except Exception as error:
        logger.warning("Sending %s to %s groups failed: %r", event["type"], len(groups), error)
