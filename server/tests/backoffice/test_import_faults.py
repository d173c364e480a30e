"""Imports that are killed, race or take long. A lock or a named pipe stops them at a known step."""

import asyncio
import os
import sys
from pathlib import Path

import pytest
from sqlalchemy import text

from dev.server.processes import wait_until
from favilla.backoffice.http.dependencies import MAX_CONCURRENT_REQUESTS
from favilla.backoffice.sql import acquire_publishing_lock
from favilla.core.database import POOL_SIZE
from tests.backoffice.rows import BILL_HEADER, BILL_LINE, PDF, build_bill
from tests.support.locks import wait_until_blocked

pytestmark = pytest.mark.commits

CLI_PATH = Path(sys.executable).with_name("favilla")
COUNTS = "SELECT (SELECT count(*) FROM bill), (SELECT count(*) FROM message), count(*) FROM outbox"
BILL_COUNT = 200


@pytest.fixture
def start_import(supply, environment, tmp_path):
    (tmp_path / "bill.pdf").write_bytes(PDF)

    async def start_import(numbers, last_pdf_name="bill.pdf"):
        line = BILL_LINE.replace("2027-01-26", "2199-01-26")
        lines = [f"{line.replace('E-1', f'E-{number}')},bill.pdf" for number in numbers]
        lines[-1] = lines[-1].replace("bill.pdf", last_pdf_name)
        path = tmp_path / f"from-{numbers[0]}.csv"
        path.write_text("\n".join([f"{BILL_HEADER},pdf_file", *lines]))
        return await asyncio.create_subprocess_exec(
            CLI_PATH, "import", "bills", path, env=os.environ | environment
        )

    return start_import


@pytest.fixture
async def killed_import(start_import, settings, tmp_path):
    """Kill an import that has written its rows and one PDF, and waits to read the last PDF."""
    last_pdf = tmp_path / "last.pdf"
    os.mkfifo(last_pdf)
    process = await start_import(range(BILL_COUNT), last_pdf.name)
    # The pipe delivers the PDF to the validation, and then nothing to the copy.
    await asyncio.to_thread(last_pdf.write_bytes, PDF)
    await asyncio.to_thread(wait_until, lambda: list(settings.pdf_directory.glob("*/*.pdf")))
    process.kill()
    await process.wait()


@pytest.mark.usefixtures("killed_import")
async def test_killed_import_leaves_no_row_or_push(query):
    assert await query(COUNTS) == [(0, 0, 0)]


@pytest.mark.usefixtures("killed_import")
async def test_pdf_of_a_killed_import_is_pruned(run_cli, settings):
    await run_cli("pdf", "prune")

    assert list(settings.pdf_directory.glob("*/*")) == []


@pytest.mark.usefixtures("killed_import")
async def test_killed_import_can_be_run_again(start_import, query):
    process = await start_import(range(BILL_COUNT))

    assert (await process.wait(), await query(COUNTS)) == (0, [(200, 200, 200)])


async def test_two_imports_in_opposite_order_neither_deadlock_nor_duplicate(
    start_import, session, database, query
):
    await acquire_publishing_lock(session)
    processes = [
        await start_import(range(BILL_COUNT)),
        await start_import(range(BILL_COUNT - 1, -1, -1)),
    ]
    await wait_until_blocked(database, 2)

    await session.rollback()

    assert [await process.wait() for process in processes] == [0, 0]
    assert await query(COUNTS) == [(200, 200, 200)]


async def test_import_that_fails_while_storing_pdfs_publishes_nothing(
    start_import, query, settings, supply
):
    (settings.pdf_directory / str(supply.id)).write_text("a file where the directory belongs")

    process = await start_import(range(BILL_COUNT))

    assert (await process.wait(), await query(COUNTS)) == (1, [(0, 0, 0)])


async def test_pdf_that_changes_after_its_check_stops_the_import(
    start_import, session, database, query, tmp_path
):
    await acquire_publishing_lock(session)
    process = await start_import(range(BILL_COUNT))
    await wait_until_blocked(database, 1)

    (tmp_path / "bill.pdf").write_bytes(b"not a PDF")
    await session.rollback()

    assert (await process.wait(), await query(COUNTS)) == (1, [(0, 0, 0)])


async def test_batches_that_wait_for_an_import_leave_connections_to_customers(
    supply, session, publish, database, client
):
    await acquire_publishing_lock(session)
    batches = asyncio.gather(*(publish("bills", build_bill()) for _ in range(POOL_SIZE)))
    await wait_until_blocked(database, MAX_CONCURRENT_REQUESTS)

    response = await client.patch("/profile", json={"phone": "123456"})

    await session.rollback()
    await batches
    assert response.status_code == 200


async def test_only_a_customers_write_stops_waiting_for_an_import(
    supply, session, backoffice, database, client
):
    await acquire_publishing_lock(session)
    await session.exec(text("SELECT FROM account FOR UPDATE"))
    batch = asyncio.create_task(backoffice.post("/bills", json=[build_bill()]))
    await wait_until_blocked(database, 1)

    response = await client.patch("/profile", json={"language": "en"})

    await session.rollback()
    assert (response.status_code, (await batch).status_code) == (503, 200)
