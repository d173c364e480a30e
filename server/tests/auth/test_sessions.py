from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr
from sqlmodel import select

from favilla.auth.tokens import encode_session_token
from favilla.core.clock import get_now
from favilla.notifications.models import PushToken
from tests.support.factories import build_headers, create_auth_session, create_push_token


async def get_status(client, token):
    return (await client.get("/bills", headers={"Authorization": f"Bearer {token}"})).status_code


async def test_login_returns_a_working_token(log_in, login, anonymous_client):
    response = await log_in(email="MARIO@example.com")

    assert response.json()["accountId"] == str(login.account_id)
    assert await get_status(anonymous_client, response.json()["token"]) == 200


async def test_each_login_gets_a_new_token(log_in, login):
    first, second = await log_in(), await log_in()

    assert first.json()["token"] != second.json()["token"]


@pytest.mark.parametrize(
    "credentials",
    [{"password": "wrong"}, {"password": "LANTERNA-SUL-MOLO"}, {"email": "nobody@example.com"}],
)
async def test_wrong_password_and_unknown_address_get_the_same_error(log_in, login, credentials):
    response = await log_in(**credentials)

    assert response.status_code == 401
    assert response.json() == {"code": "invalid_credentials", "fields": None}


async def test_login_that_waits_too_long_for_the_hasher_is_a_503(log_in, login, monkeypatch):
    monkeypatch.setattr("favilla.auth.passwords.HASH_TIMEOUT_SECONDS", 0)

    assert (await log_in(email="nobody@example.com")).status_code == 503


@pytest.mark.commits
async def test_password_that_changes_during_the_check_does_not_sign_in(
    log_in, login, session, monkeypatch
):
    async def change_password_then_accept(*_):
        login.password_hash = "changed"
        await session.commit()
        return True

    monkeypatch.setattr("favilla.auth.service.verify_password", change_password_then_accept)

    assert (await log_in()).status_code == 401


async def test_token_signed_with_another_key_is_refused(anonymous_client, auth_session):
    token = encode_session_token(SecretStr("another-key-" * 3), auth_session.id)

    assert await get_status(anonymous_client, token) == 401


async def test_unsigned_token_is_refused(anonymous_client, auth_session):
    token = jwt.encode({"sid": str(auth_session.id)}, None, "none")

    assert await get_status(anonymous_client, token) == 401


@pytest.mark.parametrize(("idle_days", "expected"), [(89, 200), (90, 401)])
async def test_session_expires_90_days_after_its_last_use(
    anonymous_client, session, login, idle_days, expected
):
    last_used_at = get_now() - timedelta(days=idle_days)
    auth_session = await create_auth_session(session, login, last_used_at=last_used_at)

    response = await anonymous_client.get("/bills", headers=build_headers(auth_session))

    assert response.status_code == expected


async def test_use_extends_a_session(client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=60))
    await client.get("/bills")
    time_machine.shift(timedelta(days=60))

    assert (await client.get("/bills")).status_code == 200


async def test_logout_revokes_the_token(client):
    await client.post("/auth/logout")

    assert (await client.get("/bills")).status_code == 401


async def test_logout_keeps_the_other_sessions(client, session, login):
    other_session = await create_auth_session(session, login)

    await client.post("/auth/logout")

    assert (await client.get("/bills", headers=build_headers(other_session))).status_code == 200


async def test_logout_removes_only_the_push_token_of_that_phone(
    client, session, login, auth_session
):
    await create_push_token(session, auth_session, token="this phone")
    await create_push_token(session, await create_auth_session(session, login), token="other phone")

    await client.post("/auth/logout")

    assert (await session.exec(select(PushToken.token))).all() == ["other phone"]
