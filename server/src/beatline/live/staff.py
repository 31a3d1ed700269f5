"""Everyone who is on duty, with their last position."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, case, select

from beatline.accounts.models import User
from beatline.attendance.models import IS_SHIFT_OPEN, Shift
from beatline.core.clock import MIN_INSTANT
from beatline.core.database import CompanySession
from beatline.core.json_columns import build_json_object, coerce_json
from beatline.live.schemas import LiveStaffResponse
from beatline.patrols.models import IS_PATROL_ACTIVE, Patrol
from beatline.routes.models import Route
from beatline.tracking.models import ShiftTrack
from beatline.zones.models import Zone
from beatline.zones.service import build_zone_conditions

PATROL_JSON = build_json_object(
    id=Patrol.id,
    assignment_id=Patrol.assignment_id,
    route_id=Patrol.route_id,
    route_name=Route.name,
    site_id=Patrol.site_id,
    status=Patrol.status,
    started_at=Patrol.started_at,
    expected_minutes=Patrol.expected_minutes,
    checkpoint_count=Patrol.checkpoint_count,
    visited_count=Patrol.visited_count,
)
STAFF_MEMBER_JSON = build_json_object(
    user_id=Shift.user_id,
    name=User.name,
    employee_id=User.employee_id,
    phone_work=User.phone_work,
    at=ShiftTrack.position_at,
    lat=ShiftTrack.lat,
    lng=ShiftTrack.lng,
    accuracy_m=ShiftTrack.accuracy_m,
    battery=ShiftTrack.battery,
    shift=build_json_object(
        id=Shift.id,
        site_id=Shift.site_id,
        site_name=Zone.name,
        check_in_at=Shift.check_in_at,
        auto_end_at=Shift.auto_end_at,
    ),
    patrol_id=Patrol.id,
    patrol=case((Patrol.id.is_not(None), PATROL_JSON)),
)
STAFF_QUERY = (
    select(coerce_json(LiveStaffResponse, STAFF_MEMBER_JSON))
    .select_from(Shift)
    .join(ShiftTrack)
    .join(Shift.user)
    .join(Shift.site)
    .outerjoin(Patrol, and_(Patrol.shift_id == Shift.id, IS_PATROL_ACTIVE))
    .outerjoin(Patrol.route)
    .where(IS_SHIFT_OPEN)
)


def get_start_times(member: LiveStaffResponse) -> tuple[datetime, datetime]:
    return member.shift.check_in_at, member.patrol.started_at if member.patrol else MIN_INSTANT


def list_staff_on_duty(session: CompanySession, site_id: UUID | None) -> list[LiveStaffResponse]:
    statement = STAFF_QUERY.where(*build_zone_conditions(session, Shift.site_id, site_id))
    # ORDER BY would copy the JSON to a temporary table on disk.
    members = sorted(session.scalars(statement), key=get_start_times)
    # A start dated in the future leaves the previous shift or patrol open. The later one is listed.
    return list({member.user_id: member for member in members}.values())
