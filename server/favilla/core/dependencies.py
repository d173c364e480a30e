"""FastAPI dependencies for the resources that `create_app` keeps in `app.state`.

They are coroutines because FastAPI runs a plain function in a thread.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.core.database import Database
from favilla.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_redis(connection: HTTPConnection) -> Redis:
    redis: Redis = connection.app.state.redis
    return redis


SettingsDep = Annotated[Settings, Depends(get_settings)]
DatabaseDep = Annotated[Database, Depends(get_database)]
RedisDep = Annotated[Redis, Depends(get_redis)]


async def open_session(database: DatabaseDep) -> AsyncIterator[AsyncSession]:
    """Yield a session that connects on first use. What the handler does not commit is lost."""
    async with database.open_session() as session:
        yield session


SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
