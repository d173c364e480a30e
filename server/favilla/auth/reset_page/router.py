"""The page that a reset link opens. Opening it spends nothing, because mail scanners open links."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import TypeAdapter, ValidationError

from favilla.auth.passwords import NewPassword, hash_password
from favilla.auth.reset_page.strings import STRINGS
from favilla.auth.reset_tokens import RESET_PAGE_PATH, find_token_owner, lock_token_login
from favilla.auth.service import replace_password
from favilla.auth.throttle import Action, ThrottleDep
from favilla.core.dependencies import DatabaseDep, RedisDep, SessionDep
from favilla.core.errors import OUTAGE_ERRORS
from favilla.notifications.events import publish_revocation
from favilla.profiles.models import Language

router = APIRouter(include_in_schema=False)
router.mount("/auth/assets", StaticFiles(directory=Path(__file__).parent / "assets"))

_NEW_PASSWORD = TypeAdapter(NewPassword)
_TEMPLATE = Environment(
    loader=PackageLoader(__package__, "."), autoescape=True, undefined=StrictUndefined
).get_template("page.html.jinja")
_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}
_STATUS_CODES = {"form": 200, "done": 200, "expired": 410, "unavailable": 503}


@router.get(RESET_PAGE_PATH)
async def show_reset_page(request: Request, database: DatabaseDep, token: str = "") -> HTMLResponse:
    try:
        owner = await find_token_owner(database, token)
    except OUTAGE_ERRORS:
        return _render_page("unavailable", _get_browser_language(request))
    if owner is None:
        return _render_page("expired", _get_browser_language(request))
    return _render_page("form", owner.language, token=token, email=owner.email)


@router.post(RESET_PAGE_PATH)
async def reset_password(
    request: Request,
    throttle: ThrottleDep,
    database: DatabaseDep,
    session: SessionDep,
    redis: RedisDep,
    token: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        owner = await find_token_owner(database, token)
        if owner is None:
            return _render_page("expired", _get_browser_language(request))
        if error := _find_password_error(password):
            return _render_page("form", owner.language, error, token=token, email=owner.email)

        password_hash = await hash_password(password)
        login = await lock_token_login(session, owner.account_id, token)
        if login is None:
            return _render_page("expired", owner.language)
        await replace_password(session, login, password_hash)
        await throttle.trust_address(Action.LOG_IN, login.email)
        await session.commit()
    except OUTAGE_ERRORS:
        return _render_page("unavailable", _get_browser_language(request))
    await publish_revocation(redis, login.account_id)
    return _render_page("done", owner.language)


def _find_password_error(password: str) -> str | None:
    try:
        _NEW_PASSWORD.validate_python(password)
    except ValidationError as error:
        return error.errors()[0]["type"].removeprefix("string_")
    return None


def _get_browser_language(request: Request) -> Language:
    is_english = request.headers.get("Accept-Language", "").startswith("en")
    return Language.EN if is_english else Language.IT


def _render_page(
    state: str, language: Language, error: str | None = None, **values: str
) -> HTMLResponse:
    html = _TEMPLATE.render(
        state=state, language=language, strings=STRINGS[language], error=error, **values
    )
    return HTMLResponse(html, 422 if error else _STATUS_CODES[state], _HEADERS)
