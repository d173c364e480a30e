from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from favilla.core.tables import Table, enum_field, id_field, now_field

Quantity = Annotated[Decimal, Field(max_digits=12, decimal_places=3)]
OptionalQuantity = Annotated[Decimal | None, Field(max_digits=12, decimal_places=3)]


class ReadingSource(StrEnum):
    ACTUAL = "actual"
    ESTIMATED = "estimated"


class Reading(Table, table=True):
    """The consumption of one supply in one month. The unit follows from the commodity."""

    __table_args__ = (
        UniqueConstraint("supply_id", "month"),
        CheckConstraint("EXTRACT(day FROM month) = 1", name="month_start"),
        CheckConstraint(
            "LEAST(quantity, f1_quantity, f2_quantity, f3_quantity) >= 0", name="quantities"
        ),
    )

    id: UUID = id_field()
    supply_id: UUID = Field(foreign_key="supply.id")
    month: date
    quantity: Quantity
    source: ReadingSource = enum_field(ReadingSource)
    received_at: datetime = now_field()
    coverage_end_date: date | None = None
    f1_quantity: OptionalQuantity = None
    f2_quantity: OptionalQuantity = None
    f3_quantity: OptionalQuantity = None
