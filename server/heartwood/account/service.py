from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from heartwood.account.models import DeletionReceipt
from heartwood.auth.models import DeletedUser, User
from heartwood.auth.service import lock_user
from heartwood.live.notifications import publish_session_change
from heartwood.media.files import delete_user_directory
from heartwood.settings import Settings


async def delete_user(connection: AsyncConnection, settings: Settings, user_id: UUID) -> None:
    """Delete the user's rows, by cascade, and media. The account exists until the commit."""
    await connection.run_sync(lock_user, user_id)
    email = await connection.scalar(delete(User).filter_by(id=user_id).returning(User.email))
    await connection.execute(insert(DeletedUser).values(id=user_id))
    if email and settings.smtp_host:
        await connection.execute(insert(DeletionReceipt).values(email=email))
    await publish_session_change(connection, user_id)
    # Files cannot be rolled back, so they go last.
    await run_in_threadpool(delete_user_directory, settings, user_id)
