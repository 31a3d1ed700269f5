"""Converts a window in local time to UTC instants."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from beatline.core.clock import convert_local_to_utc


class Window(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def compute_window(start_date: date, start: time, end: time, timezone: ZoneInfo) -> Window:
    """A window whose `end` is not after its `start` ends on the next day."""
    end_date = start_date if end > start else start_date + timedelta(days=1)
    starts_at = convert_local_to_utc(start_date, start, timezone)
    ends_at = convert_local_to_utc(end_date, end, timezone)
    if ends_at <= starts_at:
        # A daylight-saving change skipped `start` and moved it past `end`. Keep the duration.
        duration = datetime.combine(end_date, end) - datetime.combine(start_date, start)
        ends_at = starts_at + duration
    return Window(starts_at, ends_at)
