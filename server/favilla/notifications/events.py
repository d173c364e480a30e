"""Publishes live-update events to every API process. Call these functions after the commit."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis

EVENTS_CHANNEL = "favilla:events"
# Bounds the time for which parsing one event blocks an API process.
MAX_ACCOUNTS_PER_EVENT = 1000

logger = structlog.get_logger()


class Resource(StrEnum):
    BILLS = "bills"
    READINGS = "readings"
    MESSAGES = "messages"
    SUPPLIES = "supplies"
    PROFILE = "profile"
    NOTIFICATION_PREFS = "notificationPrefs"
    SELF_READINGS = "selfReadings"


class Event(BaseModel):
    """What travels through Redis. `account_ids` is None for an event that concerns everyone."""

    account_ids: list[UUID] | None
    resources: tuple[Resource, ...] = ()
    is_revocation: bool = False


async def publish_invalidation(
    redis: Redis, account_ids: Collection[UUID] | None, *resources: Resource
) -> None:
    """Make the open apps of `account_ids` (of every account when None) refetch `resources`."""
    if account_ids is None:
        await _publish_events(redis, Event(account_ids=None, resources=resources))
        return
    ids = list(account_ids)
    events = (
        Event(account_ids=ids[start : start + MAX_ACCOUNTS_PER_EVENT], resources=resources)
        for start in range(0, len(ids), MAX_ACCOUNTS_PER_EVENT)
    )
    await _publish_events(redis, *events)


async def publish_revocation(redis: Redis, account_id: UUID) -> None:
    """Make the open WebSockets of `account_id` check that their session still exists."""
    await _publish_events(redis, Event(account_ids=[account_id], is_revocation=True))


async def _publish_events(redis: Redis, *events: Event) -> None:
    try:
        for event in events:
            await redis.publish(EVENTS_CHANNEL, event.model_dump_json())
    except RedisError as error:
        # The data is committed, and an app refetches when its WebSocket reconnects.
        logger.warning("event_not_published", error=type(error).__name__)
