from collections import Counter
from collections.abc import Sequence
from statistics import median

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload, subqueryload

from beatline.core.database import CompanySession
from beatline.incidents.models import UNRESOLVED_STATUSES, Incident
from beatline.incidents.schemas import IssueCounts
from beatline.reports.conditions import build_incident_conditions
from beatline.reports.incidents.schemas import (
    CategoryCounts,
    IncidentReport,
    IncidentReportRow,
    IncidentTotals,
    SeverityCounts,
)
from beatline.reports.rules import compute_duration_minutes
from beatline.reports.scope import ReportScope, ReportTooLargeError

MAX_INCIDENT_COUNT = 20_000


def build_incident_row(incident: Incident) -> IncidentReportRow:
    row = IncidentReportRow.model_validate(incident)
    if row.resolved_at:
        # A reporter's clock that runs fast can date an incident after its resolution.
        row.resolution_minutes = max(0, compute_duration_minutes(row.created_at, row.resolved_at))
    return row


def load_incident_rows(session: CompanySession, scope: ReportScope) -> list[IncidentReportRow]:
    conditions = build_incident_conditions(scope)
    incident_count = session.scalars(select(func.count(Incident.id)).where(*conditions)).one()
    if incident_count > MAX_INCIDENT_COUNT:
        raise ReportTooLargeError(MAX_INCIDENT_COUNT)
    incidents = session.scalars(
        select(Incident)
        .where(*conditions)
        .order_by(Incident.created_at, Incident.id)
        .options(
            selectinload(Incident.user),
            selectinload(Incident.assignee),
            subqueryload(Incident.photos),
        )
    )
    return [build_incident_row(incident) for incident in incidents]


def sum_incident_rows(rows: Sequence[IncidentReportRow]) -> IncidentTotals:
    durations = [row.resolution_minutes for row in rows if row.resolution_minutes is not None]
    return IncidentTotals(
        incident_count=len(rows),
        unresolved_count=sum(row.status in UNRESOLVED_STATUSES for row in rows),
        median_resolution_minutes=round(median(durations)) if durations else None,
        max_resolution_minutes=max(durations, default=None),
        severity_counts=SeverityCounts(**Counter(row.severity.value for row in rows)),
        category_counts=CategoryCounts(**Counter(row.category.value for row in rows)),
        status_counts=IssueCounts(**Counter(row.status.value for row in rows)),
    )


def compute_incident_report(session: CompanySession, scope: ReportScope) -> IncidentReport:
    rows = load_incident_rows(session, scope)
    return IncidentReport(rows=rows, totals=sum_incident_rows(rows))
