"""Loads, with one query, all the rows that new location points can change."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.orm import contains_eager, load_only

from beatline.accounts.models import User
from beatline.attendance.models import Shift
from beatline.core.column_types import UtcDateTime
from beatline.core.database import CompanySession
from beatline.patrols.models import Patrol
from beatline.tracking.models import ShiftTrack
from beatline.zones.cache import VERSION_QUERY, get_company_zones
from beatline.zones.rules import GeofenceIndex

FIRST_AT = bindparam("first_at", type_=UtcDateTime())
LAST_AT = bindparam("last_at", type_=UtcDateTime())

IS_SHIFT_OVERLAPPING = and_(
    Shift.check_in_at <= LAST_AT,
    or_(
        Shift.check_out_at >= FIRST_AT,
        and_(Shift.check_out_at.is_(None), Shift.auto_end_at >= FIRST_AT),
    ),
)
IS_PATROL_OVERLAPPING = and_(Patrol.started_at <= LAST_AT, Patrol.timeline_end_at >= FIRST_AT)

# Statements on the ingest path are built once, because building one costs more than running it.
TIMELINES_QUERY = (
    select(ShiftTrack, Patrol, VERSION_QUERY.scalar_subquery())
    .join(ShiftTrack.shift)
    .outerjoin(Patrol, and_(Patrol.shift_id == Shift.id, IS_PATROL_OVERLAPPING))
    .where(Shift.user_id.in_(bindparam("user_ids")), IS_SHIFT_OVERLAPPING)
    .options(
        # A new alert needs the user's name.
        contains_eager(ShiftTrack.shift).joinedload(Shift.user).load_only(User.name),
        load_only(
            Patrol.user_id,
            Patrol.started_at,
            Patrol.ended_at,
            Patrol.timeline_end_at,
            Patrol.abandon_at,
            Patrol.progress,
        ),
    )
)


@dataclass(frozen=True)
class ShiftTimeline:
    track: ShiftTrack
    geofences: GeofenceIndex
    patrols: list[Patrol] = field(default_factory=list)


def find_timelines(
    session: CompanySession, user_ids: Sequence[UUID], first_at: datetime, last_at: datetime
) -> dict[UUID, list[ShiftTimeline]]:
    """Return each user's shifts, in order, and patrols that overlap `first_at` to `last_at`."""
    parameters = {"user_ids": user_ids, "first_at": first_at, "last_at": last_at}
    timelines_by_track: dict[ShiftTrack, ShiftTimeline] = {}
    for track, patrol, zones_version in session.execute(TIMELINES_QUERY, parameters).all():
        if track not in timelines_by_track:
            geofences = get_company_zones(session, zones_version).geofences
            timelines_by_track[track] = ShiftTimeline(track, geofences)
        if patrol is not None:
            timelines_by_track[track].patrols.append(patrol)

    timelines_by_user_id: dict[UUID, list[ShiftTimeline]] = {user_id: [] for user_id in user_ids}
    for track in sorted(timelines_by_track, key=lambda track: track.shift.check_in_at):
        timelines_by_user_id[track.shift.user_id].append(timelines_by_track[track])
    return timelines_by_user_id
