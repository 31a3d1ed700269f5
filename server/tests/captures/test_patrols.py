import pytest

from tests.support.builders import build_fix, build_path, build_zone, offset_time
from tests.support.captures import (
    post_check_in,
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_points,
)
from tests.support.clients import read_error, read_json


def test_started_patrol_is_active(patrol):
    assert (patrol["status"], patrol["checkpointCount"]) == ("active", 2)


def test_patrol_needs_a_shift(staff_client, patrol_start_at):
    assert read_error(post_patrol_start(staff_client, patrol_start_at)) == (409, "not_checked_in")


def test_patrol_without_assignment_takes_the_shifts_site(staff_client, shift, patrol_start_at):
    patrol = read_json(post_patrol_start(staff_client, patrol_start_at), 201)

    assert (patrol["siteId"], patrol["routeId"]) == (shift["zoneId"], None)


def test_second_running_patrol_is_rejected(staff_client, patrol, patrol_start_at):
    response = post_patrol_start(staff_client, offset_time(patrol_start_at, minutes=5))

    assert read_error(response) == (409, "patrol_active")


def test_assignment_takes_one_patrol(staff_client, patrol, assignment, patrol_start_at):
    ended_at = offset_time(patrol_start_at, minutes=5)
    post_patrol_end(staff_client, patrol, ended_at)

    response = post_patrol_start(staff_client, ended_at, assignmentId=assignment["id"])

    assert read_error(response) == (409, "assignment_used")


def test_another_users_assignment_is_not_found(other_staff_client, assignment, check_in_at):
    post_check_in(other_staff_client, check_in_at)

    response = post_patrol_start(other_staff_client, check_in_at, assignmentId=assignment["id"])

    assert read_error(response) == (404, "not_found")


def test_ended_patrol_is_completed(staff_client, patrol, patrol_start_at):
    response = post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, minutes=40))

    assert read_json(response)["status"] == "completed"


def test_replayed_end_changes_nothing(staff_client, patrol, patrol_start_at):
    first_response = post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, minutes=5))

    response = post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, minutes=9))

    assert read_json(response) == first_response.json()


def test_end_before_start_is_rejected(staff_client, patrol, patrol_start_at):
    response = post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, seconds=-1))

    assert read_error(response) == (422, "validation_error")


def test_end_uploaded_after_the_check_out_completes(staff_client, patrol, patrol_start_at):
    post_check_out(staff_client, offset_time(patrol_start_at, minutes=30))

    response = post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, minutes=29))

    assert read_json(response)["status"] == "completed"


def test_patrol_keeps_the_route_it_started_with(admin_client, patrol, route, checkpoints):
    admin_client.patch(f"/routes/{route['id']}", json={"checkpointIds": [checkpoints[1]["id"]]})

    detail = admin_client.get_json(f"/patrols/{patrol['id']}")

    assert [checkpoint["id"] for checkpoint in detail["checkpoints"]] == route["checkpointIds"]


def test_late_upload_keeps_the_site_that_the_route_had(
    admin_client, staff_client, shift, assignment, patrol_start_at
):
    other_site = admin_client.create_record("/zones", build_zone(radiusM=500))
    admin_client.patch(f"/routes/{assignment['routeId']}", json={"siteId": other_site["id"]})

    response = post_patrol_start(staff_client, patrol_start_at, assignmentId=assignment["id"])

    assert read_json(response, 201)["siteId"] == assignment["siteId"]


@pytest.mark.parametrize("batch_order", [(0, 1, 2), (2, 0, 1), (1, 1, 2, 0)])
def test_distance_does_not_depend_on_batch_order(
    staff_client, patrol, patrol_start_at, batch_order
):
    points = build_path(patrol_start_at, [30, 60, 90, 60, 30, 0])

    for index in batch_order:
        post_points(staff_client, points[2 * index : 2 * index + 2])

    assert staff_client.get_json(f"/patrols/{patrol['id']}")["distanceM"] == pytest.approx(180)


def test_points_uploaded_before_the_start_add_distance(staff_client, shift, patrol_start_at):
    post_points(staff_client, build_path(patrol_start_at, [30, 60]))

    patrol = read_json(post_patrol_start(staff_client, patrol_start_at), 201)

    assert patrol["distanceM"] == pytest.approx(60)


def test_points_after_the_end_add_no_distance(staff_client, patrol, patrol_start_at):
    post_points(staff_client, build_path(patrol_start_at, [30, 60, 90]))
    ended_at = offset_time(patrol_start_at, seconds=45)

    response = post_patrol_end(staff_client, patrol, ended_at, endLoc=build_fix(45))

    assert read_json(response)["distanceM"] == pytest.approx(45)
