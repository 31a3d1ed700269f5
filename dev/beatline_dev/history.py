"""Seeds past shifts and patrols. The server receives each capture at the capture's own time."""

import os
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from functools import cache
from multiprocessing import get_context
from random import Random
from signal import SIG_IGN, SIGINT, signal

import time_machine
from beatline.core.settings import Settings

from beatline_dev.api import (
    ApiSession,
    fetch_qr_tokens,
    get_capture_time,
    merge_location_points,
    sign_in,
)
from beatline_dev.assignments import create_assignment
from beatline_dev.demo import DEMO, ROUTES_BY_NAME, RosterEntry, derive_id
from beatline_dev.local_server import run_local_server
from beatline_dev.roster import (
    SCHEDULED_SLOT_INDEXES,
    SHIFT_DURATION,
    WINDOW_DURATION,
    Shift,
    list_shifts,
)
from beatline_dev.timeline import (
    Capture,
    build_check_in,
    build_check_out,
    build_location_points,
    build_patrol_captures,
    plan_patrol,
)
from beatline_dev.track import Track

HISTORY_DURATION = timedelta(days=14)
PATROL_FIX_INTERVAL = timedelta(seconds=30)
# Sparser than a phone's, to keep the seed fast, and within the company's signal-lost threshold.
STATIONARY_FIX_INTERVAL = timedelta(minutes=10)
MISSED_ASSIGNMENT_PROBABILITY = 0.05
MISSING_CHECK_OUT_PROBABILITY = 0.03
MAX_PROCESS_COUNT = 4

DEMO_STAFF_ROSTER_ENTRY = RosterEntry(
    **DEMO.company.staff.model_dump(),
    shift_start=time(6),
    route="Perimeter fence",
    weekdays=[1, 2, 4, 5, 7],
)


@dataclass(frozen=True)
class HistoryContext:
    admin: ApiSession
    qr_tokens_by_id: dict[str, str]
    now: datetime


def count_ended_slots(shift: Shift, now: datetime) -> int:
    return shift.get_slot_index(min(now, shift.end))


def is_assignment_missed(shift: Shift, slot_index: int) -> bool:
    random = Random(derive_id(shift.staff.employee_id, shift.get_slot_start(slot_index)))
    return random.random() < MISSED_ASSIGNMENT_PROBABILITY


@cache
def list_past_patrols(now: datetime) -> list[tuple[RosterEntry, PatrolPlan]]:
    """Return the simulated staff's patrols that `create_history` sends."""
    return [
        (staff, plan_patrol(shift, slot_index, ROUTES_BY_NAME[staff.route]))
        for staff in DEMO.simulated_staff
        for shift in list_shifts(staff, now - HISTORY_DURATION, now)
        for slot_index in range(count_ended_slots(shift, now))
        if slot_index in SCHEDULED_SLOT_INDEXES and not is_assignment_missed(shift, slot_index)
    ]


def prepare_slot(context: HistoryContext, shift: Shift, slot_index: int) -> list[Capture]:
    """Create the slot's assignment, if it has one, and return the slot's captures."""
    staff, start = shift.staff, shift.get_slot_start(slot_index)
    if slot_index in SCHEDULED_SLOT_INDEXES:
        with time_machine.travel(shift.start):
            assignment_id = create_assignment(
                context.admin, staff, staff.route, start, WINDOW_DURATION
            )
        if not is_assignment_missed(shift, slot_index):
            plan = plan_patrol(shift, slot_index, ROUTES_BY_NAME[staff.route])
            return [
                *build_patrol_captures(plan, assignment_id, context.qr_tokens_by_id),
                *build_location_points(shift, slot_index, plan.track, PATROL_FIX_INTERVAL),
            ]
    return build_location_points(
        shift, slot_index, Track(start, DEMO.gate), STATIONARY_FIX_INTERVAL
    )


def is_check_out_missing(shift: Shift) -> bool:
    if shift.staff == DEMO_STAFF_ROSTER_ENTRY:
        return False
    random = Random(derive_id(shift.staff.employee_id, shift.end))
    return random.random() < MISSING_CHECK_OUT_PROBABILITY


def create_shift(context: HistoryContext, session: ApiSession, shift: Shift) -> None:
    """Send the slots of `shift` that have ended. The simulator continues from there."""
    captures = [build_check_in(shift)]
    for slot_index in range(count_ended_slots(shift, context.now)):
        captures += prepare_slot(context, shift, slot_index)
    check_out = build_check_out(shift)
    if check_out.at <= context.now and not is_check_out_missing(shift):
        captures.append(check_out)
    for capture in merge_location_points(sorted(captures, key=get_capture_time)):
        with time_machine.travel(capture.at):
            session.send_capture(capture)


def create_staff_history(settings: Settings, roster: list[RosterEntry], now: datetime) -> None:
    start = now - HISTORY_DURATION
    with time_machine.travel(start - timedelta(hours=1)), run_local_server(settings) as client:
        admin = sign_in(client, DEMO.company, DEMO.simulator_admin)
        context = HistoryContext(admin, fetch_qr_tokens(admin), now)
        for staff in roster:
            session = sign_in(client, DEMO.company, staff)
            # The demo login starts checked out, so its last shift must have ended.
            is_demo_login = staff == DEMO_STAFF_ROSTER_ENTRY
            latest_start = now - SHIFT_DURATION - timedelta(minutes=5) if is_demo_login else now
            for shift in list_shifts(staff, start, latest_start):
                create_shift(context, session, shift)


def create_history(settings: Settings, now: datetime) -> None:
    """Divide the staff among processes, because each needs a clock of its own."""
    roster = [*DEMO.simulated_staff, DEMO_STAFF_ROSTER_ENTRY]
    process_count = min(os.cpu_count() or 1, MAX_PROCESS_COUNT)
    tasks = [(settings, roster[index::process_count], now) for index in range(process_count)]
    # Only this process handles Ctrl-C. Leaving the block terminates the others.
    with get_context("spawn").Pool(process_count, signal, (SIGINT, SIG_IGN)) as pool:
        pool.starmap(create_staff_history, tasks)
