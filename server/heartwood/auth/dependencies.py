from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from heartwood.auth.google import TokenVerifier
from heartwood.auth.service import ActiveSession, load_session
from heartwood.auth.session_tokens import SessionClaims, decode_session_token
from heartwood.dependencies import get_engine, get_rate_limiter, get_settings
from heartwood.errors import UnauthorizedError
from heartwood.routing import LimitedRoute

bearer_scheme = HTTPBearer(auto_error=False)


async def identify_caller(connection: HTTPConnection, session_token: str) -> SessionClaims:
    """Verify the signature of `session_token`, and count the call toward its user's limit."""
    settings = await get_settings(connection)
    claims = decode_session_token(settings.session_secret, session_token)
    get_rate_limiter(connection).count_request(claims.user_id, settings.max_calls_per_minute)
    return claims


class SignInRoute(LimitedRoute):
    async def check_request(self, request: Request) -> None:
        settings = await get_settings(request)
        address = request.client.host if request.client else None
        get_rate_limiter(request).count_request(address, settings.max_sign_ins_per_minute)


class AuthenticatedRoute(LimitedRoute):
    async def check_request(self, request: Request) -> None:
        bearer = await bearer_scheme(request)
        if bearer is None:
            raise UnauthorizedError("The Authorization header must hold a bearer token")
        claims = await identify_caller(request, bearer.credentials)
        request.state.session = await load_session(await get_engine(request), claims)


async def get_token_verifier(request: Request) -> TokenVerifier:
    token_verifier: TokenVerifier = request.app.state.token_verifier
    return token_verifier


async def get_session(
    request: Request,
    _bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> ActiveSession:
    """Return the session that `AuthenticatedRoute` loaded. `_bearer` declares it in OpenAPI."""
    session: ActiveSession = request.state.session
    return session


TokenVerifierDep = Annotated[TokenVerifier, Depends(get_token_verifier)]
SessionDep = Annotated[ActiveSession, Depends(get_session)]
