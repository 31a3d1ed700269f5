from hashlib import sha256

from tests.support.builders import build_path, get_past_time, parse_time
from tests.support.captures import (
    post_check_in,
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_points,
    post_visit,
)
from tests.support.clients import read_json


def get_snapshot(client):
    return client.get_json("/sync/snapshot")


def revalidate_snapshot(client, previous_response):
    headers = {"If-None-Match": previous_response.headers["ETag"]}
    return client.get("/sync/snapshot", headers=headers)


def test_snapshot_holds_the_assignment_with_its_route(staff_client, assignment, route):
    snapshot = get_snapshot(staff_client)

    assert [item["id"] for item in snapshot["assignments"]] == [assignment["id"]]
    assert snapshot["routes"][0]["checkpointIds"] == route["checkpointIds"]


def test_snapshot_holds_token_hashes_instead_of_tokens(staff_client, assignment, checkpoints):
    qr_token = checkpoints[0]["qrToken"]

    content = staff_client.get("/sync/snapshot").text

    assert qr_token not in content
    assert sha256(qr_token.encode()).hexdigest() in content


def test_snapshot_omits_other_users_assignments(other_staff_client, assignment):
    assert get_snapshot(other_staff_client)["assignments"] == []


def test_snapshot_omits_a_cancelled_assignment(admin_client, staff_client, assignment):
    admin_client.delete(f"/assignments/{assignment['id']}")

    assert get_snapshot(staff_client)["assignments"] == []


def test_route_omits_an_archived_checkpoint(admin_client, staff_client, assignment, checkpoints):
    admin_client.delete(f"/checkpoints/{checkpoints[0]['id']}")

    assert get_snapshot(staff_client)["routes"][0]["checkpointIds"] == [checkpoints[1]["id"]]


def test_snapshot_holds_the_open_shift(staff_client, shift):
    assert get_snapshot(staff_client)["openShift"]["id"] == shift["id"]


def test_snapshot_holds_the_active_patrols_visits(staff_client, patrol, checkpoints):
    post_visit(staff_client, patrol, checkpoints[1], get_past_time(minutes=1))

    [visit] = get_snapshot(staff_client)["activePatrol"]["validVisits"]

    assert visit["checkpointId"] == checkpoints[1]["id"]


def test_snapshot_omits_an_ended_patrol(staff_client, patrol):
    post_patrol_end(staff_client, patrol, get_past_time(minutes=1))

    assert get_snapshot(staff_client)["activePatrol"] is None


def test_snapshot_omits_an_unended_patrol_that_a_later_one_follows(staff_client, shift):
    later_patrol = post_patrol_start(staff_client, get_past_time(minutes=2)).json()
    post_patrol_end(staff_client, later_patrol, get_past_time(minutes=1))

    read_json(post_patrol_start(staff_client, get_past_time(minutes=10)), 201)

    assert get_snapshot(staff_client)["activePatrol"] is None


def test_new_points_leave_the_snapshot_unchanged(staff_client, patrol, patrol_start_at):
    first_response = staff_client.get("/sync/snapshot")
    post_points(staff_client, build_path(patrol_start_at, [30, 60]))

    response = revalidate_snapshot(staff_client, first_response)

    assert (response.status_code, response.content) == (304, b"")


def test_unchanged_snapshot_gets_a_new_time(staff_client):
    first_response = staff_client.get("/sync/snapshot")

    response = revalidate_snapshot(staff_client, first_response)

    first_snapshot_at = parse_time(first_response.json()["snapshotAt"])
    assert parse_time(response.headers["X-Snapshot-At"]) > first_snapshot_at


def test_edit_changes_the_snapshot(admin_client, staff_client, site):
    first_response = staff_client.get("/sync/snapshot")
    admin_client.patch(f"/zones/{site['id']}", json={"name": "Renamed"})

    response = revalidate_snapshot(staff_client, first_response)

    assert response.json()["zones"][0]["name"] == "Renamed"


def test_snapshot_holds_a_shift_that_ended_without_a_check_out(staff_client, site):
    check_in = post_check_in(staff_client, get_past_time(hours=17)).json()

    assert get_snapshot(staff_client)["expiredShift"]["id"] == check_in["id"]


def test_late_check_out_removes_the_expired_shift_from_the_snapshot(staff_client, site):
    post_check_in(staff_client, get_past_time(hours=17))

    post_check_out(staff_client, get_past_time(minutes=1))

    assert get_snapshot(staff_client)["expiredShift"] is None
