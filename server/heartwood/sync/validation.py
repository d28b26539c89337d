"""Validates the changes of a push one by one, so that an invalid one blocks no other."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import TypeVar

import orjson
from pydantic import ValidationError

from heartwood.errors import format_validation_errors
from heartwood.records.collections import COLLECTIONS, Collection
from heartwood.records.repository import Version
from heartwood.records.schemas import Change, Record, Tombstone
from heartwood.records.wire_json import get_wire_name
from heartwood.sync.schemas import PushRequest, RejectedRecord

MAX_ECHOED_LENGTH = 128

ChangeT = TypeVar("ChangeT", bound=Change)


class InvalidChangeError(Exception):
    pass


def get_identifier(raw_change: object, key: str) -> str | None:
    """Return `raw_change[key]` if it is a short printable string, which is safe to echo."""
    value = raw_change.get(key) if isinstance(raw_change, dict) else None
    if isinstance(value, str) and len(value) <= MAX_ECHOED_LENGTH and value.isprintable():
        return value
    return None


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

    def _parse_change(self, schema: type[ChangeT], raw_change: object) -> tuple[ChangeT, Version]:
        try:
            encoded = orjson.dumps(raw_change)
        except orjson.JSONEncodeError as error:
            raise InvalidChangeError(f"record: {error}") from error
        if len(encoded) > self.max_record_bytes:
            raise InvalidChangeError(
                f"record: must be at most {self.max_record_bytes} bytes, got {len(encoded)}"
            )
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


def validate_push(request: PushRequest, max_record_bytes: int) -> ValidatedPush:
    push = ValidatedPush(request.device_id, max_record_bytes)
    for field_name, raw_records in request.records:
        collection_name = get_wire_name(field_name)
        for raw_record in raw_records if isinstance(raw_records, list) else [raw_records]:
            push.add_record(collection_name, raw_record)
    for raw_tombstone in request.tombstones:
        push.add_tombstone(raw_tombstone)
    return push
