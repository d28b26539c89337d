"""Make the cursor indexes partial, so that only a pull can use them."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TABLE_NAMES = (
    "branches",
    "calendar_blocks",
    "captures",
    "coach_advice",
    "conflict_copies",
    "focus_sessions",
    "habit_logs",
    "habits",
    "notes",
    "projects",
    "reminders",
    "resources",
    "tasks",
    "tombstones",
)


def replace_cursor_index(table_name: str, predicate: sa.TextClause | None) -> None:
    """Block no request of the running release. After an interruption, this can run again."""
    index_name = f"ix_{table_name}_user_id_server_updated_at"
    temporary_name = f"{index_name}_new"
    with op.get_context().autocommit_block():
        op.drop_index(temporary_name, if_exists=True, postgresql_concurrently=True)
        op.create_index(
            temporary_name,
            table_name,
            ["user_id", "server_updated_at"],
            postgresql_where=predicate,
            postgresql_concurrently=True,
        )
        op.drop_index(index_name, if_exists=True, postgresql_concurrently=True)
        op.execute(f"ALTER INDEX {temporary_name} RENAME TO {index_name}")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        replace_cursor_index(table_name, sa.text("server_updated_at IS NOT NULL"))


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        replace_cursor_index(table_name, predicate=None)
