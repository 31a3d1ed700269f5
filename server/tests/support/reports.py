"""Requests for reports and timesheet corrections. All times lie around one fixed past date."""

import csv
from datetime import UTC, date, datetime, time, timedelta
from io import StringIO

from tests.support.builders import generate_id
from tests.support.incidents import build_incident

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


def report_incident(client, **overrides):
    return client.create_record("/incidents", build_incident(createdAt=build_time(9)) | overrides)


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
