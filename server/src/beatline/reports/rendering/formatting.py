"""Figures and times as the dashboard shows them."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

NO_VALUE = "–"


def format_count(count: int) -> str:
    return f"{count:,}"


def format_percent(percent: float | None) -> str:
    return NO_VALUE if percent is None else f"{percent:g}%"


def format_distance(distance_m: int) -> str:
    if distance_m < 1000:
        return f"{distance_m} m"
    # Rounds half up, as the browser does.
    return f"{(distance_m + 50) // 100 / 10:,.1f} km"


def format_minutes(total_minutes: int | None) -> str:
    if total_minutes is None:
        return NO_VALUE
    hours, minutes = divmod(total_minutes, 60)
    if hours == 0:
        return f"{minutes} min"
    return f"{hours:,} h {minutes} min" if minutes else f"{hours:,} h"


def format_day(local_date: date) -> str:
    return f"{local_date.day} {local_date:%b}"


def format_date(local_date: date) -> str:
    return f"{format_day(local_date)} {local_date.year}"


def format_date_range(from_date: date, to_date: date) -> str:
    if from_date == to_date:
        return format_date(from_date)
    return f"{format_date(from_date)} – {format_date(to_date)}"


def format_date_time(at: datetime | None, timezone: ZoneInfo) -> str:
    if at is None:
        return NO_VALUE
    local_time = at.astimezone(timezone)
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_time(at: datetime | None, timezone: ZoneInfo, reference_date: date) -> str:
    """Add the day if it is not `reference_date`."""
    if at is None:
        return NO_VALUE
    local_time = at.astimezone(timezone)
    if local_time.date() == reference_date:
        return f"{local_time:%H:%M}"
    return f"{local_time:%H:%M} ({format_day(local_time)})"


def isolate_direction(user_text: str) -> str:
    """Give each line of `user_text` its own direction, apart from the text around it."""
    return "\n".join(
        line if line.isascii() else f"\N{FIRST STRONG ISOLATE}{line}\N{POP DIRECTIONAL ISOLATE}"
        for line in user_text.splitlines()
    )


def format_clock_time(at: datetime, timezone: ZoneInfo) -> str:
    return f"{at.astimezone(timezone):%H:%M}"


def format_clock_range(start_at: datetime, end_at: datetime | None, timezone: ZoneInfo) -> str:
    start = format_clock_time(start_at, timezone)
    return f"{start} – {format_clock_time(end_at, timezone)}" if end_at else f"From {start}"
