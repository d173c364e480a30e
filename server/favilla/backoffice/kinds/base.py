"""What the importer needs to know about one kind of record."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy.orm import class_mapper
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.backoffice.rows import Row
from favilla.core.tables import Table
from favilla.notifications.events import Resource


class Check(NamedTuple):
    """Rejects the rows of `merged_row` for which the SQL `condition` holds."""

    field: str
    message: str
    condition: str


@dataclass(frozen=True)
class Kind:
    """`merge_query` reads `staged_row (row_number, fields)` and returns, for each record:

    - `row_number`, `customer_code` and `account_id`;
    - `stored`, the current table row, or null;
    - `merged`, the row to store. `jsonb_populate_record` builds it by laying `fields` over
      `stored`, which is how an absent field keeps its value.

    The importer adds `id` and `outcome`, and saves the result as `merged_row`. The other SQL
    fragments read that table.
    """

    resource: Resource
    merge_query: str
    key_field: str
    key_expression: str
    checks: Sequence[Check]
    upserts: Sequence[str]
    # A row that fails one of these has no stored record to merge with, so `checks` skip it.
    reference_checks: Sequence[Check] = ()
    change_condition: str = "merged IS DISTINCT FROM stored"
    # Runs after the upserts and returns the number of messages that it generated.
    notify: Callable[[AsyncSession], Awaitable[int]] | None = None
    has_pdfs: bool = False


JOIN_ACCOUNT = "LEFT JOIN account ON account.customer_code = fields->>'customer_code'"
JOIN_SUPPLY = f"""{JOIN_ACCOUNT}
    LEFT JOIN supply ON supply.account_id = account.id AND supply.point_code = fields->>'point_code'
"""

LOST_ZEROS_MESSAGE = "matches a published one without its leading zeros; export the column as text"

INTACT_CUSTOMER_CODE = Check(
    "customer_code",
    LOST_ZEROS_MESSAGE,
    """account_id IS NULL AND customer_code IN (
        SELECT ltrim(customer_code, '0') FROM account WHERE starts_with(customer_code, '0')
    )""",
)
KNOWN_CUSTOMER = (
    INTACT_CUSTOMER_CODE,
    Check("customer_code", "is not a published customer", "account_id IS NULL"),
)
KNOWN_SUPPLY = (
    *KNOWN_CUSTOMER,
    Check("point_code", "is not a published supply of this customer", "supply_id IS NULL"),
)


def require_fields(*fields: str, record: str = "merged") -> list[Check]:
    return [Check(field, "is required", f"({record}).{field} IS NULL") for field in fields]


def require_together(*fields: str) -> list[Check]:
    values = ", ".join(f"(merged).{field}" for field in fields)
    return [
        Check(
            field,
            f"is required with {' and '.join(other for other in fields if other != field)}",
            f"(merged).{field} IS NULL AND num_nonnulls({values}) > 0",
        )
        for field in fields
    ]


def require_order(start_field: str, end_field: str) -> Check:
    return Check(
        end_field, f"is before {start_field}", f"(merged).{end_field} < (merged).{start_field}"
    )


def build_upsert(
    model: type[Table], row_schema: type[Row], record: str = "merged", **expressions: str
) -> str:
    """Return the statement that writes the changed rows of `merged_row` to the table of `model`.

    It writes the columns that `row_schema` names, from `record`, and those of `expressions`. The
    others, such as those that a customer sets, stay untouched.
    """
    table = class_mapper(model).tables[0]
    (primary_key,) = (column.name for column in table.primary_key)
    published = {name: f"({record}).{name}" for name in row_schema.model_fields if name in table.c}
    values = {primary_key: "id", **published, **expressions}
    assignments = ", ".join(f"{name} = excluded.{name}" for name in values if name != primary_key)
    return f"""
        INSERT INTO {table.name} ({", ".join(values)})
        SELECT {", ".join(values.values())} FROM merged_row
        WHERE outcome <> 'unchanged' ORDER BY account_id
        ON CONFLICT ({primary_key}) DO UPDATE SET {assignments}
    """
