"""Field types whose every valid value PostgreSQL can store."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, JsonValue, PlainSerializer

MAX_INTEGER = 2**31 - 1
MAX_JSON_DEPTH = 32
MIN_INSTANT = datetime(1000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 12, 31, tzinfo=UTC)
UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
MEDIA_PATH_PATTERN = rf"^media/{UUID_PATTERN}\.[a-z0-9]{{1,8}}$"


def format_instant(instant: datetime, timespec: str = "milliseconds") -> str:
    return instant.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")


def normalize_instant(instant: datetime) -> datetime:
    """Truncate to milliseconds, in UTC: PostgreSQL refuses an offset of 16 hours or more."""
    if excess := instant.microsecond % 1000:
        instant = instant.replace(microsecond=instant.microsecond - excess)
    return instant.astimezone(UTC)


def check_json_value(value: JsonValue, depth: int = 0) -> JsonValue:
    if depth > MAX_JSON_DEPTH:
        raise ValueError(f"must be nested at most {MAX_JSON_DEPTH} levels deep")
    if isinstance(value, str) and "\x00" in value:
        raise ValueError("must not contain U+0000")
    if isinstance(value, dict):
        check_json_value([*value.keys(), *value.values()], depth)
    if isinstance(value, list):
        for item in value:
            check_json_value(item, depth + 1)
    return value


Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, le=MAX_INSTANT),
    AfterValidator(normalize_instant),
    PlainSerializer(lambda instant: format_instant(instant), when_used="json"),
]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
MediaPath = Annotated[str, Field(pattern=MEDIA_PATH_PATTERN)]
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Order = Annotated[int, Field(ge=-MAX_INTEGER - 1, le=MAX_INTEGER)]
Weekdays = Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(max_length=7)]
JsonObject = Annotated[dict[str, JsonValue], AfterValidator(check_json_value)]
