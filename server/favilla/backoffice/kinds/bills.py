from dataclasses import replace
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.backoffice.generated_messages import generate_messages
from favilla.backoffice.kinds.base import (
    JOIN_SUPPLY,
    KNOWN_SUPPLY,
    LOST_ZEROS_MESSAGE,
    Check,
    Kind,
    build_upsert,
    require_fields,
    require_order,
    require_together,
)
from favilla.backoffice.message_texts import compose_bill_message
from favilla.backoffice.rows import BillRow
from favilla.bills.models import Bill
from favilla.core.clock import get_today
from favilla.messages.models import MessageCategory
from favilla.notifications.events import Resource

ANNOUNCEMENT_PERIOD = timedelta(days=30)

# The paid amount and date belong to a status: a new status does not inherit those of the old one.
MERGE_QUERY = f"""
    SELECT row_number, fields->>'customer_code' AS customer_code, account.id AS account_id,
        supply.id AS supply_id,
        fields->'pdf_file'->>'source_path' AS pdf_source_path,
        bill AS stored,
        jsonb_populate_record(published, jsonb_build_object(
            'lines', coalesce(published.lines, '[]'),
            'pdf_path', coalesce(
                supply.id || '/' || (fields->'pdf_file'->>'stored_name'), bill.pdf_path
            ),
            'paid_cents', CASE
                WHEN fields ? 'paid_cents' AND published.paid_cents IS NOT NULL
                    THEN published.paid_cents
                WHEN NOT fields ? 'paid_cents' AND published.status = bill.status
                    THEN bill.paid_cents
                WHEN published.status = 'paid' THEN greatest(published.amount_cents, 0)
                ELSE 0
            END,
            'paid_at', CASE
                WHEN fields ? 'paid_at' OR published.status = bill.status THEN published.paid_at
            END
        )) AS merged
    FROM staged_row {JOIN_SUPPLY}
    LEFT JOIN bill ON bill.supply_id = supply.id AND bill.number = fields->>'number'
        AND bill.issue_year = left(fields->>'issue_date', 4)::integer
    CROSS JOIN jsonb_populate_record(bill, fields) AS published
"""

PAYMENT_CHECKS = [
    Check(
        "paid_cents",
        "must be above 0 and below the amount for a partially paid bill",
        """(merged).status = 'partially_paid'
            AND (merged).paid_cents NOT BETWEEN 1 AND (merged).amount_cents - 1""",
    ),
    Check(
        "paid_cents",
        "must be 0 or empty for an unpaid bill",
        "(merged).status = 'unpaid' AND (merged).paid_cents <> 0",
    ),
    Check(
        "paid_cents",
        "is negative for a bill that is not a credit",
        "(merged).status = 'paid' AND (merged).paid_cents < 0 AND (merged).amount_cents >= 0",
    ),
    Check(
        "paid_at",
        "must be empty for an unpaid bill",
        "(merged).status = 'unpaid' AND (merged).paid_at IS NOT NULL",
    ),
    *require_together("pagopa_notice_number", "pagopa_creditor_code"),
    *require_together("transfer_payee", "transfer_iban"),
]

PAYMENT_REVERSAL_CHECK = Check(
    "status",
    "would undo a recorded payment; if that is intended, use allow_payment_reversal",
    """(merged).status <> 'paid'
        AND ((stored).status = 'paid' OR (merged).paid_cents < (stored).paid_cents)""",
)


async def announce_new_bills(session: AsyncSession) -> int:
    """Create a message for each new bill, except for a backfilled one."""
    today = get_today()
    return await generate_messages(
        session,
        MessageCategory.NEW_BILL,
        compose_bill_message,
        """
        SELECT merged_row.account_id, supply_id, merged_row.id AS bill_id, NULL AS reading_id,
            language, commodity, (merged).amount_cents, (merged).status, (merged).period_from,
            (merged).period_to, (merged).due_date, (merged).direct_debit_date
        FROM merged_row
        JOIN account ON account.id = account_id
        JOIN supply ON supply.id = supply_id
        WHERE outcome = 'created'
            AND ((merged).due_date >= :today OR (merged).issue_date >= :first_issue_date)
        """,
        today=today,
        first_issue_date=today - ANNOUNCEMENT_PERIOD,
    )


_BILLS = Kind(
    resource=Resource.BILLS,
    merge_query=MERGE_QUERY,
    key_field="number",
    key_expression="supply_id, (merged).number, date_part('year', (merged).issue_date)",
    reference_checks=KNOWN_SUPPLY,
    checks=[
        # The range reads only the numbers with a leading zero from the index.
        Check(
            "number",
            LOST_ZEROS_MESSAGE,
            """outcome = 'created' AND (merged).number ~ '^[1-9][0-9]*$' AND EXISTS (
                SELECT FROM bill WHERE bill.supply_id = merged_row.supply_id
                    AND number >= '0' AND number < '1'
                    AND issue_year = date_part('year', (merged).issue_date)
                    AND ltrim(number, '0') = (merged).number
            )""",
        ),
        *require_fields("period_from", "period_to", "due_date", "amount_cents", "vat_cents"),
        *require_fields("status", "consumption_qty"),
        require_order("period_from", "period_to"),
        require_order("issue_date", "due_date"),
        Check(
            "amount_cents",
            "is not the sum of the bill's lines",
            """(merged).lines <> '[]' AND (merged).amount_cents <> (
                SELECT sum((line->'amountCents')::integer)
                FROM jsonb_array_elements((merged).lines) AS line
            )""",
        ),
        *PAYMENT_CHECKS,
    ],
    upserts=[
        build_upsert(
            Bill,
            BillRow,
            account_id="account_id",
            supply_id="supply_id",
            pdf_path="(merged).pdf_path",
        )
    ],
    notify=announce_new_bills,
    has_pdfs=True,
)


def select_bill_kind(*, allow_payment_reversal: bool) -> Kind:
    if allow_payment_reversal:
        return _BILLS
    return replace(_BILLS, checks=[*_BILLS.checks, PAYMENT_REVERSAL_CHECK])
