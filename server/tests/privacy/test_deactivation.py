from concurrent.futures import ThreadPoolExecutor

import pytest
import time_machine
from websockets.exceptions import ConnectionClosed

from tests.support.builders import build_assignment, get_future_time, get_past_time
from tests.support.captures import post_check_in, post_patrol_start
from tests.support.clients import read_error, read_json, receive_message
from tests.support.privacy import deactivate_user, reactivate_user


def test_next_request_is_refused(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    assert read_error(staff_client.get("/sync/snapshot")) == (403, "account_inactive")


def test_right_password_reveals_that_the_account_is_inactive(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    response = staff_client.post("/auth/login", json=staff_client.credentials)

    assert read_error(response) == (403, "account_inactive")


def test_wrong_password_does_not_reveal_that_the_account_is_inactive(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    response = staff_client.post("/auth/login", json=staff_client.credentials | {"password": "x"})

    assert read_error(response) == (401, "invalid_credentials")


def test_open_shift_ends_without_a_check_out(admin_client, staff_client, shift):
    deactivate_user(admin_client, staff_client)

    assert admin_client.get_json(f"/shifts/{shift['id']}")["flags"] == ["missingCheckOut"]


def test_active_patrol_is_abandoned(admin_client, staff_client, patrol):
    deactivate_user(admin_client, staff_client)

    assert admin_client.get_json(f"/patrols/{patrol['id']}")["status"] == "abandoned"


def test_shift_and_patrol_dated_in_the_future_end_at_once(admin_client, staff_client, site):
    read_json(post_check_in(staff_client, get_future_time(hours=2)), 201)
    read_json(post_patrol_start(staff_client, get_future_time(hours=3)), 201)

    deactivate_user(admin_client, staff_client)

    assert admin_client.list_items("/live/staff") == []
    assert admin_client.list_items("/patrols", status="active") == []


@pytest.mark.parametrize(
    ("start_offset_minutes", "expected_status"),
    [(120, "cancelled"), (-10, "cancelled"), (-120, "missed")],
)
def test_assignment_is_cancelled_unless_its_window_has_ended(
    admin_client, staff_client, route, start_offset_minutes, expected_status
):
    starts_at = get_future_time(minutes=start_offset_minutes)
    body = build_assignment(route, staff_client.user_id, starts_at, duration_minutes=60)
    admin_client.create_record("/assignments", body)

    deactivate_user(admin_client, staff_client)

    assert admin_client.get_json(f"/assignments/{body['id']}")["status"] == expected_status


def test_socket_of_a_deactivated_admin_closes(admin_client, second_admin_client):
    with second_admin_client.connect_live_socket() as websocket:
        deactivate_user(admin_client, second_admin_client)

        with pytest.raises(ConnectionClosed, match="1008"):
            receive_message(websocket, "change")


def test_last_active_admin_cannot_be_deactivated(admin_client, second_admin_client):
    deactivate_user(admin_client, second_admin_client)

    response = admin_client.post(f"/users/{admin_client.user_id}/deactivate")

    assert read_error(response) == (409, "last_admin")


def test_admins_who_deactivate_each_other_leave_one_active(admin_client, second_admin_client):
    with ThreadPoolExecutor() as executor:
        executor.submit(admin_client.post, f"/users/{second_admin_client.user_id}/deactivate")
        executor.submit(second_admin_client.post, f"/users/{admin_client.user_id}/deactivate")

    statuses = {client.get("/me").status_code for client in (admin_client, second_admin_client)}
    assert statuses == {200, 403}


def test_session_expires_30_days_after_deactivation_despite_use(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    with time_machine.travel(get_future_time(days=29, hours=23)):
        assert staff_client.get("/me").status_code == 403
    with time_machine.travel(get_future_time(days=30, minutes=1)):
        assert staff_client.get("/me").status_code == 401


def test_deactivation_does_not_renew_an_expired_session(client_factory, admin_client):
    with time_machine.travel(get_past_time(days=31)):
        idle_client = client_factory.create_user(admin_client)

    deactivate_user(admin_client, idle_client)

    assert read_error(idle_client.get("/me")) == (401, "unauthenticated")


def test_reactivated_user_can_sign_in(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    reactivate_user(admin_client, staff_client)

    assert staff_client.post("/auth/login", json=staff_client.credentials).status_code == 200


def test_reactivation_does_not_restore_an_earlier_session(admin_client, staff_client):
    deactivate_user(admin_client, staff_client)

    reactivate_user(admin_client, staff_client)

    assert read_error(staff_client.get("/me")) == (403, "account_inactive")
