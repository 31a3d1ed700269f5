import datetime
from uuid import UUID

from beatline.core.schemas import Schema
from beatline.reports.incidents.schemas import SeverityCounts


class EfficiencyFigures(Schema):
    patrol_count: int
    coverage_percent: float | None
    """Null if no patrol with a route has ended."""
    on_time_percent: float | None
    missed_count: int
    distance_m: int


class EfficiencyRow(EfficiencyFigures):
    user_id: UUID
    name: str
    employee_id: str
    incident_counts: SeverityCounts


class DailyPatrolCounts(Schema):
    date: datetime.date
    on_time_count: int
    late_count: int
    """Includes abandoned patrols."""
    unrated_count: int
    """Patrols that are active or have no route."""
    missed_count: int


class MissedCheckpoint(Schema):
    checkpoint_id: UUID
    name: str
    missed_count: int


class EfficiencyReport(Schema):
    rows: list[EfficiencyRow]
    totals: EfficiencyFigures
    previous_totals: EfficiencyFigures | None
    """For the same number of days before `from`. Null without a patrol or missed assignment."""
    days: list[DailyPatrolCounts]
    most_missed_checkpoints: list[MissedCheckpoint]
