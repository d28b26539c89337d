from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import AwareDatetime, Field

from heartwood.auth.dependencies import AuthenticatedRoute, SessionDep
from heartwood.dependencies import EngineDep, SettingsDep
from heartwood.records.field_types import MAX_INSTANT, MIN_INSTANT
from heartwood.settings import Settings
from heartwood.sync.pull import encode_page, read_page_json
from heartwood.sync.push import apply_push
from heartwood.sync.push_locks import PushLocksDep
from heartwood.sync.schemas import PullResponse, PushRequest, PushResponse
from heartwood.sync.validation import validate_push

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

Cursor = Annotated[AwareDatetime, Field(ge=MIN_INSTANT, le=MAX_INSTANT)]


class SyncRoute(AuthenticatedRoute):
    def get_max_body_bytes(self, settings: Settings) -> int:
        return settings.max_push_bytes


router = APIRouter(prefix="/sync", tags=["sync"], route_class=SyncRoute)


@router.post("/push")
async def push_changes(
    body: PushRequest,
    session: SessionDep,
    settings: SettingsDep,
    engine: EngineDep,
    push_locks: PushLocksDep,
) -> PushResponse:
    """Store a device's pending changes in one transaction."""
    push = await validate_push(body, settings)
    async with push_locks.hold_lock(session.user_id), engine.begin() as connection:
        # `run_sync` starts one greenlet for all statements, which still yield to the event loop.
        return await connection.run_sync(apply_push, session.user_id, push)


@router.get("/pull", response_model=PullResponse)
async def pull_changes(
    session: SessionDep,
    settings: SettingsDep,
    engine: EngineDep,
    since: Annotated[Cursor | None, Query(description="The last `lastSyncAt`.")] = None,
) -> Response:
    """Return the next page of changes after `since`."""
    since = since or INITIAL_CURSOR
    if session.last_change_at <= since:
        page = encode_page({}, until=since, has_more=False)
    else:
        page = await read_page_json(engine, settings, session.user_id, since)
    return Response(page, media_type="application/json")
