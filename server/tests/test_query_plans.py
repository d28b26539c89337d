"""PostgreSQL plans with statistics, and those say that a new user has hardly any rows."""

from uuid import UUID

import pytest
from sqlalchemy import text

from heartwood.auth.service import lock_user
from heartwood.auth.session_tokens import decode_session_token
from heartwood.records.collections import COLLECTIONS
from heartwood.records.repository import RecordRepository
from heartwood.sync.pull import PAGE_QUERY
from heartwood.sync.router import INITIAL_CURSOR
from tests.api import get_session_token, push_records
from tests.factories import build_task

READ_COUNT_QUERY = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'tasks'"
)


@pytest.fixture(autouse=True)
def tasks(client, other_client, engine):
    push_records(other_client, tasks=[build_task(), build_task()])
    with engine.begin() as connection:
        connection.execute(text("ANALYZE tasks"))
    records = [build_task() for _ in range(200)]
    push_records(client, tasks=records)
    return records


def count_read_tasks(client, run_query):
    """Return how many tasks `run_query(connection, user_id)` reads on a connection of the API."""
    state = client.app.state
    user_id = decode_session_token(state.settings.session_secret, get_session_token(client)).user_id

    async def count_in_transaction():
        async with state.engine.begin() as connection:
            initial_count = await connection.scalar(READ_COUNT_QUERY)
            await connection.run_sync(run_query, user_id)
            return await connection.scalar(READ_COUNT_QUERY) - initial_count

    return client.portal.call(count_in_transaction)


def test_push_reads_only_the_pushed_ids(client, tasks):
    def load_ten_versions(connection, user_id):
        repository = RecordRepository(connection, user_id, lock_user(connection, user_id))
        repository.load_versions(COLLECTIONS["tasks"], [UUID(task["id"]) for task in tasks[:10]])

    assert count_read_tasks(client, load_ten_versions) == 10


def test_pull_reads_only_its_page_once_for_the_size_and_once_for_the_content(client):
    def read_page_of_ten(connection, user_id):
        limits = {"row_limit": 10, "byte_limit": 100_000}
        connection.execute(PAGE_QUERY, {"user_id": user_id, "since": INITIAL_CURSOR, **limits})

    assert count_read_tasks(client, read_page_of_ten) == 20
