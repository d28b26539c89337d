"""Signing and verification of session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from heartwood.errors import UnauthorizedError

ALGORITHM = "HS256"
MAX_CACHED_TOKENS = 10_000


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_session_token(secret: SecretStr, claims: SessionClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": claims.expires_at}
    return jwt.encode(payload, load_signing_key(secret), ALGORITHM)


@lru_cache(maxsize=MAX_CACHED_TOKENS)
def decode_session_token(secret: SecretStr, session_token: str) -> SessionClaims:
    """Verify the signature only, so the result can be cached. `load_session` checks the rest."""
    try:
        payload = jwt.decode(
            session_token,
            load_signing_key(secret),
            [ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid") from error
    return SessionClaims(
        UUID(payload["sub"]), UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC)
    )
