from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.builders import build_zone
from tests.support.reports import REPORT_DATE, build_range, build_time, get_report
from tests.support.shifts import record_shift

pytestmark = pytest.mark.usefixtures("site")


def test_night_shift_is_one_row_on_its_first_date(admin_client, staff_client):
    record_shift(staff_client, build_time(18, 30), build_time(7, 10, day_offset=1))

    [row] = get_report(admin_client, "timesheets", **build_range(day_count=2))["rows"]

    assert (row["date"], row["durationMinutes"]) == (str(REPORT_DATE), 12 * 60 + 40)


@pytest.mark.parametrize(
    ("start_date", "expected_hours"), [(date(2026, 3, 28), 11), (date(2026, 10, 24), 13)]
)
def test_shift_across_a_clock_change_counts_elapsed_hours(
    client_factory, start_date, expected_hours
):
    admin_client = client_factory.create_company_admin("Europe/Berlin")
    admin_client.create_record("/zones", build_zone())
    timezone = ZoneInfo("Europe/Berlin")
    record_shift(
        client_factory.create_user(admin_client),
        datetime.combine(start_date, time(19), timezone),
        datetime.combine(start_date + timedelta(days=1), time(7), timezone),
    )

    [row] = get_report(admin_client, "timesheets", **build_range(start_date))["rows"]

    assert row["durationMinutes"] == expected_hours * 60


def test_shift_without_a_check_out_is_flagged_and_counts_no_hours(admin_client, staff_client):
    record_shift(staff_client, build_time(19))
    record_shift(staff_client, build_time(18, 55, day_offset=1), build_time(23, 55, day_offset=1))

    report = get_report(admin_client, "timesheets", **build_range(day_count=2))

    first_row = report["rows"][0]
    assert (first_row["flags"], first_row["durationMinutes"]) == (["missingCheckOut"], None)
    assert report["totals"]["durationMinutes"] == 5 * 60


def test_open_shift_counts_no_hours_and_needs_no_attention(admin_client, shift, check_in_at):
    [row] = get_report(admin_client, "timesheets", **build_range(check_in_at.date()))["rows"]

    assert (row["status"], row["durationMinutes"], row["needsAttention"]) == ("open", None, False)


def test_check_out_after_the_maximum_length_counts_but_needs_attention(admin_client, staff_client):
    record_shift(staff_client, build_time(8), build_time(7, day_offset=1))

    [row] = get_report(admin_client, "timesheets")["rows"]

    assert (row["durationMinutes"], row["needsAttention"]) == (23 * 60, True)


@pytest.mark.parametrize(
    ("duration_hours", "new_max_hours", "expected_status"),
    [(12, 8, "complete"), (20, 24, "overlong")],
)
def test_new_maximum_length_leaves_a_past_shift_unchanged(
    admin_client, staff_client, duration_hours, new_max_hours, expected_status
):
    record_shift(staff_client, build_time(0), build_time(duration_hours))

    admin_client.patch("/company", json={"maxShiftHours": new_max_hours})

    assert get_report(admin_client, "timesheets")["rows"][0]["status"] == expected_status


def test_duration_is_the_difference_of_the_times_as_shown(admin_client, staff_client):
    record_shift(staff_client, build_time(8, 0, 50), build_time(16, 0, 10))

    assert get_report(admin_client, "timesheets")["rows"][0]["durationMinutes"] == 8 * 60


def test_totals_are_the_sums_of_the_rows(admin_client, staff_client, other_staff_client):
    record_shift(staff_client, build_time(1), build_time(2, 0, 40))
    record_shift(staff_client, build_time(3), build_time(4, 0, 40))
    record_shift(other_staff_client, build_time(1), build_time(1, 30, 40))

    report = get_report(admin_client, "timesheets")

    assert [totals["durationMinutes"] for totals in report["employeeTotals"]] == [120, 30]
    assert report["totals"]["durationMinutes"] == 150


@pytest.mark.parametrize("params", [{"flag": "mockLocation"}, {"needsAttention": True}])
def test_row_filter_also_limits_the_totals(admin_client, staff_client, params):
    flagged_shift = record_shift(staff_client, build_time(1), build_time(2), mocked=True)
    record_shift(staff_client, build_time(3), build_time(9))

    report = get_report(admin_client, "timesheets", **params)

    assert [row["shiftId"] for row in report["rows"]] == [flagged_shift["id"]]
    assert report["totals"]["durationMinutes"] == 60
