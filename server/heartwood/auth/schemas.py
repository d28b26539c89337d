from uuid import UUID

from pydantic import Field

from heartwood.schemas import WireModel


class SignInRequest(WireModel):
    id_token: str = Field(min_length=1, max_length=8192)


class UserProfile(WireModel):
    id: UUID
    display_name: str
    email: str


class SignInResponse(WireModel):
    session_token: str
    user: UserProfile


class RefreshResponse(WireModel):
    session_token: str
