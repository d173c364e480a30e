"""Generated requests against a running API: no 500, and no response that is not documented."""

import subprocess
import sys

import pytest

from dev.server.processes import find_free_port, run_api
from favilla.core.clock import get_today
from tests.support import factories

CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)

pytestmark = pytest.mark.commits


@pytest.fixture
async def run_schemathesis(environment, session, account, redis, tmp_path):
    window = {"self_reading_from": get_today(), "self_reading_to": get_today()}
    supply = await factories.create_supply(session, account, **window)
    await factories.create_bill(session, supply, lines=[{"kind": "fixed", "amountCents": 13305}])
    await factories.create_reading(session, supply)
    await factories.create_self_reading(session, supply)
    await factories.create_message(session, account)
    port = find_free_port()

    def run_document(path, token, *options):
        command = [
            *(sys.executable, "-m", "schemathesis.cli", "run", f"http://127.0.0.1:{port}{path}"),
            *("--header", f"Authorization: Bearer {token}", "--checks", ",".join(CHECKS)),
            *("--phases", "fuzzing", "--max-examples", "15", "--seed", "1"),
            *("--suppress-health-check", "all", *options),
        ]
        return subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, check=False)

    with run_api(environment | {"AUTH_RATE_LIMIT": "1000/minute", "LOG_LEVEL": "error"}, port):
        yield run_document


def test_customer_api_conforms_to_its_document(run_schemathesis, auth_session):
    token = factories.build_token(auth_session)

    # Logging out would turn every later response into a 401.
    result = run_schemathesis("/openapi.json", token, "--exclude-operation-id", "log_out")

    assert result.returncode == 0, result.stdout + result.stderr


def test_backoffice_api_conforms_to_its_document(run_schemathesis):
    result = run_schemathesis("/backoffice/openapi.json", factories.BACKOFFICE_API_KEY)

    assert result.returncode == 0, result.stdout + result.stderr
