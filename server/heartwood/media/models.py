from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from heartwood.database import Base, OwnerId


class MediaFile(Base):
    __tablename__ = "media_files"

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    # Set by the cleanup job, and cleared when a record references the file again.
    unreferenced_since: Mapped[datetime | None]
