from dataclasses import asdict, dataclass
from pathlib import Path
from uuid import UUID

import aiofiles.os
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from heartwood.auth.service import lock_user
from heartwood.errors import QuotaExceededError
from heartwood.media.files import get_media_path, move_file
from heartwood.media.models import MediaFile
from heartwood.settings import Settings


@dataclass(frozen=True)
class MediaUpload:
    user_id: UUID
    id: UUID
    content_type: str
    byte_count: int


async def find_content_type(
    connection: AsyncConnection, user_id: UUID, media_id: UUID
) -> str | None:
    return await connection.scalar(
        select(MediaFile.content_type).filter_by(user_id=user_id, id=media_id)
    )


async def check_quota(connection: AsyncConnection, settings: Settings, upload: MediaUpload) -> None:
    stored_bytes = await connection.scalar(
        select(func.sum(MediaFile.byte_count)).filter_by(user_id=upload.user_id)
    )
    total_bytes = (stored_bytes or 0) + upload.byte_count
    if total_bytes > settings.max_user_media_bytes:
        raise QuotaExceededError(
            f"A user's media must total at most {settings.max_user_media_bytes} bytes, "
            f"got {total_bytes}"
        )


async def store_upload(
    engine: AsyncEngine, settings: Settings, upload: MediaUpload, temporary_path: Path
) -> None:
    """Store the file at `temporary_path`. An upload with a stored id changes nothing."""
    media_path = get_media_path(settings, upload.user_id, upload.id)
    async with engine.begin() as connection:
        # The lock orders this upload with other uploads, the cleanup and the account's deletion.
        await connection.run_sync(lock_user, upload.user_id)
        is_new = await find_content_type(connection, upload.user_id, upload.id) is None
        if is_new:
            await check_quota(connection, settings, upload)
            await connection.execute(insert(MediaFile).values(asdict(upload)))
        if is_new or not await aiofiles.os.path.exists(media_path):
            await run_in_threadpool(move_file, temporary_path, media_path)
