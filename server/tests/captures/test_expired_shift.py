from tests.support.builders import get_past_time
from tests.support.captures import post_check_in, post_check_out


def test_snapshot_holds_a_shift_that_ended_without_a_check_out(staff_client, site):
    check_in = post_check_in(staff_client, get_past_time(hours=17)).json()

    assert staff_client.get_json("/sync/snapshot")["expiredShift"]["id"] == check_in["id"]


def test_late_check_out_removes_the_expired_shift_from_the_snapshot(staff_client, site):
    post_check_in(staff_client, get_past_time(hours=17))

    post_check_out(staff_client, get_past_time(minutes=1))

    assert staff_client.get_json("/sync/snapshot")["expiredShift"] is None
