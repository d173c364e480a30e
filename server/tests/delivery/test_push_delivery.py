import pytest
from pydantic import SecretStr
from sqlmodel import select, update

from favilla.notifications.expo import ExpoClient
from favilla.notifications.models import NotificationPref, OutboxKind, PushTicket, PushToken
from favilla.notifications.push_delivery import send_push_batch
from tests.delivery.helpers import (
    count_outbox_rows,
    list_push_tokens,
    publish_mail,
    publish_message,
    publish_messages,
)
from tests.support import factories

pytestmark = pytest.mark.usefixtures("push_token")


@pytest.mark.parametrize(
    ("category", "commodity", "language", "title"),
    [
        ("new_bill", "electricity", "en", "New electricity bill"),
        ("new_bill", "gas", "it", "Nuova bolletta gas"),
        ("consumption", "gas", "en", "Gas consumption updated"),
        ("consumption", "electricity", "it", "Consumi luce aggiornati"),
    ],
)
async def test_the_title_names_the_commodity_in_the_language_of_the_account(
    database, session, account, expo, gateway, category, commodity, language, title
):
    account.language = language
    supply = await factories.create_supply(session, account, commodity=commodity)
    await publish_message(session, account, category=category, supply_id=supply.id)

    await send_push_batch(database, expo)

    assert [push.title for push in gateway.pushes] == [title]


async def test_a_bill_push_has_the_street_and_ids_but_no_amount(
    database, session, account, expo, gateway
):
    supply = await factories.create_supply(session, account, address="Via Po 3, 10121 Torino TO")
    bill = await factories.create_bill(session, supply)
    message = await publish_message(
        session, account, category="new_bill", body="133,05 €", supply_id=supply.id, bill_id=bill.id
    )

    await send_push_batch(database, expo)

    assert gateway.pushes[0].model_dump(exclude={"received_at"}) == {
        "to": "ExponentPushToken[a]",
        "title": "Nuova bolletta luce",
        "body": "Fornitura di Via Po 3. Tocca per i dettagli.",
        "channel_id": "new_bill",
        "data": {
            "category": "new_bill",
            "accountId": str(account.id),
            "messageId": str(message.id),
            "billId": str(bill.id),
            "supplyId": str(supply.id),
        },
    }


async def test_a_communication_push_has_the_title_but_not_the_body(
    database, session, account, expo, gateway
):
    await publish_message(session, account, title="Rimborso", body="Ti rimborsiamo 40 €.")

    await send_push_batch(database, expo)

    assert [(push.title, push.body) for push in gateway.pushes] == [
        ("Rimborso", "Hai un nuovo messaggio. Tocca per leggerlo.")
    ]


@pytest.mark.parametrize(
    ("disabled_category", "expected_channels"),
    [
        ("new_bill", {"consumption", "communication"}),
        ("consumption", {"new_bill", "communication"}),
        ("communication", {"new_bill", "consumption"}),
    ],
)
async def test_a_category_turned_off_after_publishing_is_not_sent(
    database, session, account, expo, gateway, disabled_category, expected_channels
):
    for category in ("new_bill", "consumption", "communication"):
        await publish_message(session, account, category=category)
    await session.exec(update(NotificationPref).values({disabled_category: False}))

    await send_push_batch(database, expo)

    assert {push.channel_id for push in gateway.pushes} == expected_channels
    assert await count_outbox_rows(session) == 0


async def test_a_token_taken_over_by_another_account_gets_no_pending_push(
    database, session, account, expo, gateway
):
    await publish_message(session, account)
    other_login = await factories.create_login(session)
    await session.exec(update(PushToken).values(account_id=other_login.account_id))

    await send_push_batch(database, expo)

    assert gateway.pushes == []


async def test_a_mail_is_not_taken_for_a_push(database, session, expo):
    await publish_mail(session, OutboxKind.PASSWORD_RESET, "mario@example.com")

    await send_push_batch(database, expo)

    assert await count_outbox_rows(session) == 1


async def test_a_batch_for_two_phones_is_split_at_the_request_limit(
    database, session, account, auth_session, expo, gateway
):
    await factories.create_push_token(session, auth_session)
    await publish_messages(session, account, 100)

    await send_push_batch(database, expo)

    assert (len(gateway.pushes), gateway.failed_request_count) == (200, 0)


async def test_a_bill_push_overtakes_older_communications(
    database, session, account, expo, gateway
):
    await publish_messages(session, account, 150)
    await publish_message(session, account, category="new_bill")

    await send_push_batch(database, expo)

    assert gateway.pushes[0].channel_id == "new_bill"


async def test_an_unregistered_token_is_removed_and_the_other_phone_is_served(
    database, session, account, auth_session, expo, gateway
):
    await factories.create_push_token(session, auth_session, token="ExponentPushToken[b]")
    gateway.unregistered_tokens = {"ExponentPushToken[a]"}
    await publish_message(session, account)

    await send_push_batch(database, expo)

    assert await list_push_tokens(session) == ["ExponentPushToken[b]"]
    assert [push.to for push in gateway.pushes] == ["ExponentPushToken[b]"]


async def test_an_accepted_push_leaves_a_ticket(database, session, account, expo, gateway):
    await publish_message(session, account)

    await send_push_batch(database, expo)

    ticket = (await session.exec(select(PushTicket))).one()
    assert gateway.tokens_by_ticket_id[ticket.id] == ticket.token == "ExponentPushToken[a]"


async def test_a_token_of_another_project_does_not_block_its_batch(
    database, session, account, auth_session, expo, gateway
):
    await factories.create_push_token(session, auth_session, token="ExponentPushToken[foreign]")
    gateway.foreign_project_tokens = {"ExponentPushToken[foreign]"}
    await publish_messages(session, account, 3)

    await send_push_batch(database, expo)

    assert [push.to for push in gateway.pushes].count("ExponentPushToken[a]") == 3


async def test_a_push_to_a_rate_limited_phone_stays_in_the_outbox(
    database, session, account, expo, gateway
):
    gateway.rate_limited_tokens = {"ExponentPushToken[a]"}
    await publish_message(session, account)

    await send_push_batch(database, expo)

    assert await count_outbox_rows(session) == 1


async def test_a_failed_request_ends_the_drain(database, session, account, expo, gateway):
    gateway.fault = 500
    await publish_message(session, account)

    assert await send_push_batch(database, expo) is False


@pytest.mark.parametrize(("access_token", "row_count"), [("correct", 0), ("wrong", 1)])
async def test_a_push_leaves_the_outbox_only_with_the_correct_access_token(
    database, settings, session, account, gateway, access_token, row_count
):
    gateway.access_token = "correct"
    settings.expo_access_token = SecretStr(access_token)
    await publish_message(session, account)

    await send_push_batch(database, ExpoClient(settings))

    assert await count_outbox_rows(session) == row_count
