from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.core.clock import ROME, get_now, get_today
from favilla.core.errors import ApiError, ErrorCode, FieldCode, FieldError
from favilla.self_readings.models import SelfReading
from favilla.supplies.models import MAX_METER_DIGITS, Supply, SupplyStatus


async def save_self_reading(session: AsyncSession, supply: Supply, value: int) -> SelfReading:
    """Store `value` for the open window of `supply`. The same value again changes nothing."""
    window_from = _get_open_window_start(supply)
    if value >= 10 ** (supply.meter_digits or MAX_METER_DIGITS):
        raise FieldError("value", FieldCode.TOO_LONG)
    if value < await _find_last_known_value(session, supply, window_from):
        raise FieldError("value", FieldCode.BELOW_LAST_READING)

    submission = {"value": value, "submitted_at": get_now()}
    await session.exec(
        insert(SelfReading)
        .values(supply_id=supply.id, window_from=window_from, **submission)
        .on_conflict_do_update(
            index_elements=["supply_id", "window_from"],
            set_={"id": func.gen_random_uuid(), "acknowledged_at": None, **submission},
            where=col(SelfReading.value) != value,
        )
    )
    stored = select(SelfReading).filter_by(supply_id=supply.id, window_from=window_from)
    return (await session.exec(stored)).one()


def _get_open_window_start(supply: Supply) -> date:
    start, end = supply.self_reading_from, supply.self_reading_to
    if supply.status == SupplyStatus.ACTIVE and start and end and start <= get_today() <= end:
        return start
    raise ApiError(ErrorCode.SELF_READING_WINDOW_CLOSED)


async def _find_last_known_value(session: AsyncSession, supply: Supply, window_from: date) -> int:
    """Return the supplier's last value, or a higher one that the customer has sent since.

    Older self readings do not count, so that a mistyped one or a replaced meter blocks nothing.
    """
    earlier_values = await session.exec(
        select(SelfReading.value).where(
            SelfReading.supply_id == supply.id,
            SelfReading.window_from < window_from,
            func.date(func.timezone(ROME.key, SelfReading.submitted_at))
            > (supply.last_meter_date or date.min),
        )
    )
    return max([supply.last_meter_value or 0, *earlier_values])
