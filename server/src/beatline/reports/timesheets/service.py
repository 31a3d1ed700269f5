"""Filters a timesheet's rows and adds their totals."""

from collections import defaultdict
from collections.abc import Sequence

from beatline.core.database import CompanySession
from beatline.reports.names import load_employees
from beatline.reports.scope import ReportScope
from beatline.reports.timesheets.rows import compute_timesheet_rows
from beatline.reports.timesheets.schemas import (
    EmployeeTimesheetTotals,
    TimesheetQuery,
    TimesheetReport,
    TimesheetRow,
    TimesheetTotals,
)


def sum_timesheet_rows(rows: Sequence[TimesheetRow]) -> TimesheetTotals:
    return TimesheetTotals(
        shift_count=len(rows),
        duration_minutes=sum(row.duration_minutes or 0 for row in rows),
        attention_count=sum(row.needs_attention for row in rows),
        correction_count=sum(row.correction is not None for row in rows),
    )


def compute_timesheet_report(
    session: CompanySession, scope: ReportScope, query: TimesheetQuery
) -> TimesheetReport:
    employees = load_employees(session)
    rows = compute_timesheet_rows(session, scope, employees)
    if query.flag:
        rows = [row for row in rows if query.flag in row.flags]
    if query.needs_attention:
        rows = [row for row in rows if row.needs_attention]

    rows_by_user = defaultdict(list)
    for row in rows:
        rows_by_user[row.user_id].append(row)
    employee_totals = [
        EmployeeTimesheetTotals(
            user_id=user_id,
            name=employee.name,
            employee_id=employee.employee_id,
            **sum_timesheet_rows(rows_by_user[user_id]).model_dump(),
        )
        for user_id, employee in employees.items()
        if user_id in rows_by_user
    ]
    return TimesheetReport(
        rows=rows, totals=sum_timesheet_rows(rows), employee_totals=employee_totals
    )
