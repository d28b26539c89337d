"""Runs the API and the job worker as processes of their own."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)


def is_healthy(url):
    with suppress(httpx2.TransportError):
        return httpx2.get(f"{url}/health", trust_env=False).status_code == 204
    return False


@contextmanager
def run_module(arguments, environment, directory=SERVER_DIRECTORY):
    environment = os.environ | {"PYTHONPATH": str(SERVER_DIRECTORY)} | environment
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=directory, env=environment) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api_worker(database_url):
    """Yield the URL of a new API process."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    environment = {"DATABASE_URL": database_url, "MAX_CALLS_PER_MINUTE": "100000"}
    with run_module(["dev", "--port", str(port), "--log-level", "warning"], environment):
        wait_until(lambda: is_healthy(url))
        yield url
