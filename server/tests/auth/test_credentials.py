import pytest
from sqlmodel import select

from favilla.auth.models import ResetToken
from favilla.auth.reset_tokens import create_reset_link
from favilla.notifications.models import PushToken
from tests.support.factories import (
    PASSWORD,
    build_headers,
    create_auth_session,
    create_login,
    create_push_token,
    save,
)

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "faro-nella-nebbia"}
EMAIL_CHANGE = {"currentPassword": PASSWORD, "email": "New@example.com"}
each_change = pytest.mark.parametrize(
    ("path", "body"), [("/auth/password", PASSWORD_CHANGE), ("/auth/email", EMAIL_CHANGE)]
)


@each_change
async def test_wrong_current_password_is_a_field_error(client, path, body):
    response = await client.post(path, json=body | {"currentPassword": "wrong"})

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "incorrect"}


@each_change
async def test_change_ends_the_old_credentials(client, log_in, path, body):
    await client.post(path, json=body)

    assert (await log_in()).status_code == 401


@each_change
async def test_change_voids_reset_links(client, session, account, path, body):
    await save(session, create_reset_link("", account.id)[1])

    await client.post(path, json=body)

    assert await session.scalar(select(ResetToken.token_hash)) is None


@each_change
async def test_change_keeps_the_current_session(client, path, body):
    response = await client.post(path, json=body)

    assert response.status_code == 204
    assert (await client.get("/bills")).status_code == 200


async def test_new_password_signs_in(client, log_in):
    await client.post("/auth/password", json=PASSWORD_CHANGE)

    assert (await log_in(password="faro-nella-nebbia")).status_code == 200


async def test_password_change_refuses_a_common_password(client):
    response = await client.post(
        "/auth/password", json=PASSWORD_CHANGE | {"newPassword": "12345678"}
    )

    assert response.json()["fields"] == {"newPassword": "too_common"}


async def test_password_change_ends_the_other_sessions(client, session, login):
    other_session = await create_auth_session(session, login)

    await client.post("/auth/password", json=PASSWORD_CHANGE)

    assert (await client.get("/bills", headers=build_headers(other_session))).status_code == 401


async def test_password_change_removes_the_push_tokens_of_other_phones(
    client, session, login, auth_session
):
    await create_push_token(session, auth_session, token="this phone")
    await create_push_token(session, auth_session, token="expired phone", session_id=None)
    await create_push_token(session, await create_auth_session(session, login), token="other phone")

    await client.post("/auth/password", json=PASSWORD_CHANGE)

    assert (await session.exec(select(PushToken.token))).all() == ["this phone"]


async def test_password_change_is_announced_by_mail(client, list_mails):
    await client.post("/auth/password", json=PASSWORD_CHANGE)

    assert await list_mails() == [("password_changed", "mario@example.com")]


async def test_new_email_signs_in(client, log_in):
    await client.post("/auth/email", json=EMAIL_CHANGE)

    assert (await log_in(email="new@example.com")).status_code == 200


async def test_email_change_tells_the_old_address(client, list_mails):
    await client.post("/auth/email", json=EMAIL_CHANGE)

    assert await list_mails() == [("email_changed", "mario@example.com")]


async def test_email_change_keeps_the_contact_address(client):
    await client.post("/auth/email", json=EMAIL_CHANGE)

    profile = (await client.get("/profile")).json()
    assert (profile["signInEmail"], profile["email"]) == ("new@example.com", "contact@example.com")


async def test_email_change_refuses_the_address_of_another_login(client, session):
    await create_login(session, email="new@example.com")

    response = await client.post("/auth/email", json=EMAIL_CHANGE)

    assert response.json()["fields"] == {"email": "already_in_use"}
