import asyncio

import pytest
from sqlmodel import select, update

from favilla.profiles.models import Account, Profile, ProfileEdit


async def list_edits(session):
    statement = select(ProfileEdit.field, ProfileEdit.value).order_by(ProfileEdit.field)
    return (await session.exec(statement)).all()


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("taxCode", " rss mra 70a01 z50qq ", "RSSMRA70A01Z50QQ"),
        ("taxCode", "itlmra70a01h501s", "ITLMRA70A01H501S"),
        ("taxCode", "01234560017", "01234560017"),
        ("vatNumber", "IT 01234560017", "01234560017"),
        ("phone", "+39 333 123 4567", "+393331234567"),
        ("phone", "02.123-456", "02123456"),
        ("email", "Anna@Example.com", "anna@example.com"),
        ("firstName", " Niccolò ", "Niccolò"),
        ("companyName", "<b>Caffè</b> & C.", "<b>Caffè</b> & C."),
        ("language", "en", "en"),
    ],
)
async def test_edit_is_stored_normalized(client, field, value, expected):
    await client.patch("/profile", json={field: value})

    assert (await client.get("/profile")).json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("phone", "12ab", "invalid"),
        ("phone", "12345", "invalid"),
        ("phone", "1" * 16, "invalid"),
        ("phone", "١٢٣٤٥٦٧", "invalid"),
        ("phone", "", "required"),
        ("taxCode", "RSSMRA70A01", "invalid"),
        ("vatNumber", "1234560017", "invalid"),
        ("email", "mario@", "invalid"),
        ("firstName", "  ", "required"),
        ("firstName", None, "required"),
        ("lastName", "Ros\x00si", "invalid"),
        ("postalAddress", "x" * 301, "too_long"),
        ("language", "de", "invalid"),
    ],
)
async def test_invalid_value_lands_on_its_field(client, field, value, expected):
    response = await client.patch("/profile", json={field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected})


async def test_one_invalid_field_saves_nothing(client):
    await client.patch("/profile", json={"firstName": "Anna", "phone": "12ab"})

    assert (await client.get("/profile")).json()["firstName"] == "Mario"


@pytest.mark.parametrize("blank", [None, " "])
async def test_household_can_clear_its_company_details(client, blank):
    await client.patch("/profile", json={"companyName": "Caffè", "vatNumber": "01234560017"})

    response = await client.patch("/profile", json={"companyName": blank, "vatNumber": blank})

    assert (response.json()["companyName"], response.json()["vatNumber"]) == (None, None)


async def test_business_cannot_clear_its_vat_number(client, session):
    await session.exec(update(Account).values(type="business", vat_number="01234560017"))
    await session.exec(update(Profile).values(vat_number="01234560017"))

    response = await client.patch("/profile", json={"vatNumber": None})

    assert response.json()["fields"] == {"vatNumber": "required"}


async def test_read_only_fields_are_ignored(client):
    response = await client.patch("/profile", json={"type": "business", "signInEmail": "a@b.it"})

    profile = response.json()
    assert (profile["type"], profile["signInEmail"]) == ("residential", "mario@example.com")


async def test_only_changed_details_are_queued_for_the_back_office(client, session):
    await client.patch("/profile", json={"firstName": "Mario", "phone": "123456", "language": "en"})

    assert await list_edits(session) == [("phone", "123456")]


async def test_later_edit_replaces_the_queued_one_under_a_new_id(client, session):
    await client.patch("/profile", json={"phone": "111111"})
    first_id = await session.scalar(select(ProfileEdit.id))

    await client.patch("/profile", json={"phone": "222222"})

    assert await list_edits(session) == [("phone", "222222")]
    assert await session.scalar(select(ProfileEdit.id)) != first_id


async def test_pending_edit_shows_over_a_newer_record(client, session):
    await client.patch("/profile", json={"phone": "111111"})

    await session.exec(update(Profile).values(phone="999999", first_name="Marco"))

    profile = (await client.get("/profile")).json()
    assert (profile["phone"], profile["firstName"]) == ("111111", "Marco")


async def test_edit_does_not_change_the_tax_code_that_registration_matches(client, session):
    await client.patch("/profile", json={"taxCode": "VRDLGI80A01H501U"})

    assert await session.scalar(select(Account.tax_code)) == "RSSMRA70A01H501S"


async def test_deletion_request_stays_in_the_profile(client):
    response = await client.post("/deletion-request")

    assert response.status_code == 201
    assert (await client.get("/profile")).json()["deletionRequestedAt"] is not None


async def test_second_deletion_request_is_refused(client):
    await client.post("/deletion-request")

    response = await client.post("/deletion-request")

    assert (response.status_code, response.json()["code"]) == (409, "deletion_already_requested")


@pytest.mark.commits
async def test_one_of_several_concurrent_deletion_requests_succeeds(client):
    responses = await asyncio.gather(*(client.post("/deletion-request") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
