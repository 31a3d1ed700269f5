"""Aggregates for the efficiency report. The database returns sums, never single patrols."""

from collections import Counter, defaultdict
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, case, cast, func, select, text

from beatline.core.clock import get_day_end
from beatline.core.database import CompanySession
from beatline.incidents.models import Incident
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import CheckpointVisit, Patrol
from beatline.reports.assignments import build_assignment_conditions
from beatline.reports.incidents.service import build_incident_conditions
from beatline.reports.rules import compute_duration_minutes
from beatline.reports.scope import ReportScope
from beatline.schedules.models import Assignment, AssignmentStatus

# Only a completed or abandoned patrol with a route counts in the percentages.
IS_PATROL_RATED = Patrol.is_on_time.is_not(None)


class PatrolSums(NamedTuple):
    user_id: UUID
    day_index: int
    patrol_count: int
    rated_count: int
    on_time_count: int
    visited_count: int
    checkpoint_count: int
    distance_m: int


class MissedSum(NamedTuple):
    user_id: UUID
    date: date
    missed_count: int


def build_patrol_conditions(scope: ReportScope) -> list[ColumnElement[bool]]:
    return scope.build_conditions(Patrol.started_at, Patrol.site_id, Patrol.user_id)


def build_day_index(scope: ReportScope) -> ColumnElement[int]:
    """Return the index in `scope.dates` of a patrol's local start date.

    CONVERT_TZ needs time zone tables that MySQL does not load by default. INTERVAL(n, ...) counts
    the boundaries that are at most n.
    """
    boundaries = [
        compute_duration_minutes(scope.start_at, get_day_end(local_date, scope.timezone))
        for local_date in scope.dates
    ]
    elapsed_minutes = func.timestampdiff(text("MINUTE"), scope.start_at, Patrol.started_at)
    return func.interval(elapsed_minutes, *boundaries, type_=Integer).label("day_index")


def load_patrol_sums(session: CompanySession, scope: ReportScope) -> list[PatrolSums]:
    day_index = build_day_index(scope)
    rows = session.execute(
        select(
            Patrol.user_id,
            day_index,
            func.count(),
            func.count(Patrol.is_on_time),
            func.count(case((Patrol.is_on_time.is_(True), 1))),
            cast(func.sum(case((IS_PATROL_RATED, Patrol.visited_count), else_=0)), Integer),
            cast(func.sum(case((IS_PATROL_RATED, Patrol.checkpoint_count), else_=0)), Integer),
            cast(func.sum(func.round(Patrol.distance_m)), Integer),
        )
        .where(*build_patrol_conditions(scope))
        .group_by(Patrol.user_id, text("day_index"))
    )
    return [PatrolSums(*row) for row in rows]


def load_missed_sums(session: CompanySession, scope: ReportScope) -> list[MissedSum]:
    rows = session.execute(
        select(Assignment.user_id, Assignment.date, func.count())
        .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
        .where(*build_assignment_conditions(scope))
        .where(ASSIGNMENT_STATUS.in_([AssignmentStatus.MISSED]))
        .group_by(Assignment.user_id, Assignment.date)
    )
    return [MissedSum(*row) for row in rows]


def count_incidents(session: CompanySession, scope: ReportScope) -> dict[UUID, dict[str, int]]:
    """Return the count for each severity, by the reporter's id."""
    rows = session.execute(
        select(Incident.user_id, Incident.severity, func.count())
        .where(*build_incident_conditions(scope), Incident.is_raised_by_admin.is_(False))
        .group_by(Incident.user_id, Incident.severity)
    )
    counts: defaultdict[UUID, dict[str, int]] = defaultdict(dict)
    for user_id, severity, incident_count in rows:
        counts[user_id][severity.value] = incident_count
    return counts


def count_missed_checkpoints(session: CompanySession, scope: ReportScope) -> Counter[UUID]:
    """Count, for each checkpoint, the rated patrols that had it on their route and skipped it."""
    is_incomplete = [
        *build_patrol_conditions(scope),
        Patrol.visited_count < Patrol.checkpoint_count,
        IS_PATROL_RATED,
    ]
    # Grouping by a TEXT column would need a temporary table on disk.
    route_groups = (
        select(func.min(Patrol.id).label("patrol_id"), func.count().label("patrol_count"))
        .where(*is_incomplete)
        .group_by(func.sha2(Patrol.checkpoint_ids, 256))
        .subquery()
    )
    route_rows = session.execute(
        select(Patrol.checkpoint_ids, route_groups.c.patrol_count).join(
            route_groups, route_groups.c.patrol_id == Patrol.id
        )
    )
    due_counts: Counter[UUID] = Counter()
    for checkpoint_ids, patrol_count in route_rows:
        due_counts.update(dict.fromkeys(checkpoint_ids, patrol_count))

    visit_rows = session.execute(
        select(CheckpointVisit.checkpoint_id, func.count(CheckpointVisit.patrol_id.distinct()))
        .join_from(Patrol, Patrol.visits)
        .where(*is_incomplete, CheckpointVisit.invalid_reason.is_(None))
        .group_by(CheckpointVisit.checkpoint_id)
    )
    for checkpoint_id, visit_count in visit_rows:
        due_counts[checkpoint_id] -= visit_count
    return +due_counts
