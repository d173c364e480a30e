"""Writes to the transactional outbox."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.notifications.models import Outbox, OutboxKind, OutboxPriority


def enqueue_mail(
    session: AsyncSession, kind: OutboxKind, recipient: str, account_id: UUID | None = None
) -> None:
    """Add a mail to the caller's transaction.

    A password reset has no `account_id`: the worker looks `recipient` up and discards an unknown
    address, so the request takes the same time for any address.
    """
    session.add(
        Outbox(kind=kind, priority=OutboxPriority.MAIL, recipient=recipient, account_id=account_id)
    )
