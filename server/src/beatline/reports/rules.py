"""Arithmetic that all reports share."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

ONE_MINUTE = timedelta(minutes=1)


def compute_percent(count: int, total_count: int) -> float | None:
    """Round to one decimal, but never up to 100."""
    if total_count == 0:
        return None
    percent = round(100 * count / total_count, 1)
    return percent if count == total_count else min(percent, 99.9)


def truncate_to_minute(at: datetime) -> datetime:
    return at.replace(second=0, microsecond=0)


def compute_duration_minutes(start_at: datetime, end_at: datetime) -> int:
    """Ignore seconds, so that the result is the difference of the two times as they are shown."""
    return (truncate_to_minute(end_at) - truncate_to_minute(start_at)) // ONE_MINUTE


class ShiftInterval(NamedTuple):
    shift_id: UUID
    check_in_at: datetime
    check_out_at: datetime | None


def is_overlapping(first: ShiftInterval, second: ShiftInterval) -> bool:
    """Whether the two share a paid minute. Without a check-out, only the first minute counts."""
    first_start_at, first_end_at = get_minute_bounds(first)
    second_start_at, second_end_at = get_minute_bounds(second)
    return first_start_at < second_end_at and second_start_at < first_end_at


def get_minute_bounds(interval: ShiftInterval) -> tuple[datetime, datetime]:
    end_at = interval.check_out_at or interval.check_in_at + ONE_MINUTE
    return truncate_to_minute(interval.check_in_at), truncate_to_minute(end_at)
