"""Mails the receipt of each deleted account, then deletes its address."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from uuid import UUID

import aiosmtplib
from sqlalchemy import Engine, delete, func, select

from heartwood.account.models import DeletionReceipt
from heartwood.settings import Settings

RETRY_PERIOD = timedelta(days=1)
RECEIPT_TEXT = """\
Your Heartwood account was deleted on {deleted_at:%d %B %Y at %H:%M} UTC.

Your projects, notes, habits, photos and recordings are gone from our server.
Any other phone that is signed in erases its copy the next time it connects.

We kept your address only to send this message.
"""

logger = logging.getLogger(__name__)


def build_receipt(settings: Settings, email: str, deleted_at: datetime) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = email
    message["Subject"] = "Your Heartwood account was deleted"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(RECEIPT_TEXT.format(deleted_at=deleted_at.astimezone(UTC)))
    return message


async def send_message(settings: Settings, message: EmailMessage) -> None:
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
    )


def send_receipt(engine: Engine, settings: Settings, receipt_id: UUID) -> None:
    """The row's lock excludes other workers, and a failure rolls its deletion back."""
    with engine.begin() as connection:
        receipt = connection.execute(
            delete(DeletionReceipt)
            .filter_by(id=receipt_id)
            .returning(DeletionReceipt.email, DeletionReceipt.deleted_at)
        ).first()
        if receipt:
            message = build_receipt(settings, receipt.email, receipt.deleted_at)
            asyncio.run(send_message(settings, message))


def send_pending_receipts(engine: Engine, settings: Settings) -> None:
    with engine.begin() as connection:
        is_expired = DeletionReceipt.deleted_at < func.now() - RETRY_PERIOD
        connection.execute(delete(DeletionReceipt).where(is_expired))
        receipt_ids = connection.scalars(select(DeletionReceipt.id)).all()
    if not settings.smtp_host:
        return

    for receipt_id in receipt_ids:
        try:
            send_receipt(engine, settings, receipt_id)
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # The error's message can hold the address.
            logger.warning("Sending receipt %s failed: %s", receipt_id, type(error).__name__)
