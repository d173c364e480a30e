"""Publishes live-update events to every API process. Call these functions after the commit."""

import json
from collections.abc import Collection, Mapping
from enum import StrEnum
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

EVENTS_CHANNEL = "favilla:events"

logger = structlog.get_logger()


class Resource(StrEnum):
    BILLS = "bills"
    READINGS = "readings"
    MESSAGES = "messages"
    SUPPLIES = "supplies"
    PROFILE = "profile"
    NOTIFICATION_PREFS = "notificationPrefs"
    SELF_READINGS = "selfReadings"


async def publish_invalidation(
    redis: Redis, account_ids: Collection[UUID] | None, *resources: Resource
) -> None:
    """Make the open apps of `account_ids` (of every account when None) refetch `resources`."""
    ids = None if account_ids is None else list(account_ids)
    await _publish_event(redis, {"type": "invalidate", "account_ids": ids, "resources": resources})


async def publish_revocation(redis: Redis, account_id: UUID) -> None:
    """Make the open WebSockets of `account_id` check that their session still exists."""
    await _publish_event(redis, {"type": "revoke", "account_id": account_id})


async def _publish_event(redis: Redis, event: Mapping[str, object]) -> None:
    try:
        await redis.publish(EVENTS_CHANNEL, json.dumps(event, default=str))
    except RedisError:
        # The data is committed, and an app refetches when its WebSocket reconnects.
        logger.warning("event_not_published", type=event["type"])
