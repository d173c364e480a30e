from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from redis.asyncio import Redis

from favilla.core.database import Database, connect_database
from favilla.core.redis import create_redis
from favilla.core.settings import BackofficeSettings


@dataclass(frozen=True)
class Backends:
    """What a back-office operation works on, whether HTTP or the CLI started it."""

    database: Database
    redis: Redis
    pdf_directory: Path


@asynccontextmanager
async def connect_backends(settings: BackofficeSettings) -> AsyncIterator[Backends]:
    async with (
        connect_database(settings.database_url) as database,
        create_redis(settings.redis_url) as redis,
    ):
        yield Backends(database, redis, settings.pdf_directory)
