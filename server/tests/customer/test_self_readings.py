import asyncio
from datetime import UTC, date, datetime

import pytest

from tests.support.factories import create_self_reading, create_supply

WINDOW_FROM = date(2027, 1, 10)


@pytest.fixture(autouse=True)
def _inside_the_window(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=UTC))


@pytest.fixture
async def supply(session, account):
    return await create_supply(
        session,
        account,
        self_reading_from=WINDOW_FROM,
        self_reading_to=date(2027, 1, 15),
        meter_digits=5,
        last_meter_value=1000,
        last_meter_date=date(2026, 11, 30),
    )


@pytest.fixture
def submit(client, supply):
    return lambda value: client.put(f"/supplies/{supply.id}/self-reading", json={"value": value})


@pytest.fixture
async def acknowledged_reading(session, supply):
    acknowledged_at = datetime(2027, 1, 11, 8, tzinfo=UTC)
    return await create_self_reading(
        session, supply, window_from=WINDOW_FROM, value=1200, acknowledged_at=acknowledged_at
    )


async def list_values(client):
    return [reading["value"] for reading in (await client.get("/self-readings")).json()["items"]]


async def test_submitted_value_joins_the_history(client, submit):
    response = await submit(1200)

    assert response.json()["windowFrom"] == "2027-01-10"
    assert (await client.get("/self-readings")).json()["items"] == [response.json()]


@pytest.mark.commits
async def test_concurrent_retries_create_no_duplicate(client, submit):
    responses = await asyncio.gather(submit(1200), submit(1200), submit(1200))

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert await list_values(client) == [1200]


async def test_correction_replaces_the_value_even_downwards(client, submit):
    await submit(2100)

    await submit(1200)

    assert await list_values(client) == [1200]


async def test_retry_keeps_the_acknowledgement(submit, acknowledged_reading):
    assert (await submit(1200)).json()["acknowledgedAt"] == "2027-01-11T08:00:00Z"


async def test_correction_needs_a_new_acknowledgement(submit, acknowledged_reading):
    correction = (await submit(1201)).json()

    assert correction["acknowledgedAt"] is None
    assert correction["id"] != str(acknowledged_reading.id)


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-01-09T23:59+01:00", 409),
        ("2027-01-10T00:00+01:00", 200),
        ("2027-01-15T23:59+01:00", 200),
        ("2027-01-16T00:00+01:00", 409),
    ],
)
async def test_window_includes_both_of_its_rome_dates(submit, time_machine, instant, expected):
    time_machine.move_to(datetime.fromisoformat(instant))

    assert (await submit(1200)).status_code == expected


@pytest.mark.parametrize(
    "fields", [{"status": "closed"}, {"self_reading_from": None, "self_reading_to": None}]
)
async def test_closed_or_remotely_read_supply_takes_no_reading(submit, session, supply, fields):
    supply.sqlmodel_update(fields)
    await session.commit()

    assert (await submit(1200)).json()["code"] == "self_reading_window_closed"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (999, "below_last_reading"),
        (100_000, "too_long"),
        (-1, "invalid"),
        (1200.5, "invalid"),
        (True, "invalid"),
    ],
)
async def test_impossible_value_is_refused(submit, value, expected):
    assert (await submit(value)).json()["fields"] == {"value": expected}


@pytest.mark.parametrize("value", [1000, 99_999])
async def test_unchanged_and_full_registers_are_accepted(submit, value):
    assert (await submit(value)).json()["value"] == value


@pytest.mark.parametrize(
    ("submitted_at", "expected"), [("2026-11-30T23:30+01:00", 200), ("2026-12-01T00:30+01:00", 422)]
)
async def test_earlier_self_reading_is_a_minimum_until_the_supplier_has_a_later_value(
    submit, session, supply, submitted_at, expected
):
    await create_self_reading(
        session, supply, value=1500, submitted_at=datetime.fromisoformat(submitted_at)
    )

    assert (await submit(1400)).status_code == expected


async def test_replaced_meter_starts_again_from_the_suppliers_value(submit, session, supply):
    submitted_at = datetime(2026, 12, 10, tzinfo=UTC)
    await create_self_reading(session, supply, value=99_950, submitted_at=submitted_at)
    supply.sqlmodel_update({"last_meter_value": 0, "last_meter_date": date(2026, 12, 20)})
    await session.commit()

    assert (await submit(35)).status_code == 200
