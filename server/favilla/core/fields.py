"""Input types shared by the customer API and the back office. Each normalizes, then validates."""

import re
from collections.abc import Callable
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

MAX_CODE_LENGTH = 64
MAX_EMAIL_LENGTH = 254


def remove_spaces(value: str) -> str:
    return "".join(value.split()).upper()


def _normalize_tax_id(value: str) -> str:
    """Drop the country prefix of a VAT number, but not the first letters of a tax code."""
    return re.sub(r"^IT(?=[0-9]{11}$)", "", remove_spaces(value))


def _normalize_phone(value: str) -> str:
    return re.sub(r"[\s.-]", "", value)


def match_pattern(normalize: Callable[[str], str], pattern: str, message: str) -> AfterValidator:
    compiled_pattern = re.compile(pattern)

    def validate(value: str) -> str:
        normalized = normalize(value)
        if not compiled_pattern.fullmatch(normalized):
            raise PydanticCustomError("invalid" if normalized else "required", message)
        return normalized

    return AfterValidator(validate)


def _normalize_email(value: str) -> str:
    try:
        return validate_email(value.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        code = "invalid" if value.strip() else "required"
        raise PydanticCustomError(code, "is not a valid e-mail address") from error


def limit_line(max_length: int) -> StringConstraints:
    """Constrain a string to one trimmed, non-empty line without control characters."""
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=r"^[^\x00-\x1f\x7f]*$"
    )


Code = Annotated[str, Field(max_length=MAX_CODE_LENGTH)]

CustomerCode = Annotated[
    Code,
    match_pattern(remove_spaces, r"[A-Z0-9-]{1,32}", "is not 1 to 32 letters, digits or dashes"),
]
# Any of the 16 positions may hold a letter (omocodia). The 11 digits are those of a company, so
# this type also accepts a VAT number.
TaxCode = Annotated[
    Code,
    match_pattern(
        _normalize_tax_id, r"[A-Z0-9]{16}|[0-9]{11}", "is not 16 characters or 11 digits"
    ),
]
VatNumber = Annotated[Code, match_pattern(_normalize_tax_id, r"[0-9]{11}", "is not 11 digits")]
Phone = Annotated[
    Code,
    match_pattern(
        _normalize_phone, r"\+?[0-9]{6,15}", "is not 6 to 15 digits with an optional leading +"
    ),
]
PointCode = Annotated[
    Code,
    match_pattern(
        remove_spaces,
        r"IT[0-9]{3}E[A-Z0-9]{8,9}|[0-9]{14}",
        "is not a POD (IT, 3 digits, E, 8 or 9 characters) or a PDR (14 digits)",
    ),
]
Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "idn-email"}),
    AfterValidator(_normalize_email),
]
Name = Annotated[str, limit_line(100)]
CompanyName = Annotated[str, limit_line(200)]
Address = Annotated[str, limit_line(300)]
