"""Positions, fixes and great-circle distance."""

from dataclasses import dataclass
from datetime import datetime
from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = radians(EARTH_RADIUS_M)
MAX_ACCURACY_M = 50


class Coordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


@dataclass(slots=True)
class Fix:
    at: datetime
    lat: float
    lng: float
    accuracy_m: float

    @property
    def is_accurate(self) -> bool:
        return self.accuracy_m <= MAX_ACCURACY_M


def compute_distance_m(start: Coordinates, end: Coordinates) -> float:
    start_lat = radians(start.lat)
    end_lat = radians(end.lat)
    lat_sine = sin((end_lat - start_lat) / 2)
    lng_sine = sin(radians(end.lng - start.lng) / 2)
    haversine = lat_sine * lat_sine + cos(start_lat) * cos(end_lat) * lng_sine * lng_sine
    return 2 * EARTH_RADIUS_M * asin(sqrt(haversine) if haversine < 1 else 1)


def normalize_longitude(lng: float) -> float:
    """Return the equivalent longitude in the range [-180, 180)."""
    return (lng + 180) % 360 - 180
