"""Starts and ends a shift together with its tracking state."""

from beatline.accounts.capture_context import CaptureContext
from beatline.attendance.models import Attendance, AttendanceType
from beatline.attendance.schemas import AttendanceCreate
from beatline.attendance.service import create_check_in, create_check_out
from beatline.captures.timeline import apply_shift_end
from beatline.tracking.tracks import create_track


def record_attendance(context: CaptureContext, body: AttendanceCreate) -> Attendance:
    if body.type is AttendanceType.IN:
        attendance = create_check_in(context, body)
        create_track(context.session, attendance.shift, body)
    else:
        attendance = create_check_out(context, body)
        apply_shift_end(context.session, attendance.shift)
    return attendance
