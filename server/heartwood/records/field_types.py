"""Field types whose every valid value PostgreSQL can store."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, JsonValue, PlainSerializer

MAX_INTEGER = 2**31 - 1
MIN_INSTANT = datetime(1000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 12, 31, tzinfo=UTC)
UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"


def format_instant(instant: datetime, timespec: str = "milliseconds") -> str:
    return instant.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")


def truncate_to_milliseconds(instant: datetime) -> datetime:
    excess = instant.microsecond % 1000
    return instant.replace(microsecond=instant.microsecond - excess) if excess else instant


def reject_nul_characters(value: JsonValue) -> JsonValue:
    if isinstance(value, str) and "\x00" in value:
        raise ValueError("must not contain U+0000")
    if isinstance(value, dict):
        reject_nul_characters([*value.keys(), *value.values()])
    if isinstance(value, list):
        for item in value:
            reject_nul_characters(item)
    return value


Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, le=MAX_INSTANT),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(lambda instant: format_instant(instant), when_used="json"),
]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
MediaPath = Annotated[str, Field(pattern=rf"^media/{UUID_PATTERN}\.[a-z0-9]{{1,8}}$")]
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Order = Annotated[int, Field(ge=-MAX_INTEGER, le=MAX_INTEGER)]
Weekdays = Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(max_length=7)]
JsonObject = Annotated[dict[str, JsonValue], AfterValidator(reject_nul_characters)]
