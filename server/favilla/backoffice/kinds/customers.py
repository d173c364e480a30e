"""A customer is an account and its profile. Pending profile edits lie on top and are untouched."""

from favilla.backoffice.kinds.base import (
    INTACT_CUSTOMER_CODE,
    JOIN_ACCOUNT,
    Check,
    Kind,
    build_upsert,
    require_fields,
)
from favilla.backoffice.rows import ALL_CUSTOMERS, CustomerRow
from favilla.notifications.events import Resource
from favilla.profiles.models import Account, Profile

CUSTOMERS = Kind(
    resource=Resource.PROFILE,
    merge_query=f"""
        SELECT row_number, fields->>'customer_code' AS customer_code, account.id AS account_id,
            account AS stored, jsonb_populate_record(account, fields) AS merged,
            profile AS stored_profile,
            jsonb_populate_record(profile, fields || jsonb_build_object(
                'replaced_values',
                coalesce(profile.replaced_values - ARRAY(SELECT jsonb_object_keys(fields)), '{{}}')
            )) AS merged_profile
        FROM staged_row
        {JOIN_ACCOUNT}
        LEFT JOIN profile ON profile.account_id = account.id
    """,
    change_condition="(merged, merged_profile) IS DISTINCT FROM (stored, stored_profile)",
    key_field="customer_code",
    key_expression="(merged).customer_code",
    reference_checks=[INTACT_CUSTOMER_CODE],
    checks=[
        Check(
            "customer_code",
            "is reserved for messages to every customer",
            f"(merged).customer_code = '{ALL_CUSTOMERS}'",
        ),
        *require_fields("type", "tax_code"),
        *require_fields(
            "first_name", "last_name", "phone", "email", "postal_address", record="merged_profile"
        ),
        Check(
            "vat_number",
            "is required for a business",
            "(merged).type = 'business' AND (merged).vat_number IS NULL",
        ),
    ],
    upserts=[
        build_upsert(Account, CustomerRow),
        build_upsert(
            Profile,
            CustomerRow,
            "merged_profile",
            replaced_values="(merged_profile).replaced_values",
            updated_at="now()",
        ),
    ],
)
