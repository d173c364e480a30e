"""The transactional outbox. Publishers add rows; the worker claims, then completes or retries."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func, insert, inspect, literal, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.messages.models import Message, MessageCategory
from favilla.notifications.models import Outbox, OutboxKind, OutboxPriority

# Longer than any attempt. The rows of a worker that died become due again after it.
LEASE_DURATION = timedelta(minutes=2)
# The retry delay doubles from 2 seconds up to 2 ** MAX_BACKOFF_EXPONENT seconds.
MAX_BACKOFF_EXPONENT = 8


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


async def enqueue_pushes(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Add a push for each `Message` that matches `conditions` to the caller's transaction."""
    priority = case(
        (col(Message.category) == MessageCategory.NEW_BILL, OutboxPriority.NEW_BILL_PUSH.value),
        else_=OutboxPriority.OTHER_PUSH.value,
    )
    kind = literal(OutboxKind.PUSH, inspect(Outbox, raiseerr=True).c.kind.type)
    pushes = select(kind, priority, Message.id).where(*conditions)
    await session.exec(insert(Outbox).from_select(["kind", "priority", "message_id"], pushes))


async def claim_due_rows(
    session: AsyncSession, condition: ColumnElement[bool], limit: int
) -> Sequence[int]:
    """Lease up to `limit` due rows that match `condition`, by priority, and return their ids.

    Commit before sending, so that no lock or connection is held during a network call.
    """
    due_rows = (
        select(Outbox.id)
        .where(condition, Outbox.next_attempt_at <= func.statement_timestamp())
        .order_by(col(Outbox.priority), col(Outbox.next_attempt_at))
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    result = await session.exec(
        update(Outbox)
        .where(col(Outbox.id) == due_rows.c.id)
        .values(attempt_count=Outbox.attempt_count + 1, next_attempt_at=func.now() + LEASE_DURATION)
        .returning(col(Outbox.id))
    )
    return result.scalars().all()


async def complete_rows(session: AsyncSession, row_ids: Collection[int]) -> None:
    await session.exec(delete(Outbox).where(col(Outbox.id).in_(row_ids)))


async def schedule_retry(session: AsyncSession, row_ids: Collection[int]) -> None:
    exponent = func.least(Outbox.attempt_count, MAX_BACKOFF_EXPONENT)
    delay = func.power(2, exponent) * literal(timedelta(seconds=1))
    await session.exec(
        update(Outbox).where(col(Outbox.id).in_(row_ids)).values(next_attempt_at=func.now() + delay)
    )
