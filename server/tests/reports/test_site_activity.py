from datetime import UTC, date, datetime, time, timedelta

import pytest
import time_machine

from tests.support.builders import (
    build_checkpoint,
    build_route,
    build_zone,
    get_future_time,
)
from tests.support.captures import post_patrol_start
from tests.support.clients import read_json
from tests.support.incidents import build_incident
from tests.support.pdf import read_pdf_text
from tests.support.reports import (
    build_range,
    build_time,
    download_report,
    get_report,
    post_adjustment,
    read_csv_rows,
)
from tests.support.schedules import build_schedule
from tests.support.shifts import assign_route, record_patrol, record_shift


@pytest.fixture
def worked_shift(admin_client, staff_client, route, checkpoints):
    """Has three assignments: done with the second checkpoint skipped, missed, and cancelled."""
    shift = record_shift(staff_client, build_time(8), build_time(16))
    done, _, cancelled = [
        assign_route(admin_client, staff_client, route, build_time(hour)) for hour in (9, 11, 13)
    ]
    record_patrol(staff_client, done, checkpoints[:1])
    admin_client.delete(f"/assignments/{cancelled['id']}")
    return shift


def test_totals_count_assignments_due_done_and_missed(admin_client, site, worked_shift):
    totals = get_report(admin_client, "site-activity", siteId=site["id"])["totals"]

    assert totals == {
        "dueCount": 2,
        "doneCount": 1,
        "missedCount": 1,
        "coveragePercent": 50,
        "dutyMinutes": 480,
    }


def test_pdf_has_checkpoint_times_shifts_and_incidents(
    admin_client, staff_client, site, worked_shift
):
    staff_client.create_record("/incidents", build_incident(createdAt=build_time(10)))

    text = read_pdf_text(download_report(admin_client, "site-activity", "pdf", siteId=site["id"]))

    assert "Post 40 09:01 Post 80 skipped" in text
    assert "Gita Guard 08:00 16:00 Complete 8 h" in text
    assert "Cut fence" in text


def test_pdf_omits_the_reason_for_a_correction(admin_client, site, worked_shift):
    post_adjustment(admin_client, worked_shift["id"], build_time(8), build_time(15), reason="Ill")

    text = read_pdf_text(download_report(admin_client, "site-activity", "pdf", siteId=site["id"]))

    assert "Corrected 7 h" in text
    assert "Ill" not in text


def test_csv_has_one_row_for_each_checkpoint(admin_client, site, worked_shift):
    rows = read_csv_rows(download_report(admin_client, "site-activity", "csv", siteId=site["id"]))

    assert [(row["Result"], row["Checkpoint"], row["Visited"]) for row in rows] == [
        ("Done", "Post 40", "2025-06-02 09:01"),
        ("Done", "Post 80", ""),
        ("Missed", "", ""),
    ]


def test_patrol_without_an_assignment_is_listed_but_not_due(admin_client, staff_client, site):
    record_shift(staff_client, build_time(8))
    post_patrol_start(staff_client, build_time(9))

    report = get_report(admin_client, "site-activity", siteId=site["id"])

    assert (len(report["rows"]), report["totals"]["dueCount"]) == (1, 0)


def test_future_assignment_is_not_due(admin_client, staff_client, site, route):
    starts_at = get_future_time(hours=2)
    assign_route(admin_client, staff_client, route, starts_at)
    params = build_range(starts_at.date()) | {"siteId": site["id"]}

    assert get_report(admin_client, "site-activity", **params)["rows"] == []


@pytest.mark.parametrize(
    ("start_date", "expected_count"), [(date(2026, 3, 28), 11), (date(2026, 10, 24), 13)]
)
def test_hourly_assignments_across_a_clock_change_are_all_due(
    client_factory, start_date, expected_count
):
    with time_machine.travel(datetime.combine(start_date, time(9), UTC)) as clock:
        admin_client = client_factory.create_company_admin("Europe/Berlin")
        site = admin_client.create_record("/zones", build_zone())
        checkpoint = admin_client.create_record("/checkpoints", build_checkpoint())
        schedule = build_schedule(
            admin_client.create_record("/routes", build_route(site, [checkpoint])),
            client_factory.create_user(admin_client).user_id,
            startDate=start_date,
            endDate=start_date,
            windowStart="19:00",
            windowEnd="07:00",
            repeatIntervalMinutes=60,
        )
        admin_client.create_record("/schedules", schedule)
        clock.shift(timedelta(days=2))

        params = build_range(start_date, day_count=2) | {"siteId": site["id"]}
        totals = get_report(admin_client, "site-activity", **params)["totals"]

    assert (totals["dueCount"], totals["missedCount"]) == (expected_count, expected_count)


def test_site_is_required(admin_client):
    response = admin_client.get("/reports/site-activity", params=build_range())

    assert list(read_json(response, 422)["fields"]) == ["siteId"]
