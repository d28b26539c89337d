"""Reads one page of a user's changes, in the order of `server_updated_at`."""

from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from uuid import UUID

import orjson
from sqlalchemy import (
    Connection,
    Engine,
    Executable,
    Integer,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)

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


# Until statistics reflect a large first push, PostgreSQL prefers a bitmap scan, which reads and
# sorts all of the user's rows for every page. The setting lasts for the transaction.
PAGE_SETUP_QUERY = select(
    User.last_change_at, func.set_config("enable_bitmapscan", "off", True)
).where(User.id == bindparam("user_id"))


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
        select(literal(name), table.c.server_updated_at, table.c.byte_count)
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


def find_page_bounds(
    connection: Connection, settings: Settings, user_id: UUID, since: datetime
) -> PageBounds:
    bounds = PageBounds(until=since)
    last_change_at = connection.scalar(PAGE_SETUP_QUERY, {"user_id": user_id})
    if last_change_at is None or last_change_at <= since:
        return bounds

    parameters = {"user_id": user_id, "since": since, "row_limit": settings.pull_page_records}
    changes = connection.execute(build_change_list_query(), parameters).all()
    page_bytes = 0
    for source_name, server_updated_at, byte_count in changes:
        bounds.until = server_updated_at
        bounds.source_names.add(source_name)
        page_bytes += byte_count
        if page_bytes >= settings.pull_page_bytes:
            break
    bounds.has_more = bool(changes) and bounds.until < last_change_at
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


def read_page_json(engine: Engine, settings: Settings, user_id: UUID, since: datetime) -> bytes:
    # One snapshot serves all queries, so a concurrent push cannot move a row out of the page.
    with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        bounds = find_page_bounds(connection, settings, user_id, since)
        parameters = {"user_id": user_id, "since": since, "until": bounds.until}
        arrays = {
            name: orjson.Fragment(connection.scalar(build_json_array_query(name), parameters))
            for name in sorted(bounds.source_names)
        }
        # A rollback would make psycopg discard the connection's prepared statements.
        connection.commit()
    return encode_page(bounds, arrays)
