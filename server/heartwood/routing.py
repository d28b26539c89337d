"""A route class that can refuse a request before its body is read.

FastAPI reads the whole body before it resolves dependencies, so a dependency cannot do this.
"""

from collections.abc import AsyncGenerator, Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute

from heartwood.dependencies import get_settings
from heartwood.json_parsing import parse_json
from heartwood.settings import Settings

SMALL_BODY_BYTES = 16 * 1024


class LimitedRequest(Request):
    def __init__(self, request: Request, max_body_bytes: int) -> None:
        super().__init__(request.scope, request.receive)
        self._max_body_bytes = max_body_bytes

    async def stream(self) -> AsyncGenerator[bytes, None]:
        self._check_size(int(self.headers.get("Content-Length", 0)))
        byte_count = 0
        async for chunk in super().stream():
            byte_count += len(chunk)
            self._check_size(byte_count)
            yield chunk

    async def json(self) -> Any:  # noqa: ANN401
        return await parse_json(await self.body())

    def _check_size(self, byte_count: int) -> None:
        if byte_count > self._max_body_bytes:
            # FastAPI turns any other exception from reading a body into a 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"The body must be at most {self._max_body_bytes} bytes, got {byte_count}",
            )


class LimitedRoute(APIRoute):
    def get_max_body_bytes(self, settings: Settings) -> int:
        return SMALL_BODY_BYTES

    async def check_request(self, request: Request) -> None:
        """Raise an `ApiError` to refuse `request` by its headers."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            await self.check_request(request)
            max_body_bytes = self.get_max_body_bytes(await get_settings(request))
            return await handle_request(LimitedRequest(request, max_body_bytes))

        return handle_limited_request
