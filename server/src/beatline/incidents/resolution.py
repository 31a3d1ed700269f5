"""An assignee's "Mark resolved". It has the effect that it would have had at its device time."""

from datetime import datetime
from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.accounts.capture_context import MAX_FUTURE_OFFSET, CaptureContext
from beatline.accounts.ownership import find_replayed_user_record
from beatline.core.clock import MAX_INSTANT, MIN_INSTANT
from beatline.core.errors import ApiError
from beatline.core.records import IdConflictError, get_record, lock_record
from beatline.incidents.access import find_unassignment_time, require_capture_access
from beatline.incidents.models import (
    UNRESOLVED_STATUSES,
    Incident,
    IncidentStatus,
    IssueEvent,
    IssueEventType,
)
from beatline.incidents.schemas import IssueResolution


def find_resolved_issue(
    context: CaptureContext, incident_id: UUID, resolution_id: UUID
) -> Incident | None:
    """Return the issue in its current state if the resolution is a replay."""
    event = find_replayed_user_record(context.session, IssueEvent, resolution_id, context.user_id)
    if event is None:
        return None
    if event.incident_id != incident_id:
        raise IdConflictError(resolution_id)
    return get_record(context.session, Incident, incident_id)


def get_last_reopening_time(incident: Incident) -> datetime:
    times = (event.at for event in incident.events if event.type is IssueEventType.REOPENED)
    return max(times, default=MIN_INSTANT)


def get_assignment_end(caller: Caller, incident: Incident) -> datetime:
    """Return the last instant at which the caller had the right to resolve the issue."""
    if caller.is_admin or incident.assignee_id == caller.user.id:
        return MAX_INSTANT
    unassigned_at = find_unassignment_time(incident, caller.user.id)
    if unassigned_at is None:
        raise ApiError(403, "forbidden", f"Only the assignee can resolve issue {incident.id}")
    return unassigned_at


def convert_to_server_time(context: CaptureContext, at: datetime) -> datetime:
    """Remove the device's clock offset, so that `at` is comparable with an admin's changes."""
    if context.device_time is None:
        return at
    clock_offset = context.received_at - context.device_time
    # The bound keeps the sum within the range of `datetime`.
    return at + max(clock_offset, -MAX_FUTURE_OFFSET)


def resolve_issue(
    context: CaptureContext, caller: Caller, incident_id: UUID, body: IssueResolution
) -> Incident:
    """Store the resolution as an event, and apply it unless an admin's change outranks it."""
    incident = lock_record(context.session, Incident, incident_id)
    require_capture_access(caller, incident, body.at)
    assignment_end_at = get_assignment_end(caller, incident)

    server_time = convert_to_server_time(context, body.at)
    if get_last_reopening_time(incident) <= server_time <= assignment_end_at:
        incident.resolved_at = min(body.at, incident.resolved_at or MAX_INSTANT)
        if incident.status in UNRESOLVED_STATUSES:
            incident.status = IncidentStatus.RESOLVED
    incident.events.append(
        IssueEvent(id=body.id, user_id=context.user_id, type=IssueEventType.RESOLVED, at=body.at)
    )
    context.session.queue_change("incidents")
    return incident
