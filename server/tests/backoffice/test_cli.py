import json
from pathlib import Path
from uuid import uuid4

import pytest

from dev.server.database import create_temporary_database
from dev.server.processes import find_free_port
from favilla.backoffice.pdf_storage import store_pdf
from tests.backoffice.rows import BILL_HEADER, BILL_LINE, CUSTOMER_CODE, PDF, PDR, POD
from tests.support import factories

pytestmark = [pytest.mark.commits, pytest.mark.usefixtures("supply")]

EXAMPLES_DIRECTORY = Path(__file__).parents[3] / "docs/examples"
BILL_FILE = f"{BILL_HEADER}\n{BILL_LINE}\n"
BILL_ARGUMENTS = (CUSTOMER_CODE, POD, "E-1", 2027)
READING_HEADER = "customer_code,point_code,month,quantity,source"
READING_FILE = f"{READING_HEADER}\n{CUSTOMER_CODE},{POD},2020-01,199,actual\n"


@pytest.fixture
def pdf_path(tmp_path):
    path = tmp_path / "E-1.pdf"
    path.write_bytes(PDF)
    return path


@pytest.fixture
def read_bill_pdf(query, settings):
    async def read_bill_pdf():
        ((path,),) = await query("SELECT pdf_path FROM bill")
        return path and (settings.pdf_directory / path).read_bytes()

    return read_bill_pdf


async def test_import_prints_a_summary(import_csv):
    result = await import_csv("readings", READING_FILE)

    assert (result.exit_code, result.stdout) == (
        0,
        "readings.csv: 1 created, 0 updated, 0 unchanged.\n",
    )


async def test_dry_run_counts_but_writes_nothing(import_csv, pdf_path, query, settings):
    result = await import_csv("bills", f"{BILL_HEADER},pdf_file\n{BILL_LINE},E-1.pdf", "--dry-run")

    assert "1 created" in result.stdout
    assert await query("SELECT id FROM bill") == list(settings.pdf_directory.iterdir()) == []


async def test_errors_of_cells_and_of_references_are_listed_by_line(import_csv):
    lines = [
        BILL_LINE.replace(POD, PDR),
        BILL_LINE.replace("2027-01-26", "2027-02-31"),
        BILL_LINE.replace("E-1", "E-2"),
    ]

    result = await import_csv("bills", "\n".join([BILL_HEADER, *lines]))

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [
        "Nothing was written. Errors:",
        f'bills.csv line 2: point_code "{PDR}" is not a published supply of this customer',
        (
            'bills.csv line 3: due_date "2027-02-31" is not a valid date '
            "(2026-12-31, or day first as 31/12/2026)"
        ),
    ]


async def test_error_quotes_an_amount_in_euros(import_csv):
    result = await import_csv("bills", f"{BILL_HEADER},line_fixed\n{BILL_LINE},20")

    assert 'line 2: amount "131.40" is not the sum of the bill\'s lines' in result.stderr


async def test_only_the_first_50_errors_are_listed(import_csv):
    result = await import_csv("readings", READING_HEADER + f"\n1,{POD},2020-01,x,actual" * 60)

    assert result.stderr.count("is not a number") == 50


async def test_damage_late_in_a_file_keeps_the_earlier_rows_out(import_csv, query):
    result = await import_csv("readings", f'{READING_FILE}"open quote')

    assert (result.exit_code, await query("SELECT id FROM reading")) == (1, [])


async def test_misspelled_column_is_named(import_csv):
    result = await import_csv("bills", f"{BILL_HEADER},paid_amonut\n{BILL_LINE},")

    assert result.stderr == "bills.csv: ignoring unknown columns: paid_amonut\n"


async def test_control_sequence_in_a_cell_is_printed_as_text(import_csv):
    result = await import_csv("readings", READING_FILE.replace("199", "\x1b[2J[bold]"))

    assert r'quantity "\u001b[2J[bold]" is not a number' in result.stderr


async def test_payment_reversal_needs_its_option(import_csv):
    await import_csv("bills", BILL_FILE.replace("unpaid", "paid"))

    refused = await import_csv("bills", BILL_FILE)
    allowed = await import_csv("bills", BILL_FILE, "--allow-payment-reversal")

    assert (refused.exit_code, allowed.exit_code) == (1, 0)


@pytest.mark.usefixtures("pdf_path")
async def test_empty_pdf_file_keeps_the_imported_pdf(import_csv, read_bill_pdf):
    await import_csv("bills", f"{BILL_HEADER},pdf_file\n{BILL_LINE},E-1.pdf")

    await import_csv("bills", f"{BILL_HEADER},pdf_file\n{BILL_LINE},")

    assert await read_bill_pdf() == PDF


async def test_import_of_a_changed_pdf_removes_the_old_file(import_csv, pdf_path, settings):
    content = f"{BILL_HEADER},pdf_file\n{BILL_LINE},E-1.pdf"
    await import_csv("bills", content)
    pdf_path.write_bytes(b"%PDF-2.0")

    await import_csv("bills", content)

    assert [path.read_bytes() for path in settings.pdf_directory.glob("*/*")] == [b"%PDF-2.0"]


@pytest.mark.usefixtures("pdf_path")
async def test_prune_keeps_the_pdf_of_a_bill(import_csv, run_cli, read_bill_pdf):
    await import_csv("bills", f"{BILL_HEADER},pdf_file\n{BILL_LINE},E-1.pdf")

    await run_cli("pdf", "prune")

    assert await read_bill_pdf() == PDF


