"""Reads a delimited text file as a header and a stream of numbered records."""

import csv
import re
from collections.abc import Collection, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from itertools import islice
from pathlib import Path
from typing import TextIO

import chardet

from favilla.backoffice.limits import MAX_LINE_LENGTH

ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252"]
SAMPLE_LINE_COUNT = 1_000
DELIMITERS = ",;\t"
MAX_HEADER_LINE = 20


class UnreadableFileError(Exception):
    """The file is not a table, so no row of it can be trusted."""


@dataclass(frozen=True)
class Table:
    delimiter: str
    column_names: list[str]
    records: Iterator[tuple[int, list[str]]]
    """Line number and stripped cells of each record that has a value."""


def detect_encoding(path: Path) -> str:
    # Only the lines that are not ASCII are held in memory: the first accent may be anywhere.
    with path.open("rb") as file:
        sample = b"".join(islice((line for line in file if not line.isascii()), SAMPLE_LINE_COUNT))
    encoding = chardet.detect(sample, include_encodings=ENCODINGS)["encoding"]
    if encoding is None:
        raise UnreadableFileError("is not UTF-8 or Windows-1252 text; save it as CSV")
    return encoding


def read_table(file: TextIO, mandatory_columns: Collection[str]) -> Table:
    """Skip any title lines: the header is the first line that names all `mandatory_columns`."""
    lines = read_lines(file)
    fewest_missing = list(mandatory_columns)
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), 1):
        delimiter, column_names = split_header(line)
        missing_columns = [name for name in mandatory_columns if name not in column_names]
        if not missing_columns:
            return Table(delimiter, column_names, read_records(lines, delimiter, line_number))
        fewest_missing = min(fewest_missing, missing_columns, key=len)
    raise UnreadableFileError(
        f"has no header with {', '.join(fewest_missing)} in its first {MAX_HEADER_LINE} lines"
    )


def read_lines(file: TextIO) -> Iterator[str]:
    try:
        for line_number, line in enumerate(iter(partial(file.readline, MAX_LINE_LENGTH), ""), 1):
            if len(line) == MAX_LINE_LENGTH:
                raise UnreadableFileError(
                    f"line {line_number} reaches the limit of {MAX_LINE_LENGTH:,} characters"
                )
            yield line
    except UnicodeError as error:
        raise UnreadableFileError(f"has undecodable text; save it as CSV ({error})") from error


def split_header(line: str) -> tuple[str, list[str]]:
    """Return the delimiter of `line` and its cells in snake case, up to the last named one."""
    sniffer = csv.Sniffer()
    # By default a comma wins, even the one in `month;quantity;Note (a, b)`.
    sniffer.preferred = sorted(DELIMITERS, key=line.count, reverse=True)
    with suppress(csv.Error):
        # The sniffer's search for a quote character takes minutes on a long line of quotes.
        delimiter = sniffer.sniff(re.sub("[\"']", "", line), DELIMITERS).delimiter
        cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
        names = [normalize_column_name(cell) for cell in cells]
        while names and not names[-1]:
            names.pop()
        return delimiter, names
    return "", []


def normalize_column_name(cell: str) -> str:
    words = re.sub(r"(?<=[a-z0-9])(?=[A-Z])", " ", cell).lower()
    return "_".join(re.findall(r"[^\W_]+", words))


def read_records(
    lines: Iterator[str], delimiter: str, header_line_number: int
) -> Iterator[tuple[int, list[str]]]:
    # Without strict, an unclosed quote would turn the rest of the file into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = header_line_number + 1
    try:
        for record in reader:
            cells = [cell.strip() for cell in record]
            if any(cells):
                yield line_number, cells
            line_number = header_line_number + reader.line_num + 1
    except csv.Error as error:
        raise UnreadableFileError(f"line {line_number} has unbalanced quotes ({error})") from error
