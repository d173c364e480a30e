from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response
from sqlalchemy import bindparam
from sqlmodel import col, func, update

from favilla.auth.dependencies import CallerDep
from favilla.core.clock import get_now
from favilla.core.dependencies import DatabaseDep, RedisDep, SessionDep
from favilla.core.errors import ApiError, ErrorCode, document_errors
from favilla.core.pagination import DEFAULT_LIMIT, Cursor, Limit, PagedQuery
from favilla.core.tables import select_fields
from favilla.messages import schemas
from favilla.messages.models import Message
from favilla.notifications.events import Resource, publish_invalidation

router = APIRouter(tags=["messages"], responses=document_errors(401))

_MESSAGES = PagedQuery(
    select_fields(Message, schemas.Message).where(
        col(Message.account_id) == bindparam("account_id")
    ),
    sort_by="sent_at",
)


@router.get("/messages", response_model=schemas.MessagePage)
async def list_messages(
    caller: CallerDep, database: DatabaseDep, cursor: Cursor = None, limit: Limit = DEFAULT_LIMIT
) -> Response:
    """List messages, newest first."""
    return await _MESSAGES.fetch_response(database, cursor, limit, account_id=caller.account_id)


@router.patch("/messages/{messageId}/read", status_code=204, responses=document_errors(404))
async def mark_message_read(
    message_id: Annotated[UUID, Path(alias="messageId")],
    caller: CallerDep,
    session: SessionDep,
    redis: RedisDep,
) -> None:
    """Mark a message as read. One that is already read keeps its `readAt`."""
    result = await session.exec(
        update(Message)
        .filter_by(id=message_id, account_id=caller.account_id)
        .values(read_at=func.coalesce(Message.read_at, get_now()))
    )
    if not result.rowcount:
        raise ApiError(ErrorCode.NOT_FOUND)
    await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.MESSAGES)


@router.post("/messages/read-all", status_code=204)
async def mark_all_messages_read(caller: CallerDep, session: SessionDep, redis: RedisDep) -> None:
    await session.exec(
        update(Message)
        .filter_by(account_id=caller.account_id, read_at=None)
        .values(read_at=get_now())
    )
    await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.MESSAGES)