async def test_prune_keeps_the_pdfs_of_another_database(run_cli, settings):
    path = settings.pdf_directory / str(uuid4()) / "bill.pdf"
    store_pdf(path, PDF)

    await run_cli("pdf", "prune")

    assert path.exists()


async def test_pdf_is_uploaded_by_the_key_of_its_bill(import_csv, run_cli, pdf_path, read_bill_pdf):
    await import_csv("bills", BILL_FILE)

    await run_cli("pdf", "upload", *BILL_ARGUMENTS, pdf_path)

    assert await read_bill_pdf() == PDF


@pytest.mark.usefixtures("pdf_path")
async def test_pdf_is_deleted_by_the_key_of_its_bill(import_csv, run_cli, read_bill_pdf):
    await import_csv("bills", f"{BILL_HEADER},pdf_file\n{BILL_LINE},E-1.pdf")

    await run_cli("pdf", "delete", *BILL_ARGUMENTS)

    assert await read_bill_pdf() is None


@pytest.mark.parametrize(
    ("table", "content", "key"),
    [
        ("bill", BILL_FILE, BILL_ARGUMENTS),
        ("reading", READING_FILE, (CUSTOMER_CODE, POD, "01/2020")),
        ("message", "reference,customer_code,title,body\nworks,ALL,Title,Body", ("works", "ALL")),
    ],
    ids=["bill", "reading", "message"],
)
async def test_record_is_deleted_by_its_key(import_csv, run_cli, query, table, content, key):
    await import_csv(f"{table}s", content)

    result = await run_cli("delete", table, *key)

    assert (result.exit_code, await query(f"SELECT id FROM {table}")) == (0, [])


async def test_unknown_key_is_named(run_cli):
    result = await run_cli("delete", "bill", *BILL_ARGUMENTS)

    assert result.stderr == (
        f'Error: customer "{CUSTOMER_CODE}" has no bill "E-1" issued in 2027 on "{POD}"\n'
    )


async def test_listed_edit_holds_the_customers_text_unchanged(run_cli, client):
    await client.patch("/profile", json={"lastName": "=[red]Forlì\x9b"})

    result = await run_cli("profile-edits", "list")

    assert json.loads(result.stdout)["value"] == "=[red]Forlì\x9b"
    assert "\x9b" not in result.stdout


@pytest.mark.parametrize(
    ("queue", "action", "key"),
    [
        ("profile-edits", "acknowledge", "id"),
        ("self-readings", "acknowledge", "id"),
        ("deletion-requests", "complete", "customerCode"),
    ],
)
async def test_listed_item_can_be_closed(run_cli, client, session, supply, queue, action, key):
    await client.patch("/profile", json={"lastName": "Bianchi"})
    await client.post("/deletion-request")
    await factories.create_self_reading(session, supply)
    item = json.loads((await run_cli(queue, "list")).stdout)

    await run_cli(queue, action, item[key])

    assert (await run_cli(queue, "list")).stdout == ""


async def test_unlink_and_enable_registration_toggle_the_block(run_cli, query):
    states = []
    for command in ("unlink", "enable-registration"):
        await run_cli("customers", command, CUSTOMER_CODE)
        states += await query("SELECT registration_blocked FROM account")

    assert states == [(True,), (False,)]


async def test_missing_setting_is_named(run_cli):
    result = await run_cli("profile-edits", "list", PDF_DIRECTORY=None)

    assert result.stderr == "Invalid settings. PDF_DIRECTORY: Field required\n"


async def test_command_needs_no_secret_and_no_delivery_setting(run_cli, environment):
    unset = dict.fromkeys(environment.keys() - {"DATABASE_URL", "REDIS_URL", "PDF_DIRECTORY"})

    assert (await run_cli("profile-edits", "list", **unset)).exit_code == 0


async def test_unreachable_database_is_one_line(run_cli):
    result = await run_cli(
        "migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/none"
    )

    (line,) = result.stderr.splitlines()
    assert line.startswith("The database at DATABASE_URL is not available")


async def test_migrate_prepares_the_database_that_other_commands_asked_for(run_cli):
    with create_temporary_database(migrated=False) as url:
        before = await run_cli("profile-edits", "list", DATABASE_URL=url)
        await run_cli("migrate", DATABASE_URL=url)
        after = await run_cli("profile-edits", "list", DATABASE_URL=url)

    assert "run `favilla migrate`" in before.stderr
    assert after.exit_code == 0


async def test_import_succeeds_while_redis_is_down(run_cli, tmp_path):
    path = tmp_path / "readings.csv"
    path.write_text(READING_FILE)

    result = await run_cli(
        "import", "readings", path, REDIS_URL=f"redis://127.0.0.1:{find_free_port()}"
    )

    assert result.exit_code == 0


async def test_example_files_of_the_manual_import(run_cli):
    files = [
        ("customers", "customers.csv"),
        ("supplies", "supplies.csv"),
        ("bills", "bills.csv"),
        ("bills", "payments.csv"),
        ("readings", "readings.csv"),
        ("messages", "messages.csv"),
    ]

    results = [await run_cli("import", kind, EXAMPLES_DIRECTORY / name) for kind, name in files]

    assert [(result.exit_code, result.stderr) for result in results] == [(0, "")] * 6
