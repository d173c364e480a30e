"""The errors that both back-office interfaces report."""

import json
import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

MAX_QUOTED_LENGTH = 80

_PYDANTIC_SUBJECT = re.compile(r"^(Value error,|Decimal input|Input|String|List) ")
_PYDANTIC_MESSAGES = {
    "missing": "is required",
    "extra_forbidden": "is not a known field",
    "string_pattern_mismatch": "contains a control character",
}


@dataclass(frozen=True)
class RowError:
    """`message` continues a sentence that starts with `field` and `value`.

    `row_number` is the line of a file, or the index in a JSON array.
    """

    row_number: int
    field: str | None
    value: str | int | None
    message: str


class RejectedRowsError(Exception):
    """Nothing was written, because of `errors`."""

    def __init__(self, errors: list[RowError]) -> None:
        super().__init__(errors)
        self.errors = errors


class NotFoundError(Exception):
    """The record that an operation names does not exist."""


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Return the `RowError.message` for one entry of a pydantic `errors()` list."""
    if error["input"] is None:
        return "is required"
    return _PYDANTIC_MESSAGES.get(error["type"]) or _PYDANTIC_SUBJECT.sub("", error["msg"])


def shorten_value(value: str) -> str:
    return value if len(value) <= MAX_QUOTED_LENGTH else f"{value[:MAX_QUOTED_LENGTH]}..."


def escape_unprintable(text: str) -> str:
    """Replace control characters with JSON escapes, so that a terminal only prints `text`."""
    return "".join(char if char.isprintable() else json.dumps(char)[1:-1] for char in text)
