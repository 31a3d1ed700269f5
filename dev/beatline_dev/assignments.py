"""One-off assignments for the demo company."""

from datetime import datetime, timedelta
from uuid import uuid4

from beatline_dev.api import MAX_PAGE_SIZE, ApiSession, Page
from beatline_dev.demo import DEMO, DemoModel, DemoUser, derive_id
from beatline_dev.roster import WINDOW_DURATION

DEMO_WINDOW_DURATION = timedelta(hours=2)


class Assignment(DemoModel):
    id: str
    status: str
    starts_at: datetime
    ends_at: datetime


def format_local_time(instant: datetime) -> str:
    return f"{instant.astimezone(DEMO.company.timezone):%H:%M}"


def build_assignment_body(
    user: DemoUser, route_name: str, start: datetime, duration: timedelta = WINDOW_DURATION
) -> dict[str, str]:
    return {
        "id": str(uuid4()),
        "routeId": derive_id("route", route_name),
        "userId": derive_id("user", user.employee_id),
        "date": str(start.astimezone(DEMO.company.timezone).date()),
        "windowStart": format_local_time(start),
        "windowEnd": format_local_time(start + duration),
    }


def list_recent_assignments(
    admin: ApiSession, user: DemoUser, instant: datetime
) -> list[Assignment]:
    """Return the assignments of `user` dated on the day of `instant` or the day before."""
    day = instant.astimezone(DEMO.company.timezone).date()
    query = {
        "userId": derive_id("user", user.employee_id),
        "from": str(day - timedelta(days=1)),
        "to": str(day),
    }
    return admin.get("/assignments", Page[Assignment], limit=MAX_PAGE_SIZE, **query).items


def ensure_due_assignment(admin: ApiSession, now: datetime) -> None:
    """Give the demo staff login an assignment due at `now`, unless one is due or in progress."""
    staff = DEMO.company.staff
    is_any_due = any(
        assignment.status == "inProgress"
        or (assignment.status == "pending" and assignment.starts_at <= now < assignment.ends_at)
        for assignment in list_recent_assignments(admin, staff, now)
    )
    if not is_any_due:
        start = now - timedelta(minutes=now.minute % 5)
        body = build_assignment_body(staff, DEMO.routes[0].name, start, DEMO_WINDOW_DURATION)
        admin.post("/assignments", body)
