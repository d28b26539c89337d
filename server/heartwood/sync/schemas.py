from uuid import UUID

from pydantic import ConfigDict, Field, SkipValidation

from heartwood.records import schemas as records
from heartwood.records.field_types import Text
from heartwood.records.schemas import Tombstone
from heartwood.schemas import WireModel


class RecordSet(WireModel):
    """Records by collection. A push validates each one separately from the request."""

    # An unknown collection is kept, so that its records are reported as rejected.
    model_config = ConfigDict(extra="allow", validate_by_name=False)

    projects: list[SkipValidation[records.Project]] = Field(default_factory=list)
    resources: list[SkipValidation[records.Resource]] = Field(default_factory=list)
    branches: list[SkipValidation[records.Branch]] = Field(default_factory=list)
    tasks: list[SkipValidation[records.Task]] = Field(default_factory=list)
    captures: list[SkipValidation[records.Capture]] = Field(default_factory=list)
    notes: list[SkipValidation[records.Note]] = Field(default_factory=list)
    habits: list[SkipValidation[records.Habit]] = Field(default_factory=list)
    habit_logs: list[SkipValidation[records.HabitLog]] = Field(default_factory=list)
    reminders: list[SkipValidation[records.Reminder]] = Field(default_factory=list)
    calendar_blocks: list[SkipValidation[records.CalendarBlock]] = Field(default_factory=list)
    focus_sessions: list[SkipValidation[records.FocusSession]] = Field(default_factory=list)
    coach_advice: list[SkipValidation[records.CoachAdvice]] = Field(default_factory=list)
    conflict_copies: list[SkipValidation[records.ConflictCopy]] = Field(default_factory=list)


class PushRequest(WireModel):
    device_id: Text = Field(min_length=1, max_length=128)
    records: RecordSet = Field(default_factory=RecordSet)
    tombstones: list[SkipValidation[Tombstone]] = Field(default_factory=list)


class RejectedRecord(WireModel):
    collection: str | None
    id: str | None
    message: str


class CursorRange(WireModel):
    since: str
    until: str


class PushResponse(WireModel):
    """`records` and `tombstones` hold the stored winners of the pushed changes that lost."""

    rejected_records: list[RejectedRecord]
    records: RecordSet
    tombstones: list[Tombstone]
    missing_media_ids: list[UUID] = Field(
        description="Media that the pushed records reference and the server lacks."
    )
    cursor_range: CursorRange | None = Field(
        default=None,
        description=(
            "The user's cursor before and after this push: a device at `since` can move to `until` "
            "without a pull. Null if the push created a conflict copy, which the device must pull."
        ),
    )


class PullResponse(WireModel):
    records: RecordSet
    tombstones: list[Tombstone]
    last_sync_at: str = Field(description="An opaque cursor: the `since` of the next pull.")
    has_more: bool
