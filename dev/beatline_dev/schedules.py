"""Seeds the upcoming assignments."""

from datetime import datetime, timedelta

from beatline_dev.api import ApiSession
from beatline_dev.assignments import build_assignment_body, ensure_due_assignment
from beatline_dev.demo import DEMO
from beatline_dev.roster import SCHEDULED_SLOT_INDEXES, build_shift


def create_schedules(admin: ApiSession, now: datetime) -> None:
    today = now.astimezone(DEMO.company.timezone).date()
    for staff in DEMO.simulated_staff:
        for slot_index in SCHEDULED_SLOT_INDEXES:
            start = build_shift(staff, today).get_slot_start(slot_index)
            # A night shift's later slots fall on the following weekday.
            day_offset = (start.astimezone(DEMO.company.timezone).date() - today).days
            weekdays = [(weekday - 1 + day_offset) % 7 + 1 for weekday in staff.weekdays]
            fields = build_assignment_body(staff, staff.route, start)
            del fields["date"]
            admin.post("/schedules", {**fields, "startDate": today, "weekdays": weekdays})


def create_demo_login_assignments(admin: ApiSession, now: datetime) -> None:
    ensure_due_assignment(admin, now)
    for route_name, delay_hours in [("Fuel farm", 3), ("Perimeter fence", 5)]:
        start = now.replace(minute=0) + timedelta(hours=delay_hours)
        admin.post("/assignments", build_assignment_body(DEMO.company.staff, route_name, start))
