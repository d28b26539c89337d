"""Logs an unexpected exception without its message, which can quote user content or a token."""

import logging
import traceback
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from heartwood.errors import build_error_response

logger = logging.getLogger(__name__)


class ErrorLoggingMiddleware:
    """An exception handler cannot do this: Starlette raises again, and uvicorn logs the message."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_responded = False

        async def send_message(message: Message) -> None:
            nonlocal has_responded
            has_responded = True
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception as error:
            frames = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unexpected %s\n%s", type(error).__name__, frames)
            if scope["type"] == "http" and not has_responded:
                response = build_error_response(
                    HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed"
                )
                await response(scope, receive, send)
