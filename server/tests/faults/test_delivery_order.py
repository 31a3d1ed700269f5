"""The records of a shift do not depend on how its location batches are delivered."""

from datetime import timedelta

import hypothesis
import time_machine
from hypothesis import strategies as st

from beatline.jobs.alert_tasks import DEADLINE_ALERT_SCANS
from tests.faults.generated_shifts import (
    CHECK_IN_AT,
    CHECKPOINT_OFFSETS_M,
    build_in_order_deliveries,
    generate_faulty_deliveries,
    generate_shift,
)
from tests.support.builders import build_checkpoint, build_route, build_zone, generate_id
from tests.support.captures import (
    post_check_out,
    post_patrol_end,
    post_patrol_start,
    post_points,
    post_visit,
)
from tests.support.clients import read_json
from tests.support.reports import get_report
from tests.support.shifts import assign_route, record_shift

COMPARED_FIELDS_BY_PATH = {
    "/assignments": ("startsAt", "status"),
    "/checkpoint-visits": ("at", "valid", "invalidReason"),
    "/location-points": ("at", "lat", "accuracyM"),
    "/patrols": ("startedAt", "status", "distanceM", "visitedCount", "isOnTime"),
    "/shifts": ("status", "checkOutAt", "flags"),
    "/zone-events": ("at", "zoneName", "type"),
}


class ShiftSimulation:
    """A new company in which one user works `shift`."""

    def __init__(self, client_factory, shift):
        self.database = client_factory.database
        self.admin = client_factory.create_company_admin()
        self.staff = client_factory.create_user(self.admin)
        site = self.admin.create_record("/zones", build_zone())
        for index, fields in enumerate(shift.zones):
            self.admin.create_record("/zones", build_zone(name=f"Zone {index}", **fields))
        self.checkpoints = [
            self.admin.create_record("/checkpoints", build_checkpoint(north_m))
            for north_m in CHECKPOINT_OFFSETS_M
        ]
        route = self.admin.create_record("/routes", build_route(site, self.checkpoints))
        self.assignment_ids = {
            started_at: assign_route(self.admin, self.staff, route, window_start)["id"]
            for started_at, window_start in shift.window_starts.items()
        }
        self.patrol = None
        record_shift(self.staff, CHECK_IN_AT)

    def send_capture(self, step):
        if step.kind == "patrolStart":
            fields = {"startLoc": step.fix, "assignmentId": self.assignment_ids[step.at]}
            self.patrol = read_json(post_patrol_start(self.staff, step.at, **fields), 201)
        elif step.kind == "visit":
            checkpoint = self.checkpoints[step.checkpoint_index]
            post_visit(self.staff, self.patrol, checkpoint, step.at, **step.fix).raise_for_status()
        elif step.kind == "patrolEnd":
            read_json(post_patrol_end(self.staff, self.patrol, step.at, endLoc=step.fix))
        else:
            read_json(post_check_out(self.staff, step.at, **step.fix), 201)

    def send_delivery(self, delivery):
        if delivery.steps[0].kind != "point":
            self.send_capture(delivery.steps[0])
            return
        points = [{"id": generate_id(), "at": step.at} | step.fix for step in delivery.steps]
        read_json(post_points(self.staff, points))

    def run_alert_scans(self):
        for scan in DEADLINE_ALERT_SCANS:
            scan(self.database, self.admin.company.id)

    def list_field_values(self, path, fields, **params):
        items = self.admin.list_items(path, userId=self.staff.user_id, limit=200, **params)
        return sorted([item[field] for field in fields] for item in items)

    def load_records(self):
        records = {
            path: self.list_field_values(path, fields)
            for path, fields in COMPARED_FIELDS_BY_PATH.items()
        }
        for alert_type in ("zoneEnter", "zoneExit"):
            fields = ("at", "subjectName")
            records[alert_type] = self.list_field_values("/alerts", fields, type=alert_type)
        for report_name in ("efficiency", "timesheets"):
            records[report_name] = get_report(self.admin, report_name)["totals"]
        return records


def simulate_shift(client_factory, shift, deliveries, scan_indexes=()):
    """Return the final records. The alert scans run before the deliveries at `scan_indexes`."""
    with time_machine.travel(CHECK_IN_AT, tick=False) as clock:
        simulation = ShiftSimulation(client_factory, shift)
        for index, delivery in enumerate(deliveries):
            clock.move_to(delivery.sent_at)
            if index in scan_indexes:
                simulation.run_alert_scans()
            simulation.send_delivery(delivery)
        clock.move_to(CHECK_IN_AT + timedelta(days=2))
        return simulation.load_records()


@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=10,
    deadline=None,
    database=None,
    # Shrinking would repeat the simulation hundreds of times.
    phases=[hypothesis.Phase.generate],
    # Each example creates companies of its own, so they can share `client_factory`.
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
@hypothesis.given(shift=generate_shift(), data=st.data())
def test_faulty_delivery_gives_the_same_records_as_in_order_delivery(client_factory, shift, data):
    expected_records = simulate_shift(client_factory, shift, build_in_order_deliveries(shift))
    deliveries = data.draw(generate_faulty_deliveries(shift))
    scan_indexes = data.draw(st.sets(st.integers(0, len(deliveries) - 1), min_size=2, max_size=6))

    records = simulate_shift(client_factory, shift, deliveries, scan_indexes)

    assert records == expected_records
