"""Password-reset tokens: random, stored hashed, single use."""

import hashlib
import secrets
from uuid import UUID

from favilla.auth.models import RESET_TOKEN_LIFETIME, ResetToken
from favilla.core.clock import get_now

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
