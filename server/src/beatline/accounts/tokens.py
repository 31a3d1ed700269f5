"""Session tokens: a JWT that names a `LoginSession` row."""

from uuid import UUID

import jwt

from beatline.core.errors import ApiError
from beatline.core.settings import Settings

ALGORITHM = "HS256"


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthenticated", "The session token is missing, invalid or revoked")


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, load_signing_key(settings), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    key = load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])
