import pytest

from tests.api import pull_page, pull_records, push_records
from tests.factories import build_edit, build_record, build_task, build_tombstone


@pytest.fixture
def task(client):
    """A task that both devices have seen."""
    record = build_task()
    push_records(client, tasks=[record])
    return record


def pull_titles(client):
    return [task["title"] for task in pull_records(client, "tasks")]


def pull_copy_titles(client):
    return sorted(copy["record"]["title"] for copy in pull_records(client, "conflictCopies"))


@pytest.mark.parametrize("minutes", [(1, 2), (2, 1)])
def test_later_concurrent_edit_wins_and_the_earlier_becomes_a_copy(client, task, minutes):
    for minute in minutes:
        push_records(
            client, f"device-{minute}", tasks=[build_edit(task, minute, title=f"Edit {minute}")]
        )

    assert pull_titles(client) == ["Edit 2"]
    assert pull_copy_titles(client) == ["Edit 1"]


def test_losing_push_returns_the_stored_winner(client, task):
    push_records(client, "device-b", tasks=[build_edit(task, 2, title="Later")])

    response = push_records(client, tasks=[build_edit(task, 1, title="Earlier")])

    assert response["records"]["tasks"] == pull_records(client, "tasks")


def test_sequential_edit_creates_no_copy(client, task):
    push_records(client, "device-b", tasks=[build_edit(task, 1, title="Dig bed")])

    assert pull_copy_titles(client) == []


def test_tie_keeps_the_stored_version(client, task):
    push_records(client, "device-a", tasks=[build_edit(task, 1, title="First")])
    push_records(client, "device-b", tasks=[build_edit(task, 1, title="Second")])

    assert pull_titles(client) == ["First"]


def test_delete_wins_a_tie(client, task):
    push_records(client, "device-a", tasks=[build_edit(task, 1, title="Edited")])
    push_records(client, "device-b", tombstones=[build_tombstone("tasks", task, 1)])

    assert pull_titles(client) == []


def test_retry_changes_nothing(client, task):
    cursor = pull_page(client)["lastSyncAt"]

    push_records(client, tasks=[task])

    assert pull_page(client, cursor)["records"] == {}


def test_later_edit_restores_a_deleted_record(client, task):
    push_records(client, "device-b", tombstones=[build_tombstone("tasks", task, 1)])

    push_records(client, tasks=[build_edit(task, 2, title="Restored")])

    assert pull_titles(client) == ["Restored"]
    assert pull_page(client)["tombstones"] == []


def test_edit_that_loses_to_a_delete_becomes_a_copy(client, task):
    push_records(client, "device-b", tombstones=[build_tombstone("tasks", task, 2)])

    push_records(client, tasks=[build_edit(task, 1, title="Edited")])

    assert pull_titles(client) == []
    assert pull_copy_titles(client) == ["Edited"]


def test_equal_content_creates_no_copy(client, task):
    push_records(client, "device-a", tasks=[build_edit(task, 1, title="Same")])
    push_records(client, "device-b", tasks=[build_edit(task, 2, title="Same")])

    assert pull_copy_titles(client) == []


def test_repeated_losing_push_does_not_restore_a_dismissed_copy(client, task):
    losing_edit = build_edit(task, 1, title="Earlier")
    push_records(client, "device-b", tasks=[build_edit(task, 2, title="Later")])
    push_records(client, tasks=[losing_edit])
    [copy] = pull_records(client, "conflictCopies")
    dismissal = build_tombstone("conflictCopies", copy, 0) | {"updatedAt": copy["updatedAt"]}
    push_records(client, "device-b", tombstones=[dismissal])

    push_records(client, tasks=[losing_edit])

    assert pull_copy_titles(client) == []


def test_generated_version_creates_no_copy(client, task):
    generated = task | {"title": "Generated", "updatedAt": "1970-01-01T00:00:00.000Z"}

    push_records(client, "device-b", tasks=[generated])

    assert pull_copy_titles(client) == []


def test_habit_log_creates_no_copy(client, task):
    log = build_record(habitId=task["id"], date="2027-01-11", done=True)
    push_records(client, "device-a", habitLogs=[log])

    push_records(client, "device-b", habitLogs=[log | {"done": False}])

    assert pull_records(client, "conflictCopies") == []
