"""The API application: `uvicorn favilla.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from favilla.core.database import connect_database
from favilla.core.errors import add_error_handlers
from favilla.core.redis import create_redis
from favilla.core.settings import Settings


@asynccontextmanager
async def connect_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        connect_database(settings.database_url) as app.state.database,
        create_redis(settings.redis_url) as app.state.redis,
    ):
        yield


def create_app(settings: Settings | None = None) -> FastAPI:
    app = FastAPI(title="Favilla", lifespan=connect_resources)
    app.state.settings = settings or Settings()
    add_error_handlers(app)
    return app
