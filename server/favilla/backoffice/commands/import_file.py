from collections.abc import Iterator
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from favilla.backoffice.commands.runtime import exit_with_error, print_line, run_operation
from favilla.backoffice.csv_import.reader import RowReader, format_row_error
from favilla.backoffice.csv_import.table import UnreadableFileError, detect_encoding
from favilla.backoffice.csv_import.values import DecimalSeparator
from favilla.backoffice.errors import RejectedRowsError, RowError
from favilla.backoffice.importer import Summary, publish_rows
from favilla.backoffice.kinds.base import Kind
from favilla.backoffice.kinds.bills import select_bill_kind
from favilla.backoffice.kinds.customers import CUSTOMERS
from favilla.backoffice.kinds.messages import MESSAGES
from favilla.backoffice.kinds.readings import READINGS
from favilla.backoffice.kinds.supplies import SUPPLIES
from favilla.backoffice.limits import MAX_REPORTED_ERRORS
from favilla.backoffice.rows import (
    BillFileRow,
    CustomerRow,
    MessageRow,
    ReadingRow,
    Row,
    SupplyRow,
)


class KindName(StrEnum):
    CUSTOMERS = "customers"
    SUPPLIES = "supplies"
    BILLS = "bills"
    READINGS = "readings"
    MESSAGES = "messages"


def import_file(
    kind_name: Annotated[KindName, typer.Argument(metavar="kind")],
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check the file and count, but write nothing.")
    ] = False,
    decimal_separator: Annotated[
        DecimalSeparator | None,
        typer.Option(help="Settles numbers such as 1.250. By default the delimiter does."),
    ] = None,
    allow_payment_reversal: Annotated[
        bool, typer.Option("--allow-payment-reversal", help="Let a paid bill become unpaid again.")
    ] = False,
) -> None:
    """Publish the rows of a CSV file: all of them or, if one is invalid, none."""
    kinds: dict[KindName, tuple[Kind, type[Row]]] = {
        KindName.CUSTOMERS: (CUSTOMERS, CustomerRow),
        KindName.SUPPLIES: (SUPPLIES, SupplyRow),
        KindName.BILLS: (
            select_bill_kind(allow_payment_reversal=allow_payment_reversal),
            BillFileRow,
        ),
        KindName.READINGS: (READINGS, ReadingRow),
        KindName.MESSAGES: (MESSAGES, MessageRow),
    }
    kind, row_schema = kinds[kind_name]
    try:
        summary = _publish_file(file, kind, row_schema, decimal_separator, dry_run)
    except UnreadableFileError as error:
        exit_with_error(f"{file.name} {error}. Nothing was written.")
    except RejectedRowsError as rejection:
        is_truncated = len(rejection.errors) == MAX_REPORTED_ERRORS
        heading = f"The first {MAX_REPORTED_ERRORS} errors" if is_truncated else "Errors"
        lines = [f"{file.name} {format_row_error(error)}" for error in rejection.errors]
        exit_with_error(f"Nothing was written. {heading}:", *lines)
    print_line(f"{file.name}: {_describe_summary(summary)}.")
    if dry_run:
        print_line("Dry run: nothing was written.")


def _publish_file(
    path: Path,
    kind: Kind,
    row_schema: type[Row],
    decimal_separator: DecimalSeparator | None,
    dry_run: bool,
) -> Summary:
    console = Console(stderr=True)
    encoding = detect_encoding(path)
    with (
        Progress(console=console, transient=True, disable=not console.is_terminal) as progress,
        progress.open(path, "rt", encoding=encoding, newline="", description="Reading") as file,
    ):
        reader = RowReader(file, path.parent, row_schema, decimal_separator)
        if reader.ignored_columns:
            ignored = ", ".join(reader.ignored_columns)
            print_line(f"{path.name}: ignoring unknown columns: {ignored}", is_error=True)
        rows = _show_publishing_after(reader, progress)
        return run_operation(lambda backends: publish_rows(backends, kind, rows, dry_run=dry_run))


def _show_publishing_after(
    reader: RowReader, progress: Progress
) -> Iterator[tuple[int, Row] | RowError]:
    yield from reader
    progress.add_task("Publishing", total=None)


def _describe_summary(summary: Summary) -> str:
    counts = f"{summary.created} created, {summary.updated} updated, {summary.unchanged} unchanged"
    if summary.generated_messages:
        return f"{counts}, {summary.generated_messages} announced to customers"
    return counts
