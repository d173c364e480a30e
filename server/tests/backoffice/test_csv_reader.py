from decimal import Decimal

import pytest

from favilla.backoffice.csv_import.reader import RowReader, format_row_error
from favilla.backoffice.csv_import.table import UnreadableFileError, detect_encoding
from favilla.backoffice.csv_import.values import DecimalSeparator
from favilla.backoffice.errors import RowError
from favilla.backoffice.rows import BillFileRow, MessageRow, ReadingRow, SupplyRow
from tests.backoffice.rows import BILL_HEADER, BILL_LINE, PDF

HEADER = "customer_code,point_code,month,quantity,source"
LINE = "007,00880000000701,2026-12,96.25,actual"
CLEAN_FILE = f"{HEADER}\n{LINE}\n"


@pytest.fixture
def read(tmp_path):
    """Return the rows of a file and, as text, its errors."""

    def read(content, row_schema=ReadingRow, decimal_separator=None):
        path = tmp_path / "file.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        with path.open(encoding=detect_encoding(path), newline="") as file:
            items = list(RowReader(file, tmp_path, row_schema, decimal_separator))
        return [format_row_error(item) if isinstance(item, RowError) else item[1] for item in items]

    return read


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE.replace(",", ";").replace(".", ","), id="semicolons"),
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_FILE.replace(",", " , "), id="spaces around cells"),
        pytest.param(CLEAN_FILE.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_FILE.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(CLEAN_FILE.replace(",", "\t").encode("utf-16"), id="Excel's Unicode text"),
        pytest.param(f"Customer Code,POINT-CODE, Month ,Quantity,Source\n{LINE}", id="header case"),
        pytest.param(f"customerCode,pointCode,month,quantity,source\n{LINE}", id="camel case"),
        pytest.param(f"Letture; dicembre, 2026\n\n{CLEAN_FILE}", id="title"),
        pytest.param(f"sep=,\n{CLEAN_FILE}", id="separator hint"),
        pytest.param(f"{HEADER}\n\n,,,,\n{LINE}\n  \n,,,,\n", id="empty rows"),
        pytest.param(f"{HEADER},,\n{LINE},\n", id="trailing separators"),
        pytest.param(f"note,{HEADER}\nchecked,{LINE}\n", id="extra column"),
        pytest.param(
            f"{HEADER},Note (a| b)\n{LINE},".replace(",", ";").replace("|", ","),
            id="comma in the name of an extra column",
        ),
        pytest.param(CLEAN_FILE.replace("actual", "Actual"), id="keyword case"),
    ],
)
def test_file_as_an_office_saves_it_gives_the_rows_of_a_clean_one(read, content):
    assert read(content) == [
        ReadingRow(
            customer_code="007",
            point_code="00880000000701",
            month="2026-12-01",
            quantity="96.25",
            source="actual",
        )
    ]


def test_italian_excel_export_gives_the_bill_of_the_clean_file(read):
    export = (
        "Fatture della società;;;;;;;;;;\r\n"
        "Customer Code;Point Code;Number;Issue Date;Period From;Period To;Due Date;Amount;Vat;"
        "Status;Consumption Qty\r\n"
        "00700001;IT001E00000701;E-1;06/01/2027;01/11/2026;31/12/2026;26/01/2027;1.131,40 €;"
        "11,95 €;unpaid;411\r\n"
    )
    clean_file = f"{BILL_HEADER}\n{BILL_LINE.replace('131.40', '1131.40')}"

    (bill,) = read(export.encode("cp1252"), BillFileRow)

    assert [bill] == read(clean_file, BillFileRow)
    assert bill.amount_cents == 113140


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_accent_after_megabytes_of_ascii_is_decoded(read, encoding):
    lines = [f"ALL,ascii-{index},{'x' * 9000}" for index in range(250)]
    content = "\n".join(["customer_code,reference,body", *lines, "ALL,last,Forlì: 5 €"])

    assert read(content.encode(encoding), MessageRow)[-1].body == "Forlì: 5 €"


@pytest.mark.parametrize(
    "title", ["È", "€ Forlì", "MüllerMüller", "±§¶÷¤", "伶梨糠电", "Рата", "👨\u200d💻 ✅"]
)
def test_unusual_utf8_text_is_not_taken_for_windows_1252(read, title):
    assert read(f"customer_code,reference,title\nALL,a,{title}", MessageRow)[0].title == title


def test_address_is_stored_composed_and_on_one_line(read):
    content = 'customer_code,point_code,address\n1,00880000000701,"Via  Roma 1,\nForli\u0300"'

    assert read(content, SupplyRow)[0].address == "Via Roma 1, Forlì"


@pytest.mark.parametrize(("delimiter", "expected"), [(",", "1.25"), (";", "1250")])
def test_delimiter_settles_an_ambiguous_number(read, delimiter, expected):
    content = CLEAN_FILE.replace("96.25", "1.250").replace(",", delimiter)

    assert read(content)[0].quantity == Decimal(expected)


