"""Changes to routes and to the company. They are here because assignments must follow them.

Schedules are regenerated after the commit, in small transactions, so that no user's captures wait
for all of them. If the process stops in between, the worker regenerates the rest.
"""

from uuid import UUID

from fastapi import APIRouter

from beatline.accounts import companies
from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.schemas import CompanyResponse, CompanyUpdate
from beatline.accounts.users import lock_company
from beatline.core.dependencies import AppSettings
from beatline.core.records import get_record
from beatline.routes import service as routes
from beatline.routes.models import Route
from beatline.routes.schemas import RouteResponse, RouteUpdate
from beatline.schedules import lifecycle
from beatline.schedules.generation import extend_schedules

router = APIRouter()


@router.patch("/routes/{id}", tags=["routes"])
def update_route(id: UUID, body: RouteUpdate, caller: AdminCaller) -> RouteResponse:
    """Deactivating cancels the route's open and future assignments; reactivating restores them."""
    with caller.begin_transaction() as session:
        lock_company(session)
        is_state_change = body.active not in (None, get_record(session, Route, id).active)
        if is_state_change:
            lifecycle.lock_assigned_users(session, route_id=id)
        route = routes.build_route_response(routes.update_route(session, id, body))
        if is_state_change and route.active:
            lifecycle.resume_route_assignments(session, id)
        elif is_state_change:
            lifecycle.suspend_route_assignments(session, id)
    if is_state_change:
        extend_schedules(caller.database, caller.company.id)
    return route


@router.delete("/routes/{id}", status_code=204, tags=["routes"])
def archive_route(id: UUID, caller: AdminCaller) -> None:
    """Archive the route and its schedules, and cancel its open and future assignments."""
    with caller.begin_transaction() as session:
        lock_company(session)
        lifecycle.lock_assigned_users(session, route_id=id)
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
        is_timezone_change = company.timezone != previous_timezone
        if is_timezone_change:
            lifecycle.lock_assigned_users(session)
            lifecycle.move_assignments_to_timezone(session, company.zone_info)
    if is_timezone_change:
        extend_schedules(caller.database, company.id)
    return companies.build_company_response(company, settings)
