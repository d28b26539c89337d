"""The SQLAlchemy engine and the declarative base of all tables."""

from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, MetaData, Table, Text, create_engine, make_url, select
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    __table__: ClassVar[Table]

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, whichever scheme it is written with."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_pre_ping=True,
        pool_size=10,
        # Statement parameters hold user content, which must not reach a log.
        hide_parameters=True,
    )


def check_connection(engine: Engine) -> None:
    """Raise `OperationalError` unless the database answers a query."""
    with engine.connect() as connection:
        connection.execute(select(1))
