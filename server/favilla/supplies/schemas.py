from datetime import date
from uuid import UUID

from favilla.core.pagination import Page
from favilla.core.schemas import Schema
from favilla.supplies.models import Commodity, SupplyStatus


class Supply(Schema):
    """It needs self readings when it has a window, whose two dates are inclusive."""

    id: UUID
    commodity: Commodity
    point_code: str
    address: str
    tariff_name: str
    status: SupplyStatus
    start_date: date
    end_date: date | None
    fault_phone: str | None
    price_end_date: date | None
    self_reading_from: date | None
    self_reading_to: date | None
    meter_digits: int | None
    last_meter_value: int | None
    last_meter_date: date | None


class SupplyPage(Page[Supply]):
    pass
