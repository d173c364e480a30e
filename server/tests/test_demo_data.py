from datetime import UTC, datetime

import pytest
import time_machine
from sqlmodel import func, select

from dev.server.demo import load_demo_data
from dev.server.demo.customers import ACCOUNTS
from favilla.bills.models import Bill

pytestmark = pytest.mark.commits


@pytest.mark.parametrize(
    "now",
    [datetime(2027, 3, 1, 12, tzinfo=UTC), datetime(2028, 8, 31, 12, tzinfo=UTC)],
    ids=["first day of a month", "last day of a month"],
)
async def test_household_has_every_bill_status_on_any_day(settings, anonymous_client, now):
    credentials = {"email": ACCOUNTS["household"]["email"], "password": ACCOUNTS["password"]}
    with time_machine.travel(now):
        await load_demo_data(settings)

        token = (await anonymous_client.post("/auth/login", json=credentials)).json()["token"]
        response = await anonymous_client.get(
            "/bills", headers={"Authorization": f"Bearer {token}"}
        )

    statuses = {bill["status"] for bill in response.json()["items"]}
    assert statuses == {"unpaid", "overdue", "partially_paid", "paid"}


async def test_demo_data_is_loaded_once(settings, session):
    await load_demo_data(settings)
    bill_count = await session.scalar(select(func.count(Bill.id)))

    with time_machine.travel(datetime(2199, 1, 1, tzinfo=UTC)):
        await load_demo_data(settings)

    assert await session.scalar(select(func.count(Bill.id))) == bill_count
