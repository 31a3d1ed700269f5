from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.pagination import Page, PageQuery
from beatline.core.records import create_record_once, get_record
from beatline.zones import site_plans
from beatline.zones.models import SitePlan
from beatline.zones.schemas import SitePlanCreate, SitePlanResponse, SitePlanUpdate

router = APIRouter(prefix="/site-plans", tags=["site-plans"])


@router.post("", status_code=201)
def create_site_plan(
    body: SitePlanCreate, caller: AdminCaller, response: Response
) -> SitePlanResponse:
    with caller.begin_transaction() as session:
        site_plan = create_record_once(
            session, SitePlan, body.id, response, lambda: site_plans.create_site_plan(session, body)
        )
        return SitePlanResponse.model_validate(site_plan)


@router.get("")
def list_site_plans(
    query: Annotated[PageQuery, Query()], caller: AdminCaller
) -> Page[SitePlanResponse]:
    with caller.begin_transaction() as session:
        return site_plans.list_site_plans(session, query)


@router.get("/{id}")
def get_site_plan(id: UUID, caller: AdminCaller) -> SitePlanResponse:
    with caller.begin_transaction() as session:
        return SitePlanResponse.model_validate(get_record(session, SitePlan, id))


@router.patch("/{id}")
def update_site_plan(id: UUID, body: SitePlanUpdate, caller: AdminCaller) -> SitePlanResponse:
    with caller.begin_transaction() as session:
        return SitePlanResponse.model_validate(site_plans.update_site_plan(session, id, body))


@router.delete("/{id}", status_code=204)
def delete_site_plan(id: UUID, caller: AdminCaller) -> None:
    with caller.begin_transaction() as session:
        site_plans.delete_site_plan(session, id)
