"""Settings with defaults for a developer's machine."""

from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import NoDecode

from heartwood.settings import Settings


class DevSettings(Settings):
    # Without a host, libpq uses the local socket and the name of the operating system user.
    database_url: str = "postgresql:///heartwood_dev"
    session_secret: SecretStr = SecretStr("heartwood-development-session-secret")
    google_client_ids: Annotated[list[str], NoDecode] = Field(default=["unused"])
    # Test runs sign in many accounts from one address.
    max_sign_ins_per_minute: int = 100_000
