from collections import Counter
from collections.abc import Sequence

from beatline.core.database import CompanySession
from beatline.patrols.models import PatrolStatus
from beatline.reports.incidents.service import load_incident_rows
from beatline.reports.names import load_employees
from beatline.reports.rules import compute_percent
from beatline.reports.scope import ReportScope
from beatline.reports.site_activity.queries import load_assigned_rows, load_unassigned_rows
from beatline.reports.site_activity.schemas import (
    SiteActivityReport,
    SiteActivityRow,
    SiteActivityTotals,
)
from beatline.reports.timesheets.rows import compute_timesheet_rows
from beatline.reports.timesheets.schemas import TimesheetRow, TimesheetStatus
from beatline.reports.timesheets.service import sum_timesheet_rows
from beatline.schedules.models import AssignmentStatus

# Such a shift counts no hours, or another row already shows its time.
OMITTED_SHIFT_STATUSES = (TimesheetStatus.EXCLUDED, TimesheetStatus.OVERLAPPING)


def compute_totals(
    rows: Sequence[SiteActivityRow], shifts: Sequence[TimesheetRow]
) -> SiteActivityTotals:
    status_counts = Counter(row.assignment.status for row in rows if row.assignment)
    rated_checkpoints = [
        checkpoint
        for row in rows
        if row.patrol and row.patrol.status is not PatrolStatus.ACTIVE
        for checkpoint in row.patrol.checkpoints
    ]
    visited_count = sum(checkpoint.visited_at is not None for checkpoint in rated_checkpoints)
    return SiteActivityTotals(
        due_count=status_counts.total() - status_counts[AssignmentStatus.CANCELLED],
        done_count=status_counts[AssignmentStatus.DONE],
        missed_count=status_counts[AssignmentStatus.MISSED],
        coverage_percent=compute_percent(visited_count, len(rated_checkpoints)),
        duty_minutes=sum_timesheet_rows(shifts).duration_minutes,
    )


def compute_site_activity_report(session: CompanySession, scope: ReportScope) -> SiteActivityReport:
    employees = load_employees(session)
    rows = load_assigned_rows(session, scope, employees)
    rows += load_unassigned_rows(session, scope, employees)
    rows.sort(key=lambda row: (row.at, row.name))
    shifts = [
        shift
        for shift in compute_timesheet_rows(session, scope, employees)
        if shift.status not in OMITTED_SHIFT_STATUSES
    ]
    return SiteActivityReport(
        rows=rows,
        totals=compute_totals(rows, shifts),
        shifts=shifts,
        incidents=load_incident_rows(session, scope),
    )
