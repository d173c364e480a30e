"""Walks the OpenAPI document, so that a new route is covered without a new test."""

import pytest

from favilla.api import create_customer_api
from tests.support import factories

PUBLIC_OPERATIONS = {"register", "log_in", "request_password_reset", "get_health"}
BODIES = {"submit_self_reading": {"value": 1}}

OPERATIONS = [
    operation | {"method": method, "path": path}
    for path, operations in create_customer_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATIONS
]


def list_id_parameters(operation):
    return [entry for entry in operation.get("parameters", []) if entry["name"].endswith("Id")]


def is_list(operation):
    return any(entry["name"] == "cursor" for entry in operation.get("parameters", []))


def for_each(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda entry: entry["operationId"])


async def create_rows(session, account, pdf_directory):
    supply = await factories.create_supply(session, account)
    await factories.create_reading(session, supply)
    await factories.create_self_reading(session, supply)
    (pdf_directory / "bill.pdf").write_bytes(b"%PDF-1.7")
    return {
        "supplyId": supply.id,
        "billId": (await factories.create_bill(session, supply, pdf_path="bill.pdf")).id,
        "messageId": (await factories.create_message(session, account)).id,
    }


@pytest.fixture
async def own_ids(session, account, settings):
    return await create_rows(session, account, settings.pdf_directory)


@pytest.fixture
async def other_ids(session, settings):
    account = await factories.create_account(session)
    return await create_rows(session, account, settings.pdf_directory)


def send_request(client, operation, ids, headers=None):
    query = {
        entry["name"]: str(ids[entry["name"]])
        for entry in list_id_parameters(operation)
        if entry["in"] == "query"
    }
    return client.request(
        operation["method"],
        operation["path"].format(**ids),
        params=query,
        json=BODIES.get(operation["operationId"]),
        headers=headers,
    )


@for_each(OPERATIONS)
@pytest.mark.parametrize(
    "headers",
    [{}, {"Authorization": f"Bearer {factories.BACKOFFICE_API_KEY}"}],
    ids=["no token", "back-office key"],
)
async def test_route_answers_401_without_a_session(anonymous_client, own_ids, operation, headers):
    response = await send_request(anonymous_client, operation, own_ids, headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@for_each(list(filter(list_id_parameters, OPERATIONS)))
async def test_route_answers_404_only_for_the_id_of_another_account(
    client, own_ids, other_ids, operation
):
    own_response = await send_request(client, operation, own_ids)
    other_response = await send_request(client, operation, other_ids)

    assert own_response.status_code in (200, 204, 409)
    assert (other_response.status_code, other_response.json()["code"]) == (404, "not_found")


@for_each(list(filter(is_list, OPERATIONS)))
async def test_list_holds_only_the_row_of_the_caller(client, own_ids, other_ids, operation):
    response = await client.get(operation["path"])

    assert len(response.json()["items"]) == 1
