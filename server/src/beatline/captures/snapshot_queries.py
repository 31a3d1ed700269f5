"""Loads the rows of snapshots. Each phone asks every minute, so the statements are built once."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import aliased, joinedload, selectinload

from beatline.accounts.models import Company
from beatline.attendance.models import IS_SHIFT_OPEN, Shift, ShiftStatus
from beatline.captures.schemas import SnapshotAssignment
from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.core.json_columns import build_json_object, coerce_json
from beatline.incidents.models import Comment, Incident, IssueEvent
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import Patrol
from beatline.routes.models import Route
from beatline.schedules.models import Assignment, AssignmentStatus
from beatline.schedules.rules import ASSIGNMENT_HORIZON, MAX_WINDOW_DURATION
from beatline.zones.models import SitePlan, Zone

MAX_RESOLVED_ISSUE_AGE = timedelta(days=7)

SITE_PLANS_QUERY = select(SitePlan).order_by(SitePlan.name, SitePlan.id)
SHIFTS_QUERY = select(Shift).options(joinedload(Shift.site).load_only(Zone.name))
OPEN_SHIFTS_QUERY = SHIFTS_QUERY.where(
    Shift.user_id.in_(bindparam("user_ids")), IS_SHIFT_OPEN
).order_by(Shift.check_in_at)
LAST_SHIFT_QUERY = (
    SHIFTS_QUERY.where(Shift.user_id == bindparam("user_id"))
    .order_by(Shift.check_in_at.desc())
    .limit(1)
)
LaterPatrol = aliased(Patrol)
HAS_LATER_PATROL = (
    select(LaterPatrol.id)
    .where(LaterPatrol.user_id == Patrol.user_id, LaterPatrol.started_at > Patrol.started_at)
    .where(LaterPatrol.shift_id == Patrol.shift_id)
    .limit(1)
    # Unlike EXISTS, a scalar subquery is never materialised for all patrols at once.
    .scalar_subquery()
    .is_not(None)
)
UNENDED_PATROLS_QUERY = (
    select(Patrol)
    .where(Patrol.shift_id.in_(bindparam("shift_ids")), Patrol.ended_at.is_(None))
    .where(~HAS_LATER_PATROL)
    .options(joinedload(Patrol.route).load_only(Route.name), selectinload(Patrol.visits))
)
ASSIGNMENT_JSON = build_json_object(
    id=Assignment.id,
    route_id=Assignment.route_id,
    starts_at=Assignment.starts_at,
    ends_at=Assignment.ends_at,
    status=ASSIGNMENT_STATUS,
    patrol_id=Patrol.id,
    visited_count=Patrol.visited_count,
)
ASSIGNMENTS_QUERY = (
    select(Assignment.user_id, coerce_json(SnapshotAssignment, ASSIGNMENT_JSON))
    .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
    .where(Assignment.user_id.in_(bindparam("user_ids")))
    .where(Assignment.ends_at >= bindparam("earliest_end_at"))
    .where(Assignment.starts_at >= bindparam("earliest_start_at"))
    .where(Assignment.starts_at <= bindparam("latest_start_at"))
    .where(ASSIGNMENT_STATUS != AssignmentStatus.CANCELLED)
    .order_by(Assignment.user_id, Assignment.starts_at, Assignment.id)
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
    .where(Incident.assignee_id.in_(bindparam("user_ids")))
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


def find_open_shifts(session: CompanySession, user_ids: Sequence[UUID]) -> dict[UUID, Shift]:
    """Return, by user id, each user's latest open shift."""
    shifts = session.scalars(OPEN_SHIFTS_QUERY, {"user_ids": user_ids})
    return {shift.user_id: shift for shift in shifts}


def find_expired_shift(session: CompanySession, user_id: UUID) -> Shift | None:
    last_shift = session.scalar(LAST_SHIFT_QUERY, {"user_id": user_id})
    is_expired = last_shift and last_shift.status is ShiftStatus.MISSING_CHECK_OUT
    return last_shift if is_expired else None


def find_unended_patrols(session: CompanySession, shifts: Iterable[Shift]) -> dict[UUID, Patrol]:
    """Return, by user id, the last patrol of each of `shifts` unless it has ended."""
    patrols = session.scalars(UNENDED_PATROLS_QUERY, {"shift_ids": [shift.id for shift in shifts]})
    return {patrol.user_id: patrol for patrol in patrols}


def find_assignments(
    session: CompanySession, company: Company, user_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[SnapshotAssignment]]:
    earliest_end_at = now - timedelta(hours=company.max_shift_hours)
    parameters = {
        "user_ids": user_ids,
        "earliest_end_at": earliest_end_at,
        "earliest_start_at": earliest_end_at - MAX_WINDOW_DURATION,
        "latest_start_at": now + ASSIGNMENT_HORIZON,
    }
    assignments_by_user_id: dict[UUID, list[SnapshotAssignment]] = {id: [] for id in user_ids}
    for user_id, assignment in session.execute(ASSIGNMENTS_QUERY, parameters):
        assignments_by_user_id[user_id].append(assignment)
    return assignments_by_user_id


def find_routes(session: CompanySession, ids: Iterable[UUID]) -> Sequence[Route]:
    return session.scalars(ROUTES_QUERY, {"ids": list(ids)}).unique().all()


def find_unarchived_checkpoints(
    session: CompanySession, ids: Iterable[UUID]
) -> Sequence[Checkpoint]:
    return session.scalars(CHECKPOINTS_QUERY, {"ids": list(ids)}).unique().all()


def find_assigned_issues(
    session: CompanySession, user_ids: Sequence[UUID], now: datetime
) -> Sequence[Incident]:
    parameters = {"user_ids": user_ids, "resolved_from": now - MAX_RESOLVED_ISSUE_AGE}
    return session.scalars(ISSUES_QUERY, parameters).all()
