from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import BINARY, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from beatline.core.clock import get_current_time
from beatline.core.column_types import EmptyAsNullString, TypedJson
from beatline.core.models import Base, Record


class Role(StrEnum):
    STAFF = "staff"
    ADMIN = "admin"


class UserStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    DELETED = "deleted"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(String(64), unique=True)
    name: Mapped[str] = mapped_column(String(200))
    timezone: Mapped[str] = mapped_column(String(64))
    max_shift_hours: Mapped[int] = mapped_column(default=16)
    signal_lost_minutes: Mapped[int] = mapped_column(default=15)
    emergency_phone: Mapped[str | None] = mapped_column(String(40))
    tile_url: Mapped[str | None] = mapped_column(String(500))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class PastShiftLimit(Record):
    """An earlier value of `Company.max_shift_hours`, which an offline phone may still hold."""

    __tablename__ = "past_shift_limits"
    __table_args__ = (Index(None, "company_id", "valid_until"),)

    max_shift_hours: Mapped[int]
    valid_until: Mapped[datetime] = mapped_column(default=get_current_time)


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "employee_id"),
        Index(None, "company_id", "name"),
    )

    # Empty once the user is deleted.
    employee_id: Mapped[str] = mapped_column(EmptyAsNullString(64), nullable=True)
    name: Mapped[str] = mapped_column(String(200))
    role: Mapped[Role]
    job_title: Mapped[str] = mapped_column(String(200))
    department: Mapped[str] = mapped_column(String(200))
    phone_work: Mapped[str | None] = mapped_column(String(40))
    email: Mapped[str | None] = mapped_column(String(254))
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    password_hash: Mapped[str] = mapped_column(String(255, collation="utf8mb4_bin"))
    must_change_password: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserRecord(Record):
    """A record that belongs to one user. Staff can read only their own."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), sort_order=-1)

    @declared_attr
    @classmethod
    def user(cls) -> Mapped[User]:
        return relationship(User, foreign_keys=lambda: [cls.user_id])

    @property
    def user_name(self) -> str:
        return self.user.name


class LoginSession(UserRecord):
    """The row that a token names. Deleting it revokes the token."""

    __tablename__ = "login_sessions"

    expires_at: Mapped[datetime]
    # Set when the user is deactivated and never cleared: the session can then only upload.
    deactivated_at: Mapped[datetime | None]


class LoginThrottle(Base):
    """The recent failed sign-ins for one account from one address."""

    __tablename__ = "login_throttles"

    # An HMAC of the company code, employee ID and address, so that none is stored in clear.
    key: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    failure_times: Mapped[list[datetime]] = mapped_column(TypedJson(TypeAdapter(list[datetime])))
    expires_at: Mapped[datetime]
