import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.token_verifier import DevTokenVerifier
from heartwood.app import create_app
from heartwood.database import parse_database_url
from tests.api import get_session_token

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


def terminate_connections(engine):
    with engine.connect() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)


def get_health_status(settings):
    with TestClient(create_app(settings, DevTokenVerifier())) as client:
        return client.get("/health").status_code


@pytest.mark.parametrize(
    "option",
    [{"sslmode": "prefer"}, {"application_name": "heartwood"}, {"options": "-cwork_mem=8MB"}],
)
def test_database_url_accepts_option(settings, option):
    url = parse_database_url(settings.database_url).update_query_dict(option)
    settings.database_url = url.render_as_string(hide_password=False)

    assert get_health_status(settings) == 204


def test_request_gets_503_while_the_database_is_unreachable(settings, tmp_path):
    settings.database_url = f"postgresql:///heartwood?host={tmp_path}"

    assert get_health_status(settings) == 503


def test_request_gets_503_while_the_database_is_missing(settings):
    url = parse_database_url(settings.database_url)
    missing_url = url.set(database=f"{url.database}_missing")
    settings.database_url = missing_url.render_as_string(hide_password=False)

    assert get_health_status(settings) == 503


def test_terminated_connection_fails_one_request_with_503(client, engine):
    terminate_connections(engine)

    assert [client.get("/sync/pull").status_code for _ in range(2)] == [503, 200]


def test_terminated_connection_closes_a_live_connection_with_4503(client, engine):
    terminate_connections(engine)

    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"sessionToken": get_session_token(client)})
        with pytest.raises(WebSocketDisconnect) as error:
            websocket.receive_json()

    assert error.value.code == 4503
