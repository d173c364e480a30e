"""Connections to PostgreSQL."""

import asyncio
from collections.abc import AsyncIterator, Callable, Mapping, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from typing import Any

from pydantic_core import from_json
from sqlalchemy import URL, Executable, Row, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    async_sessionmaker,
    create_async_engine,
)
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 8
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# Writes that wait for the rows of a long import give up, so that they do not exhaust the pool.
LOCK_TIMEOUT_SECONDS = 3

AnyRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class Database:
    """Sessions for transactions, and a cheaper path for reads of a single statement."""

    open_session: Callable[[], AsyncSession]
    open_read_connection: Callable[[], AbstractAsyncContextManager[AsyncConnection]]

    async def fetch_all(
        self, statement: Executable, parameters: Mapping[str, Any] | None = None
    ) -> Sequence[AnyRow]:
        """Run `statement` in one round trip, holding a connection only for that long."""
        async with self.open_read_connection() as connection:
            return (await connection.execute(statement, parameters)).all()

    async def fetch_first(
        self, statement: Executable, parameters: Mapping[str, Any] | None = None
    ) -> AnyRow | None:
        rows = await self.fetch_all(statement, parameters)
        return rows[0] if rows else None


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str, **options: bool | str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        **options,
    )


def _set_lock_timeout(connection: DBAPIConnection, _record: object) -> None:
    connection.cursor().execute(f"SET lock_timeout = '{LOCK_TIMEOUT_SECONDS}s'")
    connection.commit()


@asynccontextmanager
async def connect_database(database_url: str) -> AsyncIterator[Database]:
    """Yield a `Database` whose two pools connect on first use and are closed on exit.

    Reads have their own pool, in autocommit mode: they skip the BEGIN and ROLLBACK round trips,
    and never queue behind a long back-office transaction.
    """
    write_engine = create_engine(database_url, pool_pre_ping=True)
    event.listen(write_engine.sync_engine, "connect", _set_lock_timeout)
    read_engine = create_engine(
        database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
    )
    # The pool is not fair: a newcomer can take a returned connection before the waiter that was
    # woken for it, which then queues last and can time out. A semaphore is first in, first out.
    read_slots = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def open_read_connection() -> AsyncIterator[AsyncConnection]:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await read_slots.acquire()
        try:
            async with read_engine.connect() as connection:
                yield connection
        finally:
            read_slots.release()

    try:
        yield Database(
            async_sessionmaker(write_engine, class_=AsyncSession, expire_on_commit=False),
            open_read_connection,
        )
    finally:
        await write_engine.dispose()
        await read_engine.dispose()
