from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.core.errors import ApiError, ErrorCode
from favilla.supplies.models import Supply


async def get_own_supply(session: AsyncSession, account_id: UUID, supply_id: UUID) -> Supply:
    """Return the supply, or raise a 404 `ApiError` when `account_id` does not own it."""
    statement = select(Supply).where(Supply.id == supply_id, Supply.account_id == account_id)
    supply = (await session.exec(statement)).first()
    if supply is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return supply
