"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("customer_code", sa.String(), nullable=False),
        sa.Column("type", sa.Enum("residential", "business", name="account_type"), nullable=False),
        sa.Column("tax_code", sa.String(), nullable=False),
        sa.Column("vat_number", sa.String(), nullable=True),
        sa.Column(
            "language", sa.Enum("it", "en", name="language"), server_default="it", nullable=False
        ),
        sa.Column("registration_blocked", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "type <> 'business' OR vat_number IS NOT NULL",
            name=op.f("ck_account_business_vat_number"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("customer_code", name=op.f("uq_account_customer_code")),
    )
    op.create_index(
        op.f("ix_account_deletion_requested_at"),
        "account",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.create_table(
        "push_ticket",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_ticket")),
    )
    op.create_table(
        "login",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], name=op.f("fk_login_account_id")),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_login")),
        sa.UniqueConstraint("email", name=op.f("uq_login_email")),
    )
    op.create_table(
        "profile",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.String(), nullable=False),
        sa.Column("last_name", sa.String(), nullable=False),
        sa.Column("tax_code", sa.String(), nullable=False),
        sa.Column("company_name", sa.String(), nullable=True),
        sa.Column("vat_number", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("postal_address", sa.String(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "replaced_values",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], name=op.f("fk_profile_account_id")),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_profile")),
    )
    op.create_table(
        "supply",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("commodity", sa.Enum("electricity", "gas", name="commodity"), nullable=False),
        sa.Column("point_code", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("tariff_name", sa.String(), nullable=False),
        sa.Column("status", sa.Enum("active", "closed", name="supply_status"), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("fault_phone", sa.String(), nullable=True),
        sa.Column("price_end_date", sa.Date(), nullable=True),
        sa.Column("self_reading_from", sa.Date(), nullable=True),
        sa.Column("self_reading_to", sa.Date(), nullable=True),
        sa.Column("meter_digits", sa.Integer(), nullable=True),
        sa.Column("last_meter_value", sa.Integer(), nullable=True),
        sa.Column("last_meter_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "(self_reading_from IS NULL) = (self_reading_to IS NULL)"
            " AND self_reading_to >= self_reading_from",
            name=op.f("ck_supply_self_reading_window"),
        ),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_supply_date_order")),
        sa.CheckConstraint("last_meter_value >= 0", name=op.f("ck_supply_last_meter_value")),
        sa.CheckConstraint("meter_digits BETWEEN 1 AND 9", name=op.f("ck_supply_meter_digits")),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], name=op.f("fk_supply_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_supply")),
        sa.UniqueConstraint(
            "account_id", "point_code", name=op.f("uq_supply_account_id_point_code")
        ),
        sa.UniqueConstraint("id", "account_id", name=op.f("uq_supply_id_account_id")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["login.account_id"],
            name=op.f("fk_auth_session_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_account_id"), "auth_session", ["account_id"], unique=False
    )
    op.create_table(
        "bill",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("supply_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column(
            "issue_year",
            sa.Integer(),
            sa.Computed("EXTRACT(year FROM issue_date)", persisted=True),
            nullable=True,
        ),
        sa.Column("period_from", sa.Date(), nullable=False),
        sa.Column("period_to", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("vat_cents", sa.Integer(), nullable=False),
        sa.Column("paid_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum("unpaid", "paid", "overdue", "partially_paid", name="bill_status"),
            nullable=False,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pdf_path", sa.String(), nullable=True),
        sa.Column("consumption_qty", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "consumption_source",
            sa.Enum("actual", "estimated", name="reading_source"),
            nullable=True,
        ),
        sa.Column(
            "lines", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("pagopa_notice_number", sa.String(), nullable=True),
        sa.Column("pagopa_creditor_code", sa.String(), nullable=True),
        sa.Column("transfer_payee", sa.String(), nullable=True),
        sa.Column("transfer_iban", sa.String(), nullable=True),
        sa.Column("transfer_reference", sa.String(), nullable=True),
        sa.Column("direct_debit_date", sa.Date(), nullable=True),
        sa.CheckConstraint("status <> 'overdue'", name=op.f("ck_bill_stored_status")),
        sa.CheckConstraint("period_to >= period_from", name=op.f("ck_bill_period_order")),
        sa.ForeignKeyConstraint(
            ["supply_id", "account_id"],
            ["supply.id", "supply.account_id"],
            name=op.f("fk_bill_supply_id_account_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill")),
        sa.UniqueConstraint(
            "supply_id", "number", "issue_year", name=op.f("uq_bill_supply_id_number_issue_year")
        ),
    )
    op.create_index(
        op.f("ix_bill_account_id_issue_date_id"),
        "bill",
        ["account_id", "issue_date", "id"],
        unique=False,
    )
    op.create_table(
        "notification_pref",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("new_bill", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("consumption", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("communication", sa.Boolean(), server_default="true", nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["login.account_id"],
            name=op.f("fk_notification_pref_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_notification_pref")),
    )
    op.create_table(
        "profile_edit",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "field",
            sa.Enum(
                "first_name",
                "last_name",
                "tax_code",
                "company_name",
                "vat_number",
                "phone",
                "email",
                "postal_address",
                name="profile_field",
            ),
            nullable=False,
        ),
        sa.Column("value", sa.String(), nullable=True),
        sa.Column(
            "edited_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["login.account_id"],
            name=op.f("fk_profile_edit_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_edit")),
        sa.UniqueConstraint("account_id", "field", name=op.f("uq_profile_edit_account_id_field")),
    )
    op.create_table(
        "reading",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("supply_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("source", sa.Enum("actual", "estimated", name="reading_source"), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("coverage_end_date", sa.Date(), nullable=True),
        sa.Column("f1_quantity", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("f2_quantity", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("f3_quantity", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.CheckConstraint("EXTRACT(day FROM month) = 1", name=op.f("ck_reading_month_start")),
        sa.CheckConstraint(
            "LEAST(quantity, f1_quantity, f2_quantity, f3_quantity) >= 0",
            name=op.f("ck_reading_quantities"),
        ),
        sa.ForeignKeyConstraint(["supply_id"], ["supply.id"], name=op.f("fk_reading_supply_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reading")),
        sa.UniqueConstraint("supply_id", "month", name=op.f("uq_reading_supply_id_month")),
    )
    op.create_table(
        "reset_token",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["login.account_id"],
            name=op.f("fk_reset_token_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_reset_token")),
    )
    op.create_index(op.f("ix_reset_token_account_id"), "reset_token", ["account_id"], unique=False)
    op.create_table(
        "self_reading",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("supply_id", sa.Uuid(), nullable=False),
        sa.Column("window_from", sa.Date(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column(
            "submitted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("value >= 0", name=op.f("ck_self_reading_value")),
        sa.ForeignKeyConstraint(
            ["supply_id"], ["supply.id"], name=op.f("fk_self_reading_supply_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_self_reading")),
        sa.UniqueConstraint(
            "supply_id", "window_from", name=op.f("uq_self_reading_supply_id_window_from")
        ),
    )
    op.create_index(
        op.f("ix_self_reading_submitted_at"),
        "self_reading",
        ["submitted_at"],
        unique=False,
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("new_bill", "consumption", "communication", name="message_category"),
            nullable=False,
        ),
        sa.Column("reference", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("bill_id", sa.Uuid(), nullable=True),
        sa.Column("reading_id", sa.Uuid(), nullable=True),
        sa.Column("supply_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], name=op.f("fk_message_account_id")),
        sa.ForeignKeyConstraint(
            ["bill_id"], ["bill.id"], name=op.f("fk_message_bill_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reading_id"], ["reading.id"], name=op.f("fk_message_reading_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["supply_id"], ["supply.id"], name=op.f("fk_message_supply_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint(
            "reference", "account_id", name=op.f("uq_message_reference_account_id")
        ),
    )
    op.create_index(
        op.f("ix_message_account_id_sent_at_id"),
        "message",
        ["account_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_message_bill_id"),
        "message",
        ["bill_id"],
        unique=True,
        postgresql_where=sa.text("bill_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_message_reading_id"),
        "message",
        ["reading_id"],
        unique=False,
        postgresql_where=sa.text("reading_id IS NOT NULL"),
    )
    op.create_table(
        "push_token",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "registered_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["login.account_id"],
            name=op.f("fk_push_token_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_session.id"],
            name=op.f("fk_push_token_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_token")),
    )
    op.create_index(op.f("ix_push_token_account_id"), "push_token", ["account_id"], unique=False)
    op.create_index(op.f("ix_push_token_session_id"), "push_token", ["session_id"], unique=False)
    op.create_table(
        "outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "push",
                "password_reset",
                "password_changed",
                "email_changed",
                "registered",
                name="outbox_kind",
            ),
            nullable=False,
        ),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.String(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "CASE WHEN kind = 'push' THEN message_id IS NOT NULL ELSE recipient IS NOT NULL END",
            name=op.f("ck_outbox_target"),
        ),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], name=op.f("fk_outbox_account_id")),
        sa.ForeignKeyConstraint(
            ["message_id"], ["message.id"], name=op.f("fk_outbox_message_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox")),
    )
    op.create_index(op.f("ix_outbox_account_id"), "outbox", ["account_id"], unique=False)
    op.create_index(op.f("ix_outbox_message_id"), "outbox", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_outbox_priority_next_attempt_at"),
        "outbox",
        ["priority", "next_attempt_at"],
        unique=False,
    )
