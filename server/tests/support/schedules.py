"""Request bodies and queries for schedule tests. Dates are in UTC."""

from datetime import UTC, datetime, timedelta

from tests.support.builders import generate_id


def get_date(day_offset):
    return datetime.now(UTC).date() + timedelta(days=day_offset)


def build_schedule(route, user_id, **overrides):
    """By default, one window from 09:00 to 12:00 on each day from the day after tomorrow."""
    return {
        "id": generate_id(),
        "routeId": route["id"],
        "userId": user_id,
        "startDate": get_date(2),
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "windowStart": "09:00",
        "windowEnd": "12:00",
    } | overrides


def build_running_occurrence():
    """Return schedule fields for three hourly windows: one ended, one open and one future."""
    starts_at = datetime.now(UTC) - timedelta(minutes=90)
    return {
        "startDate": starts_at.date(),
        "endDate": starts_at.date(),
        "windowStart": starts_at.time(),
        "windowEnd": (starts_at + timedelta(hours=3)).time(),
        "repeatIntervalMinutes": 60,
    }


def list_pending_assignments(client, **filters):
    return client.list_items("/assignments", status="pending", limit=200, **filters)


def get_assignment_status(client, assignment):
    return client.get_json(f"/assignments/{assignment['id']}")["status"]


def post_reassignment(client, assignment, user_id, replacement_id=None):
    body = {"id": replacement_id or generate_id(), "userId": user_id}
    return client.post(f"/assignments/{assignment['id']}/reassign", json=body)
