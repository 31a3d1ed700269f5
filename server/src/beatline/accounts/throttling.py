"""Limits wrong passwords for one account from one address.

The counters are in MySQL, so all API processes share them and they do not depend on Redis.
"""

import hmac
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr
from sqlalchemy import ColumnElement, String, func, literal, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from beatline.accounts.models import LoginThrottle
from beatline.accounts.passwords import verify_password
from beatline.core.clock import get_current_time
from beatline.core.column_types import TEXT_COLLATION
from beatline.core.database import Database
from beatline.core.dependencies import AppDatabase, AppSettings
from beatline.core.errors import ApiError

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW_MINUTES = 15
FAILURE_WINDOW = timedelta(minutes=FAILURE_WINDOW_MINUTES)


class TooManyAttemptsError(ApiError):
    def __init__(self, retry_after_s: int) -> None:
        message = (
            f"At most {MAX_FAILURE_COUNT} failed sign-ins are allowed in "
            f"{FAILURE_WINDOW_MINUTES} minutes. Retry in {retry_after_s} s"
        )
        super().__init__(429, "too_many_attempts", message)
        self.headers["Retry-After"] = str(retry_after_s)


def normalize_address(address: str) -> str:
    """Treat an IPv6 /64 network as one address, because one client controls all of it."""
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))


def build_collation_key(text: str) -> ColumnElement[str]:
    """Return one value for all spellings that the database matches, such as "e1" and "É1"."""
    text_weights = func.weight_string(literal(text).collate(TEXT_COLLATION))
    space_weight = func.weight_string(literal(" ").collate(TEXT_COLLATION))
    return func.hex(func.replace(text_weights, space_weight, ""), type_=String)


def filter_recent_failures(failure_times: Sequence[datetime], now: datetime) -> list[datetime]:
    return [at for at in failure_times if at + FAILURE_WINDOW > now]


def require_remaining_attempt(throttle: LoginThrottle | None) -> None:
    now = get_current_time()
    failure_times = filter_recent_failures(throttle.failure_times, now) if throttle else []
    if len(failure_times) >= MAX_FAILURE_COUNT:
        retry_delay = failure_times[0] + FAILURE_WINDOW - now
        raise TooManyAttemptsError(math.ceil(retry_delay.total_seconds()))


def record_failure(session: Session, key: bytes) -> None:
    now = get_current_time()
    # The upsert locks the row, whether or not it existed.
    session.execute(
        insert(LoginThrottle)
        .values(key=key, failure_times=[], expires_at=now)
        .on_duplicate_key_update(key=LoginThrottle.key)
    )
    throttle = session.get_one(LoginThrottle, key)
    require_remaining_attempt(throttle)
    throttle.failure_times = [*filter_recent_failures(throttle.failure_times, now), now]
    throttle.expires_at = now + FAILURE_WINDOW


@dataclass(frozen=True)
class PasswordVerifier:
    """Verifies the passwords that one client address submits."""

    database: Database
    secret_key: SecretStr
    client_address: str

    def verify_password(
        self, company_code: str, employee_id: str, password: str, password_hash: str | None
    ) -> bool:
        """Return whether `password` is correct, or raise `TooManyAttemptsError`."""
        with self.database.begin_unscoped_transaction() as session:
            key = self._compute_key(session, company_code, employee_id)
            require_remaining_attempt(session.get(LoginThrottle, key))

        is_correct = verify_password(password, password_hash)

        # Concurrent attempts may have reached the limit while the hash was being computed.
        with self.database.begin_unscoped_transaction() as session:
            if is_correct:
                require_remaining_attempt(session.get(LoginThrottle, key))
            else:
                record_failure(session, key)
        return is_correct

    def _compute_key(self, session: Session, company_code: str, employee_id: str) -> bytes:
        """Use the entered text, not a user id, so that a 429 does not reveal who exists."""
        account_keys = session.execute(
            select(build_collation_key(company_code), build_collation_key(employee_id))
        ).one()
        message = ":".join(["throttle", *account_keys, normalize_address(self.client_address)])
        return hmac.digest(self.secret_key.get_secret_value().encode(), message.encode(), "sha256")


async def create_password_verifier(
    request: Request, database: AppDatabase, settings: AppSettings
) -> PasswordVerifier:
    client_address = request.client.host if request.client else ""
    return PasswordVerifier(database, settings.secret_key, client_address)


ThrottledVerifier = Annotated[PasswordVerifier, Depends(create_password_verifier)]
