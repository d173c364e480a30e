import asyncio
from collections.abc import Awaitable

from fastapi import APIRouter, Response
from sqlalchemy import select

from favilla.core.dependencies import DatabaseDep, RedisDep
from favilla.core.errors import OUTAGE_ERRORS
from favilla.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    database: bool
    redis: bool


async def _is_reachable(probe: Awaitable[object]) -> bool:
    try:
        await probe
    except OUTAGE_ERRORS:
        return False
    return True


@router.get("/health", responses={503: {"model": Health}})
async def get_health(database: DatabaseDep, redis: RedisDep, response: Response) -> Health:
    """Answer 503 only without the database: reads work without Redis."""
    has_database, has_redis = await asyncio.gather(
        _is_reachable(database.fetch_all(select(1))), _is_reachable(redis.ping())
    )
    if not has_database:
        response.status_code = 503
    return Health(database=has_database, redis=has_redis)
