from datetime import UTC, datetime

from tests.support.factories import create_message

READ_AT = datetime(2026, 12, 2, tzinfo=UTC)


async def list_unread_titles(client):
    messages = (await client.get("/messages")).json()["items"]
    return [message["title"] for message in messages if message["readAt"] is None]


async def test_messages_are_listed_newest_first(client, session, account):
    for day in (2, 3, 1):
        sent_at = datetime(2026, 12, day, tzinfo=UTC)
        await create_message(session, account, title=str(day), sent_at=sent_at)

    assert await list_unread_titles(client) == ["3", "2", "1"]


async def test_marking_one_message_leaves_the_others_unread(client, session, account):
    message = await create_message(session, account, title="opened")
    await create_message(session, account, title="other")

    await client.patch(f"/messages/{message.id}/read")

    assert await list_unread_titles(client) == ["other"]


async def test_marking_again_keeps_the_first_read_time(client, session, account):
    message = await create_message(session, account, read_at=READ_AT)

    await client.patch(f"/messages/{message.id}/read")
    await client.post("/messages/read-all")

    assert (await client.get("/messages")).json()["items"][0]["readAt"] == "2026-12-02T00:00:00Z"


async def test_mark_all_leaves_nothing_unread(client, session, account):
    await create_message(session, account)
    await create_message(session, account)

    await client.post("/messages/read-all")

    assert await list_unread_titles(client) == []


async def test_mark_all_does_not_touch_another_account(client, session):
    message = await create_message(session)

    await client.post("/messages/read-all")

    await session.refresh(message)
    assert message.read_at is None
