from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path, Query, UploadFile
from fastapi.exceptions import RequestValidationError

from favilla.backoffice import corrections
from favilla.backoffice.fields import Reference
from favilla.backoffice.http.dependencies import BackendsDep
from favilla.backoffice.importer import Summary, publish_rows
from favilla.backoffice.kinds.bills import select_bill_kind
from favilla.backoffice.kinds.customers import CUSTOMERS
from favilla.backoffice.kinds.messages import MESSAGES
from favilla.backoffice.kinds.readings import READINGS
from favilla.backoffice.kinds.supplies import SUPPLIES
from favilla.backoffice.limits import MAX_BATCH_ROWS, MAX_PDF_BYTES
from favilla.backoffice.pdf_storage import read_pdf
from favilla.backoffice.rows import BillRow, CustomerRow, MessageRow, ReadingRow, SupplyRow
from favilla.core.errors import ApiError, ErrorCode, document_errors
from favilla.core.fields import CustomerCode

router = APIRouter(tags=["publishing"])

BATCH = Body(max_length=MAX_BATCH_ROWS)
BillId = Annotated[UUID, Path(alias="billId")]


@router.post("/customers")
async def publish_customers(
    rows: Annotated[list[CustomerRow], BATCH], backends: BackendsDep
) -> Summary:
    """Upsert customers by `customerCode`. An absent field keeps its value; null clears it."""
    return await publish_rows(backends, CUSTOMERS, enumerate(rows), return_ids=True)


@router.post("/supplies")
async def publish_supplies(
    rows: Annotated[list[SupplyRow], BATCH], backends: BackendsDep
) -> Summary:
    """Upsert supplies by `customerCode` and `pointCode`."""
    return await publish_rows(backends, SUPPLIES, enumerate(rows), return_ids=True)


@router.post("/bills")
async def publish_bills(
    rows: Annotated[list[BillRow], BATCH],
    backends: BackendsDep,
    allow_payment_reversal: Annotated[bool, Query(alias="allowPaymentReversal")] = False,
) -> Summary:
    """Upsert bills by supply, `number` and the year of `issueDate`."""
    kind = select_bill_kind(allow_payment_reversal=allow_payment_reversal)
    return await publish_rows(backends, kind, enumerate(rows), return_ids=True)


@router.post("/readings")
async def publish_readings(
    rows: Annotated[list[ReadingRow], BATCH], backends: BackendsDep
) -> Summary:
    """Upsert readings by supply and `month`. An estimate never replaces an actual reading."""
    return await publish_rows(backends, READINGS, enumerate(rows), return_ids=True)


@router.post("/messages")
async def publish_messages(
    rows: Annotated[list[MessageRow], BATCH], backends: BackendsDep
) -> Summary:
    """Upsert messages by `reference` and `customerCode`, which is `ALL` for every customer."""
    return await publish_rows(backends, MESSAGES, enumerate(rows), return_ids=True)


@router.delete("/bills/{billId}", status_code=204, responses=document_errors(404))
async def delete_bill(bill_id: BillId, backends: BackendsDep) -> None:
    """Delete a bill with its PDF and its message."""
    await corrections.delete_bill(backends, bill_id)


@router.put("/bills/{billId}/pdf", status_code=204, responses=document_errors(404))
async def upload_bill_pdf(bill_id: BillId, file: UploadFile, backends: BackendsDep) -> None:
    """Add or replace the PDF of a bill."""
    if file.size and file.size > MAX_PDF_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    try:
        content = read_pdf(file.file)
    except ValueError as error:
        entry = {"type": "value_error", "loc": ("body", "file"), "msg": str(error), "input": file}
        raise RequestValidationError([entry]) from error
    await corrections.set_bill_pdf(backends, bill_id, content)


@router.delete("/bills/{billId}/pdf", status_code=204, responses=document_errors(404))
async def delete_bill_pdf(bill_id: BillId, backends: BackendsDep) -> None:
    await corrections.set_bill_pdf(backends, bill_id, None)


@router.delete("/readings/{readingId}", status_code=204, responses=document_errors(404))
async def delete_reading(
    reading_id: Annotated[UUID, Path(alias="readingId")], backends: BackendsDep
) -> None:
    """Delete a reading with the messages that announced it."""
    await corrections.delete_reading(backends, reading_id)


@router.delete("/messages", status_code=204, responses=document_errors(404))
async def delete_message(
    reference: Reference,
    customer_code: Annotated[CustomerCode, Query(alias="customerCode")],
    backends: BackendsDep,
) -> None:
    """Delete a message for one customer, or for `ALL`."""
    await corrections.delete_message(backends, reference, customer_code)
