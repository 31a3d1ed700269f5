"""Keeps each patrol's derived columns consistent with its points, its visits and its shift."""

from collections.abc import Sequence

from sqlalchemy import select

from beatline.attendance.models import Shift
from beatline.checkpoints.rules import InvalidReason
from beatline.core.clock import MAX_INSTANT, get_current_time
from beatline.core.database import CompanySession
from beatline.core.time_series import slice_by_time
from beatline.geo.positions import Fix
from beatline.patrols.alerts import (
    withdraw_disproved_missed_alert,
    withdraw_disproved_overdue_alert,
)
from beatline.patrols.models import Patrol
from beatline.patrols.rules.progress import PatrolProgress, advance_progress, create_progress
from beatline.tracking.points import load_fixes


def queue_patrol_change(session: CompanySession) -> None:
    session.queue_change("patrols", "assignments", "live")


def save_progress(patrol: Patrol, progress: PatrolProgress) -> None:
    # Any further data for an ended patrol is out of order, so its progress need not be kept.
    patrol.progress = None if patrol.ended_at else progress
    patrol.distance_m = progress.distance.distance_m
    patrol.abandon_at = min(progress.inactive_at, patrol.timeline_end_at)


def revalidate_visits(patrol: Patrol) -> None:
    """Apply `outside_patrol`, the one reason that a later upload can add or remove."""
    for visit in patrol.visits:
        if visit.invalid_reason in (None, InvalidReason.OUTSIDE_PATROL):
            is_inside = patrol.contains_instant(visit.at)
            visit.invalid_reason = None if is_inside else InvalidReason.OUTSIDE_PATROL


def summarize_visits(patrol: Patrol) -> None:
    patrol.visit_flags = {flag for visit in patrol.visits for flag in visit.flags}
    visited_ids = {visit.checkpoint_id for visit in patrol.valid_visits}
    patrol.visited_count = len(visited_ids)
    patrol.unvisited_checkpoint_ids = sorted(set(patrol.checkpoint_ids) - visited_ids)


def rebuild_patrol(session: CompanySession, patrol: Patrol) -> None:
    """Derive the patrol's state from its whole timeline."""
    fixes = load_fixes(session, patrol.user_id, patrol.started_at, patrol.timeline_end_at)
    visit_times = [visit.at for visit in patrol.visits if patrol.contains_instant(visit.at)]
    progress = advance_progress(
        create_progress(patrol.started_at), fixes, visit_times, is_ended=bool(patrol.ended_at)
    )
    save_progress(patrol, progress)
    patrol.is_completed = patrol.ended_at is not None and patrol.ended_at <= patrol.abandon_at
    revalidate_visits(patrol)
    summarize_visits(patrol)
    withdraw_disproved_overdue_alert(session, patrol)
    queue_patrol_change(session)


def update_patrol(session: CompanySession, patrol: Patrol, shift_fixes: Sequence[Fix]) -> None:
    """Apply those of the newly stored `shift_fixes`, in time order, that lie within the patrol."""
    new_fixes = slice_by_time(shift_fixes, patrol.started_at, patrol.timeline_end_at)
    if not new_fixes:
        return
    if patrol.progress is None or new_fixes[0].at < patrol.progress.last_activity_at:
        rebuild_patrol(session, patrol)
        return
    previous_abandon_at = patrol.abandon_at
    save_progress(patrol, advance_progress(patrol.progress, new_fixes, [], is_ended=False))
    is_restored = previous_abandon_at <= get_current_time() < patrol.abandon_at
    if is_restored:
        queue_patrol_change(session)


def update_timeline_ends(session: CompanySession, shift: Shift) -> None:
    """Rebuild the shift's patrols whose end has moved after a patrol start or a shift end."""
    patrols = session.scalars(
        select(Patrol).where(Patrol.shift_id == shift.id).order_by(Patrol.started_at.desc())
    ).all()
    next_start_at = MAX_INSTANT
    for patrol in patrols:
        timeline_end_at = min(patrol.ended_at or MAX_INSTANT, shift.ends_at, next_start_at)
        if timeline_end_at != patrol.timeline_end_at:
            patrol.timeline_end_at = timeline_end_at
            rebuild_patrol(session, patrol)
            withdraw_disproved_missed_alert(session, patrol)
        next_start_at = patrol.started_at
