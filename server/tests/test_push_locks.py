import pytest

from heartwood.auth.session_tokens import decode_session_token
from tests.api import get_session_token

EMPTY_PUSH = {"deviceId": "device-a"}


@pytest.fixture(autouse=True)
def shorten_timeout(monkeypatch):
    monkeypatch.setattr("heartwood.sync.push_locks.POOL_TIMEOUT_SECONDS", 0.1)


def hold_push_lock(client):
    state = client.app.state
    claims = decode_session_token(state.settings.session_secret, get_session_token(client))
    return client.portal.wrap_async_context_manager(state.push_locks.hold_lock(claims.user_id))


def test_push_gets_503_if_an_earlier_push_does_not_end(client):
    with hold_push_lock(client):
        response = client.post("/sync/push", json=EMPTY_PUSH)

    assert response.status_code == 503


def test_push_does_not_wait_for_a_push_of_another_user(client, other_client):
    with hold_push_lock(other_client):
        response = client.post("/sync/push", json=EMPTY_PUSH)

    assert response.status_code == 200
