import pytest
from fastapi import WebSocketDisconnect

from dev.token_verifier import DevTokenVerifier
from heartwood.app import create_app
from heartwood.database import ENGINE_OPTIONS
from tests.api import get_session_token

SINGLE_CONNECTION_OPTIONS = {"pool_size": 1, "max_overflow": 0, "pool_timeout": 0.1}


@pytest.fixture
def app(settings, monkeypatch):
    for name, value in SINGLE_CONNECTION_OPTIONS.items():
        monkeypatch.setitem(ENGINE_OPTIONS, name, value)
    return create_app(settings, DevTokenVerifier())


def exhaust_pool(client):
    return client.portal.wrap_async_context_manager(client.app.state.engine.connect())


def test_request_gets_503_while_the_pool_is_exhausted(client):
    with exhaust_pool(client):
        response = client.get("/sync/pull")

    assert response.status_code == 503


def test_live_connection_closes_with_4503_while_the_pool_is_exhausted(client):
    with exhaust_pool(client), client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"sessionToken": get_session_token(client)})
        with pytest.raises(WebSocketDisconnect) as error:
            websocket.receive_json()

    assert error.value.code == 4503
