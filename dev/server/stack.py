"""Runs the API, the worker, beat and the stand-ins until a signal stops them."""

import asyncio
import json
import os
import sys
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory

import psycopg
from redis import Redis, RedisError

from dev.server.database import (
    DATABASE_URL,
    connect_to_server,
    create_temporary_database,
    prepare_development_database,
)
from dev.server.demo import load_demo_data
from dev.server.demo.customers import ACCOUNTS
from dev.server.environment import (
    DATA_DIRECTORY,
    REDIS_URL,
    Ports,
    build_environment,
    get_environment_path,
)
from dev.server.processes import is_port_open, run_api, run_beat, run_redis, run_worker
from dev.server.push_gateway import PushGateway
from dev.server.smtp_sink import Mail, SmtpSink
from dev.server.stand_ins import serve_routers
from favilla.core.settings import Settings


def run_stack(ports: Ports, *, is_temporary: bool) -> None:
    _check_ports(ports)
    _check_postgresql()
    with ExitStack() as stack:
        if is_temporary:
            environment = stack.enter_context(_create_temporary_environment(ports))
        else:
            _check_redis()
            prepare_development_database()
            environment = build_environment(ports)
        os.environ.update(environment)
        settings = Settings(_env_file=None)
        settings.pdf_directory.mkdir(parents=True, exist_ok=True)

        sink = SmtpSink(on_mail=_print_mail)
        stack.enter_context(sink.listen(ports.smtp))
        routers = (PushGateway().create_router(), sink.create_router())
        stack.enter_context(serve_routers(ports.stand_ins, *routers))
        processes = {
            "worker": stack.enter_context(run_worker(environment)),
            "beat": stack.enter_context(run_beat(environment)),
        }
        # The API starts last, so a successful /health means that the demo data is loaded.
        asyncio.run(load_demo_data(settings))
        host = "127.0.0.1" if is_temporary else "0.0.0.0"  # noqa: S104
        processes["API"] = stack.enter_context(run_api(environment, ports.api, host=host))
        _print_summary(ports)

        while True:
            time.sleep(1)
            for name, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"The {name} process exited with status {process.returncode}.")


@contextmanager
def _create_temporary_environment(ports: Ports) -> Iterator[dict[str, str]]:
    environment_path = get_environment_path(ports)
    with (
        create_temporary_database() as database_url,
        run_redis() as redis_url,
        TemporaryDirectory(prefix="favilla-pdfs-") as pdf_directory,
    ):
        environment = build_environment(ports) | {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "PDF_DIRECTORY": pdf_directory,
            "AUTH_RATE_LIMIT": "10000/minute",
        }
        DATA_DIRECTORY.mkdir(exist_ok=True)
        environment_path.write_text(json.dumps(environment, indent=2))
        try:
            yield environment
        finally:
            environment_path.unlink()


def _check_ports(ports: Ports) -> None:
    for port in (ports.api, ports.stand_ins, ports.smtp):
        if is_port_open(port):
            sys.exit(f"Port {port} is in use: stop the other process, or pass another --port.")


def _check_postgresql() -> None:
    try:
        connect_to_server().close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(f"PostgreSQL at {DATABASE_URL}: {reason}. Start it, or set DATABASE_URL.")


def _check_redis() -> None:
    try:
        with Redis.from_url(REDIS_URL, socket_timeout=5, socket_connect_timeout=5) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Redis: {str(error).rstrip('.')}. Start it, or set REDIS_URL.")


def _print_mail(mail: Mail) -> None:
    print(f"Mail to {mail.recipient}: {mail.subject}", *mail.links, flush=True)


def _print_summary(ports: Ports) -> None:
    emails = ", ".join(ACCOUNTS[name]["email"] for name in ("household", "business", "empty"))
    unregistered = ACCOUNTS["unregistered"]
    print(
        "Favilla is ready",
        f"  Browser preview  http://localhost:{ports.preview}",
        f"  API              http://localhost:{ports.api}",
        f"  Pushes and mail  http://localhost:{ports.stand_ins}",
        f"  Test logins      {emails}",
        f"  Password         {ACCOUNTS['password']}",
        f"  To register      customer code {unregistered['customerCode']},"
        f" tax code {unregistered['taxCode']}",
        sep="\n",
        flush=True,
    )
