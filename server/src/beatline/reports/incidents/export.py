from collections.abc import Sequence
from zoneinfo import ZoneInfo

from beatline.core.schemas import Schema
from beatline.incidents.models import IncidentSeverity
from beatline.reports.incidents.schemas import IncidentReport, IncidentReportRow
from beatline.reports.rendering.csv_file import CsvTable, CsvValue
from beatline.reports.rendering.formatting import format_count, format_date_time, format_minutes
from beatline.reports.rendering.sections import (
    BarList,
    Cell,
    ChartRow,
    Column,
    FigureCards,
    LabelledValue,
    Notice,
    Section,
    Table,
    TableRow,
    Tone,
)

CSV_HEADER = (
    "Reported",
    "Title",
    "Severity",
    "Category",
    "Status",
    "Site",
    "Reported by",
    "Assigned to",
    "Resolved",
    "Minutes to resolve",
    "Latitude",
    "Longitude",
    "Photos",
    "Description",
)
PDF_COLUMNS = (
    Column("Reported", 3),
    Column("Incident", 5.6),
    Column("Severity", 1.6),
    Column("Category", 2.2),
    Column("Reported by", 3.2),
    Column("Status", 2.6),
)
SEVERITY_TONES: dict[IncidentSeverity, Tone] = {
    IncidentSeverity.LOW: "text",
    IncidentSeverity.MEDIUM: "warning",
    IncidentSeverity.HIGH: "danger",
    IncidentSeverity.CRITICAL: "danger",
}
EMPTY_TEXT = "No incidents were reported in this period."
MAX_EXCERPT_LENGTH = 240


def build_csv_row(row: IncidentReportRow) -> list[CsvValue]:
    return [
        row.created_at,
        row.title,
        row.severity.capitalize(),
        row.category.capitalize(),
        row.status.capitalize(),
        row.site_name,
        row.reporter_name,
        row.assignee_name,
        row.resolved_at,
        row.resolution_minutes,
        row.lat,
        row.lng,
        len(row.photo_urls),
        row.description,
    ]


def build_csv_table(report: IncidentReport) -> CsvTable:
    return CsvTable(CSV_HEADER, map(build_csv_row, report.rows))


def build_excerpt(description: str) -> str:
    text = " ".join(description.split())
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"


def build_pdf_row(row: IncidentReportRow, timezone: ZoneInfo) -> TableRow:
    resolution = [f"in {format_minutes(row.resolution_minutes)}"] if row.resolved_at else []
    return [
        format_date_time(row.created_at, timezone),
        Cell(row.title, [build_excerpt(row.description)]),
        Cell(row.severity.capitalize(), tone=SEVERITY_TONES[row.severity]),
        row.category.capitalize(),
        Cell(row.reporter_name, [row.site_name or ""]),
        Cell(row.status.capitalize(), resolution),
    ]


def build_incident_table(rows: Sequence[IncidentReportRow], timezone: ZoneInfo) -> Table:
    table_rows = [build_pdf_row(row, timezone) for row in rows]
    return Table("Incidents", PDF_COLUMNS, table_rows, empty_text=EMPTY_TEXT)


def build_count_list(title: str, counts: Schema) -> BarList:
    return BarList(title, [(name.capitalize(), count) for name, count in counts])


def build_pdf_sections(report: IncidentReport, timezone: ZoneInfo) -> list[Section]:
    if not report.rows:
        return [Notice(EMPTY_TEXT)]
    totals = report.totals
    figures = [
        LabelledValue("Incidents", format_count(totals.incident_count)),
        LabelledValue("Unresolved", format_count(totals.unresolved_count)),
        LabelledValue("Median time to resolve", format_minutes(totals.median_resolution_minutes)),
        LabelledValue("Longest time to resolve", format_minutes(totals.max_resolution_minutes)),
    ]
    charts = [
        build_count_list("By severity", totals.severity_counts),
        build_count_list("By category", totals.category_counts),
        build_count_list("By status", totals.status_counts),
    ]
    return [FigureCards(figures), ChartRow(charts), build_incident_table(report.rows, timezone)]
