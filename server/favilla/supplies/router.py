from fastapi import APIRouter, Response
from sqlalchemy import bindparam
from sqlmodel import col

from favilla.auth.dependencies import CallerDep
from favilla.core.dependencies import DatabaseDep
from favilla.core.errors import document_errors
from favilla.core.pagination import DEFAULT_LIMIT, Cursor, Limit, PagedQuery
from favilla.core.tables import select_fields
from favilla.supplies import schemas
from favilla.supplies.models import Supply

router = APIRouter(tags=["supplies"], responses=document_errors(401))

_SUPPLIES = PagedQuery(
    select_fields(Supply, schemas.Supply).where(col(Supply.account_id) == bindparam("account_id")),
    sort_by="start_date",
)


@router.get("/supplies", response_model=schemas.SupplyPage)
async def list_supplies(
    caller: CallerDep, database: DatabaseDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> Response:
    """List active and closed supplies, latest start date first."""
    return await _SUPPLIES.fetch_response(database, cursor, limit, account_id=caller.account_id)
