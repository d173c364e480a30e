import pytest

from tests.backoffice.rows import PDR, build_reading
from tests.support.factories import create_supply

pytestmark = pytest.mark.usefixtures("supply")

BANDS = {"f1Quantity": 62, "f2Quantity": 60, "f3Quantity": 77}


@pytest.mark.parametrize(
    ("first_source", "second_source", "expected"),
    [
        ("estimated", "actual", (95, "actual")),
        ("actual", "actual", (95, "actual")),
        ("estimated", "estimated", (95, "estimated")),
        ("actual", "estimated", (120, "actual")),
    ],
)
async def test_reading_is_replaced_unless_an_estimate_follows_an_actual_one(
    publish, query, first_source, second_source, expected
):
    await publish("readings", build_reading(quantity=120, source=first_source))

    await publish("readings", build_reading(quantity=95, source=second_source))

    assert await query("SELECT quantity, source FROM reading") == [expected]


async def test_unchanged_reading_keeps_the_time_it_was_received(publish, query):
    await publish("readings", build_reading(quantity=61.4))
    await query("UPDATE reading SET received_at = '2026-01-01' RETURNING id")

    await publish("readings", build_reading(quantity="61.400"))

    assert await query("SELECT received_at = '2026-01-01' FROM reading") == [(True,)]


async def test_same_quantity_keeps_absent_coverage_and_bands(publish):
    await publish("readings", build_reading(coverageEndDate="2026-12-09", **BANDS))

    assert (await publish("readings", build_reading()))["unchanged"] == 1


async def test_new_quantity_drops_the_coverage_and_bands_of_the_old_one(publish, query):
    await publish("readings", build_reading(coverageEndDate="2026-12-09", **BANDS))

    await publish("readings", build_reading(quantity=640))

    assert await query("SELECT coverage_end_date, f1_quantity FROM reading") == [(None, None)]


async def test_bands_reach_the_customer(publish, client):
    await publish("readings", build_reading(**BANDS))

    (reading,) = (await client.get("/readings")).json()["items"]
    assert {name: reading[name] for name in BANDS} == BANDS


async def test_gas_has_no_bands(get_rejections, session, account):
    await create_supply(session, account, commodity="gas", point_code=PDR)

    rejections = await get_rejections("readings", build_reading(pointCode=PDR, **BANDS))

    assert rejections == ["f1Quantity is given for gas, which has no time bands"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"quantity": -1}, "quantity should be greater than or equal to 0"),
        ({"quantity": 0.0001}, "quantity should have no more than 3 decimal places"),
        ({"month": "2026-12-15"}, "month is not the first day of a month"),
        ({"coverageEndDate": "2027-01-01"}, "coverageEndDate is not in the month of the reading"),
        (BANDS | {"f3Quantity": None}, "f3Quantity is required with f1Quantity and f2Quantity"),
        (BANDS | {"f3Quantity": 80}, "quantity is not the sum of the three time bands"),
    ],
)
async def test_invalid_reading_is_refused(get_rejections, fields, expected):
    assert await get_rejections("readings", build_reading(**fields)) == [expected]


async def test_reading_of_a_future_month_is_refused(get_rejections):
    rejections = await get_rejections("readings", build_reading(month="2172-01-01"))

    assert rejections == ["month has not started yet"]


async def test_trailing_zeros_of_a_quantity_are_ignored(publish, query):
    await publish("readings", build_reading(quantity=f"200.{'0' * 20_000}"))

    assert await query("SELECT quantity FROM reading") == [(200,)]
