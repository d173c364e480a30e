from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from favilla.core.tables import Table, default_field, enum_field, id_field, now_field


class AccountType(StrEnum):
    RESIDENTIAL = "residential"
    BUSINESS = "business"


class Language(StrEnum):
    IT = "it"
    EN = "en"


class ProfileField(StrEnum):
    """The columns of `Profile` that a customer can edit."""

    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    TAX_CODE = "tax_code"
    COMPANY_NAME = "company_name"
    VAT_NUMBER = "vat_number"
    PHONE = "phone"
    EMAIL = "email"
    POSTAL_ADDRESS = "postal_address"


class Account(Table, table=True):
    """A customer of the supplier, registered in the app or not.

    Registration matches `tax_code` and `vat_number`, which only the back office writes.
    """

    __table_args__ = (
        CheckConstraint("type <> 'business' OR vat_number IS NOT NULL", name="business_vat_number"),
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL"),
        ),
    )

    id: UUID = id_field()
    customer_code: str = Field(unique=True)
    type: AccountType = enum_field(AccountType)
    tax_code: str
    vat_number: str | None = None
    language: Language = enum_field(Language, default=Language.IT)
    registration_blocked: bool = default_field(False)
    created_at: datetime = now_field()
    deletion_requested_at: datetime | None = None


class Profile(Table, table=True):
    """The details on the supplier's record. The customer sees `ProfileEdit` rows on top of them."""

    account_id: UUID = Field(primary_key=True, foreign_key="account.id")
    first_name: str
    last_name: str
    tax_code: str
    company_name: str | None = None
    vat_number: str | None = None
    phone: str
    email: str
    postal_address: str
    updated_at: datetime = now_field()
    # By field, the published values that acknowledged edits have replaced and no import has sent
    # since. Completing a deletion restores them.
    replaced_values: dict[str, str | None] = Field(
        default_factory=dict, sa_column=Column(JSONB, nullable=False, server_default="{}")
    )


class ProfileEdit(Table, table=True):
    """A change that awaits the back office. Acknowledging it moves `value` into `Profile`.

    A later edit of the same field gets a new `id`, so it cannot be acknowledged unseen.
    """

    __table_args__ = (UniqueConstraint("account_id", "field"),)

    id: UUID = id_field()
    account_id: UUID = Field(foreign_key="login.account_id", ondelete="CASCADE")
    field: ProfileField = enum_field(ProfileField)
    value: str | None
    edited_at: datetime = now_field()
