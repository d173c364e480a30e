"""Throw-away databases and Redis servers, for tests and benchmarks."""

import os
import socket
import subprocess
import time
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from favilla.core.migrations import migrate_database

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost:5432"))


def build_database_url(name):
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(*, migrated=True):
    """Yield the URL of a new database on the server of DATABASE_URL."""
    name = f"favilla_test_{uuid4().hex[:12]}"
    _run_on_server(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    try:
        if migrated:
            migrate_database(build_database_url(name))
        yield build_database_url(name)
    finally:
        _run_on_server(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def _run_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_for_port(port, timeout=60):
    deadline = time.monotonic() + timeout
    while time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.02)
    raise TimeoutError(f"nothing listens on port {port} after {timeout} s")


@contextmanager
def run_process(command, **options):
    """Yield the running process, and terminate it on exit."""
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_redis(port=None):
    """Yield the URL of a private redis-server. Pass the same `port` again to simulate a restart."""
    port = port or find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, stdout=subprocess.DEVNULL):
        wait_for_port(port)
        yield f"redis://127.0.0.1:{port}"
