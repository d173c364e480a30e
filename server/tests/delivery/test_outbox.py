from datetime import timedelta

import pytest
from sqlalchemy import true
from sqlmodel import func, select, update

from favilla.notifications.models import Outbox
from favilla.notifications.outbox import claim_due_rows, schedule_retry
from tests.delivery.helpers import publish_message, publish_messages


async def test_a_claimed_row_is_not_claimed_again_during_its_lease(session, account):
    await publish_message(session, account)

    first_ids = await claim_due_rows(session, true(), 10)
    second_ids = await claim_due_rows(session, true(), 10)

    assert (len(first_ids), len(second_ids)) == (1, 0)


@pytest.mark.commits
async def test_concurrent_claims_take_different_rows(database, session, account):
    await publish_messages(session, account, 3)

    async with database.open_session() as first, database.open_session() as second:
        first_ids = await claim_due_rows(first, true(), 2)
        second_ids = await claim_due_rows(second, true(), 2)

    assert (len(first_ids), len(second_ids), len({*first_ids, *second_ids})) == (2, 1, 3)


@pytest.mark.parametrize(("attempt_count", "seconds"), [(1, 2), (2, 4), (8, 256), (5000, 256)])
async def test_the_retry_delay_doubles_up_to_a_limit(session, account, attempt_count, seconds):
    await publish_message(session, account)
    await session.exec(update(Outbox).values(attempt_count=attempt_count))

    await schedule_retry(session, [await session.scalar(select(Outbox.id))])

    delay = await session.scalar(select(Outbox.next_attempt_at - func.now()))
    assert delay == timedelta(seconds=seconds)
