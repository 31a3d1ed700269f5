from datetime import datetime

from beatline.core.schemas import Schema


class WeekSummary(Schema):
    """One user's figures from Monday to Sunday, in the company's time zone."""

    starts_at: datetime
    ends_at: datetime
    """Exclusive."""
    duration_minutes: int
    """As on the timesheet, where a shift counts once it has a check-out."""
    patrol_count: int
    coverage_percent: float | None
    """Null if no patrol with a route has ended."""
