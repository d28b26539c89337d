"""Removes media that no record has referenced for the retention period."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Connection, Engine, delete, not_, select, update

from heartwood.auth.service import USER_LOCK_QUERY
from heartwood.database import build_any_id
from heartwood.media.files import get_media_path, get_temporary_directory
from heartwood.media.models import MediaFile
from heartwood.media.references import load_referenced_ids
from heartwood.settings import Settings

TEMPORARY_FILE_LIFETIME = timedelta(hours=1)


def clean_up_user_media(
    connection: Connection, settings: Settings, user_id: UUID, now: datetime
) -> None:
    connection.execute(USER_LOCK_QUERY, {"user_id": user_id})
    is_owned = MediaFile.user_id == user_id
    is_referenced = MediaFile.id == build_any_id(load_referenced_ids(connection, user_id))
    is_marked = MediaFile.unreferenced_since.is_not(None)
    connection.execute(
        update(MediaFile).where(is_owned, is_referenced, is_marked).values(unreferenced_since=None)
    )
    connection.execute(
        update(MediaFile)
        .where(is_owned, not_(is_referenced), not_(is_marked))
        .values(unreferenced_since=now)
    )

    is_expired = MediaFile.unreferenced_since <= now - timedelta(days=settings.media_retention_days)
    deletion = delete(MediaFile).where(is_owned, is_expired).returning(MediaFile.id)
    for media_id in connection.scalars(deletion):
        get_media_path(settings, user_id, media_id).unlink(missing_ok=True)


def delete_stale_temporary_files(settings: Settings, now: datetime) -> None:
    """A worker that is killed during an upload leaves its temporary file."""
    for path in get_temporary_directory(settings).glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < (now - TEMPORARY_FILE_LIFETIME).timestamp():
                path.unlink()


def clean_up_media(engine: Engine, settings: Settings, now: datetime) -> None:
    with engine.connect() as connection:
        user_ids = connection.scalars(select(MediaFile.user_id).distinct()).all()
    for user_id in user_ids:
        with engine.begin() as connection:
            clean_up_user_media(connection, settings, user_id, now)
    delete_stale_temporary_files(settings, now)
