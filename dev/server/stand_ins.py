"""Serves the HTTP side of the stand-ins: Expo's routes, /pushes and /mails."""

import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager

import uvicorn
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware


@contextmanager
def serve_routers(port: int, *routers: APIRouter) -> Iterator[None]:
    """Serve `routers` on the loopback interface from a background thread."""
    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=["*"])
    for router in routers:
        app.include_router(router)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, access_log=False))

    # Binding before the thread starts queues early connections instead of refusing them.
    with socket.create_server(("127.0.0.1", port)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield
        finally:
            server.should_exit = server.force_exit = True
            thread.join()
