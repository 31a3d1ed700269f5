from datetime import datetime, timedelta

from beatline.accounts.models import Company, User
from beatline.core.database import CompanySession
from beatline.patrols.models import Patrol
from beatline.reports.efficiency.queries import load_patrol_sums
from beatline.reports.efficiency.service import compute_totals
from beatline.reports.names import Employee
from beatline.reports.scope import ReportScope
from beatline.reports.timesheets.rows import compute_timesheet_rows
from beatline.reports.timesheets.service import sum_timesheet_rows
from beatline.reports.week_summary.schemas import WeekSummary


def compute_week_summary(
    session: CompanySession, company: Company, user: User, at: datetime
) -> WeekSummary:
    """Return the figures of the week that contains `at`."""
    local_date = at.astimezone(company.zone_info).date()
    monday = local_date - timedelta(days=local_date.weekday())
    scope = ReportScope(
        company=company, from_date=monday, to_date=monday + timedelta(days=6), site=None, user=user
    )
    employees = {user.id: Employee(name=user.name, employee_id=user.employee_id)}
    timesheet = sum_timesheet_rows(compute_timesheet_rows(session, scope, employees))
    efficiency = compute_totals(load_patrol_sums(session, scope, Patrol.user_id), missed_sums=[])
    return WeekSummary(
        starts_at=scope.start_at,
        ends_at=scope.end_at,
        duration_minutes=timesheet.duration_minutes,
        patrol_count=efficiency.patrol_count,
        coverage_percent=efficiency.coverage_percent,
    )
