"""Parses a request body so that an unusable value invalidates only the record that holds it."""

import json
import math
import re
from decimal import Decimal
from typing import Any

import orjson
from fastapi.concurrency import run_in_threadpool

# Deeper than any valid record, and well within the recursion limit of `json.loads`.
MAX_PARSED_DEPTH = 300
STRING_OR_BRACKET_PATTERN = re.compile(rb'"(?:[^"\\]++|\\.)*+"?|(?P<open>[\[{])|(?P<close>[\]}])')


def parse_number(text: str) -> float | Decimal:
    """Return NaN and infinities as a `Decimal`, which orjson refuses instead of writing null."""
    number = float(text)
    return number if math.isfinite(number) else Decimal(number)


def truncate_nesting(body: bytes) -> bytes:
    """Replace each array or object that is nested deeper than `MAX_PARSED_DEPTH` with null."""
    parts = []
    depth = kept_start = 0
    for match in STRING_OR_BRACKET_PATTERN.finditer(body):
        if match.lastgroup == "open":
            if depth == MAX_PARSED_DEPTH:
                parts += [body[kept_start : match.start()], b"null"]
                kept_start = len(body)
            depth += 1
        elif match.lastgroup == "close":
            depth -= 1
            if depth == MAX_PARSED_DEPTH:
                kept_start = match.end()
    return b"".join([*parts, body[kept_start:]])


def parse_json_leniently(body: bytes) -> Any:  # noqa: ANN401
    """Accept what orjson refuses: invalid Unicode, NaN, infinities and any depth."""
    decoder = json.JSONDecoder(parse_float=parse_number, parse_constant=parse_number)
    try:
        return decoder.decode(body.decode(errors="surrogateescape"))
    except RecursionError:
        return decoder.decode(truncate_nesting(body).decode(errors="surrogateescape"))


async def parse_json(body: bytes) -> Any:  # noqa: ANN401
    try:
        return orjson.loads(body)
    except orjson.JSONDecodeError:
        return await run_in_threadpool(parse_json_leniently, body)
