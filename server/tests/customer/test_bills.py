from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from tests.support.factories import create_bill, create_supply


@pytest.fixture(autouse=True)
def _noon_on_11_january(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=UTC))


@pytest.fixture
async def supply(session, account):
    return await create_supply(session, account)


async def list_values(client, field, query=""):
    return [bill[field] for bill in (await client.get(f"/bills{query}")).json()["items"]]


async def test_account_without_bills_gets_an_empty_page(client):
    assert (await client.get("/bills")).json() == {"items": [], "nextCursor": None}


async def test_bill_has_every_field(client, session, supply):
    bill = await create_bill(
        session,
        supply,
        number="E-26-1",
        status="partially_paid",
        paid_cents=5000,
        paid_at=datetime(2026, 11, 20, 9, tzinfo=UTC),
        consumption_qty=Decimal("138.501"),
        consumption_source="estimated",
        lines=[{"kind": "consumption", "amountCents": 13305}],
        transfer_iban="IT60X0542811101000000123456",
    )

    assert (await client.get(f"/bills/{bill.id}")).json() == {
        "id": str(bill.id),
        "supplyId": str(supply.id),
        "number": "E-26-1",
        "issueDate": "2026-11-06",
        "periodFrom": "2026-09-01",
        "periodTo": "2026-10-31",
        "dueDate": "2026-11-26",
        "amountCents": 13305,
        "vatCents": 1210,
        "paidCents": 5000,
        "status": "partially_paid",
        "paidAt": "2026-11-20T09:00:00Z",
        "consumptionQty": 138.501,
        "consumptionSource": "estimated",
        "lines": [{"kind": "consumption", "amountCents": 13305}],
        "pagopaNoticeNumber": None,
        "pagopaCreditorCode": None,
        "transferPayee": None,
        "transferIban": "IT60X0542811101000000123456",
        "transferReference": None,
        "directDebitDate": None,
    }


async def test_bills_are_listed_by_latest_issue_date(client, session, supply):
    for month in (3, 9, 6):
        await create_bill(session, supply, issue_date=date(2026, month, 1))

    assert await list_values(client, "issueDate") == ["2026-09-01", "2026-06-01", "2026-03-01"]


async def test_bills_of_a_closed_supply_are_listed(client, session, account):
    await create_bill(session, await create_supply(session, account, status="closed"), number="7")

    assert await list_values(client, "number") == ["7"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        pytest.param({"due_date": date(2027, 1, 11)}, "unpaid", id="due today"),
        pytest.param({"due_date": date(2027, 1, 10)}, "overdue", id="due yesterday"),
        pytest.param({"status": "paid"}, "paid", id="paid"),
        pytest.param({"status": "partially_paid", "paid_cents": 1}, "partially_paid", id="partial"),
        pytest.param({"amount_cents": -1860}, "unpaid", id="credit"),
        pytest.param({"amount_cents": 0}, "unpaid", id="zero"),
    ],
)
async def test_only_an_unpaid_amount_past_its_due_date_is_overdue(
    client, session, supply, fields, expected
):
    await create_bill(session, supply, **fields)

    assert await list_values(client, "status") == [expected]


async def test_bill_becomes_overdue_at_midnight_in_rome(client, session, supply, time_machine):
    await create_bill(session, supply, due_date=date(2027, 1, 11))

    time_machine.move_to(datetime(2027, 1, 11, 23, 30, tzinfo=UTC))

    assert await list_values(client, "status") == ["overdue"]


async def test_outstanding_filter_keeps_bills_with_an_amount_to_pay(client, session, supply):
    await create_bill(session, supply, number="unpaid")
    await create_bill(session, supply, number="partial", status="partially_paid", paid_cents=1)
    await create_bill(session, supply, number="paid", status="paid")
    await create_bill(session, supply, number="credit", amount_cents=-1)
    await create_bill(session, supply, number="zero", amount_cents=0)

    assert sorted(await list_values(client, "number", "?outstanding=true")) == ["partial", "unpaid"]


async def test_pdf_is_downloaded_under_a_safe_name(client, session, supply, settings):
    (settings.pdf_directory / "stored.pdf").write_bytes(b"%PDF-1.7")
    bill = await create_bill(session, supply, number='2026/"12"', pdf_path="stored.pdf")

    response = await client.get(f"/bills/{bill.id}/pdf")

    assert response.content == b"%PDF-1.7"
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == 'attachment; filename="2026-12-.pdf"'


@pytest.mark.parametrize("pdf_path", [None, "removed.pdf"])
async def test_missing_pdf_is_not_available(client, session, supply, pdf_path):
    bill = await create_bill(session, supply, pdf_path=pdf_path)

    response = await client.get(f"/bills/{bill.id}/pdf")

    assert (response.status_code, response.json()["code"]) == (404, "document_not_available")
