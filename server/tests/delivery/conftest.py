import pytest

from dev.server.processes import find_free_port
from dev.server.push_gateway import PushGateway
from dev.server.smtp_sink import SmtpSink
from dev.server.stand_ins import serve_routers
from favilla.notifications.expo import ExpoClient
from tests.support import factories


@pytest.fixture
def gateway(settings):
    gateway = PushGateway()
    port = find_free_port()
    settings.expo_push_url = f"http://127.0.0.1:{port}"
    with serve_routers(port, gateway.create_router()):
        yield gateway


@pytest.fixture
def expo(settings, gateway, redis):
    return ExpoClient(settings)


@pytest.fixture
def smtp_port(settings):
    port = find_free_port()
    settings.smtp_url = f"smtp+insecure://127.0.0.1:{port}"
    return port


@pytest.fixture
def sink(smtp_port):
    sink = SmtpSink()
    with sink.listen(smtp_port):
        yield sink


@pytest.fixture
async def push_token(session, auth_session):
    return await factories.create_push_token(session, auth_session, token="ExponentPushToken[a]")
