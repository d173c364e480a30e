from fastapi import APIRouter
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth import schemas, service
from favilla.auth.dependencies import Caller, CallerDep
from favilla.auth.models import AuthSession, Login
from favilla.auth.passwords import hash_password
from favilla.auth.registration import register_customer
from favilla.auth.throttle import Action, ThrottleDep
from favilla.auth.tokens import encode_session_token
from favilla.core.database import Database
from favilla.core.dependencies import DatabaseDep, RedisDep, SessionDep, SettingsDep
from favilla.core.errors import ApiError, ErrorCode, FieldCode, FieldError, document_errors
from favilla.core.settings import Settings
from favilla.notifications.events import Resource, publish_invalidation, publish_revocation
from favilla.notifications.models import OutboxKind
from favilla.notifications.outbox import enqueue_mail

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", responses=document_errors(409, 429))
async def register(
    body: schemas.Registration, throttle: ThrottleDep, session: SessionDep, settings: SettingsDep
) -> schemas.SessionToken:
    """Link a new login to the customer with this code and this tax code or VAT number."""
    await throttle.count_attempt(Action.REGISTER, body.customer_code)
    return _issue_token(settings, await register_customer(session, body))


@router.post("/login", responses=document_errors(401, 429))
async def log_in(
    body: schemas.Credentials,
    throttle: ThrottleDep,
    database: DatabaseDep,
    session: SessionDep,
    settings: SettingsDep,
) -> schemas.SessionToken:
    await throttle.count_attempt(Action.LOG_IN, body.email)
    has_email = col(Login.email) == body.email
    login = await service.lock_verified_login(database, session, has_email, body.password)
    if login is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    await throttle.trust_address(Action.LOG_IN, body.email)
    auth_session = AuthSession(account_id=login.account_id)
    session.add(auth_session)
    await session.commit()
    return _issue_token(settings, auth_session)


@router.post("/logout", status_code=204, responses=document_errors(401))
async def log_out(caller: CallerDep, session: SessionDep, redis: RedisDep) -> None:
    """End this session and remove its push token."""
    await service.end_session(session, caller)
    await session.commit()
    await publish_revocation(redis, caller.account_id)


@router.post("/forgot", status_code=204, responses=document_errors(429))
async def request_password_reset(
    body: schemas.PasswordResetRequest, throttle: ThrottleDep, session: SessionDep
) -> None:
    """Send a reset link. A known and an unknown address get the same answer in the same time."""
    await throttle.count_attempt(Action.REQUEST_RESET, body.email)
    enqueue_mail(session, OutboxKind.PASSWORD_RESET, body.email)
    await session.commit()


@router.post("/password", status_code=204, responses=document_errors(401, 429))
async def change_password(
    body: schemas.PasswordChange,
    caller: CallerDep,
    throttle: ThrottleDep,
    database: DatabaseDep,
    session: SessionDep,
    redis: RedisDep,
) -> None:
    """Change the password and end the other sessions."""
    await throttle.count_attempt(Action.CONFIRM_IDENTITY, str(caller.account_id))
    password_hash = await hash_password(body.new_password)
    login = await _confirm_identity(database, session, caller, body.current_password)
    await service.replace_password(session, login, password_hash, caller.session_id)
    await session.commit()
    await publish_revocation(redis, caller.account_id)


@router.post("/email", status_code=204, responses=document_errors(401, 429))
async def change_email(
    body: schemas.EmailChange,
    caller: CallerDep,
    throttle: ThrottleDep,
    database: DatabaseDep,
    session: SessionDep,
    redis: RedisDep,
) -> None:
    """Change the sign-in address and tell the old one."""
    await throttle.count_attempt(Action.CONFIRM_IDENTITY, str(caller.account_id))
    login = await _confirm_identity(database, session, caller, body.current_password)
    await service.replace_email(session, login, body.email)
    await session.commit()
    await publish_invalidation(redis, [caller.account_id], Resource.PROFILE)


async def _confirm_identity(
    database: Database, session: AsyncSession, caller: Caller, password: str
) -> Login:
    """Return the caller's login, locked. A wrong password is a 422: a 401 would sign them out."""
    is_caller = col(Login.account_id) == caller.account_id
    login = await service.lock_verified_login(database, session, is_caller, password)
    if login is None:
        raise FieldError("currentPassword", FieldCode.INCORRECT)
    return login


def _issue_token(settings: Settings, auth_session: AuthSession) -> schemas.SessionToken:
    token = encode_session_token(settings.secret_key, auth_session.id)
    return schemas.SessionToken(token=token, account_id=auth_session.account_id)
