"""Session tokens: a JWT that names a `LoginSession` row."""

from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from beatline.core.errors import ApiError
from beatline.core.settings import Settings

ALGORITHM = "HS256"


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthenticated", "The session token is missing, invalid or revoked")


@lru_cache(maxsize=1)
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, load_signing_key(settings.secret_key), ALGORITHM)


# A token has no expiry of its own, so the result never changes. Its session row is read each time.
@lru_cache(maxsize=16_384)
def decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    key = load_signing_key(secret_key)
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])
