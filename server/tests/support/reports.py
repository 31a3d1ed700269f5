"""Requests for reports and timesheet corrections. All times lie around one fixed past date."""

import csv
from datetime import UTC, date, datetime, time, timedelta
from io import StringIO

from tests.support.builders import build_assignment, generate_id, offset_time
from tests.support.captures import (
    post_check_in,
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_visit,
)
from tests.support.clients import read_json

REPORT_DATE = date(2025, 6, 2)


def build_time(hour, minute=0, second=0, day_offset=0):
    local_date = REPORT_DATE + timedelta(days=day_offset)
    return datetime.combine(local_date, time(hour, minute, second), UTC)


def build_range(from_date=REPORT_DATE, day_count=1):
    return {"from": str(from_date), "to": str(from_date + timedelta(days=day_count - 1))}


def get_report(client, name, **params):
    return client.get_json(f"/reports/{name}", **build_range() | params)


def download_report(client, name, file_format, **params):
    query = build_range() | params | {"format": file_format}
    response = client.get(f"/reports/{name}", params=query)
    assert response.status_code == 200, response.text
    return response.content


def read_csv_rows(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def record_shift(client, check_in_at, check_out_at=None, **overrides):
    shift = read_json(post_check_in(client, check_in_at, **overrides), 201)
    if check_out_at:
        read_json(post_check_out(client, check_out_at), 201)
    return shift


def assign_route(admin_client, staff_client, route, starts_at):
    body = build_assignment(route, staff_client.user_id, starts_at)
    return admin_client.create_record("/assignments", body)


def record_patrol(client, assignment, visited_checkpoints=(), duration=timedelta(minutes=30)):
    """Start as the window opens and visit one checkpoint a minute. No `duration` abandons it."""
    started_at = datetime.fromisoformat(assignment["startsAt"])
    patrol = read_json(post_patrol_start(client, started_at, assignmentId=assignment["id"]), 201)
    for minutes, checkpoint in enumerate(visited_checkpoints, start=1):
        visited_at = offset_time(started_at, minutes=minutes)
        read_json(post_visit(client, patrol, checkpoint, visited_at), 201)
    if duration:
        read_json(post_patrol_end(client, patrol, started_at + duration))
    return patrol


def post_adjustment(admin_client, shift_id, check_in_at, check_out_at, **overrides):
    body = {
        "id": generate_id(),
        "shiftId": shift_id,
        "checkInAt": check_in_at,
        "checkOutAt": check_out_at,
        "reason": "Confirmed by the gate log",
    }
    return admin_client.post("/timesheet-corrections/adjustments", json=body | overrides)


def post_addition(admin_client, staff_client, site, check_in_at, check_out_at, **overrides):
    body = {
        "id": generate_id(),
        "userId": staff_client.user_id,
        "siteId": site["id"],
        "checkInAt": check_in_at,
        "checkOutAt": check_out_at,
        "reason": "Phone battery was empty",
    }
    return admin_client.post("/timesheet-corrections/additions", json=body | overrides)


def post_exclusion(admin_client, shift_id):
    body = {"id": generate_id(), "shiftId": shift_id, "reason": "Entered twice"}
    return admin_client.post("/timesheet-corrections/exclusions", json=body)
