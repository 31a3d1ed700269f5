"""Keeps a shift's zone state and live position consistent with its location points."""

from collections.abc import Sequence
from datetime import datetime

from beatline.accounts.capture_context import CaptureContext
from beatline.attendance.models import Shift
from beatline.attendance.service import find_next_check_in_time
from beatline.core.clock import MIN_INSTANT
from beatline.core.database import CompanySession
from beatline.core.schemas import FixFields
from beatline.geo.positions import Fix
from beatline.tracking.models import ShiftTrack
from beatline.tracking.points import delete_points, load_fixes
from beatline.tracking.rules import ZoneState, derive_zone_events
from beatline.tracking.schemas import LivePosition, LocationPointCreate, PositionMessage
from beatline.tracking.zone_events import add_zone_events, replace_zone_events
from beatline.zones.cache import get_geofences
from beatline.zones.rules import GeofenceIndex


def create_track(session: CompanySession, shift: Shift, check_in_fix: FixFields) -> None:
    track = ShiftTrack(
        shift=shift,
        last_point_at=MIN_INSTANT,
        zone_state=ZoneState(),
        position_at=min(shift.check_in_at, shift.synced_at),
        lat=check_in_fix.lat,
        lng=check_in_fix.lng,
        accuracy_m=check_in_fix.accuracy_m,
    )
    session.add(track)
    # Adjacent shifts share the point at the instant where one ends and the next starts.
    if load_fixes(session, shift.user_id, shift.check_in_at, shift.ends_at):
        rebuild_track(session, track, get_geofences(session))


def rebuild_track(
    session: CompanySession, track: ShiftTrack, geofences: GeofenceIndex
) -> list[Fix]:
    """Derive the zone events again from all of the shift's fixes, and return those fixes."""
    shift = track.shift
    fixes = load_fixes(session, shift.user_id, shift.check_in_at, shift.ends_at)
    track.zone_state, transitions = derive_zone_events(
        ZoneState(), fixes, geofences, shift.synced_at
    )
    track.last_point_at = fixes[-1].at
    replace_zone_events(session, shift, transitions, geofences)
    return fixes


def update_track(
    session: CompanySession, track: ShiftTrack, new_fixes: Sequence[Fix], geofences: GeofenceIndex
) -> None:
    """Apply stored `new_fixes`, in time order. Out-of-order fixes cause a rebuild."""
    if new_fixes[0].at <= track.last_point_at:
        rebuild_track(session, track, geofences)
        return
    track.zone_state, transitions = derive_zone_events(
        track.zone_state, new_fixes, geofences, track.shift.synced_at
    )
    track.last_point_at = new_fixes[-1].at
    add_zone_events(session, track.shift, transitions, geofences)


def truncate_track(session: CompanySession, shift: Shift) -> None:
    """Delete the points after the shift's end, with everything derived from them."""
    track = session.get_one(ShiftTrack, shift.id)
    if track.last_point_at <= shift.ends_at:
        return
    next_check_in_at = find_next_check_in_time(session, shift.user_id, shift.check_in_at)
    delete_points(session, shift.user_id, shift.ends_at, next_check_in_at)
    last_fix = rebuild_track(session, track, get_geofences(session))[-1]
    set_position(track, last_fix, min(last_fix.at, track.position_at))


def set_position(track: ShiftTrack, fix: Fix, position_at: datetime) -> None:
    track.position_at = position_at
    track.lat = fix.lat
    track.lng = fix.lng
    track.accuracy_m = fix.accuracy_m


def build_live_position(track: ShiftTrack) -> LivePosition:
    return LivePosition(
        user_id=track.shift.user_id,
        at=track.position_at,
        lat=track.lat,
        lng=track.lng,
        accuracy_m=track.accuracy_m,
        battery=track.battery,
    )


def update_live_position(
    context: CaptureContext, track: ShiftTrack, point: LocationPointCreate
) -> None:
    # Capped at the receive time, so that a fix from a fast clock cannot freeze the marker.
    position_at = min(point.at, context.received_at)
    if position_at < track.position_at:
        return
    set_position(track, point, position_at)
    if point.battery is not None:
        track.battery = point.battery
    if track.shift.ends_at > context.received_at:
        context.session.queue_message(PositionMessage(position=build_live_position(track)))
