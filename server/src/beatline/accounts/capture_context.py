"""What the domain rules know about the request that delivered a capture."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from beatline.accounts.caller import AccountDeletedError, Caller
from beatline.accounts.models import Company, LoginSession, User, UserStatus
from beatline.accounts.tokens import UnauthenticatedError
from beatline.core.database import CompanySession
from beatline.core.flags import EvidenceFlag

MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_FUTURE_OFFSET = timedelta(hours=24)

USER_LOCK_QUERY = select(User.status).where(User.id == bindparam("user_id")).with_for_update()
AVAILABLE_USERS_LOCK_QUERY = (
    select(User.id)
    .where(User.id.in_(bindparam("user_ids")), User.status == UserStatus.ACTIVE)
    .with_for_update(skip_locked=True)
)


@dataclass(frozen=True)
class CaptureContext:
    session: CompanySession
    company: Company
    user_id: UUID
    received_at: datetime
    # The device's clock when it sent the request.
    device_time: datetime | None = None
    deactivated_at: datetime | None = None

    @property
    def latest_allowed_at(self) -> datetime:
        """The latest device time that this request may deliver."""
        return self.deactivated_at or self.received_at + MAX_FUTURE_OFFSET

    def build_flags(self, is_mocked: bool | None = None) -> set[EvidenceFlag]:
        """Return the flags that apply to any kind of capture."""
        flags = set()
        if is_mocked:
            flags.add(EvidenceFlag.MOCK_LOCATION)
        if self.device_time and abs(self.device_time - self.received_at) > MAX_CLOCK_SKEW:
            flags.add(EvidenceFlag.CLOCK_SKEW)
        if self.deactivated_at:
            flags.add(EvidenceFlag.RECEIVED_AFTER_DEACTIVATION)
        return flags


def lock_uploader(session: CompanySession, caller: Caller) -> datetime | None:
    """Lock the caller's row, which serialises their uploads. Return their deactivation time.

    The status is read under the lock, because it may have changed since authentication.
    """
    status = session.scalar(USER_LOCK_QUERY, {"user_id": caller.user.id})
    if status is UserStatus.ACTIVE:
        return caller.login_session.deactivated_at
    if status is UserStatus.DELETED:
        raise AccountDeletedError
    login_session = session.get(LoginSession, caller.login_session.id)
    if login_session is None:
        raise UnauthenticatedError
    return login_session.deactivated_at


def lock_available_uploaders(session: CompanySession, user_ids: Iterable[UUID]) -> Sequence[UUID]:
    """Lock, without waiting, the users who are active and not locked yet. Return their ids."""
    return session.scalars(AVAILABLE_USERS_LOCK_QUERY, {"user_ids": list(user_ids)}).all()
