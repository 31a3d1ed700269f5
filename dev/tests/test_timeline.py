from datetime import UTC, date, datetime, timedelta
from itertools import pairwise

import pytest

from beatline_dev.demo import CHECKPOINTS_BY_NAME, DEMO
from beatline_dev.roster import build_shift, find_shift
from beatline_dev.timeline import (
    build_location_points,
    build_patrol_captures,
    merge_location_points,
    plan_patrol,
)

SHIFT = build_shift(DEMO.simulated_staff[0], date(2026, 6, 3))
for_each_route = pytest.mark.parametrize("route", DEMO.routes, ids=lambda route: route.name)


def test_several_staff_are_on_duty_at_every_hour_of_a_week_with_a_clock_change():
    instants = [datetime(2026, 3, 25, tzinfo=UTC) + timedelta(hours=hour) for hour in range(168)]

    on_duty_counts = [
        sum(find_shift(staff, instant) is not None for staff in DEMO.simulated_staff)
        for instant in instants
    ]

    assert min(on_duty_counts) >= 3


@for_each_route
def test_route_has_no_diagonal_across_the_road_grid(route):
    legs = [[*leg.waypoints, CHECKPOINTS_BY_NAME[leg.checkpoint]] for leg in route.legs]
    points = [DEMO.gate, *(point for leg in legs for point in leg), *route.return_waypoints]

    segments = pairwise([*points, DEMO.gate])

    assert all(start.x == end.x or start.y == end.y for start, end in segments)


@for_each_route
def test_track_returns_to_the_gate_when_the_slot_ends(route):
    track = plan_patrol(SHIFT, 0, route).track

    assert track.last_point == DEMO.gate
    assert abs(track.end - SHIFT.get_slot_start(1)) < timedelta(seconds=1)


def test_rebuilding_a_slot_gives_identical_captures():
    first_plan = plan_patrol(SHIFT, 2, DEMO.routes[0])
    second_plan = plan_patrol(SHIFT, 2, DEMO.routes[0])

    first_captures = build_patrol_captures(first_plan, "assignment", {})
    second_captures = build_patrol_captures(second_plan, "assignment", {})

    assert first_captures == second_captures


def test_location_points_are_merged_into_batches_within_the_api_limit():
    track = plan_patrol(SHIFT, 0, DEMO.routes[0]).track
    points = build_location_points(SHIFT, 0, track, timedelta(seconds=5))

    batches = merge_location_points(points)

    assert [len(batch.body["points"]) for batch in batches] == [500, 500, 80]
