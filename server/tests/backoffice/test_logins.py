import pytest

from favilla.core.clock import get_now
from favilla.notifications.models import PushTicket
from tests.backoffice.rows import CUSTOMER_CODE
from tests.support import factories

UNLINK = f"/customers/{CUSTOMER_CODE}/unlink"
COMPLETE_DELETION = f"/deletion-requests/{CUSTOMER_CODE}/complete"
REGISTRATION = {
    "customerCode": CUSTOMER_CODE,
    "taxId": "RSSMRA70A01H501S",
    "email": "owner@example.com",
    "password": factories.PASSWORD,
}
LOGIN_TABLES = [
    "auth_session",
    "login",
    "notification_pref",
    "outbox",
    "profile_edit",
    "push_ticket",
    "push_token",
    "self_reading",
]
SUPPLIER_TABLES = ["account", "bill", "profile", "reading", "supply"]


@pytest.fixture
async def list_filled_tables(session, account, supply, auth_session, client, query):
    """Give the customer a row in every table, and return a function that lists those left."""
    push_token = await factories.create_push_token(session, auth_session)
    await factories.save(session, PushTicket(id="ticket", token=push_token.token))
    await factories.create_bill(session, supply)
    await factories.create_reading(session, supply)
    await factories.create_self_reading(session, supply)
    await factories.create_message(session, account)
    await client.patch("/profile", json={"phone": "+393331234567"})
    await client.post("/auth/forgot", json={"email": "mario@example.com"})
    await client.post("/deletion-request")
    tables = sorted([*LOGIN_TABLES, *SUPPLIER_TABLES, "message"])

    async def list_filled_tables():
        return [table for table in tables if await query(f"SELECT 1 FROM {table}")]

    assert await list_filled_tables() == tables
    return list_filled_tables


async def test_completed_deletion_leaves_only_the_suppliers_records(backoffice, list_filled_tables):
    await backoffice.post(COMPLETE_DELETION)

    assert await list_filled_tables() == SUPPLIER_TABLES


@pytest.fixture
async def acknowledged_phone_edits(client, backoffice, publish):
    await publish("customers", {"customerCode": CUSTOMER_CODE, "phone": "+390200000001"})
    for phone in ("+393330000001", "+393330000002"):
        await client.patch("/profile", json={"phone": phone})
        (edit,) = (await backoffice.get("/profile-edits")).json()["items"]
        await backoffice.post(f"/profile-edits/{edit['id']}/acknowledge")


@pytest.mark.usefixtures("acknowledged_phone_edits")
@pytest.mark.parametrize(
    ("published_since", "expected"),
    [({"lastName": "Bianchi"}, "+390200000001"), ({"phone": "+393330000002"}, "+393330000002")],
)
async def test_completed_deletion_restores_the_last_published_details(
    backoffice, client, publish, query, published_since, expected
):
    await publish("customers", {"customerCode": CUSTOMER_CODE} | published_since)
    await client.post("/deletion-request")

    await backoffice.post(COMPLETE_DELETION)

    assert await query("SELECT phone, replaced_values FROM profile") == [(expected, {})]


async def test_deletion_is_refused_without_a_request(backoffice, client):
    response = await backoffice.post(COMPLETE_DELETION)

    assert (response.status_code, (await client.get("/profile")).status_code) == (404, 200)


async def test_customer_can_register_again_after_a_deletion(backoffice, client, anonymous_client):
    await client.post("/deletion-request")
    await backoffice.post(COMPLETE_DELETION)

    assert (await anonymous_client.post("/auth/register", json=REGISTRATION)).is_success


async def test_unlinking_removes_only_what_belongs_to_the_login(backoffice, list_filled_tables):
    await backoffice.post(UNLINK)

    assert await list_filled_tables() == sorted([*SUPPLIER_TABLES, "message"])


async def test_unlinking_keeps_an_acknowledged_self_reading(backoffice, session, supply, query):
    await factories.create_self_reading(session, supply, value=1200, acknowledged_at=get_now())

    await backoffice.post(UNLINK)

    assert await query("SELECT value FROM self_reading") == [(1200,)]


async def test_unlinking_ends_the_session(backoffice, client):
    await backoffice.post(UNLINK)

    assert (await client.get("/bills")).status_code == 401


@pytest.mark.usefixtures("login")
async def test_unlinking_blocks_registration(backoffice, anonymous_client):
    await backoffice.post(UNLINK)

    response = await anonymous_client.post("/auth/register", json=REGISTRATION)

    assert response.json()["code"] == "registration_blocked"


@pytest.mark.usefixtures("login")
async def test_registration_can_be_enabled_again(backoffice, anonymous_client):
    await backoffice.post(UNLINK)

    await backoffice.post(f"/customers/{CUSTOMER_CODE}/enable-registration")

    assert (await anonymous_client.post("/auth/register", json=REGISTRATION)).is_success
