from datetime import date, datetime
from uuid import UUID

from favilla.bills.models import BillLineKind, BillStatus
from favilla.core.pagination import Page
from favilla.core.schemas import Schema
from favilla.readings.models import ReadingSource


class BillLine(Schema):
    kind: BillLineKind
    amount_cents: int


class Bill(Schema):
    """An invoice, or a credit when the amount is negative. Its lines, if any, sum to the amount."""

    id: UUID
    supply_id: UUID
    number: str
    issue_date: date
    period_from: date
    period_to: date
    due_date: date
    amount_cents: int
    vat_cents: int
    paid_cents: int
    status: BillStatus
    paid_at: datetime | None
    consumption_qty: float
    consumption_source: ReadingSource | None
    lines: list[BillLine]
    pagopa_notice_number: str | None
    pagopa_creditor_code: str | None
    transfer_payee: str | None
    transfer_iban: str | None
    transfer_reference: str | None
    direct_debit_date: date | None


class BillPage(Page[Bill]):
    pass
