"""Last write wins, and the conflict copies that keep the loser (docs/sync.md, S2 and S3)."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid5

from heartwood.records.collections import Collection
from heartwood.records.field_types import format_instant
from heartwood.records.repository import Version
from heartwood.records.schemas import ConflictCopy

CONFLICT_COPY_NAMESPACE = UUID("5d0c6f0e-7b0b-4c57-9d43-6a1f3f1d8e21")
SERVER_DEVICE_ID = "server"
# The `updatedAt` of a record that a device generated and no user has edited.
GENERATED_UPDATED_AT = datetime(1970, 1, 1, tzinfo=UTC)


def is_winner(pushed: Version, stored: Version) -> bool:
    if pushed.updated_at == stored.updated_at:
        return pushed.record is None and stored.record is not None
    return pushed.updated_at > stored.updated_at


def is_retry(pushed: Version, stored: Version) -> bool:
    return pushed.updated_at == stored.updated_at and pushed.device_id == stored.device_id


def is_concurrent(pushed: Version, stored: Version) -> bool:
    return pushed.base_updated_at != stored.updated_at and pushed.device_id != stored.device_id


def get_content(version: Version) -> dict[str, Any] | None:
    if version.record is None:
        return None
    return version.record.model_dump(exclude={"created_at", "updated_at"})


def build_conflict_copy(collection: Collection, winner: Version, loser: Version) -> Version | None:
    """Return the copy that keeps `loser`, or None if it holds nothing to keep."""
    if (
        loser.record is None
        or not collection.keeps_conflict_copies
        or loser.updated_at == GENERATED_UPDATED_AT
        or get_content(loser) == get_content(winner)
    ):
        return None

    name = f"{collection.name}:{loser.id}:{format_instant(loser.updated_at)}:{loser.device_id}"
    now = datetime.now(UTC)
    copy = ConflictCopy(
        id=uuid5(CONFLICT_COPY_NAMESPACE, name),
        created_at=now,
        updated_at=now,
        collection=collection.name,
        record_id=loser.id,
        record=loser.record.model_dump(mode="json", by_alias=True),
    )
    return Version(copy.id, copy.updated_at, SERVER_DEVICE_ID, copy, loser.byte_count)
