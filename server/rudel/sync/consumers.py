import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path

from rudel.accounts.tokens import UnauthorizedError, authenticate_token
from rudel.common.live_updates import get_device_group, get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401


class ChangeSignalConsumer(AsyncWebsocketConsumer):
    """Takes `{"token": …}` as its first message, then tells the phone whenever it should pull."""

    group_names: tuple[str, ...] = ()
    is_revoked = False

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        finally:
            # A send to a closing socket raises, and the consumer then ends without `disconnect`.
            for group_name in self.group_names:
                await self.channel_layer.group_discard(group_name, self.channel_name)

    async def connect(self) -> None:
        await self.accept()
        self.authentication_timer = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.authentication_timer.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_UNAUTHORIZED)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_names:
            return
        try:
            raw_token = str(json.loads(text_data or "")["token"])
            device = await database_sync_to_async(authenticate_token)(raw_token)
        except (ValueError, TypeError, KeyError, UnauthorizedError):
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return

        self.authentication_timer.cancel()
        self.group_names = (get_user_group(device.user_id), get_device_group(device.id))
        for group_name in self.group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send(json.dumps({"type": "subscribed"}))

    async def send_change_signal(self, event: dict[str, Any]) -> None:
        if not self.is_revoked:
            await self.send(json.dumps({"type": "changed"}))

    async def close_revoked(self, event: dict[str, Any]) -> None:
        self.is_revoked = True
        await self.close(CLOSE_CODE_UNAUTHORIZED)


socket_router = URLRouter([path("ws", ChangeSignalConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
