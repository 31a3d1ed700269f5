from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from beatline.core.schemas import Schema
from beatline.patrols.models import PatrolStatus
from beatline.reports.incidents.schemas import IncidentReportRow
from beatline.reports.scope import ReportQuery
from beatline.reports.timesheets.schemas import TimesheetRow
from beatline.schedules.models import AssignmentStatus


class SiteActivityQuery(ReportQuery):
    site_id: UUID


# Dataclasses with slots take a third of a model's memory.
@dataclass(slots=True)
class CheckpointTime:
    name: str
    visited_at: datetime | None


@dataclass(slots=True)
class ActivityPatrol:
    id: UUID
    status: PatrolStatus
    started_at: datetime
    ended_at: datetime | None
    checkpoints: list[CheckpointTime]
    """In the order of the route as it was when the patrol started."""


@dataclass(slots=True)
class ActivityAssignment:
    id: UUID
    status: AssignmentStatus
    route_name: str
    starts_at: datetime
    ends_at: datetime


@dataclass(slots=True)
class SiteActivityRow:
    """An assignment with its patrol, if it has one, or a patrol without an assignment."""

    at: datetime
    """The start of the assignment's window, or without one the start of the patrol."""
    user_id: UUID
    name: str
    assignment: ActivityAssignment | None
    patrol: ActivityPatrol | None


class SiteActivityTotals(Schema):
    due_count: int
    """Assignments that are not cancelled, and whose window or patrol has started."""
    done_count: int
    missed_count: int
    coverage_percent: float | None
    duty_minutes: int


class SiteActivityReport(Schema):
    rows: list[SiteActivityRow]
    totals: SiteActivityTotals
    shifts: list[TimesheetRow]
    incidents: list[IncidentReportRow]
