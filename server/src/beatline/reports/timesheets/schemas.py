import datetime
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from beatline.core.flags import EvidenceFlag
from beatline.core.schemas import Schema
from beatline.reports.corrections.schemas import CorrectionResponse
from beatline.reports.scope import ReportQuery


class TimesheetStatus(StrEnum):
    COMPLETE = "complete"
    # Checked out after the shift's `auto_end_at`. The hours count.
    OVERLONG = "overlong"
    CORRECTED = "corrected"
    ADDED = "added"
    # The remaining statuses count no hours.
    OPEN = "open"
    MISSING_CHECK_OUT = "missingCheckOut"
    # Uploaded for a time that an admin's correction of another shift already pays.
    OVERLAPPING = "overlapping"
    EXCLUDED = "excluded"


class TimesheetQuery(ReportQuery):
    flag: EvidenceFlag | None = None
    needs_attention: bool = False
    """Return only the shifts that need attention."""


# A dataclass with slots takes a third of a model's memory, and a report can have 100,000 rows.
@dataclass(slots=True)
class TimesheetRow:
    shift_id: UUID
    user_id: UUID
    name: str
    employee_id: str
    date: datetime.date
    site_id: UUID
    site_name: str
    status: TimesheetStatus
    check_in_at: datetime.datetime
    check_out_at: datetime.datetime | None
    duration_minutes: int | None
    """Null for a shift that counts no hours."""
    flags: list[EvidenceFlag]
    needs_attention: bool
    captured_check_in_at: datetime.datetime | None
    """Null for a shift that an admin added."""
    captured_check_out_at: datetime.datetime | None
    correction: CorrectionResponse | None


class TimesheetTotals(Schema):
    shift_count: int
    duration_minutes: int
    attention_count: int
    correction_count: int


class EmployeeTimesheetTotals(TimesheetTotals):
    user_id: UUID
    name: str
    employee_id: str


class TimesheetReport(Schema):
    rows: list[TimesheetRow]
    totals: TimesheetTotals
    employee_totals: list[EmployeeTimesheetTotals]
