from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.patrols.models import Patrol
from beatline.reports.efficiency.queries import (
    MissedSum,
    PatrolSums,
    build_day_index,
    count_incidents,
    count_missed_checkpoints,
    load_missed_sums,
    load_patrol_sums,
)
from beatline.reports.efficiency.schemas import (
    DailyPatrolCounts,
    EfficiencyFigures,
    EfficiencyReport,
    EfficiencyRow,
    MissedCheckpoint,
)
from beatline.reports.incidents.schemas import SeverityCounts
from beatline.reports.names import load_employees, load_names
from beatline.reports.rules import compute_percent
from beatline.reports.scope import ReportScope

MOST_MISSED_CHECKPOINT_COUNT = 5


def count_patrols(patrols: Sequence[PatrolSums], is_on_time: bool | None) -> int:
    return sum(sums.patrol_count for sums in patrols if sums.is_on_time is is_on_time)


def compute_figures(patrols: Sequence[PatrolSums], missed_count: int) -> EfficiencyFigures:
    rated_patrols = [sums for sums in patrols if sums.is_on_time is not None]
    return EfficiencyFigures(
        patrol_count=sum(sums.patrol_count for sums in patrols),
        coverage_percent=compute_percent(
            sum(sums.visited_count for sums in rated_patrols),
            sum(sums.checkpoint_count for sums in rated_patrols),
        ),
        on_time_percent=compute_percent(
            count_patrols(patrols, is_on_time=True),
            sum(sums.patrol_count for sums in rated_patrols),
        ),
        missed_count=missed_count,
        distance_m=sum(sums.distance_m for sums in patrols),
    )


def compute_totals(
    patrols_by_user: Mapping[UUID, Sequence[PatrolSums]], missed_sums: Sequence[MissedSum]
) -> EfficiencyFigures:
    return compute_figures(
        [sums for patrols in patrols_by_user.values() for sums in patrols],
        sum(missed.missed_count for missed in missed_sums),
    )


def compute_previous_totals(
    session: CompanySession, scope: ReportScope
) -> EfficiencyFigures | None:
    totals = compute_totals(
        load_patrol_sums(session, scope.previous_period, Patrol.user_id),
        load_missed_sums(session, scope.previous_period),
    )
    return totals if totals.patrol_count or totals.missed_count else None


def build_rows(
    session: CompanySession,
    scope: ReportScope,
    patrols_by_user: Mapping[UUID, Sequence[PatrolSums]],
    missed_sums: Sequence[MissedSum],
) -> list[EfficiencyRow]:
    missed_counts: Counter[UUID] = Counter()
    for missed in missed_sums:
        missed_counts[missed.user_id] += missed.missed_count
    incident_counts = count_incidents(session, scope)
    listed_user_ids = {*patrols_by_user, *missed_counts, *incident_counts}

    return [
        EfficiencyRow(
            user_id=user_id,
            name=employee.name,
            employee_id=employee.employee_id,
            incident_counts=SeverityCounts(**incident_counts.get(user_id, {})),
            **compute_figures(
                patrols_by_user.get(user_id, []), missed_counts[user_id]
            ).model_dump(),
        )
        for user_id, employee in load_employees(session).items()
        if user_id in listed_user_ids
    ]


def build_days(
    session: CompanySession, scope: ReportScope, missed_sums: Sequence[MissedSum]
) -> list[DailyPatrolCounts]:
    missed_counts: Counter[date] = Counter()
    for missed in missed_sums:
        missed_counts[missed.date] += missed.missed_count
    patrols_by_day = load_patrol_sums(session, scope, build_day_index(scope))

    return [
        DailyPatrolCounts(
            date=local_date,
            on_time_count=count_patrols(patrols_by_day[day_index], is_on_time=True),
            late_count=count_patrols(patrols_by_day[day_index], is_on_time=False),
            unrated_count=count_patrols(patrols_by_day[day_index], is_on_time=None),
            missed_count=missed_counts[local_date],
        )
        for day_index, local_date in enumerate(scope.dates)
    ]


def find_most_missed_checkpoints(
    session: CompanySession, scope: ReportScope
) -> list[MissedCheckpoint]:
    names = load_names(session, Checkpoint)
    checkpoints = [
        MissedCheckpoint(checkpoint_id=checkpoint_id, name=names[checkpoint_id], missed_count=count)
        for checkpoint_id, count in count_missed_checkpoints(session, scope).items()
    ]
    checkpoints.sort(key=lambda item: (-item.missed_count, item.name, item.checkpoint_id))
    return checkpoints[:MOST_MISSED_CHECKPOINT_COUNT]


def compute_efficiency_report(session: CompanySession, scope: ReportScope) -> EfficiencyReport:
    patrols_by_user = load_patrol_sums(session, scope, Patrol.user_id)
    missed_sums = load_missed_sums(session, scope)
    return EfficiencyReport(
        rows=build_rows(session, scope, patrols_by_user, missed_sums),
        totals=compute_totals(patrols_by_user, missed_sums),
        previous_totals=compute_previous_totals(session, scope),
        days=build_days(session, scope, missed_sums),
        most_missed_checkpoints=find_most_missed_checkpoints(session, scope),
    )
