"""The rows that the back office publishes, as JSON or as CSV.

Only the key is mandatory here, because an absent field keeps its stored value. What a new record
requires, and the rules that relate two fields, are checked after that merge: see `kinds`.
"""

from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from favilla.backoffice.fields import (
    Cents,
    Date,
    DateOrInstant,
    Iban,
    MessageBody,
    Month,
    NoticeNumber,
    Quantity,
    Reference,
    ShortText,
    SignedQuantity,
)
from favilla.bills.models import BillLineKind, BillStatus
from favilla.core.fields import (
    Address,
    CompanyName,
    CustomerCode,
    Email,
    Name,
    Phone,
    PointCode,
    TaxCode,
    VatNumber,
)
from favilla.core.schemas import Schema
from favilla.profiles.models import AccountType
from favilla.readings.models import ReadingSource
from favilla.supplies.models import MAX_METER_DIGITS, Commodity, SupplyStatus

ALL_CUSTOMERS = "ALL"


class Row(Schema):
    model_config = ConfigDict(extra="forbid", from_attributes=False)

    customer_code: CustomerCode


class CustomerRow(Row):
    type: AccountType | None = None
    first_name: Name | None = None
    last_name: Name | None = None
    tax_code: TaxCode | None = None
    company_name: CompanyName | None = None
    vat_number: VatNumber | None = None
    phone: Phone | None = None
    email: Email | None = None
    postal_address: Address | None = None


class SupplyRow(Row):
    point_code: PointCode
    commodity: Commodity | None = None
    address: Address | None = None
    tariff_name: Name | None = None
    status: SupplyStatus | None = None
    start_date: Date | None = None
    end_date: Date | None = None
    fault_phone: Phone | None = None
    price_end_date: Date | None = None
    self_reading_from: Date | None = None
    self_reading_to: Date | None = None
    meter_digits: Annotated[int, Field(strict=True, ge=1, le=MAX_METER_DIGITS)] | None = None
    last_meter_value: Annotated[int, Field(strict=True, ge=0, lt=10**MAX_METER_DIGITS)] | None = (
        None
    )
    last_meter_date: Date | None = None


class BillLineRow(Schema):
    # `Bill.lines` stores the form that the customer API returns.
    model_config = ConfigDict(extra="forbid", from_attributes=False, serialize_by_alias=True)

    kind: BillLineKind
    amount_cents: Cents


def _sort_lines(lines: list[BillLineRow]) -> list[BillLineRow]:
    lines_by_kind = {line.kind: line for line in lines}
    if len(lines_by_kind) < len(lines):
        raise ValueError("has two lines of one kind")
    return [lines_by_kind[kind] for kind in BillLineKind if kind in lines_by_kind]


BillLines = Annotated[
    list[BillLineRow], Field(max_length=len(BillLineKind)), AfterValidator(_sort_lines)
]


def _convert_to_stored_status(status: BillStatus) -> BillStatus:
    return BillStatus.UNPAID if status is BillStatus.OVERDUE else status


class BillRow(Row):
    point_code: PointCode
    number: Reference
    issue_date: Date
    period_from: Date | None = None
    period_to: Date | None = None
    due_date: Date | None = None
    amount_cents: Cents | None = None
    vat_cents: Cents | None = None
    status: Annotated[BillStatus, AfterValidator(_convert_to_stored_status)] | None = None
    paid_cents: Cents | None = None
    paid_at: DateOrInstant | None = None
    consumption_qty: SignedQuantity | None = None
    consumption_source: ReadingSource | None = None
    lines: BillLines | None = None
    pagopa_notice_number: NoticeNumber | None = None
    pagopa_creditor_code: VatNumber | None = None
    transfer_payee: ShortText | None = None
    transfer_iban: Iban | None = None
    transfer_reference: ShortText | None = None
    direct_debit_date: Date | None = None


class PdfFile(Schema):
    source_path: str
    stored_name: str


class BillFileRow(BillRow):
    """A bill from a CSV file, which can name a local PDF. An HTTP client never can."""

    pdf_file: PdfFile | None = None


class ReadingRow(Row):
    point_code: PointCode
    month: Month
    quantity: Quantity
    source: ReadingSource
    coverage_end_date: Date | None = None
    f1_quantity: Quantity | None = None
    f2_quantity: Quantity | None = None
    f3_quantity: Quantity | None = None


class MessageRow(Row):
    reference: Reference
    title: ShortText | None = None
    body: MessageBody | None = None
