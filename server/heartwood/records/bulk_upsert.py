"""Writes any number of rows with one statement and one JSON parameter."""

from functools import cache
from typing import Any

import orjson
from sqlalchemy import JSON, Connection, Table, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert

from heartwood.records.wire_json import get_wire_name


@cache
def build_upsert(table: Table) -> Insert:
    source_columns = [column(get_wire_name(target.name), target.type) for target in table.columns]
    source = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*source_columns)
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(source))
    value_names = [target.name for target in table.columns if not target.primary_key]
    return statement.on_conflict_do_update(
        constraint=table.primary_key, set_={name: statement.excluded[name] for name in value_names}
    )


def upsert_rows(connection: Connection, table: Table, rows: list[dict[str, Any]]) -> None:
    """Insert or replace `rows`. Their keys are the camelCase column names; others are ignored."""
    if rows:
        connection.execute(build_upsert(table), {"rows": orjson.dumps(rows).decode()})
