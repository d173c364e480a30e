import asyncio

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text
from typer.testing import CliRunner

from favilla import cli
from tests.backoffice.rows import CUSTOMER_CODE, POD
from tests.support import factories


@pytest.fixture
async def account(session):
    return await factories.create_account(session, customer_code=CUSTOMER_CODE)


@pytest.fixture
async def supply(session, account):
    return await factories.create_supply(session, account, point_code=POD)


@pytest.fixture
async def backoffice(app):
    """A client of the back-office API that holds the key."""
    headers = {"Authorization": f"Bearer {factories.BACKOFFICE_API_KEY}"}
    async with AsyncClient(
        transport=ASGITransport(app), base_url="http://test/backoffice", headers=headers
    ) as client:
        yield client


@pytest.fixture
def publish(backoffice):
    """Post rows that must be accepted, and return the summary."""

    async def publish(kind, *rows, **params):
        response = await backoffice.post(f"/{kind}", json=rows, params=params)
        assert response.status_code == 200, response.text
        return response.json()

    return publish


@pytest.fixture
def get_rejections(backoffice):
    """Post rows that must be refused, and return `field message` for each error."""

    async def get_rejections(kind, *rows):
        response = await backoffice.post(f"/{kind}", json=rows)
        assert response.status_code == 422, response.text
        return [f"{error['field']} {error['message']}" for error in response.json()["errors"]]

    return get_rejections


@pytest.fixture
def query(database):
    async def query(statement):
        return [tuple(row) for row in await database.fetch_all(text(statement))]

    return query


@pytest.fixture
def run_cli(database, environment):
    """Run `favilla`, which has its own connections: mark the test with `commits`."""

    async def run_cli(*arguments, **overrides):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli.app,
            [str(argument) for argument in arguments],
            env=environment | overrides,
            catch_exceptions=False,
        )

    return run_cli


@pytest.fixture
def import_csv(run_cli, tmp_path):
    async def import_csv(kind, content, *options):
        path = tmp_path / f"{kind}.csv"
        path.write_text(content, encoding="utf-8")
        return await run_cli("import", kind, path, *options)

    return import_csv
