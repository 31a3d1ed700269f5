from concurrent.futures import ThreadPoolExecutor

import pytest

from beatline.patrols.alerts import raise_missed_patrol_alerts
from tests.support.builders import get_past_time
from tests.support.captures import post_patrol_start
from tests.support.privacy import delete_user
from tests.support.shifts import assign_route


@pytest.fixture
def check_in_at():
    """The window of `assignment` then ended 20 minutes ago."""
    return get_past_time(minutes=90).replace(microsecond=0)


def list_alerts(admin_client):
    return admin_client.list_items("/alerts", type="missedPatrol")


def scan_for_alerts(database, admin_client):
    raise_missed_patrol_alerts(database, admin_client.company.id)
    return list_alerts(admin_client)


def test_missed_assignment_raises_an_alert_dated_by_its_end(database, admin_client, assignment):
    [alert] = scan_for_alerts(database, admin_client)

    assert (alert["assignmentId"], alert["at"]) == (assignment["id"], assignment["endsAt"])


def test_concurrent_scans_raise_one_alert(database, admin_client, assignment):
    with ThreadPoolExecutor() as executor:
        results = executor.map(lambda _: scan_for_alerts(database, admin_client), range(4))

    assert [len(alerts) for alerts in results] == [1, 1, 1, 1]


@pytest.mark.parametrize(("end_age_hours", "expected_count"), [(-0.1, 0), (47, 1), (49, 0)])
def test_only_a_window_that_ended_in_the_last_48_hours_raises_an_alert(
    database, admin_client, staff_client, route, end_age_hours, expected_count
):
    assign_route(admin_client, staff_client, route, get_past_time(hours=1 + end_age_hours))

    assert len(scan_for_alerts(database, admin_client)) == expected_count


def test_started_assignment_raises_no_alert(database, admin_client, patrol):
    assert scan_for_alerts(database, admin_client) == []


def test_cancelled_assignment_raises_no_alert(database, admin_client, assignment):
    admin_client.delete(f"/assignments/{assignment['id']}")

    assert scan_for_alerts(database, admin_client) == []


def test_deleted_user_gets_no_alert(database, admin_client, staff_client, assignment):
    delete_user(admin_client, staff_client)

    assert scan_for_alerts(database, admin_client) == []


def test_late_upload_of_a_punctual_start_withdraws_the_alert(
    database, admin_client, staff_client, shift, assignment, patrol_start_at
):
    assert scan_for_alerts(database, admin_client)

    post_patrol_start(staff_client, patrol_start_at, assignmentId=assignment["id"])

    assert list_alerts(admin_client) == []


def test_start_after_the_window_keeps_the_alert(
    database, admin_client, staff_client, shift, assignment
):
    [alert] = scan_for_alerts(database, admin_client)

    post_patrol_start(staff_client, get_past_time(minutes=5), assignmentId=assignment["id"])

    assert list_alerts(admin_client) == [alert]


def test_cancellation_withdraws_the_alert(database, admin_client, assignment):
    assert scan_for_alerts(database, admin_client)

    admin_client.delete(f"/assignments/{assignment['id']}")

    assert list_alerts(admin_client) == []
