from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from favilla.backoffice.backends import Backends
from favilla.core.dependencies import DatabaseDep, RedisDep, SettingsDep

# Requests that wait for a long import each hold a connection; the rest of the pool stays free for
# customers.
MAX_CONCURRENT_REQUESTS = 3


async def acquire_backends(
    request: Request, database: DatabaseDep, redis: RedisDep, settings: SettingsDep
) -> AsyncIterator[Backends]:
    async with request.app.state.backoffice_semaphore:
        yield Backends(database, redis, settings.pdf_directory)


BackendsDep = Annotated[Backends, Depends(acquire_backends, scope="function")]
