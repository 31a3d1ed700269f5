"""Changes to routes and to the company. They are here because assignments must follow them."""

from uuid import UUID

from fastapi import APIRouter

from beatline.accounts import companies
from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.schemas import CompanyResponse, CompanyUpdate
from beatline.accounts.users import lock_company
from beatline.core.dependencies import AppSettings
from beatline.core.records import lock_record
from beatline.routes import service as routes
from beatline.routes.models import Route
from beatline.routes.schemas import RouteResponse, RouteUpdate
from beatline.schedules import lifecycle

router = APIRouter()


@router.patch("/routes/{id}", tags=["routes"])
def update_route(id: UUID, body: RouteUpdate, caller: AdminCaller) -> RouteResponse:
    """Deactivating cancels the route's open and future assignments; reactivating restores them."""
    with caller.begin_transaction() as session:
        timezone = lock_company(session).zone_info
        was_active = lock_record(session, Route, id).active
        route = routes.update_route(session, id, body)
        if was_active and not route.active:
            lifecycle.suspend_route_assignments(session, id)
        elif route.active and not was_active:
            lifecycle.resume_route_assignments(session, id, timezone)
        return routes.build_route_response(route)


@router.delete("/routes/{id}", status_code=204, tags=["routes"])
def archive_route(id: UUID, caller: AdminCaller) -> None:
    """Archive the route and its schedules, and cancel its open and future assignments."""
    with caller.begin_transaction() as session:
        lock_company(session)
        routes.archive_route(session, id)
        lifecycle.stop_route_assignments(session, id)


@router.patch("/company", tags=["company"])
def update_company(
    body: CompanyUpdate, caller: AdminCaller, settings: AppSettings
) -> CompanyResponse:
    """After a change of `timezone`, future assignments keep their local date and times."""
    with caller.begin_transaction() as session:
        previous_timezone = lock_company(session).timezone
        company = companies.update_company(session, body)
        if company.timezone != previous_timezone:
            lifecycle.move_assignments_to_timezone(session, company.zone_info)
        return companies.build_company_response(company, settings)
