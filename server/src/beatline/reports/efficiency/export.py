from beatline.reports.efficiency.schemas import EfficiencyFigures, EfficiencyReport, EfficiencyRow
from beatline.reports.incidents.schemas import SeverityCounts
from beatline.reports.rendering.csv_file import CsvTable, CsvValue
from beatline.reports.rendering.formatting import (
    NO_VALUE,
    format_count,
    format_day,
    format_distance,
    format_percent,
)
from beatline.reports.rendering.sections import (
    BarList,
    Cell,
    ChartRow,
    ChartSeries,
    Column,
    ColumnChart,
    FigureCards,
    Footnote,
    LabelledValue,
    Notice,
    Section,
    Table,
    TableRow,
)

CSV_HEADER = (
    "Employee",
    "Employee ID",
    "Patrols",
    "Coverage (%)",
    "On time (%)",
    "Missed",
    "Distance (km)",
    *(f"{severity.capitalize()} incidents" for severity in SeverityCounts.model_fields),
)
PDF_COLUMNS = (
    Column("Employee", 4),
    Column("Patrols", 1.5, is_numeric=True),
    Column("Coverage", 1.8, is_numeric=True),
    Column("On time", 1.7, is_numeric=True),
    Column("Missed", 1.5, is_numeric=True),
    Column("Distance", 2.2, is_numeric=True),
    Column("Incidents", 5.4, is_numeric=True),
)
DEFINITIONS = (
    "Coverage is valid checkpoint visits over route checkpoints. A patrol is on time if it ended "
    "within its route's expected duration plus 20%. Both count finished and abandoned patrols "
    "that have a route. A round is missed if no patrol started by the end of its window."
)


def build_csv_row(row: EfficiencyRow) -> list[CsvValue]:
    return [
        row.name,
        row.employee_id,
        row.patrol_count,
        row.coverage_percent,
        row.on_time_percent,
        row.missed_count,
        row.distance_m / 1000,
        *row.incident_counts.model_dump().values(),
    ]


def build_csv_table(report: EfficiencyReport) -> CsvTable:
    return CsvTable(CSV_HEADER, map(build_csv_row, report.rows))


def format_change(value: float | None, previous_value: float | None, unit: str = "") -> str:
    if value is None or previous_value is None:
        return ""
    change = round(value - previous_value, 1)
    if change == 0:
        return "Same as the period before"
    sign = "+" if change > 0 else "\N{MINUS SIGN}"
    return f"{sign}{abs(change):,.10g}{unit} on the period before"


def build_figure_cards(
    totals: EfficiencyFigures, previous: EfficiencyFigures | None
) -> FigureCards:
    changes = ["", "", "", ""]
    if previous:
        changes = [
            format_change(totals.patrol_count, previous.patrol_count),
            format_change(totals.coverage_percent, previous.coverage_percent, " pts"),
            format_change(totals.on_time_percent, previous.on_time_percent, " pts"),
            format_change(totals.missed_count, previous.missed_count),
        ]
    labels = ("Patrols", "Checkpoint coverage", "On time", "Missed")
    cards = zip(labels, format_main_figures(totals), changes, strict=True)
    return FigureCards([LabelledValue(label, value, change) for label, value, change in cards])


def format_main_figures(figures: EfficiencyFigures) -> list[str]:
    return [
        format_count(figures.patrol_count),
        format_percent(figures.coverage_percent),
        format_percent(figures.on_time_percent),
        format_count(figures.missed_count),
    ]


def build_charts(report: EfficiencyReport) -> ChartRow:
    series = [
        ChartSeries("On time", "primary", [day.on_time_count for day in report.days]),
        ChartSeries("Late", "warning", [day.late_count for day in report.days]),
        ChartSeries("Missed", "danger", [day.missed_count for day in report.days]),
    ]
    unrated_counts = [day.unrated_count for day in report.days]
    if any(unrated_counts):
        series.append(ChartSeries("Running or no route", "muted", unrated_counts))
    day_chart = ColumnChart("Patrols by day", [format_day(day.date) for day in report.days], series)
    checkpoint_list = BarList(
        "Most missed checkpoints",
        [(item.name, item.missed_count) for item in report.most_missed_checkpoints],
        tone="warning",
        empty_text="No checkpoint was skipped.",
    )
    return ChartRow([day_chart, checkpoint_list])


def build_pdf_row(row: EfficiencyRow) -> TableRow:
    incidents = ", ".join(f"{count} {severity}" for severity, count in row.incident_counts if count)
    return [
        Cell(row.name, [row.employee_id]),
        *format_main_figures(row),
        format_distance(row.distance_m),
        incidents or NO_VALUE,
    ]


def build_pdf_sections(report: EfficiencyReport) -> list[Section]:
    if not report.rows:
        return [Notice("No patrols, missed rounds or incidents in this period.")]
    incident_count = sum(count for row in report.rows for _, count in row.incident_counts)
    total_row = [
        "Total",
        *format_main_figures(report.totals),
        format_distance(report.totals.distance_m),
        format_count(incident_count),
    ]
    rows = [build_pdf_row(row) for row in report.rows]
    return [
        build_figure_cards(report.totals, report.previous_totals),
        build_charts(report),
        Table("By employee", PDF_COLUMNS, rows, total_row=total_row),
        Footnote(DEFINITIONS),
    ]
