"""The wire format of each synced entity."""

from datetime import date
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from heartwood.records.field_types import (
    Count,
    Instant,
    JsonObject,
    LocalTime,
    MediaPath,
    Order,
    Text,
    Weekdays,
)
from heartwood.schemas import WireModel

CollectionName = Literal[
    "projects",
    "resources",
    "branches",
    "tasks",
    "captures",
    "notes",
    "habits",
    "habitLogs",
    "reminders",
    "calendarBlocks",
    "focusSessions",
    "coachAdvice",
    "conflictCopies",
]


class Change(WireModel):
    """The fields that a record and a tombstone share."""

    id: UUID
    updated_at: Instant
    base_updated_at: Instant | None = Field(
        default=None,
        exclude=True,
        description="Push only: `updatedAt` of the server version that the edit started from.",
    )


class Tombstone(Change):
    collection: CollectionName


class Record(Change):
    created_at: Instant


class W5h1(WireModel):
    who: Text = ""
    what: Text = ""
    when: Text = ""
    where: Text = ""
    why: Text = ""
    how: Text = ""


class Project(Record):
    title: Text = Field(min_length=1, max_length=120)
    strategy: Text = ""
    w5h1: W5h1 = Field(default_factory=W5h1, alias="w5h1")
    harvest_reflection: Text | None = Field(default=None, max_length=2000)
    harvested_at: Instant | None = None
    archived_at: Instant | None = None


class Resource(Record):
    project_id: UUID
    kind: Literal["link", "note"]
    url: Text | None = None
    note_id: UUID | None = None
    label: Text = ""


class Branch(Record):
    project_id: UUID
    name: Text = Field(min_length=1, max_length=80)
    order: Order = 0


class Task(Record):
    project_id: UUID | None = None
    branch_id: UUID | None = None
    title: Text = Field(min_length=1, max_length=200)
    description: Text = ""
    order: Order = 0
    done: bool = False
    done_at: Instant | None = None
    due_date: date | None = None
    due_at: Instant | None = None
    repeat: Literal["none", "daily", "weekly", "monthly"] = "none"
    repeat_anchor_date: date | None = None


class Capture(Record):
    kind: Literal["text", "link", "image", "audio"]
    text: Text | None = None
    url: Text | None = None
    media_path: MediaPath | None = None
    media_remote_url: Text | None = None
    duration_sec: Count | None = Field(default=None, le=600)
    audio_levels: list[float] = Field(default_factory=list, max_length=48)
    status: Literal["open", "sorted"] = "open"
    sorted_to_type: Literal["note", "task", "project"] | None = None
    sorted_to_id: UUID | None = None


class NoteBlock(WireModel):
    id: Text | None = None
    type: Literal["paragraph", "heading", "checklist", "image", "quote"]
    text: Text = ""
    checked: bool = False
    media_path: MediaPath | None = None


class NoteLink(WireModel):
    to_note_id: UUID | None = None
    title: Text


class Note(Record):
    title: Text = Field(min_length=1, max_length=150)
    category: Text | None = None
    blocks: list[NoteBlock] = Field(default_factory=list)
    links: list[NoteLink] = Field(default_factory=list)
    project_id: UUID | None = None


class HabitSchedule(WireModel):
    effective_from: date
    weekdays: Weekdays = Field(default_factory=list)


class Habit(Record):
    name: Text = Field(min_length=1, max_length=200)
    weekdays: Weekdays = Field(default_factory=list)
    remind_at: LocalTime | None = None
    project_id: UUID | None = None
    archived: bool = False
    start_date: date | None = None
    schedule_history: list[HabitSchedule] = Field(default_factory=list)


class HabitLog(Record):
    habit_id: UUID
    date: date
    done: bool = False
    skipped: bool = False


class Reminder(Record):
    text: Text = Field(min_length=1, max_length=500)
    fire_at: Instant
    repeat: Literal["none", "daily", "weekly"] = "none"
    time_zone: Text | None = None
    linked_type: Text | None = None
    linked_id: UUID | None = None
    completed_at: Instant | None = None
    snoozed_until: Instant | None = None


class CalendarBlock(Record):
    title: Text = Field(min_length=1, max_length=200)
    start: Instant
    end: Instant
    time_zone: Text | None = None
    repeat_weekly: bool = False
    repeat_until: date | None = None
    excluded_dates: list[date] = Field(default_factory=list)
    task_id: UUID | None = None
    habit_id: UUID | None = None

    @model_validator(mode="after")
    def check_end_after_start(self) -> Self:
        if self.end <= self.start:
            raise ValueError(f"end must be after start, got start={self.start}, end={self.end}")
        return self


class FocusSession(Record):
    project_id: UUID
    task_id: UUID | None = None
    planned_min: int = Field(ge=5, le=90)
    started_at: Instant
    ended_at: Instant | None = None
    completed: bool = False
    points_awarded: Count = 0


class CoachAdvice(Record):
    text: Text
    basis: JsonObject = Field(default_factory=dict)
    dismissed: bool = False


class ConflictCopy(Record):
    collection: CollectionName
    record_id: UUID
    record: JsonObject
