"""The synced collections: each one's wire name, schema and table."""

from dataclasses import dataclass

from sqlalchemy import Table

from heartwood.records import models, schemas
from heartwood.records.schemas import CollectionName


@dataclass(frozen=True, eq=False)
class Collection:
    name: CollectionName
    schema: type[schemas.Record]
    table: Table
    keeps_conflict_copies: bool = True


NOTES = Collection("notes", schemas.Note, models.Note.__table__)
CONFLICT_COPIES = Collection(
    "conflictCopies",
    schemas.ConflictCopy,
    models.ConflictCopy.__table__,
    keeps_conflict_copies=False,
)

COLLECTIONS: dict[str, Collection] = {
    collection.name: collection
    for collection in (
        Collection("projects", schemas.Project, models.Project.__table__),
        Collection("resources", schemas.Resource, models.Resource.__table__),
        Collection("branches", schemas.Branch, models.Branch.__table__),
        Collection("tasks", schemas.Task, models.Task.__table__),
        Collection("captures", schemas.Capture, models.Capture.__table__),
        NOTES,
        Collection("habits", schemas.Habit, models.Habit.__table__),
        Collection(
            "habitLogs", schemas.HabitLog, models.HabitLog.__table__, keeps_conflict_copies=False
        ),
        Collection("reminders", schemas.Reminder, models.Reminder.__table__),
        Collection("calendarBlocks", schemas.CalendarBlock, models.CalendarBlock.__table__),
        Collection("focusSessions", schemas.FocusSession, models.FocusSession.__table__),
        Collection(
            "coachAdvice",
            schemas.CoachAdvice,
            models.CoachAdvice.__table__,
            keeps_conflict_copies=False,
        ),
        CONFLICT_COPIES,
    )
}
