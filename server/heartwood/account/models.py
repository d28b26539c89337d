from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from heartwood.database import Base


class DeletionReceipt(Base):
    """An unsent receipt. The address is not a job argument: the SQL broker keeps its messages."""

    __tablename__ = "deletion_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    deleted_at: Mapped[datetime] = mapped_column(server_default=func.now())
