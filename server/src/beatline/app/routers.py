"""All routes of the API."""

from fastapi import APIRouter

from beatline.accounts.auth_router import router as auth_router
from beatline.accounts.company_router import router as company_router
from beatline.accounts.user_import.router import router as user_import_router
from beatline.accounts.user_router import router as user_router
from beatline.app.health_router import router as health_router
from beatline.attendance.router import router as attendance_router
from beatline.captures.incident_router import router as incident_capture_router
from beatline.captures.router import router as capture_router
from beatline.captures.snapshot_router import router as snapshot_router
from beatline.checkpoints.router import router as checkpoint_router
from beatline.incidents.router import router as incident_router
from beatline.live.alert_router import router as alert_router
from beatline.live.router import router as live_router
from beatline.media.router import router as media_upload_router
from beatline.patrols.assignment_router import router as assignment_router
from beatline.patrols.router import router as patrol_router
from beatline.privacy.account_router import router as account_router
from beatline.privacy.audit_router import router as audit_router
from beatline.privacy.media_router import router as media_download_router
from beatline.privacy.request_router import router as account_request_router
from beatline.reports.corrections.router import router as correction_router
from beatline.reports.incidents.router import router as incident_pdf_router
from beatline.reports.router import router as report_router
from beatline.reports.week_summary.router import router as week_summary_router
from beatline.routes.router import router as route_router
from beatline.schedules.configuration_router import router as configuration_router
from beatline.schedules.router import router as schedule_router
from beatline.tracking.router import router as tracking_router
from beatline.zones.router import router as zone_router
from beatline.zones.site_plan_router import router as site_plan_router

# Routes are matched in order, so the most frequent requests come first.
ROUTERS: list[APIRouter] = [
    capture_router,
    snapshot_router,
    account_request_router,
    account_router,
    alert_router,
    assignment_router,
    attendance_router,
    audit_router,
    auth_router,
    checkpoint_router,
    company_router,
    configuration_router,
    correction_router,
    health_router,
    incident_capture_router,
    incident_pdf_router,
    incident_router,
    live_router,
    media_download_router,
    media_upload_router,
    patrol_router,
    report_router,
    route_router,
    schedule_router,
    site_plan_router,
    tracking_router,
    user_import_router,
    user_router,
    week_summary_router,
    zone_router,
]
