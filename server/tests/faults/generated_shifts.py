"""Hypothesis strategies for one shift, and for the ways in which a phone can deliver it."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from hypothesis import strategies as st

from tests.support.builders import build_fix, offset_position, offset_time
from tests.support.reports import build_time

CHECK_IN_AT = build_time(6)
CHECKPOINT_OFFSETS_M = (40, 80)
MAX_GAP_COUNT = 4
# One gap raises `signalLost`, and the other also abandons a patrol.
GAP_DURATIONS_S = (20 * 60, 130 * 60)

# The site's boundary is at 100 m.
north_offsets_m = st.sampled_from([150, 0, *CHECKPOINT_OFFSETS_M, 110, 190, 5000])
accuracies_m = st.sampled_from([5, 5, 5, 12, 30, 80])
intervals_s = st.sampled_from([30, 30, 10, 4])
delays = st.sampled_from([timedelta(minutes=minutes) for minutes in (0, 1, 3, 25, 150, 600)])

extra_zones = st.fixed_dictionaries(
    {
        "kind": st.sampled_from(["restricted", "patrolArea"]),
        "center": north_offsets_m.map(lambda north_m: offset_position(north_m=north_m)),
        "radiusM": st.sampled_from([25, 60]),
        "alertOnEnter": st.booleans(),
        "alertOnExit": st.booleans(),
    }
)


@dataclass(frozen=True)
class Step:
    """`kind` is point, patrolStart, visit, patrolEnd or checkOut."""

    kind: str
    at: datetime
    fix: dict
    checkpoint_index: int | None = None


@dataclass(frozen=True)
class Delivery:
    """One request: a capture, or a batch of points."""

    sent_at: datetime
    steps: list[Step]


@dataclass
class GeneratedShift:
    zones: list[dict]
    steps: list[Step] = field(default_factory=list)
    # The start of each patrol's assignment window, by the time at which the patrol starts.
    window_starts: dict[datetime, datetime] = field(default_factory=dict)
    gap_count: int = 0

    def add_step(self, kind, interval_s, fix, checkpoint_index=None):
        previous_at = self.steps[-1].at if self.steps else CHECK_IN_AT
        step = Step(kind, offset_time(previous_at, seconds=interval_s), fix, checkpoint_index)
        self.steps.append(step)
        return step


def add_path(draw, shift):
    """Stay at each of a few positions for a few fixes, possibly after a gap."""
    gap_s = draw(st.sampled_from([0, 0, *GAP_DURATIONS_S]))
    if gap_s and shift.gap_count < MAX_GAP_COUNT:
        shift.gap_count += 1
        shift.add_step("point", gap_s, build_fix())
    for north_m in draw(st.lists(north_offsets_m, min_size=2, max_size=3, unique=True)):
        for _ in range(draw(st.sampled_from([2, 1, 3]))):
            shift.add_step("point", draw(intervals_s), build_fix(north_m, 0, draw(accuracies_m)))


def add_patrol(draw, shift, is_ended):
    started_at = shift.add_step("patrolStart", 30, build_fix()).at
    window_offset_minutes = draw(st.sampled_from([0, 30, -90]))
    shift.window_starts[started_at] = offset_time(started_at, minutes=window_offset_minutes)
    add_path(draw, shift)
    for index in draw(st.lists(st.sampled_from([0, 1]), max_size=2)):
        fix = build_fix(CHECKPOINT_OFFSETS_M[index], 0, draw(accuracies_m))
        shift.add_step("visit", draw(intervals_s), fix, index)
    # Only the points between these two hours keep the patrol from being abandoned.
    for _ in range(draw(st.sampled_from([0, 2]))):
        shift.add_step("point", 65 * 60, build_fix())
    if is_ended:
        shift.add_step("patrolEnd", 30, build_fix())


@st.composite
def generate_shift(draw):
    """The shift is shorter than 16 h. Its last points follow the check-out, if it has one."""
    shift = GeneratedShift(draw(st.lists(extra_zones, max_size=2)))
    add_path(draw, shift)
    if draw(st.booleans()):
        add_patrol(draw, shift, is_ended=True)
    add_patrol(draw, shift, is_ended=draw(st.booleans()))
    if draw(st.booleans()):
        shift.add_step("checkOut", 30, build_fix(draw(north_offsets_m)))
    add_path(draw, shift)
    return shift


def build_in_order_deliveries(shift):
    """Send each step alone, as it happens."""
    return [Delivery(step.at, [step]) for step in shift.steps]


@st.composite
def generate_faulty_deliveries(draw, shift):
    """Batches are delayed and repeated independently. Captures are delayed but keep their order."""
    capture_delay = draw(delays)
    deliveries = [
        Delivery(step.at + capture_delay, [step]) for step in shift.steps if step.kind != "point"
    ]
    points = [step for step in shift.steps if step.kind == "point"]
    if draw(st.booleans()):
        points = draw(st.permutations(points))
    while points:
        batch_size = draw(st.sampled_from([3, 1, 2, 8]))
        batch, points = points[:batch_size], points[batch_size:]
        for delay in draw(st.lists(delays, min_size=1, max_size=2)):
            deliveries.append(Delivery(max(step.at for step in batch) + delay, batch))
    return sorted(deliveries, key=lambda delivery: delivery.sent_at)
