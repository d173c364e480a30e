"""Delivery through real worker, beat, API and Redis processes, and its recovery from outages."""

from contextlib import ExitStack
from datetime import timedelta

import httpx
import psycopg
import pytest
from celery import Celery

from dev.server.processes import (
    find_free_port,
    run_api,
    run_beat,
    run_redis,
    run_worker,
    wait_until,
)
from dev.server.smtp_sink import SmtpSink
from favilla.core.clock import get_now
from favilla.notifications.models import OutboxKind, PushTicket
from tests.delivery.helpers import (
    open_events,
    publish_mail,
    publish_messages,
    receive_json,
    wait_for_close_code,
)
from tests.support import factories

pytestmark = [pytest.mark.commits, pytest.mark.usefixtures("push_token")]

MESSAGE_COUNT = 250


@pytest.fixture
def environment(gateway, smtp_port, redis, environment):
    """The shared fixture, evaluated after the stand-ins have put their addresses in `settings`."""
    return environment


@pytest.fixture
def worker(environment):
    with run_beat(environment), run_worker(environment) as worker:
        yield worker


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


def wait_for_empty_outbox(connection):
    wait_until(lambda: not connection.execute("SELECT FROM outbox").rowcount)


def list_titles(gateway):
    return sorted(int(push.title) for push in gateway.pushes)


@pytest.mark.parametrize("fault", [429, 500, "hang"])
async def test_every_push_is_sent_once_after_a_gateway_outage(
    worker, connection, session, account, gateway, fault
):
    gateway.fault = fault
    await publish_messages(session, account, MESSAGE_COUNT)
    wait_until(lambda: gateway.failed_request_count)

    gateway.fault = None
    wait_for_empty_outbox(connection)

    assert list_titles(gateway) == list(range(MESSAGE_COUNT))


async def test_every_push_is_sent_after_the_worker_is_killed_mid_batch(
    environment, worker, connection, session, account, gateway
):
    gateway.fault = "hang"
    await publish_messages(session, account, MESSAGE_COUNT)
    wait_until(lambda: gateway.failed_request_count >= 3)

    worker.kill()
    worker.wait()
    gateway.fault = None
    # Let the leases expire without waiting for them.
    connection.execute("UPDATE outbox SET next_attempt_at = next_attempt_at - interval '2 minutes'")
    with run_worker(environment):
        wait_for_empty_outbox(connection)

    assert list_titles(gateway) == list(range(MESSAGE_COUNT))


async def test_a_mail_is_sent_once_after_an_smtp_outage(worker, connection, session, smtp_port):
    await publish_mail(session, OutboxKind.PASSWORD_RESET, "mario@example.com")
    wait_until(lambda: connection.execute("SELECT FROM outbox WHERE attempt_count > 1").rowcount)

    sink = SmtpSink()
    with sink.listen(smtp_port):
        wait_for_empty_outbox(connection)

    assert [mail.recipient for mail in sink.mails] == ["mario@example.com"]


async def test_the_same_worker_delivers_everything_after_a_redis_restart(
    environment, connection, session, account, gateway, sink
):
    redis_port = find_free_port()
    with ExitStack() as processes:
        with run_redis(redis_port) as environment["REDIS_URL"]:
            processes.enter_context(run_beat(environment))
            processes.enter_context(run_worker(environment))
            await publish_mail(session, OutboxKind.PASSWORD_RESET, "mario@example.com")
            wait_for_empty_outbox(connection)

        await publish_mail(session, OutboxKind.REGISTERED, "contact@example.com", account.id)
        await publish_messages(session, account, MESSAGE_COUNT)
        with run_redis(redis_port), processes:
            wait_for_empty_outbox(connection)

    assert list_titles(gateway) == list(range(MESSAGE_COUNT))
    assert [mail.recipient for mail in sink.mails] == ["mario@example.com", "contact@example.com"]


@pytest.mark.parametrize(
    ("task_name", "ticket_age"),
    [("check_push_receipts", timedelta(minutes=16)), ("delete_expired_rows", timedelta(days=2))],
)
async def test_the_worker_runs_the_periodic_task(
    environment, connection, session, gateway, task_name, ticket_age
):
    gateway.tokens_by_ticket_id["1"] = "token"
    await factories.save(
        session, PushTicket(id="1", token="token", created_at=get_now() - ticket_age)
    )

    with run_worker(environment), Celery(broker=environment["REDIS_URL"]) as client:
        client.send_task(f"favilla.worker.{task_name}")

        wait_until(lambda: not connection.execute("SELECT FROM push_ticket").rowcount)

    assert gateway.failed_request_count == 0


def update_preferences(port, auth_session):
    httpx.patch(
        f"http://127.0.0.1:{port}/notification-prefs",
        headers=factories.build_headers(auth_session),
        json={"newBill": False},
        timeout=None,
        trust_env=False,
    ).raise_for_status()


async def test_an_event_reaches_a_websocket_on_another_api_process(environment, auth_session):
    with (
        run_api(environment, first_port := find_free_port()),
        run_api(environment, second_port := find_free_port()),
    ):
        async with open_events(first_port, auth_session) as websocket:
            update_preferences(second_port, auth_session)

            assert (await receive_json(websocket))["resources"] == ["notificationPrefs"]


async def test_a_websocket_is_closed_when_redis_stops_and_works_again_after_the_restart(
    environment, auth_session
):
    redis_port = find_free_port()
    with ExitStack() as first_redis:
        environment["REDIS_URL"] = first_redis.enter_context(run_redis(redis_port))
        with run_api(environment, port := find_free_port()):
            async with open_events(port, auth_session) as websocket:
                first_redis.close()

                assert await wait_for_close_code(websocket) == 1012

            with run_redis(redis_port):
                async with open_events(port, auth_session) as websocket:
                    update_preferences(port, auth_session)

                    assert (await receive_json(websocket))["resources"] == ["notificationPrefs"]
