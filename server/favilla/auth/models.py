from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Field

from favilla.core.tables import Table, id_field, now_field

SESSION_IDLE_TIMEOUT = timedelta(days=90)
RESET_TOKEN_LIFETIME = timedelta(minutes=30)


class Login(Table, table=True):
    """The credentials of a registered account.

    Deleting it cascades to the sessions, reset token, push tokens and pending profile edits.
    """

    account_id: UUID = Field(primary_key=True, foreign_key="account.id")
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime = now_field()


class AuthSession(Table, table=True):
    """One sign-in on one phone. It expires `SESSION_IDLE_TIMEOUT` after `last_used_at`."""

    id: UUID = id_field()
    account_id: UUID = Field(foreign_key="login.account_id", ondelete="CASCADE", index=True)
    created_at: datetime = now_field()
    last_used_at: datetime = now_field()


class ResetToken(Table, table=True):
    token_hash: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="login.account_id", ondelete="CASCADE", index=True)
    expires_at: datetime
