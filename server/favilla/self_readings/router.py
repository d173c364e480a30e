from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response
from sqlalchemy import bindparam
from sqlmodel import col

from favilla.auth.dependencies import CallerDep
from favilla.core.dependencies import DatabaseDep, RedisDep, SessionDep
from favilla.core.errors import document_errors
from favilla.core.pagination import DEFAULT_LIMIT, Cursor, Limit, PagedQuery
from favilla.core.tables import select_fields
from favilla.notifications.events import Resource, publish_invalidation
from favilla.self_readings import schemas
from favilla.self_readings.models import SelfReading
from favilla.self_readings.service import save_self_reading
from favilla.supplies.models import Supply
from favilla.supplies.service import get_own_supply

router = APIRouter(tags=["self readings"], responses=document_errors(401))

_SELF_READINGS = PagedQuery(
    select_fields(SelfReading, schemas.SelfReading)
    .join_from(SelfReading, Supply)
    .where(col(Supply.account_id) == bindparam("account_id")),
    sort_by="submitted_at",
)


@router.get("/self-readings", response_model=schemas.SelfReadingPage)
async def list_self_readings(
    caller: CallerDep, database: DatabaseDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> Response:
    """List the self readings of all supplies, newest first."""
    return await _SELF_READINGS.fetch_response(
        database, cursor, limit, account_id=caller.account_id
    )


@router.put("/supplies/{supplyId}/self-reading", responses=document_errors(404, 409))
async def submit_self_reading(
    supply_id: Annotated[UUID, Path(alias="supplyId")],
    body: schemas.SelfReadingSubmission,
    caller: CallerDep,
    session: SessionDep,
    redis: RedisDep,
) -> schemas.SelfReading:
    """Send or correct the reading of the open window. A retry creates no duplicate."""
    supply = await get_own_supply(session, caller.account_id, supply_id)
    self_reading = await save_self_reading(session, supply, body.value)
    await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.SELF_READINGS)
    return schemas.SelfReading.model_validate(self_reading)
