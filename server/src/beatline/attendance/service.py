"""Check-in and check-out. Each is judged at its device time, not its receive time."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from beatline.accounts.capture_context import CaptureContext
from beatline.accounts.companies import load_max_shift_hours
from beatline.attendance.models import Attendance, Shift
from beatline.attendance.schemas import AttendanceCreate
from beatline.core.clock import MAX_INSTANT
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError
from beatline.core.flags import EvidenceFlag
from beatline.core.revisions import get_configuration_time, get_revision_at
from beatline.core.schemas import FixFields
from beatline.geo.positions import MAX_ACCURACY_M
from beatline.geo.shapes import is_borderline
from beatline.media.service import resolve_selfie_url
from beatline.zones.cache import get_geofences


class NotCheckedInError(ApiError):
    def __init__(self, at: datetime) -> None:
        super().__init__(409, "not_checked_in", f"The user has no open shift at {at.isoformat()}")


def find_latest_shift(context: CaptureContext, at: datetime) -> Shift | None:
    """Return the user's last shift that started at or before `at`, even if it has ended."""
    return context.session.scalar(
        select(Shift)
        .where(Shift.user_id == context.user_id, Shift.check_in_at <= at)
        .order_by(Shift.check_in_at.desc())
        .limit(1)
    )


def find_shift_at(context: CaptureContext, at: datetime) -> Shift | None:
    shift = find_latest_shift(context, at)
    return shift if shift and (at < shift.ends_at or at == shift.check_in_at) else None


def validate_accuracy(accuracy_m: float) -> None:
    if accuracy_m > MAX_ACCURACY_M:
        message = f"accuracyM must be at most {MAX_ACCURACY_M}, got {accuracy_m}"
        raise ApiError(422, "poor_accuracy", message)


def find_next_check_in_time(session: CompanySession, user_id: UUID, at: datetime) -> datetime:
    """Return the time of the user's first check-in after `at`, or `MAX_INSTANT` without one."""
    statement = select(func.min(Shift.check_in_at)).where(
        Shift.user_id == user_id, Shift.check_in_at > at
    )
    return session.scalar(statement) or MAX_INSTANT


def compute_auto_end(
    context: CaptureContext, check_in_at: datetime, configuration_at: datetime
) -> datetime:
    max_shift_hours = load_max_shift_hours(context.session, context.company, configuration_at)
    return min(
        check_in_at + timedelta(hours=max_shift_hours),
        find_next_check_in_time(context.session, context.user_id, check_in_at),
        context.deactivated_at or MAX_INSTANT,
    )


def assign_shift(attendance: Attendance, shift: Shift, configuration_at: datetime) -> None:
    """Set the fields that depend on the shift's site as it was at `configuration_at`."""
    site_revision = get_revision_at(shift.site.revisions, configuration_at)
    site_shape = site_revision.build_shape()
    fix = FixFields.model_validate(attendance)
    flags = attendance.flags - {EvidenceFlag.BORDERLINE, EvidenceFlag.STALE_CONFIGURATION}
    if is_borderline(site_shape, fix, fix.accuracy_m):
        flags.add(EvidenceFlag.BORDERLINE)
    if site_revision.valid_until <= attendance.at:
        flags.add(EvidenceFlag.STALE_CONFIGURATION)
    attendance.shift_id = shift.id
    attendance.zone_id = shift.site_id
    attendance.inside_zone = site_shape.contains_position(fix)
    attendance.flags = flags


def add_attendance(context: CaptureContext, body: AttendanceCreate, shift: Shift) -> Attendance:
    attendance = Attendance(
        id=body.id,
        user_id=context.user_id,
        type=body.type,
        at=body.at,
        lat=body.lat,
        lng=body.lng,
        accuracy_m=body.accuracy_m,
        selfie_id=resolve_selfie_url(context, body.selfie_url),
        flags=context.build_flags(body.mocked),
        synced_at=context.received_at,
    )
    assign_shift(attendance, shift, get_configuration_time(body.at, body.snapshot_at))
    context.session.add(attendance)
    context.session.flush()
    context.session.queue_change("attendance", "live")
    return attendance


def create_check_in(context: CaptureContext, body: AttendanceCreate) -> Attendance:
    validate_accuracy(body.accuracy_m)
    if find_shift_at(context, body.at):
        message = f"The user already has a shift at {body.at.isoformat()}"
        raise ApiError(409, "already_checked_in", message)
    configuration_at = get_configuration_time(body.at, body.snapshot_at)
    site = get_geofences(context.session).find_site(body, configuration_at)
    if site is None:
        raise ApiError(422, "outside_zone", "lat and lng are outside every zone of kind site")

    shift = Shift(
        id=body.id,
        user_id=context.user_id,
        site_id=site.zone_id,
        check_in_at=body.at,
        auto_end_at=compute_auto_end(context, body.at, configuration_at),
        synced_at=context.received_at,
    )
    context.session.add(shift)
    context.session.flush()
    return add_attendance(context, body, shift)


def create_check_out(context: CaptureContext, body: AttendanceCreate) -> Attendance:
    """End the shift. A check-out dated after `auto_end_at` replaces that deadline."""
    validate_accuracy(body.accuracy_m)
    shift = find_latest_shift(context, body.at)
    if shift is None or (shift.check_out_at is not None and shift.check_out_at <= body.at):
        raise NotCheckedInError(body.at)
    shift.check_out_at = body.at
    return add_attendance(context, body, shift)
