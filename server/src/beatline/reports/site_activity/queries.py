from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import func, or_, select

from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.core.json_columns import build_json_object, coerce_json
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


@dataclass(slots=True)
class ValidVisit:
    checkpoint_id: UUID
    at: datetime


VISIT_JSON = build_json_object(checkpoint_id=CheckpointVisit.checkpoint_id, at=CheckpointVisit.at)
# Null for a patrol without a valid visit.
VALID_VISITS = coerce_json(
    list[ValidVisit],
    select(func.json_arrayagg(VISIT_JSON))
    .where(CheckpointVisit.patrol_id == Patrol.id, CheckpointVisit.invalid_reason.is_(None))
    .scalar_subquery(),
)

IS_DUE = Assignment.cancelled_at.is_(None) & (Assignment.starts_at <= CURRENT_TIME)
# A cancelled or future assignment is listed only if it has a patrol.
ASSIGNMENTS_QUERY = (
    select(
        Assignment.id,
        Assignment.user_id,
        Assignment.route_id,
        Assignment.starts_at,
        Assignment.ends_at,
        ASSIGNMENT_STATUS.label("status"),
        Patrol.id.label("patrol_id"),
        Patrol.status.label("patrol_status"),
        Patrol.started_at,
        Patrol.ended_at,
        Patrol.checkpoint_ids,
        VALID_VISITS.label("visits"),
    )
    .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
    .where(or_(IS_DUE, Patrol.id.is_not(None)))
    .limit(MAX_ROW_COUNT + 1)
)


def build_checkpoint_times(
    checkpoint_ids: Sequence[UUID], visits: Sequence[ValidVisit], names: Mapping[UUID, str]
) -> list[CheckpointTime]:
    """Give each checkpoint the time of its earliest visit."""
    latest_first = sorted(visits, key=attrgetter("at"), reverse=True)
    visit_times = {visit.checkpoint_id: visit.at for visit in latest_first}
    return [CheckpointTime(names[id], visit_times.get(id)) for id in checkpoint_ids]


def load_assigned_rows(
    session: CompanySession, scope: ReportScope, employees: dict[UUID, Employee]
) -> list[SiteActivityRow]:
    rows = session.execute(
        ASSIGNMENTS_QUERY.where(*build_assignment_conditions(session, scope))
    ).all()
    if len(rows) > MAX_ROW_COUNT:
        raise ReportTooLargeError(MAX_ROW_COUNT)
    route_names = load_names(session, Route)
    checkpoint_names = load_names(session, Checkpoint)

    activity_rows = []
    for row in sorted(rows, key=attrgetter("starts_at", "id")):
        assignment = ActivityAssignment(
            row.id, row.status, route_names[row.route_id], row.starts_at, row.ends_at
        )
        patrol = None
        if row.patrol_id:
            checkpoints = build_checkpoint_times(
                row.checkpoint_ids, row.visits or [], checkpoint_names
            )
            patrol = ActivityPatrol(
                row.patrol_id, row.patrol_status, row.started_at, row.ended_at, checkpoints
            )
        name = employees[row.user_id].name
        activity_rows.append(SiteActivityRow(row.starts_at, row.user_id, name, assignment, patrol))
    return activity_rows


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
