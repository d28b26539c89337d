"""Media on disk. Every path is built from UUIDs, never from a name that a client sent."""

import os
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from heartwood.settings import Settings

CHUNK_BYTES = 256 * 1024


def get_user_directory(settings: Settings, user_id: UUID) -> Path:
    return settings.media_directory / str(user_id)


def get_media_path(settings: Settings, user_id: UUID, media_id: UUID) -> Path:
    return get_user_directory(settings, user_id) / str(media_id)


def get_temporary_directory(settings: Settings) -> Path:
    """It is on the file system of the stored files, so moving a file out of it is atomic."""
    return settings.media_directory / "temporary"


@asynccontextmanager
async def write_temporary_file(settings: Settings, upload: UploadFile) -> AsyncIterator[Path]:
    """Yield the path of a flushed copy of `upload`, which is removed unless it was moved."""
    path = get_temporary_directory(settings) / str(uuid4())
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    try:
        async with aiofiles.open(path, "wb") as file:
            while chunk := await upload.read(CHUNK_BYTES):
                await file.write(chunk)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        yield path
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)


def move_file(source_path: Path, target_path: Path) -> None:
    target_path.parent.mkdir(mode=0o700, exist_ok=True)
    source_path.replace(target_path)
    # The new directory entry must be durable before the row that names it commits.
    descriptor = os.open(target_path.parent, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_user_directory(settings: Settings, user_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_user_directory(settings, user_id))
