import json
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


async def test_committed_openapi_document_is_current(anonymous_client):
    response = await anonymous_client.get("/openapi.json")

    assert json.loads(OPENAPI_PATH.read_text()) == response.json(), "run `npm run generate:api`"
