"""Queues a user's pushes in the worker's memory.

Without this, each would hold a pooled connection while it waits for the lock on the user's row.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends, Request

from heartwood.database import POOL_TIMEOUT_SECONDS
from heartwood.errors import ServiceUnavailableError


class PushLocks:
    def __init__(self) -> None:
        self._locks_by_user: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

    @asynccontextmanager
    async def hold_lock(self, user_id: UUID) -> AsyncIterator[None]:
        lock = self._locks_by_user.setdefault(user_id, asyncio.Lock())
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await lock.acquire()
        except TimeoutError as error:
            raise ServiceUnavailableError("An earlier push of this user is running") from error
        try:
            yield
        finally:
            lock.release()


async def get_push_locks(request: Request) -> PushLocks:
    push_locks: PushLocks = request.app.state.push_locks
    return push_locks


PushLocksDep = Annotated[PushLocks, Depends(get_push_locks)]
