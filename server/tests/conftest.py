"""Fixtures over a throw-away database and a private Redis.

By default a test and the app share one transaction that is rolled back. A test marked `commits`
gets real connection pools instead, for races and other processes, and its rows are deleted after.
"""

from contextlib import nullcontext

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.database import create_temporary_database
from dev.server.processes import run_redis
from favilla.core.database import Database, connect_database, create_engine
from favilla.core.redis import create_redis
from favilla.core.settings import Settings
from favilla.main import create_app
from tests.support import factories


def pytest_configure(config):
    config.addinivalue_line("markers", "commits: the test really commits to the database")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def redis_url():
    with run_redis() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url, pool_pre_ping=True)
    yield engine
    await engine.dispose()


@pytest.fixture
def settings(database_url, redis_url, tmp_path):
    pdf_directory = tmp_path / "pdfs"
    pdf_directory.mkdir()
    return Settings(
        _env_file=None,
        database_url=database_url,
        redis_url=redis_url,
        secret_key=factories.SECRET_KEY,
        backoffice_api_key=factories.BACKOFFICE_API_KEY,
        pdf_directory=pdf_directory,
        public_url="https://favilla.example.com",
        smtp_url="smtp://127.0.0.1:1",
        mail_from="Favilla <favilla@example.com>",
        expo_push_url="http://127.0.0.1:1",
    )


@pytest.fixture
def environment(settings):
    """`settings` as environment variables, for the processes that a test starts."""
    values = settings.model_dump(exclude_defaults=True) | {
        "secret_key": factories.SECRET_KEY,
        "backoffice_api_key": factories.BACKOFFICE_API_KEY,
    }
    return {name.upper(): str(value) for name, value in values.items()}


@pytest.fixture
async def database(request, engine, database_url):
    if request.node.get_closest_marker("commits"):
        async with connect_database(database_url) as database:
            yield database
        async with engine.begin() as connection:
            for table in reversed(SQLModel.metadata.sorted_tables):
                await connection.execute(table.delete())
        return

    async with engine.connect() as connection, connection.begin() as transaction:
        open_session = async_sessionmaker(
            connection,
            class_=AsyncSession,
            expire_on_commit=False,
            join_transaction_mode="create_savepoint",
        )
        yield Database(open_session, lambda: nullcontext(connection))
        await transaction.rollback()


@pytest.fixture
async def session(database):
    async with database.open_session() as session:
        yield session


@pytest.fixture
async def redis(redis_url):
    async with create_redis(redis_url) as redis:
        await redis.flushall()
        yield redis


@pytest.fixture
async def app(settings, database, redis):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        app.state.database = database
        yield app


@pytest.fixture
async def anonymous_client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
async def account(session):
    return await factories.create_account(session)


@pytest.fixture
async def login(session, account):
    return await factories.create_login(session, account, email="mario@example.com")


@pytest.fixture
async def auth_session(session, login):
    return await factories.create_auth_session(session, login)


@pytest.fixture
async def client(app, auth_session):
    """A client that is signed in to `account`."""
    headers = factories.build_headers(auth_session)
    async with AsyncClient(
        transport=ASGITransport(app), base_url="http://test", headers=headers
    ) as client:
        yield client
