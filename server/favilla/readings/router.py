from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import bindparam, case
from sqlmodel import col

from favilla.auth.dependencies import CallerDep
from favilla.core.dependencies import DatabaseDep
from favilla.core.errors import document_errors
from favilla.core.pagination import DEFAULT_LIMIT, Cursor, Limit, PagedQuery
from favilla.core.tables import select_fields
from favilla.readings import schemas
from favilla.readings.models import Reading
from favilla.supplies.models import Commodity, Supply
from favilla.supplies.service import get_own_supply

router = APIRouter(tags=["readings"], responses=document_errors(401))

_unit = case(
    (col(Supply.commodity) == Commodity.GAS, schemas.Unit.SM3.value), else_=schemas.Unit.KWH.value
)
_own_readings = (
    select_fields(Reading, schemas.Reading, unit=_unit)
    .join_from(Reading, Supply)
    .where(
        col(Supply.account_id) == bindparam("account_id"),
        col(Reading.month).between(bindparam("first_month"), bindparam("last_month")),
    )
)
_ACCOUNT_READINGS = PagedQuery(_own_readings, sort_by="month")
_SUPPLY_READINGS = PagedQuery(
    _own_readings.where(col(Supply.id) == bindparam("supply_id")), sort_by="month"
)


@router.get("/readings", response_model=schemas.ReadingPage, responses=document_errors(404))
async def list_readings(
    caller: CallerDep,
    database: DatabaseDep,
    supply_id: Annotated[UUID | None, Query(alias="supplyId")] = None,
    from_date: Annotated[date | None, Query(alias="from")] = None,
    to_date: Annotated[date | None, Query(alias="to")] = None,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> Response:
    """List readings, latest month first, from the month of `from` to the month of `to`."""
    query = _ACCOUNT_READINGS
    if supply_id:
        query = _SUPPLY_READINGS
        async with database.open_session() as session:
            await get_own_supply(session, caller.account_id, supply_id)
    return await query.fetch_response(
        database,
        cursor,
        limit,
        account_id=caller.account_id,
        supply_id=supply_id,
        first_month=(from_date or date.min).replace(day=1),
        last_month=to_date or date.max,
    )
