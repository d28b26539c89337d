"""Validates the changes of a push one by one, so that an invalid one blocks no other."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass, field
from typing import TypeVar

import orjson
from pydantic import ValidationError

from heartwood.errors import ContentTooLargeError, format_validation_errors
from heartwood.records.collections import COLLECTIONS, Collection
from heartwood.records.repository import Version
from heartwood.records.schemas import Change, ConflictCopy, Record, Tombstone
from heartwood.records.wire_json import get_wire_name
from heartwood.settings import Settings
from heartwood.sync.schemas import PushRequest, RejectedRecord

MAX_ECHOED_LENGTH = 128
RECORDS_PER_YIELD = 50
METADATA_KEYS = {"id", "createdAt", "updatedAt", "baseUpdatedAt"}
# A conflict copy adds this much, at most, to the content of the record that it holds.
CONFLICT_COPY_OVERHEAD_BYTES = 1024

ChangeT = TypeVar("ChangeT", bound=Change)


class InvalidChangeError(Exception):
    pass


def get_identifier(raw_change: object, key: str) -> str | None:
    """Return `raw_change[key]` if it is a short printable string, which is safe to echo."""
    value = raw_change.get(key) if isinstance(raw_change, dict) else None
    if isinstance(value, str) and len(value) <= MAX_ECHOED_LENGTH and value.isprintable():
        return value
    return None


def check_content_size(raw_change: object, max_bytes: int) -> None:
    """Measure the record without its id and timestamps, as the app does."""
    if not isinstance(raw_change, dict):
        return
    content = {key: value for key, value in raw_change.items() if key not in METADATA_KEYS}
    if (byte_count := len(orjson.dumps(content))) > max_bytes:
        raise InvalidChangeError(f"record: must be at most {max_bytes} bytes, got {byte_count}")


@dataclass
class ValidatedPush:
    device_id: str
    max_record_bytes: int
    versions: dict[Collection, list[Version]] = field(default_factory=lambda: defaultdict(list))
    rejected_records: list[RejectedRecord] = field(default_factory=list)

    def add_record(self, collection_name: str, raw_record: object) -> None:
        collection = COLLECTIONS.get(collection_name)
        if collection is None:
            self._reject_change(collection_name, raw_record, "collection: Unknown collection")
            return
        try:
            _, version = self._parse_change(collection.schema, raw_record)
        except InvalidChangeError as error:
            self._reject_change(collection_name, raw_record, str(error))
        else:
            self.versions[collection].append(version)

    def add_tombstone(self, raw_tombstone: object) -> None:
        try:
            tombstone, version = self._parse_change(Tombstone, raw_tombstone)
        except InvalidChangeError as error:
            collection_name = get_identifier(raw_tombstone, "collection")
            self._reject_change(collection_name, raw_tombstone, str(error))
        else:
            self.versions[COLLECTIONS[tombstone.collection]].append(version)

    def list_records(self) -> list[Record]:
        return [
            version.record
            for versions in self.versions.values()
            for version in versions
            if version.record
        ]

    def _parse_change(self, schema: type[ChangeT], raw_change: object) -> tuple[ChangeT, Version]:
        try:
            encoded = orjson.dumps(raw_change)
        except orjson.JSONEncodeError as error:
            raise InvalidChangeError(f"record: {error}") from error
        if len(encoded) > self.max_record_bytes:
            overhead_bytes = CONFLICT_COPY_OVERHEAD_BYTES if schema is ConflictCopy else 0
            check_content_size(raw_change, self.max_record_bytes + overhead_bytes)
        try:
            change = schema.model_validate_json(encoded, strict=True)
        except ValidationError as error:
            raise InvalidChangeError(format_validation_errors(error.errors())) from error
        return change, Version(
            id=change.id,
            updated_at=change.updated_at,
            device_id=self.device_id,
            record=change if isinstance(change, Record) else None,
            byte_count=len(encoded),
            base_updated_at=change.base_updated_at,
        )

    def _reject_change(self, collection_name: str | None, raw_change: object, message: str) -> None:
        record_id = get_identifier(raw_change, "id")
        self.rejected_records.append(
            RejectedRecord(collection=collection_name, id=record_id, message=message)
        )


async def validate_push(request: PushRequest, settings: Settings) -> ValidatedPush:
    """Yield to the event loop at intervals, so that a large push does not block other requests."""
    record_lists = [
        (get_wire_name(field_name), value if isinstance(value, list) else [value])
        for field_name, value in request.records
        if value
    ]
    change_count = len(request.tombstones) + sum(len(records) for _, records in record_lists)
    if change_count > settings.max_push_records:
        raise ContentTooLargeError(
            f"A push must hold at most {settings.max_push_records} changes, got {change_count}"
        )

    push = ValidatedPush(request.device_id, settings.max_record_bytes)
    for collection_name, raw_records in record_lists:
        for record_count, raw_record in enumerate(raw_records, start=1):
            push.add_record(collection_name, raw_record)
            if record_count % RECORDS_PER_YIELD == 0:
                await asyncio.sleep(0)
    for raw_tombstone in request.tombstones:
        push.add_tombstone(raw_tombstone)
    return push
