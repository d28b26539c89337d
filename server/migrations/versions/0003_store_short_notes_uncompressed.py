"""Store short notes uncompressed

By default PostgreSQL tries to compress every row over 2 KB, which most notes are. That is a third
of the time of their insert.
"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("ALTER TABLE notes SET (toast_tuple_target = 8160)")


def downgrade() -> None:
    op.execute("ALTER TABLE notes RESET (toast_tuple_target)")
