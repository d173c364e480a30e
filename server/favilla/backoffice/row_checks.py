"""Finds the errors that show only once the staged rows are merged with the stored ones."""

from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.backoffice.errors import RowError
from favilla.backoffice.kinds.base import Kind
from favilla.backoffice.limits import MAX_REPORTED_ERRORS
from favilla.backoffice.sql import run_sql


async def find_failed_checks(session: AsyncSession, kind: Kind) -> list[RowError]:
    """Run every check of `kind` in one scan of `merged_row`."""
    checks = [*kind.reference_checks, *kind.checks]
    any_failure = " OR ".join(f"({check.condition})" for check in checks)
    failures = ", ".join(f"({check.condition})" for check in checks)
    result = await run_sql(
        session,
        f"""
        SELECT row_number, fields, failures FROM (
            SELECT DISTINCT ON (row_number) row_number, ARRAY[{failures}] AS failures
            FROM merged_row WHERE {any_failure}
            ORDER BY row_number LIMIT {MAX_REPORTED_ERRORS}
        ) AS failed_row JOIN staged_row USING (row_number)
        """,
    )
    errors = []
    for row_number, fields, has_failed in result:
        failed_checks = [check for check, failed in zip(checks, has_failed, strict=True) if failed]
        if failed_checks[0] in kind.reference_checks:
            failed_checks = failed_checks[:1]
        for field, message, _ in failed_checks:
            errors.append(RowError(row_number, field, fields.get(field), message))
    return errors


async def resolve_repeated_keys(session: AsyncSession, kind: Kind) -> list[RowError]:
    """Mark an exact repeat of an earlier row as unchanged, and report a repeat that differs."""
    result = await run_sql(
        session,
        f"""
        WITH keyed_row AS (
            SELECT row_number, ctid AS location,
                first_value(id) OVER same_key AS first_id,
                first_value(row_number) OVER same_key AS first_row_number
            FROM merged_row WHERE ({kind.key_expression}) IS NOT NULL
            WINDOW same_key AS (PARTITION BY {kind.key_expression} ORDER BY row_number)
        ), repeated_row AS (
            UPDATE merged_row SET id = first_id, outcome = 'unchanged' FROM keyed_row
            WHERE merged_row.ctid = location AND keyed_row.row_number <> first_row_number
            RETURNING keyed_row.row_number, first_row_number
        )
        SELECT DISTINCT repeat.row_number, repeat.fields->>'{kind.key_field}', first_row_number
        FROM repeated_row
        JOIN staged_row AS repeat USING (row_number)
        JOIN staged_row AS first ON first.row_number = first_row_number
        WHERE repeat.fields <> first.fields
        ORDER BY row_number LIMIT {MAX_REPORTED_ERRORS}
        """,
    )
    return [
        RowError(
            row_number, kind.key_field, value, f"repeats the key of row {first} with other values"
        )
        for row_number, value, first in result
    ]
