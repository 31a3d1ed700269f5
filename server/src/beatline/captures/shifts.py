"""Starts and ends a shift together with its tracking state.

With two phones, a late check-out and check-in can split a shift that already has later records.
Those records then move to the new shift.
"""

from sqlalchemy import select

from beatline.accounts.capture_context import CaptureContext
from beatline.attendance.models import Attendance, AttendanceType, Shift
from beatline.attendance.schemas import AttendanceCreate
from beatline.attendance.service import assign_shift, create_check_in, create_check_out
from beatline.captures.timeline import apply_shift_end, ingest_capture_fix
from beatline.core.database import CompanySession
from beatline.core.flags import EvidenceFlag
from beatline.core.schemas import FixFields
from beatline.patrols.models import Patrol
from beatline.patrols.timeline import update_timeline_ends
from beatline.tracking.tracks import create_track


def move_later_check_outs(context: CaptureContext, new_shift: Shift) -> None:
    check_outs = context.session.scalars(
        select(Attendance)
        .join(Attendance.shift)
        .where(Attendance.user_id == new_shift.user_id, Attendance.at > new_shift.check_in_at)
        .where(Shift.check_in_at < new_shift.check_in_at)
        .order_by(Attendance.at)
    ).all()
    if not check_outs:
        return
    for check_out in check_outs:
        assign_shift(check_out, new_shift, configuration_at=check_out.at)
    first_check_out = check_outs[0]
    new_shift.check_out_at = first_check_out.at
    apply_shift_end(context.session, new_shift)
    # The late check-out deleted this point, which was outside every shift until now.
    fix = FixFields.model_validate(first_check_out)
    fix.mocked = EvidenceFlag.MOCK_LOCATION in first_check_out.flags
    ingest_capture_fix(context, first_check_out.at, fix)


def move_later_patrols(session: CompanySession, new_shift: Shift) -> None:
    patrols = session.scalars(
        select(Patrol)
        .join(Patrol.shift)
        .where(Patrol.user_id == new_shift.user_id, Patrol.started_at >= new_shift.check_in_at)
        .where(Shift.check_in_at < new_shift.check_in_at)
    ).all()
    if not patrols:
        return
    for patrol in patrols:
        patrol.shift_id = new_shift.id
        if patrol.route_id is None:
            patrol.site_id = new_shift.site_id
    update_timeline_ends(session, new_shift)


def record_attendance(context: CaptureContext, body: AttendanceCreate) -> Attendance:
    if body.type is AttendanceType.IN:
        attendance = create_check_in(context, body)
        create_track(context.session, attendance.shift, body)
        move_later_check_outs(context, attendance.shift)
        move_later_patrols(context.session, attendance.shift)
    else:
        attendance = create_check_out(context, body)
        apply_shift_end(context.session, attendance.shift)
    return attendance
