"""Gives an assignment's window to another user."""

from uuid import UUID

from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.database import CompanySession
from beatline.core.errors import ApiError, FieldError
from beatline.patrols.assignment_status import load_assignment_response
from beatline.schedules.assignments import lock_assignable_user, lock_assignment
from beatline.schedules.models import Assignment, AssignmentStatus, CancellationReason
from beatline.schedules.schemas import Reassignment


def lock_pending_assignment(session: CompanySession, assignment_id: UUID) -> Assignment:
    assignment = lock_assignment(session, assignment_id)
    status = load_assignment_response(session, assignment_id).status
    if status is not AssignmentStatus.PENDING:
        message = f"Assignment {assignment_id} must be pending, got {status}"
        raise ApiError(409, "assignment_not_pending", message)
    return assignment


def reassign_pending_assignment(
    session: CompanySession, assignment_id: UUID, body: Reassignment
) -> Assignment:
    """The original keeps its user, whose offline phone may still start a patrol for it."""
    original = lock_pending_assignment(session, assignment_id)
    if body.user_id == original.user_id:
        raise FieldError({"userId": f"user {body.user_id} already has this assignment"})
    lock_assignable_user(session, body.user_id)

    original.cancel(CancellationReason.REASSIGNED)
    # Without a `schedule_id`, the replacement is unaffected by later edits of the schedule.
    replacement = Assignment(
        id=body.id,
        user_id=body.user_id,
        route_id=original.route_id,
        occurrence_date=original.occurrence_date,
        date=original.date,
        window_start=original.window_start,
        window_end=original.window_end,
        starts_at=original.starts_at,
        ends_at=original.ends_at,
    )
    session.add(replacement)
    log_change(session, AuditAction.CANCELLED, "assignments", original.id, original.route_name)
    log_change(session, AuditAction.CREATED, "assignments", replacement.id, original.route_name)
    return replacement
