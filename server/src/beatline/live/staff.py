"""Everyone who is on duty, with their last position."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from beatline.attendance.models import IS_SHIFT_OPEN, Shift
from beatline.attendance.schemas import ShiftSummary
from beatline.core.database import CompanySession
from beatline.live.schemas import LiveStaffResponse
from beatline.patrols.models import IS_PATROL_ACTIVE, Patrol
from beatline.patrols.schemas import PatrolSummary
from beatline.tracking.models import ShiftTrack
from beatline.tracking.tracks import build_live_position
from beatline.zones.service import build_zone_conditions


def build_staff_response(track: ShiftTrack, patrol: Patrol | None) -> LiveStaffResponse:
    user = track.shift.user
    return LiveStaffResponse(
        **build_live_position(track).model_dump(),
        name=user.name,
        employee_id=user.employee_id,
        phone_work=user.phone_work,
        shift=ShiftSummary.model_validate(track.shift),
        patrol_id=patrol.id if patrol else None,
        patrol=PatrolSummary.model_validate(patrol) if patrol else None,
    )


def list_staff_on_duty(session: CompanySession, site_id: UUID | None) -> list[LiveStaffResponse]:
    tracks = session.scalars(
        select(ShiftTrack)
        .join(ShiftTrack.shift)
        .where(IS_SHIFT_OPEN, *build_zone_conditions(session, Shift.site_id, site_id))
        .order_by(Shift.check_in_at)
        .options(
            contains_eager(ShiftTrack.shift).options(
                joinedload(Shift.user, innerjoin=True), selectinload(Shift.site)
            )
        )
    )
    # A check-in dated in the future leaves the previous shift open until then. The later one wins.
    tracks_by_user_id = {track.shift.user_id: track for track in tracks}

    patrols = session.scalars(
        select(Patrol)
        .where(IS_PATROL_ACTIVE)
        .order_by(Patrol.abandon_at)
        .options(selectinload(Patrol.route))
    )
    patrols_by_shift_id = {patrol.shift_id: patrol for patrol in patrols}
    return [
        build_staff_response(track, patrols_by_shift_id.get(track.shift_id))
        for track in tracks_by_user_id.values()
    ]
