"""Admins' corrections. Each locks the user's row, as captures do, before it checks for overlaps."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from beatline.accounts.caller import Caller
from beatline.accounts.models import User, UserStatus
from beatline.attendance.models import Shift
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError, FieldError
from beatline.core.records import IdConflictError, find_replayed_record, get_record, lock_record
from beatline.reports.corrections.queries import (
    IS_SHIFT_UNCORRECTED,
    find_current_correction,
    get_current_version,
    load_corrected_intervals,
)
from beatline.reports.corrections.schemas import (
    CorrectedTimeFields,
    CorrectionFields,
    ShiftAdditionCreate,
    ShiftAdjustmentCreate,
    ShiftExclusionCreate,
)
from beatline.reports.models import CorrectionKind, TimesheetCorrection
from beatline.reports.rules import ShiftInterval, is_overlapping, truncate_to_minute
from beatline.zones.models import Zone
from beatline.zones.rules import ZoneKind

# A correction may record a double shift that is longer than the company's `max_shift_hours`.
MIN_DURATION_LIMIT_HOURS = 24

AUDIT_ACTIONS = {
    CorrectionKind.ADJUSTMENT: AuditAction.UPDATED,
    CorrectionKind.ADDITION: AuditAction.CREATED,
    CorrectionKind.EXCLUSION: AuditAction.CANCELLED,
}


def build_valid_interval(
    caller: Caller, shift_id: UUID, body: CorrectedTimeFields
) -> ShiftInterval:
    check_in_at = truncate_to_minute(body.check_in_at)
    check_out_at = truncate_to_minute(body.check_out_at)
    max_hours = max(caller.company.max_shift_hours, MIN_DURATION_LIMIT_HOURS)
    if check_out_at <= check_in_at:
        raise FieldError({"checkOutAt": f"must be after checkInAt ({check_in_at.isoformat()})"})
    if check_out_at - check_in_at > timedelta(hours=max_hours):
        raise FieldError({"checkOutAt": f"must be at most {max_hours} hours after checkInAt"})
    if check_out_at > get_current_time():
        raise FieldError({"checkOutAt": "must not be in the future"})
    return ShiftInterval(shift_id, check_in_at, check_out_at)


def require_no_overlap(session: CompanySession, user_id: UUID, interval: ShiftInterval) -> None:
    start_at, end_at = interval.check_in_at, interval.check_out_at or interval.check_in_at
    captured_rows = session.execute(
        select(Shift.id, Shift.check_in_at, Shift.check_out_at).where(
            Shift.user_id == user_id,
            Shift.check_in_at <= end_at,
            func.coalesce(Shift.check_out_at, Shift.check_in_at) >= start_at,
            IS_SHIFT_UNCORRECTED,
        )
    )
    candidates = [ShiftInterval(*row) for row in captured_rows]
    candidates += load_corrected_intervals(session, start_at, end_at)[user_id]
    for candidate in candidates:
        if candidate.shift_id != interval.shift_id and is_overlapping(interval, candidate):
            message = (
                f"checkInAt to checkOutAt overlaps shift {candidate.shift_id}, "
                f"which starts at {candidate.check_in_at.isoformat()}"
            )
            raise ApiError(409, "shift_overlap", message)


def save_correction(
    session: CompanySession,
    kind: CorrectionKind,
    body: CorrectionFields,
    interval: ShiftInterval,
    *,
    user_id: UUID,
    site_id: UUID,
) -> TimesheetCorrection:
    if previous_correction := find_current_correction(session, interval.shift_id):
        previous_correction.is_current = False
    correction = TimesheetCorrection(
        id=body.id,
        user_id=user_id,
        shift_id=interval.shift_id,
        site_id=site_id,
        kind=kind,
        check_in_at=interval.check_in_at,
        check_out_at=interval.check_out_at,
        reason=body.reason,
        author_id=session.actor_id,
    )
    session.add(correction)
    log_change(session, AUDIT_ACTIONS[kind], "reports", correction.id)
    return correction


def lock_shift(session: CompanySession, shift_id: UUID) -> Shift | TimesheetCorrection:
    """Lock the shift's user, and return the version that is current once the lock is held."""
    lock_record(session, User, get_current_version(session, shift_id).user_id)
    return get_current_version(session, shift_id)


def adjust_shift(
    session: CompanySession, caller: Caller, body: ShiftAdjustmentCreate
) -> TimesheetCorrection:
    shift = lock_shift(session, body.shift_id)
    interval = build_valid_interval(caller, body.shift_id, body)
    require_no_overlap(session, shift.user_id, interval)
    return save_correction(
        session,
        CorrectionKind.ADJUSTMENT,
        body,
        interval,
        user_id=shift.user_id,
        site_id=shift.site_id,
    )


def add_shift(
    session: CompanySession, caller: Caller, body: ShiftAdditionCreate
) -> TimesheetCorrection:
    user = lock_record(session, User, body.user_id)
    site = get_record(session, Zone, body.site_id)
    if user.status is UserStatus.DELETED:
        raise FieldError({"userId": f"user {user.id} is deleted"})
    if all(revision.kind is not ZoneKind.SITE for revision in site.revisions):
        raise FieldError({"siteId": f"zone {site.id} is not of kind site"})
    if find_replayed_record(session, Shift, body.id):
        raise IdConflictError(body.id)
    interval = build_valid_interval(caller, body.id, body)
    require_no_overlap(session, user.id, interval)
    return save_correction(
        session, CorrectionKind.ADDITION, body, interval, user_id=user.id, site_id=site.id
    )


def exclude_shift(session: CompanySession, body: ShiftExclusionCreate) -> TimesheetCorrection:
    shift = lock_shift(session, body.shift_id)
    return save_correction(
        session,
        CorrectionKind.EXCLUSION,
        body,
        ShiftInterval(body.shift_id, shift.check_in_at, check_out_at=None),
        user_id=shift.user_id,
        site_id=shift.site_id,
    )
