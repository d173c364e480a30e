import re
from typing import Annotated
from uuid import UUID

import anyio
from fastapi import APIRouter, Path, Query, Response
from fastapi.responses import FileResponse

from favilla.auth.dependencies import CallerDep
from favilla.bills import queries, schemas
from favilla.core.clock import get_today
from favilla.core.dependencies import DatabaseDep, SettingsDep
from favilla.core.errors import ApiError, ErrorCode, document_errors
from favilla.core.pagination import DEFAULT_LIMIT, Cursor, Limit

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(tags=["bills"], responses=document_errors(401))

BillId = Annotated[UUID, Path(alias="billId")]


@router.get("/bills", response_model=schemas.BillPage)
async def list_bills(
    caller: CallerDep,
    database: DatabaseDep,
    outstanding: Annotated[bool, Query(description="Only bills with an amount to pay")] = False,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> Response:
    """List the bills of all supplies, latest issue date first."""
    query = queries.OUTSTANDING_BILLS if outstanding else queries.ALL_BILLS
    return await query.fetch_response(
        database, cursor, limit, account_id=caller.account_id, today=get_today()
    )


@router.get("/bills/{billId}", responses=document_errors(404))
async def get_bill(bill_id: BillId, caller: CallerDep, database: DatabaseDep) -> schemas.Bill:
    parameters = {"account_id": caller.account_id, "bill_id": bill_id, "today": get_today()}
    bill = await database.fetch_first(queries.BILL_BY_ID, parameters)
    if bill is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return schemas.Bill.model_validate(bill._asdict())


@router.get(
    "/bills/{billId}/pdf",
    response_class=FileResponse,
    responses={
        200: {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **document_errors(404),
    },
)
async def download_bill_pdf(
    bill_id: BillId, caller: CallerDep, database: DatabaseDep, settings: SettingsDep
) -> FileResponse:
    parameters = {"account_id": caller.account_id, "bill_id": bill_id}
    bill = await database.fetch_first(queries.PDF_BY_BILL_ID, parameters)
    if bill is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if not bill.pdf_path or not await anyio.Path(settings.pdf_directory, bill.pdf_path).is_file():
        raise ApiError(ErrorCode.DOCUMENT_NOT_AVAILABLE)
    filename = re.sub(r"[^A-Za-z0-9]+", "-", bill.number) + ".pdf"
    return FileResponse(
        settings.pdf_directory / bill.pdf_path, media_type=PDF_MEDIA_TYPE, filename=filename
    )
