from uuid import UUID

from sqlalchemy import select

from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.database import CompanySession
from beatline.core.pagination import Page, PageQuery, fetch_page
from beatline.core.records import lock_record
from beatline.core.validation import merge_update
from beatline.media.models import MediaKind
from beatline.media.service import resolve_media_url
from beatline.zones.models import SitePlan
from beatline.zones.schemas import SitePlanCreate, SitePlanFields, SitePlanResponse, SitePlanUpdate


def assign_fields(session: CompanySession, site_plan: SitePlan, fields: SitePlanFields) -> None:
    site_plan.image_id = resolve_media_url(session, fields.image_url, MediaKind.SITE_PLAN)
    site_plan.name = fields.name
    site_plan.north = fields.north
    site_plan.south = fields.south
    site_plan.east = fields.east
    site_plan.west = fields.west


def create_site_plan(session: CompanySession, body: SitePlanCreate) -> SitePlan:
    site_plan = SitePlan(id=body.id)
    assign_fields(session, site_plan, body)
    session.add(site_plan)
    log_change(session, AuditAction.CREATED, "site-plans", site_plan.id, site_plan.name)
    return site_plan


def update_site_plan(
    session: CompanySession, site_plan_id: UUID, update: SitePlanUpdate
) -> SitePlan:
    site_plan = lock_record(session, SitePlan, site_plan_id)
    assign_fields(session, site_plan, merge_update(SitePlanFields, site_plan, update))
    log_change(session, AuditAction.UPDATED, "site-plans", site_plan.id, site_plan.name)
    return site_plan


def delete_site_plan(session: CompanySession, site_plan_id: UUID) -> None:
    site_plan = lock_record(session, SitePlan, site_plan_id)
    session.delete(site_plan)
    log_change(session, AuditAction.DELETED, "site-plans", site_plan.id, site_plan.name)


def list_site_plans(session: CompanySession, query: PageQuery) -> Page[SitePlanResponse]:
    return fetch_page(
        session,
        select(SitePlan),
        query,
        sort_columns=(SitePlan.name, SitePlan.id),
        build_item=SitePlanResponse.model_validate,
    )
