from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Column,
    Computed,
    ForeignKeyConstraint,
    Index,
    Integer,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from favilla.core.tables import Table, default_field, enum_field, id_field
from favilla.readings.models import Quantity, ReadingSource


class BillStatus(StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    OVERDUE = "overdue"
    PARTIALLY_PAID = "partially_paid"


class BillLineKind(StrEnum):
    CONSUMPTION = "consumption"
    FIXED = "fixed"
    POWER = "power"
    EXCISE = "excise"
    VAT = "vat"
    BONUS = "bonus"
    RECALCULATION = "recalculation"
    OTHER_SERVICES = "other_services"
    TV_LICENCE = "tv_licence"


class Bill(Table, table=True):
    """An invoice, or a credit when `amount_cents` is negative.

    `account_id` repeats the supply's, so that one index scan returns a page of an account's bills.
    The status `overdue` is derived when the bill is read, and never stored.
    """

    __table_args__ = (
        ForeignKeyConstraint(["supply_id", "account_id"], ["supply.id", "supply.account_id"]),
        UniqueConstraint("supply_id", "number", "issue_year"),
        Index(None, "account_id", "issue_date", "id"),
        CheckConstraint("period_to >= period_from", name="period_order"),
        CheckConstraint("status <> 'overdue'", name="stored_status"),
    )

    id: UUID = id_field()
    account_id: UUID
    supply_id: UUID
    number: str
    issue_date: date
    issue_year: int | None = Field(
        default=None,
        sa_column=Column(Integer, Computed("EXTRACT(year FROM issue_date)", persisted=True)),
    )
    period_from: date
    period_to: date
    due_date: date
    amount_cents: int
    vat_cents: int
    paid_cents: int = default_field(0)
    status: BillStatus = enum_field(BillStatus)
    paid_at: datetime | None = None
    # Relative to PDF_DIRECTORY.
    pdf_path: str | None = None
    consumption_qty: Quantity
    consumption_source: ReadingSource | None = enum_field(ReadingSource)
    # In the form of the API: [{"kind": BillLineKind, "amountCents": int}].
    lines: list[dict[str, Any]] = Field(
        default_factory=list, sa_column=Column(JSONB, nullable=False, server_default="[]")
    )
    pagopa_notice_number: str | None = None
    pagopa_creditor_code: str | None = None
    transfer_payee: str | None = None
    transfer_iban: str | None = None
    transfer_reference: str | None = None
    direct_debit_date: date | None = None
