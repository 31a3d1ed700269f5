from datetime import datetime
from uuid import UUID

from beatline.core.filters import SiteRecordQuery
from beatline.core.schemas import LocalDate, LocalTime, Schema
from beatline.schedules.models import AssignmentStatus


class AssignmentCreate(Schema):
    id: UUID
    route_id: UUID
    user_id: UUID
    date: LocalDate
    window_start: LocalTime
    window_end: LocalTime


class AssignmentQuery(SiteRecordQuery):
    route_id: UUID | None = None
    status: AssignmentStatus | None = None


class AssignmentResponse(AssignmentCreate):
    route_name: str
    site_id: UUID
    user_name: str
    starts_at: datetime
    ends_at: datetime
    status: AssignmentStatus
    patrol_id: UUID | None
