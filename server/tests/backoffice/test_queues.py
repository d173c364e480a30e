import pytest

from tests.backoffice.rows import CUSTOMER_CODE, POD, build_customer
from tests.support.factories import create_self_reading

EDITED_PHONE = "+393331234567"
IMPORTED_PHONE = "+390299999999"


@pytest.fixture
async def edit(client, backoffice):
    await client.patch("/profile", json={"phone": EDITED_PHONE})
    (edit,) = await list_items(backoffice, "/profile-edits")
    return edit


async def list_items(backoffice, path):
    return (await backoffice.get(path)).json()["items"]


async def get_phone(client):
    return (await client.get("/profile")).json()["phone"]


async def test_profile_edit_is_listed_with_its_customer(edit):
    assert (edit["customerCode"], edit["field"], edit["value"]) == (
        CUSTOMER_CODE,
        "phone",
        EDITED_PHONE,
    )


@pytest.mark.usefixtures("edit")
async def test_import_does_not_overwrite_a_pending_edit(publish, client):
    await publish("customers", build_customer(phone=IMPORTED_PHONE))

    assert await get_phone(client) == EDITED_PHONE


async def test_acknowledged_edit_leaves_the_queue_and_stays_in_the_profile(
    edit, backoffice, client
):
    await backoffice.post(f"/profile-edits/{edit['id']}/acknowledge")

    assert await list_items(backoffice, "/profile-edits") == []
    assert await get_phone(client) == EDITED_PHONE


async def test_import_overwrites_an_acknowledged_edit(edit, backoffice, publish, client):
    await backoffice.post(f"/profile-edits/{edit['id']}/acknowledge")

    await publish("customers", build_customer(phone=IMPORTED_PHONE))

    assert await get_phone(client) == IMPORTED_PHONE


async def test_edit_that_changed_since_it_was_listed_is_not_acknowledged(edit, backoffice, client):
    await client.patch("/profile", json={"phone": "+393330000000"})

    response = await backoffice.post(f"/profile-edits/{edit['id']}/acknowledge")

    assert response.status_code == 404


async def test_self_reading_is_listed_with_its_supply(backoffice, session, supply):
    await create_self_reading(session, supply, value=4890)

    (item,) = await list_items(backoffice, "/self-readings")

    assert (item["customerCode"], item["pointCode"], item["value"]) == (CUSTOMER_CODE, POD, 4890)


async def test_acknowledged_self_reading_leaves_the_queue(backoffice, session, supply):
    self_reading = await create_self_reading(session, supply)

    await backoffice.post(f"/self-readings/{self_reading.id}/acknowledge")

    assert await list_items(backoffice, "/self-readings") == []


async def test_queue_is_read_page_by_page(backoffice, session):
    for value in (1, 2):
        await create_self_reading(session, value=value)

    first = (await backoffice.get("/self-readings?limit=1")).json()
    second = (await backoffice.get("/self-readings", params={"cursor": first["nextCursor"]})).json()

    assert [item["value"] for item in first["items"] + second["items"]] == [2, 1]


async def test_deletion_request_is_listed_until_it_is_completed(backoffice, client):
    await client.post("/deletion-request")
    (request,) = await list_items(backoffice, "/deletion-requests")

    await backoffice.post(f"/deletion-requests/{request['customerCode']}/complete")

    assert await list_items(backoffice, "/deletion-requests") == []
