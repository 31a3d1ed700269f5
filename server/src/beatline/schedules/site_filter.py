"""Filters assignments by `Assignment.site_id`, which is not a column."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_

from beatline.core.database import CompanySession
from beatline.core.records import get_record
from beatline.routes.models import Route, RouteRevision
from beatline.routes.service import ROUTES_WITH_REVISIONS
from beatline.schedules.models import Assignment
from beatline.zones.models import Zone


def build_revision_condition(route: Route, revision: RouteRevision) -> ColumnElement[bool]:
    """Match the assignments for whose start `get_revision_at` returns `revision`."""
    condition = and_(Assignment.route_id == route.id, Assignment.starts_at >= revision.valid_from)
    if revision is route.revisions[-1]:
        return condition
    return and_(condition, Assignment.starts_at < revision.valid_until)


def build_assignment_site_conditions(
    session: CompanySession, site_id: UUID | None
) -> list[ColumnElement[bool]]:
    """Filter by an optional site. An unknown `site_id` is not found."""
    if site_id is None:
        return []
    site = get_record(session, Zone, site_id)
    # With a subquery, the database would sort all of the site's assignments for each page.
    routes = session.scalars(
        ROUTES_WITH_REVISIONS.where(Route.revisions.any(site_id=site.id))
    ).all()
    return [
        Assignment.route_id.in_([route.id for route in routes]),
        *(
            ~build_revision_condition(route, revision)
            for route in routes
            for revision in route.revisions
            if revision.site_id != site.id
        ),
    ]
