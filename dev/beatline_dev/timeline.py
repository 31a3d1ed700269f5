"""Builds the captures of a shift, without I/O.

Ids and random values depend only on the staff member and the time, so building and sending the
same period again replays it and duplicates nothing.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby
from random import Random

from beatline_dev.demo import (
    CHECKPOINTS_BY_NAME,
    DEMO,
    DemoCheckpoint,
    DemoRoute,
    PlanPoint,
    convert_to_position,
    derive_id,
)
from beatline_dev.roster import SHIFT_DURATION, SLOT_DURATION, Shift
from beatline_dev.track import Track, compute_length_m

LOCATION_POINTS_PATH = "/location-points"
MAX_BATCH_SIZE = 500
CHECKPOINT_PAUSE = timedelta(seconds=40)
RETURN_SPEED_MPS = 1.1
LATE_PATROL_PROBABILITY = 0.08
MOCKED_CHECK_IN_PROBABILITY = 0.03
OFF_SITE_CHECK_OUT_PROBABILITY = 0.04
DEFAULT_SKIP_PROBABILITY = 0.015
SKIP_PROBABILITIES = {"East gate": 0.25, "Pump house": 0.3, "Tank 6": 0.15, "Berth 2": 0.08}
END_REASONS = [
    "A trailer was parked in front of the checkpoint.",
    "Contractors had the area fenced off.",
    "I was on the radio to the gatehouse and walked past it.",
]
OFF_SITE_POINT = PlanPoint(x=470, y=80)


@dataclass(frozen=True)
class Capture:
    at: datetime
    path: str
    body: Mapping[str, object]
    selfie_field: str | None = None


@dataclass(frozen=True)
class PatrolPlan:
    id: str
    track: Track
    started_at: datetime
    ended_at: datetime
    visits: list[tuple[datetime, DemoCheckpoint]]
    end_reason: str | None


def build_fix(point: PlanPoint, random: Random) -> dict[str, float]:
    measured_point = PlanPoint(x=random.gauss(point.x, 1.5), y=random.gauss(point.y, 1.5))
    return {**convert_to_position(measured_point), "accuracyM": random.randint(5, 9)}


def build_check_in(shift: Shift) -> Capture:
    capture_id = derive_id("check-in", shift.staff.employee_id, shift.start)
    random = Random(capture_id)
    at = shift.start - timedelta(minutes=random.uniform(1, 9))
    fix = {**build_fix(DEMO.gate, random), "mocked": random.random() < MOCKED_CHECK_IN_PROBABILITY}
    return Capture(
        at, "/attendance", {"id": capture_id, "type": "in", "at": at, **fix}, "selfieUrl"
    )


def build_check_out(shift: Shift) -> Capture:
    capture_id = derive_id("check-out", shift.staff.employee_id, shift.start)
    random = Random(capture_id)
    at = shift.end + timedelta(minutes=random.uniform(0.5, 4))
    point = OFF_SITE_POINT if random.random() < OFF_SITE_CHECK_OUT_PROBABILITY else DEMO.gate
    body = {"id": capture_id, "type": "out", "at": at, **build_fix(point, random)}
    return Capture(at, "/attendance", body, "selfieUrl")


def plan_patrol(shift: Shift, slot_index: int, route: DemoRoute) -> PatrolPlan:
    """Plan a walk that leaves the gate early in the slot and is back there when the slot ends."""
    slot_start = shift.get_slot_start(slot_index)
    patrol_id = derive_id("patrol", shift.staff.employee_id, slot_start)
    random = Random(patrol_id)
    is_late = random.random() < LATE_PATROL_PROBABILITY
    duration_factor = random.uniform(1.25, 1.4) if is_late else random.uniform(0.88, 1.12)
    duration = timedelta(minutes=route.expected_minutes * duration_factor)
    legs = [(leg.waypoints, CHECKPOINTS_BY_NAME[leg.checkpoint]) for leg in route.legs]
    path = [point for waypoints, checkpoint in legs for point in [*waypoints, checkpoint]]
    walking_duration = duration - len(legs) * CHECKPOINT_PAUSE
    speed_mps = compute_length_m([DEMO.gate, *path]) / walking_duration.total_seconds()

    track = Track(slot_start, DEMO.gate)
    track.add_pause(timedelta(minutes=random.uniform(1, 6)))
    started_at = track.end
    visits = []
    for waypoints, checkpoint in legs:
        track.add_walk([*waypoints, checkpoint], speed_mps)
        if random.random() >= SKIP_PROBABILITIES.get(checkpoint.name, DEFAULT_SKIP_PROBABILITY):
            visits.append((track.end + CHECKPOINT_PAUSE / 2, checkpoint))
        track.add_pause(CHECKPOINT_PAUSE)
    ended_at = track.end

    return_path = [*route.return_waypoints, DEMO.gate]
    return_duration_s = compute_length_m([track.last_point, *return_path]) / RETURN_SPEED_MPS
    track.add_pause(slot_start + SLOT_DURATION - timedelta(seconds=return_duration_s) - ended_at)
    track.add_walk(return_path, RETURN_SPEED_MPS)
    end_reason = random.choice(END_REASONS) if len(visits) < len(legs) else None
    return PatrolPlan(patrol_id, track, started_at, ended_at, visits, end_reason)


def build_visit(patrol_id: str, at: datetime, checkpoint: DemoCheckpoint, qr_token: str) -> Capture:
    visit_id = derive_id("visit", patrol_id, checkpoint.name)
    random = Random(visit_id)
    is_scanned = checkpoint.verification_mode != "qrOrGps" or random.random() < 0.8
    body = {
        "id": visit_id,
        "patrolId": patrol_id,
        "checkpointId": derive_id("checkpoint", checkpoint.name),
        "at": at,
        "method": "qr" if is_scanned else "gps",
        "qrToken": qr_token if is_scanned else None,
        **({} if checkpoint.verification_mode == "qrOnly" else build_fix(checkpoint, random)),
    }
    return Capture(
        at, "/checkpoint-visits", body, "selfieUrl" if checkpoint.selfie_required else None
    )


def build_patrol_captures(
    plan: PatrolPlan, assignment_id: str, qr_tokens_by_id: dict[str, str]
) -> list[Capture]:
    random = Random(plan.id)
    start_body = {
        "id": plan.id,
        "assignmentId": assignment_id,
        "startedAt": plan.started_at,
        "startLoc": build_fix(DEMO.gate, random),
    }
    end_body = {
        "endedAt": plan.ended_at,
        "endReason": plan.end_reason,
        "endLoc": build_fix(plan.track.get_point(plan.ended_at), random),
    }
    visits = [
        build_visit(plan.id, at, checkpoint, qr_token)
        for at, checkpoint in plan.visits
        if (qr_token := qr_tokens_by_id.get(derive_id("checkpoint", checkpoint.name)))
    ]
    return [
        Capture(plan.started_at, "/patrols", start_body, "startSelfieUrl"),
        *visits,
        Capture(plan.ended_at, f"/patrols/{plan.id}/end", end_body, "endSelfieUrl"),
    ]


def build_location_points(
    shift: Shift, slot_index: int, track: Track, fix_interval: timedelta
) -> list[Capture]:
    slot_start = shift.get_slot_start(slot_index)
    random = Random(derive_id("track", shift.staff.employee_id, slot_start))
    captures = []
    for fix_index in range(SLOT_DURATION // fix_interval):
        at = slot_start + fix_index * fix_interval
        body = {
            "id": derive_id("point", shift.staff.employee_id, at),
            "at": at,
            "battery": round(98 - 70 * (at - shift.start) / SHIFT_DURATION),
            **build_fix(track.get_point(at), random),
        }
        captures.append(Capture(at, LOCATION_POINTS_PATH, body))
    return captures


def get_capture_time(capture: Capture) -> datetime:
    return capture.at


def merge_location_points(captures: list[Capture]) -> list[Capture]:
    """Return `captures` with each run of location points replaced by batches."""
    merged: list[Capture] = []
    for path, group in groupby(captures, key=lambda capture: capture.path):
        run = list(group)
        if path != LOCATION_POINTS_PATH:
            merged.extend(run)
            continue
        for offset in range(0, len(run), MAX_BATCH_SIZE):
            batch = run[offset : offset + MAX_BATCH_SIZE]
            merged.append(Capture(batch[-1].at, path, {"points": [point.body for point in batch]}))
    return merged
