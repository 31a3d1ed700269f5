"""Loads the shifts of a timesheet. A corrected shift is dated by its corrected check-in."""

from collections import defaultdict
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from beatline.attendance.models import Attendance, Shift, ShiftStatus
from beatline.core.database import CompanySession
from beatline.core.flags import EvidenceFlag
from beatline.reports.corrections.queries import IS_SHIFT_UNCORRECTED
from beatline.reports.models import TimesheetCorrection
from beatline.reports.scope import ReportScope, ReportTooLargeError

MAX_SHIFT_COUNT = 100_000


class CapturedShift(NamedTuple):
    id: UUID
    user_id: UUID
    site_id: UUID
    check_in_at: datetime
    check_out_at: datetime | None
    auto_end_at: datetime
    status: ShiftStatus


class CorrectedShift(NamedTuple):
    correction: TimesheetCorrection
    captured_check_in_at: datetime | None
    captured_check_out_at: datetime | None


def build_shift_conditions(scope: ReportScope) -> list[ColumnElement[bool]]:
    return scope.build_conditions(Shift.check_in_at, Shift.site_id, Shift.user_id)


def build_correction_conditions(scope: ReportScope) -> list[ColumnElement[bool]]:
    return [
        TimesheetCorrection.is_current.is_(True),
        *scope.build_conditions(
            TimesheetCorrection.check_in_at,
            TimesheetCorrection.site_id,
            TimesheetCorrection.user_id,
        ),
    ]


def load_uncorrected_shifts(session: CompanySession, scope: ReportScope) -> list[CapturedShift]:
    rows = session.execute(
        select(
            Shift.id,
            Shift.user_id,
            Shift.site_id,
            Shift.check_in_at,
            Shift.check_out_at,
            Shift.auto_end_at,
            Shift.status,
        )
        .where(*build_shift_conditions(scope), IS_SHIFT_UNCORRECTED)
        .limit(MAX_SHIFT_COUNT + 1)
        .execution_options(yield_per=1000)
    )
    shifts = [CapturedShift(*row) for row in rows]
    if len(shifts) > MAX_SHIFT_COUNT:
        raise ReportTooLargeError(MAX_SHIFT_COUNT)
    return shifts


def load_corrected_shifts(session: CompanySession, scope: ReportScope) -> list[CorrectedShift]:
    rows = session.execute(
        select(TimesheetCorrection, Shift.check_in_at, Shift.check_out_at)
        .outerjoin(Shift, Shift.id == TimesheetCorrection.shift_id)
        .where(*build_correction_conditions(scope))
        .options(joinedload(TimesheetCorrection.author))
    )
    return [CorrectedShift(*row) for row in rows]


def load_capture_flags(
    session: CompanySession, scope: ReportScope
) -> dict[UUID, set[EvidenceFlag]]:
    """Return the flags of check-ins and check-outs, by shift id."""
    flagged_records = select(Attendance.shift_id, Attendance.flags).where(
        func.length(Attendance.flags) > 0
    )
    statements = (
        flagged_records.join(Shift).where(*build_shift_conditions(scope)),
        flagged_records.join(
            TimesheetCorrection, TimesheetCorrection.shift_id == Attendance.shift_id
        ).where(*build_correction_conditions(scope)),
    )
    flags_by_shift: defaultdict[UUID, set[EvidenceFlag]] = defaultdict(set)
    for statement in statements:
        for shift_id, flags in session.execute(statement):
            flags_by_shift[shift_id] |= flags
    return flags_by_shift
