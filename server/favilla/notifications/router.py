from fastapi import APIRouter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.dependencies import Caller, CallerDep, report_revocation
from favilla.core.clock import get_now
from favilla.core.dependencies import RedisDep, SessionDep
from favilla.core.errors import ApiError, ErrorCode, document_errors
from favilla.notifications import schemas
from favilla.notifications.events import Resource, publish_invalidation
from favilla.notifications.models import NotificationPref, PushToken

router = APIRouter(tags=["notifications"], responses=document_errors(401))


@router.get("/notification-prefs")
async def get_notification_prefs(
    caller: CallerDep, session: SessionDep
) -> schemas.NotificationPrefs:
    return schemas.NotificationPrefs.model_validate(await _load_prefs(session, caller))


@router.patch("/notification-prefs")
async def update_notification_prefs(
    body: schemas.NotificationPrefsUpdate, caller: CallerDep, session: SessionDep, redis: RedisDep
) -> schemas.NotificationPrefs:
    """Turn the push of each given category on or off. Its messages appear either way."""
    prefs = await _load_prefs(session, caller)
    prefs.sqlmodel_update(body.model_dump(exclude_unset=True))
    with report_revocation():
        await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.NOTIFICATION_PREFS)
    return schemas.NotificationPrefs.model_validate(prefs)


@router.put("/push-token", status_code=204)
async def register_push_token(
    body: schemas.PushTokenRegistration, caller: CallerDep, session: SessionDep
) -> None:
    """Set the push token of this session, taking it over from any other account."""
    await session.exec(delete(PushToken).where(col(PushToken.session_id) == caller.session_id))
    owner = {
        "account_id": caller.account_id,
        "session_id": caller.session_id,
        "registered_at": get_now(),
    }
    with report_revocation():
        await session.exec(
            insert(PushToken)
            .values(token=body.token, **owner)
            .on_conflict_do_update(index_elements=["token"], set_=owner)
        )
    await session.commit()


async def _load_prefs(session: AsyncSession, caller: Caller) -> NotificationPref:
    prefs = await session.get(NotificationPref, caller.account_id)
    if prefs is None:
        # The back office removed the login after this request was authenticated.
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return prefs
