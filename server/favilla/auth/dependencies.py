"""Authentication of the customer who makes a request."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError
from sqlmodel import col, select, update

from favilla.auth.models import SESSION_IDLE_TIMEOUT, AuthSession
from favilla.auth.tokens import decode_session_token
from favilla.core.clock import get_now
from favilla.core.database import Database
from favilla.core.errors import ApiError, ErrorCode
from favilla.core.settings import Settings

# `last_used_at` is written at most this often, so that a read is not also a write.
LAST_USED_RESOLUTION = timedelta(hours=1)

_SELECT_SESSION = select(AuthSession.account_id, AuthSession.last_used_at).where(
    AuthSession.id == bindparam("session_id")
)


@dataclass(frozen=True)
class Caller:
    account_id: UUID
    session_id: UUID


async def authenticate_token(database: Database, settings: Settings, token: str) -> Caller:
    """Return the owner of `token`. Raise a 401 `ApiError` if it is forged, expired or revoked."""
    session_id = decode_session_token(settings.secret_key, token)
    if session_id is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    row = await database.fetch_first(_SELECT_SESSION, {"session_id": session_id})
    now = get_now()
    if row is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise ApiError(ErrorCode.UNAUTHORIZED)

    if now - row.last_used_at >= LAST_USED_RESOLUTION:
        async with database.open_session() as session:
            await session.exec(
                update(AuthSession)
                .where(
                    col(AuthSession.id) == session_id,
                    col(AuthSession.last_used_at) == row.last_used_at,
                )
                .values(last_used_at=now)
            )
            await session.commit()
    return Caller(row.account_id, session_id)


async def get_caller(
    request: Request, credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> Caller:
    state = request.app.state
    return await authenticate_token(state.database, state.settings, credentials.credentials)


CallerDep = Annotated[Caller, Depends(get_caller)]


@contextmanager
def report_revocation() -> Iterator[None]:
    """Raise a 401 for a write to the session or login that was deleted after authentication."""
    try:
        yield
    except (IntegrityError, StaleDataError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED) from error
