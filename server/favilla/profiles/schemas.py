from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, BeforeValidator

from favilla.core.fields import Address, CompanyName, Email, Name, Phone, TaxCode, VatNumber
from favilla.core.schemas import Schema
from favilla.profiles.models import AccountType, Language

_BLANK_AS_NONE = BeforeValidator(
    lambda value: None if isinstance(value, str) and not value.strip() else value
)


class Profile(Schema):
    """`email` is the contact address, which is separate from `signInEmail`."""

    account_id: UUID
    customer_code: str
    type: AccountType
    language: Language
    sign_in_email: str
    deletion_requested_at: datetime | None
    first_name: str
    last_name: str
    tax_code: str
    company_name: str | None
    vat_number: str | None
    phone: str
    email: str
    postal_address: str
    updated_at: datetime


class ProfileUpdate(Schema):
    """An absent field keeps its value. A business cannot clear its VAT number."""

    first_name: Name | MISSING = MISSING
    last_name: Name | MISSING = MISSING
    tax_code: TaxCode | MISSING = MISSING
    company_name: Annotated[CompanyName | None, _BLANK_AS_NONE] = None
    vat_number: Annotated[VatNumber | None, _BLANK_AS_NONE] = None
    phone: Phone | MISSING = MISSING
    email: Email | MISSING = MISSING
    postal_address: Address | MISSING = MISSING
    language: Language | MISSING = MISSING
