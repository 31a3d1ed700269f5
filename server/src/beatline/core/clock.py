"""The current time, and conversions between local dates and UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

# Bounds of open-ended intervals. Both fit in a MySQL DATETIME.
MIN_INSTANT = datetime(1000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def convert_local_to_utc(local_date: date, local_time: time, timezone: ZoneInfo) -> datetime:
    return datetime.combine(local_date, local_time, timezone).astimezone(UTC)


def get_day_start(local_date: date, timezone: ZoneInfo) -> datetime:
    return convert_local_to_utc(local_date, time.min, timezone)


def get_day_end(local_date: date, timezone: ZoneInfo) -> datetime:
    """Return the exclusive end of `local_date`."""
    return get_day_start(local_date + timedelta(days=1), timezone)
