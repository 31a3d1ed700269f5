from uuid import UUID

from fastapi import APIRouter, Depends, Response

from beatline.accounts.dependencies import AdminCaller
from beatline.core.concurrency_limits import limit_concurrent_exports
from beatline.core.dependencies import AppSettings
from beatline.core.downloads import build_download_response
from beatline.core.records import get_record
from beatline.incidents.models import Incident
from beatline.reports.incidents.detail import build_incident_sections, read_photos
from beatline.reports.rendering.document import render_document
from beatline.reports.scope import begin_report_transaction

router = APIRouter(
    prefix="/reports/incidents",
    tags=["reports"],
    dependencies=[Depends(limit_concurrent_exports, scope="function")],
    responses={200: {"content": {"application/pdf": {}}}},
)


@router.get("/{id}", response_class=Response)
def download_incident_pdf(id: UUID, caller: AdminCaller, settings: AppSettings) -> Response:
    timezone = caller.company.zone_info
    with begin_report_transaction(caller) as session:
        incident = get_record(session, Incident, id)
        photos = read_photos(settings, incident)
        sections = build_incident_sections(incident, list(photos), timezone)
    content = render_document(caller.company, "Incident report", sections, photos)
    file_stem = f"incident {incident.created_at.astimezone(timezone).date()} {incident.title}"
    return build_download_response(content, file_stem, "pdf")
