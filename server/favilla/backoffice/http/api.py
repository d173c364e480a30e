"""The back-office API. `python -m favilla.backoffice.http.api` prints its OpenAPI document."""

import asyncio
import json
import secrets
import sys
from importlib.metadata import version

from fastapi import Depends, FastAPI, Request
from fastapi.security import HTTPBearer
from starlette.datastructures import State
from starlette.types import ASGIApp, Receive, Scope, Send

from favilla.backoffice.http import customer_router, publishing_router
from favilla.backoffice.http.dependencies import MAX_CONCURRENT_REQUESTS
from favilla.backoffice.http.errors import RejectionBody, add_backoffice_error_handlers
from favilla.backoffice.limits import MAX_BODY_BYTES
from favilla.core.dependencies import get_settings
from favilla.core.errors import ApiError, ErrorCode, document_errors

_bearer = HTTPBearer(auto_error=False, description="BACKOFFICE_API_KEY")


class ApiKeyMiddleware:
    """Checks the key before FastAPI reads the body, which a dependency could not do."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and not await _has_api_key(Request(scope)):
            await ApiError(ErrorCode.UNAUTHORIZED).build_response()(scope, receive, send)
        else:
            await self.app(scope, receive, send)


async def _has_api_key(request: Request) -> bool:
    api_key = (await get_settings(request)).backoffice_api_key.get_secret_value()
    bearer = await _bearer(request)
    return bool(bearer and secrets.compare_digest(bearer.credentials.encode(), api_key.encode()))


def create_backoffice_api(state: State) -> FastAPI:
    """Return the application to mount at /backoffice. `state` is that of the parent."""
    app = FastAPI(
        title="Favilla back office",
        version=version("favilla-server"),
        servers=[{"url": "/backoffice"}],
        docs=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        max_body_size=MAX_BODY_BYTES,
        dependencies=[Depends(_bearer)],
        responses={**document_errors(401, 413, 500, 503), 422: {"model": RejectionBody}},
    )
    app.state = state
    state.backoffice_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
    app.add_middleware(ApiKeyMiddleware)
    add_backoffice_error_handlers(app)
    app.include_router(publishing_router.router)
    app.include_router(customer_router.router)
    return app


if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_backoffice_api(State()).openapi(), indent="\t") + "\n")
