import pytest

from tests.support.clients import read_json
from tests.support.reports import build_time, post_adjustment
from tests.support.shifts import assign_route, record_patrol, record_shift


@pytest.fixture(autouse=True)
def sunday_evening(clock):
    """`build_time` counts its days from a Monday."""
    clock.move_to(build_time(20, day_offset=6))


def get_week_summary(client):
    return client.get_json("/me/week-summary")


def test_hours_count_the_shifts_that_started_since_monday(staff_client, site):
    record_shift(staff_client, build_time(19, day_offset=-1), build_time(7))
    record_shift(staff_client, build_time(19), build_time(7, 30, day_offset=1))

    assert get_week_summary(staff_client)["durationMinutes"] == 750


def test_hours_follow_an_admins_correction(admin_client, staff_client, site):
    shift = record_shift(staff_client, build_time(8))

    read_json(post_adjustment(admin_client, shift["id"], build_time(8), build_time(10)), 201)

    assert get_week_summary(staff_client)["durationMinutes"] == 120


def test_coverage_is_the_share_of_visited_checkpoints(
    admin_client, staff_client, route, checkpoints
):
    record_shift(staff_client, build_time(8), build_time(16))
    for hour, visited_checkpoints in [(9, checkpoints), (11, [])]:
        assignment = assign_route(admin_client, staff_client, route, build_time(hour))
        record_patrol(staff_client, assignment, visited_checkpoints)

    summary = get_week_summary(staff_client)

    assert (summary["patrolCount"], summary["coveragePercent"]) == (2, 50)


def test_another_users_work_is_not_counted(admin_client, staff_client, route):
    record_shift(staff_client, build_time(8), build_time(16))
    record_patrol(staff_client, assign_route(admin_client, staff_client, route, build_time(9)))

    summary = get_week_summary(admin_client)

    assert (summary["durationMinutes"], summary["patrolCount"]) == (0, 0)
    assert summary["coveragePercent"] is None


def test_week_follows_the_companys_time_zone(admin_client, staff_client):
    read_json(admin_client.patch("/company", json={"timezone": "Asia/Kolkata"}))

    summary = get_week_summary(staff_client)

    assert summary["startsAt"] == "2025-06-08T18:30:00Z"
    assert summary["endsAt"] == "2025-06-15T18:30:00Z"
