"""Reads one page of a user's changes, in the order of `server_updated_at`."""

from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    CTE,
    ColumnElement,
    Executable,
    Integer,
    Text,
    and_,
    bindparam,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncEngine

from heartwood.auth.models import User
from heartwood.records.collections import COLLECTIONS
from heartwood.records.field_types import format_instant
from heartwood.records.models import Tombstone
from heartwood.records.wire_json import build_record_json, build_tombstone_json
from heartwood.settings import Settings

TOMBSTONES = "tombstones"
SOURCE_TABLES = {
    **{name: collection.table for name, collection in COLLECTIONS.items()},
    TOMBSTONES: Tombstone.__table__,
}
USER_ID = bindparam("user_id", type_=User.id.type)
SINCE = bindparam("since", type_=User.last_change_at.type)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
BYTE_LIMIT = bindparam("byte_limit", type_=Integer)


def format_cursor(server_updated_at: datetime) -> str:
    return format_instant(server_updated_at, "microseconds")


def build_page_end() -> CTE:
    """Select `until`, the cursor of the last change that starts within both limits."""
    changes_by_table = [
        select(table.c.server_updated_at, table.c.byte_count)
        .where(table.c.user_id == USER_ID, table.c.server_updated_at > SINCE)
        .order_by(table.c.server_updated_at)
        .limit(ROW_LIMIT)
        for table in SOURCE_TABLES.values()
    ]
    changes = union_all(*changes_by_table).order_by("server_updated_at").limit(ROW_LIMIT).subquery()
    cursor, byte_count = changes.c
    byte_offset = func.sum(byte_count).over(order_by=cursor) - byte_count
    offsets = select(cursor, byte_offset.label("byte_offset")).subquery()
    until = func.coalesce(func.max(offsets.c.server_updated_at), SINCE)
    return select(until.label("until")).where(offsets.c.byte_offset < BYTE_LIMIT).cte("page_end")


def build_json_array(source_name: str, until: ColumnElement[Any]) -> ColumnElement[str]:
    """Ordering the rows makes PostgreSQL read them through the cursor index."""
    table = SOURCE_TABLES[source_name]
    collection = COLLECTIONS.get(source_name)
    row_json = build_record_json(collection) if collection else build_tombstone_json()
    rows = (
        select(row_json.label("json"))
        .where(table.c.user_id == USER_ID)
        .where(table.c.server_updated_at > SINCE, table.c.server_updated_at <= until)
        .order_by(table.c.server_updated_at)
        .correlate_except(table)
        .subquery()
    )
    return select(cast(func.json_agg(rows.c.json), Text)).label(source_name)


def build_page_query() -> Executable:
    """One statement has one snapshot, so a concurrent push cannot move a row out of the page."""
    until = build_page_end().c.until
    last_change_at = select(User.last_change_at).where(User.id == USER_ID).scalar_subquery()
    # An empty page is the last one, even if an operator has deleted the user's newest row.
    has_more = and_(until > SINCE, until < last_change_at).label("has_more")
    return select(until, has_more, *(build_json_array(name, until) for name in SOURCE_TABLES))


PAGE_QUERY = build_page_query()


def encode_page(arrays: dict[str, orjson.Fragment], until: datetime, has_more: bool) -> bytes:
    """Return a `PullResponse` as JSON. `arrays` holds the changes by source name."""
    return orjson.dumps(
        {
            "records": {name: array for name, array in arrays.items() if name != TOMBSTONES},
            "tombstones": arrays.get(TOMBSTONES, []),
            "lastSyncAt": format_cursor(until),
            "hasMore": has_more,
        }
    )


async def read_page_json(
    engine: AsyncEngine, settings: Settings, user_id: UUID, since: datetime
) -> bytes:
    parameters = {
        "user_id": user_id,
        "since": since,
        "row_limit": settings.pull_page_records,
        "byte_limit": settings.pull_page_bytes,
    }
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        page = (await connection.execute(PAGE_QUERY, parameters)).mappings().one()
    arrays = {name: orjson.Fragment(page[name]) for name in SOURCE_TABLES if page[name]}
    return encode_page(arrays, page["until"], page["has_more"])
