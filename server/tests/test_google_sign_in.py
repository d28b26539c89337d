"""Runs google-auth's real verifier against a locally generated signing key."""

import json
import time
from types import SimpleNamespace
from unittest.mock import Mock

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.exceptions import TransportError

from heartwood.app import create_app
from heartwood.auth.google import GoogleTokenVerifier

CLIENT_ID = "ios-client"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def transport():
    pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    data = json.dumps({"test-key": pem.decode()}).encode()
    return Mock(return_value=SimpleNamespace(status=200, data=data))


@pytest.fixture
def app(settings, transport):
    return create_app(settings, GoogleTokenVerifier([CLIENT_ID], transport))


def build_id_token(signing_key=SIGNING_KEY, **overrides):
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "subject-1",
        "iat": now,
        "exp": now + 60,
        "email": "owner@example.com",
        "email_verified": True,
        "name": "Owner",
    }
    key = jwt.Key.load(signing_key, "RS256")
    return jwt.encode(claims | overrides, key, "RS256", headers={"kid": "test-key"})


def post_id_token(client, id_token):
    return client.post("/auth/google", json={"idToken": id_token})


def test_valid_token_returns_the_profile(anonymous_client):
    user = post_id_token(anonymous_client, build_id_token()).json()["user"]

    assert (user["displayName"], user["email"]) == ("Owner", "owner@example.com")


def test_user_is_keyed_on_the_subject(anonymous_client):
    first = post_id_token(anonymous_client, build_id_token())

    second = post_id_token(anonymous_client, build_id_token(email="new@example.com"))

    assert second.json()["user"]["id"] == first.json()["user"]["id"]


def test_unverified_address_is_not_stored(anonymous_client):
    response = post_id_token(anonymous_client, build_id_token(email_verified=False))

    assert response.json()["user"]["email"] == ""


@pytest.mark.parametrize(
    "overrides", [{"aud": "another-app"}, {"iss": "https://example.com"}, {"exp": 1}, {"sub": ""}]
)
def test_token_with_an_invalid_claim_is_refused(anonymous_client, overrides):
    assert post_id_token(anonymous_client, build_id_token(**overrides)).status_code == 401


def test_token_signed_with_another_key_is_refused(anonymous_client):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert post_id_token(anonymous_client, build_id_token(other_key)).status_code == 401


def test_dev_token_is_refused(anonymous_client):
    assert post_id_token(anonymous_client, "dev:demo@example.com").status_code == 401


def test_dev_token_is_refused_while_certificates_are_unavailable(anonymous_client, transport):
    transport.side_effect = TransportError()

    assert post_id_token(anonymous_client, "dev:demo@example.com").status_code == 401


def test_unavailable_certificates_give_503(anonymous_client, transport):
    transport.side_effect = TransportError()

    assert post_id_token(anonymous_client, build_id_token()).status_code == 503
