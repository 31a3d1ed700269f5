from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.checkpoints.service import get_checkpoints
from beatline.core.database import CompanySession
from beatline.core.errors import FieldError
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record, lock_record
from beatline.core.revisions import append_revision, end_last_revision
from beatline.core.validation import merge_update
from beatline.routes.models import Route, RouteRevision
from beatline.routes.schemas import RouteCreate, RouteFields, RouteQuery, RouteResponse, RouteUpdate
from beatline.zones.models import Zone
from beatline.zones.rules import ZoneKind
from beatline.zones.service import build_zone_conditions

ROUTES_WITH_REVISIONS = select(Route).options(selectinload(Route.revisions))


def build_route_response(route: Route) -> RouteResponse:
    revision = route.revisions[-1]
    return RouteResponse(
        id=route.id,
        company_id=route.company_id,
        name=route.name,
        site_id=route.site_id,
        checkpoint_ids=revision.checkpoint_ids,
        expected_minutes=revision.expected_minutes,
        active=route.active,
        archived_at=route.archived_at,
    )


def build_revision(session: CompanySession, fields: RouteFields) -> RouteRevision:
    checkpoints = get_checkpoints(session, fields.checkpoint_ids)
    return RouteRevision(
        site_id=fields.site_id,
        checkpoint_ids=[checkpoint.id for checkpoint in checkpoints],
        expected_minutes=fields.expected_minutes,
    )


def validate_site(session: CompanySession, site_id: UUID) -> None:
    zone = get_record(session, Zone, site_id)
    if zone.revisions[-1].kind is not ZoneKind.SITE or zone.archived_at is not None:
        raise FieldError({"siteId": f"zone {site_id} must be an unarchived zone of kind site"})


def create_route(session: CompanySession, body: RouteCreate) -> Route:
    validate_site(session, body.site_id)
    route = Route(
        id=body.id,
        name=body.name,
        site_id=body.site_id,
        active=body.active,
        revisions=[build_revision(session, body)],
    )
    session.add(route)
    log_change(session, AuditAction.CREATED, "routes", route.id, route.name)
    return route


def update_route(session: CompanySession, route_id: UUID, update: RouteUpdate) -> Route:
    route = lock_record(session, Route, route_id)
    fields = merge_update(RouteFields, build_route_response(route), update)
    if fields.site_id != route.site_id:
        validate_site(session, fields.site_id)
    append_revision(route.revisions, build_revision(session, fields))
    route.name = fields.name
    route.site_id = fields.site_id
    route.active = fields.active
    log_change(session, AuditAction.UPDATED, "routes", route.id, route.name)
    return route


def archive_route(session: CompanySession, route_id: UUID) -> None:
    route = lock_record(session, Route, route_id)
    if route.archived_at is None:
        route.archived_at = end_last_revision(route.revisions)
        route.active = False
        log_change(session, AuditAction.ARCHIVED, "routes", route.id, route.name)


def list_routes(session: CompanySession, query: RouteQuery) -> Page[RouteResponse]:
    statement = ROUTES_WITH_REVISIONS.where(
        Route.archived_at.is_(None), *build_zone_conditions(session, Route.site_id, query.site_id)
    )
    if query.active is not None:
        statement = statement.where(Route.active == query.active)
    return fetch_page(
        session,
        statement,
        query,
        sort_columns=(Route.name, Route.id),
        build_item=build_route_response,
    )
