from datetime import UTC, datetime

import pytest

from tests.support.builders import build_fix, get_past_time, offset_position, offset_time
from tests.support.captures import post_check_in, post_patrol_start
from tests.support.clients import read_error, read_json

pytestmark = pytest.mark.usefixtures("site")


def read_flags(response):
    return read_json(response, 201)["flags"]


def move_site(admin_client, site):
    body = {"center": offset_position(north_m=1000)}
    read_json(admin_client.patch(f"/zones/{site['id']}", json=body))


@pytest.mark.parametrize(("north_m", "expected_flags"), [(85, []), (95, ["borderline"])])
def test_fix_inside_by_less_than_its_accuracy_is_borderline(
    staff_client, check_in_at, north_m, expected_flags
):
    response = post_check_in(staff_client, check_in_at, **build_fix(north_m, accuracy_m=10))

    assert read_flags(response) == expected_flags


@pytest.mark.parametrize(("mocked", "expected_flags"), [(False, []), (True, ["mockLocation"])])
def test_admin_sees_a_mocked_fix(admin_client, staff_client, check_in_at, mocked, expected_flags):
    post_check_in(staff_client, check_in_at, mocked=mocked)

    assert admin_client.list_items("/attendance")[0]["flags"] == expected_flags


def test_slow_clock_is_flagged(staff_client):
    device_time = get_past_time(minutes=40)
    staff_client.headers["X-Device-Time"] = device_time.isoformat()

    assert read_flags(post_check_in(staff_client, device_time)) == ["clockSkew"]


def test_late_upload_from_a_correct_clock_is_not_flagged(staff_client):
    staff_client.headers["X-Device-Time"] = datetime.now(UTC).isoformat()

    assert read_flags(post_check_in(staff_client, get_past_time(minutes=40))) == []


def test_capture_validated_by_a_replaced_revision_is_flagged(admin_client, staff_client, site):
    snapshot_at = staff_client.get_json("/sync/snapshot")["snapshotAt"]
    move_site(admin_client, site)

    response = post_check_in(staff_client, datetime.now(UTC), snapshotAt=snapshot_at)

    assert read_flags(response) == ["staleConfiguration"]


def test_capture_made_before_an_edit_is_not_flagged(admin_client, staff_client, site, check_in_at):
    move_site(admin_client, site)

    assert read_flags(post_check_in(staff_client, check_in_at)) == []


def test_snapshot_older_than_7_days_is_ignored(admin_client, staff_client, site):
    move_site(admin_client, site)

    response = post_check_in(staff_client, datetime.now(UTC), snapshotAt=get_past_time(days=8))

    assert read_error(response) == (422, "outside_zone")


@pytest.mark.parametrize(("minutes_early", "expected_flags"), [(15, []), (16, ["earlyStart"])])
def test_start_more_than_15_minutes_early_is_flagged(
    staff_client, assignment, patrol_start_at, minutes_early, expected_flags
):
    started_at = offset_time(patrol_start_at, minutes=-minutes_early)
    post_check_in(staff_client, started_at)

    response = post_patrol_start(staff_client, started_at, assignmentId=assignment["id"])

    assert read_flags(response) == expected_flags