def test_ambiguous_number_in_a_file_with_tabs_is_refused(read):
    assert read(CLEAN_FILE.replace("96.25", "1.250").replace(",", "\t")) == [
        'line 2: quantity "1.250" could be a decimal or a thousand; pass --decimal-separator'
    ]


def test_decimal_separator_option_overrides_the_delimiter(read):
    content = CLEAN_FILE.replace("96.25", "1.250").replace(",", ";")

    assert read(content, decimal_separator=DecimalSeparator.POINT)[0].quantity == Decimal("1.25")


@pytest.mark.parametrize(
    ("point_code", "cause"),
    [
        ("8.8E+11", "is in scientific notation, in which a spreadsheet drops digits"),
        ("880000000701", "has 12 of 14 digits, as when a spreadsheet drops leading zeros"),
    ],
)
def test_pdr_that_a_spreadsheet_damaged_is_refused_with_its_cause(read, point_code, cause):
    assert read(CLEAN_FILE.replace("00880000000701", point_code)) == [
        f'line 2: point_code "{point_code}" {cause}; export the column as text'
    ]


def test_every_invalid_cell_of_a_row_is_reported(read):
    assert read(f"{HEADER}\n,00880000000701,15/12/2026,-1,actual") == [
        "line 2: customer_code is required",
        'line 2: month "15/12/2026" is not the first day of a month',
        'line 2: quantity "-1" should be greater than or equal to 0',
    ]


def test_line_number_counts_titles_and_line_breaks_inside_cells(read):
    content = 'Title\ncustomer_code,reference,body\nALL,a,"two\nlines"\n,b,text\n'

    assert read(content, MessageRow)[1] == "line 5: customer_code is required"


@pytest.mark.parametrize(("line", "cell_count"), [(LINE.replace(".", ","), 6), (LINE[:-9], 4)])
def test_row_that_does_not_fit_the_header_is_refused(read, line, cell_count):
    assert read(f"{HEADER}\n{line}") == [
        f"line 2: has {cell_count} cells, but the header has 5 columns"
    ]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        pytest.param("", "has no header", id="empty"),
        pytest.param(
            "customer_code,month\n1,2026-12",
            "with point_code, quantity, source in",
            id="missing column",
        ),
        pytest.param(f"{HEADER},month\n", "has the column month more than once", id="repeated"),
        pytest.param(f'{HEADER}\n"{LINE}\n{LINE}', "line 2 has unbalanced quotes", id="open quote"),
        pytest.param(f"{HEADER}\n{'x' * 70_000}", "line 2 reaches the limit", id="long line"),
        pytest.param(',"a' * 20_000, "has no header", id="line of quotes"),
        pytest.param(b"PK\x03\x04\x81\x8d\xff", "save it as CSV", id="workbook"),
    ],
)
def test_file_that_is_not_a_table_is_refused_with_its_cause(read, content, message):
    with pytest.raises(UnreadableFileError, match=message):
        read(content)


def test_file_of_another_kind_is_refused(read):
    with pytest.raises(UnreadableFileError, match="no known column besides customer_code, point_"):
        read(CLEAN_FILE, SupplyRow)


def test_line_columns_become_the_lines_of_the_bill(read):
    content = f"{BILL_HEADER},line_vat,line_bonus,line_fixed\n{BILL_LINE},11.95,-5,"

    (bill,) = read(content, BillFileRow)

    assert [(line.kind, line.amount_cents) for line in bill.lines] == [
        ("vat", 1195),
        ("bonus", -500),
    ]


def test_pdf_file_may_use_windows_separators(read, tmp_path):
    (tmp_path / "pdf").mkdir()
    (tmp_path / "pdf/E-1.pdf").write_bytes(PDF)

    (bill,) = read(f"{BILL_HEADER},pdf_file\n{BILL_LINE},pdf\\E-1.pdf", BillFileRow)

    assert bill.pdf_file.source_path.endswith("pdf/E-1.pdf")


@pytest.mark.parametrize(
    ("pdf_file", "message"),
    [
        ("../other.pdf", "is outside the directory of the CSV file"),
        ("link.pdf", "is outside the directory of the CSV file"),
        ("missing.pdf", "cannot be read: No such file or directory"),
        ("loop.pdf", "cannot be read: Too many levels of symbolic links"),
        ("file.csv", "is not a PDF"),
    ],
)
def test_unusable_pdf_file_is_refused(read, tmp_path, pdf_file, message):
    (tmp_path / "link.pdf").symlink_to(tmp_path.parent / "other.pdf")
    (tmp_path / "loop.pdf").symlink_to("loop.pdf")

    assert read(f"{BILL_HEADER},pdf_file\n{BILL_LINE},{pdf_file}", BillFileRow) == [
        f'line 2: pdf_file "{pdf_file}" {message}'
    ]
