from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from favilla.core.tables import Table, id_field, now_field


class SelfReading(Table, table=True):
    """The meter register as the customer sent it in the window that opened on `window_from`.

    A corrected value gets a new `id`, so it cannot be acknowledged unseen.
    """

    __table_args__ = (
        UniqueConstraint("supply_id", "window_from"),
        CheckConstraint("value >= 0", name="value"),
        Index(None, "submitted_at", postgresql_where=text("acknowledged_at IS NULL")),
    )

    id: UUID = id_field()
    supply_id: UUID = Field(foreign_key="supply.id")
    window_from: date
    value: int
    submitted_at: datetime = now_field()
    acknowledged_at: datetime | None = None
