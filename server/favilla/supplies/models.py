from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from favilla.core.tables import Table, enum_field, id_field

MAX_METER_DIGITS = 9


class Commodity(StrEnum):
    ELECTRICITY = "electricity"
    GAS = "gas"


class SupplyStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class Supply(Table, table=True):
    """A supply point of one customer. A point code outlives a customer, so it can repeat."""

    __table_args__ = (
        UniqueConstraint("account_id", "point_code"),
        UniqueConstraint("id", "account_id"),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint(
            "(self_reading_from IS NULL) = (self_reading_to IS NULL)"
            " AND self_reading_to >= self_reading_from",
            name="self_reading_window",
        ),
        CheckConstraint(f"meter_digits BETWEEN 1 AND {MAX_METER_DIGITS}", name="meter_digits"),
        CheckConstraint("last_meter_value >= 0", name="last_meter_value"),
    )

    id: UUID = id_field()
    account_id: UUID = Field(foreign_key="account.id")
    commodity: Commodity = enum_field(Commodity)
    point_code: str
    address: str
    tariff_name: str
    status: SupplyStatus = enum_field(SupplyStatus)
    start_date: date
    end_date: date | None = None
    fault_phone: str | None = None
    price_end_date: date | None = None
    self_reading_from: date | None = None
    self_reading_to: date | None = None
    meter_digits: int | None = None
    last_meter_value: int | None = None
    last_meter_date: date | None = None
