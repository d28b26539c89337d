import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.api import get_session_token, pull_page, push_records, sign_in
from tests.factories import build_edit, build_task
from tests.processes import run_api_worker

RECEIVE_TIMEOUT_SECONDS = 15


@pytest.fixture(scope="module")
def worker_urls(database_url):
    with run_api_worker(database_url) as first_url, run_api_worker(database_url) as second_url:
        yield first_url, second_url


@pytest.fixture
def open_device(worker_urls):
    """Return a function that signs one more device of this test's user in, on a given worker."""
    user_email = f"{uuid4().hex}@example.com"
    with ExitStack() as stack:

        def open_client(worker_index, email=user_email):
            client = httpx2.Client(base_url=worker_urls[worker_index], timeout=60, trust_env=False)
            return sign_in(stack.enter_context(client), email)

        yield open_client


@contextmanager
def open_live_connection(client, first_message=None):
    url = client.base_url.copy_with(scheme="ws", path="/sync/live")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(first_message or json.dumps({"sessionToken": get_session_token(client)}))
        yield websocket


def receive_cursor(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))["lastSyncAt"]


def receive_changed_cursor(websocket, previous_cursor):
    while (cursor := receive_cursor(websocket)) == previous_cursor:
        pass
    return cursor


def receive_close(websocket):
    try:
        while True:
            receive_cursor(websocket)
    except ConnectionClosed as error:
        return error.rcvd.code, error.rcvd.reason


def test_live_connection_starts_with_the_current_cursor(open_device):
    device = open_device(0)
    push_records(device, tasks=[build_task()])

    with open_live_connection(device) as websocket:
        assert receive_cursor(websocket) == pull_page(device)["lastSyncAt"]


def test_push_on_one_worker_reaches_a_live_connection_on_the_other(open_device):
    writer = open_device(0)
    with open_live_connection(open_device(1)) as websocket:
        cursor = receive_cursor(websocket)

        push_records(writer, tasks=[build_task()])

        assert receive_changed_cursor(websocket, cursor) == pull_page(writer)["lastSyncAt"]


def test_push_of_another_user_sends_no_message(open_device):
    other_user = open_device(0, f"{uuid4().hex}@example.com")
    with open_live_connection(open_device(0)) as websocket:
        receive_cursor(websocket)

        push_records(other_user, tasks=[build_task()])

        with pytest.raises(TimeoutError):
            websocket.recv(0.5)


def test_push_during_a_listener_outage_is_announced_afterwards(open_device, engine):
    device = open_device(0)
    with open_live_connection(device) as websocket, engine.connect() as connection:
        cursor = receive_cursor(websocket)
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )

        push_records(device, tasks=[build_task()])

        assert receive_changed_cursor(websocket, cursor) == pull_page(device)["lastSyncAt"]


@pytest.mark.parametrize("first_message", ["{}", '{"sessionToken": "x"}', "text", b"bytes"])
def test_live_connection_without_a_valid_token_is_closed(open_device, first_message):
    with open_live_connection(open_device(0), first_message) as websocket:
        assert receive_close(websocket) == (4401, "unauthorized")


def test_sign_out_closes_the_live_connection_of_that_device(open_device):
    device = open_device(0)
    with open_live_connection(device) as websocket:
        receive_cursor(websocket)

        device.delete("/auth/session")

        assert receive_close(websocket) == (4401, "unauthorized")


def test_sign_out_keeps_the_live_connection_of_another_device(open_device):
    device = open_device(0)
    with open_live_connection(device) as websocket:
        cursor = receive_cursor(websocket)

        open_device(1).delete("/auth/session")
        push_records(device, tasks=[build_task()])

        assert receive_changed_cursor(websocket, cursor) == pull_page(device)["lastSyncAt"]


def test_account_deletion_closes_the_live_connection_of_another_device(open_device):
    with open_live_connection(open_device(0)) as websocket:
        receive_cursor(websocket)

        open_device(1).delete("/account")

        assert receive_close(websocket) == (4401, "account_deleted")


def push_and_edit_tasks(client):
    task_ids = []
    for _ in range(10):
        tasks = [build_task() for _ in range(10)]
        push_records(client, tasks=tasks)
        push_records(client, tasks=[build_edit(task, 1, title="Edited") for task in tasks])
        task_ids += [task["id"] for task in tasks]
    return task_ids


def test_client_that_pulls_while_eight_others_push_misses_nothing(open_device):
    writers = [open_device(index % 2) for index in range(8)]
    reader = open_device(0)
    pulled_titles, cursor, is_complete = {}, None, False

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(push_and_edit_tasks, writer) for writer in writers]
        while not is_complete:
            are_writers_done = all(future.done() for future in futures)
            page = pull_page(reader, cursor)
            pulled_titles |= {
                task["id"]: task["title"] for task in page["records"].get("tasks", [])
            }
            cursor = page["lastSyncAt"]
            is_complete = are_writers_done and not page["hasMore"]

    assert pulled_titles == {task_id: "Edited" for future in futures for task_id in future.result()}
