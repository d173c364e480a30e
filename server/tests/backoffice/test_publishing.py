"""What holds for every kind of record."""

import json

import pytest

from favilla.notifications.events import EVENTS_CHANNEL
from tests.backoffice.rows import (
    PDR,
    build_bill,
    build_customer,
    build_message,
    build_reading,
    build_supply,
)

pytestmark = pytest.mark.usefixtures("supply")

NEW_ROWS = {
    "customers": build_customer(customerCode="00700002"),
    "supplies": build_supply(pointCode=PDR, commodity="gas"),
    "bills": build_bill(status="paid", paidAt="2027-01-08"),
    "readings": build_reading(),
    "messages": build_message(),
}
CHANGES = {
    "customers": {"phone": "+390299999999"},
    "supplies": {"tariffName": "Gas Nuovo"},
    "bills": {"vatCents": 1},
    "readings": {"quantity": 200},
    "messages": {"title": "Corrected"},
}
every_kind = pytest.mark.parametrize("kind", NEW_ROWS)


def get_counts(summary):
    return summary["created"], summary["updated"], summary["unchanged"]


@every_kind
async def test_new_row_is_created(publish, kind):
    assert get_counts(await publish(kind, NEW_ROWS[kind])) == (1, 0, 0)


@every_kind
async def test_publishing_a_row_again_changes_nothing(publish, kind):
    first = await publish(kind, NEW_ROWS[kind])

    second = await publish(kind, NEW_ROWS[kind])

    assert second == first | {"created": 0, "unchanged": 1, "generatedMessages": 0}


@every_kind
async def test_changed_row_is_updated_and_keeps_its_id(publish, kind):
    first = await publish(kind, NEW_ROWS[kind])

    second = await publish(kind, NEW_ROWS[kind] | CHANGES[kind])

    assert (get_counts(second), second["ids"]) == ((0, 1, 0), first["ids"])


@every_kind
async def test_exact_repeat_in_one_batch_is_one_record(publish, kind):
    summary = await publish(kind, NEW_ROWS[kind], NEW_ROWS[kind])

    assert (get_counts(summary), len(set(summary["ids"]))) == ((1, 0, 1), 1)


@every_kind
async def test_two_different_rows_with_one_key_are_refused(get_rejections, kind):
    (rejection,) = await get_rejections(kind, NEW_ROWS[kind], NEW_ROWS[kind] | CHANGES[kind])

    assert rejection.endswith(" repeats the key of row 0 with other values")


@pytest.mark.parametrize("kind", ["supplies", "bills", "readings", "messages"])
async def test_unknown_customer_is_refused(get_rejections, kind):
    rejections = await get_rejections(kind, NEW_ROWS[kind] | {"customerCode": "404"})

    assert rejections == ["customerCode is not a published customer"]


@every_kind
async def test_customer_code_without_its_leading_zeros_is_refused(get_rejections, kind):
    rejections = await get_rejections(kind, NEW_ROWS[kind] | {"customerCode": "700001"})

    assert rejections == [
        "customerCode matches a published one without its leading zeros; export the column as text"
    ]


@pytest.mark.parametrize("kind", ["bills", "readings"])
async def test_unknown_supply_is_refused(get_rejections, kind):
    rejections = await get_rejections(kind, NEW_ROWS[kind] | {"pointCode": PDR})

    assert rejections == ["pointCode is not a published supply of this customer"]


async def test_one_invalid_row_keeps_the_valid_ones_out(get_rejections, query):
    await get_rejections("bills", build_bill(), build_bill(number="E-2", pointCode=PDR))

    assert await query("SELECT id FROM bill UNION ALL SELECT id FROM message") == []


async def test_ids_follow_the_order_of_the_rows(publish, query):
    summary = await publish("bills", build_bill(number="B"), build_bill(number="A"))

    ids = await query("SELECT id::text FROM bill ORDER BY number DESC")
    assert summary["ids"] == [row[0] for row in ids]


async def test_empty_batch_is_accepted(publish):
    assert get_counts(await publish("bills")) == (0, 0, 0)


async def test_publishing_invalidates_the_data_of_the_account(publish, redis, account):
    async with redis.pubsub() as subscription:
        await subscription.subscribe(EVENTS_CHANNEL)
        await subscription.get_message(timeout=5)

        await publish("bills", build_bill(dueDate="2199-01-01"))

        event = json.loads((await subscription.get_message(timeout=5))["data"])
    assert (event["account_ids"], event["resources"]) == ([str(account.id)], ["bills", "messages"])
