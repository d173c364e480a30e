"""Sends the outbox's pushes through Expo."""

from collections.abc import Sequence
from itertools import zip_longest
from typing import Any

import exponent_server_sdk as sdk
import structlog
from sqlalchemy import Select, case, delete, insert, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.core.database import AnyRow, Database
from favilla.messages.models import Message, MessageCategory
from favilla.notifications.expo import MAX_PUSH_COUNT, SEND_ERRORS, ExpoClient, get_error_code
from favilla.notifications.models import (
    NotificationPref,
    Outbox,
    OutboxPriority,
    PushTicket,
    PushToken,
)
from favilla.notifications.outbox import claim_due_rows, complete_rows, schedule_retry
from favilla.notifications.push_content import build_push
from favilla.profiles.models import Account
from favilla.supplies.models import Supply

IS_PUSH = col(Outbox.priority) > OutboxPriority.MAIL
IS_CATEGORY_ENABLED = case(
    *(
        (col(Message.category) == category, getattr(NotificationPref, category))
        for category in MessageCategory
    )
)
# One row for each phone that should receive an outbox row's push now.
DELIVERIES: Select[*tuple[Any, ...]] = (
    select(
        col(Outbox.id).label("row_id"),
        col(Outbox.message_id),
        col(Message.account_id),
        col(Message.category),
        col(Message.title),
        col(Message.bill_id),
        col(Message.supply_id),
        col(Supply.commodity),
        col(Supply.address),
        col(Account.language),
        col(PushToken.token),
    )
    .join_from(Outbox, Message)
    .join(Account, col(Account.id) == Message.account_id)
    .join(NotificationPref, col(NotificationPref.account_id) == Message.account_id)
    .join(PushToken, col(PushToken.account_id) == Message.account_id)
    .outerjoin(Supply, col(Supply.id) == Message.supply_id)
    .where(IS_CATEGORY_ENABLED)
    .order_by(col(Outbox.priority), col(Outbox.id))
)

logger = structlog.get_logger()


async def send_push_batch(database: Database, expo: ExpoClient) -> bool:
    """Attempt the most urgent due pushes. Return False when none is due or some have to wait."""
    async with database.open_session() as session:
        row_ids = await claim_due_rows(session, IS_PUSH, MAX_PUSH_COUNT)
        if not row_ids:
            return False
        connection = await session.connection()
        deliveries = (await connection.execute(DELIVERIES.where(col(Outbox.id).in_(row_ids)))).all()
        await session.commit()

        tickets = await _request_tickets(expo, deliveries)

        retry_ids = _find_rows_to_retry(deliveries, tickets)
        await _record_tickets(session, tickets)
        await complete_rows(session, set(row_ids) - retry_ids)
        await schedule_retry(session, retry_ids)
        await session.commit()
    return not retry_ids


async def _request_tickets(expo: ExpoClient, deliveries: Sequence[AnyRow]) -> list[sdk.PushTicket]:
    """Return the tickets in the order of `deliveries`, up to the first request that fails."""
    pushes = [build_push(delivery) for delivery in deliveries]
    tickets = []
    try:
        for start in range(0, len(pushes), MAX_PUSH_COUNT):
            tickets += await expo.send_pushes(pushes[start : start + MAX_PUSH_COUNT])
    except SEND_ERRORS as error:
        logger.warning(
            "pushes_not_sent", error=type(error).__name__, count=len(pushes) - len(tickets)
        )
    return tickets


def _find_rows_to_retry(deliveries: Sequence[AnyRow], tickets: list[sdk.PushTicket]) -> set[int]:
    return {
        delivery.row_id
        for delivery, ticket in zip_longest(deliveries, tickets)
        if ticket is None or get_error_code(ticket) == sdk.PushTicket.ERROR_MESSAGE_RATE_EXCEEDED
    }


async def _record_tickets(session: AsyncSession, tickets: list[sdk.PushTicket]) -> None:
    """Keep the accepted tickets for the receipt check, and remove the unregistered tokens."""
    accepted_tickets = []
    for ticket in tickets:
        token = ticket.push_message.to
        match get_error_code(ticket):
            case None:
                accepted_tickets.append({"id": ticket.id, "token": token})
            case sdk.PushTicket.ERROR_DEVICE_NOT_REGISTERED:
                await session.exec(delete(PushToken).where(col(PushToken.token) == token))
            case error_code:
                logger.warning("push_refused", error=error_code)
    if accepted_tickets:
        await session.exec(insert(PushTicket), params=accepted_tickets)
