from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, case
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from beatline.accounts.models import UserRecord
from beatline.core.flags import EvidenceFlag
from beatline.core.models import CURRENT_TIME, coerce_to_enum
from beatline.media.models import build_optional_media_url
from beatline.zones.models import Zone


class AttendanceType(StrEnum):
    IN = "in"
    OUT = "out"


class ShiftStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    MISSING_CHECK_OUT = "missingCheckOut"


class Attendance(UserRecord):
    """A check-in or check-out. The position and selfie are null once the user is deleted."""

    __tablename__ = "attendance"
    __table_args__ = (
        Index(None, "company_id", "at"),
        Index(None, "company_id", "flags"),
        Index(None, "user_id", "at"),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    zone_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    type: Mapped[AttendanceType]
    at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float]
    selfie_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    inside_zone: Mapped[bool]
    flags: Mapped[set[EvidenceFlag]]
    synced_at: Mapped[datetime]

    shift: Mapped["Shift"] = relationship(back_populates="attendance_records")
    zone: Mapped[Zone] = relationship()

    @property
    def zone_name(self) -> str:
        return self.zone.name

    @property
    def selfie_url(self) -> str | None:
        return build_optional_media_url(self.selfie_id)


class Shift(UserRecord):
    """The interval from a check-in to its check-out. It shares the check-in's id."""

    __tablename__ = "shifts"
    __table_args__ = (
        UniqueConstraint("user_id", "check_in_at"),
        Index(None, "company_id", "check_in_at"),
        Index(None, "company_id", "check_out_at", "auto_end_at"),
        Index(None, "user_id", "check_out_at", "auto_end_at"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    check_in_at: Mapped[datetime]
    check_out_at: Mapped[datetime | None] = mapped_column()
    # The earliest of the maximum shift length, the next check-in and the user's deactivation.
    auto_end_at: Mapped[datetime] = mapped_column()
    synced_at: Mapped[datetime]

    status: Mapped[ShiftStatus] = column_property(
        coerce_to_enum(
            case(
                (check_out_at.is_not(None), ShiftStatus.CLOSED.value),
                (auto_end_at > CURRENT_TIME, ShiftStatus.OPEN.value),
                else_=ShiftStatus.MISSING_CHECK_OUT.value,
            ),
            ShiftStatus,
        )
    )

    site: Mapped[Zone] = relationship()
    attendance_records: Mapped[list[Attendance]] = relationship(
        back_populates="shift", order_by=(Attendance.at, Attendance.type)
    )

    @property
    def ends_at(self) -> datetime:
        return self.check_out_at or self.auto_end_at

    @property
    def site_name(self) -> str:
        return self.site.name

    @property
    def check_in(self) -> Attendance:
        return self.attendance_records[0]

    @property
    def check_out(self) -> Attendance | None:
        """The earliest check-out. A second phone can deliver a later one first."""
        return self.attendance_records[1] if self.check_out_at else None

    @property
    def flags(self) -> set[EvidenceFlag]:
        flags = {flag for record in self.attendance_records for flag in record.flags}
        if self.status is ShiftStatus.MISSING_CHECK_OUT:
            flags.add(EvidenceFlag.MISSING_CHECK_OUT)
        return flags


# Equivalent to `Shift.status == OPEN`, in a form that can use an index.
IS_SHIFT_OPEN = Shift.check_out_at.is_(None) & (Shift.auto_end_at > CURRENT_TIME)
