from zoneinfo import ZoneInfo

from beatline.core.flags import EvidenceFlag
from beatline.reports.rendering.csv_file import CsvTable, CsvValue
from beatline.reports.rendering.formatting import (
    format_count,
    format_date,
    format_minutes,
    format_time,
    isolate_direction,
)
from beatline.reports.rendering.sections import (
    Cell,
    Column,
    FigureCards,
    Footnote,
    LabelledValue,
    Notice,
    Section,
    Table,
    TableRow,
)
from beatline.reports.timesheets.schemas import (
    TimesheetQuery,
    TimesheetReport,
    TimesheetRow,
    TimesheetStatus,
    TimesheetTotals,
)

STATUS_LABELS = {
    TimesheetStatus.COMPLETE: "Complete",
    TimesheetStatus.OVERLONG: "Unusually long",
    TimesheetStatus.CORRECTED: "Corrected",
    TimesheetStatus.ADDED: "Added by admin",
    TimesheetStatus.OPEN: "On duty",
    TimesheetStatus.MISSING_CHECK_OUT: "No check-out",
    TimesheetStatus.OVERLAPPING: "Overlaps another shift",
    TimesheetStatus.EXCLUDED: "Excluded",
}
FLAG_LABELS = {
    EvidenceFlag.BORDERLINE: "Near the boundary",
    EvidenceFlag.MOCK_LOCATION: "Simulated location",
    EvidenceFlag.CLOCK_SKEW: "Phone clock wrong",
    EvidenceFlag.STALE_CONFIGURATION: "Outdated set-up",
    EvidenceFlag.RECEIVED_AFTER_DEACTIVATION: "Sent after deactivation",
    EvidenceFlag.EARLY_START: "Started early",
    EvidenceFlag.NO_GPS_CHECK: "No GPS check",
    EvidenceFlag.MISSING_CHECK_OUT: "No check-out",
}
CSV_HEADER = (
    "Date",
    "Employee",
    "Employee ID",
    "Site",
    "Check-in",
    "Check-out",
    "Minutes",
    "Hours",
    "Status",
    "Flags",
    "Recorded check-in",
    "Recorded check-out",
    "Corrected by",
    "Correction reason",
)
TOTAL_LABELS = ("Shifts", "Need attention", "Changed by an admin", "Hours")
EMPLOYEE_COLUMNS = (
    Column("Employee", 4.5),
    Column("Employee ID", 2.5),
    Column("Shifts", 1.5, is_numeric=True),
    Column("Need attention", 2.8, is_numeric=True),
    Column("Changed by an admin", 3.6, is_numeric=True),
    Column("Hours", 3, is_numeric=True),
)
SHIFT_COLUMNS = (
    Column("Date", 2.2),
    Column("Employee", 3),
    Column("ID", 1.8),
    Column("Site", 2.6),
    Column("In", 1.2),
    Column("Out", 2.4),
    Column("Status", 3.2),
    Column("Hours", 2.9, is_numeric=True),
)
DEFINITIONS = (
    "A shift is dated by its check-in. No hours are counted for a shift that is still open, has "
    "no check-out, was excluded, or overlaps a shift that an admin added or corrected."
)


def build_csv_row(row: TimesheetRow) -> list[CsvValue]:
    return [
        row.date,
        row.name,
        row.employee_id,
        row.site_name,
        row.check_in_at,
        row.check_out_at,
        row.duration_minutes,
        None if row.duration_minutes is None else round(row.duration_minutes / 60, 2),
        STATUS_LABELS[row.status],
        ", ".join(FLAG_LABELS[flag] for flag in row.flags),
        row.captured_check_in_at,
        row.captured_check_out_at,
        row.correction.author_name if row.correction else None,
        row.correction.reason if row.correction else None,
    ]


def build_csv_table(report: TimesheetReport) -> CsvTable:
    return CsvTable(CSV_HEADER, map(build_csv_row, report.rows))


def build_status_cell(row: TimesheetRow, timezone: ZoneInfo) -> Cell:
    label = STATUS_LABELS[row.status]
    details = [FLAG_LABELS[flag] for flag in row.flags if FLAG_LABELS[flag] != label]
    if row.correction:
        author_name = isolate_direction(row.correction.author_name)
        reason = isolate_direction(" ".join(row.correction.reason.split()))
        details.append(f"{author_name}: {reason}")
    if row.correction and row.captured_check_in_at:
        check_in = format_time(row.captured_check_in_at, timezone, row.date)
        check_out = format_time(row.captured_check_out_at, timezone, row.date)
        details.append(f"Recorded: in {check_in}, out {check_out}")
    return Cell(label, details, "warning" if row.needs_attention else "text")


def build_shift_row(row: TimesheetRow, timezone: ZoneInfo) -> TableRow:
    return [
        format_date(row.date),
        row.name,
        row.employee_id,
        row.site_name,
        format_time(row.check_in_at, timezone, row.date),
        format_time(row.check_out_at, timezone, row.date),
        build_status_cell(row, timezone),
        format_minutes(row.duration_minutes),
    ]


def format_totals(totals: TimesheetTotals) -> list[str]:
    return [
        format_count(totals.shift_count),
        format_count(totals.attention_count),
        format_count(totals.correction_count),
        format_minutes(totals.duration_minutes),
    ]


def describe_row_filters(query: TimesheetQuery) -> list[Section]:
    notices: list[Section] = []
    if query.needs_attention:
        notices.append(Notice("Only the shifts that need attention are listed and counted."))
    if query.flag:
        notices.append(Notice(f"Only shifts flagged “{FLAG_LABELS[query.flag]}” are counted."))
    return notices


def build_pdf_sections(
    report: TimesheetReport, query: TimesheetQuery, timezone: ZoneInfo
) -> list[Section]:
    if not report.rows:
        return [*describe_row_filters(query), Notice("No shifts in this period.")]
    totals = format_totals(report.totals)
    employee_rows = [
        [employee.name, employee.employee_id, *format_totals(employee)]
        for employee in report.employee_totals
    ]
    shift_rows = [build_shift_row(row, timezone) for row in report.rows]
    shift_total_row = ["Total", "", "", "", "", "", format_minutes(report.totals.duration_minutes)]
    return [
        *describe_row_filters(query),
        FigureCards([LabelledValue(*pair) for pair in zip(TOTAL_LABELS, totals, strict=True)]),
        Table("By employee", EMPLOYEE_COLUMNS, employee_rows, total_row=["Total", "", *totals]),
        Table("Shifts", SHIFT_COLUMNS, shift_rows, total_row=shift_total_row),
        Footnote(DEFINITIONS),
    ]
