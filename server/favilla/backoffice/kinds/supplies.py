from favilla.backoffice.kinds.base import (
    JOIN_SUPPLY,
    KNOWN_CUSTOMER,
    Check,
    Kind,
    build_upsert,
    require_fields,
    require_order,
    require_together,
)
from favilla.backoffice.rows import SupplyRow
from favilla.notifications.events import Resource
from favilla.supplies.models import Supply

SUPPLIES = Kind(
    resource=Resource.SUPPLIES,
    merge_query=f"""
        SELECT row_number, fields->>'customer_code' AS customer_code, account.id AS account_id,
            supply AS stored, jsonb_populate_record(supply, fields) AS merged
        FROM staged_row {JOIN_SUPPLY}
    """,
    key_field="point_code",
    key_expression="account_id, (merged).point_code",
    reference_checks=KNOWN_CUSTOMER,
    checks=[
        *require_fields("commodity", "address", "tariff_name", "status", "start_date"),
        Check(
            "commodity",
            "does not match point_code: electricity has a POD and gas a PDR",
            "((merged).commodity = 'electricity') <> starts_with((merged).point_code, 'IT')",
        ),
        require_order("start_date", "end_date"),
        *require_together("self_reading_from", "self_reading_to"),
        require_order("self_reading_from", "self_reading_to"),
        *require_together("last_meter_value", "last_meter_date"),
        Check(
            "last_meter_value",
            "has more digits than meter_digits",
            "(merged).last_meter_value >= 10 ^ (merged).meter_digits",
        ),
    ],
    upserts=[build_upsert(Supply, SupplyRow, account_id="account_id")],
)
