import asyncio
import re
from datetime import timedelta

import pytest
from httpx import URL
from sqlmodel import select

from favilla.auth.models import ResetToken
from favilla.auth.reset_page.strings import STRINGS
from favilla.core.clock import get_now
from favilla.notifications.models import PushToken
from tests.support.factories import create_push_token

NEW_PASSWORD = "faro-nella-nebbia"


@pytest.mark.parametrize("email", ["mario@example.com", "nobody@example.com"])
async def test_forgot_does_the_same_work_for_a_known_and_an_unknown_address(
    anonymous_client, login, list_mails, email
):
    response = await anonymous_client.post("/auth/forgot", json={"email": email})

    assert response.status_code == 204
    assert await list_mails() == [("password_reset", email)]


async def test_token_is_not_stored(reset_link, session):
    row = await session.scalar(select(ResetToken))

    assert URL(reset_link).params["token"] not in row.model_dump_json()


@pytest.mark.parametrize(
    ("language", "expected"), [("it", "Scegli una nuova password"), ("en", "Choose a new password")]
)
async def test_page_uses_the_language_of_the_account(
    anonymous_client, session, account, reset_link, language, expected
):
    account.language = language
    await session.commit()

    assert f"<h1>{expected}</h1>" in (await anonymous_client.get(reset_link)).text


def test_both_languages_have_the_same_strings():
    english, italian = (
        {(key, *value) for key, value in STRINGS[language].items() if isinstance(value, dict)}
        for language in ("en", "it")
    )

    assert english == italian


async def test_assets_of_the_page_are_served(anonymous_client, reset_link):
    page = await anonymous_client.get(reset_link)

    paths = re.findall(r'"(assets/[^"]+)"', page.text)

    assert {(await anonymous_client.get(page.url.join(path))).status_code for path in paths} == {
        200
    }


async def test_page_sends_no_referrer(anonymous_client, reset_link):
    assert (await anonymous_client.get(reset_link)).headers["Referrer-Policy"] == "no-referrer"


async def test_opening_the_link_does_not_spend_it(anonymous_client, reset_link, reset_password):
    await anonymous_client.get(reset_link)

    assert (await reset_password(NEW_PASSWORD)).status_code == 200


async def test_reset_sets_the_password(reset_password, log_in):
    await reset_password(NEW_PASSWORD)

    assert (await log_in(password=NEW_PASSWORD)).status_code == 200


async def test_reset_links_back_to_the_app(reset_password):
    assert 'href="favilla://sign-in"' in (await reset_password(NEW_PASSWORD)).text


async def test_reset_ends_every_session(client, reset_password):
    await reset_password(NEW_PASSWORD)

    assert (await client.get("/bills")).status_code == 401


async def test_reset_removes_every_push_token(reset_password, session, auth_session):
    await create_push_token(session, auth_session)

    await reset_password(NEW_PASSWORD)

    assert await session.scalar(select(PushToken.token)) is None


async def test_token_is_single_use(reset_password):
    await reset_password(NEW_PASSWORD)

    assert (await reset_password("another-new-password")).status_code == 410


@pytest.mark.commits
async def test_one_of_two_concurrent_resets_succeeds(reset_password):
    responses = await asyncio.gather(reset_password(NEW_PASSWORD), reset_password("altra-parola"))

    assert sorted(response.status_code for response in responses) == [200, 410]


@pytest.mark.parametrize(("minutes", "expected"), [(29, 200), (30, 410)])
async def test_token_expires_in_30_minutes(reset_password, time_machine, minutes, expected):
    time_machine.move_to(get_now() + timedelta(minutes=minutes))

    assert (await reset_password(NEW_PASSWORD)).status_code == expected


async def test_unknown_token_is_explained_in_the_language_of_the_browser(anonymous_client):
    response = await anonymous_client.get(
        "/auth/reset?token=unknown", headers={"Accept-Language": "en-GB,en;q=0.9"}
    )

    assert "This link has expired" in response.text


@pytest.mark.parametrize(
    ("password", "expected"),
    [("", "Usa almeno 8"), ("x" * 129, "Usa al massimo 128"), ("password", "troppo comune")],
)
async def test_weak_password_is_explained(reset_password, password, expected):
    response = await reset_password(password)

    assert response.status_code == 422
    assert expected in response.text


async def test_weak_password_does_not_spend_the_token(reset_password):
    await reset_password("short")

    assert (await reset_password(NEW_PASSWORD)).status_code == 200
