"""Selects the assignments that a report covers."""

from datetime import timedelta

from sqlalchemy import ColumnElement, select

from beatline.reports.scope import ReportScope
from beatline.routes.models import Route
from beatline.schedules.models import Assignment

# More than the largest difference between two time zones.
TIMEZONE_CHANGE_MARGIN = timedelta(hours=27)


def build_assignment_conditions(scope: ReportScope) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [
        Assignment.date.between(scope.from_date, scope.to_date),
        # Redundant, but `starts_at` has an index.
        Assignment.starts_at.between(
            scope.start_at - TIMEZONE_CHANGE_MARGIN, scope.end_at + TIMEZONE_CHANGE_MARGIN
        ),
    ]
    if scope.site:
        site_route_ids = select(Route.id).where(Route.site_id == scope.site.id)
        conditions.append(Assignment.route_id.in_(site_route_ids))
    if scope.user:
        conditions.append(Assignment.user_id == scope.user.id)
    return conditions
