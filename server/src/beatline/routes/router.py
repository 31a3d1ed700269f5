from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.core.records import create_record_once, get_record
from beatline.routes import service
from beatline.routes.models import Route
from beatline.routes.schemas import RouteCreate, RouteQuery, RouteResponse

router = APIRouter(prefix="/routes", tags=["routes"])


@router.post("", status_code=201)
def create_route(body: RouteCreate, caller: AdminCaller, response: Response) -> RouteResponse:
    with caller.begin_transaction() as session:
        route = create_record_once(
            session, Route, body.id, response, lambda: service.create_route(session, body)
        )
        return service.build_route_response(route)


@router.get("")
def list_routes(query: Annotated[RouteQuery, Query()], caller: AdminCaller) -> Page[RouteResponse]:
    with caller.begin_transaction() as session:
        return service.list_routes(session, query)


@router.get("/{id}")
def get_route(id: UUID, caller: AdminCaller) -> RouteResponse:
    with caller.begin_transaction() as session:
        return service.build_route_response(get_record(session, Route, id))
