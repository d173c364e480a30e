import asyncio
from contextlib import AsyncExitStack

import pytest

from favilla.core.database import POOL_SIZE


@pytest.mark.commits
async def test_read_connections_are_granted_in_order_of_arrival(database):
    served = []

    async def read(index):
        for _ in range(index):
            await asyncio.sleep(0)
        async with database.open_read_connection():
            served.append(index)

    async with AsyncExitStack() as other_connections:
        for _ in range(POOL_SIZE - 1):
            await other_connections.enter_async_context(database.open_read_connection())
        await asyncio.gather(*map(read, range(100)))

    assert served == sorted(served)
