from uuid import uuid4

from fastapi import APIRouter

from heartwood.auth.dependencies import TokenVerifierDep
from heartwood.auth.schemas import SignInRequest, SignInResponse
from heartwood.auth.service import upsert_user
from heartwood.auth.session_tokens import encode_session_token
from heartwood.dependencies import EngineDep, SettingsDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/google")
def sign_in_with_google(
    body: SignInRequest, token_verifier: TokenVerifierDep, settings: SettingsDep, engine: EngineDep
) -> SignInResponse:
    """Exchange a Google ID token for a session token."""
    identity = token_verifier.verify_token(body.id_token)
    with engine.begin() as connection:
        user = upsert_user(connection, identity)
    return SignInResponse(session_token=encode_session_token(settings, user.id, uuid4()), user=user)
