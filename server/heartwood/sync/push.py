"""Applies a validated push (docs/sync.md, S1 to S4)."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, update

from heartwood.auth.models import User
from heartwood.auth.service import lock_user
from heartwood.live.notifications import NOTIFICATION, build_cursor_payload
from heartwood.media.references import mark_referenced_media
from heartwood.records.collections import CONFLICT_COPIES, Collection
from heartwood.records.repository import RecordRepository, Version
from heartwood.records.schemas import Record, Tombstone
from heartwood.sync.conflicts import build_conflict_copy, is_concurrent, is_retry, is_winner
from heartwood.sync.pull import format_cursor
from heartwood.sync.schemas import CursorRange, PushResponse, RecordSet
from heartwood.sync.validation import ValidatedPush

PUBLISH_CHANGE = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(last_change_at=bindparam("change_at"))
    .returning(NOTIFICATION)
)


@dataclass
class Resolution:
    """The outcome of comparing one collection's pushed versions with the stored ones."""

    pushed_winners: dict[UUID, Version] = field(default_factory=dict)
    stored_winners: dict[UUID, Version] = field(default_factory=dict)
    conflict_copies: dict[UUID, Version] = field(default_factory=dict)


def resolve_versions(
    collection: Collection, pushed_versions: list[Version], stored_versions: dict[UUID, Version]
) -> Resolution:
    resolution = Resolution()
    for pushed in pushed_versions:
        # A push can hold one id twice; the second is compared with the outcome of the first.
        stored = resolution.pushed_winners.get(pushed.id) or stored_versions.get(pushed.id)
        if stored is None:
            resolution.pushed_winners[pushed.id] = pushed
            continue

        winner, loser = (pushed, stored) if is_winner(pushed, stored) else (stored, pushed)
        if winner is pushed:
            resolution.pushed_winners[pushed.id] = pushed
        elif not is_retry(pushed, stored):
            resolution.stored_winners[pushed.id] = stored
        if is_concurrent(pushed, stored) and (
            copy := build_conflict_copy(collection, winner, loser)
        ):
            resolution.conflict_copies[copy.id] = copy
    return resolution


def store_new_conflict_copies(repository: RecordRepository, copies: dict[UUID, Version]) -> None:
    existing = repository.load_versions(CONFLICT_COPIES, copies)
    if new_copies := [copy for copy in copies.values() if copy.id not in existing]:
        repository.store_versions(CONFLICT_COPIES, new_copies, replaced=[])


def push_collection(
    repository: RecordRepository, collection: Collection, versions: list[Version]
) -> Resolution:
    """Store the `versions` that win, and the conflict copies of the losers."""
    stored_versions = repository.load_versions(collection, [version.id for version in versions])
    resolution = resolve_versions(collection, versions, stored_versions)
    if winners := resolution.pushed_winners:
        replaced = [stored for stored in stored_versions.values() if stored.id in winners]
        repository.store_versions(collection, list(winners.values()), replaced)
    if resolution.conflict_copies:
        store_new_conflict_copies(repository, resolution.conflict_copies)
    return resolution


def publish_change(connection: Connection, user_id: UUID, change_at: datetime) -> None:
    payload = build_cursor_payload(user_id, format_cursor(change_at))
    parameters = {"user_id": user_id, "change_at": change_at, "payload": payload}
    connection.execute(PUBLISH_CHANGE, parameters)


def apply_push(connection: Connection, user_id: UUID, push: ValidatedPush) -> PushResponse:
    # The lock makes one user's pushes commit in the order of their `server_updated_at` values.
    last_change_at = lock_user(connection, user_id)
    repository = RecordRepository(connection, user_id, last_change_at)

    records: dict[str, list[Record]] = {}
    tombstones: list[Tombstone] = []
    has_conflict_copies = False
    for collection, versions in push.versions.items():
        resolution = push_collection(repository, collection, versions)
        has_conflict_copies |= bool(resolution.conflict_copies)
        winners = resolution.stored_winners.values()
        records[collection.name] = [winner.record for winner in winners if winner.record]
        tombstones += [
            Tombstone(collection=collection.name, id=winner.id, updated_at=winner.updated_at)
            for winner in winners
            if winner.record is None
        ]

    if repository.last_change_at != last_change_at:
        publish_change(connection, user_id, repository.last_change_at)
    cursor_range = CursorRange(
        since=format_cursor(last_change_at), until=format_cursor(repository.last_change_at)
    )
    return PushResponse(
        rejected_records=push.rejected_records,
        records=RecordSet.model_validate(records),
        tombstones=tombstones,
        missing_media_ids=mark_referenced_media(connection, user_id, push.list_records()),
        cursor_range=None if has_conflict_copies else cursor_range,
    )
