import pytest
from httpx import URL
from sqlmodel import select

from favilla.auth.reset_tokens import create_reset_link
from favilla.notifications.models import Outbox
from tests.support.factories import PASSWORD, save


@pytest.fixture
def log_in(anonymous_client):
    def post_credentials(email="mario@example.com", password=PASSWORD, client=anonymous_client):
        return client.post("/auth/login", json={"email": email, "password": password})

    return post_credentials


@pytest.fixture
def list_mails(session):
    async def select_mails():
        return (await session.exec(select(Outbox.kind, Outbox.recipient))).all()

    return select_mails


@pytest.fixture
async def reset_link(session, login):
    link, row = create_reset_link("http://test", login.account_id)
    await save(session, row)
    return link


@pytest.fixture
def reset_password(anonymous_client, reset_link):
    def post_form(password, client=anonymous_client):
        token = URL(reset_link).params["token"]
        return client.post("/auth/reset", data={"token": token, "password": password})

    return post_form
