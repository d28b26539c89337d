"""Tells every worker, through PostgreSQL, that a user's records or sessions have changed.

A payload is the user's id, followed by a space and the new cursor if records have changed.
"""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import asyncpg
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from heartwood.database import CONNECT_TIMEOUT_SECONDS, open_api_connection

CHANNEL = "user_changes"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30
# An SQL expression that sends the parameter `payload` when the transaction commits.
NOTIFICATION = func.pg_notify(CHANNEL, bindparam("payload"))

# None in place of a cursor means that the session and the cursor must be loaded again.
CursorQueue = asyncio.Queue[str | None]

logger = logging.getLogger(__name__)


def build_cursor_payload(user_id: UUID, cursor: str) -> str:
    return f"{user_id} {cursor}"


async def publish_session_change(connection: AsyncConnection, user_id: UUID) -> None:
    await connection.execute(select(NOTIFICATION), {"payload": str(user_id)})


async def raise_on_connection_loss(connection: asyncpg.Connection) -> None:
    """Ping when `connection` closes, and at intervals, because a dead link can look open."""
    closed_event = asyncio.Event()
    connection.add_termination_listener(lambda _connection: closed_event.set())
    while True:
        # Repeating `LISTEN` has no effect, and keeps it as the query in `pg_stat_activity`.
        await connection.execute(f"LISTEN {CHANNEL}", timeout=CONNECT_TIMEOUT_SECONDS)
        with suppress(TimeoutError):
            async with asyncio.timeout(PING_INTERVAL_SECONDS):
                await closed_event.wait()


class ChangeListener:
    """One worker's `LISTEN` connection, shared by all of its live connections."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_user: dict[str, set[CursorQueue]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[CursorQueue]:
        """Yield a queue that receives an item after each change of this user."""
        queue = CursorQueue()
        queues = self._queues_by_user.setdefault(str(user_id), set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user[str(user_id)]

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except Exception as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await open_api_connection(self._database_url)
        try:
            await connection.add_listener(CHANNEL, self._handle_notification)
            # Notifications from before `LISTEN` are lost, so every subscriber checks for itself.
            for user_id in self._queues_by_user:
                self._enqueue_cursor(user_id, None)
            await raise_on_connection_loss(connection)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _pid: int, _channel: str, payload: object
    ) -> None:
        user_id, _, cursor = str(payload).partition(" ")
        self._enqueue_cursor(user_id, cursor or None)

    def _enqueue_cursor(self, user_id: str, cursor: str | None) -> None:
        for queue in self._queues_by_user.get(user_id, ()):
            queue.put_nowait(cursor)
