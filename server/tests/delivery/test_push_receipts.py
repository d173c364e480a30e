from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlmodel import select

from favilla.core.clock import get_now
from favilla.notifications.expo import ExpoClient
from favilla.notifications.models import PushTicket
from favilla.notifications.push_receipts import check_receipts
from tests.delivery.helpers import list_push_tokens
from tests.support import factories

TOKEN = "ExponentPushToken[a]"


async def create_tickets(session, gateway, count=1, age=timedelta(minutes=16)):
    for ticket_id in map(str, range(count)):
        gateway.tokens_by_ticket_id[ticket_id] = TOKEN
        session.add(PushTicket(id=ticket_id, token=TOKEN, created_at=get_now() - age))
    await session.commit()


async def list_ticket_ids(session):
    return (await session.exec(select(PushTicket.id))).all()


@pytest.mark.parametrize(
    ("unregistered_tokens", "token_age", "expected_tokens"),
    [
        pytest.param(set(), timedelta(days=1), [TOKEN], id="delivered"),
        pytest.param({TOKEN}, timedelta(days=1), [], id="unregistered"),
        pytest.param({TOKEN}, timedelta(minutes=1), [TOKEN], id="registered again"),
    ],
)
async def test_a_receipt_removes_only_a_token_that_is_still_unregistered(
    database, session, auth_session, expo, gateway, unregistered_tokens, token_age, expected_tokens
):
    registered_at = get_now() - token_age
    await factories.create_push_token(
        session, auth_session, token=TOKEN, registered_at=registered_at
    )
    await create_tickets(session, gateway)
    gateway.unregistered_tokens = unregistered_tokens

    await check_receipts(database, expo)

    assert await list_push_tokens(session) == expected_tokens


async def test_more_tickets_than_fit_in_one_request_are_settled(database, session, expo, gateway):
    await create_tickets(session, gateway, count=1001)

    await check_receipts(database, expo)

    assert await list_ticket_ids(session) == []


async def test_a_ticket_is_not_checked_before_15_minutes(database, session, expo, gateway):
    await create_tickets(session, gateway, age=timedelta(minutes=14))

    await check_receipts(database, expo)

    assert await list_ticket_ids(session) == ["0"]


async def test_a_ticket_whose_receipt_is_not_ready_is_kept(database, session, expo, gateway):
    await create_tickets(session, gateway, count=2)
    del gateway.tokens_by_ticket_id["1"]

    await check_receipts(database, expo)

    assert await list_ticket_ids(session) == ["1"]


async def test_the_receipt_request_carries_the_access_token(database, settings, session, gateway):
    gateway.access_token = "secret"
    settings.expo_access_token = SecretStr("secret")
    await create_tickets(session, gateway)

    await check_receipts(database, ExpoClient(settings))

    assert await list_ticket_ids(session) == []
