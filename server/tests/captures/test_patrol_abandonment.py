import pytest

from tests.support.builders import build_point, get_past_time
from tests.support.captures import (
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_points,
    post_visit,
)
from tests.support.clients import read_json


@pytest.fixture
def check_in_at():
    return get_past_time(hours=4).replace(microsecond=0)


def get_patrol_status(client, patrol):
    return client.get_json(f"/patrols/{patrol['id']}")["status"]


def test_patrol_without_data_for_2_hours_is_abandoned(staff_client, patrol):
    assert get_patrol_status(staff_client, patrol) == "abandoned"


def test_point_after_the_gap_does_not_restore_the_patrol(staff_client, patrol):
    post_points(staff_client, [build_point(get_past_time(minutes=1))])

    assert get_patrol_status(staff_client, patrol) == "abandoned"


def test_late_point_that_closes_the_gap_restores_the_patrol(staff_client, patrol):
    post_points(staff_client, [build_point(get_past_time(minutes=1))])

    post_points(staff_client, [build_point(get_past_time(minutes=115))])

    assert get_patrol_status(staff_client, patrol) == "active"


def test_visit_without_a_fix_counts_as_activity(staff_client, patrol, checkpoints):
    at = get_past_time(minutes=115)

    post_visit(staff_client, patrol, checkpoints[0], at, lat=None, lng=None, accuracyM=None)

    assert get_patrol_status(staff_client, patrol) == "active"


def test_end_of_an_abandoned_patrol_is_stored(staff_client, patrol):
    ended_patrol = read_json(post_patrol_end(staff_client, patrol, get_past_time(minutes=1)))

    assert ended_patrol["endedAt"] is not None
    assert ended_patrol["status"] == "abandoned"


def test_check_out_abandons_a_running_patrol(staff_client, shift):
    patrol = post_patrol_start(staff_client, get_past_time(minutes=10)).json()

    post_check_out(staff_client, get_past_time(minutes=5))

    assert get_patrol_status(staff_client, patrol) == "abandoned"


def test_earlier_dated_start_ends_by_the_next_start(staff_client, shift):
    post_patrol_start(staff_client, get_past_time(minutes=10))

    earlier_patrol = read_json(post_patrol_start(staff_client, get_past_time(minutes=30)), 201)

    assert earlier_patrol["status"] == "abandoned"


def test_abandoned_filter_lists_a_patrol_that_ended_too_late(staff_client, patrol):
    post_patrol_end(staff_client, patrol, get_past_time(minutes=1))

    patrols = staff_client.list_items("/patrols", status="abandoned")

    assert [item["id"] for item in patrols] == [patrol["id"]]


def test_abandoned_filter_lists_a_completed_patrol_that_a_late_check_out_cuts(staff_client, shift):
    patrol = post_patrol_start(staff_client, get_past_time(minutes=10)).json()
    post_patrol_end(staff_client, patrol, get_past_time(minutes=1))

    post_check_out(staff_client, get_past_time(minutes=5))

    patrols = staff_client.list_items("/patrols", status="abandoned")
    assert [item["id"] for item in patrols] == [patrol["id"]]
