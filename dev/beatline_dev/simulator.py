"""Walks the rostered staff along the site's roads in real time, through the HTTP API."""

import logging
import os
import time
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import httpx

from beatline_dev.api import (
    ApiSession,
    Page,
    RejectedRequestError,
    fetch_qr_tokens,
    sign_in,
)
from beatline_dev.assignments import (
    build_assignment_body,
    ensure_due_assignment,
    list_recent_assignments,
)
from beatline_dev.demo import DEMO, ROUTES_BY_NAME, DemoModel, RosterEntry
from beatline_dev.roster import Shift, find_shift
from beatline_dev.timeline import (
    Capture,
    build_check_in,
    build_check_out,
    build_location_points,
    build_patrol_captures,
    get_capture_time,
    merge_location_points,
    plan_patrol,
)

FIX_INTERVAL = timedelta(seconds=5)
STEP_INTERVAL_S = 2
RESTART_DELAY_S = 30

logger = logging.getLogger(__name__)


class AttendanceRecord(DemoModel):
    type: str
    at: datetime


class Patrol(DemoModel):
    started_at: datetime
    ended_at: datetime | None


def ensure_slot_assignment(admin: ApiSession, shift: Shift, slot_index: int) -> str:
    start = shift.get_slot_start(slot_index)
    for assignment in list_recent_assignments(admin, shift.staff, start):
        if assignment.starts_at == start:
            return assignment.id
    body = build_assignment_body(shift.staff, shift.staff.route, start)
    admin.post("/assignments", body)
    return body["id"]


def build_slot_captures(admin: ApiSession, shift: Shift, slot_index: int) -> list[Capture]:
    plan = plan_patrol(shift, slot_index, ROUTES_BY_NAME[shift.staff.route])
    assignment_id = ensure_slot_assignment(admin, shift, slot_index)
    return [
        *build_patrol_captures(plan, assignment_id, fetch_qr_tokens(admin)),
        *build_location_points(shift, slot_index, plan.track, FIX_INTERVAL),
    ]


class SimulatedPhone:
    """Queues one staff member's captures a slot at a time, and sends each when it is due."""

    def __init__(self, admin: ApiSession, staff: RosterEntry) -> None:
        self._admin = admin
        self._staff = staff
        self._session = sign_in(admin.client, DEMO.company, staff)
        self._queue = self._build_interrupted_captures()
        self._queued_until = datetime.min.replace(tzinfo=UTC)

    def _build_interrupted_captures(self) -> list[Capture]:
        """Return the captures that end the patrol and shift left open by an earlier run."""
        captures = []
        for patrol in self._session.get("/patrols", Page[Patrol], limit=1).items:
            shift = find_shift(self._staff, patrol.started_at)
            if patrol.ended_at is None and shift is not None:
                slot_index = shift.get_slot_index(patrol.started_at)
                captures += build_slot_captures(self._admin, shift, slot_index)
        for record in self._session.get("/attendance", Page[AttendanceRecord], limit=1).items:
            # A check-in precedes its shift by a few minutes.
            shift = find_shift(self._staff, record.at + timedelta(hours=1))
            if record.type == "in" and shift is not None:
                captures.append(build_check_out(shift))
        return captures

    def _enqueue_current_slot(self, now: datetime) -> None:
        shift = find_shift(self._staff, now)
        if shift is None or now < self._queued_until:
            return
        slot_index = shift.get_slot_index(now)
        try:
            self._queue += build_slot_captures(self._admin, shift, slot_index)
        except RejectedRequestError as error:
            logger.warning("Skipped a patrol of %s: %s", self._staff.employee_id, error)
        self._queue += [build_check_in(shift), build_check_out(shift)]
        self._queued_until = shift.get_slot_start(slot_index + 1)

    def send_due_captures(self, now: datetime) -> None:
        self._enqueue_current_slot(now)
        due_captures = [capture for capture in self._queue if capture.at <= now]
        for capture in merge_location_points(sorted(due_captures, key=get_capture_time)):
            try:
                self._session.send_capture(capture)
            except RejectedRequestError as error:
                logger.warning("Dropped a capture of %s: %s", self._staff.employee_id, error)
        self._queue = [capture for capture in self._queue if capture.at > now]


def create_phones(admin: ApiSession) -> list[SimulatedPhone]:
    phones = []
    for staff in DEMO.simulated_staff:
        try:
            phones.append(SimulatedPhone(admin, staff))
        except RejectedRequestError as error:
            logger.warning("Not simulating %s: %s", staff.employee_id, error)
    return phones


def run_simulation(client: httpx.Client) -> None:
    admin = sign_in(client, DEMO.company, DEMO.simulator_admin)
    phones = create_phones(admin)
    while True:
        ensure_due_assignment(admin, datetime.now(UTC))
        for phone in phones:
            phone.send_due_captures(datetime.now(UTC))
        time.sleep(STEP_INTERVAL_S)


def main() -> None:
    with httpx.Client(base_url=os.environ["API_URL"], timeout=30, trust_env=False) as client:
        while True:
            try:
                run_simulation(client)
            except httpx.ConnectError:
                time.sleep(STEP_INTERVAL_S)
            except (httpx.HTTPError, RejectedRequestError) as error:
                logger.warning("Restarting in %d s: %s", RESTART_DELAY_S, error)
                time.sleep(RESTART_DELAY_S)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
