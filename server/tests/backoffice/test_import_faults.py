"""Imports in their own processes. The test holds a lock to stop them at a known step."""

import asyncio
import os
import sys
from pathlib import Path

import pytest
from sqlalchemy import text

from favilla.backoffice.sql import acquire_publishing_lock
from tests.backoffice.rows import BILL_HEADER, BILL_LINE, PDF

pytestmark = pytest.mark.commits

CLI_PATH = Path(sys.executable).with_name("favilla")
COUNTS = "SELECT (SELECT count(*) FROM bill), (SELECT count(*) FROM message), count(*) FROM outbox"
BILL_COUNT = 200


@pytest.fixture
def start_import(supply, environment, tmp_path):
    (tmp_path / "bill.pdf").write_bytes(PDF)

    async def start_import(numbers):
        line = BILL_LINE.replace("2027-01-26", "2199-01-26")
        lines = [f"{line.replace('E-1', f'E-{number}')},bill.pdf" for number in numbers]
        path = tmp_path / f"from-{numbers[0]}.csv"
        path.write_text("\n".join([f"{BILL_HEADER},pdf_file", *lines]))
        return await asyncio.create_subprocess_exec(
            CLI_PATH, "import", "bills", path, env=os.environ | environment
        )

    return start_import


async def wait_until_blocked(query, process_count):
    blocked = """SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'"""
    async with asyncio.timeout(120):
        while len(await query(blocked)) < process_count:  # noqa: ASYNC110
            await asyncio.sleep(0.05)


@pytest.fixture
async def killed_import(start_import, session, query):
    """Kill an import that has written its bills and messages, and is about to add the pushes."""
    await session.exec(text("LOCK TABLE outbox"))
    process = await start_import(range(BILL_COUNT))
    await wait_until_blocked(query, 1)
    process.kill()
    await process.wait()
    await session.rollback()


@pytest.mark.usefixtures("killed_import")
async def test_killed_import_leaves_no_row_pdf_or_push(query, settings):
    assert await query(COUNTS) == [(0, 0, 0)]
    assert list(settings.pdf_directory.iterdir()) == []


@pytest.mark.usefixtures("killed_import")
async def test_killed_import_can_be_run_again(start_import, query):
    process = await start_import(range(BILL_COUNT))

    assert (await process.wait(), await query(COUNTS)) == (0, [(200, 200, 200)])


async def test_two_imports_in_opposite_order_neither_deadlock_nor_duplicate(
    start_import, session, query
):
    await acquire_publishing_lock(session)
    processes = [
        await start_import(range(BILL_COUNT)),
        await start_import(range(BILL_COUNT - 1, -1, -1)),
    ]
    await wait_until_blocked(query, 2)

    await session.rollback()

    assert [await process.wait() for process in processes] == [0, 0]
    assert await query(COUNTS) == [(200, 200, 200)]


async def test_import_that_fails_while_storing_pdfs_publishes_nothing(
    start_import, query, settings, supply
):
    (settings.pdf_directory / str(supply.id)).write_text("a file where the directory belongs")

    process = await start_import(range(BILL_COUNT))

    assert (await process.wait(), await query(COUNTS)) == (1, [(0, 0, 0)])
