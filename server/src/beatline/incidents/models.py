from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from beatline.accounts.models import User, UserRecord
from beatline.core.flags import EvidenceFlag
from beatline.core.models import CompanyScoped
from beatline.incidents import links
from beatline.media.models import build_media_url


class IncidentCategory(StrEnum):
    SECURITY = "security"
    SAFETY = "safety"
    EQUIPMENT = "equipment"
    ENVIRONMENT = "environment"
    OTHER = "other"


class IncidentSeverity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class IncidentStatus(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    RESOLVED = "resolved"
    CLOSED = "closed"


UNRESOLVED_STATUSES = (IncidentStatus.OPEN, IncidentStatus.ASSIGNED)


class IssueEventType(StrEnum):
    ASSIGNEE_CHANGED = "assigneeChanged"
    RESOLVED = "resolved"
    CLOSED = "closed"
    REOPENED = "reopened"


class IncidentPhoto(CompanyScoped):
    __tablename__ = "incident_photos"

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"), primary_key=True)
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"))


class Comment(UserRecord):
    """`user_id` is the author."""

    __tablename__ = "comments"
    __table_args__ = (Index(None, "company_id", "at"), Index(None, "user_id", "at"))

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"))
    text: Mapped[str] = mapped_column(Text)
    at: Mapped[datetime]
    flags: Mapped[set[EvidenceFlag]]
    synced_at: Mapped[datetime]

    @property
    def author_id(self) -> UUID:
        return self.user_id

    @property
    def author_name(self) -> str:
        return self.user_name


class IssueEvent(UserRecord):
    """A change of an incident's assignee or status by the user `user_id`."""

    __tablename__ = "issue_events"

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"))
    type: Mapped[IssueEventType]
    at: Mapped[datetime]
    # The new assignee, for the type ASSIGNEE_CHANGED.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    assignee: Mapped[User | None] = relationship(foreign_keys=[assignee_id])

    @property
    def assignee_name(self) -> str | None:
        return self.assignee.name if self.assignee else None


class Incident(UserRecord):
    """A report by the user `user_id`. In triage it is called an issue."""

    __tablename__ = "incidents"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        Index(None, "company_id", "status", "created_at"),
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", "synced_at"),
        Index(None, "assignee_id", "resolved_at"),
    )

    # Declared again, because the link expressions below refer to them.
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), sort_order=-1)

    category: Mapped[IncidentCategory]
    severity: Mapped[IncidentSeverity]
    title: Mapped[str] = mapped_column(String(200))
    description: Mapped[str] = mapped_column(Text)
    is_sos: Mapped[bool] = mapped_column(default=False)
    # True for an issue from POST /issues, false for a report from a phone.
    is_raised_by_admin: Mapped[bool] = mapped_column(default=False)
    # Only an SOS can lack a position.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    containing_site_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id"))
    created_at: Mapped[datetime] = mapped_column()
    synced_at: Mapped[datetime]
    flags: Mapped[set[EvidenceFlag]] = mapped_column(default=set)

    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.OPEN)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # When it was first resolved or closed since its last reopening. Null while it is unresolved.
    resolved_at: Mapped[datetime | None]

    site_id: Mapped[UUID | None] = column_property(
        links.build_site_id(containing_site_id, user_id, created_at)
    )
    site_name: Mapped[str | None] = column_property(
        links.build_site_name(containing_site_id, user_id, created_at)
    )
    patrol_id: Mapped[UUID | None] = column_property(links.build_patrol_id(user_id, created_at))
    sos_acknowledged_at: Mapped[datetime | None] = column_property(
        links.build_sos_acknowledged_at(id)
    )

    assignee: Mapped[User | None] = relationship(foreign_keys=[assignee_id])
    photos: Mapped[list[IncidentPhoto]] = relationship(order_by=IncidentPhoto.sort_index)
    comments: Mapped[list[Comment]] = relationship(order_by=(Comment.at, Comment.id))
    events: Mapped[list[IssueEvent]] = relationship(order_by=(IssueEvent.at, IssueEvent.id))

    @property
    def reporter_id(self) -> UUID:
        return self.user_id

    @property
    def reporter_name(self) -> str:
        return self.user_name

    @property
    def assignee_name(self) -> str | None:
        return self.assignee.name if self.assignee else None

    @property
    def photo_urls(self) -> list[str]:
        return [build_media_url(photo.media_id) for photo in self.photos]
