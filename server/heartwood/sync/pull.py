"""Reads one page of a user's changes, in the order of `server_updated_at`."""

from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from uuid import UUID

import orjson
from sqlalchemy import (
    Executable,
    Integer,
    Text,
    bindparam,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from heartwood.records.collections import COLLECTIONS
from heartwood.records.field_types import format_instant
from heartwood.records.models import Tombstone
from heartwood.records.wire_json import build_record_json, build_sql_string, build_tombstone_json
from heartwood.settings import Settings

TOMBSTONES = "tombstones"
SOURCE_TABLES = {
    **{name: collection.table for name, collection in COLLECTIONS.items()},
    TOMBSTONES: Tombstone.__table__,
}


@dataclass
class PageBounds:
    until: datetime
    has_more: bool = False
    source_names: set[str] = field(default_factory=set)


def format_cursor(server_updated_at: datetime) -> str:
    return format_instant(server_updated_at, "microseconds")


@cache
def build_change_list_query() -> Executable:
    """Select the source, cursor and size of the next `row_limit` changes of all tables."""
    row_limit = bindparam("row_limit", type_=Integer)
    selects = [
        select(build_sql_string(name), table.c.server_updated_at, table.c.byte_count)
        .where(table.c.user_id == bindparam("user_id"))
        .where(table.c.server_updated_at > bindparam("since"))
        .order_by(table.c.server_updated_at)
        .limit(row_limit)
        for name, table in SOURCE_TABLES.items()
    ]
    return union_all(*selects).order_by("server_updated_at").limit(row_limit)


@cache
def build_json_array_query(source_name: str) -> Executable:
    table = SOURCE_TABLES[source_name]
    collection = COLLECTIONS.get(source_name)
    row_json = build_record_json(collection) if collection else build_tombstone_json()
    return select(cast(func.json_agg(row_json), Text)).where(
        table.c.user_id == bindparam("user_id"),
        table.c.server_updated_at > bindparam("since"),
        table.c.server_updated_at <= bindparam("until"),
    )


async def find_page_bounds(
    connection: AsyncConnection, settings: Settings, user_id: UUID, since: datetime
) -> PageBounds:
    parameters = {"user_id": user_id, "since": since, "row_limit": settings.pull_page_records + 1}
    changes = await connection.execute(build_change_list_query(), parameters)
    bounds = PageBounds(until=since)
    page_bytes = 0
    for row_count, (source_name, server_updated_at, byte_count) in enumerate(changes.all()):
        if row_count == settings.pull_page_records or page_bytes >= settings.pull_page_bytes:
            bounds.has_more = True
            break
        bounds.until = server_updated_at
        bounds.source_names.add(source_name)
        page_bytes += byte_count
    return bounds


def encode_page(bounds: PageBounds, arrays: dict[str, orjson.Fragment]) -> bytes:
    """Return a `PullResponse` as JSON. `arrays` holds the changes by source name."""
    return orjson.dumps(
        {
            "records": {name: array for name, array in arrays.items() if name != TOMBSTONES},
            "tombstones": arrays.get(TOMBSTONES, []),
            "lastSyncAt": format_cursor(bounds.until),
            "hasMore": bounds.has_more,
        }
    )


async def read_page_json(
    engine: AsyncEngine, settings: Settings, user_id: UUID, since: datetime
) -> bytes:
    # One snapshot serves all queries, so a concurrent push cannot move a row out of the page.
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="REPEATABLE READ")
        bounds = await find_page_bounds(connection, settings, user_id, since)
        parameters = {"user_id": user_id, "since": since, "until": bounds.until}
        arrays = {
            name: orjson.Fragment(await connection.scalar(build_json_array_query(name), parameters))
            for name in sorted(bounds.source_names)
        }
        # A rollback would make psycopg discard the connection's prepared statements.
        await connection.commit()
    return encode_page(bounds, arrays)
