import json
import re
from pathlib import Path
from uuid import uuid4

import pytest

from favilla.backoffice.limits import MAX_BATCH_ROWS, MAX_BODY_BYTES
from tests.backoffice.rows import build_bill, build_reading

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi-backoffice.json").read_text())
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]


def fill_path(path):
    return re.sub(r"{\w+}", uuid4().hex, path)


async def test_committed_openapi_document_is_current(backoffice):
    assert (await backoffice.get("/openapi.json")).json() == DOCUMENT, "run `npm run generate:api`"


async def test_no_route_opens_without_the_key(anonymous_client, client):
    status_codes = {
        (await caller.request(method, f"/backoffice{fill_path(path)}")).status_code
        for method, path in OPERATIONS
        for caller in (anonymous_client, client)
    }

    assert status_codes == {401}


async def test_key_opens_no_customer_route(backoffice):
    assert (await backoffice.get("http://test/bills")).status_code == 401


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("delete", "/bills/{id}"),
        ("delete", "/bills/{id}/pdf"),
        ("delete", "/readings/{id}"),
        ("delete", "/messages?reference=unknown&customerCode=ALL"),
        ("post", "/self-readings/{id}/acknowledge"),
        ("post", "/customers/404/unlink"),
    ],
)
async def test_unknown_record_is_a_404(backoffice, method, path):
    assert (await backoffice.request(method, fill_path(path))).json()["code"] == "not_found"


@pytest.mark.usefixtures("supply")
@pytest.mark.parametrize(
    ("due_date", "message"),
    [
        ("2027-01-05", "is before issueDate"),
        ("2999-01-01", "is not between the years 1900 and 2199"),
    ],
)
async def test_rejection_names_the_row_the_field_and_the_value(backoffice, due_date, message):
    rows = [build_bill(), build_bill(number="E-2", dueDate=due_date)]

    response = await backoffice.post("/bills", json=rows)

    assert response.json()["errors"] == [
        {"row": 1, "field": "dueDate", "value": due_date, "message": message}
    ]


async def test_rejection_lists_at_most_50_errors(get_rejections):
    assert len(await get_rejections("readings", *[build_reading(quantity=-1)] * 60)) == 50


async def test_batch_over_the_row_limit_is_refused(backoffice):
    response = await backoffice.post("/readings", json=[build_reading()] * (MAX_BATCH_ROWS + 1))

    assert "at most 1000 items" in response.json()["errors"][0]["message"]


async def test_body_over_the_size_limit_is_refused(backoffice):
    response = await backoffice.post("/readings", content=b" " * (MAX_BODY_BYTES + 1))

    assert response.json()["code"] == "payload_too_large"


@pytest.mark.parametrize("number", [r"E\u0000", r"E\ud800"])
async def test_text_that_the_database_cannot_store_is_refused(backoffice, number):
    content = json.dumps([build_bill(number="NUMBER")]).replace("NUMBER", number)

    response = await backoffice.post(
        "/bills", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["errors"][0]["field"] == "number"


@pytest.mark.parametrize(
    ("content", "content_type", "cause"),
    [
        (b'[{"title" 1}]', "application/json", "invalid JSON at character 10"),
        ('["Forlì"]'.encode("cp1252"), "application/json", "can't decode byte 0xec in position 6"),
        (b"[]", "application/x-www-form-urlencoded", "lacks Content-Type: application/json"),
    ],
)
async def test_unreadable_body_is_refused_with_its_cause(backoffice, content, content_type, cause):
    response = await backoffice.post(
        "/messages", content=content, headers={"Content-Type": content_type}
    )

    assert cause in response.json()["errors"][0]["message"]
