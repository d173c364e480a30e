from datetime import UTC, datetime

import pytest

from tests.backoffice.rows import BILL_KEY, build_bill

pytestmark = pytest.mark.usefixtures("supply")

PAYMENT = "SELECT status, paid_cents, paid_at FROM bill"
PAID = {"status": "paid", "paidAt": "2027-01-08"}
PARTLY_PAID = {"status": "partially_paid", "paidCents": 6000}


async def test_optional_bill_data_reaches_the_customer(publish, client):
    fields = {
        "consumptionSource": "estimated",
        "lines": [
            {"kind": "consumption", "amountCents": 14140},
            {"kind": "bonus", "amountCents": -1000},
        ],
        "pagopaNoticeNumber": "301000000012345678",
        "pagopaCreditorCode": "01234560017",
        "transferPayee": "Favilla Energia S.p.A.",
        "transferIban": "IT55X0000000000000000012345",
        "transferReference": "E-1",
        "directDebitDate": "2027-01-26",
    }

    await publish("bills", build_bill(**fields))

    (bill,) = (await client.get("/bills")).json()["items"]
    assert {name: bill[name] for name in fields} == fields


async def test_number_can_repeat_in_another_year(publish):
    summary = await publish("bills", build_bill(), build_bill(issueDate="2026-01-06"))

    assert summary["created"] == 2


async def test_overdue_is_stored_as_unpaid(publish, query):
    await publish("bills", build_bill(status="overdue"))

    assert await query("SELECT status FROM bill") == [("unpaid",)]


async def test_payment_needs_only_the_key_and_the_status(publish, query):
    await publish("bills", build_bill(**PARTLY_PAID))

    await publish("bills", BILL_KEY | PAID)

    assert await query(PAYMENT) == [("paid", 13140, datetime(2027, 1, 8, 11, tzinfo=UTC))]


async def test_row_without_payment_fields_keeps_a_partial_payment(publish, query):
    await publish("bills", build_bill(**PARTLY_PAID))

    await publish("bills", BILL_KEY | {"dueDate": "2027-02-26"})

    assert await query(PAYMENT) == [("partially_paid", 6000, None)]


@pytest.mark.parametrize(
    ("stored", "stale"),
    [
        (PAID, {}),
        (PAID, PARTLY_PAID),
        (PARTLY_PAID, {}),
        (PARTLY_PAID, PARTLY_PAID | {"paidCents": 100}),
    ],
)
async def test_stale_row_cannot_undo_a_payment(publish, get_rejections, stored, stale):
    await publish("bills", build_bill(**stored))

    assert await get_rejections("bills", build_bill(**stale)) == [
        "status would undo a recorded payment; if that is intended, use allowPaymentReversal"
    ]


async def test_allowed_reversal_clears_the_payment(publish, query):
    await publish("bills", build_bill(**PAID))

    await publish("bills", BILL_KEY | {"status": "unpaid"}, allowPaymentReversal=True)

    assert await query(PAYMENT) == [("unpaid", 0, None)]


async def test_new_amount_must_match_the_stored_lines(publish, get_rejections):
    await publish("bills", build_bill(lines=[{"kind": "fixed", "amountCents": 13140}]))

    rejections = await get_rejections("bills", BILL_KEY | {"amountCents": 13000})

    assert rejections == ["amountCents is not the sum of the bill's lines"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"periodTo": "2026-10-31"}, "periodTo is before periodFrom"),
        ({"dueDate": "2027-01-05"}, "dueDate is before issueDate"),
        ({"dueDate": "0027-01-26"}, "dueDate is not between the years 1900 and 2199"),
        ({"amountCents": None}, "amountCents is required"),
        ({"amountCents": 131.4}, "amountCents should be a valid integer"),
        ({"paidCents": 100}, "paidCents must be 0 or empty for an unpaid bill"),
        ({"paidAt": "2027-01-08"}, "paidAt must be empty for an unpaid bill"),
        (
            {"status": "partially_paid"},
            "paidCents must be above 0 and below the amount for a partially paid bill",
        ),
        (
            {"lines": [{"kind": "fixed", "amountCents": 13139}]},
            "amountCents is not the sum of the bill's lines",
        ),
        ({"lines": [{"kind": "vat", "amountCents": 6570}] * 2}, "lines has two lines of one kind"),
        (
            {"pagopaNoticeNumber": "301000000012345678"},
            "pagopaCreditorCode is required with pagopaNoticeNumber",
        ),
        ({"transferIban": "IT55X0000000000000000012346"}, "transferIban has wrong check digits"),
        ({"pdfFile": "bill.pdf"}, "pdfFile is not a known field"),
    ],
)
async def test_invalid_bill_is_refused(get_rejections, fields, expected):
    assert await get_rejections("bills", build_bill(**fields)) == [expected]


async def test_number_without_its_leading_zeros_is_not_a_second_bill(publish, get_rejections):
    await publish("bills", build_bill(number="000123"))

    assert await get_rejections("bills", build_bill(number="123")) == [
        "number matches a published one without its leading zeros; export the column as text"
    ]


@pytest.mark.parametrize(
    ("field", "value"), [("paidAt", 20270110), ("paidAt", "20270110"), ("periodFrom", 0)]
)
async def test_number_is_not_read_as_a_unix_time(get_rejections, field, value):
    rejections = await get_rejections("bills", build_bill(status="paid", **{field: value}))

    assert rejections == [f"{field} is not a date in the form 2026-12-31"]
