import pytest

from tests.support.builders import build_assignment, get_past_time, offset_time
from tests.support.captures import (
    post_patrol_end,
    post_patrol_start,
)
from tests.support.clients import read_json
from tests.support.schedules import get_assignment_status


@pytest.fixture
def check_in_at():
    return get_past_time(hours=4).replace(microsecond=0)


def test_assignment_is_pending_until_its_window_ends(admin_client, staff_client, route):
    body = build_assignment(route, staff_client.user_id, get_past_time(minutes=30))

    assert admin_client.create_record("/assignments", body)["status"] == "pending"


def test_assignment_with_a_running_patrol_is_in_progress(admin_client, staff_client, route, shift):
    body = build_assignment(route, staff_client.user_id, get_past_time(minutes=30))
    assignment = admin_client.create_record("/assignments", body)

    post_patrol_start(staff_client, get_past_time(minutes=5), assignmentId=assignment["id"])

    assert get_assignment_status(admin_client, assignment) == "inProgress"


def test_assignment_without_a_patrol_is_missed_after_its_window(assignment):
    assert assignment["status"] == "missed"


def test_late_upload_of_a_punctual_patrol_is_done(staff_client, shift, assignment, patrol_start_at):
    started_at = offset_time(patrol_start_at, minutes=10)

    patrol = post_patrol_start(staff_client, started_at, assignmentId=assignment["id"]).json()
    post_patrol_end(staff_client, patrol, offset_time(started_at, minutes=30))

    assert get_assignment_status(staff_client, assignment) == "done"


def test_start_after_the_window_leaves_the_assignment_missed(staff_client, shift, assignment):
    post_patrol_start(staff_client, get_past_time(minutes=5), assignmentId=assignment["id"])

    assert get_assignment_status(staff_client, assignment) == "missed"


def test_cancelled_assignment_is_never_missed(admin_client, assignment):
    admin_client.delete(f"/assignments/{assignment['id']}")

    assert get_assignment_status(admin_client, assignment) == "cancelled"


def test_cancelled_assignment_takes_its_offline_patrol(
    admin_client, staff_client, shift, assignment, patrol_start_at
):
    admin_client.delete(f"/assignments/{assignment['id']}")

    response = post_patrol_start(staff_client, patrol_start_at, assignmentId=assignment["id"])

    assert read_json(response, 201)["assignmentId"] == assignment["id"]
