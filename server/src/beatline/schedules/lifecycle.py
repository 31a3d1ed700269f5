"""Applies a change of a user, a route or the time zone to schedules and assignments.

The caller of each function must hold the company's lock.
"""

from collections import defaultdict
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, or_, select, update

from beatline.core.clock import get_current_time
from beatline.core.database import CompanySession
from beatline.schedules.generation import UNARCHIVED_SCHEDULES, synchronize_assignments
from beatline.schedules.models import Assignment, CancellationReason, Schedule
from beatline.schedules.rules import Window, compute_window
from beatline.schedules.service import archive_schedule

IS_SUSPENDED = Assignment.cancellation_reason == CancellationReason.ROUTE_DEACTIVATED


def cancel_unended_assignments(
    session: CompanySession, condition: ColumnElement[bool], reason: CancellationReason
) -> None:
    """Also give `reason` to suspended assignments, so that their route does not restore them."""
    session.execute(
        update(Assignment)
        .where(condition, Assignment.ends_at > get_current_time(), ~Assignment.has_patrol)
        .where(or_(Assignment.cancelled_at.is_(None), IS_SUSPENDED))
        .values(cancelled_at=get_current_time(), cancellation_reason=reason)
    )
    session.queue_change("assignments")


def archive_schedules(session: CompanySession, condition: ColumnElement[bool]) -> None:
    for schedule in session.scalars(UNARCHIVED_SCHEDULES.where(condition)).all():
        archive_schedule(session, schedule.id)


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


def resume_route_assignments(session: CompanySession, route_id: UUID, timezone: ZoneInfo) -> None:
    session.execute(
        update(Assignment)
        .where(Assignment.route_id == route_id, Assignment.schedule_id.is_(None))
        .where(IS_SUSPENDED, Assignment.ends_at > get_current_time())
        .values(cancelled_at=None, cancellation_reason=None)
    )
    schedules = session.scalars(UNARCHIVED_SCHEDULES.where(Schedule.route_id == route_id)).all()
    for schedule in schedules:
        synchronize_assignments(session, schedule, timezone)
    session.queue_change("assignments", "schedules")


def stop_route_assignments(session: CompanySession, route_id: UUID) -> None:
    """Cancel the route's open and future assignments, and archive its schedules."""
    suspend_route_assignments(session, route_id)
    archive_schedules(session, Schedule.route_id == route_id)


def move_assignments_to_timezone(session: CompanySession, timezone: ZoneInfo) -> None:
    """Keep the local date and times of future assignments, and recompute their instants."""
    now = get_current_time()
    future_assignments = session.execute(
        select(
            Assignment.id, Assignment.date, Assignment.window_start, Assignment.window_end
        ).where(Assignment.starts_at > now, ~Assignment.has_patrol)
    )
    ids_by_window: defaultdict[Window, list[UUID]] = defaultdict(list)
    for assignment_id, local_date, window_start, window_end in future_assignments:
        window = compute_window(local_date, window_start, window_end, timezone)
        ids_by_window[window].append(assignment_id)

    for window, assignment_ids in ids_by_window.items():
        condition = Assignment.id.in_(assignment_ids)
        if window.ends_at > now:
            session.execute(update(Assignment).where(condition).values(window._asdict()))
        else:
            # Moving these into the past would turn them into missed assignments.
            cancel_unended_assignments(session, condition, CancellationReason.SCHEDULE_CHANGED)

    for schedule in session.scalars(UNARCHIVED_SCHEDULES).all():
        synchronize_assignments(session, schedule, timezone)
    session.queue_change("assignments")
