"""Stores a user's fixes and updates everything that is derived from them."""

from collections.abc import Sequence
from datetime import datetime
from itertools import groupby
from uuid import uuid4

from beatline.accounts.capture_context import CaptureContext
from beatline.attendance.models import Shift
from beatline.captures.timeline_query import ShiftTimeline, find_timelines
from beatline.core.bulk_updates import flush_columns
from beatline.core.clock import MAX_INSTANT, MIN_INSTANT
from beatline.core.database import CompanySession
from beatline.core.schemas import FixFields
from beatline.core.time_series import slice_by_time
from beatline.patrols.models import Patrol
from beatline.patrols.timeline import update_patrol, update_timeline_ends
from beatline.tracking.bulk_inserts import UserPoints, insert_points
from beatline.tracking.models import ShiftTrack
from beatline.tracking.points import find_stored_instants
from beatline.tracking.schemas import LocationBatchResponse, LocationPointCreate
from beatline.tracking.signal_alerts import (
    can_disprove_signal_alert,
    withdraw_disproved_signal_alerts,
)
from beatline.tracking.tracks import truncate_track, update_live_position, update_track

TRACK_COLUMNS = (
    ShiftTrack.last_point_at,
    ShiftTrack.zone_state,
    ShiftTrack.position_at,
    ShiftTrack.lat,
    ShiftTrack.lng,
    ShiftTrack.accuracy_m,
    ShiftTrack.battery,
)
PATROL_COLUMNS = (Patrol.progress, Patrol.distance_m, Patrol.abandon_at)


def select_accepted_points(
    batch: UserPoints, tracks: Sequence[ShiftTrack]
) -> list[LocationPointCreate]:
    """Return, in time order, the points that lie within a shift and the user's time limit."""
    points = sorted(batch.points, key=lambda point: point.at)
    accepted_points: list[LocationPointCreate] = []
    for track in tracks:
        first_at = track.shift.check_in_at
        if accepted_points and accepted_points[-1].at >= first_at:
            # Adjacent shifts share the instant at which one ends and the next starts.
            first_at = accepted_points[-1].at + datetime.resolution
        last_at = min(track.shift.ends_at, batch.context.latest_allowed_at)
        accepted_points += slice_by_time(points, first_at, last_at)
    return accepted_points


def remove_duplicate_points(
    context: CaptureContext, tracks: Sequence[ShiftTrack], points: Sequence[LocationPointCreate]
) -> list[LocationPointCreate]:
    """Keep the first point of each instant that has none stored. `points` are in time order."""
    unique_points = [next(group) for _, group in groupby(points, key=lambda point: point.at)]
    if points and any(points[0].at <= track.last_point_at for track in tracks):
        stored_instants = find_stored_instants(context, [point.at for point in unique_points])
        return [point for point in unique_points if point.at not in stored_instants]
    return unique_points


def update_timeline(timeline: ShiftTimeline, batch: UserPoints) -> None:
    """Apply those of the newly stored points of `batch` that lie within the timeline's shift."""
    session, track = batch.context.session, timeline.track
    points = slice_by_time(batch.points, track.shift.check_in_at, track.shift.ends_at)
    if not points:
        return
    if can_disprove_signal_alert(track, points[0].at):
        withdraw_disproved_signal_alerts(session, track)
    update_live_position(batch.context, track, points[-1])
    for patrol in timeline.patrols:
        update_patrol(session, patrol, points)
    update_track(session, track, points, timeline.geofences)


def ingest_points_of_users(
    session: CompanySession, batches: Sequence[UserPoints]
) -> list[LocationBatchResponse]:
    """Store the accepted points of each batch, and discard the others.

    Each batch must belong to a different user, whose row the caller has locked.
    """
    instants = [point.at for batch in batches for point in batch.points]
    timelines_by_user_id = find_timelines(
        session,
        [batch.context.user_id for batch in batches],
        first_at=min(instants, default=MAX_INSTANT),
        last_at=max(instants, default=MIN_INSTANT),
    )

    new_batches = []
    responses = []
    for batch in batches:
        tracks = [timeline.track for timeline in timelines_by_user_id[batch.context.user_id]]
        accepted_points = select_accepted_points(batch, tracks)
        new_points = remove_duplicate_points(batch.context, tracks, accepted_points)
        new_batches.append(UserPoints(batch.context, new_points))
        responses.append(
            LocationBatchResponse(
                stored_count=len(new_points),
                duplicate_count=len(accepted_points) - len(new_points),
                discarded_count=len(batch.points) - len(accepted_points),
            )
        )

    insert_points(session, new_batches)
    for batch in new_batches:
        for timeline in timelines_by_user_id[batch.context.user_id]:
            update_timeline(timeline, batch)
    return responses


def flush_timelines(session: CompanySession) -> None:
    """Write the columns that each fix changes, for all users at once."""
    flush_columns(session, ShiftTrack.shift_id, TRACK_COLUMNS)
    flush_columns(session, Patrol.id, PATROL_COLUMNS)


def ingest_points(
    context: CaptureContext, points: Sequence[LocationPointCreate]
) -> LocationBatchResponse:
    [response] = ingest_points_of_users(context.session, [UserPoints(context, points)])
    return response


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
