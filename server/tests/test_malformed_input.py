import json

import pytest

from tests.api import get_session_token, pull_records
from tests.factories import build_record, build_task

VALID_FIELDS = {
    "tasks": {"title": "Dig"},
    "captures": {"kind": "audio"},
    "coachAdvice": {"text": "Rest"},
}
MALFORMED_FIELDS = {
    "NUL": ("tasks", "title", r'"a\u0000b"'),
    "NUL in a JSON key": ("coachAdvice", "basis", r'{"\u0000": 1}'),
    "lone surrogate": ("tasks", "title", r'"\ud800"'),
    "lone surrogate in JSON": ("coachAdvice", "basis", r'{"key": ["\udfff"]}'),
    "number as text": ("tasks", "title", "7"),
    "text as flag": ("tasks", "done", '"yes"'),
    "year 99999": ("tasks", "dueAt", '"99999-01-01T00:00:00.000Z"'),
    "year 99999 as updatedAt": ("tasks", "updatedAt", '"+099999-01-01T00:00:00.000Z"'),
    "year 0": ("tasks", "dueDate", '"0000-01-01"'),
    "integer overflow": ("tasks", "order", "9" * 30),
    "NaN": ("captures", "durationSec", "NaN"),
    "infinity": ("coachAdvice", "basis", '{"count": 1e999}'),
    "over 1 MB": ("tasks", "description", json.dumps("x" * 1_000_000)),
    **{
        f"depth {depth}": ("coachAdvice", "basis", '{"key":' * depth + r'"]\"}"' + "}" * depth)
        for depth in (33, 250, 900, 100_000)
    },
}


def post_push(client, body):
    return client.post("/sync/push", content=body, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("case", MALFORMED_FIELDS)
def test_malformed_record_is_rejected_alone(client, case):
    collection, field, raw_json = MALFORMED_FIELDS[case]
    record = build_record(**VALID_FIELDS[collection]) | {field: "RAW"}
    body = {
        "deviceId": "a",
        "records": {collection: [record], "projects": [build_record(title="Garden")]},
    }

    response = post_push(client, json.dumps(body).replace('"RAW"', raw_json))

    assert [rejected["id"] for rejected in response.json()["rejectedRecords"]] == [record["id"]]
    assert [project["title"] for project in pull_records(client, "projects")] == ["Garden"]


@pytest.mark.parametrize("record", [None, 7, "text", [], {"id": "\ud800"}])
def test_value_that_is_no_record_is_rejected_alone(client, record):
    body = {"deviceId": "a", "records": {"tasks": [record, build_task()]}, "tombstones": [record]}

    response = post_push(client, json.dumps(body))

    assert len(response.json()["rejectedRecords"]) == 2
    assert len(pull_records(client, "tasks")) == 1


@pytest.mark.parametrize(
    "body",
    [
        "{",
        "[]",
        b"\xff\xfe",
        r'{"deviceId": "\ud800"}',
        r'{"deviceId": "\u0000"}',
        '{"deviceId": "a", "records": []}',
        r'{"deviceId": "a", "records": {"\ud800": [{}]}}',
        pytest.param("[" * 100_000, id="unclosed nesting"),
    ],
)
def test_malformed_request_gives_422(client, body):
    assert post_push(client, body).status_code == 422


def test_instant_with_a_large_offset_is_stored_in_utc(client):
    task = build_task(dueAt="2027-01-04T23:00:00.000+23:00")

    post_push(client, json.dumps({"deviceId": "a", "records": {"tasks": [task]}}))

    assert pull_records(client, "tasks")[0]["dueAt"] == "2027-01-04T00:00:00.000Z"


def test_unexpected_error_is_logged_without_content_or_token(client, monkeypatch, caplog):
    def raise_with_content(_connection, _user_id, push):
        raise ValueError(f"{push} {get_session_token(client)}")

    monkeypatch.setattr("heartwood.sync.router.apply_push", raise_with_content)
    body = {"deviceId": "a", "records": {"tasks": [build_task(title="Private")]}}

    response = post_push(client, json.dumps(body))

    assert response.json()["code"] == "internal_error"
    assert "Unexpected ValueError" in caplog.text
    assert "Private" not in caplog.text
    assert get_session_token(client) not in caplog.text
