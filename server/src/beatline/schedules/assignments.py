from uuid import UUID
from zoneinfo import ZoneInfo

from beatline.accounts.models import User, UserStatus
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.core.errors import FieldError
from beatline.core.records import get_record, lock_record
from beatline.routes.models import Route
from beatline.schedules.models import Assignment
from beatline.schedules.rules import compute_window
from beatline.schedules.schemas import AssignmentCreate


def create_assignment(
    session: CompanySession, body: AssignmentCreate, timezone: ZoneInfo
) -> Assignment:
    route = get_record(session, Route, body.route_id)
    user = lock_record(session, User, body.user_id)
    if not route.active:
        raise FieldError({"routeId": f"route {route.id} is not active"})
    if user.status is not UserStatus.ACTIVE:
        raise FieldError({"userId": f"user {user.id} is {user.status}"})

    window = compute_window(body.date, body.window_start, body.window_end, timezone)
    assignment = Assignment(**body.model_dump(), starts_at=window.starts_at, ends_at=window.ends_at)
    session.add(assignment)
    log_change(session, AuditAction.CREATED, "assignments", assignment.id, route.name)
    return assignment


def cancel_assignment(session: CompanySession, assignment_id: UUID) -> None:
    assignment = lock_record(session, Assignment, assignment_id)
    if assignment.cancelled_at is None:
        assignment.cancelled_at = get_current_time()
        log_change(
            session, AuditAction.CANCELLED, "assignments", assignment.id, assignment.route_name
        )
