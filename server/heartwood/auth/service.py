from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Connection, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from heartwood.auth.google import Identity
from heartwood.auth.models import DeletedUser, User, UserSession
from heartwood.auth.schemas import UserProfile
from heartwood.auth.session_tokens import SessionClaims
from heartwood.errors import AccountDeletedError, UnauthorizedError
from heartwood.live.notifications import publish_session_change
from heartwood.settings import Settings

SESSION_QUERY = (
    select(User.last_change_at)
    .join(UserSession)
    .where(User.id == bindparam("user_id"), UserSession.id == bindparam("session_id"))
)
USER_LOCK_QUERY = (
    select(User.last_change_at)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class ActiveSession:
    user_id: UUID
    session_id: UUID
    last_change_at: datetime


async def upsert_user(connection: AsyncConnection, identity: Identity) -> UserProfile:
    """Create the user for `identity`, or update the name and address of the existing one."""
    details = {"email": identity.email, "display_name": identity.display_name}
    result = await connection.execute(
        insert(User)
        .values(google_subject=identity.subject, **details)
        .on_conflict_do_update(index_elements=[User.google_subject], set_=details)
        .returning(User.id)
    )
    return UserProfile(id=result.scalar_one(), **details)


def check_not_deleted(connection: Connection, user_id: UUID) -> None:
    if connection.scalar(select(DeletedUser.id).filter_by(id=user_id)):
        raise AccountDeletedError("The account was deleted")


def lock_user(connection: Connection, user_id: UUID) -> datetime:
    """Serialize this user's writes until the transaction ends, and return `last_change_at`."""
    last_change_at: datetime | None = connection.scalar(USER_LOCK_QUERY, {"user_id": user_id})
    if last_change_at is None:
        check_not_deleted(connection, user_id)
        raise UnauthorizedError("The session token belongs to an unknown user")
    return last_change_at


async def load_session(engine: AsyncEngine, claims: SessionClaims) -> ActiveSession:
    """Raise `UnauthorizedError` unless `claims` describe a current session of an existing user."""
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
        last_change_at = await connection.scalar(SESSION_QUERY, parameters)
        if last_change_at is None:
            await connection.run_sync(check_not_deleted, claims.user_id)
            raise UnauthorizedError("The session has ended")
    if claims.expires_at <= datetime.now(UTC):
        raise UnauthorizedError("The session token has expired")
    return ActiveSession(claims.user_id, claims.session_id, last_change_at)


def build_claims(settings: Settings, user_id: UUID, session_id: UUID) -> SessionClaims:
    expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    return SessionClaims(user_id, session_id, expires_at)


async def create_session(
    connection: AsyncConnection, settings: Settings, user_id: UUID
) -> SessionClaims:
    claims = build_claims(settings, user_id, uuid4())
    await connection.execute(
        insert(UserSession).values(
            user_id=user_id, id=claims.session_id, expires_at=claims.expires_at
        )
    )
    return claims


async def extend_session(
    connection: AsyncConnection, settings: Settings, session: ActiveSession
) -> SessionClaims:
    """The session keeps its id, so a sign-out also revokes the tokens from before a refresh."""
    claims = build_claims(settings, session.user_id, session.session_id)
    await connection.execute(
        update(UserSession)
        .filter_by(user_id=session.user_id, id=session.session_id)
        .values(expires_at=claims.expires_at)
    )
    return claims


async def revoke_session(connection: AsyncConnection, session: ActiveSession) -> None:
    await connection.execute(
        delete(UserSession).filter_by(user_id=session.user_id, id=session.session_id)
    )
    await publish_session_change(connection, session.user_id)


def delete_expired_sessions(connection: Connection) -> None:
    connection.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
