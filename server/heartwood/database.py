"""The SQLAlchemy engine and the declarative base of all tables."""

from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Engine,
    ForeignKey,
    MetaData,
    Table,
    Text,
    Uuid,
    any_,
    create_engine,
    literal,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
POOL_RECYCLE_SECONDS = 300

OwnerId = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2)
]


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


def build_any_id(ids: Iterable[UUID]) -> ColumnElement[Any]:
    """Return `ANY(ids)`. Unlike `IN`, it binds one parameter, so `ids` has no length limit."""
    return any_(literal(list(ids), ARRAY(Uuid())))


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, whichever scheme it is written with."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # After a PostgreSQL restart, one request gets a 503 and the whole pool is replaced.
        pool_recycle=POOL_RECYCLE_SECONDS,
        pool_size=10,
        # Statement parameters hold user content, which must not reach a log.
        hide_parameters=True,
    )


def check_connection(engine: Engine) -> None:
    """Raise `OperationalError` unless the database answers a query."""
    with engine.begin() as connection:
        connection.execute(select(1))
