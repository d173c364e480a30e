"""What holds for every response: headers, error bodies, limits and the request log."""

import json

import pytest
import structlog
from httpx import ASGITransport, AsyncClient

from favilla.core.logging import configure_logging

ORIGIN = "https://preview.example.com"


@pytest.fixture
def settings(request, settings):
    return settings.model_copy(update=getattr(request, "param", {}))


def with_settings(**values):
    return pytest.mark.parametrize("settings", [values], indirect=True)


def read_log(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


@pytest.mark.parametrize("path", ["/bills", "/profile", "/auth/reset", "/unknown"])
async def test_response_is_not_cacheable(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


async def test_https_deployment_sends_hsts(client):
    response = await client.get("/bills")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"


@with_settings(public_url="http://localhost:8091")
async def test_http_deployment_sends_no_hsts(client):
    assert "Strict-Transport-Security" not in (await client.get("/bills")).headers


async def test_no_origin_is_allowed_by_default(client):
    response = await client.get("/bills", headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


@with_settings(cors_origins=[ORIGIN])
async def test_configured_origin_can_read_an_error_and_its_retry_after(anonymous_client):
    response = await anonymous_client.get("/bills", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert "Retry-After" in response.headers["Access-Control-Expose-Headers"]


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/unknown", "not_found"), ("DELETE", "/bills", "method_not_allowed")],
)
async def test_routing_error_has_a_code(client, method, path, expected):
    assert (await client.request(method, path)).json() == {"code": expected, "fields": None}


@pytest.mark.parametrize(
    "content", [b"{", b"[]", b"\xff\xff\xff", b'{"firstName": "\\ud800"}', b"[" * 8000]
)
async def test_malformed_body_is_a_422(client, content):
    headers = {"Content-Type": "application/json"}

    response = await client.patch("/profile", content=content, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_body_past_the_limit_is_a_413(client):
    response = await client.patch("/profile", json={"firstName": "x" * 16_384})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_endless_body_without_a_length_is_a_413(client):
    async def stream_forever():
        while True:
            yield b" " * 1024

    response = await client.patch("/profile", content=stream_forever())

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_unexpected_exception_is_a_500_without_details(app):
    @app.get("/failure")
    async def fail():
        raise RuntimeError("internal detail")

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "fields": None}


async def test_request_is_logged_under_the_id_in_its_response(client, capsys):
    response = await client.get("/bills?limit=5")

    [line] = [line for line in read_log(capsys) if line["event"] == "request"]
    assert line["request_id"] == response.headers["X-Request-ID"]
    assert (line["method"], line["path"], line["status"]) == ("GET", "/bills", 200)


def test_logged_exception_has_its_type_but_not_its_message(capsys):
    configure_logging("info")

    structlog.get_logger().error("failed", exc_info=ValueError("RSSMRA70A01H501S"))

    assert read_log(capsys)[0]["exception"] == [{"type": "builtins.ValueError", "frames": []}]
