"""What customers send to the back office: profile edits, self readings and deletion requests."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col, delete, update

from favilla.backoffice.backends import Backends
from favilla.backoffice.errors import NotFoundError
from favilla.backoffice.sql import acquire_publishing_lock
from favilla.core.clock import get_now
from favilla.core.pagination import Page, PagedQuery
from favilla.core.schemas import Schema
from favilla.notifications.events import Resource, publish_invalidation
from favilla.profiles.models import Account, Profile, ProfileEdit, ProfileField
from favilla.self_readings.models import SelfReading
from favilla.supplies.models import Supply


class PendingProfileEdit(Schema):
    id: UUID
    customer_code: str
    field: ProfileField
    value: str | None
    edited_at: datetime


class PendingSelfReading(Schema):
    id: UUID
    customer_code: str
    point_code: str
    window_from: date
    value: int
    submitted_at: datetime


class PendingDeletionRequest(Schema):
    customer_code: str
    deletion_requested_at: datetime


class ProfileEditPage(Page[PendingProfileEdit]):
    pass


class SelfReadingPage(Page[PendingSelfReading]):
    pass


class DeletionRequestPage(Page[PendingDeletionRequest]):
    pass


PROFILE_EDITS = PagedQuery(
    select(ProfileEdit, col(Account.customer_code)).join_from(
        ProfileEdit, Account, col(Account.id) == ProfileEdit.account_id
    ),
    sort_by="edited_at",
)
SELF_READINGS = PagedQuery(
    select(SelfReading, col(Account.customer_code), col(Supply.point_code))
    .join_from(SelfReading, Supply)
    .join(Account)
    .where(col(SelfReading.acknowledged_at).is_(None)),
    sort_by="submitted_at",
)
DELETION_REQUESTS = PagedQuery(
    select(col(Account.id), col(Account.customer_code), col(Account.deletion_requested_at)).where(
        col(Account.deletion_requested_at).is_not(None)
    ),
    sort_by="deletion_requested_at",
)


async def acknowledge_profile_edit(backends: Backends, edit_id: UUID) -> None:
    """Move an edit into the supplier's record, which the next import can then overwrite."""
    async with backends.database.open_session() as session:
        await acquire_publishing_lock(session)
        edit = await session.scalar(
            delete(ProfileEdit).filter_by(id=edit_id).returning(ProfileEdit)
        )
        if edit is None:
            raise NotFoundError(f"profile edit {edit_id} is not pending")
        profile = await session.get_one(Profile, edit.account_id)
        field = edit.field.value
        profile.replaced_values = {field: getattr(profile, field)} | profile.replaced_values
        profile.sqlmodel_update({field: edit.value, "updated_at": edit.edited_at})
        await session.commit()


async def acknowledge_self_reading(backends: Backends, self_reading_id: UUID) -> None:
    async with backends.database.open_session() as session:
        account_id = await session.scalar(
            update(SelfReading)
            .where(col(SelfReading.id) == self_reading_id, col(Supply.id) == SelfReading.supply_id)
            .values(acknowledged_at=func.coalesce(SelfReading.acknowledged_at, get_now()))
            .returning(col(Supply.account_id))
        )
        if account_id is None:
            raise NotFoundError(f"self reading {self_reading_id} does not exist or was corrected")
        await session.commit()
    await publish_invalidation(backends.redis, [account_id], Resource.SELF_READINGS)
