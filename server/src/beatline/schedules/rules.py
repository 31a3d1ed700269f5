"""Converts windows and recurrence rules in local time to UTC instants."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from beatline.core.clock import convert_local_to_utc

ASSIGNMENT_HORIZON = timedelta(days=14)
# A day, plus the hour that a daylight-saving change can add.
MAX_WINDOW_DURATION = timedelta(hours=25)


class Window(NamedTuple):
    starts_at: datetime
    ends_at: datetime

    @property
    def midpoint(self) -> datetime:
        return self.starts_at + (self.ends_at - self.starts_at) / 2


@dataclass(frozen=True)
class Recurrence:
    start_date: date
    end_date: date | None
    weekdays: Collection[int]
    window_start: time
    window_end: time
    repeat_interval_minutes: int | None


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


def split_window(window: Window, interval_minutes: int | None) -> list[Window]:
    """Cut `window` every `interval_minutes` of elapsed time. The last part may be shorter."""
    if interval_minutes is None:
        return [window]
    parts = []
    starts_at = window.starts_at
    while starts_at < window.ends_at:
        ends_at = min(starts_at + timedelta(minutes=interval_minutes), window.ends_at)
        parts.append(Window(starts_at, ends_at))
        starts_at = ends_at
    return parts


def expand_recurrence(
    recurrence: Recurrence, first_date: date, last_date: date, timezone: ZoneInfo
) -> Iterator[tuple[date, Window]]:
    """Yield (occurrence date, window) for the occurrences from `first_date` to `last_date`."""
    first_date = max(first_date, recurrence.start_date)
    last_date = min(last_date, recurrence.end_date or date.max)
    for day_offset in range((last_date - first_date).days + 1):
        occurrence_date = first_date + timedelta(days=day_offset)
        if occurrence_date.isoweekday() not in recurrence.weekdays:
            continue
        whole_window = compute_window(
            occurrence_date, recurrence.window_start, recurrence.window_end, timezone
        )
        for window in split_window(whole_window, recurrence.repeat_interval_minutes):
            yield occurrence_date, window


def get_horizon_date(now: datetime, timezone: ZoneInfo) -> date:
    """Return the last date for which a schedule's assignments must exist at `now`."""
    return now.astimezone(timezone).date() + ASSIGNMENT_HORIZON
