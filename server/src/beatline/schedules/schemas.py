from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from beatline.accounts.models import UserStatus
from beatline.core.filters import SiteRecordQuery
from beatline.core.pagination import PageQuery
from beatline.core.schemas import LocalDate, LocalTime, Schema, ShortText
from beatline.schedules.models import AssignmentStatus, CancellationReason

Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]
RepeatIntervalMinutes = Annotated[int, Field(ge=5, le=24 * 60)]


class AssignmentCreate(Schema):
    id: UUID
    route_id: UUID
    user_id: UUID
    date: LocalDate
    window_start: LocalTime
    window_end: LocalTime


class Reassignment(Schema):
    id: UUID
    """Id of the replacement."""
    user_id: UUID


class AssignmentQuery(SiteRecordQuery):
    route_id: UUID | None = None
    status: AssignmentStatus | None = None


class AssignmentResponse(AssignmentCreate):
    schedule_id: UUID | None
    route_name: str
    site_id: UUID
    user_name: str
    starts_at: datetime
    ends_at: datetime
    status: AssignmentStatus
    patrol_id: UUID | None


class ScheduleFields(Schema):
    route_id: UUID
    user_id: UUID
    start_date: LocalDate
    end_date: LocalDate | None = None
    """Last date (inclusive) on which a window starts."""
    weekdays: Weekdays
    """Days on which a window starts. 1 is Monday."""
    window_start: LocalTime
    window_end: LocalTime
    repeat_interval_minutes: RepeatIntervalMinutes | None = None
    """Cuts the window into consecutive ones of this elapsed length."""

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if end_date and start_date and end_date < start_date:
            raise ValueError(f"must not be before startDate ({start_date}), got {end_date}")
        return end_date


class ScheduleCreate(ScheduleFields):
    id: UUID


class ScheduleUpdate(Schema):
    route_id: UUID | None = None
    user_id: UUID | None = None
    start_date: LocalDate | None = None
    end_date: LocalDate | None = None
    weekdays: Weekdays | None = None
    window_start: LocalTime | None = None
    window_end: LocalTime | None = None
    repeat_interval_minutes: RepeatIntervalMinutes | None = None


class ScheduleQuery(PageQuery):
    user_id: UUID | None = None
    route_id: UUID | None = None
    search: ShortText | None = None
    """Matches the user's name, employee ID, job title or department."""


class ScheduleResponse(ScheduleCreate):
    user_name: str
    route_name: str
    route_active: bool
    """While false, the schedule generates no assignments."""
    created_at: datetime
    archived_at: datetime | None


class WeekQuery(ScheduleQuery):
    limit: int = Field(default=15, ge=1, le=50)
    start_date: LocalDate


class WeekAssignment(Schema):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    status: AssignmentStatus
    cancellation_reason: CancellationReason | None
    patrol_id: UUID | None


class AssignmentGroup(Schema):
    """One user's assignments that share an occurrence date, a route and a schedule (or none)."""

    occurrence_date: date
    """The date on which the schedule's whole window starts, so midnight splits no group."""
    route_id: UUID
    route_name: str
    schedule_id: UUID | None
    assignments: list[WeekAssignment]


class UserWeek(Schema):
    user_id: UUID
    employee_id: str
    name: str
    status: UserStatus
    groups: list[AssignmentGroup]
