from http import HTTPStatus

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from heartwood.auth.dependencies import (
    AuthenticatedRoute,
    SessionDep,
    SignInRoute,
    TokenVerifierDep,
)
from heartwood.auth.schemas import RefreshResponse, SignInRequest, SignInResponse
from heartwood.auth.service import create_session, extend_session, revoke_session, upsert_user
from heartwood.auth.session_tokens import encode_session_token
from heartwood.dependencies import EngineDep, SettingsDep

sign_in_router = APIRouter(prefix="/auth", tags=["auth"], route_class=SignInRoute)
session_router = APIRouter(prefix="/auth", tags=["auth"], route_class=AuthenticatedRoute)


@sign_in_router.post("/google")
async def sign_in_with_google(
    body: SignInRequest, token_verifier: TokenVerifierDep, settings: SettingsDep, engine: EngineDep
) -> SignInResponse:
    """Exchange a Google ID token for a session token."""
    identity = await run_in_threadpool(token_verifier.verify_token, body.id_token)
    async with engine.begin() as connection:
        user = await upsert_user(connection, identity)
        claims = await create_session(connection, settings, user.id)
    return SignInResponse(
        session_token=encode_session_token(settings.session_secret, claims), user=user
    )


@session_router.post("/refresh")
async def refresh_session(
    session: SessionDep, settings: SettingsDep, engine: EngineDep
) -> RefreshResponse:
    """Return a token of the same session with a new expiry."""
    async with engine.begin() as connection:
        claims = await extend_session(connection, settings, session)
    return RefreshResponse(session_token=encode_session_token(settings.session_secret, claims))


@session_router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(session: SessionDep, engine: EngineDep) -> None:
    """Revoke every token of this session and close its live connection."""
    async with engine.begin() as connection:
        await revoke_session(connection, session)
