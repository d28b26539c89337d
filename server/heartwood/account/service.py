from uuid import UUID

from sqlalchemy import Connection, delete, insert, select

from heartwood.account.models import DeletionReceipt
from heartwood.auth.models import DeletedUser, User
from heartwood.auth.service import lock_user
from heartwood.live.notifications import USER_NOTIFICATION
from heartwood.media.files import delete_user_directory
from heartwood.settings import Settings


def delete_user(connection: Connection, settings: Settings, user_id: UUID) -> None:
    """Delete the user's rows, by cascade, and media. The account exists until the commit."""
    lock_user(connection, user_id)
    email = connection.scalar(delete(User).filter_by(id=user_id).returning(User.email))
    connection.execute(insert(DeletedUser).values(id=user_id))
    if email and settings.smtp_host:
        connection.execute(insert(DeletionReceipt).values(email=email))
    connection.execute(select(USER_NOTIFICATION), {"user_id": user_id})
    # Files cannot be rolled back, so they go last.
    delete_user_directory(settings, user_id)
