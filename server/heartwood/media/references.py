"""Finds the media that records reference: captures, note blocks and conflict copies."""

import re
from collections.abc import Iterable, Iterator
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import Connection, cast, func, select, union, update
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH

from heartwood.database import build_any_id
from heartwood.media.models import MediaFile
from heartwood.records import models, schemas
from heartwood.records.field_types import MEDIA_PATH_PATTERN

ANY_MEDIA_PATH = cast("$.**.mediaPath", JSONPATH)


def parse_media_ids(media_paths: Iterable[object]) -> set[UUID]:
    """Skip any value that is not a media path: the record in a conflict copy is arbitrary JSON."""
    return {
        UUID(PurePosixPath(path).stem)
        for path in media_paths
        if isinstance(path, str) and re.fullmatch(MEDIA_PATH_PATTERN, path)
    }


def iterate_media_paths(record: schemas.Record) -> Iterator[object]:
    if isinstance(record, schemas.Capture):
        yield record.media_path
    elif isinstance(record, schemas.Note):
        yield from (block.media_path for block in record.blocks)
    elif isinstance(record, schemas.ConflictCopy):
        yield record.record.get("mediaPath")
        if isinstance(blocks := record.record.get("blocks"), list):
            yield from (block.get("mediaPath") for block in blocks if isinstance(block, dict))


def mark_referenced_media(
    connection: Connection, user_id: UUID, records: Iterable[schemas.Record]
) -> list[UUID]:
    """Restart the retention of the media that `records` reference, and return the missing ids."""
    media_ids = parse_media_ids(path for record in records for path in iterate_media_paths(record))
    if not media_ids:
        return []
    stored_ids = connection.scalars(
        update(MediaFile)
        .where(MediaFile.user_id == user_id, MediaFile.id == build_any_id(media_ids))
        .values(unreferenced_since=None)
        .returning(MediaFile.id)
    )
    return sorted(media_ids - set(stored_ids))


def load_referenced_ids(connection: Connection, user_id: UUID) -> set[UUID]:
    note_paths = func.jsonb_path_query(cast(models.Note.blocks, JSONB), ANY_MEDIA_PATH)
    copy_paths = func.jsonb_path_query(cast(models.ConflictCopy.record, JSONB), ANY_MEDIA_PATH)
    query = union(
        select(func.to_jsonb(models.Capture.media_path)).where(models.Capture.user_id == user_id),
        select(note_paths).where(models.Note.user_id == user_id),
        select(copy_paths).where(models.ConflictCopy.user_id == user_id),
    )
    return parse_media_ids(connection.scalars(query))
