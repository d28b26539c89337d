"""Typed settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, PositiveInt, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MEGABYTE = 1024 * 1024
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_MARKERS = ("changeme", "change-me", "change_me", "changethis", "placeholder")


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    session_secret: SecretStr
    google_client_ids: Annotated[list[str], NoDecode, Field(min_length=1)]
    session_lifetime_days: PositiveInt = 90
    media_directory: Path = Path(__file__).parent.parent / "data" / "media"
    media_retention_days: PositiveInt = 30
    broker_url: str | None = None

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = ""

    max_push_records: PositiveInt = 2000
    max_push_bytes: PositiveInt = 16 * MEGABYTE
    max_record_bytes: PositiveInt = 1_000_000
    max_file_bytes: PositiveInt = 25 * MEGABYTE
    max_user_media_bytes: PositiveInt = 5 * 1024 * MEGABYTE
    max_sign_ins_per_minute: PositiveInt = 120
    max_calls_per_minute: PositiveInt = 3000
    pull_page_records: PositiveInt = 2000
    pull_page_bytes: PositiveInt = MEGABYTE

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, list):
            return value
        return [client_id.strip() for client_id in value.split(",") if client_id.strip()]

    @field_validator("smtp_sender")
    @classmethod
    def require_sender_with_host(cls, value: str, info: ValidationInfo) -> str:
        if info.data.get("smtp_host") and "@" not in value:
            raise ValueError("must be a mail address when SMTP_HOST is set")
        return value

    @field_validator("session_secret")
    @classmethod
    def reject_weak_secret(cls, value: SecretStr) -> SecretStr:
        secret = value.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH:
            raise ValueError(f"must have {MIN_SECRET_LENGTH} or more characters, got {len(secret)}")
        has_marker = any(marker in secret.lower() for marker in PLACEHOLDER_MARKERS)
        if has_marker or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError("must be a random value, got a placeholder")
        return value
