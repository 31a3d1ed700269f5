"""What the session of a deactivated user can still deliver."""

from datetime import UTC, datetime

from tests.support.builders import build_jpeg, build_point, offset_time
from tests.support.captures import post_check_in, post_check_out, post_patrol_end, post_points
from tests.support.clients import read_error, read_json
from tests.support.privacy import deactivate_user, reactivate_user


def test_earlier_capture_is_accepted_with_a_flag(admin_client, staff_client, site, check_in_at):
    deactivate_user(admin_client, staff_client)

    check_in = read_json(post_check_in(staff_client, check_in_at), 201)

    assert check_in["flags"] == ["receivedAfterDeactivation"]


def test_capture_from_a_session_after_reactivation_has_no_flag(
    client_factory, admin_client, staff_client, site, check_in_at
):
    deactivate_user(admin_client, staff_client)
    reactivate_user(admin_client, staff_client)
    new_client = client_factory.sign_in_user(staff_client.company, staff_client.user.id)

    check_in = read_json(post_check_in(new_client, check_in_at), 201)

    assert check_in["flags"] == []


def test_later_capture_is_refused(admin_client, staff_client, site):
    deactivate_user(admin_client, staff_client)

    response = post_check_in(staff_client, datetime.now(UTC))

    assert read_error(response) == (403, "account_inactive")


def test_later_capture_stays_refused_after_a_second_deactivation(admin_client, staff_client, site):
    deactivate_user(admin_client, staff_client)
    reactivate_user(admin_client, staff_client)
    captured_at = datetime.now(UTC)
    deactivate_user(admin_client, staff_client)

    response = post_check_in(staff_client, captured_at)

    assert read_error(response) == (403, "account_inactive")


def test_media_is_accepted(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    assert staff_client.upload_media("selfie", build_jpeg()).status_code == 201


def test_location_batch_keeps_its_earlier_points(admin_client, staff_client, shift, check_in_at):
    deactivate_user(admin_client, staff_client)
    points = [build_point(offset_time(check_in_at, minutes=1)), build_point(datetime.now(UTC))]

    counts = read_json(post_points(staff_client, points))

    assert counts == {"storedCount": 1, "duplicateCount": 0, "discardedCount": 1}


def test_late_check_in_does_not_put_the_user_on_duty(admin_client, staff_client, site, check_in_at):
    deactivate_user(admin_client, staff_client)

    read_json(post_check_in(staff_client, check_in_at), 201)

    assert admin_client.list_items("/live/staff") == []


def test_late_check_out_closes_the_shift(admin_client, staff_client, shift, check_in_at):
    deactivate_user(admin_client, staff_client)

    read_json(post_check_out(staff_client, offset_time(check_in_at, minutes=30)), 201)

    assert admin_client.get_json(f"/shifts/{shift['id']}")["status"] == "closed"


def test_late_end_completes_the_patrol(admin_client, staff_client, patrol, patrol_start_at):
    deactivate_user(admin_client, staff_client)

    response = post_patrol_end(staff_client, patrol, offset_time(patrol_start_at, minutes=20))

    assert read_json(response)["status"] == "completed"


def test_logout_revokes_the_session(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    assert staff_client.post("/auth/logout").status_code == 204
    assert staff_client.get("/me").status_code == 401
