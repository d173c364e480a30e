from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.backoffice.generated_messages import generate_messages
from favilla.backoffice.kinds.base import (
    JOIN_SUPPLY,
    KNOWN_SUPPLY,
    Check,
    Kind,
    build_upsert,
    require_together,
)
from favilla.backoffice.message_texts import compose_reading_message
from favilla.backoffice.rows import ReadingRow
from favilla.core.clock import get_today
from favilla.messages.models import MessageCategory
from favilla.notifications.events import Resource
from favilla.readings.models import Reading

# A meter rounds each band, and the total, to whole kWh.
BAND_SUM_TOLERANCE = 2
MONTH_END = "((merged).month + interval '1 month - 1 day')"

# The coverage date and the bands describe one quantity, so a new quantity does not inherit them.
MERGE_QUERY = f"""
    SELECT row_number, fields->>'customer_code' AS customer_code, account.id AS account_id,
        supply.id AS supply_id, supply.commodity,
        reading AS stored,
        jsonb_populate_record(
            CASE WHEN reading.quantity = (fields->>'quantity')::numeric THEN reading END, fields
        ) AS merged
    FROM staged_row {JOIN_SUPPLY}
    LEFT JOIN reading ON reading.supply_id = supply.id AND reading.month = (fields->>'month')::date
"""


async def announce_recent_readings(session: AsyncSession) -> int:
    """Create one message per supply with a changed, complete reading of this month or the last."""
    this_month = get_today().replace(day=1)
    return await generate_messages(
        session,
        MessageCategory.CONSUMPTION,
        compose_reading_message,
        f"""
        SELECT DISTINCT ON (supply_id)
            merged_row.account_id, supply_id, NULL AS bill_id, merged_row.id AS reading_id,
            language, supply.commodity, address, (merged).month, (merged).quantity, (merged).source
        FROM merged_row
        JOIN account ON account.id = account_id
        JOIN supply ON supply.id = supply_id
        WHERE outcome <> 'unchanged' AND (merged).month IN (:this_month, :last_month)
            AND ((merged).coverage_end_date < {MONTH_END}) IS NOT TRUE
        ORDER BY supply_id, (merged).month DESC
        """,
        this_month=this_month,
        last_month=(this_month - timedelta(days=1)).replace(day=1),
    )


READINGS = Kind(
    resource=Resource.READINGS,
    merge_query=MERGE_QUERY,
    change_condition="""merged IS DISTINCT FROM stored
        AND NOT ((stored).source = 'actual' AND (merged).source = 'estimated')""",
    key_field="month",
    key_expression="supply_id, (merged).month",
    reference_checks=KNOWN_SUPPLY,
    checks=[
        Check(
            "coverage_end_date",
            "is not in the month of the reading",
            f"(merged).coverage_end_date NOT BETWEEN (merged).month AND {MONTH_END}",
        ),
        Check(
            "f1_quantity",
            "is given for gas, which has no time bands",
            "commodity = 'gas' AND (merged).f1_quantity IS NOT NULL",
        ),
        *require_together("f1_quantity", "f2_quantity", "f3_quantity"),
        Check(
            "quantity",
            "is not the sum of the three time bands",
            f"""abs((merged).f1_quantity + (merged).f2_quantity + (merged).f3_quantity
                - (merged).quantity) > {BAND_SUM_TOLERANCE}""",
        ),
    ],
    upserts=[build_upsert(Reading, ReadingRow, supply_id="supply_id", received_at="now()")],
    notify=announce_recent_readings,
)
