from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path

from favilla.backoffice import logins, queues
from favilla.backoffice.http.dependencies import BackendsDep
from favilla.core.dependencies import DatabaseDep
from favilla.core.errors import document_errors
from favilla.core.fields import CustomerCode
from favilla.core.pagination import DEFAULT_LIMIT, Cursor, Limit

router = APIRouter(tags=["customers"])

NOT_FOUND = document_errors(404)
CustomerCodePath = Annotated[CustomerCode, Path(alias="customerCode")]


@router.get("/profile-edits", response_model=queues.ProfileEditPage)
async def list_profile_edits(
    database: DatabaseDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> dict[str, Any]:
    """List the edits that await acknowledgement, newest first."""
    return await queues.PROFILE_EDITS.fetch_page(database, cursor, limit)


@router.post("/profile-edits/{editId}/acknowledge", status_code=204, responses=NOT_FOUND)
async def acknowledge_profile_edit(
    edit_id: Annotated[UUID, Path(alias="editId")], backends: BackendsDep
) -> None:
    """Accept an edit. One that the customer has changed since has a new id, so this is a 404."""
    await queues.acknowledge_profile_edit(backends, edit_id)


@router.get("/self-readings", response_model=queues.SelfReadingPage)
async def list_self_readings(
    database: DatabaseDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> dict[str, Any]:
    """List the self readings that await acknowledgement, newest first."""
    return await queues.SELF_READINGS.fetch_page(database, cursor, limit)


@router.post("/self-readings/{selfReadingId}/acknowledge", status_code=204, responses=NOT_FOUND)
async def acknowledge_self_reading(
    self_reading_id: Annotated[UUID, Path(alias="selfReadingId")], backends: BackendsDep
) -> None:
    """Accept a self reading. One that the customer has corrected since is a 404."""
    await queues.acknowledge_self_reading(backends, self_reading_id)


@router.get("/deletion-requests", response_model=queues.DeletionRequestPage)
async def list_deletion_requests(
    database: DatabaseDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> dict[str, Any]:
    """List the pending deletion requests, newest first."""
    return await queues.DELETION_REQUESTS.fetch_page(database, cursor, limit)


@router.post("/deletion-requests/{customerCode}/complete", status_code=204, responses=NOT_FOUND)
async def complete_deletion(customer_code: CustomerCodePath, backends: BackendsDep) -> None:
    """Delete the login, messages and whatever the customer entered. Billing records stay."""
    await logins.complete_deletion(backends, customer_code)


@router.post("/customers/{customerCode}/unlink", status_code=204, responses=NOT_FOUND)
async def unlink_login(customer_code: CustomerCodePath, backends: BackendsDep) -> None:
    """Remove the login with its pending edits and self readings, and block registration."""
    await logins.unlink_login(backends, customer_code)


@router.post("/customers/{customerCode}/enable-registration", status_code=204, responses=NOT_FOUND)
async def enable_registration(customer_code: CustomerCodePath, backends: BackendsDep) -> None:
    await logins.enable_registration(backends, customer_code)
