"""Typed settings, read from environment variables."""

from typing import Annotated

from pydantic import Field, PositiveInt, SecretStr, field_validator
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
    max_record_bytes: PositiveInt = MEGABYTE
    pull_page_records: PositiveInt = 2000
    pull_page_bytes: PositiveInt = MEGABYTE

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, list):
            return value
        return [client_id.strip() for client_id in value.split(",") if client_id.strip()]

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
