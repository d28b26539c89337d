"""The Celery application factory: the jobs and their schedule."""

import logging
from datetime import UTC, datetime, timedelta

from celery import Celery
from celery.schedules import crontab
from kombu.exceptions import KombuError
from sqlalchemy import Connection, Engine, column, delete, inspect, not_, table
from sqlalchemy.exc import SQLAlchemyError

from heartwood.account.receipts import send_pending_receipts
from heartwood.auth.service import delete_expired_sessions
from heartwood.database import parse_database_url
from heartwood.media.cleanup import clean_up_media
from heartwood.settings import Settings

RECEIPT_JOB = "send_deletion_receipts"
CLEANUP_JOB = "run_daily_cleanup"
BROKER_MESSAGES = table("kombu_message", column("visible"))

logger = logging.getLogger(__name__)


def get_broker_url(settings: Settings) -> str:
    database_url = parse_database_url(settings.database_url).render_as_string(hide_password=False)
    return settings.broker_url or f"sqla+{database_url}"


def create_celery_client(settings: Settings) -> Celery:
    return Celery("heartwood", broker=get_broker_url(settings), set_as_current=False)


def enqueue_receipt_job(settings: Settings) -> None:
    """After a failure here, the job's next scheduled run sends the receipt."""
    try:
        with create_celery_client(settings) as client, client.connection_for_write() as connection:
            client.send_task(RECEIPT_JOB, connection=connection, retry=False)
    except (KombuError, SQLAlchemyError) as error:
        logger.warning("Enqueueing %s failed: %s", RECEIPT_JOB, type(error).__name__)


def delete_consumed_messages(connection: Connection) -> None:
    """The SQL broker only hides the messages that it has delivered."""
    if inspect(connection).has_table(BROKER_MESSAGES.name):
        connection.execute(delete(BROKER_MESSAGES).where(not_(BROKER_MESSAGES.c.visible)))


def create_celery_app(settings: Settings, engine: Engine) -> Celery:
    app = create_celery_client(settings)
    app.conf.beat_schedule = {
        RECEIPT_JOB: {"task": RECEIPT_JOB, "schedule": timedelta(minutes=10)},
        CLEANUP_JOB: {"task": CLEANUP_JOB, "schedule": crontab(hour=3, minute=0)},
    }

    @app.task(name=RECEIPT_JOB, shared=False)
    def send_deletion_receipts() -> None:
        send_pending_receipts(engine, settings)

    @app.task(name=CLEANUP_JOB, shared=False)
    def run_daily_cleanup() -> None:
        clean_up_media(engine, settings, datetime.now(UTC))
        with engine.begin() as connection:
            delete_expired_sessions(connection)
            delete_consumed_messages(connection)

    return app
