import asyncio
import json
import socket
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
import uvicorn

from favilla.core.database import POOL_SIZE
from favilla.notifications import events_router
from favilla.notifications.events import EVENTS_CHANNEL, Resource, publish_invalidation
from tests.delivery.helpers import connect_events, open_events, receive_json, wait_for_close_code
from tests.support import factories

pytestmark = pytest.mark.commits

BILLS_INVALIDATION = {"type": "invalidate", "resources": ["bills"]}


@pytest.fixture
async def port(app, caplog):
    """Serve the app, and fail the test if a handler raised an exception."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield listener.getsockname()[1]
        server.should_exit = True
        await serving
    records = caplog.get_records("call") + caplog.records
    assert [record.message for record in records if record.levelname == "ERROR"] == []


@pytest.fixture
async def websocket(port, auth_session):
    async with open_events(port, auth_session) as websocket:
        yield websocket


async def test_an_invalidation_lists_its_resources(websocket, redis, account):
    await publish_invalidation(redis, [account.id], Resource.BILLS, Resource.NOTIFICATION_PREFS)

    assert await receive_json(websocket) == {
        "type": "invalidate",
        "resources": ["bills", "notificationPrefs"],
    }


async def test_an_invalidation_for_another_account_is_not_sent(websocket, redis, account):
    await publish_invalidation(redis, [uuid4()], Resource.PROFILE)
    await publish_invalidation(redis, [account.id], Resource.BILLS)

    assert await receive_json(websocket) == BILLS_INVALIDATION


async def test_an_invalidation_for_every_account_is_sent(websocket, redis):
    await publish_invalidation(redis, None, Resource.BILLS)

    assert await receive_json(websocket) == BILLS_INVALIDATION


async def test_the_last_of_many_accounts_gets_its_invalidation(websocket, redis, account):
    await publish_invalidation(redis, [*(uuid4() for _ in range(2000)), account.id], Resource.BILLS)

    assert await receive_json(websocket) == BILLS_INVALIDATION


async def test_a_change_just_before_the_connection_is_replayed(
    websocket, port, auth_session, redis
):
    await publish_invalidation(redis, [auth_session.account_id], Resource.BILLS)
    await receive_json(websocket)

    async with open_events(port, auth_session) as later_websocket:
        assert await receive_json(later_websocket) == BILLS_INVALIDATION


@pytest.mark.parametrize("first_frame", [json.dumps({"token": "forged"}), "{}", "text", b"\x00"])
async def test_a_bad_first_frame_closes_with_4401(port, first_frame):
    async with connect_events(port) as websocket:
        await websocket.send(first_frame)

        assert await wait_for_close_code(websocket) == 4401


async def test_a_client_can_leave_before_its_first_frame(port):
    async with connect_events(port) as websocket:
        await websocket.close()

    assert websocket.close_code == 1000


async def test_a_client_that_sends_no_token_is_closed(port, monkeypatch):
    monkeypatch.setattr(events_router, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    async with connect_events(port) as websocket:
        assert await wait_for_close_code(websocket) == 1013


async def test_signing_out_closes_the_websocket_with_4401(websocket, client):
    await client.post("/auth/logout")

    assert await wait_for_close_code(websocket) == 4401


async def test_signing_out_leaves_the_other_phone_connected(port, session, login, client, redis):
    async with open_events(port, await factories.create_auth_session(session, login)) as websocket:
        await client.post("/auth/logout")
        await publish_invalidation(redis, [login.account_id], Resource.BILLS)

        assert await receive_json(websocket) == BILLS_INVALIDATION


async def test_an_unpublished_revocation_is_found_by_the_periodic_check(
    port, session, auth_session, monkeypatch
):
    monkeypatch.setattr(events_router, "SESSION_CHECK_INTERVAL_SECONDS", 0.01)

    async with open_events(port, auth_session) as websocket:
        await session.delete(auth_session)
        await session.commit()

        assert await wait_for_close_code(websocket) == 4401


async def test_a_reconnection_to_redis_closes_the_websocket(websocket, redis):
    await redis.client_kill_filter(_type="pubsub")

    assert await wait_for_close_code(websocket) == 1012


async def test_more_websockets_than_database_connections_share_one_subscription(
    port, auth_session, redis
):
    async with AsyncExitStack() as stack:
        for _ in range(2 * POOL_SIZE + 1):
            await stack.enter_async_context(open_events(port, auth_session))

        assert await redis.pubsub_numsub(EVENTS_CHANNEL) == [(b"favilla:events", 1)]
