"""Reads and writes the stored versions of one user's records."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Connection,
    Executable,
    Text,
    Uuid,
    bindparam,
    cast,
    delete,
    func,
    null,
    select,
    true,
    union_all,
)

from heartwood.records.bulk_insert import insert_rows
from heartwood.records.collections import NOTES, Collection
from heartwood.records.models import NoteLink, Tombstone
from heartwood.records.schemas import Record
from heartwood.records.wire_json import build_record_json

MICROSECOND = timedelta(microseconds=1)
USER_ID = bindparam("owner_id", type_=Uuid())
RECORD_ID = bindparam("record_id", type_=Uuid())
RECORD_IDS = bindparam("record_ids", type_=ARRAY(Uuid()))


@dataclass(slots=True)
class Version:
    """One state of a record. `record` is None for a tombstone."""

    id: UUID
    updated_at: datetime
    device_id: str
    record: Record | None
    byte_count: int
    base_updated_at: datetime | None = None


@cache
def build_versions_query(collection: Collection) -> Executable:
    """Look each id up separately. For `id = ANY(...)`, PostgreSQL can read all the user's rows."""
    ids = func.unnest(RECORD_IDS).table_valued("id").render_derived()
    columns = collection.table.c
    record_json = cast(build_record_json(collection), Text)
    record = select(
        columns.id, columns.updated_at, columns.device_id, columns.byte_count, record_json
    ).where(columns.user_id == USER_ID, columns.id == ids.c.id)
    tombstone = select(
        Tombstone.id, Tombstone.updated_at, Tombstone.device_id, Tombstone.byte_count, null()
    ).filter_by(user_id=USER_ID, id=ids.c.id, collection=collection.name)
    # The limit keeps PostgreSQL from rewriting the lookups as a join.
    version = union_all(record.correlate(ids), tombstone.correlate(ids)).limit(1).lateral()
    return select(version).join_from(ids, version, true())


@cache
def build_versions_delete(collection: Collection) -> Executable:
    """Delete the record with the bound id, its tombstone and its links in one statement."""
    tombstones = delete(Tombstone.__table__).filter_by(
        user_id=USER_ID, id=RECORD_ID, collection=collection.name
    )
    statement = delete(collection.table).filter_by(user_id=USER_ID, id=RECORD_ID)
    if collection is NOTES:
        links = delete(NoteLink.__table__).filter_by(user_id=USER_ID, from_note_id=RECORD_ID)
        statement = statement.add_cte(links.cte())
    return statement.add_cte(tombstones.cte())


@dataclass
class RecordRepository:
    """Valid within one transaction that holds the lock on the user's row."""

    connection: Connection
    user_id: UUID
    last_change_at: datetime

    def load_versions(self, collection: Collection, ids: Iterable[UUID]) -> dict[UUID, Version]:
        parameters = {"owner_id": self.user_id, "record_ids": list(ids)}
        rows = self.connection.execute(build_versions_query(collection), parameters)
        versions = {}
        for record_id, updated_at, device_id, byte_count, record_json in rows:
            record = collection.schema.model_validate_json(record_json) if record_json else None
            versions[record_id] = Version(record_id, updated_at, device_id, record, byte_count)
        return versions

    def store_versions(
        self, collection: Collection, versions: list[Version], replaced: list[Version]
    ) -> None:
        """Store `versions`. `replaced` lists the stored versions that have the same ids."""
        self._delete_versions(collection, replaced)
        self.last_change_at = max(self.last_change_at, datetime.now(UTC))
        record_rows, tombstone_rows = [], []
        for version in versions:
            self.last_change_at += MICROSECOND
            row = {
                "userId": self.user_id,
                "id": version.id,
                "updatedAt": version.updated_at,
                "deviceId": version.device_id,
                "serverUpdatedAt": self.last_change_at,
                "byteCount": version.byte_count,
            }
            if version.record is None:
                tombstone_rows.append(row | {"collection": collection.name})
            else:
                record_rows.append(row | version.record.model_dump(by_alias=True))

        insert_rows(self.connection, Tombstone.__table__, tombstone_rows)
        insert_rows(self.connection, collection.table, record_rows)
        if collection is NOTES:
            self._insert_note_links(record_rows)

    def _delete_versions(self, collection: Collection, versions: list[Version]) -> None:
        if versions:
            keys = [{"owner_id": self.user_id, "record_id": version.id} for version in versions]
            self.connection.execute(build_versions_delete(collection), keys)

    def _insert_note_links(self, note_rows: list[dict[str, Any]]) -> None:
        link_rows = [
            {"userId": self.user_id, "fromNoteId": note["id"], "linkIndex": index, **link}
            for note in note_rows
            for index, link in enumerate(note["links"])
        ]
        insert_rows(self.connection, NoteLink.__table__, link_rows)
