"""Positions, fixes and great-circle distance."""

import math
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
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
    start_lat = math.radians(start.lat)
    end_lat = math.radians(end.lat)
    lng_difference = math.radians(end.lng - start.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))


def normalize_longitude(lng: float) -> float:
    """Return the equivalent longitude in the range [-180, 180)."""
    return (lng + 180) % 360 - 180
