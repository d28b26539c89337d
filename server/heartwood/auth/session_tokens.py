"""Signing and verification of session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from heartwood.errors import UnauthorizedError
from heartwood.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_session_token(settings: Settings, claims: SessionClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": claims.expires_at}
    return jwt.encode(payload, load_signing_key(settings.session_secret), ALGORITHM)


def decode_session_token(settings: Settings, session_token: str) -> SessionClaims:
    """Verify the signature only. The caller checks expiry, after the state of the account."""
    try:
        payload = jwt.decode(
            session_token,
            load_signing_key(settings.session_secret),
            [ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid") from error
    return SessionClaims(
        UUID(payload["sub"]), UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC)
    )
