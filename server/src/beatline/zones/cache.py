"""A per-process cache of each company's zones. It sees edits made through other processes."""

from collections.abc import Sequence
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from beatline.core.database import CompanySession
from beatline.zones.models import Zone
from beatline.zones.rules import Geofence, GeofenceIndex
from beatline.zones.schemas import ZoneResponse
from beatline.zones.service import build_zone_response

# Zones are never deleted, so the sum grows with every change.
VERSION_QUERY = select(func.sum(Zone.version))
ZONES_QUERY = select(Zone).order_by(Zone.id).options(selectinload(Zone.revisions))


class CompanyZones(NamedTuple):
    version: int | None
    geofences: GeofenceIndex
    current_zones: list[ZoneResponse]
    # SHA-256 of `current_zones`.
    digest: str


_cache_by_company_id: dict[UUID, CompanyZones] = {}


def build_geofences(zones: Sequence[Zone]) -> GeofenceIndex:
    return GeofenceIndex(
        Geofence(
            revision_id=revision.id,
            zone_id=zone.id,
            zone_name=zone.name,
            zone_created_at=zone.created_at,
            alert_on_enter=zone.alert_on_enter,
            alert_on_exit=zone.alert_on_exit,
            kind=revision.kind,
            shape=revision.build_shape(),
            valid_from=revision.valid_from,
            valid_until=revision.valid_until,
        )
        for zone in zones
        for revision in zone.revisions
    )


def load_company_zones(session: CompanySession, version: int | None) -> CompanyZones:
    zones = session.scalars(ZONES_QUERY, execution_options={"populate_existing": True}).all()
    current_zones = [build_zone_response(zone) for zone in zones if zone.archived_at is None]
    digest = sha256(to_json(current_zones)).hexdigest()
    return CompanyZones(version, build_geofences(zones), current_zones, digest)


def load_zones_version(session: CompanySession) -> int | None:
    return session.scalar(VERSION_QUERY)


def get_company_zones(session: CompanySession, version: int | None) -> CompanyZones:
    """`version` is the result of `VERSION_QUERY` in the current transaction."""
    zones = _cache_by_company_id.get(session.company_id)
    if zones is None or zones.version != version:
        zones = _cache_by_company_id[session.company_id] = load_company_zones(session, version)
    return zones


def get_geofences(session: CompanySession) -> GeofenceIndex:
    return get_company_zones(session, load_zones_version(session)).geofences
