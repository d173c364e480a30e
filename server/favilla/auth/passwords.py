"""The password policy, and hashing off the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated, TypeVar

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError
from zxcvbn.frequency_lists import FREQUENCY_LISTS

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
HASH_TIMEOUT_SECONDS = 12

Result = TypeVar("Result")

_COMMON_PASSWORDS = frozenset(FREQUENCY_LISTS["passwords"])

# One hash takes a core and 64 MiB. With one lane and two threads, a burst of logins queues here
# and leaves the other cores to reads.
_hasher = PasswordHash([Argon2Hasher(parallelism=1)])
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


def _refuse_common_password(password: str) -> str:
    if password.lower() in _COMMON_PASSWORDS:
        raise PydanticCustomError("too_common", "is among the most common passwords")
    return password


CurrentPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(_refuse_common_password),
]


async def hash_password(password: str) -> str:
    return await _run_in_pool(lambda: _hasher.hash(password))


async def verify_password(password: str, password_hash: str) -> bool:
    return await _run_in_pool(lambda: _hasher.verify(password, password_hash))


async def _run_in_pool(job: Callable[[], Result]) -> Result:
    """Drop `job` and raise `TimeoutError` when the queue is longer than the app would wait."""
    async with asyncio.timeout(HASH_TIMEOUT_SECONDS):
        return await asyncio.wrap_future(_executor.submit(job))
