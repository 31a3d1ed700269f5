from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.core.models import CURRENT_TIME
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import CheckpointVisit, Patrol
from beatline.reports.conditions import build_assignment_conditions, build_patrol_conditions
from beatline.reports.names import Employee, load_names
from beatline.reports.scope import ReportScope, ReportTooLargeError
from beatline.reports.site_activity.schemas import (
    ActivityAssignment,
    ActivityPatrol,
    CheckpointTime,
    SiteActivityRow,
)
from beatline.routes.models import Route
from beatline.schedules.models import Assignment

MAX_ROW_COUNT = 15_000

IS_ASSIGNMENT_PATROL = Patrol.assignment_id == Assignment.id


def build_due_conditions(session: CompanySession, scope: ReportScope) -> list[ColumnElement[bool]]:
    """Requires an outer join to Patrol. A cancelled assignment is listed if it has a patrol."""
    is_due = Assignment.cancelled_at.is_(None) & (Assignment.starts_at <= CURRENT_TIME)
    return [*build_assignment_conditions(session, scope), or_(Patrol.id.is_not(None), is_due)]


def load_visit_times(
    session: CompanySession, scope: ReportScope
) -> defaultdict[UUID, dict[UUID, datetime]]:
    """Return the time of the first valid visit, by patrol id and checkpoint id."""
    rows = session.execute(
        select(CheckpointVisit.patrol_id, CheckpointVisit.checkpoint_id, CheckpointVisit.at)
        .join_from(Assignment, Patrol, IS_ASSIGNMENT_PATROL)
        .join(Patrol.visits)
        .where(
            *build_assignment_conditions(session, scope), CheckpointVisit.invalid_reason.is_(None)
        )
        .execution_options(yield_per=1000)
    )
    visit_times: defaultdict[UUID, dict[UUID, datetime]] = defaultdict(dict)
    for patrol_id, checkpoint_id, at in rows:
        patrol_times = visit_times[patrol_id]
        patrol_times[checkpoint_id] = min(at, patrol_times.get(checkpoint_id, at))
    return visit_times


def load_assigned_patrols(
    session: CompanySession, scope: ReportScope
) -> dict[UUID, ActivityPatrol]:
    """Return the patrols of the scope's assignments, by assignment id."""
    checkpoint_names = load_names(session, Checkpoint)
    visit_times = load_visit_times(session, scope)
    rows = session.execute(
        select(
            Patrol.assignment_id,
            Patrol.id,
            Patrol.status,
            Patrol.started_at,
            Patrol.ended_at,
            Patrol.checkpoint_ids,
        )
        .join_from(Assignment, Patrol, IS_ASSIGNMENT_PATROL)
        .where(*build_assignment_conditions(session, scope))
    )
    patrols = {}
    for row in rows:
        checkpoints = [
            CheckpointTime(checkpoint_names[checkpoint_id], visit_times[row.id].get(checkpoint_id))
            for checkpoint_id in row.checkpoint_ids
        ]
        patrols[row.assignment_id] = ActivityPatrol(
            row.id, row.status, row.started_at, row.ended_at, checkpoints
        )
    return patrols


def load_assigned_rows(
    session: CompanySession, scope: ReportScope, employees: dict[UUID, Employee]
) -> list[SiteActivityRow]:
    rows = session.execute(
        select(
            Assignment.id,
            Assignment.user_id,
            Assignment.route_id,
            Assignment.starts_at,
            Assignment.ends_at,
            ASSIGNMENT_STATUS.label("status"),
        )
        .outerjoin(Patrol, IS_ASSIGNMENT_PATROL)
        .where(*build_due_conditions(session, scope))
        .order_by(Assignment.id)
        .limit(MAX_ROW_COUNT + 1)
    ).all()
    if len(rows) > MAX_ROW_COUNT:
        raise ReportTooLargeError(MAX_ROW_COUNT)
    route_names = load_names(session, Route)
    patrols = load_assigned_patrols(session, scope)
    return [
        SiteActivityRow(
            at=row.starts_at,
            user_id=row.user_id,
            name=employees[row.user_id].name,
            assignment=ActivityAssignment(
                row.id, row.status, route_names[row.route_id], row.starts_at, row.ends_at
            ),
            patrol=patrols.get(row.id),
        )
        for row in rows
    ]


def load_unassigned_rows(
    session: CompanySession, scope: ReportScope, employees: dict[UUID, Employee]
) -> list[SiteActivityRow]:
    rows = session.execute(
        select(Patrol.id, Patrol.user_id, Patrol.status, Patrol.started_at, Patrol.ended_at)
        .where(*build_patrol_conditions(scope), Patrol.assignment_id.is_(None))
        .limit(MAX_ROW_COUNT + 1)
    ).all()
    if len(rows) > MAX_ROW_COUNT:
        raise ReportTooLargeError(MAX_ROW_COUNT)
    return [
        SiteActivityRow(
            at=row.started_at,
            user_id=row.user_id,
            name=employees[row.user_id].name,
            assignment=None,
            patrol=ActivityPatrol(row.id, row.status, row.started_at, row.ended_at, []),
        )
        for row in rows
    ]
