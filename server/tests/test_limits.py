import pytest

from heartwood.errors import TooManyRequestsError
from heartwood.rate_limit import RateLimiter
from tests.api import pull_records, push_records
from tests.factories import build_task, build_tombstone

CHUNK = b" " * 1000


def post_endless_body(client, path, headers):
    """Return the response's status and the number of body chunks that the application read."""
    messages = []
    chunk_count = 0

    async def receive_chunk():
        nonlocal chunk_count
        chunk_count += 1
        return {"type": "http.request", "body": CHUNK, "more_body": True}

    async def send_message(message):
        messages.append(message)

    raw_headers = [(name.lower().encode(), value.encode()) for name, value in headers.items()]
    scope = {"type": "http", "method": "POST", "path": path, "query_string": b""}
    client.portal.call(client.app, scope | {"headers": raw_headers}, receive_chunk, send_message)
    return messages[0]["status"], chunk_count


@pytest.mark.parametrize("path", ["/sync/push", "/media"])
def test_body_without_a_token_is_not_read(anonymous_client, path):
    assert post_endless_body(anonymous_client, path, {}) == (401, 0)


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/auth/google", "application/json"),
        ("/sync/push", "application/json"),
        ("/media", "multipart/form-data; boundary=part"),
    ],
)
def test_body_with_a_declared_length_over_the_limit_is_not_read(client, path, content_type):
    headers = {**client.headers, "Content-Type": content_type, "Content-Length": "30000000"}

    assert post_endless_body(client, path, headers) == (413, 0)


def test_body_without_a_declared_length_is_read_only_up_to_the_limit(client, settings):
    settings.max_push_bytes = 5000

    assert post_endless_body(client, "/sync/push", client.headers) == (413, 6)


def test_push_of_2000_records_is_stored(client):
    push_records(client, tasks=[build_task() for _ in range(2000)])

    assert len(pull_records(client, "tasks")) == 2000


def test_push_of_2001_changes_is_refused(client):
    body = {
        "deviceId": "device-a",
        "records": {"tasks": [build_task() for _ in range(2000)]},
        "tombstones": [build_tombstone("tasks", build_task(), 1)],
    }

    response = client.post("/sync/push", json=body)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_sign_ins_are_limited_per_address(anonymous_client, settings):
    settings.max_sign_ins_per_minute = 2

    responses = [anonymous_client.post("/auth/google", json={"idToken": "x"}) for _ in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_call_over_the_limit_is_refused_with_retry_after(client, settings):
    settings.max_calls_per_minute = 1
    client.get("/sync/pull")

    response = client.get("/sync/pull")

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_calls_of_one_user_do_not_limit_another(client, other_client, settings):
    settings.max_calls_per_minute = 1
    client.get("/sync/pull")

    assert other_client.get("/sync/pull").status_code == 200


def test_request_count_restarts_after_a_minute():
    rate_limiter = RateLimiter(get_time=iter([0, 60, 100]).__next__)
    rate_limiter.count_request("user", limit=1)
    rate_limiter.count_request("user", limit=1)

    with pytest.raises(TooManyRequestsError) as refusal:
        rate_limiter.count_request("user", limit=1)

    assert refusal.value.headers == {"Retry-After": "20"}
