"""Incident reports and comments."""

from datetime import datetime
from uuid import UUID

from beatline.accounts.caller import Caller
from beatline.accounts.capture_context import CaptureContext
from beatline.alerts.keys import build_record_alert_key
from beatline.alerts.models import AlertType
from beatline.alerts.schemas import NewAlert
from beatline.alerts.service import raise_alert
from beatline.core.database import CompanySession
from beatline.core.records import get_record
from beatline.core.schemas import Position, build_optional_position
from beatline.incidents.access import require_capture_access
from beatline.incidents.models import Comment, Incident, IncidentPhoto, IncidentSeverity
from beatline.incidents.schemas import CommentCreate, IncidentCreate
from beatline.mail.models import EmailKind
from beatline.mail.queue import queue_admin_emails
from beatline.media.models import MediaKind
from beatline.media.service import resolve_media_url
from beatline.zones.cache import get_geofences


def find_containing_site_id(
    session: CompanySession, position: Position | None, at: datetime
) -> UUID | None:
    site = get_geofences(session).find_site(position, at) if position else None
    return site.zone_id if site else None


def notify_admins(session: CompanySession, incident: Incident) -> None:
    alert_type = AlertType.SOS if incident.is_sos else AlertType.CRITICAL_INCIDENT
    alert = NewAlert(
        type=alert_type,
        deduplication_key=build_record_alert_key(alert_type, incident.id),
        user_id=incident.reporter_id,
        at=min(incident.created_at, incident.synced_at),
        subject_name=incident.title,
        site_id=incident.site_id,
        patrol_id=incident.patrol_id,
        incident_id=incident.id,
    )
    raise_alert(session, alert)
    email_kind = EmailKind.SOS if incident.is_sos else EmailKind.CRITICAL_INCIDENT
    queue_admin_emails(session, email_kind, incident.id)


def add_incident(session: CompanySession, incident: Incident) -> None:
    position = build_optional_position(incident.lat, incident.lng)
    incident.containing_site_id = find_containing_site_id(session, position, incident.created_at)
    session.add(incident)
    session.flush()
    if incident.severity is IncidentSeverity.CRITICAL:
        notify_admins(session, incident)
    session.queue_change("incidents")


def resolve_photo_urls(context: CaptureContext, urls: list[str]) -> list[IncidentPhoto]:
    media_ids = dict.fromkeys(
        resolve_media_url(context.session, url, MediaKind.INCIDENT_PHOTO, context.user_id)
        for url in urls
    )
    return [IncidentPhoto(sort_index=index, media_id=id) for index, id in enumerate(media_ids)]


def create_incident(context: CaptureContext, body: IncidentCreate) -> Incident:
    incident = Incident(
        **body.model_dump(exclude={"severity", "mocked", "photo_urls"}),
        user_id=context.user_id,
        severity=IncidentSeverity.CRITICAL if body.is_sos else body.severity,
        photos=resolve_photo_urls(context, body.photo_urls),
        flags=context.build_flags(body.mocked),
        synced_at=context.received_at,
    )
    add_incident(context.session, incident)
    return incident


def create_comment(context: CaptureContext, caller: Caller, body: CommentCreate) -> Comment:
    incident = get_record(context.session, Incident, body.incident_id)
    require_capture_access(caller, incident, body.at)
    comment = Comment(
        **body.model_dump(),
        user_id=context.user_id,
        flags=context.build_flags(),
        synced_at=context.received_at,
    )
    context.session.add(comment)
    context.session.queue_change("incidents")
    return comment
