from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse
from pydantic import Field

from heartwood.auth.dependencies import AuthenticatedRoute, SessionDep
from heartwood.dependencies import EngineDep, SettingsDep
from heartwood.errors import ContentTooLargeError, NotFoundError, UnsupportedMediaTypeError
from heartwood.media.files import get_media_path, write_temporary_file
from heartwood.media.service import MediaUpload, find_content_type, store_upload
from heartwood.routing import SMALL_BODY_BYTES
from heartwood.schemas import WireModel
from heartwood.settings import Settings

# SVG is not accepted: it can hold scripts.
IMAGE_SUBTYPES = ("avif", "gif", "heic", "heif", "jpeg", "png", "webp")
AUDIO_SUBTYPES = ("aac", "m4a", "mp4", "mpeg", "ogg", "wav", "webm", "x-m4a", "x-wav")
CONTENT_TYPES = {
    *(f"image/{subtype}" for subtype in IMAGE_SUBTYPES),
    *(f"audio/{subtype}" for subtype in AUDIO_SUBTYPES),
}
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


class MediaRoute(AuthenticatedRoute):
    def get_max_body_bytes(self, settings: Settings) -> int:
        """Allow for the multipart headers and the `id` field around the file."""
        return settings.max_file_bytes + SMALL_BODY_BYTES


class UploadResponse(WireModel):
    media_remote_url: str = Field(description="Relative to the API's address.")


router = APIRouter(prefix="/media", tags=["media"], route_class=MediaRoute)


def validate_upload(
    settings: Settings, user_id: UUID, media_id: UUID, file: UploadFile
) -> MediaUpload:
    content_type = (file.content_type or "").partition(";")[0].strip().lower()
    if content_type not in CONTENT_TYPES:
        raise UnsupportedMediaTypeError(f"file must be an image or audio, got {content_type!r}")
    byte_count = file.size or 0
    if byte_count > settings.max_file_bytes:
        raise ContentTooLargeError(
            f"file must be at most {settings.max_file_bytes} bytes, got {byte_count}"
        )
    return MediaUpload(user_id, media_id, content_type, byte_count)


@router.post("", form_limits={"max_files": 1, "max_fields": 8, "max_part_size": 1024})
async def upload_media(
    id: Annotated[UUID, Form()],
    file: UploadFile,
    session: SessionDep,
    settings: SettingsDep,
    engine: EngineDep,
) -> UploadResponse:
    """Store an image or a recording under `id`. Repeating an upload changes nothing."""
    upload = validate_upload(settings, session.user_id, id, file)
    async with write_temporary_file(settings, file) as temporary_path:
        await store_upload(engine, settings, upload, temporary_path)
    return UploadResponse(media_remote_url=f"/media/{id}")


@router.get("/{id}", response_class=FileResponse)
async def download_media(
    id: UUID, session: SessionDep, settings: SettingsDep, engine: EngineDep
) -> FileResponse:
    """Return a file of the signed-in user."""
    async with engine.connect() as connection:
        content_type = await find_content_type(connection, session.user_id, id)
    path = get_media_path(settings, session.user_id, id)
    if content_type is None or not await aiofiles.os.path.exists(path):
        raise NotFoundError(f"No media has the id {id}")
    return FileResponse(path, media_type=content_type, headers=DOWNLOAD_HEADERS)
