"""The API as Uvicorn runs it."""

import asyncio
import json
import subprocess

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from dev.server.processes import find_free_port, is_port_open, run_api, wait_until
from tests.support.factories import PASSWORD, build_headers, build_token
from tests.support.locks import wait_until_blocked

pytestmark = pytest.mark.commits


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def process(environment, port, redis):
    with run_api(environment, port, stdout=subprocess.PIPE) as process, process.stdout:
        yield process


@pytest.fixture
async def client(process, port, auth_session):
    base_url = f"http://127.0.0.1:{port}"
    async with AsyncClient(
        base_url=base_url, headers=build_headers(auth_session), timeout=60
    ) as client:
        yield client


def test_start_without_a_secret_fails_and_names_it(environment, port, capfd):
    with (
        pytest.raises(subprocess.CalledProcessError),
        run_api(environment | {"SECRET_KEY": ""}, port),
    ):
        pass

    assert "SECRET_KEY" in capfd.readouterr().err


async def test_log_is_json_and_holds_no_secret(process, client, auth_session):
    await client.post("/auth/login", json={"email": "mario@example.com", "password": PASSWORD})
    await client.patch("/profile", json={"taxCode": "VRDLGI80A01H501U", "phone": "12ab"})
    await client.get("/auth/reset?token=reset-token")
    process.terminate()

    log = process.stdout.read().decode()

    assert [json.loads(line)["status"] for line in log.splitlines()] == [200, 422, 410]
    secrets = [PASSWORD, build_token(auth_session), "VRDLGI80A01H501U", "reset-token", "mario@"]
    assert [secret for secret in secrets if secret in log] == []


async def test_request_in_flight_finishes_after_sigterm(process, port, client, session, database):
    await session.exec(text("LOCK TABLE bill"))
    request = asyncio.create_task(client.get("/bills"))
    await wait_until_blocked(database)

    process.terminate()
    await asyncio.to_thread(wait_until, lambda: not is_port_open(port))
    await session.rollback()

    assert (await request).status_code == 200
