from datetime import UTC, datetime

import pytest

from tests.support.builders import build_path, build_point, get_future_time, get_past_time
from tests.support.captures import post_check_in, post_check_out, post_patrol_start, post_points


def get_live_latitude(admin_client):
    [staff_member] = admin_client.list_items("/live/staff")
    return staff_member["lat"]


def test_user_on_patrol_is_listed_with_the_patrol(admin_client, staff_client, patrol):
    [staff_member] = admin_client.list_items("/live/staff")

    assert staff_member["userId"] == staff_client.user_id
    assert staff_member["patrolId"] == patrol["id"]


def test_user_without_a_patrol_is_listed_with_the_shift(admin_client, shift):
    [staff_member] = admin_client.list_items("/live/staff")

    assert (staff_member["shift"]["checkInAt"], staff_member["patrol"]) == (shift["at"], None)


def test_route_name_stays_text(admin_client, route, patrol):
    name = 'Kapı "B" \\ 𠮷'
    admin_client.patch(f"/routes/{route['id']}", json={"name": name})

    [staff_member] = admin_client.list_items("/live/staff")

    assert staff_member["patrol"]["routeName"] == name


def test_patrol_dated_in_the_future_replaces_the_running_one(admin_client, staff_client, shift):
    later_patrol = post_patrol_start(staff_client, get_future_time(hours=1)).json()
    post_patrol_start(staff_client, get_past_time(minutes=5))

    [staff_member] = admin_client.list_items("/live/staff")

    assert staff_member["patrolId"] == later_patrol["id"]


def test_checked_out_user_is_not_listed(admin_client, staff_client, shift):
    post_check_out(staff_client, datetime.now(UTC))

    assert admin_client.list_items("/live/staff") == []


def test_user_is_not_listed_after_the_maximum_shift_length(admin_client, staff_client, site):
    post_check_in(staff_client, get_past_time(hours=17))

    assert admin_client.list_items("/live/staff") == []


def test_late_batch_does_not_move_the_position_back(admin_client, staff_client, shift, check_in_at):
    earlier_point, later_point = build_path(check_in_at, [10, 20])
    post_points(staff_client, [later_point])

    post_points(staff_client, [earlier_point])

    assert get_live_latitude(admin_client) == later_point["lat"]


@pytest.mark.parametrize("hours_ahead", [2, 365 * 24])
def test_future_fix_does_not_freeze_the_position(admin_client, staff_client, shift, hours_ahead):
    post_points(staff_client, [build_point(get_future_time(hours=hours_ahead), north_m=10)])
    current_point = build_point(datetime.now(UTC), north_m=20)

    post_points(staff_client, [current_point])

    assert get_live_latitude(admin_client) == current_point["lat"]
