import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from tests.support.builders import build_path, build_zone, offset_time
from tests.support.captures import post_check_in, post_points
from tests.support.clients import receive_message


def test_admin_receives_the_latest_position(admin_client, staff_client, shift, check_in_at):
    points = build_path(check_in_at, [10, 20])
    with admin_client.connect_live_socket() as websocket:
        post_points(staff_client, points)

        position = receive_message(websocket, "position")["position"]

    assert (position["userId"], position["lat"]) == (staff_client.user_id, points[1]["lat"])


def test_admin_receives_a_zone_alert(admin_client, staff_client, shift, check_in_at):
    with admin_client.connect_live_socket() as websocket:
        post_points(staff_client, build_path(check_in_at, [150, 160]))

        alert = receive_message(websocket, "alert")["alert"]

    assert admin_client.list_items("/alerts") == [alert]


def test_changes_do_not_reach_another_company(admin_client, other_admin_client):
    with other_admin_client.connect_live_socket() as websocket:
        admin_client.create_record("/zones", build_zone())
        other_admin_client.patch("/company", json={"name": "Renamed"})

        first_change = receive_message(websocket, "change")

    assert first_change["resources"] == ["company"]


def test_staff_cannot_connect(staff_client):
    with pytest.raises(InvalidStatus, match="403"):
        staff_client.connect_live_socket()


def test_logout_closes_the_socket(admin_client):
    with admin_client.connect_live_socket() as websocket:
        admin_client.post("/auth/logout")

        with pytest.raises(ConnectionClosed, match="1008"):
            receive_message(websocket, "change")


def test_points_of_an_ended_shift_send_no_position(admin_client, staff_client, shift, check_in_at):
    earlier_check_in_at = offset_time(check_in_at, hours=-20)
    post_check_in(staff_client, earlier_check_in_at)
    [current_point] = build_path(check_in_at, [20])

    with admin_client.connect_live_socket() as websocket:
        post_points(staff_client, build_path(earlier_check_in_at, [10]))
        post_points(staff_client, [current_point])
        position = receive_message(websocket, "position")["position"]

    assert position["lat"] == current_point["lat"]
