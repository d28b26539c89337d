"""Domain errors, and the handlers that turn every failure into `{code, message}`."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import InterfaceError, InternalError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from heartwood.schemas import WireModel

MAX_REPORTED_ERRORS = 3

logger = logging.getLogger(__name__)


class ErrorResponse(WireModel):
    code: str
    message: str


class ApiError(Exception):
    """An expected failure. Each subclass sets its HTTP status and its error code."""

    status: HTTPStatus
    code: str
    headers: Mapping[str, str] | None = None


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "content_too_large"


class QuotaExceededError(ContentTooLargeError):
    code = "quota_exceeded"


class UnsupportedMediaTypeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "unsupported_media_type"


class TooManyRequestsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"

    def __init__(self, limit: int, retry_after_seconds: int) -> None:
        super().__init__(f"At most {limit} requests a minute are allowed")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


class DatabaseUnreachableError(Exception):
    """Replaces the error of a failed connection attempt, which SQLAlchemy does not wrap."""


# asyncpg raises `InterfaceError` for a connection that PostgreSQL closed while it was in the pool,
# and `InternalError` if it has read PostgreSQL's shutdown message and the socket is still open.
DATABASE_OUTAGE_ERRORS = (DatabaseUnreachableError, InterfaceError, InternalError, OperationalError)


def format_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field and its fault. Input values are omitted: they are user content."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'record'}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERRORS]
    )


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status, error.code, str(error), error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        # The name of status 413 differs between Python versions.
        is_too_large = status is ContentTooLargeError.status
        code = ContentTooLargeError.code if is_too_large else status.name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = format_validation_errors(error.errors())
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(request: Request, _error: PoolTimeoutError) -> JSONResponse:
        logger.error("Every pooled database connection is in use")
        return await handle_api_error(request, ServiceUnavailableError("The database is busy"))

    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", type(error.__cause__).__name__)
        return await handle_api_error(
            request, ServiceUnavailableError("The database is unavailable")
        )

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
