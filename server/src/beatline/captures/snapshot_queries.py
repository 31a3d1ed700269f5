"""Loads a snapshot's rows. Each phone asks every minute, so the statements are built once."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import joinedload, selectinload

from beatline.accounts.caller import Caller
from beatline.attendance.models import IS_SHIFT_OPEN, Shift, ShiftStatus
from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.incidents.models import Comment, Incident, IssueEvent
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS, add_assignment_status
from beatline.patrols.models import Patrol
from beatline.routes.models import Route
from beatline.schedules.models import Assignment, AssignmentStatus
from beatline.schedules.rules import ASSIGNMENT_HORIZON, MAX_WINDOW_DURATION
from beatline.zones.models import SitePlan, Zone

MAX_RESOLVED_ISSUE_AGE = timedelta(days=7)

SITE_PLANS_QUERY = select(SitePlan).order_by(SitePlan.name, SitePlan.id)
LAST_SHIFT_QUERY = (
    select(Shift)
    .where(Shift.user_id == bindparam("user_id"))
    .order_by(Shift.check_in_at.desc())
    .limit(1)
    .options(joinedload(Shift.site).load_only(Zone.name))
)
OPEN_SHIFT_QUERY = LAST_SHIFT_QUERY.where(IS_SHIFT_OPEN)
LAST_PATROL_QUERY = (
    select(Patrol)
    .where(Patrol.shift_id == bindparam("shift_id"))
    .order_by(Patrol.started_at.desc())
    .limit(1)
)
ASSIGNMENTS_QUERY = (
    add_assignment_status(select(Assignment))
    .where(Assignment.user_id == bindparam("user_id"))
    .where(Assignment.ends_at >= bindparam("earliest_end_at"))
    .where(Assignment.starts_at >= bindparam("earliest_start_at"))
    .where(Assignment.starts_at <= bindparam("latest_start_at"))
    .where(ASSIGNMENT_STATUS != AssignmentStatus.CANCELLED)
    .order_by(Assignment.starts_at, Assignment.id)
)
ROUTES_QUERY = (
    select(Route)
    .where(Route.id.in_(bindparam("ids")))
    .order_by(Route.id)
    .options(joinedload(Route.revisions))
)
CHECKPOINTS_QUERY = (
    select(Checkpoint)
    .where(Checkpoint.id.in_(bindparam("ids")), Checkpoint.archived_at.is_(None))
    .order_by(Checkpoint.id)
    .options(joinedload(Checkpoint.revisions))
)
ISSUES_QUERY = (
    select(Incident)
    .where(Incident.assignee_id == bindparam("user_id"))
    .where(or_(Incident.resolved_at.is_(None), Incident.resolved_at >= bindparam("resolved_from")))
    .order_by(Incident.created_at.desc(), Incident.id)
    .options(
        selectinload(Incident.user),
        selectinload(Incident.photos),
        selectinload(Incident.comments).selectinload(Comment.user),
        selectinload(Incident.events).options(
            selectinload(IssueEvent.user), selectinload(IssueEvent.assignee)
        ),
    )
)


def find_site_plans(session: CompanySession) -> Sequence[SitePlan]:
    return session.scalars(SITE_PLANS_QUERY).all()


def find_open_shift(session: CompanySession, user_id: UUID) -> Shift | None:
    return session.scalar(OPEN_SHIFT_QUERY, {"user_id": user_id})


def find_expired_shift(session: CompanySession, user_id: UUID) -> Shift | None:
    last_shift = session.scalar(LAST_SHIFT_QUERY, {"user_id": user_id})
    is_expired = last_shift and last_shift.status is ShiftStatus.MISSING_CHECK_OUT
    return last_shift if is_expired else None


def find_unended_patrol(session: CompanySession, shift: Shift) -> Patrol | None:
    last_patrol = session.scalar(LAST_PATROL_QUERY, {"shift_id": shift.id})
    return last_patrol if last_patrol and last_patrol.ended_at is None else None


def find_assignments(
    session: CompanySession, caller: Caller, now: datetime
) -> Sequence[Assignment]:
    earliest_end_at = now - timedelta(hours=caller.company.max_shift_hours)
    parameters = {
        "user_id": caller.user.id,
        "earliest_end_at": earliest_end_at,
        "earliest_start_at": earliest_end_at - MAX_WINDOW_DURATION,
        "latest_start_at": now + ASSIGNMENT_HORIZON,
    }
    return session.scalars(ASSIGNMENTS_QUERY, parameters).all()


def find_routes(session: CompanySession, ids: Iterable[UUID]) -> Sequence[Route]:
    return session.scalars(ROUTES_QUERY, {"ids": list(ids)}).unique().all()


def find_unarchived_checkpoints(
    session: CompanySession, ids: Iterable[UUID]
) -> Sequence[Checkpoint]:
    return session.scalars(CHECKPOINTS_QUERY, {"ids": list(ids)}).unique().all()


def find_assigned_issues(
    session: CompanySession, user_id: UUID, now: datetime
) -> Sequence[Incident]:
    parameters = {"user_id": user_id, "resolved_from": now - MAX_RESOLVED_ISSUE_AGE}
    return session.scalars(ISSUES_QUERY, parameters).all()
