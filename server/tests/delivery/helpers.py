import asyncio
import json
from contextlib import asynccontextmanager

from sqlmodel import func, select
from websockets.asyncio.client import connect

from favilla.messages.models import Message
from favilla.notifications.models import Outbox, PushToken
from favilla.notifications.outbox import enqueue_mail, enqueue_pushes
from tests.support import factories

TIMEOUT_SECONDS = 60


async def publish_mail(session, *arguments):
    enqueue_mail(session, *arguments)
    await session.commit()


async def publish_message(session, account, **fields):
    message = await factories.create_message(session, account, **fields)
    await enqueue_pushes(session, Message.id == message.id)
    await session.commit()
    return message


async def publish_messages(session, account, count):
    """Publish `count` communications whose titles are the numbers from 0."""
    session.add_all(
        Message(account_id=account.id, category="communication", title=str(index), body="Text")
        for index in range(count)
    )
    await enqueue_pushes(session, Message.account_id == account.id)
    await session.commit()


async def count_outbox_rows(session):
    return await session.scalar(select(func.count()).select_from(Outbox))


async def list_push_tokens(session):
    return (await session.exec(select(PushToken.token))).all()


def connect_events(port):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None)


@asynccontextmanager
async def open_events(port, auth_session):
    """Yield a WebSocket on which the server has answered `ready`."""
    async with connect_events(port) as websocket:
        await websocket.send(json.dumps({"token": factories.build_token(auth_session)}))
        assert await receive_json(websocket) == {"type": "ready"}
        yield websocket


async def receive_json(websocket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


async def wait_for_close_code(websocket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        await websocket.wait_closed()
    return websocket.close_code
