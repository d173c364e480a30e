"""The /events WebSocket, which tells an open app what to refetch."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from favilla.auth.dependencies import authenticate_token
from favilla.core.database import Database
from favilla.core.dependencies import DatabaseDep, SettingsDep
from favilla.core.errors import OUTAGE_ERRORS, ApiError
from favilla.core.settings import Settings
from favilla.notifications.event_hub import EventHub, EventQueue

WS_4401_UNAUTHORIZED = 4401
HANDSHAKE_TIMEOUT_SECONDS = 10
# Catches a session whose revocation could not be published.
SESSION_CHECK_INTERVAL_SECONDS = 300

router = APIRouter()


class FirstFrame(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, database: DatabaseDep, settings: SettingsDep) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await _serve_client(websocket, database, settings)
        except (ApiError, ValidationError):
            await websocket.close(WS_4401_UNAUTHORIZED)
        except OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await websocket.close(status.WS_1012_SERVICE_RESTART)


async def _serve_client(websocket: WebSocket, database: Database, settings: Settings) -> None:
    hub: EventHub = websocket.app.state.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        first_frame = await websocket.receive()
        token = FirstFrame.model_validate_json(first_frame.get("text") or "").token
        await hub.connected.wait()
    caller = await authenticate_token(database, settings, token)

    with hub.subscribe(caller.account_id) as queue:
        disconnect_watcher = asyncio.create_task(_end_stream_on_disconnect(websocket, queue))
        try:
            await websocket.send_json({"type": "ready"})
            while await _forward_until_session_check(websocket, queue):
                await authenticate_token(database, settings, token)
        finally:
            disconnect_watcher.cancel()


async def _forward_until_session_check(websocket: WebSocket, queue: EventQueue) -> bool:
    """Send invalidations until the session has to be checked. Return False if the stream ends."""
    with suppress(TimeoutError):
        async with asyncio.timeout(SESSION_CHECK_INTERVAL_SECONDS):
            while event := await queue.get():
                if event.is_revocation:
                    return True
                await websocket.send_json({"type": "invalidate", "resources": event.resources})
            return False
    return True


async def _end_stream_on_disconnect(websocket: WebSocket, queue: EventQueue) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.put_nowait(None)
