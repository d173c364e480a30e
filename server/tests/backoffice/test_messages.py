"""Published and generated messages, and their pushes."""

from datetime import UTC, datetime

import pytest
import time_machine

from tests.backoffice.rows import BILL_KEY, build_bill, build_message, build_reading
from tests.support.factories import create_account, save

pytestmark = pytest.mark.usefixtures("supply")

TEXTS = "SELECT title, body FROM message"
PUSHED_TITLES = "SELECT title FROM outbox JOIN message ON message.id = message_id"


@pytest.fixture(autouse=True)
def _travel_to_11_january_2027():
    with time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC)):
        yield


@pytest.fixture
async def english_account(session, account):
    account.language = "en"
    return await save(session, account)


async def test_new_message_is_pushed(publish, query):
    await publish("messages", build_message())

    assert await query(PUSHED_TITLES) == [("Maintenance",)]


async def test_corrected_message_is_not_pushed_again(publish, query):
    await publish("messages", build_message())

    await publish("messages", build_message(title="Corrected"))

    assert await query(PUSHED_TITLES) == [("Corrected",)]


async def test_message_to_all_reaches_every_customer(publish, session, query):
    await create_account(session)

    await publish("messages", build_message(customerCode="ALL"))

    assert await query("SELECT count(DISTINCT account_id), count(*) FROM message") == [(2, 2)]


async def test_empty_customer_code_does_not_mean_all(backoffice):
    response = await backoffice.post("/messages", json=[build_message(customerCode="")])

    assert response.status_code == 422


async def test_new_bill_is_announced_with_a_push_that_links_to_it(publish, query):
    summary = await publish("bills", build_bill())

    rows = await query(
        "SELECT category, bill_id::text FROM outbox JOIN message m ON m.id = message_id"
    )
    assert rows == [("new_bill", summary["ids"][0])]


@pytest.mark.parametrize(
    ("issue_date", "due_date", "expected_count"),
    [
        pytest.param("2026-12-12", "2027-01-01", 1, id="issued 30 days ago"),
        pytest.param("2026-12-11", "2027-01-10", 0, id="backfilled"),
        pytest.param("2026-11-01", "2027-01-11", 1, id="old but due today"),
    ],
)
async def test_only_a_recent_or_undue_bill_is_announced(
    publish, issue_date, due_date, expected_count
):
    summary = await publish("bills", build_bill(issueDate=issue_date, dueDate=due_date))

    assert summary["generatedMessages"] == expected_count


async def test_payment_is_not_announced(publish):
    await publish("bills", build_bill())

    assert (await publish("bills", BILL_KEY | {"status": "paid"}))["generatedMessages"] == 0


@pytest.mark.usefixtures("english_account")
@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "€131.40 for November and December, due on 26 January."),
        ({"periodFrom": "2026-12-01"}, "€131.40 for December, due on 26 January."),
        (
            {"periodFrom": "2026-11-17"},
            "€131.40 for 17 November \N{EN DASH} 31 December, due on 26 January.",
        ),
        (
            {"directDebitDate": "2027-01-27"},
            "€131.40 for November and December, to be debited on 27 January.",
        ),
        ({"status": "paid"}, "€131.40 for November and December, already paid."),
        ({"amountCents": 0}, "There is nothing to pay for November and December."),
        (
            {"amountCents": -1860},
            "A credit of €18.60 for November and December. There is nothing to pay.",
        ),
    ],
)
async def test_bill_message_says_what_to_pay(publish, query, fields, expected):
    await publish("bills", build_bill(**fields))

    assert await query(TEXTS) == [("New electricity bill", expected)]


async def test_bill_message_is_italian_by_default(publish, query):
    await publish("bills", build_bill(amountCents=128450, dueDate="2027-02-08"))

    body = "1.284,50\N{NO-BREAK SPACE}€ per novembre e dicembre, con scadenza l'8 febbraio."
    assert await query(TEXTS) == [("Nuova bolletta luce", body)]


@pytest.mark.usefixtures("english_account")
@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("actual", "You used 1,199.5 kWh at Via Roma 1."),
        ("estimated", "You used an estimated 1,199.5 kWh at Via Roma 1."),
    ],
)
async def test_reading_message_names_the_quantity_and_the_street(publish, query, source, expected):
    await publish("readings", build_reading(quantity=1199.5, source=source))

    assert await query(TEXTS) == [("December reading", expected)]


async def test_readings_of_one_supply_make_one_message_for_the_latest_month(publish, query):
    await publish("readings", build_reading(month="2026-12-01"), build_reading(month="2027-01-01"))

    assert await query(PUSHED_TITLES) == [("Consumi di gennaio",)]


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        pytest.param({"month": "2026-11-01"}, 0, id="two months ago"),
        pytest.param({"coverageEndDate": "2026-12-30"}, 0, id="partial"),
        pytest.param({"coverageEndDate": "2026-12-31"}, 1, id="covered to the last day"),
    ],
)
async def test_only_a_recent_complete_reading_is_announced(publish, fields, expected_count):
    summary = await publish("readings", build_reading(**fields))

    assert summary["generatedMessages"] == expected_count


async def test_estimate_that_is_ignored_is_not_announced(publish):
    await publish("readings", build_reading())

    summary = await publish("readings", build_reading(quantity=120, source="estimated"))

    assert summary["generatedMessages"] == 0


@pytest.mark.parametrize(("kind", "row"), [("bills", build_bill()), ("readings", build_reading())])
async def test_deleting_a_record_deletes_its_message_and_push(
    publish, backoffice, query, kind, row
):
    (record_id,) = (await publish(kind, row))["ids"]

    await backoffice.delete(f"/{kind}/{record_id}")

    tables = ("bill", "reading", "message", "outbox")
    assert [await query(f"SELECT id FROM {table}") for table in tables] == [[], [], [], []]


@pytest.mark.parametrize(("customer_code", "remaining_count"), [("00700001", 1), ("ALL", 0)])
async def test_message_is_deleted_for_one_customer_or_for_all(
    publish, backoffice, session, query, customer_code, remaining_count
):
    await create_account(session)
    await publish("messages", build_message(customerCode="ALL"))

    await backoffice.delete(
        "/messages", params={"reference": "works", "customerCode": customer_code}
    )

    assert await query("SELECT count(*) FROM message") == [(remaining_count,)]
