"""Parsers for cell text. Each raises ValueError with a predicate that follows the quoted value."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache

from babel.dates import get_month_names

from favilla.backoffice.limits import MAX_CENTS
from favilla.core.clock import ROME


class DecimalSeparator(StrEnum):
    POINT = "."
    COMMA = ","


CODE_DIGIT_COUNTS = {"point_code": 14, "tax_code": 11, "vat_number": 11, "pagopa_creditor_code": 11}
SCIENTIFIC_NOTATION_MESSAGE = (
    "is in scientific notation, in which a spreadsheet drops digits; export the column as text"
)

# `strptime` is slow, and a file repeats few distinct dates.
DATE_CACHE_SIZE = 16_384
DATE_FORMATS = ("%Y-%m-%d", "%d/%m/%Y", "%d.%m.%Y", "%d-%m-%Y", "%Y/%m/%d", "%d/%m/%y")
MONTH_FORMATS = ("%Y-%m", "%m/%Y", "%m-%Y", "%m.%Y", "%Y/%m")
MONTH_NUMBERS = {
    name: number for number, name in get_month_names("abbreviated", locale="it").items()
}

MIDNIGHT_SUFFIX = re.compile(r"[ T]0?0[:.]00([:.]00)?$")
ITALIAN_TIME = re.compile(r"\d\d?([:.]\d\d){1,2}")
NAMED_MONTH = re.compile(rf"({'|'.join(MONTH_NUMBERS)})-(\d\d)")
SCIENTIFIC_NOTATION = re.compile(r"-?\d([.,]\d+)?E[+-]\d+", re.IGNORECASE)
CURRENCY = re.compile(r"€|\bEUR\b", re.IGNORECASE)
PLAIN_NUMBER = re.compile(r"\d+([.,]\d\d?)?")
NEGATIVE_NUMBER = re.compile(r"[-\N{MINUS SIGN}](.+)|(.+)-|\((.+)\)")
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
NUMBER_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d+))?"),
    DecimalSeparator.COMMA: re.compile(r"(\d+|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d+))?"),
}


def parse_number(decimal_separator: DecimalSeparator | None, text: str) -> Decimal:
    """Accept either separator; `decimal_separator` only settles forms such as 1.250."""
    if PLAIN_NUMBER.fullmatch(text):
        return Decimal(text.replace(",", "."))
    if negative := NEGATIVE_NUMBER.fullmatch(text):
        magnitude = next(filter(None, negative.groups()))
        return -parse_magnitude(decimal_separator, magnitude.strip())
    return parse_magnitude(decimal_separator, text.removeprefix("+"))


def parse_magnitude(decimal_separator: DecimalSeparator | None, text: str) -> Decimal:
    patterns = list(NUMBER_PATTERNS.values())
    if AMBIGUOUS_NUMBER.fullmatch(text):
        if decimal_separator is None:
            raise ValueError("could be a decimal or a thousand; pass --decimal-separator")
        patterns = [NUMBER_PATTERNS[decimal_separator]]
    for pattern in patterns:
        if match := pattern.fullmatch(text):
            whole_digits = "".join(filter(str.isdigit, match[1]))
            return Decimal(f"{whole_digits}.{match[2] or ''}")
    is_scientific = SCIENTIFIC_NOTATION.fullmatch(text)
    raise ValueError(SCIENTIFIC_NOTATION_MESSAGE if is_scientific else "is not a number")


def parse_cents(decimal_separator: DecimalSeparator | None, text: str) -> int:
    cents = parse_number(decimal_separator, CURRENCY.sub("", text).strip()) * 100
    if cents != int(cents):
        raise ValueError("has more than 2 decimals")
    if abs(cents) > MAX_CENTS:
        raise ValueError(f"is beyond the limit of {MAX_CENTS / 100:.2f} euros")
    return int(cents)


def parse_integer(decimal_separator: DecimalSeparator | None, text: str) -> int:
    number = parse_number(decimal_separator, text)
    if number != int(number):
        raise ValueError("is not a whole number")
    return int(number)


def parse_line(text: str) -> str:
    """Return `text` on one line, so that an address typed in two ways is still one site."""
    return unicodedata.normalize("NFC", " ".join(text.split()))


def parse_paragraphs(text: str) -> str:
    return unicodedata.normalize("NFC", "\n".join(text.splitlines()))


def parse_reference(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError(SCIENTIFIC_NOTATION_MESSAGE)
    return parse_line(text)


def describe_spreadsheet_damage(field: str, text: str) -> str | None:
    """Return the cause of an invalid code, when a spreadsheet has treated it as a number."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return SCIENTIFIC_NOTATION_MESSAGE
    if text.isdecimal() and len(text) < (digit_count := CODE_DIGIT_COUNTS.get(field, 0)):
        return (
            f"has {len(text)} of {digit_count} digits, as when a spreadsheet drops leading zeros; "
            "export the column as text"
        )
    return None


def parse_keyword(text: str) -> str:
    return "_".join(text.lower().split())


@lru_cache(DATE_CACHE_SIZE)
def parse_date(text: str) -> date:
    parsed = match_date_format(MIDNIGHT_SUFFIX.sub("", text), DATE_FORMATS)
    if parsed is None:
        raise ValueError("is not a valid date (2026-12-31, or day first as 31/12/2026)")
    return parsed


@lru_cache(DATE_CACHE_SIZE)
def parse_month(text: str) -> date:
    # Italian Excel rewrites 12/2026 as dic-26 when it saves a file that it has opened.
    if named_month := NAMED_MONTH.fullmatch(text.lower()):
        return date(2000 + int(named_month[2]), MONTH_NUMBERS[named_month[1]], 1)
    parsed = match_date_format(MIDNIGHT_SUFFIX.sub("", text), MONTH_FORMATS + DATE_FORMATS)
    if parsed is None:
        raise ValueError("is not a valid month (2026-12 or 12/2026)")
    return parsed


def parse_date_or_instant(text: str) -> date | datetime:
    """Accept a date with an optional time: 20/11/2026 14:30 in Rome, or 2026-11-20T13:30Z."""
    date_text, _, time_text = text.replace("T", " ").partition(" ")
    day = parse_date(date_text)
    if not time_text:
        return day
    if ITALIAN_TIME.fullmatch(time_text):
        # In ISO 8601 the dot of 14.30 would start a fraction.
        time_text = ":".join(part.zfill(2) for part in re.split("[:.]", time_text))
    try:
        time_of_day = time.fromisoformat(time_text)
    except ValueError:
        raise ValueError("has a time that is not valid (14:30)") from None
    return datetime.combine(day, time_of_day, time_of_day.tzinfo or ROME)


def match_date_format(text: str, date_formats: tuple[str, ...]) -> date | None:
    for date_format in date_formats:
        with suppress(ValueError):
            return datetime.strptime(text, date_format).date()  # noqa: DTZ007
    return None
