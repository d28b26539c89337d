"""Inserts any number of rows with one statement and one JSON parameter."""

from functools import cache
from typing import Any

import orjson
from sqlalchemy import (
    JSON,
    Connection,
    Insert,
    Table,
    Text,
    bindparam,
    cast,
    column,
    func,
    insert,
    select,
)

from heartwood.records.wire_json import get_wire_name


@cache
def build_insert(table: Table) -> Insert:
    source_columns = [column(get_wire_name(target.name), target.type) for target in table.columns]
    source = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*source_columns)
        .render_derived(with_types=True)
    )
    return insert(table).from_select(table.columns.keys(), select(source))


def insert_rows(connection: Connection, table: Table, rows: list[dict[str, Any]]) -> None:
    """The keys of `rows` are the camelCase column names; other keys are ignored."""
    if rows:
        # asyncpg returns a subclass of `UUID`, which orjson passes to `default`.
        rows_json = orjson.dumps(rows, default=str).decode()
        connection.execute(build_insert(table), {"rows": rows_json})
