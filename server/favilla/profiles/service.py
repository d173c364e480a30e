"""The profile as the customer sees it: the supplier's record with the pending edits on top."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.models import Login
from favilla.core.clock import get_now
from favilla.core.errors import ApiError, ErrorCode, FieldCode, FieldError
from favilla.profiles import schemas
from favilla.profiles.models import Account, AccountType, Profile, ProfileEdit


async def load_profile(session: AsyncSession, account_id: UUID) -> schemas.Profile:
    # One statement, so that an edit is seen either before or after its acknowledgement.
    result = await session.exec(
        select(Account, Profile, Login.email, ProfileEdit)
        .join_from(Account, Profile)
        .join_from(Account, Login)
        .outerjoin_from(Login, ProfileEdit)
        .where(Account.id == account_id)
    )
    rows = result.all()
    if not rows:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    account, profile, sign_in_email, _ = rows[0]
    edits = [edit for *_, edit in rows if edit]
    return schemas.Profile.model_validate(
        account.model_dump()
        | profile.model_dump()
        | {edit.field.value: edit.value for edit in edits}
        | {
            "sign_in_email": sign_in_email,
            "updated_at": max([profile.updated_at, *(edit.edited_at for edit in edits)]),
        }
    )


async def edit_profile(
    session: AsyncSession, account_id: UUID, body: schemas.ProfileUpdate
) -> None:
    """Set the language, and queue each other field whose value changes for the back office."""
    current = await load_profile(session, account_id)
    changes = {
        field: value
        for field, value in body.model_dump(exclude_unset=True).items()
        if value != getattr(current, field)
    }
    if current.type == AccountType.BUSINESS and not changes.get("vat_number", current.vat_number):
        raise FieldError("vatNumber", FieldCode.REQUIRED)

    if language := changes.pop("language", None):
        await session.exec(update(Account).filter_by(id=account_id).values(language=language))
    if changes:
        now = get_now()
        statement = insert(ProfileEdit).values(
            [
                {"account_id": account_id, "field": field, "value": value, "edited_at": now}
                for field, value in changes.items()
            ]
        )
        await session.exec(
            statement.on_conflict_do_update(
                index_elements=["account_id", "field"],
                set_={
                    "id": func.gen_random_uuid(),
                    "value": statement.excluded.value,
                    "edited_at": now,
                },
            )
        )


async def record_deletion_request(session: AsyncSession, account_id: UUID) -> None:
    """Of two concurrent requests, the second waits for the row and then matches nothing."""
    result = await session.exec(
        update(Account)
        .where(col(Account.id) == account_id, col(Account.deletion_requested_at).is_(None))
        .values(deletion_requested_at=get_now())
    )
    if not result.rowcount:
        raise ApiError(ErrorCode.DELETION_ALREADY_REQUESTED)
