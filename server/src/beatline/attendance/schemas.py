from datetime import datetime
from uuid import UUID

from beatline.attendance.models import AttendanceType, ShiftStatus
from beatline.core.filters import SiteRecordQuery
from beatline.core.flags import EvidenceFlag
from beatline.core.schemas import EvidenceFlags, FixFields, Instant, Schema
from beatline.media.schemas import MediaUrl


class AttendanceCreate(FixFields):
    id: UUID
    type: AttendanceType
    at: Instant
    selfie_url: MediaUrl
    snapshot_at: Instant | None = None


class AttendanceResponse(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    shift_id: UUID
    zone_id: UUID
    zone_name: str
    type: AttendanceType
    at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float
    selfie_url: str | None
    inside_zone: bool
    flags: EvidenceFlags
    synced_at: datetime


class ShiftQuery(SiteRecordQuery):
    status: ShiftStatus | None = None
    flag: EvidenceFlag | None = None


class ShiftSummary(Schema):
    id: UUID
    site_id: UUID
    site_name: str
    check_in_at: datetime
    auto_end_at: datetime
    """When the shift ends if it gets no check-out."""


class ShiftResponse(ShiftSummary):
    user_id: UUID
    user_name: str
    status: ShiftStatus
    check_out_at: datetime | None
    check_in: AttendanceResponse
    check_out: AttendanceResponse | None
    flags: EvidenceFlags
