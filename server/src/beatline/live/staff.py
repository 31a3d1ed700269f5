"""Everyone who is on duty, with their last position.

The list has no pages, so it reads plain columns, which cost a fraction of ORM objects.
"""

from uuid import UUID

from sqlalchemy import select

from beatline.accounts.models import User
from beatline.attendance.models import IS_SHIFT_OPEN, Shift
from beatline.attendance.schemas import ShiftSummary
from beatline.core.database import CompanySession
from beatline.live.schemas import LiveStaffResponse
from beatline.patrols.models import IS_PATROL_ACTIVE, Patrol
from beatline.patrols.schemas import PatrolSummary
from beatline.routes.models import Route
from beatline.tracking.models import ShiftTrack
from beatline.zones.models import Zone
from beatline.zones.service import build_zone_conditions

STAFF_QUERY = (
    select(
        Shift.user_id,
        User.name,
        User.employee_id,
        User.phone_work,
        ShiftTrack.position_at.label("at"),
        ShiftTrack.lat,
        ShiftTrack.lng,
        ShiftTrack.accuracy_m,
        ShiftTrack.battery,
        Shift.id,
        Shift.site_id,
        Zone.name.label("site_name"),
        Shift.check_in_at,
        Shift.auto_end_at,
    )
    .select_from(Shift)
    .join(ShiftTrack)
    .join(Shift.user)
    .join(Shift.site)
    .where(IS_SHIFT_OPEN)
    .order_by(Shift.auto_end_at)
)

ACTIVE_PATROLS_QUERY = (
    select(
        Patrol.shift_id,
        Patrol.id,
        Patrol.assignment_id,
        Patrol.route_id,
        Route.name.label("route_name"),
        Patrol.site_id,
        Patrol.status,
        Patrol.started_at,
        Patrol.expected_minutes,
        Patrol.checkpoint_count,
        Patrol.visited_count,
    )
    .outerjoin(Patrol.route)
    .where(IS_PATROL_ACTIVE)
    .order_by(Patrol.abandon_at)
)


def list_staff_on_duty(session: CompanySession, site_id: UUID | None) -> list[LiveStaffResponse]:
    statement = STAFF_QUERY.where(*build_zone_conditions(session, Shift.site_id, site_id))
    # A check-in dated in the future leaves the previous shift open until then. The later one wins.
    rows_by_user_id = {row.user_id: row._asdict() for row in session.execute(statement)}
    patrols_by_shift_id = {
        row.shift_id: PatrolSummary(**row._asdict())
        for row in session.execute(ACTIVE_PATROLS_QUERY)
    }

    staff = []
    for row in rows_by_user_id.values():
        shift = ShiftSummary(**row)
        patrol = patrols_by_shift_id.get(shift.id)
        patrol_id = patrol.id if patrol else None
        staff.append(LiveStaffResponse(**row, shift=shift, patrol=patrol, patrol_id=patrol_id))
    return staff
