from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beatline.accounts.models import User, UserRecord
from beatline.core.clock import get_current_time


class AlertType(StrEnum):
    ZONE_ENTER = "zoneEnter"
    ZONE_EXIT = "zoneExit"
    SOS = "sos"
    CRITICAL_INCIDENT = "criticalIncident"
    MISSED_PATROL = "missedPatrol"
    OVERDUE_PATROL = "overduePatrol"
    SIGNAL_LOST = "signalLost"


class Alert(UserRecord):
    """An entry in the admins' feed about the user `user_id`."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "company_id", "raised_at"),
        Index(None, "company_id", "at"),
        Index("ix_alerts_open", "company_id", "acknowledged_at", "withdrawn_at", "raised_at"),
        Index(None, "company_id", "type", "raised_at"),
        Index(None, "site_id", "raised_at"),
        Index(None, "user_id", "raised_at"),
    )

    type: Mapped[AlertType]
    # Identifies the occurrence, so that raising it again creates no second alert.
    deduplication_key: Mapped[str] = mapped_column(String(160, collation="ascii_bin"), unique=True)
    # When it happened. After a delayed upload this is earlier than `raised_at`.
    at: Mapped[datetime]
    raised_at: Mapped[datetime] = mapped_column(default=get_current_time)
    withdrawn_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    # Name of the zone or route, or title of the incident, when the alert was raised.
    subject_name: Mapped[str | None] = mapped_column(String(200))
    is_restricted_zone: Mapped[bool] = mapped_column(default=False)
    site_id: Mapped[UUID | None]
    zone_id: Mapped[UUID | None]
    assignment_id: Mapped[UUID | None] = mapped_column(index=True)
    patrol_id: Mapped[UUID | None] = mapped_column(index=True)
    incident_id: Mapped[UUID | None] = mapped_column(unique=True)

    acknowledged_by: Mapped[User | None] = relationship(foreign_keys=[acknowledged_by_id])

    @property
    def acknowledged_by_name(self) -> str | None:
        return self.acknowledged_by.name if self.acknowledged_by else None
