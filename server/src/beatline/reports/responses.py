"""Returns a computed report in the requested format."""

from collections.abc import Callable

from fastapi import Response
from pydantic_core import to_json

from beatline.core.downloads import build_download_response
from beatline.reports.efficiency.schemas import EfficiencyReport
from beatline.reports.incidents.schemas import IncidentReport
from beatline.reports.rendering.csv_file import CsvTable, render_csv
from beatline.reports.rendering.document import (
    describe_scope,
    render_document,
    require_pdf_row_limit,
)
from beatline.reports.rendering.sections import Section
from beatline.reports.scope import ReportQuery, ReportScope
from beatline.reports.site_activity.schemas import SiteActivityReport
from beatline.reports.timesheets.schemas import TimesheetReport

Report = EfficiencyReport | IncidentReport | SiteActivityReport | TimesheetReport


def build_report_response(
    report: Report,
    query: ReportQuery,
    scope: ReportScope,
    *,
    title: str,
    csv_table: CsvTable,
    build_sections: Callable[[], list[Section]],
) -> Response:
    if query.format == "json":
        # FastAPI would serialise the model on the event loop, which stalls all other requests.
        return Response(to_json(report, by_alias=True), media_type="application/json")
    if query.format == "csv":
        content = render_csv(csv_table, scope.timezone)
    else:
        require_pdf_row_limit(len(report.rows))
        content = render_document(scope.company, title, [describe_scope(scope), *build_sections()])
    site_name = scope.site.name if scope.site else ""
    file_stem = f"{title.lower()} {scope.from_date} to {scope.to_date} {site_name}"
    return build_download_response(content, file_stem, query.format)
