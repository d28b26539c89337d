"""Fills a benchmark database with other users' tasks: `python -m dev.add_other_users NAME ROWS`."""

import sys

from sqlalchemy import text

from dev.databases import replace_database_name
from dev.settings import DevSettings
from heartwood.database import create_database_engine

ROWS_PER_USER = 1000
INSERT_ROWS = text("""
    WITH new_users AS (
        INSERT INTO users (id, google_subject, email, display_name)
        SELECT gen_random_uuid(), gen_random_uuid(), '', '' FROM generate_series(1, :user_count)
        RETURNING id
    )
    INSERT INTO tasks (user_id, id, created_at, updated_at, server_updated_at, device_id,
                       byte_count, title, description, "order", done, repeat)
    SELECT id, gen_random_uuid(), now(), now(), clock_timestamp(), 'bench',
           300, 'Task', '', task_index, false, 'none'
    FROM new_users, generate_series(1, :rows_per_user) AS task_index
""")


def main() -> None:
    database_name, row_count = sys.argv[1], int(sys.argv[2])
    engine = create_database_engine(
        replace_database_name(DevSettings().database_url, database_name)
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(
            INSERT_ROWS, {"user_count": row_count // ROWS_PER_USER, "rows_per_user": ROWS_PER_USER}
        )
        # Otherwise autovacuum would do this work during the measurement.
        connection.execute(text("VACUUM ANALYZE"))


if __name__ == "__main__":
    main()
