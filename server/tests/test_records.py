import pytest

from heartwood.records.collections import COLLECTIONS
from tests.api import pull_records, push_records
from tests.factories import build_edit, build_record, build_task

ID = "0b9f6c1e-3a52-4f0b-8a55-0d6f4f6f7a10"
INSTANT = "2027-01-04T10:00:00.123Z"
DATE = "2027-01-04"
MEDIA_PATH = f"media/{ID}.jpg"
FIELDS_BY_COLLECTION = {
    "projects": {
        "title": 'Beds, "north" 🌱',
        "strategy": "Start small",
        "w5h1": dict.fromkeys(["who", "what", "when", "where", "why", "how"], "Answer"),
        "harvestReflection": "Tomatoes",
        "harvestedAt": INSTANT,
        "archivedAt": None,
    },
    "resources": {"projectId": ID, "kind": "note", "url": None, "noteId": ID, "label": "Soil"},
    "branches": {"projectId": ID, "name": "Beds", "order": 2},
    "tasks": {
        "projectId": ID,
        "branchId": None,
        "title": "Dig",
        "description": "a\\u0000\nb",
        "order": 1,
        "done": True,
        "doneAt": INSTANT,
        "dueDate": DATE,
        "dueAt": INSTANT,
        "repeat": "monthly",
        "repeatAnchorDate": DATE,
    },
    "captures": {
        "kind": "audio",
        "text": None,
        "url": None,
        "mediaPath": MEDIA_PATH,
        "mediaRemoteUrl": f"/media/{ID}",
        "durationSec": 30,
        "audioLevels": [0.25, 1],
        "status": "sorted",
        "sortedToType": "task",
        "sortedToId": ID,
    },
    "notes": {
        "title": "Soil",
        "category": "Garden",
        "blocks": [
            {"id": ID, "type": "image", "text": "", "checked": False, "mediaPath": MEDIA_PATH}
        ],
        "links": [{"toNoteId": ID, "title": "Loam"}, {"toNoteId": None, "title": "Clay"}],
        "projectId": ID,
    },
    "habits": {
        "name": "Water",
        "weekdays": [1, 3],
        "remindAt": "08:30",
        "projectId": ID,
        "archived": False,
        "startDate": DATE,
        "scheduleHistory": [{"effectiveFrom": DATE, "weekdays": [1, 3]}],
    },
    "habitLogs": {"habitId": ID, "date": DATE, "done": False, "skipped": True},
    "reminders": {
        "text": "Sow",
        "fireAt": INSTANT,
        "repeat": "weekly",
        "timeZone": "Asia/Kolkata",
        "linkedType": "project",
        "linkedId": ID,
        "completedAt": None,
        "snoozedUntil": INSTANT,
    },
    "calendarBlocks": {
        "title": "Weed",
        "start": INSTANT,
        "end": "2027-01-04T11:00:00.000Z",
        "timeZone": "UTC",
        "repeatWeekly": True,
        "repeatUntil": DATE,
        "excludedDates": [DATE],
        "taskId": ID,
        "habitId": None,
    },
    "focusSessions": {
        "projectId": ID,
        "taskId": ID,
        "plannedMin": 25,
        "startedAt": INSTANT,
        "endedAt": INSTANT,
        "completed": True,
        "pointsAwarded": 25,
    },
    "coachAdvice": {"text": "Sort the inbox", "basis": {"openCaptureCount": 11}, "dismissed": True},
    "conflictCopies": {"collection": "tasks", "recordId": ID, "record": {"title": "Dig"}},
}


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_pull_returns_every_pushed_field(client, collection):
    record = build_record(**FIELDS_BY_COLLECTION[collection])

    push_records(client, **{collection: [record]})

    assert pull_records(client, collection) == [record]


def test_omitted_fields_get_their_empty_values(client):
    push_records(client, tasks=[build_task()])

    [task] = pull_records(client, "tasks")

    assert (task["done"], task["description"], task["repeat"], task["dueAt"]) == (
        False,
        "",
        "none",
        None,
    )


def test_editing_a_note_replaces_its_links(client):
    note = build_record(**FIELDS_BY_COLLECTION["notes"])
    push_records(client, notes=[note])

    push_records(client, notes=[build_edit(note, 1, links=[])])

    assert pull_records(client, "notes")[0]["links"] == []


def test_invalid_record_is_rejected_alone(client):
    invalid_task = build_task(title="")

    response = push_records(client, tasks=[invalid_task, build_task(title="Valid")])

    assert [rejected["id"] for rejected in response["rejectedRecords"]] == [invalid_task["id"]]
    assert [task["title"] for task in pull_records(client, "tasks")] == ["Valid"]


def test_record_of_an_unknown_collection_is_rejected(client):
    response = push_records(client, widgets=[build_record()])

    assert response["rejectedRecords"][0]["collection"] == "widgets"


def test_title_length_counts_code_points(client):
    response = push_records(client, tasks=[build_task(title="🌱" * 200)])

    assert response["rejectedRecords"] == []
