"""`patrol` started 50 minutes ago and is due after 54 minutes."""

from datetime import timedelta

import pytest

from beatline.patrols.alerts import raise_overdue_patrol_alerts
from tests.support.builders import offset_time, parse_time
from tests.support.captures import post_check_out, post_patrol_end, post_patrol_start


def list_alerts(admin_client):
    return admin_client.list_items("/alerts", type="overduePatrol")


def scan_for_alerts(database, admin_client):
    raise_overdue_patrol_alerts(database, admin_client.company.id)
    return list_alerts(admin_client)


@pytest.fixture
def due_at(patrol_start_at):
    return offset_time(patrol_start_at, minutes=54)


@pytest.fixture
def alert(database, admin_client, patrol, clock):
    clock.shift(timedelta(minutes=10))
    [alert] = scan_for_alerts(database, admin_client)
    return alert


def test_overdue_patrol_raises_an_alert_dated_by_its_deadline(alert, patrol, due_at):
    assert (alert["patrolId"], parse_time(alert["at"])) == (patrol["id"], due_at)


def test_second_scan_raises_no_second_alert(database, admin_client, alert):
    assert scan_for_alerts(database, admin_client) == [alert]


def test_patrol_before_its_deadline_raises_no_alert(database, admin_client, patrol, clock):
    clock.shift(timedelta(minutes=3))

    assert scan_for_alerts(database, admin_client) == []


def test_patrol_that_ended_on_time_raises_no_alert(
    database, admin_client, staff_client, patrol, due_at, clock
):
    clock.shift(timedelta(minutes=10))
    post_patrol_end(staff_client, patrol, due_at)

    assert scan_for_alerts(database, admin_client) == []


@pytest.mark.parametrize(("upload_delay_hours", "expected_count"), [(12, 1), (49, 0)])
def test_overdue_patrol_raises_an_alert_if_uploaded_within_48_hours(
    database, admin_client, staff_client, patrol, due_at, clock, upload_delay_hours, expected_count
):
    clock.shift(timedelta(hours=upload_delay_hours))
    post_patrol_end(staff_client, patrol, offset_time(due_at, minutes=5))

    assert len(scan_for_alerts(database, admin_client)) == expected_count


def test_patrol_that_is_still_uploading_raises_no_alert(
    database, admin_client, staff_client, shift, assignment, patrol_start_at, clock
):
    clock.shift(timedelta(minutes=10))
    post_patrol_start(staff_client, patrol_start_at, assignmentId=assignment["id"])

    assert scan_for_alerts(database, admin_client) == []


def test_late_upload_of_a_punctual_end_withdraws_the_alert(
    admin_client, staff_client, patrol, alert, due_at
):
    post_patrol_end(staff_client, patrol, due_at)

    assert list_alerts(admin_client) == []


def test_late_upload_of_an_earlier_check_out_withdraws_the_alert(
    admin_client, staff_client, alert, due_at
):
    post_check_out(staff_client, offset_time(due_at, minutes=-10))

    assert list_alerts(admin_client) == []


def test_end_after_the_deadline_keeps_the_alert(admin_client, staff_client, patrol, alert, due_at):
    post_patrol_end(staff_client, patrol, offset_time(due_at, seconds=1))

    assert list_alerts(admin_client) == [alert]
