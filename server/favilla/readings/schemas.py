from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from favilla.core.pagination import Page
from favilla.core.schemas import Schema
from favilla.readings.models import ReadingSource


class Unit(StrEnum):
    KWH = "kWh"
    SM3 = "Sm3"


class Reading(Schema):
    """One month of one supply. It is partial when its coverage ends before the month does."""

    id: UUID
    supply_id: UUID
    month: date
    quantity: float
    unit: Unit
    source: ReadingSource
    received_at: datetime
    coverage_end_date: date | None
    f1_quantity: float | None
    f2_quantity: float | None
    f3_quantity: float | None


class ReadingPage(Page[Reading]):
    pass
