"""Each route computes its report once, ends the transaction, and then renders it."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.concurrency_limits import limit_concurrent_reports
from beatline.reports.efficiency import export as efficiency_export
from beatline.reports.efficiency.schemas import EfficiencyReport
from beatline.reports.efficiency.service import compute_efficiency_report
from beatline.reports.incidents import export as incident_export
from beatline.reports.incidents.schemas import IncidentReport
from beatline.reports.incidents.service import compute_incident_report
from beatline.reports.responses import build_report_response
from beatline.reports.scope import ReportQuery, begin_report_transaction, resolve_scope
from beatline.reports.site_activity import export as site_activity_export
from beatline.reports.site_activity.schemas import SiteActivityQuery, SiteActivityReport
from beatline.reports.site_activity.service import compute_site_activity_report
from beatline.reports.timesheets import export as timesheet_export
from beatline.reports.timesheets.schemas import TimesheetQuery, TimesheetReport
from beatline.reports.timesheets.service import compute_timesheet_report

router = APIRouter(
    prefix="/reports",
    tags=["reports"],
    dependencies=[Depends(limit_concurrent_reports, scope="function")],
    responses={200: {"content": {"text/csv": {}, "application/pdf": {}}}},
)


@router.get("/efficiency", response_model=EfficiencyReport)
def get_efficiency_report(query: Annotated[ReportQuery, Query()], caller: AdminCaller) -> Response:
    with begin_report_transaction(caller) as session:
        scope = resolve_scope(session, caller.company, query)
        report = compute_efficiency_report(session, scope)
    return build_report_response(
        report,
        query,
        scope,
        title="Patrol efficiency",
        csv_table=efficiency_export.build_csv_table(report),
        build_sections=lambda: efficiency_export.build_pdf_sections(report),
    )


@router.get("/incidents", response_model=IncidentReport)
def get_incident_report(query: Annotated[ReportQuery, Query()], caller: AdminCaller) -> Response:
    with begin_report_transaction(caller) as session:
        scope = resolve_scope(session, caller.company, query)
        report = compute_incident_report(session, scope)
    return build_report_response(
        report,
        query,
        scope,
        title="Incidents",
        csv_table=incident_export.build_csv_table(report),
        build_sections=lambda: incident_export.build_pdf_sections(report, scope.timezone),
    )


@router.get("/timesheets", response_model=TimesheetReport)
def get_timesheet_report(
    query: Annotated[TimesheetQuery, Query()], caller: AdminCaller
) -> Response:
    with begin_report_transaction(caller) as session:
        scope = resolve_scope(session, caller.company, query)
        report = compute_timesheet_report(session, scope, query)
    return build_report_response(
        report,
        query,
        scope,
        title="Timesheets",
        csv_table=timesheet_export.build_csv_table(report),
        build_sections=lambda: timesheet_export.build_pdf_sections(report, query, scope.timezone),
    )


@router.get("/site-activity", response_model=SiteActivityReport)
def get_site_activity_report(
    query: Annotated[SiteActivityQuery, Query()], caller: AdminCaller
) -> Response:
    with begin_report_transaction(caller) as session:
        scope = resolve_scope(session, caller.company, query)
        report = compute_site_activity_report(session, scope)
    return build_report_response(
        report,
        query,
        scope,
        title="Site activity",
        csv_table=site_activity_export.build_csv_table(report),
        build_sections=lambda: site_activity_export.build_pdf_sections(report, scope.timezone),
    )
