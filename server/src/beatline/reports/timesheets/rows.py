"""A timesheet's rows. No minute of a user's time is counted twice, whatever is uploaded later."""

from dataclasses import dataclass
from uuid import UUID

from beatline.attendance.models import ShiftStatus
from beatline.core.database import CompanySession
from beatline.core.flags import EvidenceFlag
from beatline.reports.corrections.queries import load_corrected_intervals
from beatline.reports.corrections.schemas import CorrectionResponse
from beatline.reports.names import Employee, load_names
from beatline.reports.rules import ShiftInterval, compute_duration_minutes, is_overlapping
from beatline.reports.scope import ReportScope
from beatline.reports.timesheets.queries import (
    CapturedShift,
    CorrectedShift,
    load_capture_flags,
    load_corrected_shifts,
    load_uncorrected_shifts,
)
from beatline.reports.timesheets.schemas import (
    TimesheetRow,
    TimesheetStatus,
)
from beatline.zones.models import Zone

ATTENTION_STATUSES = {
    TimesheetStatus.MISSING_CHECK_OUT,
    TimesheetStatus.OVERLAPPING,
    TimesheetStatus.OVERLONG,
}
# These put the times or the user's presence in doubt.
ATTENTION_FLAGS = {
    EvidenceFlag.CLOCK_SKEW,
    EvidenceFlag.MOCK_LOCATION,
    EvidenceFlag.RECEIVED_AFTER_DEACTIVATION,
}


@dataclass(frozen=True)
class TimesheetContext:
    scope: ReportScope
    employees: dict[UUID, Employee]
    site_names: dict[UUID, str]
    flags_by_shift: dict[UUID, set[EvidenceFlag]]
    corrected_intervals_by_user: dict[UUID, list[ShiftInterval]]


def compute_captured_status(context: TimesheetContext, shift: CapturedShift) -> TimesheetStatus:
    interval = ShiftInterval(shift.id, shift.check_in_at, shift.check_out_at)
    corrected_intervals = context.corrected_intervals_by_user.get(shift.user_id, ())
    if any(is_overlapping(interval, other) for other in corrected_intervals):
        return TimesheetStatus.OVERLAPPING
    if shift.status is ShiftStatus.OPEN:
        return TimesheetStatus.OPEN
    if shift.check_out_at is None:
        return TimesheetStatus.MISSING_CHECK_OUT
    if shift.check_out_at > shift.auto_end_at:
        return TimesheetStatus.OVERLONG
    return TimesheetStatus.COMPLETE


def build_captured_row(context: TimesheetContext, shift: CapturedShift) -> TimesheetRow:
    status = compute_captured_status(context, shift)
    flags = set(context.flags_by_shift.get(shift.id, ()))
    if shift.status is ShiftStatus.MISSING_CHECK_OUT:
        flags.add(EvidenceFlag.MISSING_CHECK_OUT)
    duration_minutes = None
    if shift.check_out_at and status is not TimesheetStatus.OVERLAPPING:
        duration_minutes = compute_duration_minutes(shift.check_in_at, shift.check_out_at)

    employee = context.employees[shift.user_id]
    return TimesheetRow(
        shift_id=shift.id,
        user_id=shift.user_id,
        name=employee.name,
        employee_id=employee.employee_id,
        date=shift.check_in_at.astimezone(context.scope.timezone).date(),
        site_id=shift.site_id,
        site_name=context.site_names[shift.site_id],
        status=status,
        check_in_at=shift.check_in_at,
        check_out_at=shift.check_out_at,
        duration_minutes=duration_minutes,
        flags=sorted(flags),
        needs_attention=status in ATTENTION_STATUSES or bool(flags & ATTENTION_FLAGS),
        captured_check_in_at=shift.check_in_at,
        captured_check_out_at=shift.check_out_at,
        correction=None,
    )


def build_corrected_row(context: TimesheetContext, shift: CorrectedShift) -> TimesheetRow:
    correction = shift.correction
    status, duration_minutes = TimesheetStatus.EXCLUDED, None
    if correction.check_out_at:
        status = TimesheetStatus.CORRECTED if shift.captured_check_in_at else TimesheetStatus.ADDED
        duration_minutes = compute_duration_minutes(correction.check_in_at, correction.check_out_at)

    employee = context.employees[correction.user_id]
    return TimesheetRow(
        shift_id=correction.shift_id,
        user_id=correction.user_id,
        name=employee.name,
        employee_id=employee.employee_id,
        date=correction.check_in_at.astimezone(context.scope.timezone).date(),
        site_id=correction.site_id,
        site_name=context.site_names[correction.site_id],
        status=status,
        check_in_at=correction.check_in_at,
        check_out_at=correction.check_out_at,
        duration_minutes=duration_minutes,
        flags=sorted(context.flags_by_shift.get(correction.shift_id, ())),
        needs_attention=False,
        captured_check_in_at=shift.captured_check_in_at,
        captured_check_out_at=shift.captured_check_out_at,
        correction=CorrectionResponse.model_validate(correction),
    )


def compute_timesheet_rows(
    session: CompanySession, scope: ReportScope, employees: dict[UUID, Employee]
) -> list[TimesheetRow]:
    """Return one row for each shift, in the order of the check-ins."""
    shifts = load_uncorrected_shifts(session, scope)
    last_end_at = max([scope.end_at, *(shift.check_out_at or scope.end_at for shift in shifts)])
    context = TimesheetContext(
        scope=scope,
        employees=employees,
        site_names=load_names(session, Zone),
        flags_by_shift=load_capture_flags(session, scope),
        # Not limited to the scope: a correction at another site or on another date can overlap.
        corrected_intervals_by_user=load_corrected_intervals(session, scope.start_at, last_end_at),
    )
    rows = [build_captured_row(context, shift) for shift in shifts]
    rows += [build_corrected_row(context, shift) for shift in load_corrected_shifts(session, scope)]
    return sorted(rows, key=lambda row: (row.check_in_at, row.name, row.shift_id))
