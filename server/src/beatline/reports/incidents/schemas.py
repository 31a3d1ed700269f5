from beatline.core.schemas import Schema
from beatline.incidents.schemas import IncidentResponse, IssueCounts


class SeverityCounts(Schema):
    critical: int = 0
    high: int = 0
    medium: int = 0
    low: int = 0


class CategoryCounts(Schema):
    security: int = 0
    safety: int = 0
    equipment: int = 0
    environment: int = 0
    other: int = 0


class IncidentReportRow(IncidentResponse):
    resolution_minutes: int | None = None
    """Minutes from `createdAt` to `resolvedAt`."""


class IncidentTotals(Schema):
    incident_count: int
    unresolved_count: int
    median_resolution_minutes: int | None
    max_resolution_minutes: int | None
    severity_counts: SeverityCounts
    category_counts: CategoryCounts
    status_counts: IssueCounts


class IncidentReport(Schema):
    rows: list[IncidentReportRow]
    totals: IncidentTotals
