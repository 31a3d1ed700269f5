"""One user's captures, delivered out of order by the outboxes of two phones."""

import pytest

from tests.support.builders import build_fix, build_path, build_zone, offset_position
from tests.support.captures import (
    post_check_in,
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_points,
)
from tests.support.clients import read_json
from tests.support.reports import build_time, get_report
from tests.support.shifts import list_point_times, record_shift

pytestmark = pytest.mark.usefixtures("site")


def record_late_break(client, **check_in_overrides):
    """Upload a check-out at 12:00 and a check-in at 13:00."""
    read_json(post_check_out(client, build_time(12)), 201)
    read_json(post_check_in(client, build_time(13), **check_in_overrides), 201)


def test_late_shift_keeps_the_first_point_of_the_next_shift(staff_client):
    record_shift(staff_client, build_time(12))
    record_shift(staff_client, build_time(8))
    earlier_point, later_point = build_path(build_time(8), [10, 20])
    post_points(staff_client, [later_point])
    post_points(staff_client, [earlier_point])

    post_check_out(staff_client, build_time(10))

    assert list_point_times(staff_client)[-1] == build_time(12)


def test_late_check_out_keeps_the_point_shared_with_the_next_shift(staff_client):
    record_shift(staff_client, build_time(8), build_time(12))
    record_shift(staff_client, build_time(12))

    post_check_out(staff_client, build_time(10))

    assert list_point_times(staff_client) == [build_time(8), build_time(10), build_time(12)]


def test_late_break_splits_a_closed_shift_into_two_paid_shifts(admin_client, staff_client):
    record_shift(staff_client, build_time(8), build_time(18))

    record_late_break(staff_client)

    rows = get_report(admin_client, "timesheets")["rows"]
    assert [row["durationMinutes"] for row in rows] == [4 * 60, 5 * 60]


def test_late_break_keeps_the_point_of_the_last_check_out(staff_client):
    record_shift(staff_client, build_time(8), build_time(18))

    record_late_break(staff_client)

    assert list_point_times(staff_client) == [build_time(hour) for hour in (8, 12, 13, 18)]


def test_check_out_after_a_late_break_takes_the_new_site(admin_client, staff_client):
    depot = admin_client.create_record("/zones", build_zone(center=offset_position(north_m=900)))
    record_shift(staff_client, build_time(8))
    post_check_out(staff_client, build_time(18), **build_fix(900))

    record_late_break(staff_client, **build_fix(900))

    check_out = staff_client.list_items("/attendance")[0]
    assert (check_out["zoneId"], check_out["insideZone"]) == (depot["id"], True)


def test_patrol_after_a_late_break_stays_completed(staff_client):
    record_shift(staff_client, build_time(8))
    patrol = post_patrol_start(staff_client, build_time(14)).json()
    post_patrol_end(staff_client, patrol, build_time(15))

    record_late_break(staff_client)

    assert staff_client.get_json(f"/patrols/{patrol['id']}")["status"] == "completed"
