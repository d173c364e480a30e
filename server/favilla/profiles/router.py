from fastapi import APIRouter

from favilla.auth.dependencies import CallerDep, report_revocation
from favilla.core.dependencies import RedisDep, SessionDep
from favilla.core.errors import document_errors
from favilla.notifications.events import Resource, publish_invalidation
from favilla.profiles import schemas, service

router = APIRouter(tags=["profile"], responses=document_errors(401))


@router.get("/profile")
async def get_profile(caller: CallerDep, session: SessionDep) -> schemas.Profile:
    return await service.load_profile(session, caller.account_id)


@router.patch("/profile")
async def update_profile(
    body: schemas.ProfileUpdate, caller: CallerDep, session: SessionDep, redis: RedisDep
) -> schemas.Profile:
    """Change the given fields. The changes show at once and are queued for the back office."""
    with report_revocation():
        await service.edit_profile(session, caller.account_id, body)
    await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.PROFILE)
    return await service.load_profile(session, caller.account_id)


@router.post("/deletion-request", status_code=201, responses=document_errors(409))
async def request_deletion(
    caller: CallerDep, session: SessionDep, redis: RedisDep
) -> schemas.Profile:
    """Ask the back office to delete the customer's data."""
    await service.record_deletion_request(session, caller.account_id)
    await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.PROFILE)
    return await service.load_profile(session, caller.account_id)
