"""Runs the migrations on `DATABASE_URL`, or on the `database_url` attribute of the config."""

from alembic import context

# Importing the application registers every table on `Base.metadata`.
import heartwood.app  # noqa: F401
from heartwood.database import Base, create_database_engine
from heartwood.settings import DatabaseSettings
from heartwood.startup import load_settings, require_database


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery's SQL broker creates its own tables in the same database."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
require_database(database_url)

engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
