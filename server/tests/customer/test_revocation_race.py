import asyncio

import pytest
from sqlalchemy import text

from tests.support.locks import wait_until_blocked


@pytest.mark.commits
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/profile", {"phone": "123456"}),
        ("PATCH", "/notification-prefs", {"newBill": False}),
        ("PUT", "/push-token", {"token": "ExponentPushToken[phone]"}),
    ],
)
async def test_write_that_races_an_unlink_is_a_401(client, session, database, method, path, body):
    await session.exec(text("DELETE FROM login"))
    request = asyncio.create_task(client.request(method, path, json=body))
    await wait_until_blocked(database)

    await session.commit()

    assert (await request).status_code == 401
