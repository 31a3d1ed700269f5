from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page
from beatline.core.records import create_record_once, get_record
from beatline.zones import service
from beatline.zones.models import Zone
from beatline.zones.schemas import ZoneCreate, ZoneQuery, ZoneResponse, ZoneUpdate

router = APIRouter(prefix="/zones", tags=["zones"])


@router.post("", status_code=201)
def create_zone(body: ZoneCreate, caller: AdminCaller, response: Response) -> ZoneResponse:
    with caller.begin_transaction() as session:
        zone = create_record_once(
            session, Zone, body.id, response, lambda: service.create_zone(session, body)
        )
        return service.build_zone_response(zone)


@router.get("")
def list_zones(query: Annotated[ZoneQuery, Query()], caller: AdminCaller) -> Page[ZoneResponse]:
    with caller.begin_transaction() as session:
        return service.list_zones(session, query)


@router.get("/{id}")
def get_zone(id: UUID, caller: AdminCaller) -> ZoneResponse:
    with caller.begin_transaction() as session:
        return service.build_zone_response(get_record(session, Zone, id))


@router.patch("/{id}")
def update_zone(id: UUID, body: ZoneUpdate, caller: AdminCaller) -> ZoneResponse:
    with caller.begin_transaction() as session:
        return service.build_zone_response(service.update_zone(session, id, body))


@router.delete("/{id}", status_code=204)
def archive_zone(id: UUID, caller: AdminCaller) -> None:
    with caller.begin_transaction() as session:
        service.archive_zone(session, id)
