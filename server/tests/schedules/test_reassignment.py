from tests.support.builders import generate_id
from tests.support.captures import post_patrol_start
from tests.support.clients import read_error, read_json
from tests.support.schedules import get_assignment_status, post_reassignment


def test_replacement_has_the_same_window(admin_client, other_staff_client, future_assignment):
    response = post_reassignment(admin_client, future_assignment, other_staff_client.user_id)

    replacement = read_json(response, 201)
    assert replacement == future_assignment | {
        "id": replacement["id"],
        "userId": other_staff_client.user_id,
        "userName": "Omar Other",
    }


def test_original_is_cancelled(admin_client, staff_client, other_staff_client, future_assignment):
    post_reassignment(admin_client, future_assignment, other_staff_client.user_id)

    assert get_assignment_status(staff_client, future_assignment) == "cancelled"


def test_original_still_takes_its_offline_patrol(
    admin_client, staff_client, other_staff_client, future_assignment, shift, patrol_start_at
):
    post_reassignment(admin_client, future_assignment, other_staff_client.user_id)

    post_patrol_start(staff_client, patrol_start_at, assignmentId=future_assignment["id"])

    assert get_assignment_status(admin_client, future_assignment) == "inProgress"


def test_replay_returns_the_replacement(admin_client, other_staff_client, future_assignment):
    arguments = (admin_client, future_assignment, other_staff_client.user_id, generate_id())
    replacement = read_json(post_reassignment(*arguments), 201)

    assert read_json(post_reassignment(*arguments), 200) == replacement


def test_started_assignment_is_rejected(admin_client, other_staff_client, assignment, patrol):
    response = post_reassignment(admin_client, assignment, other_staff_client.user_id)

    assert read_error(response) == (409, "assignment_not_pending")


def test_same_user_is_rejected(admin_client, staff_client, future_assignment):
    response = post_reassignment(admin_client, future_assignment, staff_client.user_id)

    assert list(read_json(response, 422)["fields"]) == ["userId"]
