from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from beatline.reports.rules import compute_percent
from tests.support.builders import build_checkpoint, build_zone, offset_position
from tests.support.captures import post_patrol_end, post_patrol_start, post_visit
from tests.support.clients import read_json
from tests.support.incidents import build_incident, build_issue
from tests.support.reports import REPORT_DATE, build_range, build_time, get_report
from tests.support.shifts import assign_route, record_patrol, record_shift


@pytest.fixture
def checkpoints(admin_client):
    return [
        admin_client.create_record("/checkpoints", build_checkpoint(north_m))
        for north_m in (-80, -40, 40, 80)
    ]


@pytest.fixture
def assignments(admin_client, staff_client, route):
    """Two assignments, at 09:00 and 11:00, within one shift."""
    record_shift(staff_client, build_time(8), build_time(16))
    return [assign_route(admin_client, staff_client, route, build_time(hour)) for hour in (9, 11)]


def get_only_row(admin_client, **params):
    [row] = get_report(admin_client, "efficiency", **params)["rows"]
    return row


def test_3_of_4_checkpoints_in_50_minutes_is_75_percent_and_on_time(
    admin_client, staff_client, assignments, checkpoints
):
    record_patrol(staff_client, assignments[0], checkpoints[:3], timedelta(minutes=50))

    row = get_only_row(admin_client)

    assert (row["patrolCount"], row["coveragePercent"], row["onTimePercent"]) == (1, 75, 100)


@pytest.mark.parametrize(("extra_seconds", "expected_percent"), [(0, 100), (1, 0)])
def test_on_time_limit_for_45_minutes_is_exactly_54(
    admin_client, staff_client, assignments, extra_seconds, expected_percent
):
    record_patrol(staff_client, assignments[0], [], timedelta(minutes=54, seconds=extra_seconds))

    assert get_only_row(admin_client)["onTimePercent"] == expected_percent


def test_abandoned_patrol_counts_in_coverage_and_is_not_on_time(
    admin_client, staff_client, assignments, checkpoints
):
    record_patrol(staff_client, assignments[0], checkpoints)
    record_patrol(staff_client, assignments[1], checkpoints[:1], duration=None)

    row = get_only_row(admin_client)

    assert (row["coveragePercent"], row["onTimePercent"]) == (62.5, 50)


def test_patrol_without_a_route_has_no_percentages(admin_client, staff_client, site):
    record_shift(staff_client, build_time(8), build_time(16))
    patrol = post_patrol_start(staff_client, build_time(9)).json()
    post_patrol_end(staff_client, patrol, build_time(10))

    row = get_only_row(admin_client)

    assert (row["patrolCount"], row["coveragePercent"], row["onTimePercent"]) == (1, None, None)


def test_active_patrol_has_no_percentages(admin_client, patrol, patrol_start_at):
    row = get_only_row(admin_client, **build_range(patrol_start_at.date()))

    assert (row["patrolCount"], row["coveragePercent"], row["onTimePercent"]) == (1, None, None)


def test_route_edit_leaves_past_coverage_unchanged(
    admin_client, staff_client, assignments, route, checkpoints
):
    record_patrol(staff_client, assignments[0], checkpoints[:3])
    expected_report = get_report(admin_client, "efficiency")

    update = {"checkpointIds": [checkpoints[0]["id"]], "expectedMinutes": 5}
    read_json(admin_client.patch(f"/routes/{route['id']}", json=update))

    assert get_report(admin_client, "efficiency") == expected_report


def test_late_upload_corrects_the_missed_count(admin_client, staff_client, assignments):
    assert get_only_row(admin_client)["missedCount"] == 2

    record_patrol(staff_client, assignments[0])

    assert get_only_row(admin_client)["missedCount"] == 1


def test_cancelled_assignment_is_not_missed(admin_client, assignments):
    admin_client.delete(f"/assignments/{assignments[0]['id']}")

    assert get_only_row(admin_client)["missedCount"] == 1


def test_distance_is_the_sum_of_the_patrols(admin_client, staff_client, assignments, checkpoints):
    for assignment in assignments:
        record_patrol(staff_client, assignment, checkpoints[3:])

    assert get_only_row(admin_client)["distanceM"] == 2 * 160


def test_incidents_are_counted_by_severity(admin_client, staff_client):
    for severity in ("low", "high", "low"):
        body = build_incident(severity=severity, createdAt=build_time(9))
        staff_client.create_record("/incidents", body)

    counts = get_only_row(admin_client)["incidentCounts"]

    assert counts == {"low": 2, "medium": 0, "high": 1, "critical": 0}


def test_issue_raised_by_an_admin_adds_no_row(admin_client):
    issue = admin_client.create_record("/issues", build_issue())
    today = datetime.fromisoformat(issue["createdAt"]).date()

    assert get_report(admin_client, "efficiency", **build_range(today))["rows"] == []


def test_most_missed_checkpoints_count_invalid_attempts_as_missed(
    admin_client, staff_client, assignments, checkpoints
):
    record_patrol(staff_client, assignments[0], checkpoints[:3])
    patrol = record_patrol(staff_client, assignments[1], checkpoints[:2])
    post_visit(staff_client, patrol, checkpoints[3], build_time(11, 9), qrToken="wrong")

    missed = get_report(admin_client, "efficiency")["mostMissedCheckpoints"]

    assert [(item["name"], item["missedCount"]) for item in missed] == [
        ("Post 80", 2),
        ("Post 40", 1),
    ]


def test_previous_totals_cover_the_days_before_the_range(admin_client, staff_client, assignments):
    record_patrol(staff_client, assignments[0])
    next_range = build_range(REPORT_DATE + timedelta(days=2), day_count=2)

    previous_totals = get_report(admin_client, "efficiency", **next_range)["previousTotals"]

    assert previous_totals == get_report(admin_client, "efficiency")["totals"]


def test_days_follow_local_midnight_across_a_clock_change(client_factory):
    admin_client = client_factory.create_company_admin("Europe/Berlin")
    staff_client = client_factory.create_user(admin_client)
    admin_client.create_record("/zones", build_zone())
    midnight = datetime(2025, 3, 31, tzinfo=ZoneInfo("Europe/Berlin"))
    record_shift(staff_client, midnight - timedelta(hours=1))
    post_patrol_start(staff_client, midnight)
    post_patrol_start(staff_client, midnight - timedelta(seconds=1))

    report = get_report(admin_client, "efficiency", **build_range(date(2025, 3, 29), day_count=3))

    assert [day["unratedCount"] for day in report["days"]] == [0, 1, 1]


def test_site_filter_omits_other_sites(admin_client, staff_client, assignments):
    record_patrol(staff_client, assignments[0])
    other_site = admin_client.create_record(
        "/zones", build_zone(center=offset_position(north_m=900))
    )

    assert get_report(admin_client, "efficiency", siteId=other_site["id"])["rows"] == []


def test_site_filter_keeps_the_figures_of_its_site(admin_client, staff_client, site, assignments):
    record_patrol(staff_client, assignments[0])

    assert get_only_row(admin_client, siteId=site["id"]) == get_only_row(admin_client)


def test_user_filter_omits_other_employees(admin_client, other_staff_client, route, assignments):
    assign_route(admin_client, other_staff_client, route, build_time(9))

    assert get_only_row(admin_client, userId=other_staff_client.user_id)["missedCount"] == 1


def test_percent_is_100_only_if_nothing_was_missed():
    assert compute_percent(9_999, 10_000) == 99.9
