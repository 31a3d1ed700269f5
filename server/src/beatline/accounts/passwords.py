"""Password hashing. `bcrypt_sha256` avoids bcrypt's 72-byte input limit."""

import secrets
from functools import cache

from passlib.context import CryptContext
from passlib.hash import bcrypt_sha256

CHOSEN_PASSWORD_COST = 12
# A temporary password has 60 random bits, so a low cost is safe and keeps bulk import fast.
TEMPORARY_PASSWORD_COST = 6
TEMPORARY_PASSWORD_LENGTH = 12
# 32 characters, without the easily confused 0, 1, l and o.
TEMPORARY_PASSWORD_ALPHABET = "23456789abcdefghijkmnpqrstuvwxyz"


def generate_temporary_password() -> str:
    return "".join(
        secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(TEMPORARY_PASSWORD_LENGTH)
    )


def hash_password(password: str, cost: int = CHOSEN_PASSWORD_COST) -> str:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=cost).hash(password)


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. `password_hash` is None when the account does not exist.

    Every failure costs one full-strength hash, so timing does not reveal which accounts exist.
    """
    if password_hash and bcrypt_sha256.verify(password, password_hash):
        return True
    if not password_hash or bcrypt_sha256.from_string(password_hash).rounds < CHOSEN_PASSWORD_COST:
        bcrypt_sha256.verify(password, get_dummy_hash())
    return False
