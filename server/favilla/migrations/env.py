from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from favilla.core.database import build_driver_url
from favilla.core.settings import DatabaseSettings

FEATURES = (
    "auth",
    "bills",
    "messages",
    "notifications",
    "profiles",
    "readings",
    "self_readings",
    "supplies",
)
for feature in FEATURES:
    import_module(f"favilla.{feature}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
