"""SQL expressions that render rows in the wire format, so a pull builds no Python objects."""

import re
from typing import Any

from sqlalchemy import ColumnElement, DateTime, Table, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from heartwood.records.collections import NOTES, Collection
from heartwood.records.models import Note, NoteLink, Tombstone

INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def get_wire_name(column_name: str) -> str:
    # Pydantic's `to_camel` also capitalizes after a digit, which would turn w5h1 into w5H1.
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), column_name)


def build_sql_string(constant: str) -> ColumnElement[str]:
    """Write `constant`, which holds no single quote, into the SQL, so no execution binds it."""
    return literal_column(f"'{constant}'")


def build_json_arguments(table: Table, column_names: list[str]) -> list[Any]:
    """Return the alternating keys and values that `json_build_object` takes."""
    arguments: list[Any] = []
    for name in column_names:
        value: ColumnElement[Any] = table.c[name]
        if isinstance(value.type, DateTime):
            utc_value = func.timezone(build_sql_string("UTC"), value)
            value = func.to_char(utc_value, build_sql_string(INSTANT_FORMAT))
        arguments += [build_sql_string(get_wire_name(name)), value]
    return arguments


def build_note_links_json() -> ColumnElement[Any]:
    link = func.json_build_object(
        *build_json_arguments(NoteLink.__table__, ["to_note_id", "title"])
    )
    links = (
        select(func.json_agg(aggregate_order_by(link, NoteLink.link_index)))
        .where(NoteLink.user_id == Note.user_id, NoteLink.from_note_id == Note.id)
        .correlate(Note.__table__)
        .scalar_subquery()
    )
    return func.coalesce(links, literal_column("'[]'::json"))


def build_record_json(collection: Collection) -> ColumnElement[Any]:
    column_names = [name for name in collection.schema.model_fields if name in collection.table.c]
    arguments = build_json_arguments(collection.table, column_names)
    if collection is NOTES:
        arguments += ["links", build_note_links_json()]
    return func.json_build_object(*arguments)


def build_tombstone_json() -> ColumnElement[Any]:
    column_names = ["collection", "id", "updated_at"]
    return func.json_build_object(*build_json_arguments(Tombstone.__table__, column_names))
