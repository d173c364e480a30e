import asyncio
from collections import Counter

import pytest
from sqlalchemy import text

from dev.server.processes import find_free_port
from favilla.core.database import connect_database
from favilla.core.redis import create_redis

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    " AND backend_type = 'client backend'"
)


@pytest.fixture
def _without_redis(app):
    app.state.redis = create_redis(f"redis://127.0.0.1:{find_free_port()}")


@pytest.fixture
async def _without_database(app):
    async with connect_database(f"postgresql://127.0.0.1:{find_free_port()}") as app.state.database:
        yield


async def get_health(client):
    response = await client.get("/health")
    return response.status_code, response.json()


async def test_health_reports_both_services(anonymous_client):
    assert await get_health(anonymous_client) == (200, {"database": True, "redis": True})


@pytest.mark.usefixtures("_without_redis")
async def test_health_stays_200_without_redis(anonymous_client):
    assert await get_health(anonymous_client) == (200, {"database": True, "redis": False})


@pytest.mark.usefixtures("_without_database")
async def test_health_is_503_without_the_database(anonymous_client):
    assert await get_health(anonymous_client) == (503, {"database": False, "redis": True})


@pytest.mark.usefixtures("_without_redis")
@pytest.mark.parametrize("path", ["/bills", "/supplies", "/readings", "/messages", "/profile"])
async def test_read_works_without_redis(client, path):
    assert (await client.get(path)).status_code == 200


@pytest.mark.usefixtures("_without_redis")
async def test_write_works_without_redis(client):
    assert (await client.patch("/profile", json={"phone": "123456"})).json()["phone"] == "123456"


@pytest.mark.usefixtures("_without_database")
@pytest.mark.parametrize("path", ["/bills", "/auth/reset?token=any"])
async def test_unreachable_database_is_a_503_not_a_401(client, path):
    assert (await client.get(path)).status_code == 503


@pytest.mark.commits
async def test_dropped_connections_under_load_give_503_then_recover(client, engine):
    statuses = Counter()
    is_dropped = asyncio.Event()

    async def send_requests(method, path):
        while not is_dropped.is_set():
            statuses[(await client.request(method, path, json={})).status_code] += 1
        statuses[(await client.request(method, path, json={})).status_code] += 1

    async def drop_connections():
        async with engine.connect() as connection:
            await connection.execute(TERMINATE_OTHER_CONNECTIONS)
        is_dropped.set()

    requests = [("GET", "/bills"), ("PATCH", "/profile")] * 4
    await asyncio.gather(*(client.get("/profile") for _ in requests))
    await asyncio.gather(drop_connections(), *(send_requests(*request) for request in requests))
    after_drop = await asyncio.gather(*(client.request(*request, json={}) for request in requests))

    assert 503 in statuses
    assert set(statuses) <= {200, 503}
    assert {response.status_code for response in after_drop} == {200}
