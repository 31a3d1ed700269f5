"""Zone revisions as plain geometry."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import lru_cache
from itertools import compress
from math import floor
from uuid import UUID

from beatline.geo.positions import Coordinates
from beatline.geo.shapes import Bounds, Shape

# About 220 m of latitude.
CELL_DEGREES = 0.002
MAX_CACHED_CELLS = 4096


class ZoneKind(StrEnum):
    SITE = "site"
    RESTRICTED = "restricted"
    PATROL_AREA = "patrolArea"


@dataclass(frozen=True, slots=True)
class Geofence:
    """One zone revision, with the zone's current name and alert settings."""

    revision_id: int
    zone_id: UUID
    zone_name: str
    zone_created_at: datetime
    alert_on_enter: bool
    alert_on_exit: bool
    kind: ZoneKind
    shape: Shape
    valid_from: datetime
    valid_until: datetime

    def is_in_force(self, at: datetime) -> bool:
        return self.valid_from <= at < self.valid_until


@dataclass(frozen=True, slots=True)
class Cell:
    """The zone revisions at one square of the grid."""

    # Revisions that contain the whole cell, so that its positions need no test.
    containing_ids: set[int]
    # The id and the `Bounds` of each other revision whose bounding box intersects the cell.
    candidate_bounds: list[tuple[int, float, float, float, float]]


class GeofenceIndex:
    """All zone revisions of one company, searchable by position."""

    def __init__(self, geofences: Iterable[Geofence]) -> None:
        self.by_revision_id = {geofence.revision_id: geofence for geofence in geofences}
        self._by_zone_id: dict[UUID, list[Geofence]] = defaultdict(list)
        for geofence in self.by_revision_id.values():
            self._by_zone_id[geofence.zone_id].append(geofence)
        self._find_cell = lru_cache(MAX_CACHED_CELLS)(self._scan_cell)

    def get_geofence(self, zone_id: UUID, at: datetime) -> Geofence:
        return next(geofence for geofence in self._by_zone_id[zone_id] if geofence.is_in_force(at))

    def find_containing_ids(self, positions: Sequence[Coordinates]) -> list[set[int]]:
        """Return the ids of the revisions that contain each position, testing each shape once."""
        containing_ids = []
        candidate_indexes_by_revision_id = defaultdict(list)
        for index, position in enumerate(positions):
            lat, lng = position.lat, position.lng
            cell = self._find_cell(floor(lat / CELL_DEGREES), floor(lng / CELL_DEGREES))
            containing_ids.append(cell.containing_ids.copy())
            for revision_id, south, north, west, width in cell.candidate_bounds:
                if south <= lat <= north and (lng - west) % 360 <= width:
                    candidate_indexes_by_revision_id[revision_id].append(index)

        for revision_id, indexes in candidate_indexes_by_revision_id.items():
            shape = self.by_revision_id[revision_id].shape
            results = shape.contains_positions([positions[index] for index in indexes])
            for index in compress(indexes, results):
                containing_ids[index].add(revision_id)
        return containing_ids

    def find_site(self, position: Coordinates, at: datetime) -> Geofence | None:
        """Return the smallest site that contains `position` at the instant `at`."""
        [containing_ids] = self.find_containing_ids([position])
        geofences = (self.by_revision_id[id] for id in sorted(containing_ids))
        sites = [
            geofence
            for geofence in geofences
            if geofence.kind is ZoneKind.SITE and geofence.is_in_force(at)
        ]
        return min(sites, key=lambda site: site.shape.area_m2, default=None)

    def _scan_cell(self, row: int, column: int) -> Cell:
        south = row * CELL_DEGREES
        bounds = Bounds(south, south + CELL_DEGREES, column * CELL_DEGREES, CELL_DEGREES)
        cell = Cell(containing_ids=set(), candidate_bounds=[])
        for revision_id, geofence in self.by_revision_id.items():
            if not geofence.shape.bounds.intersects(bounds):
                continue
            if geofence.shape.contains_bounds(bounds):
                cell.containing_ids.add(revision_id)
            else:
                cell.candidate_bounds.append((revision_id, *geofence.shape.bounds))
        return cell
