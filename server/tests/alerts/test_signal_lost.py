"""`shift` has one fix, which is an hour old."""

from datetime import timedelta

import pytest

from beatline.tracking.signal_alerts import raise_signal_lost_alerts
from benchmarks.query_log import record_queries
from tests.support.builders import (
    build_point,
    get_future_time,
    get_past_time,
    offset_time,
    parse_time,
)
from tests.support.captures import post_check_in, post_check_out, post_points


def list_alerts(admin_client):
    return admin_client.list_items("/alerts", type="signalLost")


def scan_for_alerts(database, admin_client):
    raise_signal_lost_alerts(database, admin_client.company.id)
    return list_alerts(admin_client)


def post_points_by_age(client, ages_minutes):
    post_points(client, [build_point(get_past_time(minutes=age)) for age in ages_minutes])


def check_in_with_clock_error(client, error_minutes):
    device_time = get_future_time(minutes=error_minutes)
    client.headers["X-Device-Time"] = device_time.isoformat()
    post_check_in(client, device_time)


@pytest.fixture
def alert(database, admin_client, shift, clock):
    clock.shift(timedelta(minutes=1))
    [alert] = scan_for_alerts(database, admin_client)
    return alert


def test_alert_is_dated_15_minutes_after_the_last_fix(alert, check_in_at):
    assert parse_time(alert["at"]) == offset_time(check_in_at, minutes=15)


def test_one_gap_raises_one_alert(database, admin_client, alert, clock):
    clock.shift(timedelta(hours=1))

    assert scan_for_alerts(database, admin_client) == [alert]


def test_gap_of_14_minutes_raises_no_alert(database, admin_client, staff_client, shift, clock):
    post_points_by_age(staff_client, [0])
    clock.shift(timedelta(minutes=14))

    assert scan_for_alerts(database, admin_client) == []


def test_gap_below_the_companys_setting_raises_no_alert(database, admin_client, shift, clock):
    admin_client.patch("/company", json={"signalLostMinutes": 90})
    clock.shift(timedelta(minutes=1))

    assert scan_for_alerts(database, admin_client) == []


def test_user_off_duty_raises_no_alert(database, admin_client, staff_client, shift, clock):
    post_check_out(staff_client, get_past_time(minutes=30))
    clock.shift(timedelta(minutes=1))

    assert scan_for_alerts(database, admin_client) == []


def test_phone_that_is_still_uploading_raises_no_alert(database, admin_client, shift):
    assert scan_for_alerts(database, admin_client) == []


def test_slow_clock_raises_no_alert(database, admin_client, staff_client, site, clock):
    check_in_with_clock_error(staff_client, error_minutes=-40)
    clock.shift(timedelta(minutes=1))

    assert scan_for_alerts(database, admin_client) == []


@pytest.mark.parametrize("error_minutes", [-40, 40])
def test_gap_of_a_phone_with_a_wrong_clock_raises_one_alert(
    database, admin_client, staff_client, site, clock, error_minutes
):
    check_in_with_clock_error(staff_client, error_minutes)
    clock.shift(timedelta(minutes=16))
    scan_for_alerts(database, admin_client)

    assert len(scan_for_alerts(database, admin_client)) == 1


def test_late_points_that_fill_the_gap_withdraw_the_alert(admin_client, staff_client, alert):
    post_points_by_age(staff_client, range(60))

    assert list_alerts(admin_client) == []


def test_points_out_of_order_withdraw_the_alert(admin_client, staff_client, alert):
    post_points_by_age(staff_client, [0])

    post_points_by_age(staff_client, range(1, 60))

    assert list_alerts(admin_client) == []


def test_late_check_out_withdraws_the_alert(admin_client, staff_client, alert, check_in_at):
    post_check_out(staff_client, offset_time(check_in_at, minutes=10))

    assert list_alerts(admin_client) == []


def test_fix_after_the_gap_keeps_the_alert(admin_client, staff_client, alert):
    post_points_by_age(staff_client, [0])

    assert list_alerts(admin_client) == [alert]


def test_shortened_gap_raises_no_second_alert(database, admin_client, staff_client, alert, clock):
    post_points_by_age(staff_client, [58])
    clock.shift(timedelta(minutes=1))

    assert scan_for_alerts(database, admin_client) == [alert]


def test_second_gap_raises_a_second_alert(database, admin_client, staff_client, alert, clock):
    post_points_by_age(staff_client, [0])
    clock.shift(timedelta(minutes=16))

    assert len(scan_for_alerts(database, admin_client)) == 2


def test_in_order_ingest_after_a_gap_reads_no_alerts(staff_client, alert):
    post_points_by_age(staff_client, [1])

    with record_queries() as statements:
        post_points_by_age(staff_client, [0])

    assert "INSERT INTO location_points" in "".join(statements)
    assert "FROM alerts" not in "".join(statements)
