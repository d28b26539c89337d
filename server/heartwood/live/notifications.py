"""Tells every worker, through PostgreSQL, that a user's records or sessions have changed."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import Text, Uuid, bindparam, cast, func

from heartwood.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

CHANNEL = "user_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


# An SQL expression that announces the user of the parameter `user_id` when the transaction commits.
USER_NOTIFICATION = func.pg_notify(CHANNEL, cast(bindparam("user_id", type_=Uuid()), Text))


class ChangeListener:
    """One worker's `LISTEN` connection, shared by all of its live connections."""

    def __init__(self, database_url: str) -> None:
        libpq_url = parse_database_url(database_url).set(drivername="postgresql")
        self._database_url = libpq_url.render_as_string(hide_password=False)
        self._events_by_user: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set after each change of this user."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[str(user_id)]

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications from before `LISTEN` are lost, so every subscriber checks for itself.
            for user_id in self._events_by_user:
                self._set_events(user_id)
            async for notification in connection.notifies():
                self._set_events(notification.payload)

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user.get(user_id, ()):
            event.set()
