"""Checks of a password, and changes to the credentials and sessions of a login."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.dependencies import Caller
from favilla.auth.models import AuthSession, Login, ResetToken
from favilla.auth.passwords import hash_password, verify_password
from favilla.core.database import Database
from favilla.core.errors import FieldCode, FieldError
from favilla.notifications.models import OutboxKind, PushToken
from favilla.notifications.outbox import enqueue_mail


async def lock_verified_login(
    database: Database, session: AsyncSession, condition: ColumnElement[bool], password: str
) -> Login | None:
    """Return the login that matches `condition`, locked in `session`, if `password` is right.

    No connection is held during the slow check. A password that changes meanwhile gives None.
    """
    row = await database.fetch_first(select(Login.password_hash).where(condition))
    if row is None:
        # An unknown login takes as long as a wrong password.
        await hash_password(password)
        return None
    if not await verify_password(password, row.password_hash):
        return None
    statement = select(Login).where(condition, Login.password_hash == row.password_hash)
    return (await session.exec(statement.with_for_update(key_share=True))).first()


async def end_session(session: AsyncSession, caller: Caller) -> None:
    await session.exec(delete(PushToken).where(col(PushToken.session_id) == caller.session_id))
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == caller.session_id))


async def replace_password(
    session: AsyncSession, login: Login, password_hash: str, kept_session_id: UUID | None = None
) -> None:
    """Set the password, and revoke every session and push token but those of `kept_session_id`."""
    login.password_hash = password_hash
    push_tokens = delete(PushToken).where(col(PushToken.account_id) == login.account_id)
    auth_sessions = delete(AuthSession).where(col(AuthSession.account_id) == login.account_id)
    if kept_session_id:
        push_tokens = push_tokens.where(col(PushToken.session_id).is_distinct_from(kept_session_id))
        auth_sessions = auth_sessions.where(col(AuthSession.id) != kept_session_id)
    await session.exec(push_tokens)
    await session.exec(auth_sessions)
    await _delete_reset_tokens(session, login)
    enqueue_mail(session, OutboxKind.PASSWORD_CHANGED, login.email, login.account_id)


async def replace_email(session: AsyncSession, login: Login, email: str) -> None:
    """Set the sign-in address, tell the old one, and void the reset links that it received."""
    if email == login.email:
        return
    enqueue_mail(session, OutboxKind.EMAIL_CHANGED, login.email, login.account_id)
    await _delete_reset_tokens(session, login)
    login.email = email
    try:
        await session.flush()
    except IntegrityError as error:
        raise FieldError("email", FieldCode.ALREADY_IN_USE) from error


async def _delete_reset_tokens(session: AsyncSession, login: Login) -> None:
    await session.exec(delete(ResetToken).where(col(ResetToken.account_id) == login.account_id))
