"""Verification of Google ID tokens."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, Protocol

import jwt
import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from heartwood.errors import ServiceUnavailableError, UnauthorizedError

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30

CertificateTransport = Callable[..., Any]


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str
    display_name: str


class TokenVerifier(Protocol):
    def verify_token(self, id_token: str) -> Identity:
        """Return the identity in `id_token`, or raise `UnauthorizedError`."""


def create_certificate_transport() -> CertificateTransport:
    """Return a transport that caches Google's certificates for as long as their headers allow."""
    return partial(Request(CacheControl(requests.Session())), timeout=CERTIFICATE_TIMEOUT_SECONDS)


@dataclass(frozen=True)
class GoogleTokenVerifier:
    client_ids: list[str]
    transport: CertificateTransport

    def verify_token(self, id_token: str) -> Identity:
        try:
            # A value that is not a JWT is refused without downloading the certificates.
            jwt.get_unverified_header(id_token)
            claims = verify_oauth2_token(  # type: ignore[no-untyped-call]
                id_token,
                self.transport,
                audience=self.client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise ServiceUnavailableError("Google's certificates are unavailable") from error
        except (GoogleAuthError, jwt.InvalidTokenError, KeyError, TypeError, ValueError) as error:
            raise UnauthorizedError("idToken is not a valid Google ID token") from error

        if not claims.get("sub"):
            raise UnauthorizedError("idToken has no sub claim")
        # The deletion receipt is mailed to this address, so an unverified one is not stored.
        email = claims.get("email", "") if claims.get("email_verified") else ""
        return Identity(claims["sub"], email, claims.get("name") or email)
