from sqlalchemy import column, select, table
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.backoffice.kinds.base import (
    JOIN_ACCOUNT,
    KNOWN_CUSTOMER,
    Kind,
    build_upsert,
    require_fields,
)
from favilla.backoffice.rows import ALL_CUSTOMERS, MessageRow
from favilla.messages.models import Message, MessageCategory
from favilla.notifications.events import Resource
from favilla.notifications.outbox import enqueue_pushes

MERGE_QUERY = f"""
    SELECT row_number, fields->>'customer_code' AS customer_code, recipient.account_id,
        message AS stored, jsonb_populate_record(message, fields) AS merged
    FROM (
        SELECT staged_row.*, account.id AS account_id FROM staged_row {JOIN_ACCOUNT}
        WHERE fields->>'customer_code' <> '{ALL_CUSTOMERS}'
        UNION ALL
        SELECT staged_row.*, account.id FROM staged_row CROSS JOIN account
        WHERE fields->>'customer_code' = '{ALL_CUSTOMERS}'
    ) AS recipient
    LEFT JOIN message
        ON message.account_id = recipient.account_id AND message.reference = fields->>'reference'
"""


async def push_new_messages(session: AsyncSession) -> int:
    """Push the new messages but not the corrected ones. No further message is generated."""
    merged_row = table("merged_row", column("id"), column("outcome"))
    created_ids = select(merged_row.c.id).where(merged_row.c.outcome == "created")
    await enqueue_pushes(session, col(Message.id).in_(created_ids))
    return 0


MESSAGES = Kind(
    resource=Resource.MESSAGES,
    merge_query=MERGE_QUERY,
    key_field="reference",
    key_expression="account_id, (merged).reference",
    reference_checks=KNOWN_CUSTOMER,
    checks=require_fields("title", "body"),
    upserts=[
        build_upsert(
            Message,
            MessageRow,
            account_id="account_id",
            category=f"'{MessageCategory.COMMUNICATION}'",
        )
    ],
    notify=push_new_messages,
)
