"""A table per synced entity. Records arrive in any order, so none references another by key."""

from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import JSON, Index, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from heartwood.database import Base, OwnerId

Json = Annotated[Any, mapped_column(JSON, nullable=False)]


class ChangeRow(Base):
    """The columns that order the versions of one record and page a pull."""

    __abstract__ = True

    user_id: Mapped[OwnerId]
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime]
    device_id: Mapped[str]
    server_updated_at: Mapped[datetime]
    byte_count: Mapped[int]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        # Every row meets the predicate, but only a pull's conditions imply it. Otherwise PostgreSQL
        # can choose this index to find an id, and then reads all of the user's rows.
        predicate = text("server_updated_at IS NOT NULL")
        return (Index(None, "user_id", "server_updated_at", postgresql_where=predicate),)


class Tombstone(ChangeRow):
    __tablename__ = "tombstones"

    collection: Mapped[str] = mapped_column(primary_key=True)


class RecordRow(ChangeRow):
    __abstract__ = True

    created_at: Mapped[datetime]


class Project(RecordRow):
    __tablename__ = "projects"

    title: Mapped[str]
    strategy: Mapped[str]
    w5h1: Mapped[Json]
    harvest_reflection: Mapped[str | None]
    harvested_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]


class Resource(RecordRow):
    __tablename__ = "resources"

    project_id: Mapped[UUID]
    kind: Mapped[str]
    url: Mapped[str | None]
    note_id: Mapped[UUID | None]
    label: Mapped[str]


class Branch(RecordRow):
    __tablename__ = "branches"

    project_id: Mapped[UUID]
    name: Mapped[str]
    order: Mapped[int]


class Task(RecordRow):
    __tablename__ = "tasks"

    project_id: Mapped[UUID | None]
    branch_id: Mapped[UUID | None]
    title: Mapped[str]
    description: Mapped[str]
    order: Mapped[int]
    done: Mapped[bool]
    done_at: Mapped[datetime | None]
    due_date: Mapped[date | None]
    due_at: Mapped[datetime | None]
    repeat: Mapped[str]
    repeat_anchor_date: Mapped[date | None]


class Capture(RecordRow):
    __tablename__ = "captures"

    kind: Mapped[str]
    text: Mapped[str | None]
    url: Mapped[str | None]
    media_path: Mapped[str | None]
    media_remote_url: Mapped[str | None]
    duration_sec: Mapped[int | None]
    audio_levels: Mapped[Json]
    status: Mapped[str]
    sorted_to_type: Mapped[str | None]
    sorted_to_id: Mapped[UUID | None]


class Note(RecordRow):
    """A migration raises the table's `toast_tuple_target`, so a short note is not compressed."""

    __tablename__ = "notes"

    title: Mapped[str]
    category: Mapped[str | None]
    blocks: Mapped[Json]
    project_id: Mapped[UUID | None]


class NoteLink(Base):
    """One entry of a note's `links`. It is written only together with its note."""

    __tablename__ = "note_links"

    user_id: Mapped[OwnerId]
    from_note_id: Mapped[UUID] = mapped_column(primary_key=True)
    link_index: Mapped[int] = mapped_column(primary_key=True)
    to_note_id: Mapped[UUID | None]
    title: Mapped[str]


class Habit(RecordRow):
    __tablename__ = "habits"

    name: Mapped[str]
    weekdays: Mapped[Json]
    remind_at: Mapped[str | None]
    project_id: Mapped[UUID | None]
    archived: Mapped[bool]
    start_date: Mapped[date | None]
    schedule_history: Mapped[Json]


class HabitLog(RecordRow):
    __tablename__ = "habit_logs"

    habit_id: Mapped[UUID]
    date: Mapped[date]
    done: Mapped[bool]
    skipped: Mapped[bool]


class Reminder(RecordRow):
    __tablename__ = "reminders"

    text: Mapped[str]
    fire_at: Mapped[datetime]
    repeat: Mapped[str]
    time_zone: Mapped[str | None]
    linked_type: Mapped[str | None]
    linked_id: Mapped[UUID | None]
    completed_at: Mapped[datetime | None]
    snoozed_until: Mapped[datetime | None]


class CalendarBlock(RecordRow):
    __tablename__ = "calendar_blocks"

    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    time_zone: Mapped[str | None]
    repeat_weekly: Mapped[bool]
    repeat_until: Mapped[date | None]
    excluded_dates: Mapped[Json]
    task_id: Mapped[UUID | None]
    habit_id: Mapped[UUID | None]


class FocusSession(RecordRow):
    __tablename__ = "focus_sessions"

    project_id: Mapped[UUID]
    task_id: Mapped[UUID | None]
    planned_min: Mapped[int]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    completed: Mapped[bool]
    points_awarded: Mapped[int]


class CoachAdvice(RecordRow):
    __tablename__ = "coach_advice"

    text: Mapped[str]
    basis: Mapped[Json]
    dismissed: Mapped[bool]


class ConflictCopy(RecordRow):
    __tablename__ = "conflict_copies"

    collection: Mapped[str]
    record_id: Mapped[UUID]
    record: Mapped[Json]
