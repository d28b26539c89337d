from tests.api import pull_page, push_records
from tests.factories import build_edit, build_task


def pull_cursor(client):
    return pull_page(client)["lastSyncAt"]


def test_push_returns_the_cursors_before_and_after_it(client):
    push_records(client, tasks=[build_task()])
    previous_cursor = pull_cursor(client)

    response = push_records(client, tasks=[build_task()])

    assert response["cursorRange"] == {"since": previous_cursor, "until": pull_cursor(client)}


def test_repeated_push_returns_an_empty_range(client):
    task = build_task()
    push_records(client, tasks=[task])
    cursor = pull_cursor(client)

    response = push_records(client, tasks=[task])

    assert response["cursorRange"] == {"since": cursor, "until": cursor}


def test_push_that_creates_a_conflict_copy_returns_no_range(client):
    task = build_task()
    push_records(client, "device-a", tasks=[build_edit(task, 1, title="Earlier")])

    response = push_records(client, "device-b", tasks=[build_edit(task, 2, title="Later")])

    assert response["cursorRange"] is None
