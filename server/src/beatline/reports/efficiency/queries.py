"""Aggregates for the efficiency report. The database returns sums, never single patrols."""

from collections import Counter, defaultdict
from datetime import date
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, cast, func, select, text
from sqlalchemy.orm import InstrumentedAttribute

from beatline.core.clock import get_day_end
from beatline.core.database import CompanySession
from beatline.incidents.models import Incident
from beatline.patrols.assignment_status import ASSIGNMENT_STATUS
from beatline.patrols.models import Patrol
from beatline.reports.conditions import (
    build_assignment_conditions,
    build_incident_conditions,
    build_patrol_conditions,
)
from beatline.reports.rules import compute_duration_minutes
from beatline.reports.scope import ReportScope
from beatline.schedules.models import Assignment, AssignmentStatus

KeyT = TypeVar("KeyT")

# Without it, MariaDB can scan all of the company's patrols instead of the date range.
INDEX_HINT = "FORCE INDEX (ix_patrols_efficiency)"


class PatrolSums(NamedTuple):
    """Sums over patrols with the same `is_on_time`, which is None if they are not rated."""

    is_on_time: bool | None
    patrol_count: int
    visited_count: int
    checkpoint_count: int
    distance_m: int


class MissedSum(NamedTuple):
    user_id: UUID
    date: date
    missed_count: int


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
    return func.interval(elapsed_minutes, *boundaries, type_=Integer)


def load_patrol_sums(
    session: CompanySession,
    scope: ReportScope,
    group_key: ColumnElement[KeyT] | InstrumentedAttribute[KeyT],
) -> defaultdict[KeyT, list[PatrolSums]]:
    rows = session.execute(
        select(
            group_key.label("group_key"),
            Patrol.is_on_time.label("rating"),
            func.count(),
            cast(func.sum(Patrol.visited_count), Integer),
            cast(func.sum(Patrol.checkpoint_count), Integer),
            cast(func.sum(func.round(Patrol.distance_m)), Integer),
        )
        .select_from(Patrol)
        .with_hint(Patrol, INDEX_HINT)
        .where(*build_patrol_conditions(scope))
        .group_by(text("group_key"), text("rating"))
    )
    sums = defaultdict(list)
    for key, is_on_time, patrol_count, visited_count, checkpoint_count, distance_m in rows:
        sums[key].append(
            PatrolSums(is_on_time, patrol_count, visited_count, checkpoint_count, distance_m)
        )
    return sums


def load_missed_sums(session: CompanySession, scope: ReportScope) -> list[MissedSum]:
    rows = session.execute(
        select(Assignment.user_id, Assignment.date, func.count())
        .outerjoin(Patrol, Patrol.assignment_id == Assignment.id)
        .where(*build_assignment_conditions(session, scope), ~Assignment.is_started_in_time)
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
    # Patrols that skipped the same checkpoints are read once. The key is a hash, because grouping
    # by a TEXT column needs a temporary table on disk.
    groups = (
        select(func.min(Patrol.id).label("patrol_id"), func.count().label("patrol_count"))
        .with_hint(Patrol, INDEX_HINT)
        .where(*build_patrol_conditions(scope))
        .where(Patrol.visited_count < Patrol.checkpoint_count, Patrol.is_on_time.is_not(None))
        .group_by(func.sha2(Patrol.unvisited_checkpoint_ids, 256))
        .subquery()
    )
    rows = session.execute(
        select(Patrol.unvisited_checkpoint_ids, groups.c.patrol_count).join(
            groups, groups.c.patrol_id == Patrol.id
        )
    )
    counts: Counter[UUID] = Counter()
    for checkpoint_ids, patrol_count in rows:
        counts.update(dict.fromkeys(checkpoint_ids, patrol_count))
    return counts
