"""Seeds the past shifts and patrols of the roster."""

import gc
import os
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from functools import cache
from multiprocessing import Pool
from random import Random
from signal import SIG_IGN, SIGINT, signal
from uuid import UUID

import time_machine

from beatline.accounts.companies import find_company_by_code
from beatline.core.database import CompanySession, Database
from beatline.core.settings import Settings
from beatline.schedules.assignments import create_assignment
from beatline.schedules.schemas import AssignmentCreate
from beatline_dev.api import ApiSession, fetch_qr_tokens, sign_in
from beatline_dev.assignments import build_assignment_body
from beatline_dev.backfill import retain_loaded_rows, store_captures
from beatline_dev.demo import DEMO, ROUTES_BY_NAME, RosterEntry, derive_id
from beatline_dev.roster import (
    SCHEDULED_SLOT_INDEXES,
    SHIFT_DURATION,
    Shift,
    list_shifts,
)
from beatline_dev.timeline import (
    Capture,
    PatrolPlan,
    build_check_in,
    build_check_out,
    build_location_points,
    build_patrol_captures,
    get_capture_time,
    plan_patrol,
)
from beatline_dev.track import Track

# A report opens on the last 14 days, and compares them with the 14 days before.
HISTORY_DURATION = timedelta(days=28)
RECENT_PATROL_MAX_AGE = timedelta(days=7)
RECENT_PATROL_FIX_INTERVAL = timedelta(seconds=30)
# Both are longer than a phone's, to keep the seed fast, and below the signal-lost threshold.
OLD_PATROL_FIX_INTERVAL = timedelta(minutes=2)
OFF_PATROL_FIX_INTERVAL = timedelta(minutes=10)
MISSED_ASSIGNMENT_PROBABILITY = 0.05
MISSING_CHECK_OUT_PROBABILITY = 0.03
MAX_PROCESS_COUNT = 4

DEMO_STAFF_ROSTER_ENTRY = RosterEntry(
    **DEMO.company.staff.model_dump(),
    shift_start=time(6),
    route="Perimeter fence",
    weekdays=[1, 2, 4, 5, 7],
)
ROSTER = [*DEMO.simulated_staff, DEMO_STAFF_ROSTER_ENTRY]


@dataclass(frozen=True)
class HistoryTask:
    staff: RosterEntry
    selfie_url: str
    qr_tokens_by_id: dict[str, str]
    now: datetime


def count_ended_slots(shift: Shift, now: datetime) -> int:
    return shift.get_slot_index(min(now, shift.end))


def is_assignment_missed(shift: Shift, slot_index: int) -> bool:
    random = Random(derive_id(shift.staff.employee_id, shift.get_slot_start(slot_index)))
    return random.random() < MISSED_ASSIGNMENT_PROBABILITY


@cache
def list_past_patrols(now: datetime) -> list[tuple[RosterEntry, PatrolPlan]]:
    """Return the simulated staff's patrols that `create_history` stores."""
    return [
        (staff, plan_patrol(shift, slot_index, ROUTES_BY_NAME[staff.route]))
        for staff in DEMO.simulated_staff
        for shift in list_shifts(staff, now - HISTORY_DURATION, now)
        for slot_index in range(count_ended_slots(shift, now))
        if slot_index in SCHEDULED_SLOT_INDEXES and not is_assignment_missed(shift, slot_index)
    ]


def is_check_out_missing(shift: Shift) -> bool:
    if shift.staff == DEMO_STAFF_ROSTER_ENTRY:
        return False
    random = Random(derive_id(shift.staff.employee_id, shift.end))
    return random.random() < MISSING_CHECK_OUT_PROBABILITY


