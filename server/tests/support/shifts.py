"""Creates shifts, assignments and patrols through the API, and reads their points."""

from datetime import datetime, timedelta

from tests.support.builders import build_assignment, offset_time, parse_time
from tests.support.captures import (
    post_check_in,
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_visit,
)
from tests.support.clients import read_json


def record_shift(client, check_in_at, check_out_at=None, **overrides):
    shift = read_json(post_check_in(client, check_in_at, **overrides), 201)
    if check_out_at:
        read_json(post_check_out(client, check_out_at), 201)
    return shift


def assign_route(admin_client, staff_client, route, starts_at):
    body = build_assignment(route, staff_client.user_id, starts_at)
    return admin_client.create_record("/assignments", body)


def record_patrol(client, assignment, visited_checkpoints=(), duration=timedelta(minutes=30)):
    """Start as the window opens and visit one checkpoint a minute. No `duration` abandons it."""
    started_at = datetime.fromisoformat(assignment["startsAt"])
    patrol = read_json(post_patrol_start(client, started_at, assignmentId=assignment["id"]), 201)
    for minutes, checkpoint in enumerate(visited_checkpoints, start=1):
        visited_at = offset_time(started_at, minutes=minutes)
        read_json(post_visit(client, patrol, checkpoint, visited_at), 201)
    if duration:
        read_json(post_patrol_end(client, patrol, started_at + duration))
    return patrol


def list_point_times(client):
    return [parse_time(point["at"]) for point in client.list_items("/location-points")]
