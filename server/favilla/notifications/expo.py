"""The client of Expo's push service."""

import asyncio
from collections.abc import Sequence
from http import HTTPStatus

from exponent_server_sdk import PushClient, PushMessage, PushReceipt, PushServerError, PushTicket
from limits import RateLimitItemPerSecond
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis import RedisError
from requests import RequestException

from favilla.core.settings import Settings

MAX_PUSH_COUNT: int = PushClient.DEFAULT_MAX_MESSAGE_COUNT
MAX_RECEIPT_COUNT: int = PushClient.DEFAULT_MAX_RECEIPT_COUNT
RATE_LIMIT = RateLimitItemPerSecond(600)
RATE_LIMIT_POLL_SECONDS = 0.02
REQUEST_TIMEOUT_SECONDS = 10

SEND_ERRORS = (PushServerError, RequestException, RedisError)


class ExpoClient:
    """Runs the blocking SDK in threads, within a rate limit that all workers share."""

    def __init__(self, settings: Settings) -> None:
        self._sdk = PushClient(host=settings.expo_push_url, timeout=REQUEST_TIMEOUT_SECONDS)
        if settings.expo_access_token:
            access_token = settings.expo_access_token.get_secret_value()
            self._sdk.session.headers["Authorization"] = f"Bearer {access_token}"
        storage = RedisStorage(settings.redis_url, implementation="redispy")
        self._limiter = MovingWindowRateLimiter(storage)

    async def send_pushes(self, pushes: Sequence[PushMessage]) -> list[PushTicket]:
        """Return a ticket for each of up to `MAX_PUSH_COUNT` pushes, or raise `SEND_ERRORS`."""
        while not await self._limiter.hit(RATE_LIMIT, "expo", cost=len(pushes)):  # noqa: ASYNC110
            await asyncio.sleep(RATE_LIMIT_POLL_SECONDS)
        try:
            return list(await asyncio.to_thread(self._sdk.publish_multiple, pushes))
        except PushServerError as error:
            if error.response.status_code != HTTPStatus.BAD_REQUEST:
                raise
            if len(pushes) == 1:
                details = {"error": error.errors}
                return [PushTicket(pushes[0], PushTicket.ERROR_STATUS, "", details, id="")]
        # One push, such as a token of another Expo project, invalidates the whole request.
        middle = len(pushes) // 2
        return await self.send_pushes(pushes[:middle]) + await self.send_pushes(pushes[middle:])

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> list[PushReceipt]:
        """Return the receipts that are ready."""
        tickets = [PushTicket(None, None, None, None, id=ticket_id) for ticket_id in ticket_ids]
        # Unlike `check_receipts`, this method sends the access token.
        return list(await asyncio.to_thread(self._sdk.check_receipts_multiple, tickets))


def get_error_code(result: PushTicket | PushReceipt) -> str | None:
    return None if result.is_success() else str((result.details or {}).get("error"))
