from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from favilla.core.tables import Table, enum_field, id_field, now_field


class MessageCategory(StrEnum):
    NEW_BILL = "new_bill"
    CONSUMPTION = "consumption"
    COMMUNICATION = "communication"


class Message(Table, table=True):
    """One account's copy of a message. `reference` is the back office's key for a communication."""

    __table_args__ = (
        UniqueConstraint("reference", "account_id"),
        Index(None, "account_id", "sent_at", "id"),
        Index(None, "bill_id", unique=True, postgresql_where=text("bill_id IS NOT NULL")),
        Index(None, "reading_id", postgresql_where=text("reading_id IS NOT NULL")),
    )

    id: UUID = id_field()
    account_id: UUID = Field(foreign_key="account.id")
    category: MessageCategory = enum_field(MessageCategory)
    reference: str | None = None
    title: str
    body: str
    sent_at: datetime = now_field()
    read_at: datetime | None = None
    bill_id: UUID | None = Field(default=None, foreign_key="bill.id", ondelete="CASCADE")
    reading_id: UUID | None = Field(default=None, foreign_key="reading.id", ondelete="CASCADE")
    supply_id: UUID | None = Field(default=None, foreign_key="supply.id")
