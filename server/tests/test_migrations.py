import psycopg
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from dev.server.database import create_temporary_database
from favilla.core.database import build_driver_url

# `alembic check` misses enum values, CHECK constraints and server defaults; the catalog has them.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, numeric_precision, numeric_scale,
                     is_nullable, is_identity, column_default, generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT concat_ws(' ', conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT concat_ws(' ', enumtypid::regtype, enumlabel) FROM pg_enum
"""


def describe_schema(database_url):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute(SCHEMA_QUERY)
        return {line for (line,) in rows if "alembic_version" not in line}


def test_migrations_build_the_schema_that_the_models_declare(database_url):
    with create_temporary_database(migrated=False) as models_url:
        SQLModel.metadata.create_all(
            create_engine(build_driver_url(models_url), poolclass=NullPool)
        )

        assert describe_schema(database_url) == describe_schema(models_url)
