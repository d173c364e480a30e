"""Creates databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from favilla.core.migrations import migrate_database

DATABASE_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost:5432"))
DEVELOPMENT_DATABASE_NAME = DATABASE_URL.database or "favilla_development"


def build_database_url(name: str) -> str:
    return DATABASE_URL.set(database=name).render_as_string(hide_password=False)


def prepare_development_database() -> None:
    """Create the persistent database unless it exists, and migrate it."""
    name = DEVELOPMENT_DATABASE_NAME
    with connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
    migrate_database(build_database_url(name))


@contextmanager
def create_temporary_database(*, migrated: bool = True) -> Iterator[str]:
    """Yield the URL of a new database, and drop it on exit."""
    name = f"favilla_test_{uuid4().hex[:12]}"
    with connect_to_server() as connection:
        connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
    try:
        if migrated:
            migrate_database(build_database_url(name))
        yield build_database_url(name)
    finally:
        with connect_to_server() as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
