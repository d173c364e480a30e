"""A 422 of the back office is read by programmers, so it explains each error in words."""

import re
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict, Field
from pydantic.alias_generators import to_camel
from starlette.exceptions import HTTPException

from favilla.backoffice.errors import (
    NotFoundError,
    RejectedRowsError,
    describe_validation_error,
    escape_unprintable,
    shorten_value,
)
from favilla.backoffice.limits import MAX_REPORTED_ERRORS
from favilla.core.errors import ApiError, ErrorBody, ErrorCode, add_error_handlers
from favilla.core.schemas import Schema


class Rejection(Schema):
    """`row` is the index in the request's array, from 0."""

    row: int | None = None
    field: str | None = None
    value: str | None = None
    message: str


class RejectionBody(ErrorBody):
    """`errors` is absent when the cursor cannot be decoded."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    errors: list[Rejection] = Field(default_factory=list)


def add_backoffice_error_handlers(app: FastAPI) -> None:
    add_error_handlers(app)

    @app.exception_handler(NotFoundError)
    async def handle_not_found(_request: Request, _error: NotFoundError) -> Response:
        return ApiError(ErrorCode.NOT_FOUND).build_response()

    @app.exception_handler(RejectedRowsError)
    async def handle_rejected_rows(_: Request, rejection: RejectedRowsError) -> Response:
        return _build_response(
            [
                Rejection(
                    row=error.row_number,
                    field=error.field and _convert_names(error.field),
                    value=_quote_value(error.value),
                    message=_convert_names(error.message),
                )
                for error in rejection.errors
            ]
        )

    @app.exception_handler(400)
    async def handle_undecodable_body(_: Request, error: HTTPException) -> Response:
        message = f"the body cannot be decoded: {error.__cause__ or error.detail}"
        return _build_response([Rejection(message=escape_unprintable(message))])

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        entries = error.errors()[:MAX_REPORTED_ERRORS]
        return _build_response([_convert_validation_error(entry) for entry in entries])


def _convert_validation_error(entry: Mapping[str, Any]) -> Rejection:
    path = list(entry["loc"][1:])
    if entry["type"] == "json_invalid":
        return Rejection(message=f"invalid JSON at character {path[0]}: {entry['ctx']['error']}")
    if isinstance(entry["input"], bytes):
        return Rejection(message="the request lacks Content-Type: application/json")
    row = path.pop(0) if path and isinstance(path[0], int) else None
    return Rejection(
        row=row,
        field=_quote_value(".".join(map(str, path))) or None,
        value=_quote_value(entry["input"]),
        message=describe_validation_error(entry),
    )


def _convert_names(text: str) -> str:
    """Spell the snake_case names in `text` as JSON does."""
    return re.sub(r"\w+_\w+", lambda name: to_camel(name[0]), text)


def _quote_value(value: object) -> str | None:
    is_scalar = isinstance(value, str | int | float)
    return escape_unprintable(shorten_value(str(value))) if is_scalar else None


def _build_response(errors: list[Rejection]) -> Response:
    body = RejectionBody(code=ErrorCode.VALIDATION_FAILED, errors=errors)
    return JSONResponse(body.model_dump(by_alias=True), 422)
