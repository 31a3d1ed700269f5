from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from beatline.checkpoints.rules import InvalidReason, VisitMethod
from beatline.core.filters import RecordQuery, SiteRecordQuery
from beatline.core.flags import EvidenceFlag
from beatline.core.schemas import (
    AccuracyM,
    EvidenceFlags,
    FixFields,
    Instant,
    Latitude,
    Longitude,
    LongText,
    Position,
    Schema,
)
from beatline.media.schemas import MediaUrl
from beatline.patrols.models import PatrolStatus

# The capacity of the largest QR code.
MAX_QR_CONTENT_LENGTH = 7089


class PatrolStart(Schema):
    id: UUID
    assignment_id: UUID | None = None
    started_at: Instant
    start_loc: FixFields
    start_selfie_url: MediaUrl
    snapshot_at: Instant | None = None


class PatrolEnd(Schema):
    ended_at: Instant
    end_loc: FixFields
    end_selfie_url: MediaUrl
    end_reason: LongText | None = None
    """Why checkpoints were left unvisited."""


class PatrolQuery(SiteRecordQuery):
    route_id: UUID | None = None
    status: PatrolStatus | None = None
    flag: EvidenceFlag | None = None
    """Matches the patrol's own flags and those of its visits."""


class PatrolSummary(Schema):
    id: UUID
    assignment_id: UUID | None
    route_id: UUID | None
    route_name: str | None
    site_id: UUID
    status: PatrolStatus
    started_at: datetime
    expected_minutes: int | None
    checkpoint_count: int
    visited_count: int


class PatrolResponse(PatrolSummary):
    user_id: UUID
    user_name: str
    site_name: str
    start_loc: Position | None
    start_selfie_url: str | None
    ended_at: datetime | None
    end_loc: Position | None
    end_selfie_url: str | None
    end_reason: str | None
    is_on_time: bool | None
    """Null while the patrol is active, and for a patrol without a route."""
    distance_m: float
    flags: EvidenceFlags
    visit_flags: EvidenceFlags
    """The flags of all the patrol's visits and invalid attempts."""
    synced_at: datetime
    end_synced_at: datetime | None


class VisitCreate(Schema):
    id: UUID
    patrol_id: UUID
    checkpoint_id: UUID
    at: Instant
    method: VisitMethod
    qr_token: str | None = Field(default=None, max_length=MAX_QR_CONTENT_LENGTH)
    selfie_url: MediaUrl | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: AccuracyM | None = None
    mocked: bool | None = None
    snapshot_at: Instant | None = None

    @model_validator(mode="after")
    def validate_fix(self) -> Self:
        if (self.lat, self.lng, self.accuracy_m).count(None) not in (0, 3):
            raise ValueError("lat, lng and accuracyM must be given together or not at all")
        return self

    @property
    def fix(self) -> FixFields | None:
        return None if self.lat is None else FixFields.model_validate(self)


class VisitQuery(RecordQuery):
    patrol_id: UUID | None = None


class VisitResponse(Schema):
    id: UUID
    user_id: UUID
    patrol_id: UUID
    checkpoint_id: UUID
    checkpoint_name: str
    at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    method: VisitMethod
    selfie_url: str | None
    valid: bool
    invalid_reason: InvalidReason | None
    flags: EvidenceFlags
    synced_at: datetime


class PatrolCheckpoint(Position):
    id: UUID
    name: str
    radius_m: float


class PatrolDetailResponse(PatrolResponse):
    checkpoints: list[PatrolCheckpoint]
    """The route's checkpoints in order, as they were when the patrol started."""
    visits: list[VisitResponse]
    """Valid visits and invalid attempts, oldest first."""
