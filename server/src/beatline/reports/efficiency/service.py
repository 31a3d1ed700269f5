from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from beatline.checkpoints.models import Checkpoint
from beatline.core.database import CompanySession
from beatline.reports.efficiency.queries import (
    MissedSum,
    PatrolSums,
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


@dataclass(frozen=True)
class Activity:
    patrols: list[PatrolSums] = field(default_factory=list)
    missed: list[MissedSum] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not self.patrols and not self.missed


def load_activity(session: CompanySession, scope: ReportScope) -> Activity:
    return Activity(load_patrol_sums(session, scope), load_missed_sums(session, scope))


def compute_figures(activity: Activity) -> EfficiencyFigures:
    patrols = activity.patrols
    return EfficiencyFigures(
        patrol_count=sum(sums.patrol_count for sums in patrols),
        coverage_percent=compute_percent(
            sum(sums.visited_count for sums in patrols),
            sum(sums.checkpoint_count for sums in patrols),
        ),
        on_time_percent=compute_percent(
            sum(sums.on_time_count for sums in patrols), sum(sums.rated_count for sums in patrols)
        ),
        missed_count=sum(missed.missed_count for missed in activity.missed),
        distance_m=sum(sums.distance_m for sums in patrols),
    )


def build_rows(
    session: CompanySession, scope: ReportScope, activity: Activity
) -> list[EfficiencyRow]:
    activity_by_user: defaultdict[UUID, Activity] = defaultdict(Activity)
    for sums in activity.patrols:
        activity_by_user[sums.user_id].patrols.append(sums)
    for missed in activity.missed:
        activity_by_user[missed.user_id].missed.append(missed)
    incident_counts = count_incidents(session, scope)

    return [
        EfficiencyRow(
            user_id=user_id,
            name=employee.name,
            employee_id=employee.employee_id,
            incident_counts=SeverityCounts(**incident_counts.get(user_id, {})),
            **compute_figures(activity_by_user[user_id]).model_dump(),
        )
        for user_id, employee in load_employees(session).items()
        if user_id in activity_by_user or user_id in incident_counts
    ]


def build_daily_counts(local_date: date, activity: Activity) -> DailyPatrolCounts:
    return DailyPatrolCounts(
        date=local_date,
        on_time_count=sum(sums.on_time_count for sums in activity.patrols),
        late_count=sum(sums.rated_count - sums.on_time_count for sums in activity.patrols),
        unrated_count=sum(sums.patrol_count - sums.rated_count for sums in activity.patrols),
        missed_count=sum(missed.missed_count for missed in activity.missed),
    )


def build_days(scope: ReportScope, activity: Activity) -> list[DailyPatrolCounts]:
    dates = scope.dates
    activity_by_date = {local_date: Activity() for local_date in dates}
    for sums in activity.patrols:
        activity_by_date[dates[sums.day_index]].patrols.append(sums)
    for missed in activity.missed:
        activity_by_date[missed.date].missed.append(missed)
    return [build_daily_counts(local_date, activity_by_date[local_date]) for local_date in dates]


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
    activity = load_activity(session, scope)
    previous_activity = load_activity(session, scope.previous_period)
    return EfficiencyReport(
        rows=build_rows(session, scope, activity),
        totals=compute_figures(activity),
        previous_totals=None if previous_activity.is_empty else compute_figures(previous_activity),
        days=build_days(scope, activity),
        most_missed_checkpoints=find_most_missed_checkpoints(session, scope),
    )
