from datetime import UTC, datetime

import pytest

from tests.support.builders import build_checkpoint, build_fix, get_past_time, offset_time
from tests.support.captures import post_patrol_end, post_visit
from tests.support.clients import read_json


@pytest.fixture
def checkpoint(checkpoints):
    return checkpoints[0]


@pytest.fixture
def visit_at(patrol_start_at):
    return offset_time(patrol_start_at, minutes=5)


def test_scan_at_the_checkpoint_is_valid(staff_client, patrol, checkpoint, visit_at):
    visit = read_json(post_visit(staff_client, patrol, checkpoint, visit_at), 201)

    assert (visit["valid"], visit["flags"]) == (True, [])


def test_only_valid_visits_are_counted(staff_client, patrol, checkpoints, visit_at):
    post_visit(staff_client, patrol, checkpoints[0], visit_at)
    post_visit(staff_client, patrol, checkpoints[1], get_past_time(minutes=1), qrToken="other")

    assert staff_client.get_json(f"/patrols/{patrol['id']}")["visitedCount"] == 1


def test_admin_sees_a_distant_scan_as_invalid(
    admin_client, staff_client, patrol, checkpoint, visit_at
):
    post_visit(staff_client, patrol, checkpoint, visit_at, **build_fix(540))

    [visit] = admin_client.list_items("/checkpoint-visits", patrolId=patrol["id"])
    assert (visit["valid"], visit["invalidReason"]) == (False, "outside_radius")


def test_invalid_attempt_does_not_block_a_valid_visit(staff_client, patrol, checkpoint, visit_at):
    post_visit(staff_client, patrol, checkpoint, visit_at, qrToken="other")

    response = post_visit(staff_client, patrol, checkpoint, offset_time(visit_at, minutes=1))

    assert read_json(response, 201)["valid"] is True


def test_second_valid_visit_returns_the_first(staff_client, patrol, checkpoint, visit_at):
    first_visit = post_visit(staff_client, patrol, checkpoint, visit_at).json()

    response = post_visit(staff_client, patrol, checkpoint, offset_time(visit_at, minutes=1))

    assert read_json(response, 200) == first_visit


def test_earlier_dated_visit_replaces_a_later_one(staff_client, patrol, checkpoint, visit_at):
    post_visit(staff_client, patrol, checkpoint, offset_time(visit_at, minutes=1))

    earlier_visit = read_json(post_visit(staff_client, patrol, checkpoint, visit_at), 201)

    assert staff_client.list_items("/checkpoint-visits") == [earlier_visit]


def test_checkpoint_of_another_route_is_invalid(admin_client, staff_client, patrol, visit_at):
    other_checkpoint = admin_client.create_record("/checkpoints", build_checkpoint())

    response = post_visit(staff_client, patrol, other_checkpoint, visit_at)

    assert response.json()["invalidReason"] == "not_on_route"


def test_visit_before_the_start_is_invalid(staff_client, patrol, checkpoint, patrol_start_at):
    at = offset_time(patrol_start_at, seconds=-1)

    response = post_visit(staff_client, patrol, checkpoint, at)

    assert response.json()["invalidReason"] == "outside_patrol"


def test_late_end_invalidates_a_later_visit(staff_client, patrol, checkpoint, visit_at):
    post_visit(staff_client, patrol, checkpoint, visit_at)

    post_patrol_end(staff_client, patrol, offset_time(visit_at, minutes=-1))

    assert staff_client.list_items("/checkpoint-visits")[0]["invalidReason"] == "outside_patrol"


def test_qr_only_visit_is_flagged(admin_client, staff_client, patrol, checkpoint):
    admin_client.patch(f"/checkpoints/{checkpoint['id']}", json={"verificationMode": "qrOnly"})

    visit = post_visit(staff_client, patrol, checkpoint, datetime.now(UTC)).json()

    assert (visit["valid"], visit["flags"]) == (True, ["noGpsCheck"])


def test_rotated_token_no_longer_matches(admin_client, staff_client, patrol, checkpoint):
    admin_client.post(f"/checkpoints/{checkpoint['id']}/rotate-token")

    response = post_visit(staff_client, patrol, checkpoint, datetime.now(UTC))

    assert response.json()["invalidReason"] == "token_mismatch"


def test_offline_phone_is_judged_by_the_token_it_held(
    admin_client, staff_client, patrol, checkpoint
):
    snapshot_at = staff_client.get_json("/sync/snapshot")["snapshotAt"]
    admin_client.post(f"/checkpoints/{checkpoint['id']}/rotate-token")

    at = datetime.now(UTC)
    visit = post_visit(staff_client, patrol, checkpoint, at, snapshotAt=snapshot_at).json()

    assert (visit["valid"], visit["flags"]) == (True, ["staleConfiguration"])
