"""The files that go to a client. They hold no evidence flags and no reasons for corrections."""

from collections.abc import Iterator
from zoneinfo import ZoneInfo

from beatline.patrols.models import PatrolStatus
from beatline.reports.incidents.export import build_incident_table
from beatline.reports.rendering.csv_file import CsvTable, CsvValue
from beatline.reports.rendering.formatting import (
    NO_VALUE,
    format_clock_range,
    format_clock_time,
    format_count,
    format_date,
    format_minutes,
    format_percent,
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
    Tone,
)
from beatline.reports.site_activity.schemas import (
    ActivityPatrol,
    SiteActivityReport,
    SiteActivityRow,
)
from beatline.reports.timesheets.export import STATUS_LABELS
from beatline.reports.timesheets.schemas import TimesheetRow
from beatline.schedules.models import AssignmentStatus

CSV_HEADER = (
    "Due from",
    "Due by",
    "Route",
    "Guard",
    "Result",
    "Patrol start",
    "Patrol end",
    "Checkpoint",
    "Visited",
)
ASSIGNMENT_COLUMNS = (
    Column("Due", 2.3),
    Column("Route and guard", 3.8),
    Column("Result", 3),
    Column("Checkpoints", 9),
)
SHIFT_COLUMNS = (
    Column("Date", 2.3),
    Column("Guard", 5),
    Column("In", 1.6),
    Column("Out", 2.8),
    Column("Record", 3.2),
    Column("Hours", 3.2, is_numeric=True),
)
EXTRA_PATROL_RESULT: tuple[str, Tone] = ("Extra patrol", "text")
RESULTS_BY_STATUS: dict[AssignmentStatus, tuple[str, Tone]] = {
    AssignmentStatus.PENDING: ("Not started yet", "muted"),
    AssignmentStatus.IN_PROGRESS: ("In progress", "primary"),
    AssignmentStatus.DONE: ("Done", "success"),
    AssignmentStatus.MISSED: ("Missed", "danger"),
    AssignmentStatus.CANCELLED: EXTRA_PATROL_RESULT,
}
LONG_ROW_CHECKPOINT_COUNT = 20
DEFINITIONS = (
    "A round is done if its patrol started by the end of the round's window, and missed "
    "otherwise. A checkpoint's time is that of the guard's first valid visit."
)


def describe_result(row: SiteActivityRow) -> tuple[str, Tone]:
    label, tone = (
        RESULTS_BY_STATUS[row.assignment.status] if row.assignment else EXTRA_PATROL_RESULT
    )
    if row.patrol and row.assignment and row.assignment.status is AssignmentStatus.MISSED:
        return "Missed, started late", tone
    if row.patrol and row.patrol.status is PatrolStatus.ABANDONED:
        return f"{label}, abandoned", "warning"
    return label, tone


def build_csv_rows(report: SiteActivityReport) -> Iterator[list[CsvValue]]:
    """Yield one row for each checkpoint of a patrol, or a single row if there is none."""
    for row in report.rows:
        assignment, patrol = row.assignment, row.patrol
        values: list[CsvValue] = [
            assignment.starts_at if assignment else None,
            assignment.ends_at if assignment else None,
            assignment.route_name if assignment else None,
            row.name,
            describe_result(row)[0],
            patrol.started_at if patrol else None,
            patrol.ended_at if patrol else None,
        ]
        if patrol and patrol.checkpoints:
            yield from ([*values, item.name, item.visited_at] for item in patrol.checkpoints)
        else:
            yield [*values, None, None]


def build_csv_table(report: SiteActivityReport) -> CsvTable:
    return CsvTable(CSV_HEADER, build_csv_rows(report))


def describe_checkpoint_times(patrol: ActivityPatrol, timezone: ZoneInfo) -> list[LabelledValue]:
    items = []
    for checkpoint in patrol.checkpoints:
        name = isolate_direction(checkpoint.name)
        if checkpoint.visited_at:
            visit_time = format_clock_time(checkpoint.visited_at, timezone)
            items.append(LabelledValue(name, visit_time))
        elif patrol.status is PatrolStatus.ACTIVE:
            items.append(LabelledValue(name, "not yet", tone="muted"))
        else:
            items.append(LabelledValue(name, "skipped", tone="danger"))
    return items


def build_assignment_row(row: SiteActivityRow, timezone: ZoneInfo) -> TableRow:
    assignment, patrol = row.assignment, row.patrol
    window = ""
    if assignment:
        window = format_clock_range(assignment.starts_at, assignment.ends_at, timezone)
    patrol_times = (
        format_clock_range(patrol.started_at, patrol.ended_at, timezone) if patrol else ""
    )
    label, tone = describe_result(row)
    return [
        Cell(format_date(row.at.astimezone(timezone)), [window]),
        Cell(assignment.route_name if assignment else "No route", [row.name]),
        Cell(label, [patrol_times], tone),
        describe_checkpoint_times(patrol, timezone) if patrol and patrol.checkpoints else NO_VALUE,
    ]


def build_shift_row(shift: TimesheetRow, timezone: ZoneInfo) -> TableRow:
    return [
        format_date(shift.date),
        shift.name,
        format_time(shift.check_in_at, timezone, shift.date),
        format_time(shift.check_out_at, timezone, shift.date),
        STATUS_LABELS[shift.status],
        format_minutes(shift.duration_minutes),
    ]


def build_figure_cards(report: SiteActivityReport) -> FigureCards:
    totals = report.totals
    unfinished_count = totals.due_count - totals.done_count - totals.missed_count
    due_note = f"{format_count(unfinished_count)} still open" if unfinished_count else ""
    return FigureCards(
        [
            LabelledValue("Rounds due", format_count(totals.due_count), due_note),
            LabelledValue("Done", format_count(totals.done_count)),
            LabelledValue("Missed", format_count(totals.missed_count)),
            LabelledValue("Checkpoint coverage", format_percent(totals.coverage_percent)),
            LabelledValue("Incidents", format_count(len(report.incidents))),
        ]
    )


def build_pdf_sections(report: SiteActivityReport, timezone: ZoneInfo) -> list[Section]:
    if not (report.rows or report.shifts or report.incidents):
        return [Notice("No rounds, shifts or incidents at this site in this period.")]
    assignment_table = Table(
        "Rounds",
        ASSIGNMENT_COLUMNS,
        [build_assignment_row(row, timezone) for row in report.rows],
        empty_text="No rounds were due in this period.",
        has_long_rows=any(
            len(row.patrol.checkpoints) > LONG_ROW_CHECKPOINT_COUNT
            for row in report.rows
            if row.patrol
        ),
    )
    shift_table = Table(
        "On duty",
        SHIFT_COLUMNS,
        [build_shift_row(shift, timezone) for shift in report.shifts],
        empty_text="Nobody checked in at this site in this period.",
        total_row=["Total", "", "", "", "", format_minutes(report.totals.duty_minutes)],
    )
    return [
        build_figure_cards(report),
        build_incident_table(report.incidents, timezone),
        shift_table,
        assignment_table,
        Footnote(DEFINITIONS),
    ]
