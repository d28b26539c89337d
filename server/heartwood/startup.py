"""Checks that end the process with one line when it is misconfigured."""

import gc
from typing import TypeVar

from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, OperationalError

from heartwood.database import create_database_engine
from heartwood.settings import DatabaseSettings

GC_ALLOCATION_THRESHOLD = 50_000
# psycopg knows more options, but asyncpg would send those to PostgreSQL, which refuses them.
DATABASE_URL_OPTIONS = {
    "host",
    "port",
    "dbname",
    "user",
    "password",
    "passfile",
    "service",
    "krbsrvname",
    "gsslib",
    "sslmode",
    "sslrootcert",
    "sslcrl",
    "sslcert",
    "sslkey",
    "sslpassword",
    "sslnegotiation",
    "ssl_min_protocol_version",
    "ssl_max_protocol_version",
    "application_name",
    "options",
    "target_session_attrs",
}

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        faults = [f"{str(fault['loc'][0]).upper()}: {fault['msg']}" for fault in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(faults)}") from None


def configure_garbage_collector() -> None:
    """By default, a large push triggers hundreds of collections that find nothing to free."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def require_database(database_url: str) -> None:
    try:
        engine = create_database_engine(database_url)
    except (ArgumentError, ValueError):
        raise SystemExit("DATABASE_URL must have the form postgresql://USER@HOST/NAME") from None
    if unsupported_options := sorted(engine.url.query.keys() - DATABASE_URL_OPTIONS):
        raise SystemExit(f"DATABASE_URL has unsupported options: {', '.join(unsupported_options)}")
    try:
        engine.connect().close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL; check DATABASE_URL ({reason})") from None
    finally:
        engine.dispose()
