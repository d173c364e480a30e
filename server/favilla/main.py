"""The API application: `uvicorn favilla.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from favilla.api import create_customer_api
from favilla.backoffice.http.api import create_backoffice_api
from favilla.core.database import connect_database
from favilla.core.logging import configure_logging
from favilla.core.middleware import (
    ErrorBodyMiddleware,
    RequestLogMiddleware,
    SecurityHeadersMiddleware,
)
from favilla.core.redis import create_redis
from favilla.core.settings import Settings
from favilla.notifications.event_hub import run_event_hub

MAX_BODY_SIZE = 16 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = create_customer_api(lifespan=_connect_resources)
    app.state.settings = settings
    app.mount("/backoffice", create_backoffice_api(app.state))
    _add_middleware(app, settings)
    return app


@asynccontextmanager
async def _connect_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        connect_database(settings.database_url) as app.state.database,
        create_redis(settings.redis_url) as app.state.redis,
        run_event_hub(app.state.redis) as app.state.event_hub,
    ):
        yield


def _add_middleware(app: FastAPI, settings: Settings) -> None:
    """Add the middleware, innermost first, so that error responses get every header too."""
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE)
    app.add_middleware(ErrorBodyMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["Authorization"],
            expose_headers=["Retry-After", "Content-Disposition"],
        )
    app.add_middleware(SecurityHeadersMiddleware, hsts=settings.public_url.startswith("https:"))
    app.add_middleware(RequestLogMiddleware)
    if settings.trusted_proxies:
        app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
