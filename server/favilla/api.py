"""The routes of the customer API. `python -m favilla.api` prints their OpenAPI document."""

import json
import sys
from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from favilla import health
from favilla.auth import router as auth
from favilla.auth.reset_page import router as reset_page
from favilla.bills import router as bills
from favilla.core.errors import add_error_handlers, document_errors
from favilla.messages import router as messages
from favilla.notifications import events_router
from favilla.notifications import router as notifications
from favilla.profiles import router as profiles
from favilla.readings import router as readings
from favilla.self_readings import router as self_readings
from favilla.supplies import router as supplies


def create_customer_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Favilla",
        version=version("favilla-server"),
        lifespan=lifespan,
        docs=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(app)
    for feature in (
        bills,
        supplies,
        readings,
        messages,
        profiles,
        notifications,
        self_readings,
        auth,
    ):
        app.include_router(feature.router, responses=document_errors(413, 422, 500, 503))
    app.include_router(events_router.router)
    app.include_router(health.router)
    app.include_router(reset_page.router)
    return app


if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_customer_api().openapi(), indent="\t") + "\n")
