"""Commands that name one published record by the key of its CSV row."""

from datetime import date
from pathlib import Path
from typing import Annotated

import typer

from favilla.backoffice import corrections
from favilla.backoffice.backends import Backends
from favilla.backoffice.commands.runtime import (
    CodeArgument,
    exit_with_error,
    print_line,
    run_operation,
)
from favilla.backoffice.csv_import.values import parse_month
from favilla.backoffice.limits import MAX_YEAR, MIN_YEAR
from favilla.backoffice.pdf_storage import prune_pdfs, read_pdf

delete_app = typer.Typer(help="Delete a record that was published by mistake.")
pdf_app = typer.Typer(help="Add, replace or delete the PDFs of bills.")

IssueYear = Annotated[int, typer.Argument(min=MIN_YEAR, max=MAX_YEAR)]


@delete_app.command("bill")
def delete_bill(
    customer_code: CodeArgument, point_code: CodeArgument, number: str, issue_year: IssueYear
) -> None:
    """Delete a bill with its PDF and its message."""

    async def delete(backends: Backends) -> None:
        key = (customer_code, point_code, number, issue_year)
        await corrections.delete_bill(backends, await corrections.find_bill_id(backends, *key))

    run_operation(delete)
    print_line(f"Deleted bill {number}.")


@delete_app.command("reading")
def delete_reading(
    customer_code: CodeArgument,
    point_code: CodeArgument,
    month: Annotated[date, typer.Argument(parser=parse_month, help="As 2026-12.")],
) -> None:
    """Delete a reading with the messages that announced it."""

    async def delete(backends: Backends) -> None:
        reading_id = await corrections.find_reading_id(backends, customer_code, point_code, month)
        await corrections.delete_reading(backends, reading_id)

    run_operation(delete)
    print_line(f"Deleted the reading of {month:%Y-%m}.")


@delete_app.command("message")
def delete_message(reference: str, customer_code: CodeArgument) -> None:
    """Delete a message for one customer, or for ALL."""
    copy_count = run_operation(
        lambda backends: corrections.delete_message(backends, reference, customer_code)
    )
    print_line(f"Deleted message {reference}. Copies: {copy_count}.")


@pdf_app.command("upload")
def upload_pdf(
    customer_code: CodeArgument,
    point_code: CodeArgument,
    number: str,
    issue_year: IssueYear,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Add or replace the PDF of a bill."""
    try:
        with file.open("rb") as pdf:
            content = read_pdf(pdf)
    except ValueError as error:
        exit_with_error(f"{file.name} {error}.")
    _set_pdf((customer_code, point_code, number, issue_year), content)
    print_line(f"Stored the PDF of bill {number}.")


@pdf_app.command("delete")
def delete_pdf(
    customer_code: CodeArgument, point_code: CodeArgument, number: str, issue_year: IssueYear
) -> None:
    """Delete the PDF of a bill, and keep the bill."""
    _set_pdf((customer_code, point_code, number, issue_year), None)
    print_line(f"Deleted the PDF of bill {number}.")


@pdf_app.command("prune")
def delete_orphaned_pdfs() -> None:
    """Delete the stored files that belong to no bill, such as those of a killed import."""
    print_line(f"Deleted files: {run_operation(prune_pdfs)}.")


def _set_pdf(bill_key: tuple[str, str, str, int], content: bytes | None) -> None:
    async def set_pdf(backends: Backends) -> None:
        bill_id = await corrections.find_bill_id(backends, *bill_key)
        await corrections.set_bill_pdf(backends, bill_id, content)

    run_operation(set_pdf)
