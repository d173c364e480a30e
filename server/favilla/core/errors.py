"""The error body of the API, and the handlers that turn exceptions into it."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

import psycopg
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from favilla.core.schemas import Schema

logger = structlog.get_logger()


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    INVALID_CREDENTIALS = "invalid_credentials"
    NOT_FOUND = "not_found"
    DOCUMENT_NOT_AVAILABLE = "document_not_available"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ALREADY_REGISTERED = "already_registered"
    REGISTRATION_BLOCKED = "registration_blocked"
    DELETION_ALREADY_REQUESTED = "deletion_already_requested"
    SELF_READING_WINDOW_CLOSED = "self_reading_window_closed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class FieldCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_COMMON = "too_common"
    INCORRECT = "incorrect"
    ALREADY_IN_USE = "already_in_use"
    NO_MATCH = "no_match"
    BELOW_LAST_READING = "below_last_reading"


class ErrorBody(Schema):
    code: ErrorCode
    fields: dict[str, FieldCode] | None = None


STATUS_CODES = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.DOCUMENT_NOT_AVAILABLE: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ALREADY_REGISTERED: 409,
    ErrorCode.REGISTRATION_BLOCKED: 409,
    ErrorCode.DELETION_ALREADY_REQUESTED: 409,
    ErrorCode.SELF_READING_WINDOW_CLOSED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}

_FRAMEWORK_ERROR_CODES = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}

_PYDANTIC_FIELD_CODES = {
    "missing": FieldCode.REQUIRED,
    "string_too_short": FieldCode.TOO_SHORT,
    "string_too_long": FieldCode.TOO_LONG,
    "too_long": FieldCode.TOO_LONG,
    **{code.value: code for code in FieldCode},
}

OUTAGE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    TimeoutError,
    # COPY bypasses SQLAlchemy, so its errors are the driver's own.
    psycopg.OperationalError,
    RedisError,
)


class ApiError(Exception):
    """Raise it to answer with `code`. The keys of `fields` are camelCase field names."""

    def __init__(
        self,
        code: ErrorCode,
        fields: dict[str, FieldCode] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.body = ErrorBody(code=code, fields=fields)
        self.headers = dict(headers or {})

    def build_response(self) -> Response:
        status_code = STATUS_CODES[self.body.code]
        challenge = {"WWW-Authenticate": "Bearer"} if status_code == 401 else {}
        return JSONResponse(self.body.model_dump(), status_code, self.headers | challenge)


class FieldError(ApiError):
    def __init__(self, field: str, code: FieldCode) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, {field: code})


def document_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes` with `ErrorBody`."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": " or ".join(
                code for code in ErrorCode if STATUS_CODES[code] == status_code
            ),
        }
        for status_code in status_codes
    }


def get_field_code(error: Mapping[str, Any]) -> FieldCode:
    """Return the code for one entry of a pydantic `errors()` list."""
    value = error.get("input")
    if value is None or (isinstance(value, str) and not value.strip()):
        return FieldCode.REQUIRED
    return _PYDANTIC_FIELD_CODES.get(error["type"], FieldCode.INVALID)


def _get_field_name(error: Mapping[str, Any]) -> str:
    source, *path = error["loc"]
    return str(source) if error["type"] == "json_invalid" or not path else ".".join(map(str, path))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        fields = {_get_field_name(entry): get_field_code(entry) for entry in error.errors()}
        return ApiError(ErrorCode.VALIDATION_FAILED, fields).build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        code = _FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return ApiError(code, headers=error.headers).build_response()

    async def handle_outage(_: Request, error: Exception) -> Response:
        logger.warning("dependency_unavailable", error=type(error).__name__)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE).build_response()

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_outage)
