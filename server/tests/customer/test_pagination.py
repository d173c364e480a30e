from base64 import urlsafe_b64encode
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import event

from tests.support import factories

SAME_INSTANT = datetime(2026, 12, 1, 8, 0, 0, 123456, tzinfo=UTC)

OUT_OF_RANGE_CURSOR = urlsafe_b64encode(
    b'["0001-01-01T00:00+05:00", "00000000-0000-0000-0000-000000000000"]'
).decode()

each_list = pytest.mark.parametrize(
    "path", ["/supplies", "/bills", "/readings", "/messages", "/self-readings"]
)


async def add_rows_with_equal_sort_values(session, account, row_count):
    for _ in range(row_count):
        supply = await factories.create_supply(session, account)
        await factories.create_bill(session, supply)
        await factories.create_reading(session, supply)
        await factories.create_self_reading(session, supply, submitted_at=SAME_INSTANT)
        await factories.create_message(session, account, sent_at=SAME_INSTANT)


async def fetch_pages(client, path, limit):
    pages = [(await client.get(path, params={"limit": limit})).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append((await client.get(path, params={"limit": limit, "cursor": cursor})).json())
    return [page["items"] for page in pages]


@each_list
async def test_pages_hold_each_row_once(client, session, account, path):
    await add_rows_with_equal_sort_values(session, account, 4)

    pages = await fetch_pages(client, path, limit=2)

    assert [len(page) for page in pages] == [2, 2]
    assert len({item["id"] for page in pages for item in page}) == 4


async def test_new_row_does_not_shift_the_next_page(client, session, account):
    supply = await factories.create_supply(session, account)
    for month in (1, 2):
        await factories.create_bill(session, supply, issue_date=date(2026, month, 1))
    cursor = (await client.get("/bills?limit=1")).json()["nextCursor"]
    await factories.create_bill(session, supply, issue_date=date(2026, 3, 1))

    response = await client.get("/bills", params={"cursor": cursor})

    assert [bill["issueDate"] for bill in response.json()["items"]] == ["2026-01-01"]


@pytest.mark.parametrize(
    "cursor",
    ["è", "bm90IGpzb24=", OUT_OF_RANGE_CURSOR],
    ids=["not base64", "not JSON", "instant out of range"],
)
async def test_damaged_cursor_is_refused(client, cursor):
    response = await client.get("/messages", params={"cursor": cursor})

    assert response.json()["fields"] == {"cursor": "invalid"}


@pytest.mark.parametrize(("limit", "expected"), [(0, 422), (500, 200), (501, 422)])
async def test_limit_is_between_1_and_500(client, limit, expected):
    assert (await client.get("/bills", params={"limit": limit})).status_code == expected


@each_list
@pytest.mark.parametrize("row_count", [1, 12])
async def test_list_runs_two_queries_whatever_its_length(client, session, account, path, row_count):
    await add_rows_with_equal_sort_values(session, account, row_count)
    statements = []
    event.listen(session.get_bind(), "before_execute", lambda *call: statements.append(call))

    response = await client.get(path)

    assert (len(response.json()["items"]), len(statements)) == (row_count, 2)
