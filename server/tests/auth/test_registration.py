import asyncio

import pytest
from sqlmodel import select

from favilla.auth.models import Login
from tests.support.factories import PASSWORD, create_account, create_login

REGISTRATION = {
    "customerCode": "00100001",
    "taxId": "RSSMRA70A01Z50QQ",
    "email": "mario@example.com",
    "password": PASSWORD,
}


@pytest.fixture
async def customer(session):
    return await create_account(
        session, customer_code="00100001", tax_code="RSSMRA70A01Z50QQ", vat_number="01234560017"
    )


@pytest.fixture
def register(anonymous_client, customer):
    return lambda **fields: anonymous_client.post("/auth/register", json=REGISTRATION | fields)


async def get_own_profile(client, response):
    headers = {"Authorization": f"Bearer {response.json()['token']}"}
    return (await client.get("/profile", headers=headers)).json()


async def test_registration_signs_in_to_the_published_account(register, anonymous_client):
    response = await register()

    assert (await get_own_profile(anonymous_client, response))["customerCode"] == "00100001"


@pytest.mark.parametrize(
    "fields",
    [
        {"taxId": " rss mra 70a01 z50qq "},
        {"taxId": "IT 01234560017"},
        {"customerCode": " 0010 0001"},
    ],
)
async def test_registration_normalizes_identifiers(register, customer, fields):
    response = await register(**fields)

    assert response.json()["accountId"] == str(customer.id)


async def test_registration_stores_the_email_in_lower_case(register, session):
    await register(email=" Mario@Example.COM ")

    assert await session.scalar(select(Login.email)) == "mario@example.com"


async def test_registration_stores_an_argon2_hash(register, session):
    await register()

    assert (await session.scalar(select(Login.password_hash))).startswith("$argon2id$")


@pytest.mark.parametrize(("fields", "expected"), [({}, "it"), ({"language": "en"}, "en")])
async def test_registration_sets_the_language(register, anonymous_client, fields, expected):
    response = await register(**fields)

    assert (await get_own_profile(anonymous_client, response))["language"] == expected


async def test_registration_tells_the_address_on_record(register, list_mails):
    await register()

    assert await list_mails() == [("registered", "contact@example.com")]


@pytest.mark.parametrize(
    "fields", [{"taxId": "VRDLGI80A01H501U"}, {"customerCode": "100001"}, {"customerCode": "9"}]
)
async def test_unknown_code_and_wrong_tax_id_get_the_same_error(register, fields):
    response = await register(**fields)

    assert response.status_code == 422
    assert response.json() == {"code": "validation_failed", "fields": {"taxId": "no_match"}}


@pytest.mark.parametrize(
    ("password", "expected"),
    [
        ("", "required"),
        ("short-7", "too_short"),
        ("x" * 129, "too_long"),
        ("Password1", "too_common"),
        ("juventus", "too_common"),
    ],
)
async def test_registration_refuses_a_weak_password(register, password, expected):
    response = await register(password=password)

    assert response.json()["fields"] == {"password": expected}


@pytest.mark.parametrize("password", ["qzhwvkxp", "è una frase 🔥 ", "qz" * 64])
async def test_password_has_no_composition_rules(register, log_in, password):
    await register(password=password)

    assert (await log_in(password=password)).status_code == 200


async def test_customer_registers_only_once(register):
    await register()

    response = await register(email="other@example.com")

    assert (response.status_code, response.json()["code"]) == (409, "already_registered")


async def test_blocked_customer_cannot_register(register, customer, session):
    customer.registration_blocked = True
    await session.commit()

    response = await register()

    assert (response.status_code, response.json()["code"]) == (409, "registration_blocked")


async def test_registration_refuses_the_email_of_another_login(register, session):
    await create_login(session, email="mario@example.com")

    response = await register()

    assert response.json()["fields"] == {"email": "already_in_use"}


@pytest.mark.commits
async def test_one_of_two_concurrent_registrations_succeeds(register):
    responses = await asyncio.gather(register(), register(email="other@example.com"))

    assert sorted(response.status_code for response in responses) == [200, 409]
