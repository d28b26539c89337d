"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, text

from heartwood.database import create_database_engine, parse_database_url
from heartwood.startup import require_database

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[Connection]:
    maintenance_url = replace_database_name(database_url, "postgres")
    require_database(maintenance_url)
    engine = create_database_engine(maintenance_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(
        parse_database_url(database_url).database or ""
    )


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, then migrate it."""
    parameters = {"name": parse_database_url(database_url).database}
    with connect_to_cluster(database_url) as connection:
        # The API and the job worker start together, and each prepares the database.
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), parameters)
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, parameters) is None:
            name = quote_database_name(connection, database_url)
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
