"""Turns the connection URLs of the environment into Django settings."""

from typing import Any

import environ

env = environ.Env()

REDIS_TIMEOUT_SECONDS = 1


def get_databases(database_url: str, *, conn_max_age: int) -> dict[str, dict[str, Any]]:
    database = env.db_url_config(database_url)
    options = {"charset": "utf8mb4", "sql_mode": "TRADITIONAL", "connect_timeout": 5}
    return {
        "default": {
            **database,
            "CONN_MAX_AGE": conn_max_age,
            "CONN_HEALTH_CHECKS": True,
            "OPTIONS": {**options, **database.get("OPTIONS", {})},
            "TEST": {"CHARSET": "utf8mb4"},
        }
    }


def get_channel_layers(redis_url: str | None) -> dict[str, dict[str, Any]]:
    if redis_url is None:
        return {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    host = {"address": redis_url, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    return {
        "default": {"BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer", "CONFIG": {"hosts": [host]}}
    }
