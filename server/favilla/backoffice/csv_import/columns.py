"""Maps the columns of a CSV file to the fields of a row schema."""

import os
from collections.abc import Callable
from functools import partial
from pathlib import Path

from favilla.backoffice.csv_import import values
from favilla.backoffice.csv_import.values import DecimalSeparator
from favilla.backoffice.pdf_storage import build_stored_name, read_pdf
from favilla.backoffice.rows import PdfFile, Row
from favilla.bills.models import BillLineKind

Parser = Callable[[str], object]

# A file gives euros where JSON gives cents.
EURO_COLUMNS = {"amount_cents": "amount", "vat_cents": "vat", "paid_cents": "paid_amount"}
LINE_COLUMNS = {f"line_{kind}": kind for kind in BillLineKind}

KEY_FIELDS = {"customer_code", "point_code", "number", "issue_date", "month", "reference"}
DATE_FIELDS = (
    *("start_date", "end_date", "price_end_date", "last_meter_date"),
    *("self_reading_from", "self_reading_to", "coverage_end_date"),
    *("issue_date", "period_from", "period_to", "due_date", "direct_debit_date"),
)
QUANTITY_FIELDS = ("consumption_qty", "quantity", "f1_quantity", "f2_quantity", "f3_quantity")
INTEGER_FIELDS = ("meter_digits", "last_meter_value")
KEYWORD_FIELDS = ("type", "commodity", "status", "source", "consumption_source")
REFERENCE_FIELDS = ("number", "reference", "transfer_reference")
TEXT_FIELDS = (
    *("first_name", "last_name", "company_name", "postal_address", "address", "tariff_name"),
    *("title", "transfer_payee"),
)


def map_column_fields(row_schema: type[Row]) -> dict[str, str]:
    """Return the field of each column that a file can have. A bill line is a field of its own."""
    fields = [field for field in row_schema.model_fields if field != "lines"]
    if "lines" in row_schema.model_fields:
        fields += LINE_COLUMNS
    return {EURO_COLUMNS.get(field, field): field for field in fields}


def select_parser(
    field: str, decimal_separator: DecimalSeparator | None, csv_directory: Path
) -> Parser:
    parsers: dict[str, Parser] = {
        **dict.fromkeys(DATE_FIELDS, values.parse_date),
        **dict.fromkeys(KEYWORD_FIELDS, values.parse_keyword),
        **dict.fromkeys(REFERENCE_FIELDS, values.parse_reference),
        **dict.fromkeys(TEXT_FIELDS, values.parse_line),
        **dict.fromkeys(QUANTITY_FIELDS, partial(values.parse_number, decimal_separator)),
        **dict.fromkeys(INTEGER_FIELDS, partial(values.parse_integer, decimal_separator)),
        **dict.fromkeys(
            EURO_COLUMNS | LINE_COLUMNS, partial(values.parse_cents, decimal_separator)
        ),
        "month": values.parse_month,
        "paid_at": values.parse_date_or_instant,
        "body": values.parse_paragraphs,
        "pdf_file": partial(inspect_pdf_file, csv_directory.resolve()),
    }
    # The row schema normalizes the rest, which are codes.
    return parsers.get(field, str)


def inspect_pdf_file(csv_directory: Path, text: str) -> PdfFile:
    # `Path.resolve` raises RuntimeError on a symbolic link loop before Python 3.13.
    path = Path(os.path.realpath(csv_directory / text.replace("\\", "/")))
    if not path.is_relative_to(csv_directory):
        raise ValueError("is outside the directory of the CSV file")
    try:
        with path.open("rb") as file:
            return PdfFile(source_path=str(path), stored_name=build_stored_name(read_pdf(file)))
    except OSError as error:
        raise ValueError(f"cannot be read: {error.strerror}") from error
