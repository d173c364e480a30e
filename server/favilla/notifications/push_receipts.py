"""Reads Expo's receipts, which report what Apple and Google did with each accepted push."""

from collections import Counter
from datetime import timedelta

import structlog
from exponent_server_sdk import PushReceipt
from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.core.clock import get_now
from favilla.core.database import Database
from favilla.notifications.expo import MAX_RECEIPT_COUNT, ExpoClient, get_error_code
from favilla.notifications.models import PushTicket, PushToken

RECEIPT_DELAY = timedelta(minutes=15)

logger = structlog.get_logger()


async def check_receipts(database: Database, expo: ExpoClient) -> None:
    """Settle the tickets older than `RECEIPT_DELAY`. One without a receipt is checked again."""
    next_page = (
        select(PushTicket.id)
        .where(PushTicket.created_at <= get_now() - RECEIPT_DELAY)
        .order_by(PushTicket.id)
        .limit(MAX_RECEIPT_COUNT)
    )
    last_id = ""
    while tickets := await database.fetch_all(next_page.where(PushTicket.id > last_id)):
        last_id = tickets[-1].id
        receipts = await expo.fetch_receipts([ticket.id for ticket in tickets])
        async with database.open_session() as session:
            await _apply_receipts(session, receipts)
            await session.commit()


async def _apply_receipts(session: AsyncSession, receipts: list[PushReceipt]) -> None:
    error_codes = {receipt.id: get_error_code(receipt) for receipt in receipts}
    unregistered_ids = [
        ticket_id
        for ticket_id, error_code in error_codes.items()
        if error_code == PushReceipt.ERROR_DEVICE_NOT_REGISTERED
    ]
    await session.exec(
        delete(PushToken).where(
            col(PushTicket.id).in_(unregistered_ids),
            col(PushTicket.token) == PushToken.token,
            # A token that was registered again after the push is valid.
            col(PushTicket.created_at) >= PushToken.registered_at,
        )
    )
    await session.exec(delete(PushTicket).where(col(PushTicket.id).in_(error_codes)))
    if error_counts := Counter(filter(None, error_codes.values())):
        logger.warning("pushes_not_delivered", errors=dict(error_counts))
