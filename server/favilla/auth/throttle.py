"""Limits on attempts to guess a password or the identifiers on a bill.

`AUTH_RATE_LIMIT` applies to one identifier from one client address. Wider limits apply to an
address over all identifiers, and to an identifier over all addresses. That last limit counts
only attempts that pass the others, so one address cannot exhaust it. It also exempts an address
from which the customer has signed in or reset the password, so many cannot lock the customer out.
"""

import hashlib
import math
import time
from datetime import timedelta
from enum import StrEnum
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem, RateLimitItemPerSecond, parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from favilla.core.dependencies import RedisDep, SettingsDep
from favilla.core.errors import ApiError, ErrorCode

# Mobile carriers put many customers behind one address.
ADDRESS_LIMIT_FACTOR = 10
IDENTIFIER_LIMIT_FACTOR = 5
TRUSTED_ADDRESS_LIFETIME = timedelta(days=90)


class Action(StrEnum):
    LOG_IN = "log_in"
    REGISTER = "register"
    REQUEST_RESET = "request_reset"
    CONFIRM_IDENTITY = "confirm_identity"


class Throttle:
    """The limits as they apply to the client at `address`. Raises `RedisError` without Redis."""

    def __init__(self, redis: Redis, redis_url: str, rate_limit: str, address: str) -> None:
        storage = RedisStorage(
            redis_url,
            implementation="redispy",
            key_prefix="favilla:throttle",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._redis = redis
        self._limiter = MovingWindowRateLimiter(storage)
        self._limit = parse(rate_limit)
        self._address = address

    async def count_attempt(self, action: Action, identifier: str) -> None:
        """Count one attempt, or raise a 429 `ApiError` that says when to retry."""
        digest = _hash_identifier(identifier)
        await self._hit(self._scale_limit(ADDRESS_LIMIT_FACTOR), action, self._address)
        await self._hit(self._limit, action, digest, self._address)
        if not await self._redis.exists(self._get_trust_key(digest)):
            await self._hit(self._scale_limit(IDENTIFIER_LIMIT_FACTOR), action, digest)

    async def trust_address(self, action: Action, identifier: str) -> None:
        """Record that the client owns `identifier`, and forget its attempts at `action`."""
        digest = _hash_identifier(identifier)
        await self._limiter.clear(self._limit, action, digest, self._address)
        await self._redis.set(self._get_trust_key(digest), 1, ex=TRUSTED_ADDRESS_LIFETIME)

    def _get_trust_key(self, digest: str) -> str:
        return f"favilla:trusted:{digest}/{self._address}"

    def _scale_limit(self, factor: int) -> RateLimitItem:
        return RateLimitItemPerSecond(self._limit.amount * factor, self._limit.get_expiry())

    async def _hit(self, limit: RateLimitItem, *key: str) -> None:
        if await self._limiter.hit(limit, *key):
            return
        window = await self._limiter.get_window_stats(limit, *key)
        retry_after = max(1, math.ceil(window.reset_time - time.time()))
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, headers={"Retry-After": str(retry_after)})


def _hash_identifier(identifier: str) -> str:
    return hashlib.sha256(identifier.encode()).hexdigest()


def _get_client_address(request: Request) -> str:
    """Return an IPv4 address, or the /64 of an IPv6 one, since a client owns that whole network."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


async def get_throttle(request: Request, settings: SettingsDep, redis: RedisDep) -> Throttle:
    address = _get_client_address(request)
    return Throttle(redis, settings.redis_url, settings.auth_rate_limit, address)


ThrottleDep = Annotated[Throttle, Depends(get_throttle)]
