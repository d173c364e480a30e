from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from tests.support.factories import create_reading, create_supply


async def test_reading_has_every_field(client, session, account):
    reading = await create_reading(
        session,
        await create_supply(session, account),
        quantity=Decimal("61.4"),
        received_at=datetime(2026, 11, 10, 6, tzinfo=UTC),
        coverage_end_date=date(2026, 11, 9),
        f1_quantity=Decimal("61.4"),
        f2_quantity=Decimal(0),
    )

    assert (await client.get("/readings")).json()["items"] == [
        {
            "id": str(reading.id),
            "supplyId": str(reading.supply_id),
            "month": "2026-11-01",
            "quantity": 61.4,
            "unit": "kWh",
            "source": "actual",
            "receivedAt": "2026-11-10T06:00:00Z",
            "coverageEndDate": "2026-11-09",
            "f1Quantity": 61.4,
            "f2Quantity": 0,
            "f3Quantity": None,
        }
    ]


async def test_supply_filter_keeps_one_supply_with_its_unit(client, session, account):
    gas = await create_supply(session, account, commodity="gas")
    await create_reading(session, gas)
    await create_reading(session, await create_supply(session, account))

    response = await client.get(f"/readings?supplyId={gas.id}")

    assert [reading["unit"] for reading in response.json()["items"]] == ["Sm3"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", ["2026-03-01", "2026-02-01", "2026-01-01"]),
        ("from=2026-02-01", ["2026-03-01", "2026-02-01"]),
        ("to=2026-02-01", ["2026-02-01", "2026-01-01"]),
        ("from=2026-02-15&to=2026-02-20", ["2026-02-01"]),
    ],
)
async def test_range_includes_the_months_of_both_ends(client, session, account, query, expected):
    supply = await create_supply(session, account)
    for month in (2, 1, 3):
        await create_reading(session, supply, month=date(2026, month, 1))

    response = await client.get(f"/readings?{query}")

    assert [reading["month"] for reading in response.json()["items"]] == expected
