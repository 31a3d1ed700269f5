"""Stores a user's fixes and updates everything that is derived from them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from beatline.accounts.capture_context import CaptureContext
from beatline.attendance.models import Shift
from beatline.core.database import CompanySession
from beatline.core.schemas import FixFields
from beatline.geo.positions import Fix
from beatline.patrols.timeline import update_patrols, update_timeline_ends
from beatline.tracking.models import ShiftTrack
from beatline.tracking.points import find_stored_instants, insert_points
from beatline.tracking.schemas import LocationBatchResponse, LocationPointCreate
from beatline.tracking.signal_alerts import (
    can_disprove_signal_alert,
    withdraw_disproved_signal_alerts,
)
from beatline.tracking.tracks import find_tracks, truncate_track, update_live_position, update_track


def select_shift_points(
    shifts: Sequence[Shift], points: Sequence[LocationPointCreate]
) -> list[LocationPointCreate]:
    """Return the points that lie within one of `shifts`, both ends included."""
    shift_instants = set()
    for shift in shifts:
        first_at, last_at = shift.check_in_at, shift.ends_at
        shift_instants |= {point.at for point in points if first_at <= point.at <= last_at}
    return [point for point in points if point.at in shift_instants]


def remove_duplicate_points(
    context: CaptureContext, tracks: Sequence[ShiftTrack], points: Sequence[LocationPointCreate]
) -> list[LocationPointCreate]:
    """Keep the first point of each instant that has none stored. `points` are in time order."""
    seen_instants = set()
    if points and any(points[0].at <= track.last_point_at for track in tracks):
        seen_instants = find_stored_instants(context, [point.at for point in points])

    new_points = []
    for point in points:
        if point.at not in seen_instants:
            seen_instants.add(point.at)
            new_points.append(point)
    return new_points


def derive_shift_state(
    context: CaptureContext, track: ShiftTrack, new_points: Sequence[LocationPointCreate]
) -> None:
    fixes = [Fix(point.at, point.lat, point.lng, point.accuracy_m) for point in new_points]
    if can_disprove_signal_alert(track, new_points[0].at):
        withdraw_disproved_signal_alerts(context.session, track)
    update_track(context.session, track, fixes)
    update_live_position(context, track, new_points[-1])
    update_patrols(context.session, track.shift, fixes)


def ingest_points(
    context: CaptureContext, points: Sequence[LocationPointCreate]
) -> LocationBatchResponse:
    """Store the points that lie within the user's shifts and time limit. Discard the others."""
    latest_allowed_at = context.latest_allowed_at
    allowed_points = sorted(
        (point for point in points if point.at <= latest_allowed_at), key=lambda point: point.at
    )
    if not allowed_points:
        return LocationBatchResponse(stored_count=0, duplicate_count=0, discarded_count=len(points))

    tracks = find_tracks(
        context.session, context.user_id, allowed_points[0].at, allowed_points[-1].at
    )
    accepted_points = select_shift_points([track.shift for track in tracks], allowed_points)
    new_points = remove_duplicate_points(context, tracks, accepted_points)
    insert_points(context, new_points)
    for track in tracks:
        if shift_points := select_shift_points([track.shift], new_points):
            derive_shift_state(context, track, shift_points)

    return LocationBatchResponse(
        stored_count=len(new_points),
        duplicate_count=len(accepted_points) - len(new_points),
        discarded_count=len(points) - len(accepted_points),
    )


def ingest_capture_fix(context: CaptureContext, at: datetime, fix: FixFields) -> None:
    point = LocationPointCreate(
        id=uuid4(), at=at, lat=fix.lat, lng=fix.lng, accuracy_m=fix.accuracy_m, mocked=fix.mocked
    )
    ingest_points(context, [point])


def apply_shift_end(session: CompanySession, shift: Shift) -> None:
    """Update the shift's points, events, alerts and patrols after `shift.ends_at` has changed."""
    truncate_track(session, shift)
    withdraw_disproved_signal_alerts(session, session.get_one(ShiftTrack, shift.id))
    update_timeline_ends(session, shift)
