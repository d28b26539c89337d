from datetime import UTC, datetime
from email import message_from_bytes
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import delete, inspect, text, update

from heartwood.account.models import DeletionReceipt
from heartwood.account.receipts import send_pending_receipts
from heartwood.auth.session_tokens import decode_session_token
from heartwood.jobs.app import CLEANUP_JOB, create_celery_app, enqueue_receipt_job, get_broker_url
from tests.api import (
    get_session_token,
    pull_page,
    pull_records,
    push_records,
    sign_in,
    upload_media,
)
from tests.factories import build_image_note, build_task, build_tombstone
from tests.processes import find_free_port, run_module, wait_until


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            return f"451 Try {envelope.rcpt_tos[0]} later"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server(settings, engine):
    handler = RecordingHandler()
    controller = Controller(handler, "127.0.0.1", find_free_port())
    settings.smtp_host, settings.smtp_port = controller.hostname, controller.port
    settings.smtp_security, settings.smtp_sender = "none", "heartwood@example.com"
    controller.start()
    yield handler
    controller.stop()
    with engine.begin() as connection:
        connection.execute(delete(DeletionReceipt))


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def fill_account(client):
    push_records(
        client,
        tasks=[build_task()],
        notes=[build_image_note(media_id := upload_media(client))],
        tombstones=[build_tombstone("tasks", build_task(), 1)],
    )
    return media_id


def list_tables_containing(engine, value):
    query = "SELECT 1 FROM {} AS item WHERE strpos(CAST(item AS text), :value) > 0"
    with engine.connect() as connection:
        return [
            name
            for name in inspect(connection).get_table_names()
            if connection.scalar(text(query.format(name)), {"value": str(value)})
        ]


def test_deletion_retains_only_the_user_id(client, settings, engine):
    user_id = decode_session_token(settings.session_secret, get_session_token(client)).user_id
    fill_account(client)

    client.delete("/account").raise_for_status()

    assert list_tables_containing(engine, user_id) == ["deleted_users"]


def test_deletion_removes_the_media_files(client, settings):
    media_id = fill_account(client)

    client.delete("/account")

    assert list(settings.media_directory.rglob(media_id)) == []


def test_deletion_preserves_the_data_of_another_user(client, other_client):
    media_id = fill_account(other_client)

    client.delete("/account")

    assert len(pull_records(other_client, "tasks")) == 1
    assert other_client.get(f"/media/{media_id}").status_code == 200


def test_sign_in_after_deletion_opens_an_empty_account(anonymous_client, email):
    fill_account(sign_in(anonymous_client, email))

    anonymous_client.delete("/account")

    assert pull_page(sign_in(anonymous_client, email))["records"] == {}


def test_address_is_not_kept_without_smtp_settings(anonymous_client, engine, email):
    sign_in(anonymous_client, email).delete("/account")

    assert list_tables_containing(engine, email) == []


def test_job_worker_mails_the_receipt(anonymous_client, settings, smtp_server, email):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "GOOGLE_CLIENT_IDS": "unused",
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "SMTP_SENDER": settings.smtp_sender,
    }
    sign_in(anonymous_client, email).delete("/account").raise_for_status()

    with run_module(
        ["celery", "--app", "heartwood.worker", "worker", "--pool", "solo"], environment
    ):
        wait_until(lambda: smtp_server.envelopes)

    [envelope] = smtp_server.envelopes
    assert envelope.rcpt_tos == [email]
    assert message_from_bytes(envelope.content)["Subject"] == "Your Heartwood account was deleted"


def test_address_is_not_kept_after_the_receipt(
    anonymous_client, settings, engine, smtp_server, email
):
    sign_in(anonymous_client, email).delete("/account")

    send_pending_receipts(engine, settings)

    assert list_tables_containing(engine, email) == []


def test_refused_receipt_is_sent_by_the_next_run(
    anonymous_client, settings, engine, smtp_server, email
):
    sign_in(anonymous_client, email).delete("/account")
    smtp_server.is_refusing = True
    send_pending_receipts(engine, settings)
    smtp_server.is_refusing = False

    send_pending_receipts(engine, settings)

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[email]]


def test_refusal_is_logged_without_the_address(
    anonymous_client, settings, engine, smtp_server, email, caplog
):
    sign_in(anonymous_client, email).delete("/account")
    smtp_server.is_refusing = True

    send_pending_receipts(engine, settings)

    assert "SMTPDataError" in caplog.text
    assert email not in caplog.text


def test_undeliverable_address_is_dropped_after_a_day(
    anonymous_client, settings, engine, smtp_server, email
):
    sign_in(anonymous_client, email).delete("/account")
    smtp_server.is_refusing = True
    with engine.begin() as connection:
        connection.execute(
            update(DeletionReceipt).values(deleted_at=datetime(2020, 1, 1, tzinfo=UTC))
        )

    send_pending_receipts(engine, settings)

    assert list_tables_containing(engine, email) == []


def test_daily_cleanup_deletes_consumed_broker_messages(settings, engine):
    enqueue_receipt_job(settings)
    with engine.begin() as connection:
        connection.execute(text("UPDATE kombu_message SET visible = false"))

    create_celery_app(settings, engine).tasks[CLEANUP_JOB]()

    with engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM kombu_message")) == 0


def test_broker_url_setting_replaces_postgresql(settings):
    settings.broker_url = "redis://broker.example.com/0"

    assert get_broker_url(settings) == "redis://broker.example.com/0"
