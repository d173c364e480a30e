"""Routes the events of one Redis subscription to the WebSockets of this process."""

import asyncio
import math
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from itertools import chain
from uuid import UUID

import structlog
from cachetools import TTLCache
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from favilla.notifications.events import EVENTS_CHANNEL, Event, Resource

RECONNECT_DELAY_SECONDS = 1
# The app syncs and connects at the same time. A change made between the two is replayed, which
# spares every launch a second sync.
REPLAY_WINDOW_SECONDS = 30

# None ends the stream: events may have been missed.
EventQueue = asyncio.Queue[Event | None]

logger = structlog.get_logger()


class EventHub:
    def __init__(self) -> None:
        self.connected = asyncio.Event()
        self._queues: defaultdict[UUID, set[EventQueue]] = defaultdict(set)
        # The key None holds the changes for every account.
        self._recent_changes = TTLCache[UUID | None, set[Resource]](math.inf, REPLAY_WINDOW_SECONDS)

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[EventQueue]:
        queue = EventQueue()
        if resources := self._get_recent_changes(account_id) | self._get_recent_changes(None):
            queue.put_nowait(Event(account_ids=[account_id], resources=sorted(resources)))
        self._queues[account_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[account_id].remove(queue)
            if not self._queues[account_id]:
                del self._queues[account_id]

    async def listen(self, redis: Redis) -> None:
        while True:
            try:
                await self._forward_events(redis)
            except (RedisError, ValidationError) as error:
                if self.connected.is_set():
                    logger.warning("event_subscription_lost", error=type(error).__name__)
                self.connected.clear()
                self._end_streams()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_events(self, redis: Redis) -> None:
        async with redis.pubsub() as pubsub:
            await pubsub.subscribe(EVENTS_CHANNEL)
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    # redis-py also subscribes again by itself, after a reconnection.
                    self._end_streams()
                    self.connected.set()
                else:
                    self._dispatch_event(Event.model_validate_json(message["data"]))

    def _dispatch_event(self, event: Event) -> None:
        for account_id in self._queues if event.account_ids is None else event.account_ids:
            for queue in self._queues.get(account_id, ()):
                queue.put_nowait(event)
        for key in [None] if event.account_ids is None else event.account_ids:
            self._recent_changes[key] = self._get_recent_changes(key).union(event.resources)

    def _get_recent_changes(self, account_id: UUID | None) -> set[Resource]:
        return self._recent_changes.get(account_id, set())

    def _end_streams(self) -> None:
        for queue in chain.from_iterable(self._queues.values()):
            queue.put_nowait(None)


@asynccontextmanager
async def run_event_hub(redis: Redis) -> AsyncIterator[EventHub]:
    hub = EventHub()
    listener = asyncio.create_task(hub.listen(redis))
    try:
        yield hub
    finally:
        # redis-py writes with `asyncio.wait_for`, which can swallow a cancellation on Python 3.11.
        while listener.cancel():
            await asyncio.wait([listener], timeout=0.1)
