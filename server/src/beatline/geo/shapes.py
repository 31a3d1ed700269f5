"""Circles and polygons. The boundary counts as inside."""

import math
from collections.abc import Sequence
from threading import Lock
from typing import NamedTuple

import shapely

from beatline.geo.positions import (
    METRES_PER_DEGREE,
    Coordinates,
    compute_distance_m,
    normalize_longitude,
)

# Absorbs floating-point error for positions on the boundary.
BOUNDARY_TOLERANCE_M = 0.01
BOUNDS_PADDING_DEGREES = 1e-5


class Point(NamedTuple):
    lat: float
    lng: float


class Bounds(NamedTuple):
    """A bounding box. A width replaces the east edge so that it can span the antimeridian."""

    south: float
    north: float
    west: float
    width: float

    @property
    def corners(self) -> list[Point]:
        east = self.west + self.width
        return [Point(lat, lng) for lat in (self.south, self.north) for lng in (self.west, east)]

    def intersects(self, other: "Bounds") -> bool:
        lng_offset = (other.west - self.west) % 360
        is_lng_overlapping = lng_offset <= self.width or 360 - lng_offset <= other.width
        return self.south <= other.north and other.south <= self.north and is_lng_overlapping


def build_padded_bounds(south: float, north: float, west: float, east: float) -> Bounds:
    padding = BOUNDS_PADDING_DEGREES
    return Bounds(south - padding, north + padding, west - padding, east - west + 2 * padding)


class Circle:
    def __init__(self, center: Coordinates, radius_m: float) -> None:
        self.center = center
        self.radius_m = radius_m
        self.area_m2 = math.pi * radius_m**2

        lat_radius = radius_m / METRES_PER_DEGREE
        poleward_lat = min(90.0, abs(center.lat) + lat_radius)
        lng_radius = min(180.0, lat_radius / math.cos(math.radians(poleward_lat)))
        self.bounds = build_padded_bounds(
            south=center.lat - lat_radius,
            north=center.lat + lat_radius,
            west=center.lng - lng_radius,
            east=center.lng + lng_radius,
        )

    def contains_position(self, position: Coordinates) -> bool:
        return compute_distance_m(self.center, position) <= self.radius_m + BOUNDARY_TOLERANCE_M

    def contains_positions(self, positions: Sequence[Coordinates]) -> list[bool]:
        return [self.contains_position(position) for position in positions]

    def contains_bounds(self, bounds: Bounds) -> bool:
        return all(self.contains_positions(bounds.corners))

    def compute_boundary_distance_m(self, position: Coordinates) -> float:
        return abs(compute_distance_m(self.center, position) - self.radius_m)


class Polygon:
    """One ring, in an equirectangular projection centred on the ring's middle latitude."""

    def __init__(self, vertices: Sequence[Coordinates]) -> None:
        south = min(vertex.lat for vertex in vertices)
        north = max(vertex.lat for vertex in vertices)
        self._origin_lat = (south + north) / 2
        self._origin_lng = vertices[0].lng
        self._metres_per_lng_degree = METRES_PER_DEGREE * math.cos(math.radians(self._origin_lat))

        polygon = shapely.Polygon([self._project_position(vertex) for vertex in vertices])
        self.area_m2 = polygon.area
        self._ring = polygon.exterior
        self._padded_polygon = polygon.buffer(BOUNDARY_TOLERANCE_M, quad_segs=1)
        shapely.prepare(self._padded_polygon)
        # GEOS builds the index of a prepared geometry on first use, without the GIL or a lock of
        # its own. Two threads that do so at once corrupt the heap.
        self._padded_polygon_lock = Lock()

        lng_offsets = [normalize_longitude(vertex.lng - self._origin_lng) for vertex in vertices]
        self.bounds = build_padded_bounds(
            south, north, self._origin_lng + min(lng_offsets), self._origin_lng + max(lng_offsets)
        )

    @property
    def is_self_intersecting(self) -> bool:
        return not self._ring.is_simple

    def contains_position(self, position: Coordinates) -> bool:
        return self.contains_positions([position])[0]

    def contains_positions(self, positions: Sequence[Coordinates]) -> list[bool]:
        points = [self._project_position(position) for position in positions]
        with self._padded_polygon_lock:
            return list(shapely.intersects_xy(self._padded_polygon, points).tolist())

    def contains_bounds(self, bounds: Bounds) -> bool:
        corners = shapely.multipoints([self._project_position(corner) for corner in bounds.corners])
        with self._padded_polygon_lock:
            return bool(shapely.contains(self._padded_polygon, corners.envelope))

    def compute_boundary_distance_m(self, position: Coordinates) -> float:
        return float(shapely.distance(self._ring, shapely.points(self._project_position(position))))

    def _project_position(self, position: Coordinates) -> tuple[float, float]:
        return (
            normalize_longitude(position.lng - self._origin_lng) * self._metres_per_lng_degree,
            (position.lat - self._origin_lat) * METRES_PER_DEGREE,
        )


Shape = Circle | Polygon


def is_borderline(shape: Shape, position: Coordinates, accuracy_m: float) -> bool:
    """Return whether `position` is inside `shape` by less than `accuracy_m`."""
    return (
        shape.contains_position(position)
        and shape.compute_boundary_distance_m(position) < accuracy_m
    )
