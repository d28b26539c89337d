"""The dev entry: `python -m dev` prepares the database and serves the API with test logins."""

import argparse
import os

import uvicorn

from dev.app import create_dev_app
from dev.databases import drop_database, prepare_database, replace_database_name
from dev.settings import DevSettings
from heartwood.startup import configure_garbage_collector, load_settings

# uvicorn's default equals Node's, 5 seconds, so a busy test could reuse a closed connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 300


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", help="replaces the database name of DATABASE_URL")
    parser.add_argument("--drop", action="store_true", help="drops the database and exits")
    parser.add_argument("--log-level", default="info")
    arguments = parser.parse_args()

    database_url = load_settings(DevSettings).database_url
    if arguments.database:
        database_url = replace_database_name(database_url, arguments.database)
        os.environ["DATABASE_URL"] = database_url
    if arguments.drop:
        drop_database(database_url)
        return

    prepare_database(database_url)
    configure_garbage_collector()
    uvicorn.run(
        create_dev_app(),
        # Test logins need no password, so the API binds loopback unless API_HOST is set.
        host=os.environ.get("API_HOST", "127.0.0.1"),
        port=arguments.port,
        log_level=arguments.log_level,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    main()
