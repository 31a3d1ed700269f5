from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from beatline.core.filters import RecordQuery, SiteRecordQuery
from beatline.core.flags import EvidenceFlag
from beatline.core.schemas import (
    EvidenceFlags,
    Instant,
    Latitude,
    Longitude,
    LongText,
    Name,
    Position,
    Schema,
    ShortText,
)
from beatline.incidents.models import (
    IncidentCategory,
    IncidentSeverity,
    IncidentStatus,
    IssueEventType,
)
from beatline.media.schemas import MediaUrl

MAX_PHOTO_COUNT = 5


class IncidentFields(Schema):
    id: UUID
    category: IncidentCategory
    severity: IncidentSeverity
    title: Name
    description: LongText


class IncidentCreate(IncidentFields):
    lat: Latitude | None = None
    lng: Longitude | None = None
    mocked: bool | None = None
    photo_urls: list[MediaUrl] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    created_at: Instant
    is_sos: bool = False
    """An SOS is always critical, may lack a position, and may have any `createdAt`."""

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be set or both be null")
        if self.lat is None and not self.is_sos:
            raise ValueError("lat and lng are required unless isSos is true")
        return self


class IssueCreate(IncidentFields, Position):
    assignee_id: UUID | None = None


class IssueUpdate(Schema):
    status: IncidentStatus | None = None
    """If absent, an unresolved issue becomes `assigned` or `open` when its assignee changes."""
    assignee_id: UUID | None = None
    """Null removes the assignee."""


class IssueResolution(Schema):
    id: UUID
    at: Instant


class IncidentQuery(SiteRecordQuery):
    """`userId` selects the reporter."""

    status: list[IncidentStatus] = Field(default=[])
    """Repeat the parameter to match any of several statuses."""
    severity: IncidentSeverity | None = None
    category: IncidentCategory | None = None
    assignee_id: UUID | None = None
    patrol_id: UUID | None = None
    flag: EvidenceFlag | None = None
    search: ShortText | None = None
    """Text that the title or description contains."""


class IncidentResponse(Schema):
    id: UUID
    company_id: UUID
    category: IncidentCategory
    severity: IncidentSeverity
    title: str
    description: str
    lat: float | None
    lng: float | None
    photo_urls: list[str]
    created_at: datetime
    is_raised_by_admin: bool
    is_sos: bool
    sos_acknowledged_at: datetime | None
    """When an admin acknowledged the SOS. Null for other incidents."""
    status: IncidentStatus
    resolved_at: datetime | None
    """When it was first resolved or closed. Reopening clears it."""
    reporter_id: UUID
    reporter_name: str
    assignee_id: UUID | None
    assignee_name: str | None
    site_id: UUID | None
    site_name: str | None
    patrol_id: UUID | None
    flags: EvidenceFlags
    synced_at: datetime


class IssueCounts(Schema):
    open: int = 0
    assigned: int = 0
    resolved: int = 0
    closed: int = 0


class CommentCreate(Schema):
    id: UUID
    incident_id: UUID
    text: LongText = Field(min_length=1)
    at: Instant


class CommentQuery(RecordQuery):
    incident_id: UUID | None = None


class CommentResponse(Schema):
    id: UUID
    incident_id: UUID
    author_id: UUID
    author_name: str
    text: str
    at: datetime
    flags: EvidenceFlags
    synced_at: datetime


class IssueEventResponse(Schema):
    id: UUID
    type: IssueEventType
    at: datetime
    user_id: UUID
    user_name: str
    assignee_name: str | None
    """The new assignee of an `assigneeChanged` event, or null if the assignee was removed."""


class IncidentDetailResponse(IncidentResponse):
    comments: list[CommentResponse]
    events: list[IssueEventResponse]
    """Changes of assignee and status. Like `comments`, they are listed oldest first."""
