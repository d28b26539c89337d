from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, text
from sqlalchemy.orm import Mapped, mapped_column

from heartwood.database import Base, OwnerId


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    google_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    display_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The greatest `server_updated_at` of this user's records and tombstones.
    last_change_at: Mapped[datetime] = mapped_column(server_default=text("'epoch'"))


class UserSession(Base):
    """One sign-in. Its tokens work only while this row exists."""

    __tablename__ = "sessions"

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class DeletedUser(Base):
    """The random id of a deleted account, by which its other devices learn of the deletion."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
