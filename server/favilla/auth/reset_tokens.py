"""Password-reset tokens: random, stored hashed, single use."""

import hashlib
import secrets
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.models import RESET_TOKEN_LIFETIME, Login, ResetToken
from favilla.core.clock import get_now
from favilla.core.database import AnyRow, Database
from favilla.profiles.models import Account

RESET_PAGE_PATH = "/auth/reset"


def hash_reset_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_reset_link(public_url: str, account_id: UUID) -> tuple[str, ResetToken]:
    """Return the link for the reset mail, and the row to commit before that mail is sent."""
    token = secrets.token_urlsafe(32)
    row = ResetToken(
        token_hash=hash_reset_token(token),
        account_id=account_id,
        expires_at=get_now() + RESET_TOKEN_LIFETIME,
    )
    return f"{public_url}{RESET_PAGE_PATH}?token={token}", row


async def find_token_owner(database: Database, token: str) -> AnyRow | None:
    """Return the `account_id`, `email` and `language` for which `token` is valid."""
    return await database.fetch_first(
        select(Login.account_id, Login.email, Account.language)
        .join_from(ResetToken, Login)
        .join_from(Login, Account)
        .where(ResetToken.token_hash == hash_reset_token(token), ResetToken.expires_at > get_now())
    )


async def lock_token_login(session: AsyncSession, account_id: UUID, token: str) -> Login | None:
    """Lock the login, unless a concurrent request spends `token` before the lock is held."""
    login = await session.get(Login, account_id, with_for_update={"key_share": True})
    return login if await session.get(ResetToken, hash_reset_token(token)) else None
