"""Stores and pushes the messages that announce published data."""

from collections.abc import Callable
from uuid import uuid4

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.backoffice.sql import open_copy, stream_chunks
from favilla.core.database import AnyRow
from favilla.messages.models import Message, MessageCategory
from favilla.notifications.outbox import enqueue_pushes

COPY_TARGET = "message (id, account_id, supply_id, bill_id, reading_id, category, title, body)"


async def generate_messages(
    session: AsyncSession,
    category: MessageCategory,
    compose: Callable[[AnyRow], tuple[str, str]],
    query: str,
    **parameters: object,
) -> int:
    """Create a message and its push for each row of `query`, and return their number.

    A row has `account_id`, `supply_id`, `bill_id`, `reading_id`, and whatever `compose` needs to
    return the title and the body.
    """
    message_count = 0
    async for chunk in stream_chunks(session, query, **parameters):
        message_ids = [uuid4() for _ in chunk]
        async with open_copy(session, COPY_TARGET) as copy:
            for message_id, row in zip(message_ids, chunk, strict=True):
                references = (row.account_id, row.supply_id, row.bill_id, row.reading_id)
                await copy.write_row((message_id, *references, category.value, *compose(row)))
        await enqueue_pushes(session, col(Message.id) == any_(literal(message_ids, ARRAY(Uuid))))
        message_count += len(chunk)
    return message_count
