from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import AwareDatetime, Field

from heartwood.auth.dependencies import SessionDep
from heartwood.dependencies import EngineDep, SettingsDep
from heartwood.records.field_types import MAX_INSTANT, MIN_INSTANT
from heartwood.sync.pull import read_page_json
from heartwood.sync.push import apply_push
from heartwood.sync.schemas import PullResponse, PushRequest, PushResponse
from heartwood.sync.validation import validate_push

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

Cursor = Annotated[AwareDatetime, Field(ge=MIN_INSTANT, le=MAX_INSTANT)]

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_changes(
    body: PushRequest, session: SessionDep, settings: SettingsDep, engine: EngineDep
) -> PushResponse:
    """Store a device's pending changes in one transaction."""
    push = validate_push(body, settings.max_record_bytes)
    with engine.begin() as connection:
        return apply_push(connection, session.user_id, push)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    session: SessionDep,
    settings: SettingsDep,
    engine: EngineDep,
    since: Annotated[Cursor | None, Query(description="The last `lastSyncAt`.")] = None,
) -> Response:
    """Return the next page of changes after `since`."""
    with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        page = read_page_json(connection, settings, session.user_id, since or INITIAL_CURSOR)
    return Response(page, media_type="application/json")
