"""A person's position on the site plan over time."""

from bisect import bisect_right
from datetime import datetime, timedelta
from itertools import pairwise
from math import hypot

from beatline_dev.demo import DEMO, PlanPoint


def compute_length_m(points: list[PlanPoint]) -> float:
    length_px = sum(hypot(end.x - start.x, end.y - start.y) for start, end in pairwise(points))
    return length_px * DEMO.site_plan.metres_per_pixel


class Track:
    def __init__(self, start: datetime, origin: PlanPoint) -> None:
        self._instants = [start]
        self._points = [origin]

    @property
    def end(self) -> datetime:
        return self._instants[-1]

    @property
    def last_point(self) -> PlanPoint:
        return self._points[-1]

    def add_pause(self, duration: timedelta) -> None:
        self._instants.append(self.end + duration)
        self._points.append(self.last_point)

    def add_walk(self, points: list[PlanPoint], speed_mps: float) -> None:
        for point in points:
            duration_s = compute_length_m([self.last_point, point]) / speed_mps
            self._instants.append(self.end + timedelta(seconds=duration_s))
            self._points.append(point)

    def get_point(self, instant: datetime) -> PlanPoint:
        """Return the position at `instant`, which must not precede the start of the track."""
        if instant >= self.end:
            return self.last_point
        index = bisect_right(self._instants, instant)
        start, end = self._instants[index - 1 : index + 1]
        origin, target = self._points[index - 1 : index + 1]
        fraction = (instant - start) / (end - start)
        return PlanPoint(
            x=origin.x + (target.x - origin.x) * fraction,
            y=origin.y + (target.y - origin.y) * fraction,
        )
