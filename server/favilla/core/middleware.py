"""What every HTTP response goes through. Plain ASGI, since `BaseHTTPMiddleware` adds a task."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from favilla.core.errors import ApiError, ErrorCode

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs each request without its query string, and ties its log lines to `X-Request-ID`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp, *, hsts: bool) -> None:
        self.app = app
        self.headers = [(b"cache-control", b"no-store"), (b"x-content-type-options", b"nosniff")]
        if hsts:
            self.headers.append(
                (b"strict-transport-security", b"max-age=31536000; includeSubDomains")
            )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], *self.headers]
            await send(message)

        await self.app(scope, receive, send_with_headers)


class ErrorBodyMiddleware:
    """Gives `ErrorBody` to the responses that Starlette writes as plain text: 413 and 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status_code = None

        async def send_unless_replaced(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            if status_code not in (413, 500):
                await send(message)

        try:
            await self.app(scope, receive, send_unless_replaced)
        except Exception:
            if status_code in (None, 500):
                await ApiError(ErrorCode.INTERNAL_ERROR).build_response()(scope, receive, send)
            raise
        if status_code == 413:
            await ApiError(ErrorCode.PAYLOAD_TOO_LARGE).build_response()(scope, receive, send)
