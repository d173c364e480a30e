from uuid import UUID

from favilla.auth.passwords import CurrentPassword, NewPassword
from favilla.core.fields import CustomerCode, Email, TaxCode
from favilla.core.schemas import Schema
from favilla.profiles.models import Language


class Registration(Schema):
    customer_code: CustomerCode
    tax_id: TaxCode
    email: Email
    password: NewPassword
    language: Language | None = None


class Credentials(Schema):
    email: Email
    password: CurrentPassword


class PasswordResetRequest(Schema):
    email: Email


class PasswordChange(Schema):
    current_password: CurrentPassword
    new_password: NewPassword


class EmailChange(Schema):
    current_password: CurrentPassword
    email: Email


class SessionToken(Schema):
    token: str
    account_id: UUID
