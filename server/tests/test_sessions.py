from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from pydantic import SecretStr

from heartwood.auth.session_tokens import decode_session_token, encode_session_token
from tests.api import create_client, get_session_token, sign_in

PUBLIC_PATHS = {"/health", "/auth/google"}
PROTECTED_ROUTES = [
    ("post", "/auth/refresh"),
    ("delete", "/auth/session"),
    ("post", "/sync/push"),
    ("get", "/sync/pull"),
    ("post", "/media"),
    ("get", "/media/{id}"),
    ("delete", "/account"),
]
PAST = datetime(2020, 1, 1, tzinfo=UTC)


def replace_claims(client, settings, **changes):
    claims = replace(
        decode_session_token(settings.session_secret, get_session_token(client)), **changes
    )
    client.headers["Authorization"] = (
        f"Bearer {encode_session_token(settings.session_secret, claims)}"
    )


def get_error(response):
    return response.status_code, response.json()["code"]


def test_every_route_is_listed_as_public_or_protected(app):
    paths = app.openapi()["paths"]

    routes = {(method, path) for path in paths.keys() - PUBLIC_PATHS for method in paths[path]}

    assert routes == set(PROTECTED_ROUTES)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_request_without_a_valid_token_is_refused(anonymous_client, method, path, headers):
    response = anonymous_client.request(method, path.format(id=uuid4()), headers=headers)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_request_of_a_deleted_account_is_refused(client, method, path):
    client.delete("/account")

    response = client.request(method, path.format(id=uuid4()))

    assert get_error(response) == (401, "account_deleted")


def test_expired_token_is_refused(client, settings):
    replace_claims(client, settings, expires_at=PAST)

    assert get_error(client.post("/auth/refresh")) == (401, "unauthorized")


def test_used_token_is_refused_after_the_secret_changes(client, settings):
    client.get("/sync/pull")

    settings.session_secret = SecretStr("a-different-session-secret-of-this-test")

    assert get_error(client.get("/sync/pull")) == (401, "unauthorized")


def test_deletion_is_reported_before_expiry(client, settings):
    client.delete("/account")
    replace_claims(client, settings, expires_at=PAST)

    assert get_error(client.get("/sync/pull")) == (401, "account_deleted")


def test_unknown_user_is_not_reported_as_deleted(client, settings):
    replace_claims(client, settings, user_id=uuid4())

    assert get_error(client.get("/sync/pull")) == (401, "unauthorized")


def test_refresh_extends_the_session_of_the_same_user(client, settings):
    claims = decode_session_token(settings.session_secret, get_session_token(client))
    settings.session_lifetime_days += 1

    refreshed = decode_session_token(
        settings.session_secret, client.post("/auth/refresh").json()["sessionToken"]
    )

    assert (refreshed.user_id, (refreshed.expires_at - claims.expires_at).days) == (
        claims.user_id,
        1,
    )


def test_sign_out_revokes_the_token_from_before_a_refresh(client):
    refreshed_token = client.post("/auth/refresh").json()["sessionToken"]

    client.delete("/auth/session", headers={"Authorization": f"Bearer {refreshed_token}"})

    assert get_error(client.get("/sync/pull")) == (401, "unauthorized")


def test_sign_out_keeps_another_device_signed_in(anonymous_client):
    email = f"{uuid4().hex}@example.com"
    other_device = sign_in(create_client(anonymous_client), email)

    sign_in(anonymous_client, email).delete("/auth/session")

    assert other_device.get("/sync/pull").status_code == 200


def test_sign_out_keeps_another_user_signed_in(client, other_client):
    client.delete("/auth/session")

    assert other_client.get("/sync/pull").status_code == 200
