"""Deletes the rows that have outlived their use."""

from datetime import timedelta

import structlog
from sqlalchemy import delete
from sqlmodel import col

from favilla.auth.models import SESSION_IDLE_TIMEOUT, AuthSession, ResetToken
from favilla.core.clock import get_now
from favilla.core.database import Database
from favilla.notifications.models import Outbox, PushTicket

OUTBOX_RETENTION = timedelta(days=7)
# Expo discards a receipt after this long.
TICKET_RETENTION = timedelta(days=1)

logger = structlog.get_logger()


async def delete_expired_rows(database: Database) -> None:
    now = get_now()
    async with database.open_session() as session:
        for statement in (
            delete(AuthSession).where(col(AuthSession.last_used_at) < now - SESSION_IDLE_TIMEOUT),
            delete(ResetToken).where(col(ResetToken.expires_at) < now),
            delete(PushTicket).where(col(PushTicket.created_at) < now - TICKET_RETENTION),
        ):
            await session.exec(statement)
        abandoned = await session.exec(
            delete(Outbox).where(
                col(Outbox.created_at) < now - OUTBOX_RETENTION, col(Outbox.attempt_count) > 0
            )
        )
        await session.commit()
    if abandoned.rowcount:
        logger.error("outbox_rows_abandoned", count=abandoned.rowcount)
