from datetime import datetime
from enum import IntEnum, StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index
from sqlmodel import Field

from favilla.core.tables import Table, default_field, enum_field, now_field


class NotificationPref(Table, table=True):
    """Created at registration. Each toggle is named after its `MessageCategory`."""

    account_id: UUID = Field(primary_key=True, foreign_key="login.account_id", ondelete="CASCADE")
    new_bill: bool = default_field(True)
    consumption: bool = default_field(True)
    communication: bool = default_field(True)


class PushToken(Table, table=True):
    """One phone. It outlives the expiry of its session, which then leaves `session_id` null."""

    token: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="login.account_id", ondelete="CASCADE", index=True)
    session_id: UUID | None = Field(
        default=None, foreign_key="auth_session.id", ondelete="SET NULL", index=True
    )
    registered_at: datetime = now_field()


class OutboxKind(StrEnum):
    PUSH = "push"
    PASSWORD_RESET = "password_reset"  # noqa: S105
    PASSWORD_CHANGED = "password_changed"  # noqa: S105
    EMAIL_CHANGED = "email_changed"
    REGISTERED = "registered"


class OutboxPriority(IntEnum):
    """Lower values are sent first."""

    MAIL = 0
    NEW_BILL_PUSH = 1
    OTHER_PUSH = 2


class Outbox(Table, table=True):
    """A push (of `message_id`) or a mail (to `recipient`) that the worker has yet to send."""

    __table_args__ = (
        CheckConstraint(
            "CASE WHEN kind = 'push' THEN message_id IS NOT NULL ELSE recipient IS NOT NULL END",
            name="target",
        ),
        Index(None, "priority", "next_attempt_at"),
    )

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    kind: OutboxKind = enum_field(OutboxKind)
    priority: int
    account_id: UUID | None = Field(default=None, foreign_key="account.id", index=True)
    message_id: UUID | None = Field(
        default=None, foreign_key="message.id", ondelete="CASCADE", index=True
    )
    recipient: str | None = None
    attempt_count: int = default_field(0)
    next_attempt_at: datetime = now_field()
    created_at: datetime = now_field()


class PushTicket(Table, table=True):
    """A push that Expo accepted and whose receipt has not been checked yet."""

    id: str = Field(primary_key=True)
    token: str
    created_at: datetime = now_field()