def build_patrol_slot_points(
    shift: Shift, slot_index: int, plan: PatrolPlan, now: datetime
) -> list[Capture]:
    is_recent = now - plan.ended_at <= RECENT_PATROL_MAX_AGE
    fix_interval = RECENT_PATROL_FIX_INTERVAL if is_recent else OLD_PATROL_FIX_INTERVAL
    points = build_location_points(shift, slot_index, plan.track, fix_interval)
    off_patrol_stride = OFF_PATROL_FIX_INTERVAL // fix_interval
    return [
        point
        for index, point in enumerate(points)
        if plan.started_at <= point.at <= plan.ended_at or index % off_patrol_stride == 0
    ]


def prepare_slot(
    session: CompanySession, shift: Shift, slot_index: int, task: HistoryTask
) -> list[Capture]:
    """Create the slot's assignment, if it has one, and return the slot's captures."""
    staff, start = shift.staff, shift.get_slot_start(slot_index)
    if slot_index in SCHEDULED_SLOT_INDEXES:
        body = AssignmentCreate.model_validate(build_assignment_body(staff, staff.route, start))
        create_assignment(session, body)
        if not is_assignment_missed(shift, slot_index):
            plan = plan_patrol(shift, slot_index, ROUTES_BY_NAME[staff.route])
            return [
                *build_patrol_captures(plan, str(body.id), task.qr_tokens_by_id),
                *build_patrol_slot_points(shift, slot_index, plan, task.now),
            ]
    return build_location_points(
        shift, slot_index, Track(start, DEMO.gate), OFF_PATROL_FIX_INTERVAL
    )


def create_shift(session: CompanySession, shift: Shift, task: HistoryTask) -> None:
    """Store the slots of `shift` that have ended. The simulator continues from there."""
    captures = [build_check_in(shift)]
    for slot_index in range(count_ended_slots(shift, task.now)):
        captures += prepare_slot(session, shift, slot_index, task)
    check_out = build_check_out(shift)
    if check_out.at <= task.now and not is_check_out_missing(shift):
        captures.append(check_out)
    user_id = UUID(derive_id("user", shift.staff.employee_id))
    store_captures(session, user_id, task.selfie_url, sorted(captures, key=get_capture_time))


def create_staff_history(database: Database, task: HistoryTask) -> None:
    company = find_company_by_code(database, DEMO.company.code)
    assert company is not None
    admin_id = UUID(derive_id("user", DEMO.simulator_admin.employee_id))
    # The demo login starts checked out, so its last shift must have ended.
    is_demo_login = task.staff == DEMO_STAFF_ROSTER_ENTRY
    min_age = SHIFT_DURATION + timedelta(minutes=5) if is_demo_login else timedelta()
    for shift in list_shifts(task.staff, task.now - HISTORY_DURATION, task.now - min_age):
        with (
            time_machine.travel(shift.start),
            database.begin_transaction(company.id, admin_id) as session,
        ):
            retain_loaded_rows(session)
            create_shift(session, shift, task)


def run_history_tasks(tasks: list[HistoryTask]) -> None:
    """The tasks share one engine, because each engine compiles every statement again."""
    with closing(Database(Settings())) as database:
        for task in tasks:
            create_staff_history(database, task)


def prepare_history_tasks(admin: ApiSession, now: datetime) -> list[HistoryTask]:
    """Upload one selfie for each staff member, which all of their past records share."""
    qr_tokens_by_id = fetch_qr_tokens(admin)
    return [
        HistoryTask(
            staff,
            sign_in(admin.client, DEMO.company, staff).upload_selfie(now),
            qr_tokens_by_id,
            now,
        )
        for staff in ROSTER
    ]


def create_history(tasks: list[HistoryTask]) -> None:
    process_count = min(os.cpu_count() or 1, MAX_PROCESS_COUNT)
    # Otherwise every full garbage collection in a child scans and copies the parent's heap.
    gc.freeze()
    # Only this process handles Ctrl-C. Leaving the block terminates the others.
    with Pool(process_count, signal, (SIGINT, SIG_IGN)) as pool:
        pool.map(run_history_tasks, [tasks[index::process_count] for index in range(process_count)])
