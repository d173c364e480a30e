from datetime import date

import pytest

from tests.backoffice.rows import CUSTOMER_CODE, PDR, SUPPLY_KEY, build_customer, build_supply


async def test_published_customer_can_register(publish, anonymous_client):
    await publish("customers", build_customer(taxCode=" rss mra 70a01 h501s "))

    response = await anonymous_client.post(
        "/auth/register",
        json={
            "customerCode": CUSTOMER_CODE,
            "taxId": "RSSMRA70A01H501S",
            "email": "mario@example.com",
            "password": "lanterna-sul-molo",
        },
    )

    assert response.is_success


async def test_new_customer_needs_every_detail(get_rejections):
    rejections = await get_rejections("customers", build_customer(phone=None, type=None))

    assert rejections == ["type is required", "phone is required"]


async def test_business_needs_a_vat_number(get_rejections):
    rejections = await get_rejections("customers", build_customer(type="business"))

    assert rejections == ["vatNumber is required for a business"]


async def test_customer_code_all_is_refused(get_rejections):
    rejections = await get_rejections("customers", build_customer(customerCode="all"))

    assert rejections == ["customerCode is reserved for messages to every customer"]


async def test_import_keeps_the_language_that_the_customer_chose(publish, client):
    await client.patch("/profile", json={"language": "en"})

    await publish("customers", build_customer(lastName="Bianchi"))

    assert (await client.get("/profile")).json()["language"] == "en"


@pytest.mark.usefixtures("account")
async def test_optional_supply_data_reaches_the_customer(publish, client):
    fields = {
        "faultPhone": "800000001",
        "priceEndDate": "2027-06-30",
        "selfReadingFrom": "2027-01-09",
        "selfReadingTo": "2027-01-15",
        "meterDigits": 5,
        "lastMeterValue": 4821,
        "lastMeterDate": "2026-12-10",
    }

    await publish("supplies", build_supply(**fields))

    (supply,) = (await client.get("/supplies")).json()["items"]
    assert {name: supply[name] for name in fields} == fields


@pytest.mark.usefixtures("account")
async def test_absent_field_keeps_the_stored_value(publish, query):
    await publish("supplies", build_supply(priceEndDate="2027-06-30"))

    await publish("supplies", SUPPLY_KEY | {"status": "closed"})

    rows = await query("SELECT status, tariff_name, price_end_date FROM supply")
    assert rows == [("closed", "Luce Fissa", date(2027, 6, 30))]


@pytest.mark.usefixtures("account")
async def test_null_clears_the_stored_value(publish, query):
    await publish("supplies", build_supply(priceEndDate="2027-06-30"))

    await publish("supplies", SUPPLY_KEY | {"priceEndDate": None})

    assert await query("SELECT price_end_date FROM supply") == [(None,)]


@pytest.mark.usefixtures("supply")
async def test_point_code_can_pass_to_another_customer(publish):
    await publish("customers", build_customer(customerCode="00700002"))

    summary = await publish("supplies", build_supply(customerCode="00700002"))

    assert summary["created"] == 1


@pytest.mark.usefixtures("supply")
async def test_field_is_checked_against_the_stored_ones(get_rejections):
    rejections = await get_rejections("supplies", SUPPLY_KEY | {"endDate": "2023-12-31"})

    assert rejections == ["endDate is before startDate"]


@pytest.mark.usefixtures("account")
@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"pointCode": PDR},
            "commodity does not match pointCode: electricity has a POD and gas a PDR",
        ),
        ({"selfReadingFrom": "2027-01-09"}, "selfReadingTo is required with selfReadingFrom"),
        (
            {"selfReadingFrom": "2027-01-09", "selfReadingTo": "2027-01-08"},
            "selfReadingTo is before selfReadingFrom",
        ),
        (
            {"meterDigits": 3, "lastMeterValue": 1000, "lastMeterDate": "2027-01-01"},
            "lastMeterValue has more digits than meterDigits",
        ),
    ],
)
async def test_inconsistent_supply_is_refused(get_rejections, fields, expected):
    assert await get_rejections("supplies", build_supply(**fields)) == [expected]
