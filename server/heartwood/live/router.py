"""`/sync/live` sends the user's latest cursor, which tells a device when to pull."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from heartwood.auth.dependencies import identify_caller
from heartwood.auth.service import load_session
from heartwood.auth.session_tokens import SessionClaims
from heartwood.dependencies import get_engine
from heartwood.errors import (
    DATABASE_OUTAGE_ERRORS,
    ApiError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from heartwood.live.notifications import ChangeListener
from heartwood.schemas import WireModel
from heartwood.sync.pull import format_cursor

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A device cannot observe protocol pings, so the cursor is repeated to show that the link is up.
HEARTBEAT_INTERVAL_SECONDS = 25
# A close code is this base plus an HTTP status, such as 4401, and its reason is the error code.
CLOSE_CODE_BASE = 4000

router = APIRouter()


class AuthenticationMessage(WireModel):
    session_token: str


async def receive_session_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").session_token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("The first message must be {sessionToken}") from error


async def send_cursors(websocket: WebSocket, claims: SessionClaims) -> None:
    engine = await get_engine(websocket)
    listener: ChangeListener = websocket.app.state.change_listener
    with listener.subscribe_to_user(claims.user_id) as cursor_queue:
        cursor = None
        while True:
            if cursor is None:
                session = await load_session(engine, claims)
                cursor = format_cursor(session.last_change_at)
            await websocket.send_json({"lastSyncAt": cursor})
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    cursor = await cursor_queue.get()


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_connection(websocket: WebSocket) -> None:
    claims = await identify_caller(websocket, await receive_session_token(websocket))
    tasks = [
        asyncio.create_task(send_cursors(websocket, claims)),
        asyncio.create_task(raise_on_disconnect(websocket)),
    ]
    try:
        await asyncio.gather(*tasks)
    except (*DATABASE_OUTAGE_ERRORS, PoolTimeoutError) as error:
        raise ServiceUnavailableError("The database is unavailable") from error
    finally:
        for task in tasks:
            task.cancel()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_connection(websocket)
        except ApiError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status, error.code)
