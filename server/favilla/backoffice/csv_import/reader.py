"""Turns the records of a CSV file into validated rows."""

from collections.abc import Iterator
from decimal import Decimal
from pathlib import Path
from typing import TextIO

from pydantic import ValidationError

from favilla.backoffice.csv_import.columns import (
    EURO_COLUMNS,
    KEY_FIELDS,
    LINE_COLUMNS,
    map_column_fields,
    select_parser,
)
from favilla.backoffice.csv_import.table import UnreadableFileError, read_table
from favilla.backoffice.csv_import.values import DecimalSeparator, describe_spreadsheet_damage
from favilla.backoffice.errors import RowError, describe_validation_error, shorten_value
from favilla.backoffice.rows import Row

IMPLIED_DECIMAL_SEPARATORS = {",": DecimalSeparator.POINT, ";": DecimalSeparator.COMMA}


class RowReader:
    """Iterates over the numbered rows of `file`, and over the errors of the invalid ones."""

    def __init__(
        self,
        file: TextIO,
        directory: Path,
        row_schema: type[Row],
        decimal_separator: DecimalSeparator | None = None,
    ) -> None:
        column_fields = map_column_fields(row_schema)
        mandatory = [name for name, field in row_schema.model_fields.items() if field.is_required()]
        self._row_schema = row_schema
        self._table = read_table(file, mandatory)
        names = self._table.column_names
        if repeated := [name for name in column_fields if names.count(name) > 1]:
            raise UnreadableFileError(f"has the column {repeated[0]} more than once")

        decimal_separator = decimal_separator or IMPLIED_DECIMAL_SEPARATORS.get(
            self._table.delimiter
        )
        self._indexes = {
            field: names.index(name) for name, field in column_fields.items() if name in names
        }
        if self._indexes.keys() <= KEY_FIELDS:
            raise UnreadableFileError(
                f"has no known column besides {', '.join(self._indexes)}; "
                "check the kind of the import"
            )
        self._columns = [
            (field, index, select_parser(field, decimal_separator, directory))
            for field, index in self._indexes.items()
        ]
        self._line_fields = [field for field in self._indexes if field in LINE_COLUMNS]
        self.ignored_columns = [name for name in names if name and name not in column_fields]

    def __iter__(self) -> Iterator[tuple[int, Row] | RowError]:
        column_count = len(self._table.column_names)
        for line_number, cells in self._table.records:
            if len(cells) < column_count or any(cells[column_count:]):
                message = f"has {len(cells)} cells, but the header has {column_count} columns"
                yield RowError(line_number, None, None, message)
                continue
            row, messages = self._parse_row(cells)
            if row and not messages:
                yield line_number, row
            for field, message in messages.items():
                yield RowError(line_number, field, cells[self._indexes[field]] or None, message)

    def _parse_row(self, cells: list[str]) -> tuple[Row | None, dict[str, str]]:
        """Return the row, and the first error message of each invalid field."""
        fields: dict[str, object] = {}
        messages: dict[str, str] = {}
        for field, index, parse in self._columns:
            try:
                fields[field] = parse(cells[index]) if cells[index] else None
            except ValueError as error:
                messages[field] = str(error)
        if self._line_fields:
            amounts = {LINE_COLUMNS[field]: fields.pop(field, None) for field in self._line_fields}
            fields["lines"] = [
                {"kind": kind, "amount_cents": cents}
                for kind, cents in amounts.items()
                if cents is not None
            ]
        try:
            return self._row_schema.model_validate(fields, by_alias=False, by_name=True), messages
        except ValidationError as error:
            for entry in error.errors():
                field = str(entry["loc"][0])
                damage = describe_spreadsheet_damage(field, cells[self._indexes[field]])
                messages.setdefault(field, damage or describe_validation_error(entry))
            return None, messages


def format_row_error(error: RowError) -> str:
    """Return, for example, `line 14: due_date "31/02/2027" is not a valid date`."""
    column = EURO_COLUMNS.get(error.field or "", error.field)
    value = error.value
    if isinstance(value, int) and error.field in EURO_COLUMNS:
        value = str(Decimal(value).scaleb(-2))
    quoted = None if value is None else f'"{shorten_value(str(value))}"'
    return " ".join(filter(None, [f"line {error.row_number}:", column, quoted, error.message]))
