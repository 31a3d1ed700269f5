"""Patrol start and end. Each is judged at its device time, not its receive time."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select

from beatline.accounts.capture_context import CaptureContext
from beatline.accounts.ownership import get_owned_record
from beatline.attendance.models import Shift
from beatline.attendance.service import NotCheckedInError, find_shift_at
from beatline.checkpoints.service import get_checkpoints
from beatline.core.clock import MAX_INSTANT
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError, FieldError
from beatline.core.flags import EvidenceFlag
from beatline.core.revisions import get_configuration_time, get_revision_at
from beatline.media.service import resolve_selfie_url
from beatline.patrols.models import Patrol
from beatline.patrols.schemas import PatrolEnd, PatrolStart
from beatline.patrols.timeline import rebuild_patrol, update_timeline_ends
from beatline.schedules.models import Assignment

EARLY_START_TOLERANCE = timedelta(minutes=15)
ON_TIME_FACTOR = 1.2


def require_no_running_patrol(session: CompanySession, shift: Shift, at: datetime) -> None:
    running_patrol_id = session.scalar(
        select(Patrol.id)
        .where(Patrol.shift_id == shift.id, Patrol.started_at <= at)
        .where(or_(Patrol.abandon_at > at, Patrol.started_at == at))
    )
    if running_patrol_id:
        message = f"Patrol {running_patrol_id} is running at {at.isoformat()}"
        raise ApiError(409, "patrol_active", message)


def require_unused_assignment(session: CompanySession, assignment_id: UUID) -> None:
    patrol_id = session.scalar(select(Patrol.id).where(Patrol.assignment_id == assignment_id))
    if patrol_id:
        message = f"Assignment {assignment_id} already has patrol {patrol_id}"
        raise ApiError(409, "assignment_used", message)


def apply_assignment(
    session: CompanySession, patrol: Patrol, assignment: Assignment, configuration_at: datetime
) -> None:
    """Copy the assignment's route, as it was at `configuration_at`, to `patrol`."""
    revision = get_revision_at(assignment.route.revisions, configuration_at)
    patrol.assignment_id = assignment.id
    patrol.route_id = assignment.route_id
    patrol.site_id = revision.site_id
    patrol.checkpoint_ids = [
        checkpoint.id
        for checkpoint in get_checkpoints(session, revision.checkpoint_ids)
        if not checkpoint.is_archived_at(configuration_at)
    ]
    patrol.checkpoint_count = len(patrol.checkpoint_ids)
    patrol.expected_minutes = revision.expected_minutes
    patrol.due_at = (
        patrol.started_at + timedelta(minutes=revision.expected_minutes) * ON_TIME_FACTOR
    )
    if assignment.starts_at - patrol.started_at > EARLY_START_TOLERANCE:
        patrol.flags.add(EvidenceFlag.EARLY_START)
    if revision.valid_until <= patrol.started_at:
        patrol.flags.add(EvidenceFlag.STALE_CONFIGURATION)


def start_patrol(context: CaptureContext, body: PatrolStart) -> Patrol:
    session = context.session
    selfie_id = resolve_selfie_url(context, body.start_selfie_url)
    assignment = None
    if body.assignment_id:
        assignment = get_owned_record(session, Assignment, body.assignment_id, context.user_id)
    shift = find_shift_at(context, body.started_at)
    if shift is None:
        raise NotCheckedInError(body.started_at)
    require_no_running_patrol(session, shift, body.started_at)

    patrol = Patrol(
        id=body.id,
        user_id=context.user_id,
        shift_id=shift.id,
        site_id=shift.site_id,
        started_at=body.started_at,
        start_lat=body.start_loc.lat,
        start_lng=body.start_loc.lng,
        start_selfie_id=selfie_id,
        flags=context.build_flags(body.start_loc.mocked),
        synced_at=context.received_at,
        timeline_end_at=MAX_INSTANT,
        abandon_at=MAX_INSTANT,
    )
    if assignment:
        require_unused_assignment(session, assignment.id)
        configuration_at = get_configuration_time(body.started_at, body.snapshot_at)
        apply_assignment(session, patrol, assignment, configuration_at)
        assignment.has_patrol = True
        assignment.is_started_in_time = patrol.started_at <= assignment.ends_at
    session.add(patrol)
    update_timeline_ends(session, shift)
    return patrol


def find_ended_patrol(context: CaptureContext, patrol_id: UUID) -> Patrol | None:
    patrol = get_owned_record(context.session, Patrol, patrol_id, context.user_id)
    return patrol if patrol.ended_at else None


def end_patrol(context: CaptureContext, patrol_id: UUID, body: PatrolEnd) -> Patrol:
    """Store the end, also of a patrol that was abandoned before it."""
    patrol = get_owned_record(context.session, Patrol, patrol_id, context.user_id)
    if body.ended_at < patrol.started_at:
        started_at = patrol.started_at.isoformat()
        raise FieldError({"endedAt": f"must not be before startedAt ({started_at})"})

    patrol.end_selfie_id = resolve_selfie_url(context, body.end_selfie_url)
    patrol.ended_at = body.ended_at
    patrol.end_lat = body.end_loc.lat
    patrol.end_lng = body.end_loc.lng
    patrol.end_reason = body.end_reason or None
    patrol.end_synced_at = context.received_at
    patrol.flags = patrol.flags | context.build_flags(body.end_loc.mocked)
    patrol.timeline_end_at = min(patrol.timeline_end_at, body.ended_at)
    rebuild_patrol(context.session, patrol)
    return patrol
