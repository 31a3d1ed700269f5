"""Applies a change of a user, a route or the time zone to schedules and assignments.

The caller of each function must hold the locks of the company and of the assignments' users.
"""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, or_, select, update

from beatline.accounts.users import lock_users
from beatline.audit.models import AuditAction
from beatline.audit.service import log_change
from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.schedules.generation import UNARCHIVED_SCHEDULES
from beatline.schedules.models import Assignment, CancellationReason, Schedule
from beatline.schedules.rules import compute_window

IS_SUSPENDED = Assignment.cancellation_reason == CancellationReason.ROUTE_DEACTIVATED


def lock_assigned_users(session: CompanySession, route_id: UUID | None = None) -> None:
    """Lock the users who have an open or future assignment, of `route_id` if it is set."""
    statement = select(Assignment.user_id).where(Assignment.ends_at > get_current_time()).distinct()
    if route_id:
        statement = statement.where(Assignment.route_id == route_id)
    lock_users(session, session.scalars(statement).all())


def cancel_unended_assignments(
    session: CompanySession, condition: ColumnElement[bool], reason: CancellationReason
) -> None:
    """Also give `reason` to suspended assignments, so that their route does not restore them."""
    session.execute(
        update(Assignment)
        .where(condition, Assignment.ends_at > get_current_time(), ~Assignment.has_patrol)
        .where(or_(Assignment.cancelled_at.is_(None), IS_SUSPENDED))
        .values(cancelled_at=get_current_time(), cancellation_reason=reason)
        .execution_options(synchronize_session=False)
    )
    session.queue_change("assignments")


def archive_schedules(session: CompanySession, condition: ColumnElement[bool]) -> None:
    """The schedules' unended assignments must already be cancelled."""
    for schedule in session.scalars(UNARCHIVED_SCHEDULES.where(condition)).all():
        schedule.archived_at = get_current_time()
        log_change(session, AuditAction.ARCHIVED, "schedules", schedule.id, schedule.route_name)


def invalidate_schedules(session: CompanySession, *conditions: ColumnElement[bool]) -> None:
    """Make the next call of `extend_schedules` synchronise the matching schedules."""
    session.execute(
        update(Schedule)
        .where(Schedule.archived_at.is_(None), *conditions)
        .values(generated_through=None)
    )


def stop_user_assignments(session: CompanySession, user_id: UUID) -> None:
    """Cancel the user's open and future assignments, and archive their schedules."""
    cancel_unended_assignments(
        session, Assignment.user_id == user_id, CancellationReason.USER_DEACTIVATED
    )
    archive_schedules(session, Schedule.user_id == user_id)


def suspend_route_assignments(session: CompanySession, route_id: UUID) -> None:
    """Cancel the route's open and future assignments until `resume_route_assignments`."""
    cancel_unended_assignments(
        session, Assignment.route_id == route_id, CancellationReason.ROUTE_DEACTIVATED
    )
    session.queue_change("schedules")


def resume_route_assignments(session: CompanySession, route_id: UUID) -> None:
    """Restore the one-off assignments. `extend_schedules` restores the scheduled ones."""
    session.execute(
        update(Assignment)
        .where(Assignment.route_id == route_id, Assignment.schedule_id.is_(None))
        .where(IS_SUSPENDED, Assignment.ends_at > get_current_time())
        .values(cancelled_at=None, cancellation_reason=None)
    )
    invalidate_schedules(session, Schedule.route_id == route_id)
    session.queue_change("assignments", "schedules")


def stop_route_assignments(session: CompanySession, route_id: UUID) -> None:
    """Cancel the route's open and future assignments, and archive its schedules."""
    suspend_route_assignments(session, route_id)
    archive_schedules(session, Schedule.route_id == route_id)


def move_assignments_to_timezone(session: CompanySession, timezone: ZoneInfo) -> None:
    """Keep the local date and times of future assignments, and recompute their instants."""
    now = get_current_time()
    is_movable = and_(Assignment.starts_at > now, ~Assignment.has_patrol)
    columns = (
        Assignment.starts_at,
        Assignment.date,
        Assignment.window_start,
        Assignment.window_end,
    )
    for row in session.execute(select(*columns).where(is_movable).distinct()).all():
        has_window = and_(
            is_movable, *(column == value for column, value in zip(columns, row, strict=True))
        )
        window = compute_window(row.date, row.window_start, row.window_end, timezone)
        if window.ends_at > now:
            session.execute(
                update(Assignment)
                .where(has_window)
                .values(window._asdict())
                .execution_options(synchronize_session=False)
            )
        else:
            # Moving these into the past would turn them into missed assignments.
            cancel_unended_assignments(session, has_window, CancellationReason.SCHEDULE_CHANGED)
    invalidate_schedules(session)
    session.queue_change("assignments")
