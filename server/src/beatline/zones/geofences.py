"""A per-process cache of each company's zone geometry."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, func, select

from beatline.core.clock import MAX_INSTANT
from beatline.core.database import CompanySession
from beatline.zones.models import Zone, ZoneRevision
from beatline.zones.rules import Geofence, GeofenceIndex

# Revisions are only ever added or ended, so these two counts change with every edit.
VERSION_QUERY = select(
    func.count(ZoneRevision.id), func.count(case((ZoneRevision.valid_until < MAX_INSTANT, 1)))
)


class CacheEntry(NamedTuple):
    version: tuple[int, ...]
    geofences: GeofenceIndex


_cache_by_company_id: dict[UUID, CacheEntry] = {}


def load_geofences(session: CompanySession) -> GeofenceIndex:
    rows = session.execute(select(ZoneRevision, Zone.created_at).join(Zone))
    return GeofenceIndex(
        Geofence(
            revision_id=revision.id,
            zone_id=revision.zone_id,
            zone_created_at=zone_created_at,
            kind=revision.kind,
            shape=revision.build_shape(),
            valid_from=revision.valid_from,
            valid_until=revision.valid_until,
        )
        for revision, zone_created_at in rows
    )


def get_geofences(session: CompanySession) -> GeofenceIndex:
    """Return the company's geofences, including edits made through other processes."""
    version = tuple(session.execute(VERSION_QUERY).one())
    entry = _cache_by_company_id.get(session.company_id)
    if entry is None or entry.version != version:
        entry = CacheEntry(version, load_geofences(session))
        _cache_by_company_id[session.company_id] = entry
    return entry.geofences
