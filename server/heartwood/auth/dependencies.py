from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from heartwood.auth.google import TokenVerifier
from heartwood.auth.service import check_session
from heartwood.auth.session_tokens import SessionClaims, decode_session_token
from heartwood.dependencies import EngineDep, SettingsDep
from heartwood.errors import UnauthorizedError

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_verifier(request: Request) -> TokenVerifier:
    token_verifier: TokenVerifier = request.app.state.token_verifier
    return token_verifier


def authenticate_request(
    bearer: BearerDep, settings: SettingsDep, engine: EngineDep
) -> SessionClaims:
    if bearer is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token")
    claims = decode_session_token(settings, bearer.credentials)
    with engine.connect() as connection:
        check_session(connection, claims)
    return claims


TokenVerifierDep = Annotated[TokenVerifier, Depends(get_token_verifier)]
SessionDep = Annotated[SessionClaims, Depends(authenticate_request)]
