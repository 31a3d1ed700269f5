"""Changes to single assignments.

Every change to assignments or schedules locks the company's row first. That serialises it with
generation, and with changes to a route's or user's state and to the time zone. It then locks the
assignments' users, because a patrol start locks its user before its assignment and route.
"""

from uuid import UUID

from beatline.accounts.models import User, UserStatus
from beatline.accounts.users import lock_company
from beatline.alerts.keys import build_record_alert_key
from beatline.alerts.models import AlertType
from beatline.alerts.service import withdraw_alerts
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.database import CompanySession
from beatline.core.errors import FieldError
from beatline.core.records import get_record, lock_record
from beatline.routes.models import Route
from beatline.schedules.models import PERMANENT_CANCELLATION_REASONS, Assignment, CancellationReason
from beatline.schedules.rules import compute_window
from beatline.schedules.schemas import AssignmentCreate


def lock_assignable_user(session: CompanySession, user_id: UUID) -> User:
    user = lock_record(session, User, user_id)
    if user.status is not UserStatus.ACTIVE:
        raise FieldError({"userId": f"user {user.id} is {user.status}"})
    return user


def lock_assignment(session: CompanySession, assignment_id: UUID) -> Assignment:
    """Lock the company, the user and the assignment. No patrol can then start for it."""
    lock_company(session)
    lock_record(session, User, get_record(session, Assignment, assignment_id).user_id)
    return lock_record(session, Assignment, assignment_id)


def get_assignable_route(session: CompanySession, route_id: UUID) -> Route:
    route = get_record(session, Route, route_id)
    if not route.active:
        raise FieldError({"routeId": f"route {route.id} is not active"})
    return route


def create_assignment(session: CompanySession, body: AssignmentCreate) -> Assignment:
    timezone = lock_company(session).zone_info
    lock_assignable_user(session, body.user_id)
    route = get_assignable_route(session, body.route_id)

    window = compute_window(body.date, body.window_start, body.window_end, timezone)
    assignment = Assignment(
        **body.model_dump(),
        occurrence_date=body.date,
        starts_at=window.starts_at,
        ends_at=window.ends_at,
    )
    session.add(assignment)
    log_change(session, AuditAction.CREATED, "assignments", assignment.id, route.name)
    return assignment


def cancel_assignment(session: CompanySession, assignment_id: UUID) -> None:
    assignment = lock_assignment(session, assignment_id)
    if assignment.cancellation_reason not in PERMANENT_CANCELLATION_REASONS:
        assignment.cancel(CancellationReason.MANUAL)
        withdraw_alerts(session, [build_record_alert_key(AlertType.MISSED_PATROL, assignment.id)])
        log_change(
            session, AuditAction.CANCELLED, "assignments", assignment.id, assignment.route_name
        )
