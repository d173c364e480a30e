"""The session token: a JWT that names a session row, which decides expiry and revocation."""

from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_session_token(secret_key: SecretStr, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, _load_key(secret_key), ALGORITHM)


def decode_session_token(secret_key: SecretStr, token: str) -> UUID | None:
    """Return the session id in `token`, or None when `secret_key` did not sign it."""
    try:
        claims = jwt.decode(token, _load_key(secret_key), [ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])
