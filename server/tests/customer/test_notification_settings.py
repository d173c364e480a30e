import pytest
from sqlmodel import select

from favilla.notifications.models import PushToken
from tests.support.factories import create_auth_session, create_push_token

TOKEN = "ExponentPushToken[phone]"


async def list_push_tokens(session):
    statement = select(PushToken.token, PushToken.account_id).order_by(PushToken.token)
    return (await session.exec(statement)).all()


async def test_preferences_are_on_by_default(client):
    response = await client.get("/notification-prefs")

    assert response.json() == {"newBill": True, "consumption": True, "communication": True}


async def test_update_changes_only_the_given_preferences(client):
    await client.patch("/notification-prefs", json={"newBill": False})
    await client.patch("/notification-prefs", json={"communication": False})

    response = await client.get("/notification-prefs")

    assert response.json() == {"newBill": False, "consumption": True, "communication": False}


async def test_preference_cannot_be_null(client):
    response = await client.patch("/notification-prefs", json={"newBill": None})

    assert response.json()["fields"] == {"newBill": "required"}


async def test_each_phone_has_its_own_push_token(client, session, account, login):
    other_phone = await create_auth_session(session, login)
    await create_push_token(session, other_phone, token="ExponentPushToken[tablet]")

    await client.put("/push-token", json={"token": TOKEN})

    assert await list_push_tokens(session) == [
        (TOKEN, account.id),
        ("ExponentPushToken[tablet]", account.id),
    ]


async def test_new_token_of_a_phone_replaces_its_old_one(client, session, account, auth_session):
    await create_push_token(session, auth_session)

    await client.put("/push-token", json={"token": TOKEN})

    assert await list_push_tokens(session) == [(TOKEN, account.id)]


async def test_token_moves_to_the_account_that_registered_it_last(client, session, account):
    await create_push_token(session, await create_auth_session(session), token=TOKEN)

    await client.put("/push-token", json={"token": TOKEN})

    assert await list_push_tokens(session) == [(TOKEN, account.id)]


@pytest.mark.parametrize("token", ["apns-device-token", "ExponentPushToken[]", f"{TOKEN}\n"])
async def test_token_that_expo_would_refuse_is_not_stored(client, token):
    response = await client.put("/push-token", json={"token": token})

    assert response.json()["fields"] == {"token": "invalid"}
