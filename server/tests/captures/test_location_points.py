import pytest

from tests.support.builders import build_path, build_point, get_past_time, offset_time, parse_time
from tests.support.captures import post_check_in, post_check_out, post_points
from tests.support.clients import read_error, read_json
from tests.support.shifts import list_point_times

pytestmark = pytest.mark.usefixtures("shift")


def read_counts(response):
    counts = read_json(response)
    return counts["storedCount"], counts["duplicateCount"], counts["discardedCount"]


def test_check_in_position_is_stored_as_a_point(staff_client, check_in_at):
    assert list_point_times(staff_client) == [check_in_at]


def test_points_are_listed_oldest_first(staff_client, check_in_at):
    points = build_path(check_in_at, [10, 20, 30])

    post_points(staff_client, points[::-1])

    assert list_point_times(staff_client)[1:] == [point["at"] for point in points]


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 48.10012345678901, "lng": -1.2345678901234567e-05, "accuracyM": 3.9000000953674316},
        {"lat": 5e-324, "accuracyM": 1.7976931348623157e308, "speed": 1e16},
        {"speed": 1.25, "battery": 82, "mocked": True},
        {"speed": None, "battery": None, "mocked": False},
    ],
)
def test_point_is_stored_exactly(staff_client, fields):
    point = build_point(get_past_time(minutes=1), **fields)

    post_points(staff_client, [point])

    stored_point = staff_client.list_items("/location-points")[-1]
    assert point.items() <= (stored_point | {"at": parse_time(stored_point["at"])}).items()


def test_replayed_batch_counts_as_duplicates(staff_client, check_in_at):
    points = build_path(check_in_at, [10, 20])
    post_points(staff_client, points)

    assert read_counts(post_points(staff_client, points)) == (0, 2, 0)


def test_second_point_of_an_instant_is_a_duplicate(staff_client, check_in_at):
    at = offset_time(check_in_at, minutes=1)

    response = post_points(staff_client, [build_point(at, 10), build_point(at, 20)])

    assert read_counts(response) == (1, 1, 0)


def test_point_before_the_shift_is_discarded(staff_client, check_in_at):
    response = post_points(staff_client, [build_point(offset_time(check_in_at, seconds=-1))])

    assert read_counts(response) == (0, 0, 1)


def test_batch_spanning_two_shifts_discards_the_break(staff_client, check_in_at):
    post_check_out(staff_client, offset_time(check_in_at, minutes=15))
    post_check_in(staff_client, offset_time(check_in_at, minutes=25))

    response = post_points(staff_client, build_path(check_in_at, [0, 0, 0], interval_s=600))

    assert read_counts(response) == (2, 0, 1)


def test_instant_shared_by_adjacent_shifts_counts_once(staff_client, check_in_at):
    handover_at = offset_time(check_in_at, minutes=20)
    post_check_out(staff_client, handover_at)
    post_check_in(staff_client, handover_at)

    response = post_points(staff_client, build_path(check_in_at, [0, 0, 0], interval_s=600))

    assert read_counts(response) == (2, 1, 0)


def test_empty_batch_is_accepted(staff_client):
    assert read_counts(post_points(staff_client, [])) == (0, 0, 0)


def test_late_check_out_deletes_later_points(staff_client, check_in_at):
    check_out_at = offset_time(check_in_at, minutes=5)
    post_points(staff_client, build_path(check_out_at, [10, 20]))

    post_check_out(staff_client, check_out_at)

    assert list_point_times(staff_client) == [check_in_at, check_out_at]


def test_points_are_linked_to_a_patrol_by_time(staff_client, patrol):
    post_points(staff_client, [build_point(get_past_time(minutes=1))])

    points = staff_client.list_items("/location-points")

    assert [point["patrolId"] for point in points] == [None, patrol["id"], patrol["id"]]


def test_staff_cannot_list_another_users_points(staff_client, other_staff_client):
    response = other_staff_client.get("/location-points", params={"userId": staff_client.user_id})

    assert response.status_code == 404


@pytest.mark.parametrize("content", [b"", b'{"points": [', b"[]", b"\xff"])
def test_malformed_batch_is_rejected(staff_client, content):
    response = staff_client.post("/location-points", content=content)

    assert read_error(response) == (422, "validation_error")


@pytest.mark.parametrize("point_count", [1, 100])
def test_error_names_the_invalid_point(staff_client, check_in_at, point_count):
    points = build_path(check_in_at, [0] * point_count)
    points[0]["lat"] = 91

    response = post_points(staff_client, points)

    assert list(read_json(response, 422)["fields"]) == ["points.0.lat"]


def test_chunked_batch_over_the_size_limit_is_rejected(staff_client):
    response = staff_client.post("/location-points", content=iter([b" " * 600_000] * 2))

    assert read_error(response) == (413, "payload_too_large")
