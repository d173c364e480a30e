"""Input types that only the back office publishes."""

import re
from datetime import date, datetime, time
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

from favilla.backoffice.limits import MAX_CENTS, MAX_MESSAGE_BODY_LENGTH, MAX_YEAR, MIN_YEAR
from favilla.core.clock import ROME, get_today
from favilla.core.fields import MAX_CODE_LENGTH, Code, limit_line, match_pattern, remove_spaces


def _refuse_number(value: object) -> object:
    """pydantic reads a number as Unix time, which would turn 20270110 into a day of 1970."""
    if isinstance(value, int | float | str) and re.fullmatch(r"[-+\d][\d.]*", str(value)):
        raise ValueError("is not a date in the form 2026-12-31")
    return value


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"is not between the years {MIN_YEAR} and {MAX_YEAR}")
    return value


def _check_month(value: date) -> date:
    if value.day != 1:
        raise ValueError("is not the first day of a month")
    if value > get_today():
        raise ValueError("has not started yet")
    return value


def _convert_to_instant(value: datetime | date) -> datetime:
    """Map a date to noon in Rome, which is the same date in nearly every time zone."""
    return value if isinstance(value, datetime) else datetime.combine(value, time(12), ROME)


def _check_iban_digits(iban: str) -> str:
    digits = re.sub(r"[A-Z]", lambda letter: str(int(letter[0], 36)), iban[4:] + iban[:4])
    if int(digits) % 97 != 1:
        raise ValueError("has wrong check digits")
    return iban


Date = Annotated[date, BeforeValidator(_refuse_number), AfterValidator(_check_year)]
Month = Annotated[Date, AfterValidator(_check_month)]
DateOrInstant = Annotated[
    AwareDatetime | date,
    Field(union_mode="left_to_right"),
    BeforeValidator(_refuse_number),
    AfterValidator(_check_year),
    AfterValidator(_convert_to_instant),
]
Cents = Annotated[int, Field(strict=True, ge=-MAX_CENTS, le=MAX_CENTS)]
# `decimal_places` ignores trailing zeros, of which PostgreSQL accepts only so many.
_WITHOUT_TRAILING_ZEROS = AfterValidator(lambda value: value.normalize())
SignedQuantity = Annotated[Decimal, Field(max_digits=12, decimal_places=3), _WITHOUT_TRAILING_ZEROS]
Quantity = Annotated[Decimal, Field(ge=0, max_digits=12, decimal_places=3), _WITHOUT_TRAILING_ZEROS]
Reference = Annotated[str, limit_line(MAX_CODE_LENGTH)]
ShortText = Annotated[str, limit_line(140)]
MessageBody = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_MESSAGE_BODY_LENGTH,
        pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$",
    ),
]
NoticeNumber = Annotated[Code, match_pattern(remove_spaces, r"[0-9]{18}", "is not 18 digits")]
Iban = Annotated[
    Code,
    match_pattern(remove_spaces, r"[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}", "is not an IBAN"),
    AfterValidator(_check_iban_digits),
]
