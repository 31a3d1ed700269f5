"""When each staff member works. A shift is divided into slots, each with at most one patrol."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from beatline_dev.demo import DEMO, RosterEntry

SHIFT_DURATION = timedelta(hours=12)
SLOT_DURATION = timedelta(minutes=90)
WINDOW_DURATION = timedelta(hours=1)
SCHEDULED_SLOT_INDEXES = (1, 5)


@dataclass(frozen=True)
class Shift:
    staff: RosterEntry
    start: datetime

    @property
    def end(self) -> datetime:
        return self.start + SHIFT_DURATION

    def get_slot_start(self, slot_index: int) -> datetime:
        return self.start + slot_index * SLOT_DURATION

    def get_slot_index(self, instant: datetime) -> int:
        return (instant - self.start) // SLOT_DURATION


def build_shift(staff: RosterEntry, day: date) -> Shift:
    start = datetime.combine(day, staff.shift_start, DEMO.company.timezone)
    return Shift(staff, start.astimezone(UTC))


def list_shifts(staff: RosterEntry, earliest: datetime, latest: datetime) -> list[Shift]:
    """Return the shifts that start after `earliest` and not after `latest`, oldest first."""
    first_day = earliest.astimezone(DEMO.company.timezone).date()
    days = [first_day + timedelta(days=index) for index in range((latest - earliest).days + 2)]
    shifts = [build_shift(staff, day) for day in days if day.isoweekday() in staff.weekdays]
    return [shift for shift in shifts if earliest < shift.start <= latest]


def find_shift(staff: RosterEntry, instant: datetime) -> Shift | None:
    return next(iter(list_shifts(staff, instant - SHIFT_DURATION, instant)), None)
