from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatline.accounts.models import User, UserRecord
from beatline.core.clock import get_current_time


class CorrectionKind(StrEnum):
    ADJUSTMENT = "adjustment"
    ADDITION = "addition"
    EXCLUSION = "exclusion"


class TimesheetCorrection(UserRecord):
    """An admin's decision on the paid times of one shift. The captured shift is never changed."""

    __tablename__ = "timesheet_corrections"
    __table_args__ = (
        Index(None, "company_id", "check_in_at"),
        Index(None, "company_id", "created_at"),
        Index(None, "user_id", "check_in_at"),
        Index(None, "shift_id", "is_current"),
    )

    # The id of a captured shift, or of the addition that created the shift.
    shift_id: Mapped[UUID]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id"))
    kind: Mapped[CorrectionKind]
    check_in_at: Mapped[datetime]
    # Null for an exclusion, whose `check_in_at` only dates the shift.
    check_out_at: Mapped[datetime | None]
    reason: Mapped[str] = mapped_column(Text)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # False once the shift has a later correction.
    is_current: Mapped[bool] = mapped_column(default=True)

    author: Mapped[User] = relationship(foreign_keys=author_id)

    @property
    def author_name(self) -> str:
        return self.author.name
