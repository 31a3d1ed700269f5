"""Selects the assignments, patrols and incidents that a report covers."""

from datetime import timedelta

from sqlalchemy import ColumnElement

from beatline.core.database import CompanySession
from beatline.incidents.models import Incident
from beatline.incidents.queries import build_site_precondition
from beatline.patrols.models import Patrol
from beatline.reports.scope import ReportScope
from beatline.schedules.models import Assignment
from beatline.schedules.site_filter import build_assignment_site_conditions

# More than the largest difference between two time zones.
TIMEZONE_CHANGE_MARGIN = timedelta(hours=27)


def build_assignment_conditions(
    session: CompanySession, scope: ReportScope
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [
        Assignment.date.between(scope.from_date, scope.to_date),
        # Redundant, but `starts_at` has an index.
        Assignment.starts_at.between(
            scope.start_at - TIMEZONE_CHANGE_MARGIN, scope.end_at + TIMEZONE_CHANGE_MARGIN
        ),
    ]
    if scope.site:
        conditions += build_assignment_site_conditions(session, scope.site.id)
    if scope.user:
        conditions.append(Assignment.user_id == scope.user.id)
    return conditions


def build_patrol_conditions(scope: ReportScope) -> list[ColumnElement[bool]]:
    return scope.build_conditions(Patrol.started_at, Patrol.site_id, Patrol.user_id)


def build_incident_conditions(scope: ReportScope) -> list[ColumnElement[bool]]:
    conditions = scope.build_conditions(Incident.created_at, Incident.site_id, Incident.user_id)
    return [build_site_precondition(scope.site.id), *conditions] if scope.site else conditions
