from datetime import UTC, datetime

from sqlalchemy import Connection, select
from sqlalchemy.dialects.postgresql import insert

from heartwood.auth.google import Identity
from heartwood.auth.models import User
from heartwood.auth.schemas import UserProfile
from heartwood.auth.session_tokens import SessionClaims
from heartwood.errors import UnauthorizedError


def upsert_user(connection: Connection, identity: Identity) -> UserProfile:
    """Create the user for `identity`, or update the name and address of the existing one."""
    details = {"email": identity.email, "display_name": identity.display_name}
    user_id = connection.execute(
        insert(User)
        .values(google_subject=identity.subject, **details)
        .on_conflict_do_update(index_elements=[User.google_subject], set_=details)
        .returning(User.id)
    ).scalar_one()
    return UserProfile(id=user_id, **details)


def check_session(connection: Connection, claims: SessionClaims) -> None:
    """Raise `UnauthorizedError` unless `claims` describe a current session of an existing user."""
    if claims.expires_at <= datetime.now(UTC):
        raise UnauthorizedError("The session token has expired")
    if connection.scalar(select(User.id).where(User.id == claims.user_id)) is None:
        raise UnauthorizedError("The session token belongs to an unknown user")
