"""Sends events to open WebSockets after the current transaction commits. A failure is only logged."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction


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
    async def send_to_groups() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None, "CHANNEL_LAYERS has no default layer"
        for group in groups:
            await channel_layer.group_send(group, event)

    transaction.on_commit(lambda: async_to_sync(send_to_groups)(), robust=True)
