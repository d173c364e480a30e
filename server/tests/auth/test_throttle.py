from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from dev.server.processes import find_free_port
from favilla.core.clock import get_now
from favilla.core.redis import create_redis
from tests.support.factories import PASSWORD

PROXY_ADDRESS = "10.0.0.1"
CUSTOMER_ADDRESS = "198.51.100.1"

each_throttled_route = pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", {"email": "mario@example.com", "password": "wrong"}),
        ("/auth/forgot", {"email": "mario@example.com"}),
        ("/auth/password", {"currentPassword": "wrong", "newPassword": PASSWORD}),
        ("/auth/email", {"currentPassword": "wrong", "email": "new@example.com"}),
        (
            "/auth/register",
            {
                "customerCode": "1",
                "taxId": "0" * 11,
                "email": "a@example.com",
                "password": PASSWORD,
            },
        ),
    ],
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={"auth_rate_limit": "1/10 minutes", "trusted_proxies": [PROXY_ADDRESS]}
    )


@pytest.fixture
def connect_from(app, login):
    """Return an in-process client that the app sees at `address`."""

    def create_client(address, forwarded_for=None):
        transport = ASGITransport(app, client=(address, 1))
        headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
        return AsyncClient(transport=transport, base_url="http://test", headers=headers)

    return create_client


@pytest.fixture
def exhaust_identifier_limit(log_in, connect_from):
    async def guess_from_five_addresses():
        for host in range(5):
            await log_in(password="wrong", client=connect_from(f"203.0.113.{host}"))

    return guess_from_five_addresses


@each_throttled_route
async def test_attempt_past_the_limit_is_refused(client, path, body):
    first, second = await client.post(path, json=body), await client.post(path, json=body)

    assert first.status_code != 429
    assert (second.status_code, second.json()["code"]) == (429, "too_many_attempts")


@each_throttled_route
async def test_route_answers_503_without_redis(app, client, path, body):
    app.state.redis = create_redis(f"redis://127.0.0.1:{find_free_port()}")

    response = await client.post(path, json=body)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_reset_without_redis_keeps_the_token(app, redis, reset_password):
    app.state.redis = create_redis(f"redis://127.0.0.1:{find_free_port()}")
    refused = await reset_password("faro-nella-nebbia")
    app.state.redis = redis
    retried = await reset_password("faro-nella-nebbia")

    assert (refused.status_code, retried.status_code) == (503, 200)


async def test_retry_after_gives_the_rest_of_the_window(log_in, login, time_machine):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)
    await log_in(password="wrong")
    time_machine.shift(timedelta(minutes=4))

    assert (await log_in()).headers["Retry-After"] == "360"


async def test_limit_ends_with_its_window(log_in, login, time_machine):
    await log_in(password="wrong")
    time_machine.move_to(get_now() + timedelta(minutes=10, seconds=1))

    assert (await log_in()).status_code == 200


async def test_successful_login_is_not_held_against_the_next(log_in, login):
    await log_in()

    assert (await log_in()).status_code == 200


async def test_one_address_is_limited_over_all_identifiers(log_in):
    responses = [await log_in(email=f"{index}@example.com") for index in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


async def test_one_identifier_is_limited_over_all_addresses(
    log_in, connect_from, exhaust_identifier_limit
):
    await exhaust_identifier_limit()

    assert (await log_in(client=connect_from("203.0.113.99"))).status_code == 429


async def test_one_stranger_cannot_lock_the_customer_out(log_in, connect_from):
    for _ in range(20):
        await log_in(password="wrong", client=connect_from("203.0.113.1"))

    assert (await log_in(client=connect_from(CUSTOMER_ADDRESS))).status_code == 200


async def test_many_strangers_cannot_lock_out_an_address_that_has_signed_in(
    log_in, connect_from, exhaust_identifier_limit
):
    await log_in(client=connect_from(CUSTOMER_ADDRESS))

    await exhaust_identifier_limit()

    assert (await log_in(client=connect_from(CUSTOMER_ADDRESS))).status_code == 200


async def test_password_reset_ends_a_lockout(
    log_in, connect_from, exhaust_identifier_limit, reset_password
):
    await exhaust_identifier_limit()
    phone = connect_from(CUSTOMER_ADDRESS)

    await reset_password("faro-nella-nebbia", client=phone)

    assert (await log_in(password="faro-nella-nebbia", client=phone)).status_code == 200


async def test_addresses_of_one_ipv6_network_share_a_limit(log_in, connect_from):
    await log_in(password="wrong", client=connect_from("2001:db8::1"))

    assert (await log_in(client=connect_from("2001:db8::2"))).status_code == 429


@pytest.mark.parametrize(("peer", "expected"), [(PROXY_ADDRESS, 200), ("203.0.113.1", 429)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    log_in, connect_from, peer, expected
):
    await log_in(password="wrong", client=connect_from(peer, forwarded_for="192.0.2.1"))

    response = await log_in(client=connect_from(peer, forwarded_for="192.0.2.2"))

    assert response.status_code == expected
