from unittest.mock import patch

from asyncpg import InternalClientError
from asyncpg.prepared_stmt import PreparedStatement

# asyncpg raises this between PostgreSQL's shutdown message and the closing of the socket.
PROTOCOL_STATE_ERROR = InternalClientError("cannot switch to state 12")


def test_request_gets_503_while_the_database_shuts_down(client):
    with patch.object(PreparedStatement, "fetch", side_effect=PROTOCOL_STATE_ERROR):
        response = client.get("/sync/pull")

    assert response.status_code == 503
