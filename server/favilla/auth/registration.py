"""Links a new login to a customer that the back office has published."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.models import AuthSession, Login
from favilla.auth.passwords import hash_password
from favilla.auth.schemas import Registration
from favilla.core.errors import ApiError, ErrorCode, FieldCode, FieldError
from favilla.notifications.models import NotificationPref, OutboxKind
from favilla.notifications.outbox import enqueue_mail
from favilla.profiles.models import Account, Language, Profile


async def register_customer(session: AsyncSession, registration: Registration) -> AuthSession:
    """Create the login and its first session, and commit."""
    password_hash = await hash_password(registration.password)
    account = await _lock_registrable_account(session, registration)

    inserted = await session.exec(
        insert(Login)
        .values(account_id=account.id, email=registration.email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(col(Login.account_id))
    )
    if inserted.first() is None:
        raise FieldError("email", FieldCode.ALREADY_IN_USE)

    account.language = registration.language or Language.IT
    auth_session = AuthSession(account_id=account.id)
    session.add_all([auth_session, NotificationPref(account_id=account.id)])
    # Anyone who holds a paper bill can register, so the address on record is told.
    profile = await session.get_one(Profile, account.id)
    enqueue_mail(session, OutboxKind.REGISTERED, profile.email, account.id)
    await session.commit()
    return auth_session


async def _lock_registrable_account(session: AsyncSession, registration: Registration) -> Account:
    account = await session.scalar(
        select(Account)
        .where(
            Account.customer_code == registration.customer_code,
            or_(Account.tax_code == registration.tax_id, Account.vat_number == registration.tax_id),
        )
        .with_for_update(key_share=True)
    )
    if account is None:
        raise FieldError("taxId", FieldCode.NO_MATCH)
    if account.registration_blocked:
        raise ApiError(ErrorCode.REGISTRATION_BLOCKED)
    if await session.get(Login, account.id):
        raise ApiError(ErrorCode.ALREADY_REGISTERED)
    return account
