from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, selectinload

from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import MAX_INSTANT
from beatline.core.database import CompanySession
from beatline.core.pagination import Page, fetch_page
from beatline.core.records import get_record, lock_record
from beatline.core.revisions import append_revision, end_last_revision
from beatline.core.validation import merge_update
from beatline.zones.models import Zone, ZoneRevision
from beatline.zones.schemas import ZoneCreate, ZoneFields, ZoneQuery, ZoneResponse, ZoneUpdate

CURRENT_ZONES = select(Zone).where(Zone.archived_at.is_(None)).options(selectinload(Zone.revisions))


def build_zone_response(zone: Zone) -> ZoneResponse:
    revision = zone.revisions[-1]
    return ZoneResponse(
        id=zone.id,
        company_id=zone.company_id,
        name=zone.name,
        kind=revision.kind,
        shape=revision.shape,
        center=revision.center,
        radius_m=revision.radius_m,
        polygon=revision.polygon,
        alert_on_enter=zone.alert_on_enter,
        alert_on_exit=zone.alert_on_exit,
        archived_at=zone.archived_at,
    )


def build_revision(fields: ZoneFields) -> ZoneRevision:
    return ZoneRevision(
        kind=fields.kind,
        shape=fields.shape,
        center=fields.center,
        radius_m=fields.radius_m,
        polygon=fields.polygon,
    )


def create_zone(session: CompanySession, body: ZoneCreate) -> Zone:
    zone = Zone(
        id=body.id,
        name=body.name,
        alert_on_enter=body.alert_on_enter,
        alert_on_exit=body.alert_on_exit,
        revisions=[build_revision(body)],
    )
    session.add(zone)
    log_change(session, AuditAction.CREATED, "zones", zone.id, zone.name)
    return zone


def update_zone(session: CompanySession, zone_id: UUID, update: ZoneUpdate) -> Zone:
    zone = lock_record(session, Zone, zone_id)
    fields = merge_update(ZoneFields, build_zone_response(zone), update)
    append_revision(zone.revisions, build_revision(fields))
    zone.name = fields.name
    zone.alert_on_enter = fields.alert_on_enter
    zone.alert_on_exit = fields.alert_on_exit
    zone.version += 1
    log_change(session, AuditAction.UPDATED, "zones", zone.id, zone.name)
    return zone


def archive_zone(session: CompanySession, zone_id: UUID) -> None:
    zone = lock_record(session, Zone, zone_id)
    if zone.archived_at is None:
        zone.archived_at = end_last_revision(zone.revisions)
        zone.version += 1
        log_change(session, AuditAction.ARCHIVED, "zones", zone.id, zone.name)


def list_zones(session: CompanySession, query: ZoneQuery) -> Page[ZoneResponse]:
    statement = CURRENT_ZONES
    if query.kind:
        statement = statement.join(ZoneRevision).where(
            ZoneRevision.valid_until == MAX_INSTANT, ZoneRevision.kind == query.kind
        )
    return fetch_page(
        session, statement, query, sort_columns=(Zone.name, Zone.id), build_item=build_zone_response
    )


def build_zone_conditions(
    session: CompanySession, column: InstrumentedAttribute[UUID | None], zone_id: UUID | None
) -> list[ColumnElement[bool]]:
    """Filter a list by an optional zone or site. An unknown `zone_id` is not found."""
    return [] if zone_id is None else [column == get_record(session, Zone, zone_id).id]
