import asyncio

from sqlalchemy import text

SELECT_BLOCKED = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(database, connection_count=1):
    async with asyncio.timeout(120):
        while len(await database.fetch_all(SELECT_BLOCKED)) < connection_count:  # noqa: ASYNC110
            await asyncio.sleep(0.05)
