"""The PostgreSQL features that the import needs beyond the ORM."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Any, cast

import psycopg
from sqlalchemy import CursorResult, func, text
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.core.database import AnyRow

CHUNK_ROWS = 5_000


async def run_sql(
    session: AsyncSession, statement: str, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    connection = await session.connection()
    return await connection.execute(text(statement), parameters)


async def stream_chunks(
    session: AsyncSession, query: str, **parameters: object
) -> AsyncIterator[Sequence[AnyRow]]:
    """Yield the rows of `query` through a server-side cursor, so that memory stays bounded."""
    connection = await session.connection()
    async with connection.stream(text(query), parameters) as result:
        async for chunk in result.partitions(CHUNK_ROWS):
            yield chunk


@asynccontextmanager
async def open_copy(session: AsyncSession, target: str) -> AsyncIterator[psycopg.AsyncCopy]:
    """Start a COPY into `target`, a table with an optional column list."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(f"COPY {target} FROM STDIN") as copy:
        yield copy


async def acquire_publishing_lock(session: AsyncSession) -> None:
    """Wait, with no timeout, for any other transaction that writes published data.

    Serializing them rules out deadlocks and duplicates, also between kinds, whose foreign keys
    lock each other's rows. No customer request takes this lock. It ends with the transaction.
    """
    await run_sql(session, "SET LOCAL lock_timeout = 0")
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext("favilla publishing"))))
