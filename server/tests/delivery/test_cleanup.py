from datetime import timedelta

import pytest
from sqlmodel import func, select

from favilla.auth.models import AuthSession, ResetToken
from favilla.cleanup import delete_expired_rows
from favilla.core.clock import get_now
from favilla.notifications.models import Outbox, PushTicket
from tests.delivery.helpers import list_push_tokens
from tests.support import factories


async def count_rows_after_cleanup(database, session, row):
    await factories.save(session, row)
    await delete_expired_rows(database)
    return await session.scalar(select(func.count()).select_from(type(row)))


@pytest.mark.parametrize(("idle_days", "row_count"), [(89, 1), (91, 0)])
async def test_a_session_is_deleted_after_90_idle_days(
    database, session, login, idle_days, row_count
):
    last_used_at = get_now() - timedelta(days=idle_days)
    row = AuthSession(account_id=login.account_id, last_used_at=last_used_at)

    assert await count_rows_after_cleanup(database, session, row) == row_count


async def test_a_push_token_survives_its_expired_session(database, session, login):
    last_used_at = get_now() - timedelta(days=91)
    auth_session = await factories.create_auth_session(session, login, last_used_at=last_used_at)
    await factories.create_push_token(session, auth_session, token="ExponentPushToken[a]")

    await delete_expired_rows(database)

    assert await list_push_tokens(session) == ["ExponentPushToken[a]"]


@pytest.mark.parametrize(("remaining_minutes", "row_count"), [(5, 1), (-1, 0)])
async def test_a_reset_token_is_deleted_once_expired(
    database, session, login, remaining_minutes, row_count
):
    expires_at = get_now() + timedelta(minutes=remaining_minutes)
    row = ResetToken(token_hash="hash", account_id=login.account_id, expires_at=expires_at)

    assert await count_rows_after_cleanup(database, session, row) == row_count


@pytest.mark.parametrize(("age_hours", "row_count"), [(23, 1), (25, 0)])
async def test_a_ticket_is_deleted_after_a_day(database, session, age_hours, row_count):
    row = PushTicket(id="1", token="token", created_at=get_now() - timedelta(hours=age_hours))

    assert await count_rows_after_cleanup(database, session, row) == row_count


@pytest.mark.parametrize(
    ("age_days", "attempt_count", "row_count"), [(6, 1, 1), (8, 1, 0), (8, 0, 1)]
)
async def test_an_outbox_row_is_abandoned_after_a_week_unless_never_attempted(
    database, session, age_days, attempt_count, row_count
):
    row = Outbox(
        kind="password_reset",
        priority=0,
        recipient="mario@example.com",
        attempt_count=attempt_count,
        created_at=get_now() - timedelta(days=age_days),
    )

    assert await count_rows_after_cleanup(database, session, row) == row_count
