"""Tracking gaps, as a function of a shift's timeline."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

# A phone that delivered data this recently may still be uploading the rest of its outbox.
UPLOAD_GRACE_PERIOD = timedelta(seconds=30)


class PointTimes(NamedTuple):
    at: datetime
    synced_at: datetime


class TrackingGap(NamedTuple):
    start_at: datetime
    end_at: datetime

    def contains_instant(self, at: datetime) -> bool:
        return self.start_at < at <= self.end_at


def estimate_fix_times(points: Sequence[PointTimes], has_clock_skew: bool) -> list[datetime]:
    """Return the server time of each fix, in ascending order.

    The offset of a skewed clock is estimated by the point that was delivered fastest.
    """
    clock_offset = timedelta()
    if has_clock_skew and points:
        clock_offset = min(point.synced_at - point.at for point in points)
    return sorted(min(point.at + clock_offset, point.synced_at) for point in points)


def find_tracking_gaps(
    fix_times: Sequence[datetime], end_at: datetime, min_duration: timedelta
) -> list[TrackingGap]:
    """Return the intervals of at least `min_duration` without a fix, up to `end_at`."""
    times = [*(at for at in fix_times if at < end_at), end_at]
    return [
        TrackingGap(start, end) for start, end in pairwise(times) if end - start >= min_duration
    ]
