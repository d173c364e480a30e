"""Ends a customer's use of the app: by unlinking the login, or by completing a deletion."""

from sqlalchemy import Delete
from sqlmodel import col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.models import Login
from favilla.backoffice.backends import Backends
from favilla.backoffice.errors import NotFoundError
from favilla.backoffice.sql import acquire_publishing_lock
from favilla.messages.models import Message
from favilla.notifications.events import publish_revocation
from favilla.notifications.models import Outbox, PushTicket, PushToken
from favilla.profiles.models import Account, Language, Profile
from favilla.self_readings.models import SelfReading
from favilla.supplies.models import Supply


async def unlink_login(backends: Backends, customer_code: str) -> None:
    """Remove the login with its unacknowledged input, and block registration."""
    async with backends.database.open_session() as session:
        account = await _lock_account(session, customer_code)
        await _delete_login(session, account)
        await session.exec(_build_self_reading_deletion(account).filter_by(acknowledged_at=None))
        account.registration_blocked = True
        await session.commit()
    await publish_revocation(backends.redis, account.id)


async def enable_registration(backends: Backends, customer_code: str) -> None:
    async with backends.database.open_session() as session:
        account = await _lock_account(session, customer_code)
        account.registration_blocked = False
        await session.commit()


async def complete_deletion(backends: Backends, customer_code: str) -> None:
    """Remove everything but the supplier's own records, which the law makes it keep."""
    async with backends.database.open_session() as session:
        await acquire_publishing_lock(session)
        account = await _lock_account(session, customer_code)
        if account.deletion_requested_at is None:
            raise NotFoundError(f'customer "{customer_code}" has no pending deletion request')
        await _delete_login(session, account)
        await session.exec(_build_self_reading_deletion(account))
        await session.exec(delete(Message).filter_by(account_id=account.id))
        profile = await session.get_one(Profile, account.id)
        profile.sqlmodel_update(profile.replaced_values | {"replaced_values": {}})
        account.language = Language.IT
        account.deletion_requested_at = None
        await session.commit()
    await publish_revocation(backends.redis, account.id)


async def _lock_account(session: AsyncSession, customer_code: str) -> Account:
    """Take the row lock that registration takes, so that the two cannot interleave."""
    account = await session.scalar(
        select(Account).filter_by(customer_code=customer_code).with_for_update(key_share=True)
    )
    if account is None:
        raise NotFoundError(f'customer "{customer_code}" does not exist')
    return account


async def _delete_login(session: AsyncSession, account: Account) -> None:
    """Delete the login, its unsent mail and its push tickets. The rest of its rows cascade."""
    sign_in_email = select(Login.email).filter_by(account_id=account.id).scalar_subquery()
    await session.exec(
        delete(Outbox).where(
            or_(Outbox.account_id == account.id, Outbox.recipient == sign_in_email)
        )
    )
    push_tokens = select(PushToken.token).filter_by(account_id=account.id)
    await session.exec(delete(PushTicket).where(col(PushTicket.token).in_(push_tokens)))
    await session.exec(delete(Login).filter_by(account_id=account.id))


def _build_self_reading_deletion(account: Account) -> Delete:
    supply_ids = select(Supply.id).filter_by(account_id=account.id)
    return delete(SelfReading).where(col(SelfReading.supply_id).in_(supply_ids))
